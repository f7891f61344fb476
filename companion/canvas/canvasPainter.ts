import type { DisplayList, DrawCommand } from '../../src/core/graphics/displayList';
import { RAD_PER_DEG } from '../../src/core/telemetry/units';

/** The name under which the bundled Roboto Condensed Bold must be registered before painting. */
export const FONT_FAMILY = 'TracksideGauge';

/** The part of Canvas 2D that a browser and @napi-rs/canvas have in common. */
export type PaintContext = Pick<
  CanvasRenderingContext2D,
  | 'arc'
  | 'beginPath'
  | 'fillText'
  | 'font'
  | 'fontKerning'
  | 'lineCap'
  | 'lineJoin'
  | 'lineTo'
  | 'lineWidth'
  | 'moveTo'
  | 'roundRect'
  | 'strokeText'
  | 'textAlign'
> & { fillStyle: unknown; strokeStyle: unknown; fill: () => void; stroke: () => void };

function applyPaint(context: PaintContext, { kind, color, strokeWidth }: DrawCommand): void {
  if (strokeWidth === undefined) {
    context.fillStyle = color;
    return;
  }
  context.strokeStyle = color;
  context.lineWidth = strokeWidth;
  context.lineCap = kind === 'polyline' ? 'round' : 'butt';
}

function tracePath(context: PaintContext, command: Exclude<DrawCommand, { kind: 'text' }>): void {
  context.beginPath();
  switch (command.kind) {
    case 'rect':
      return context.roundRect(command.x, command.y, command.width, command.height, command.cornerRadius ?? 0);
    case 'circle':
      return context.arc(command.x, command.y, command.radius, 0, 2 * Math.PI);
    case 'arc': {
      const { x, y, radius, startDeg, sweepDeg } = command;
      return context.arc(x, y, radius, startDeg * RAD_PER_DEG, (startDeg + sweepDeg) * RAD_PER_DEG, sweepDeg < 0);
    }
    case 'polyline': {
      const { points } = command;
      if (points.length < 4) return;
      context.moveTo(points[0], points[1]);
      for (let index = 2; index < points.length; index += 2) context.lineTo(points[index], points[index + 1]);
    }
  }
}

/** Paints under the context's current transform, without clearing. */
export function paintDisplayList(context: PaintContext, displayList: DisplayList): void {
  context.lineJoin = 'round';
  context.fontKerning = 'none';
  for (const command of displayList) {
    const isFilled = command.strokeWidth === undefined;
    applyPaint(context, command);
    if (command.kind === 'text') {
      context.font = `${command.fontSize}px ${FONT_FAMILY}`;
      context.textAlign = command.align;
      context[isFilled ? 'fillText' : 'strokeText'](command.text, command.x, command.y);
    } else {
      tracePath(context, command);
      context[isFilled ? 'fill' : 'stroke']();
    }
  }
}

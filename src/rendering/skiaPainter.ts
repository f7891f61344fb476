import type { Skia, SkCanvas, SkColor, SkTypeface } from '@shopify/react-native-skia';

import type { Color, DisplayList, DrawCommand } from '../core/graphics/displayList';

// Values of Skia's PaintStyle, StrokeCap and StrokeJoin. Importing the enums would load the native module.
const PAINT_STYLE = { fill: 0, stroke: 1 } as const;
const STROKE_CAP = { butt: 0, round: 1 } as const;
const ROUND_STROKE_JOIN = 1;

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 } as const;

export type PaintDisplayList = (canvas: SkCanvas, displayList: DisplayList) => void;

/** `skia` is a parameter so that the same code paints on a phone and on headless CanvasKit. */
export function createSkiaPainter(skia: typeof Skia, typeface: SkTypeface): PaintDisplayList {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeJoin(ROUND_STROKE_JOIN);
  const font = skia.Font(typeface, 1);
  // Skia 2.6's native binding reads this argument as a number, and throws on the boolean that its type declares.
  font.setSubpixel(1 as unknown as boolean);
  font.setLinearMetrics(true);
  const parsedColors = new Map<Color, SkColor>();

  function applyPaint({ kind, color, strokeWidth }: DrawCommand): void {
    const parsedColor = parsedColors.get(color) ?? skia.Color(color);
    parsedColors.set(color, parsedColor);
    paint.setColor(parsedColor);
    paint.setStyle(strokeWidth === undefined ? PAINT_STYLE.fill : PAINT_STYLE.stroke);
    if (strokeWidth === undefined) return;
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(kind === 'polyline' ? STROKE_CAP.round : STROKE_CAP.butt);
  }

  function drawPolyline(canvas: SkCanvas, points: ArrayLike<number>): void {
    if (points.length < 4) return;
    const builder = skia.PathBuilder.Make();
    builder.moveTo(points[0], points[1]);
    for (let index = 2; index < points.length; index += 2) builder.lineTo(points[index], points[index + 1]);
    const path = builder.detach();
    canvas.drawPath(path, paint);
    path.dispose();
    builder.dispose();
  }

  function drawCommand(canvas: SkCanvas, command: DrawCommand): void {
    switch (command.kind) {
      case 'rect': {
        const { x, y, width, height, cornerRadius } = command;
        if (cornerRadius === undefined) return canvas.drawRect({ x, y, width, height }, paint);
        return canvas.drawRRect({ rect: { x, y, width, height }, rx: cornerRadius, ry: cornerRadius }, paint);
      }
      case 'circle':
        return canvas.drawCircle(command.x, command.y, command.radius, paint);
      case 'arc': {
        const { x, y, radius } = command;
        const oval = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
        return canvas.drawArc(oval, command.startDeg, command.sweepDeg, false, paint);
      }
      case 'polyline':
        return drawPolyline(canvas, command.points);
      case 'text': {
        font.setSize(command.fontSize);
        // measureText is not implemented on CanvasKit, and would measure the ink rather than the advances.
        const width = font.getGlyphWidths(font.getGlyphIDs(command.text)).reduce((sum, advance) => sum + advance, 0);
        const x = command.x - width * ALIGNMENT_FRACTIONS[command.align];
        return canvas.drawText(command.text, x, command.y, paint, font);
      }
    }
  }

  return (canvas, displayList) => {
    for (const command of displayList) {
      applyPaint(command);
      drawCommand(canvas, command);
    }
  };
}

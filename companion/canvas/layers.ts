import type { DisplayList, Rect } from '../../src/core/graphics/displayList';
import { paintDisplayList, type PaintContext } from './canvasPainter';

/** Graphics over footage, the same in the page and in an export. Coordinates are relative to `bounds`. */
export interface Layer {
  /** Even integers inside the frame. */
  bounds: Rect;
  staticLayer: DisplayList;
  buildDynamicLayer: (telemetryMs: number) => DisplayList;
}

/** Paints each list at its layer's position, on a canvas whose top left corner is at `origin` in the frame. */
export function paintLayers(
  context: PaintContext & Pick<CanvasRenderingContext2D, 'resetTransform' | 'translate'>,
  layers: readonly Layer[],
  displayLists: readonly DisplayList[],
  origin = { x: 0, y: 0 },
): void {
  layers.forEach(({ bounds }, index) => {
    context.translate(bounds.x - origin.x, bounds.y - origin.y);
    paintDisplayList(context, displayLists[index]);
    context.resetTransform();
  });
}

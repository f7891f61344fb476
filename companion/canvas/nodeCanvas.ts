import { createCanvas, GlobalFonts, type Canvas } from '@napi-rs/canvas';

import type { Size } from '../../src/core/graphics/displayList';
import { FONT_FAMILY } from './canvasPainter';
import { FONT_PATH } from './fontPath';

/** A transparent canvas on which `paintDisplayList` finds its font. `canvas.data()` is premultiplied RGBA. */
export function createNodeCanvas({ width, height }: Size): Canvas {
  if (!GlobalFonts.has(FONT_FAMILY) && GlobalFonts.registerFromPath(FONT_PATH, FONT_FAMILY) === null) {
    throw new Error(`${FONT_PATH}: the font could not be loaded`);
  }
  return createCanvas(width, height);
}

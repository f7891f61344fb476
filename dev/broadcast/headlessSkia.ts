import { readFileSync } from 'node:fs';

import type { Skia } from '@shopify/react-native-skia';
import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { FONT_PATH } from '../../companion/canvas/fontPath';
import type { OverlayRasterizer } from '../../src/core/capture/ports';
import { createSkiaPainter } from '../../src/rendering/skiaPainter';
import { createSkiaRasterizer } from '../../src/rendering/skiaRasterizer';
import { installPremultipliedSurfaces } from './premultipliedSurfaces';

/** The app's own rasterizer, on CanvasKit in Node. */
export async function loadHeadlessRasterizer(): Promise<OverlayRasterizer> {
  await LoadSkiaWeb();
  installPremultipliedSurfaces(CanvasKit);
  const skia = getSkiaExports().Skia as unknown as typeof Skia;
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(readFileSync(FONT_PATH)));
  if (typeface === null) throw new Error(`${FONT_PATH}: Skia could not decode the font`);
  return createSkiaRasterizer(skia, createSkiaPainter(skia, typeface));
}

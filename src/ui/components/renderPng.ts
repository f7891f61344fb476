import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { DisplayList, Size } from '../../core/graphics/displayList';
import type { PaintDisplayList } from '../../rendering/skiaPainter';

/** Paints `displayList` on a raster surface, and returns the result of `encodeImage`. */
export function renderPng<Encoded>(
  paintDisplayList: PaintDisplayList | null,
  displayList: DisplayList,
  { width, height }: Size,
  encodeImage: (image: SkImage) => Encoded,
): Encoded {
  const surface = paintDisplayList && Skia.Surface.Make(width, height);
  if (!paintDisplayList || !surface) throw new Error(`Skia has no font, or no surface of ${width}x${height} pixels`);
  // CanvasKit does not initialize a new surface's pixels.
  surface.getCanvas().clear(Skia.Color('transparent'));
  paintDisplayList(surface.getCanvas(), displayList);
  const image = surface.makeImageSnapshot();
  const encoded = encodeImage(image);
  image.dispose();
  surface.dispose();
  return encoded;
}

import type { OverlayBitmap } from '../../src/core/capture/ports';

/** Blends `overlay` over an opaque RGBA image that contains its rectangle, as a phone's compositor does. */
export function blendOverlay(
  image: { data: Uint8Array | Uint8ClampedArray; width: number },
  overlay: OverlayBitmap,
): void {
  const { data } = image;
  const { x, y, width, height, pixels } = overlay;
  for (let row = 0, source = 0; row < height; row++) {
    const rowStart = ((y + row) * image.width + x) * 4;
    for (let target = rowStart; target < rowStart + width * 4; target += 4, source += 4) {
      const transparency = 1 - pixels[source + 3] / 255;
      if (transparency === 1) continue;
      data[target] = pixels[source] + data[target] * transparency;
      data[target + 1] = pixels[source + 1] + data[target + 1] * transparency;
      data[target + 2] = pixels[source + 2] + data[target + 2] * transparency;
    }
  }
}

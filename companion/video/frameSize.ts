import type { Size } from '../../src/core/graphics/displayList';

const MAX_COMPOSED_SHORT_SIDE_PX = 1080;

export function roundToEven(length: number): number {
  return 2 * Math.round(length / 2);
}

/** Scales down, never up, to even numbers of about the same aspect ratio. */
export function limitSize({ width, height }: Size, maxLongSide: number): Size {
  const scale = Math.min(1, maxLongSide / Math.max(width, height));
  return { width: roundToEven(width * scale), height: roundToEven(height * scale) };
}

/** 9:16 or 16:9, with the footage's short side, up to 1080 pixels. */
export function getComposedSize(footageSize: Size, isVertical: boolean): Size {
  const shortSide = Math.min(footageSize.width, footageSize.height, MAX_COMPOSED_SHORT_SIDE_PX);
  const longSide = roundToEven((shortSide * 16) / 9);
  return isVertical ? { width: shortSide, height: longSide } : { width: longSide, height: shortSide };
}

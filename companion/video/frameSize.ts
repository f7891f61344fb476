import type { Size } from '../../src/core/graphics/displayList';

/** Scales down, never up, to even numbers of about the same aspect ratio. */
export function limitSize({ width, height }: Size, maxLongSide: number): Size {
  const scale = Math.min(1, maxLongSide / Math.max(width, height));
  return { width: 2 * Math.round((width * scale) / 2), height: 2 * Math.round((height * scale) / 2) };
}

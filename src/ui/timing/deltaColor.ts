import type { PaletteColor } from '../../core/graphics/palette';

/** White for a difference that is displayed as 0.00. */
export function getDeltaColor(deltaMs: number): PaletteColor {
  if (deltaMs >= 5) return 'slower';
  return deltaMs <= -5 ? 'faster' : 'text';
}

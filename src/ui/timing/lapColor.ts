import type { PaletteColor } from '../../core/graphics/palette';
import type { Lap } from '../../core/telemetry/lap';

export function getLapColor(lap: Lap, bestLap: Lap | null): PaletteColor {
  if (lap === bestLap) return 'best';
  return lap.kind === 'timed' ? 'text' : 'secondaryText';
}

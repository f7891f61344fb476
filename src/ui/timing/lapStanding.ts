import type { PaletteColor } from '../../core/graphics/palette';
import type { Lap } from '../../core/telemetry/lap';
import { LAP_KIND_LABELS } from '../../core/timing/lapText';

/** "Best", or why the lap cannot be the best. Empty for any other lap. */
export function getLapNote(lap: Lap, bestLap: Lap | null): string {
  return lap === bestLap ? 'Best' : LAP_KIND_LABELS[lap.kind];
}

export function getLapColor(lap: Lap, bestLap: Lap | null): PaletteColor {
  if (lap === bestLap) return 'best';
  return lap.kind === 'timed' ? 'text' : 'secondaryText';
}

import { formatDuration, formatLapTime } from '../telemetry/formatting';
import type { Lap, LapKind } from '../telemetry/lap';

/** Why a lap cannot be the best, short enough for the Console. */
export const LAP_KIND_LABELS: Record<LapKind, string> = {
  timed: '',
  out: 'Out',
  in: 'In',
  pit: 'Pit',
  gpsGap: 'No GPS',
  partial: 'Short',
  excluded: 'Excluded',
  poorGps: 'Poor GPS',
  standing: 'Start',
  otherTrack: 'Layout',
};

/** `m:ss.hh`, or `~m:ss` when the GPS at the gate does not support a precise time. */
export function formatLapDuration({ kind, durationMs }: Pick<Lap, 'kind' | 'durationMs'>): string {
  return kind === 'poorGps' || kind === 'gpsGap' ? `~${formatDuration(durationMs + 500)}` : formatLapTime(durationMs);
}

/** The difference of the two times as they are displayed, which can be 10 ms from the exact one. */
export function computeDisplayedGapMs(durationMs: number, referenceMs: number): number {
  return 10 * (Math.round(durationMs / 10) - Math.round(referenceMs / 10));
}

/** "Best", or why the lap cannot be the best. Empty for any other lap. */
export function getLapNote(lap: Lap, bestLap: Lap | null): string {
  return lap === bestLap ? 'Best' : LAP_KIND_LABELS[lap.kind];
}

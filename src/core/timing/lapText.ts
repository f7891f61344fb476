import { ABSENT_TEXT, formatDelta, formatDuration, formatLapTime, formatRunningTime } from '../telemetry/formatting';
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

const MAX_PRECISE_UNCERTAINTY_MS = 300;

export function isLapUncertain({ uncertaintyMs }: Pick<Lap, 'uncertaintyMs'>): boolean {
  return (uncertaintyMs ?? 0) > MAX_PRECISE_UNCERTAINTY_MS;
}

/** Rounded up to hundredths of a second. */
export function formatUncertainty(uncertaintyMs: number): string {
  return `±${(Math.ceil(uncertaintyMs / 10) / 100).toFixed(2)}\u00a0s`;
}

export function formatUncertainTime(durationMs: number): string {
  return `~${formatRunningTime(durationMs + 50)}`;
}

/** `m:ss.hh`; `~m:ss.t` for an uncertain lap; or `~m:ss` when the GPS at the gate supports no precise time. */
export function formatLapDuration(lap: Pick<Lap, 'kind' | 'durationMs' | 'uncertaintyMs'>): string {
  if (lap.kind === 'poorGps' || lap.kind === 'gpsGap') return `~${formatDuration(lap.durationMs + 500)}`;
  return isLapUncertain(lap) ? formatUncertainTime(lap.durationMs) : formatLapTime(lap.durationMs);
}

/** The optimal lap is derived from `bestLap`, so it has the same uncertainty. */
export function formatOptimalLap({
  bestLap,
  optimalLapMs,
}: {
  bestLap: Lap | null;
  optimalLapMs: number | null;
}): string {
  return bestLap && optimalLapMs !== null ? formatLapDuration({ ...bestLap, durationMs: optimalLapMs }) : ABSENT_TEXT;
}

/** The difference of the two times as they are displayed, which can be 10 ms from the exact one. */
export function computeDisplayedGapMs(durationMs: number, referenceMs: number): number {
  return 10 * (Math.round(durationMs / 10) - Math.round(referenceMs / 10));
}

/** The signed gap to `reference`, which has only tenths of a second when either lap is uncertain. */
export function formatLapGap(lap: Lap, reference: Lap): string {
  if (![lap, reference].some(isLapUncertain))
    return formatDelta(computeDisplayedGapMs(lap.durationMs, reference.durationMs));
  const tenthCount = Math.round(lap.durationMs / 100) - Math.round(reference.durationMs / 100);
  return formatDelta(100 * tenthCount).replace(/(\.\d)0$/, '$1');
}

/** "Best", or why the lap cannot be the best. Empty for any other lap. */
export function getLapNote(lap: Lap, bestLap: Lap | null): string {
  return lap === bestLap ? 'Best' : LAP_KIND_LABELS[lap.kind];
}

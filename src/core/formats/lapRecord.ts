import type { Lap } from '../telemetry/lap';

/** A lap as a file stores it. */
export type LapRecord = Omit<Lap, 'index'>;

export function numberLaps(laps: readonly LapRecord[]): Lap[] {
  return laps.map(({ startMs, durationMs, kind, source }, arrayIndex) => ({
    index: arrayIndex + 1,
    startMs,
    durationMs,
    kind,
    source,
  }));
}

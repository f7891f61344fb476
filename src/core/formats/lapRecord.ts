import { getLapEndMs, type Lap, type RunningLap } from '../telemetry/lap';
import type { TelemetryLog } from '../telemetry/telemetryLog';

/** A lap as a file stores it. */
export type LapRecord = Omit<Lap, 'index' | 'uncertaintyMs'> & Partial<Pick<Lap, 'uncertaintyMs'>>;

export function numberLaps(laps: readonly LapRecord[]): Lap[] {
  return laps.map(({ startMs, durationMs, uncertaintyMs = null, kind, source }, arrayIndex) => ({
    index: arrayIndex + 1,
    startMs,
    durationMs,
    uncertaintyMs,
    kind,
    source,
  }));
}

export interface LapCursor {
  readonly laps: readonly (RunningLap & { endMs: number })[];
  lapIndex: number;
}

export function createLapCursor({ laps, runningLaps }: TelemetryLog): LapCursor {
  return {
    laps: runningLaps?.length
      ? runningLaps
      : laps.map((lap) => ({ index: lap.index, startMs: lap.startMs, endMs: getLapEndMs(lap) })),
    lapIndex: 0,
  };
}

/** The lap in progress. Must be called with increasing times. */
export function findRunningLap(cursor: LapCursor, timeMs: number): RunningLap | null {
  const { laps } = cursor;
  while (cursor.lapIndex < laps.length && laps[cursor.lapIndex].endMs <= timeMs) cursor.lapIndex++;
  return cursor.lapIndex < laps.length && laps[cursor.lapIndex].startMs <= timeMs ? laps[cursor.lapIndex] : null;
}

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

/** Returns a function that finds the lap in progress. It must be called with increasing times. */
export function createRunningLapFinder(log: TelemetryLog): (timeMs: number) => RunningLap | null {
  const laps = log.runningLaps?.length ? log.runningLaps : log.laps.map((lap) => ({ ...lap, endMs: getLapEndMs(lap) }));
  let lapIndex = 0;
  return (timeMs) => {
    while (lapIndex < laps.length && laps[lapIndex].endMs <= timeMs) lapIndex++;
    return lapIndex < laps.length && laps[lapIndex].startMs <= timeMs ? laps[lapIndex] : null;
  };
}

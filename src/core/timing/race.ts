import { findMedianLap, getLapEndMs, isWholeLap, type Lap } from '../telemetry/lap';

/** A last lap that takes this much longer than the median lap comes after the flag. */
const MIN_SLOW_DOWN_FACTOR = 1.1;

/** From the last standing start on, without the final laps into the pits. Empty without a standing start. */
function listRaceLaps(laps: readonly Lap[]): Lap[] {
  const startIndex = laps.findLastIndex(({ kind }) => kind === 'standing');
  const laterLaps = startIndex < 0 ? [] : laps.slice(startIndex);
  return laterLaps.slice(0, laterLaps.findLastIndex(({ kind }) => kind !== 'in' && kind !== 'pit') + 1);
}

/** Marks a race's slow-down lap as an in lap. */
export function markSlowDownLap(laps: readonly Lap[]): Lap[] {
  const raceLaps = listRaceLaps(laps);
  const lastLap = raceLaps.pop();
  const medianMs = findMedianLap(raceLaps.filter(isWholeLap))?.durationMs ?? Infinity;
  const isSlowDown =
    lastLap !== undefined && lastLap === laps.at(-1) && lastLap.durationMs > MIN_SLOW_DOWN_FACTOR * medianMs;
  return laps.map((lap) => (isSlowDown && lap === lastLap ? { ...lap, kind: 'in' } : lap));
}

/** The lap count and the total time from the launch to the flag. Null for a session that is not a race. */
export function findRace(laps: readonly Lap[]): { lapCount: number; durationMs: number } | null {
  const raceLaps = listRaceLaps(laps);
  const lastLap = raceLaps.at(-1);
  return lastLap ? { lapCount: raceLaps.length, durationMs: getLapEndMs(lastLap) - raceLaps[0].startMs } : null;
}

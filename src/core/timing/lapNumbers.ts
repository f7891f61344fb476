import { containsMidpoint, getLapEndMs, isWholeLap, type Lap } from '../telemetry/lap';

/** A live pass and a stored pass of one gate differ by less. */
const SAME_PASS_TOLERANCE_MS = 1500;

/**
 * Whether the pit exit crosses the gate depends on a few meters, by which the live positions and the trajectory differ.
 * Adds or removes the out lap, so that `laps` have the numbers of `liveLaps`. It removes no whole lap and no launch,
 * and restores a launch that only the live laps have.
 */
export function keepLiveNumbers(laps: readonly Lap[], liveLaps: readonly Lap[]): Lap[] {
  const [first, second, liveFirst, liveSecond] = [laps.at(0), laps.at(1), liveLaps.at(0), liveLaps.at(1)];
  const result = [...laps];
  if (first === undefined || liveFirst === undefined || liveFirst.startMs < 0) return result;
  if (second && containsMidpoint(second, liveFirst) && !isWholeLap(first) && first.kind !== 'standing') {
    result.shift();
  } else if (
    liveSecond?.startMs === getLapEndMs(liveFirst) &&
    containsMidpoint(first, liveSecond) &&
    !containsMidpoint(first, liveFirst)
  ) {
    const kind = liveFirst.kind === 'standing' ? 'standing' : 'out';
    result.unshift({ ...liveFirst, durationMs: first.startMs - liveFirst.startMs, kind });
  } else if (
    liveFirst.kind === 'standing' &&
    isWholeLap(first) &&
    Math.abs(getLapEndMs(first) - getLapEndMs(liveFirst)) <= SAME_PASS_TOLERANCE_MS
  ) {
    result[0] = { ...liveFirst, durationMs: getLapEndMs(first) - liveFirst.startMs };
  }
  return result.map((lap, index) => ({ ...lap, index: index + 1 }));
}

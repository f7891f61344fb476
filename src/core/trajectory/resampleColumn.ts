import { findFloorIndex } from '../telemetry/telemetryLog';

/** Linear interpolation at increasing `newTimesMs`, between the values that are at most `maxGapMs` apart. Else NaN. */
export function resampleColumn(
  timesMs: Float64Array,
  values: Float64Array | undefined,
  newTimesMs: Float64Array,
  maxGapMs: number,
): Float64Array {
  const count = newTimesMs.length;
  const result = new Float64Array(count).fill(NaN);
  if (values === undefined) return result;
  const endIndex = findFloorIndex(timesMs, newTimesMs[count - 1] + maxGapMs) + 1;
  let [beforeMs, before, newIndex] = [-Infinity, NaN, 0];
  for (let index = Math.max(0, findFloorIndex(timesMs, newTimesMs[0] - maxGapMs)); index < endIndex; index++) {
    const value = values[index];
    if (Number.isNaN(value)) continue;
    const timeMs = timesMs[index];
    const slope = timeMs - beforeMs <= maxGapMs ? (value - before) / (timeMs - beforeMs) : NaN;
    for (; newIndex < count && newTimesMs[newIndex] <= timeMs; newIndex++)
      result[newIndex] = newTimesMs[newIndex] === timeMs ? value : before + slope * (newTimesMs[newIndex] - beforeMs);
    beforeMs = timeMs;
    before = value;
  }
  return result;
}

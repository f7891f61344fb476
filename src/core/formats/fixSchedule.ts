import { MAX_RECORDED_AGE_MS } from '../telemetry/sample';
import { findMaxValue, type FixColumns } from '../telemetry/telemetryLog';

/** Returns the index of the fix that a row at `rowTimeMs` carries, or −1. Must be called with increasing times. */
type ScheduleFix = (rowTimeMs: number) => number;

/**
 * Assigns fixes to the rows of a format with one fix per row. Fixes queue for the next rows; one that has waited
 * longer than `maxWaitMs` is skipped for the next, unless it is the first or the fastest. A row without a new fix
 * repeats the last one, for as long as a recording does.
 */
export function createFixSchedule({ timeMs, speedKmh }: FixColumns, maxWaitMs: number): ScheduleFix {
  const fastestIndex = speedKmh.indexOf(findMaxValue(speedKmh) ?? NaN);
  let fixIndex = -1;
  return (rowTimeMs) => {
    while (timeMs[fixIndex + 1] <= rowTimeMs) {
      fixIndex++;
      const isSkippable = fixIndex > 0 && fixIndex !== fastestIndex && timeMs[fixIndex + 1] <= rowTimeMs;
      if (!isSkippable || rowTimeMs - timeMs[fixIndex] <= maxWaitMs) return fixIndex;
    }
    return rowTimeMs - timeMs[fixIndex] <= MAX_RECORDED_AGE_MS ? fixIndex : -1;
  };
}

import { MAX_RECORDED_AGE_MS } from '../telemetry/sample';
import { findMaxValue, type FixColumns } from '../telemetry/telemetryLog';

/**
 * Assigns fixes to the rows of a format with one fix per row. Fixes queue for the next rows; one that has waited
 * longer than `maxWaitMs` is skipped for the next, unless it is the first or the fastest. A row without a new fix
 * repeats the last one, for as long as a recording does.
 */
export interface FixSchedule {
  readonly timeMs: Float64Array;
  readonly fastestIndex: number;
  readonly maxWaitMs: number;
  fixIndex: number;
}

export function createFixSchedule({ timeMs, speedKmh }: FixColumns, maxWaitMs: number): FixSchedule {
  return { timeMs, fastestIndex: speedKmh.indexOf(findMaxValue(speedKmh) ?? NaN), maxWaitMs, fixIndex: -1 };
}

/** Returns the index of the fix that a row at `rowTimeMs` carries, or −1. Must be called with increasing times. */
export function scheduleFix(schedule: FixSchedule, rowTimeMs: number): number {
  const { timeMs } = schedule;
  while (timeMs[schedule.fixIndex + 1] <= rowTimeMs) {
    const fixIndex = ++schedule.fixIndex;
    const isSkippable = fixIndex > 0 && fixIndex !== schedule.fastestIndex && timeMs[fixIndex + 1] <= rowTimeMs;
    if (!isSkippable || rowTimeMs - timeMs[fixIndex] <= schedule.maxWaitMs) return fixIndex;
  }
  return rowTimeMs - timeMs[schedule.fixIndex] <= MAX_RECORDED_AGE_MS ? schedule.fixIndex : -1;
}

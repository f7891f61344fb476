import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { FormatError } from '../formatError';

/** A longer step ends a run. A step back can be twice as long, which two swapped blocks of this length cause. */
const MAX_STEP_MS = MAX_FIX_GAP_MS;
const MAX_OVERLAPPING_FRACTION = 1 / 3;
const MAX_OUTLIER_FRACTION = 0.1;
const OUTLIER_GAP_MS = 30 * 60_000;
const MAX_OUTLIER_DURATION_MS = 60_000;

/** Consecutive rows whose times are continuous. */
interface Run {
  rowIndexes: Uint32Array;
  minTimeMs: number;
  maxTimeMs: number;
}

function splitRuns(timesMs: Float64Array, rowIndexes: Uint32Array): Run[] {
  const runs: Run[] = [];
  let [startIndex, minTimeMs, maxTimeMs] = [0, Infinity, -Infinity];
  for (let index = 0; index < rowIndexes.length; index++) {
    const timeMs = timesMs[rowIndexes[index]];
    minTimeMs = Math.min(minTimeMs, timeMs);
    maxTimeMs = Math.max(maxTimeMs, timeMs);
    const stepMs = timesMs[rowIndexes[index + 1]] - timeMs;
    if (stepMs <= MAX_STEP_MS && stepMs >= -2 * MAX_STEP_MS) continue;
    runs.push({ rowIndexes: rowIndexes.subarray(startIndex, index + 1), minTimeMs, maxTimeMs });
    [startIndex, minTimeMs, maxTimeMs] = [index + 1, Infinity, -Infinity];
  }
  return runs;
}

/** Where two runs overlap in time, the shorter one has a wrong clock; sorting would interleave two positions. */
function dropOverlappingRows(timesMs: Float64Array, rowIndexes: Uint32Array): Uint32Array {
  const longestRunByBucket = new Map<number, Run>();
  const isOverlapping = new Uint8Array(timesMs.length);
  for (const run of splitRuns(timesMs, rowIndexes).sort((a, b) => b.rowIndexes.length - a.rowIndexes.length)) {
    run.rowIndexes.forEach((rowIndex) => {
      const timeMs = timesMs[rowIndex];
      const bucket = Math.floor(timeMs / MAX_STEP_MS);
      const longestRun = longestRunByBucket.get(bucket) ?? run;
      if (longestRun === run) longestRunByBucket.set(bucket, run);
      else if (timeMs >= longestRun.minTimeMs && timeMs <= longestRun.maxTimeMs) isOverlapping[rowIndex] = 1;
    });
  }
  const keptIndexes = rowIndexes.filter((rowIndex) => isOverlapping[rowIndex] === 0);
  const droppedCount = rowIndexes.length - keptIndexes.length;
  if (droppedCount > rowIndexes.length * MAX_OVERLAPPING_FRACTION) {
    const message = `the timestamps restart: ${droppedCount} of ${rowIndexes.length} rows overlap other rows in time`;
    throw new FormatError('invalidTimes', message);
  }
  return keptIndexes;
}

/** Drops the few rows at either end that a wrong timestamp has moved away from the others. */
function trimOutliers(timesMs: Float64Array, sortedIndexes: Uint32Array): Uint32Array {
  const getTimeMs = (index: number): number => timesMs[sortedIndexes[index]];
  function isOutlierBoundary(index: number, outlierDurationMs: number): boolean {
    const gapMs = getTimeMs(index) - getTimeMs(index - 1);
    const isAgainstFileOrder = sortedIndexes[index - 1] > sortedIndexes[index] + 1;
    if (isAgainstFileOrder && gapMs > MAX_STEP_MS) return true;
    return gapMs > OUTLIER_GAP_MS && outlierDurationMs < MAX_OUTLIER_DURATION_MS;
  }
  const rowCount = sortedIndexes.length;
  const maxOutlierCount = rowCount < 3 ? 0 : Math.ceil(rowCount * MAX_OUTLIER_FRACTION);
  let [startIndex, endIndex] = [0, rowCount];
  for (let count = 1; count <= maxOutlierCount; count++) {
    if (isOutlierBoundary(count, getTimeMs(count - 1) - getTimeMs(startIndex))) startIndex = count;
    const index = rowCount - count;
    if (isOutlierBoundary(index, getTimeMs(endIndex - 1) - getTimeMs(index))) endIndex = index;
  }
  return sortedIndexes.subarray(startIndex, endIndex);
}

/** Returns the indexes of the rows with a plausible time, by time and then in file order. */
export function orderRows(timesMs: Float64Array): Uint32Array {
  const rowIndexes = new Uint32Array(timesMs.length);
  let rowCount = 0;
  let isSorted = true;
  for (let rowIndex = 0, { length } = timesMs; rowIndex < length; rowIndex++) {
    if (Number.isNaN(timesMs[rowIndex])) continue;
    if (rowCount > 0 && timesMs[rowIndex] < timesMs[rowIndexes[rowCount - 1]]) isSorted = false;
    rowIndexes[rowCount++] = rowIndex;
  }
  const timedIndexes = rowIndexes.subarray(0, rowCount);
  if (isSorted) return trimOutliers(timesMs, timedIndexes);
  const sortedIndexes = dropOverlappingRows(timesMs, timedIndexes).sort((a, b) => timesMs[a] - timesMs[b] || a - b);
  return trimOutliers(timesMs, sortedIndexes);
}

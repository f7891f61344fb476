import type { Computation } from '../runtime/computation';
import { findFloorIndex, type FixColumns } from '../telemetry/telemetryLog';
import type { Trajectory } from '../telemetry/trajectory';
import { MAX_BRIDGED_GAP_MS } from './observations';

/** The smoother needs about 7 MB per hour, apart from its result. */
const PART_DURATION_MS = { min: 2 * 3_600_000, max: 3 * 3_600_000 } as const;
/** A part has rows for the time between its fixes too. */
const MAX_GAP_MS = 600_000;
/** The trajectory of a longer log is downsampled to the row count of one part. */
const MAX_FULL_RATE_DURATION_MS = 8.5 * 3_600_000;
const FIXES_PER_STEP = 50_000;

/** One past the last fix of the part. A full part ends before a gap or at its slowest fix, where no lap is timed. */
function* findEndIndex({ timeMs, speedKmh }: FixColumns, startIndex: number): Computation<number> {
  const lastIndex = findFloorIndex(timeMs, timeMs[startIndex] + PART_DURATION_MS.max);
  let [slowestIndex, minSpeedKmh] = [lastIndex, Infinity];
  for (let index = startIndex; index < lastIndex; index++) {
    if ((index + 1) % FIXES_PER_STEP === 0) yield 0;
    const gapMs = timeMs[index + 1] - timeMs[index];
    if (gapMs > MAX_GAP_MS) return index + 1;
    const endSpeedKmh = gapMs > MAX_BRIDGED_GAP_MS ? 0 : speedKmh[index];
    if (endSpeedKmh < minSpeedKmh && timeMs[index] - timeMs[startIndex] >= PART_DURATION_MS.min)
      [slowestIndex, minSpeedKmh] = [index, endSpeedKmh];
  }
  return 1 + (lastIndex === timeMs.length - 1 ? lastIndex : slowestIndex);
}

/** Splits a long log's fixes into views that are smoothed one by one, which bounds memory. */
export function* splitFixes(fixes: FixColumns): Computation<FixColumns[]> {
  const parts: FixColumns[] = [];
  for (let startIndex = 0; startIndex < fixes.timeMs.length;) {
    const [part, endIndex] = [{ ...fixes }, yield* findEndIndex(fixes, startIndex)];
    for (const name of Object.keys(fixes) as (keyof FixColumns)[])
      part[name] = fixes[name].subarray(startIndex, endIndex);
    parts.push(part);
    startIndex = endIndex;
  }
  return parts;
}

/** The trajectory of one of `parts`, at the rate that their total duration allows. */
export function downsamplePart(trajectory: Trajectory, parts: readonly FixColumns[]): Trajectory {
  const durationMs = parts.reduce((sum, { timeMs }) => sum + timeMs[timeMs.length - 1] - timeMs[0], 0);
  if (durationMs <= MAX_FULL_RATE_DURATION_MS) return trajectory;
  const stride = Math.ceil(durationMs / PART_DURATION_MS.max);
  const result = { ...trajectory };
  for (const name of Object.keys(result) as (keyof Trajectory)[]) {
    const column = trajectory[name];
    result[name] = new Float64Array(Math.ceil(column.length / stride)).map((_, index) => column[index * stride]);
  }
  return result;
}

/** Each part ends where the next one begins. It empties `parts` column by column, so that no row is in memory twice. */
export function* joinTrajectories(parts: readonly Trajectory[]): Computation<Trajectory> {
  const counts = parts.map(({ timeMs }, index) => {
    const nextStartMs = parts.at(index + 1)?.timeMs[0] ?? Infinity;
    return 1 + findFloorIndex(timeMs, nextStartMs - 1);
  });
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const result = { ...parts[0] };
  for (const name of Object.keys(result) as (keyof Trajectory)[]) {
    result[name] = new Float64Array(totalCount);
    let offset = 0;
    parts.forEach((part, index) => {
      result[name].set(part[name].subarray(0, counts[index]), offset);
      part[name] = new Float64Array();
      offset += counts[index];
    });
    yield 1;
  }
  return result;
}

import { scaleComputation, type Computation } from '../runtime/computation';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import { findFloorIndex, type FixColumns } from '../telemetry/telemetryLog';
import type { Trajectory } from '../telemetry/trajectory';
import { MAX_BRIDGED_GAP_MS } from './observations';

/** The smoother needs about 7 MB per hour, apart from its result. */
const PART_DURATION_MS = { min: 3_600_000, max: 2 * 3_600_000 } as const;
/** A part has rows for the time between its fixes too. */
const MAX_GAP_MS = 600_000;
/** The trajectory of a longer log is downsampled to the row count of DOWNSAMPLED_DURATION_MS. */
const MAX_FULL_RATE_DURATION_MS = 8.5 * 3_600_000;
const DOWNSAMPLED_DURATION_MS = 3 * 3_600_000;
const CAPACITY_MARGIN = 1.02;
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

/** The first `rowCount` rows of `columns` are every `stride`th row of the parts so far. */
interface JoinedTrajectory {
  readonly columns: Partial<Trajectory>;
  readonly stride: number;
  rowCount: number;
}

function measureDurationMs({ timeMs }: FixColumns): number {
  return timeMs[timeMs.length - 1] - timeMs[0];
}

/** A part replaces any earlier rows from its start. `remainingMs` is the duration of the later parts. */
function* appendPart(joined: JoinedTrajectory, part: Trajectory, remainingMs: number): Computation<void> {
  const { columns, stride } = joined;
  const startMs = part.timeMs[0] ?? Infinity;
  const offset = 1 + findFloorIndex(columns.timeMs?.subarray(0, joined.rowCount) ?? [], startMs - 1);
  const count = Math.ceil(part.timeMs.length / stride);
  const intervalMs = Math.max(measureDurationMs(part) / count || 0, stride * SAMPLE_INTERVAL_MS);
  const capacity = Math.ceil(CAPACITY_MARGIN * (offset + count + remainingMs / intervalMs));
  for (const name of Object.keys(part) as (keyof Trajectory)[]) {
    const [values, earlierColumn = new Float64Array()] = [part[name], columns[name]];
    const column = (columns[name] = earlierColumn.length < offset + count ? new Float64Array(capacity) : earlierColumn);
    if (column !== earlierColumn) column.set(earlierColumn);
    if (stride === 1) column.set(values, offset);
    else for (let index = 0; index < count; index++) column[offset + index] = values[index * stride];
    yield 1;
  }
  joined.rowCount = offset + count;
}

/** Joins the trajectories of `parts`, at the rate that their total duration allows. Only one is in memory at a time. */
export function* estimateInParts(
  parts: readonly FixColumns[],
  estimatePart: (fixes: FixColumns) => Computation<Trajectory>,
): Computation<Trajectory> {
  const durationMs = parts.reduce((sum, fixes) => sum + measureDurationMs(fixes), 0);
  const stride = durationMs <= MAX_FULL_RATE_DURATION_MS ? 1 : Math.ceil(durationMs / DOWNSAMPLED_DURATION_MS);
  const joined: JoinedTrajectory = { columns: {}, stride, rowCount: 0 };
  let remainingMs = durationMs;
  for (const [index, fixes] of parts.entries()) {
    const endFraction = (index + 1) / parts.length;
    const trajectory = yield* scaleComputation(estimatePart(fixes), index / parts.length, endFraction);
    remainingMs -= measureDurationMs(fixes);
    yield* scaleComputation(appendPart(joined, trajectory, remainingMs), endFraction, endFraction);
  }
  const result = joined.columns as Trajectory;
  for (const name of Object.keys(result) as (keyof Trajectory)[])
    result[name] = result[name].subarray(0, joined.rowCount);
  return result;
}

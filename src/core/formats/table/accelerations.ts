import { wrapAngleDeg } from '../../telemetry/geodesy';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { interpolateColumn } from '../../telemetry/logInterpolation';
import type { FixColumns } from '../../telemetry/telemetryLog';
import type { SampleTable } from './sampleTable';

const MIN_STEP_MS = 900;
const MAX_STEP_COUNT = 600;
const MIN_STEP_COUNT = 20;
const MIN_SPEED_KMH = 20;
/** A column that names its direction needs only its sign from the positions. A sensor's axis needs its direction too. */
const MIN_SIGN_CORRELATION = 0.2;
const MIN_AXIS_CORRELATION = 0.7;

type Direction = 'longitudinalG' | 'lateralG';
/** The accelerations of the fixes, each in an arbitrary unit. */
type MotionStep = Record<Direction | 'timeMs', number>;

function listMotionSteps({ timeMs, speedKmh, headingDeg }: FixColumns): MotionStep[] {
  const steps: MotionStep[] = [];
  for (let from = 0, to = 1; to < timeMs.length && steps.length < MAX_STEP_COUNT; to++) {
    const intervalMs = timeMs[to] - timeMs[from];
    if (intervalMs < MIN_STEP_MS) continue;
    if (intervalMs <= MAX_FIX_GAP_MS && Math.min(speedKmh[from], speedKmh[to]) >= MIN_SPEED_KMH) {
      steps.push({
        timeMs: timeMs[from] + intervalMs / 2,
        longitudinalG: (speedKmh[to] - speedKmh[from]) / intervalMs,
        lateralG: (wrapAngleDeg(headingDeg[to] - headingDeg[from]) * (speedKmh[from] + speedKmh[to])) / intervalMs,
      });
    }
    from = to;
  }
  return steps;
}

/** Pearson's coefficient, or 0 for too few steps. */
function computeCorrelation(
  timesMs: Float64Array,
  values: Float64Array,
  steps: MotionStep[],
  direction: Direction,
): number {
  let [count, xSum, ySum, xxSum, yySum, xySum] = [0, 0, 0, 0, 0, 0];
  for (const step of steps) {
    const [x, y] = [step[direction], interpolateColumn(timesMs, values, step.timeMs, MAX_FIX_GAP_MS) ?? NaN];
    if (Number.isNaN(x + y)) continue;
    [count, xSum, ySum, xxSum, yySum, xySum] = [
      count + 1,
      xSum + x,
      ySum + y,
      xxSum + x * x,
      yySum + y * y,
      xySum + x * y,
    ];
  }
  const correlation =
    (count * xySum - xSum * ySum) / Math.sqrt((count * xxSum - xSum ** 2) * (count * yySum - ySum ** 2));
  return count < MIN_STEP_COUNT ? 0 : correlation || 0;
}

/**
 * Loggers differ in their axes and signs. Sets the table's g columns to our axes and signs, by their correlation with
 * the fixes.
 */
export function orientAccelerations({ timeMs, columns }: SampleTable, fixes: FixColumns): void {
  let steps: MotionStep[] | undefined;
  for (const direction of ['longitudinalG', 'lateralG'] as const) {
    const namedValues = columns[direction];
    for (const values of namedValues ? [namedValues] : [columns.axisXG, columns.axisYG]) {
      if (values === undefined) continue;
      const correlation = computeCorrelation(timeMs, values, (steps ??= listMotionSteps(fixes)), direction);
      if (Math.abs(correlation) < (namedValues ? MIN_SIGN_CORRELATION : MIN_AXIS_CORRELATION)) continue;
      if (correlation < 0) for (let index = 0; index < values.length; index++) values[index] = 0 - values[index];
      columns[direction] = values;
    }
  }
}

import type { Computation } from '../runtime/computation';
import { wrapAngleDeg } from '../telemetry/geodesy';
import { interpolatePosition } from '../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { FixColumns, TelemetryLog } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';

const TIMES_PER_STEP = 1000;
const FIX_FIELDS = [
  'timeMs',
  'latitudeDeg',
  'longitudeDeg',
  'speedKmh',
  'headingDeg',
  'altitudeM',
  'accuracyM',
] as const;

/** The value at `fraction` of the way from row `index` to the next. */
export function interpolateFixValue(values: Float64Array, index: number, fraction: number, isAngle = false): number {
  if (fraction === 0) return values[index];
  const step = values[index + 1] - values[index];
  return isAngle ? (values[index] + fraction * wrapAngleDeg(step) + 360) % 360 : values[index] + fraction * step;
}

/**
 * The log to export: its fixes are the trajectory at each of `timesMs`. A time in a gap of more than MAX_FIX_GAP_MS between
 * the measured fixes has none.
 */
export function* replaceFixesWithTrajectory(log: EstimatedLog, timesMs: Float64Array): Computation<TelemetryLog> {
  const { trajectory } = log;
  const [measuredTimesMs, rowTimesMs] = [log.fixes.timeMs, trajectory.timeMs];
  const fixes: FixColumns = { ...log.fixes };
  for (const field of FIX_FIELDS) fixes[field] = new Float64Array(timesMs.length);
  let [fixCount, measuredIndex, rowIndex] = [0, 0, 0];
  for (let index = 0; index < timesMs.length; index++) {
    if (index % TIMES_PER_STEP === TIMES_PER_STEP - 1) yield index / timesMs.length;
    const timeMs = timesMs[index];
    while (measuredTimesMs[measuredIndex + 1] <= timeMs) measuredIndex++;
    while (rowTimesMs[rowIndex + 1] <= timeMs) rowIndex++;
    const isInGap = measuredTimesMs[measuredIndex + 1] - measuredTimesMs[measuredIndex] > MAX_FIX_GAP_MS;
    const position =
      isInGap && timeMs - measuredTimesMs[measuredIndex] >= SAMPLE_INTERVAL_MS
        ? null
        : interpolatePosition(trajectory, timeMs);
    if (position === null) continue;
    const intervalMs = rowTimesMs[rowIndex + 1] - rowTimesMs[rowIndex];
    const fraction = intervalMs <= MAX_FIX_GAP_MS ? (timeMs - rowTimesMs[rowIndex]) / intervalMs : 0;
    fixes.timeMs[fixCount] = timeMs;
    fixes.latitudeDeg[fixCount] = position.latitudeDeg;
    fixes.longitudeDeg[fixCount] = position.longitudeDeg;
    fixes.speedKmh[fixCount] = interpolateFixValue(trajectory.speedKmh, rowIndex, fraction);
    fixes.headingDeg[fixCount] = interpolateFixValue(trajectory.headingDeg, rowIndex, fraction, true);
    fixes.altitudeM[fixCount] = interpolateFixValue(trajectory.altitudeM, rowIndex, fraction);
    fixes.accuracyM[fixCount++] = interpolateFixValue(trajectory.accuracyM, rowIndex, fraction);
  }
  for (const field of FIX_FIELDS) fixes[field] = fixes[field].subarray(0, fixCount);
  return { ...log, fixes };
}

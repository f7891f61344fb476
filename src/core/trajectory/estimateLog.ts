import { scaleComputation, type Computation } from '../runtime/computation';
import { PUBLIC_CHANNELS } from '../telemetry/channels';
import { wrapAngleDeg } from '../telemetry/geodesy';
import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import { findFloorIndex, hasAnyValue, type TelemetryLog } from '../telemetry/telemetryLog';
import type { EstimatedLog, Trajectory } from '../telemetry/trajectory';
import { GRAVITY_MPS2, KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';
import { estimateTrajectory } from './estimateTrajectory';
import { resampleColumn } from './resampleColumn';

const SAMPLES_PER_STEP = 2000;
/** Accelerations are central differences over twice this, which averages the noise of a 25 Hz receiver. */
const DIFFERENCE_HALF_SPAN_MS = 210;
const MOTION_CHANNELS = ['speedKmh', 'longitudinalG', 'lateralG'] as const;

type MotionColumns = Record<(typeof MOTION_CHANNELS)[number], Float64Array>;

function sampleMotion(trajectory: Trajectory, sampleTimesMs: Float64Array): MotionColumns {
  const startIndex = Math.max(0, findFloorIndex(trajectory.timeMs, sampleTimesMs[0] - MAX_FIX_GAP_MS));
  const endIndex = findFloorIndex(trajectory.timeMs, sampleTimesMs[sampleTimesMs.length - 1] + MAX_FIX_GAP_MS) + 1;
  const [timeMs, speedKmh, headingDeg] = [trajectory.timeMs, trajectory.speedKmh, trajectory.headingDeg].map((column) =>
    column.subarray(startIndex, endIndex),
  );
  const count = timeMs.length;
  const [longitudinalG, lateralG] = [new Float64Array(count), new Float64Array(count)];
  for (let index = 0, before = 0, after = 0; index < count; index++) {
    while (timeMs[index] - timeMs[before] > DIFFERENCE_HALF_SPAN_MS) before++;
    while (after + 1 < count && timeMs[after + 1] - timeMs[index] <= DIFFERENCE_HALF_SPAN_MS) after++;
    const gPerKmh = 1000 / (timeMs[after] - timeMs[before]) / KMH_PER_MPS / GRAVITY_MPS2;
    longitudinalG[index] = (speedKmh[after] - speedKmh[before]) * gPerKmh;
    lateralG[index] = speedKmh[index] * wrapAngleDeg(headingDeg[after] - headingDeg[before]) * RAD_PER_DEG * gPerKmh;
  }
  const resample = (column: Float64Array): Float64Array =>
    resampleColumn(timeMs, column, sampleTimesMs, MAX_FIX_GAP_MS);
  return { speedKmh: resample(speedKmh), longitudinalG: resample(longitudinalG), lateralG: resample(lateralG) };
}

/** The public channels, with speed and accelerations from the trajectory wherever that has them. */
function* deriveChannels(log: TelemetryLog, trajectory: Trajectory): Computation<TelemetryLog['channels']> {
  const sampleCount = log.timeMs.length;
  const channels = { ...log.channels };
  const columns = MOTION_CHANNELS.map(
    (name) => (channels[name] = channels[name]?.slice() ?? new Float64Array(sampleCount).fill(NaN)),
  );
  for (let startIndex = 0; startIndex < sampleCount; startIndex += SAMPLES_PER_STEP) {
    const motion = sampleMotion(trajectory, log.timeMs.subarray(startIndex, startIndex + SAMPLES_PER_STEP));
    MOTION_CHANNELS.forEach((name, channelIndex) => {
      const [values, column] = [motion[name], columns[channelIndex]];
      for (let index = values.length - 1; index >= 0; index--)
        if (Number.isFinite(values[index])) column[startIndex + index] = values[index];
    });
    yield startIndex / sampleCount;
  }
  return Object.fromEntries(
    PUBLIC_CHANNELS.flatMap((name) =>
      channels[name] !== undefined && hasAnyValue(channels[name]) ? [[name, channels[name]]] : [],
    ),
  );
}

/** Depends on no track, gate or edit. */
export function* estimateLog(log: TelemetryLog): Computation<EstimatedLog> {
  const trajectory = yield* scaleComputation(estimateTrajectory(log), 0, 0.95);
  const channels = yield* scaleComputation(deriveChannels(log, trajectory), 0.95, 1);
  return { ...log, channels, trajectory };
}

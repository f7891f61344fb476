import { scaleComputation, type Computation } from '../runtime/computation';
import { PUBLIC_CHANNELS } from '../telemetry/channels';
import { wrapAngleDeg } from '../telemetry/geodesy';
import { resampleColumn } from '../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import { findFloorIndex, hasAnyValue, type TelemetryLog } from '../telemetry/telemetryLog';
import type { EstimatedLog, Trajectory } from '../telemetry/trajectory';
import { GRAVITY_MPS2, KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';
import { correctLean } from './correctLean';
import { estimateTrajectory } from './estimateTrajectory';
import { deriveGears, learnGearRatios } from './gears';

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
  const resampleAtSamples = (column: Float64Array): Float64Array =>
    resampleColumn(timeMs, column, sampleTimesMs, MAX_FIX_GAP_MS);
  return {
    speedKmh: resampleAtSamples(speedKmh),
    longitudinalG: resampleAtSamples(longitudinalG),
    lateralG: resampleAtSamples(lateralG),
  };
}

/** The log's channels, with speed and accelerations from the trajectory wherever that has them. */
function* deriveMotionChannels(log: TelemetryLog, trajectory: Trajectory): Computation<TelemetryLog['channels']> {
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
  return channels;
}

/** Depends on no track, gate or edit. `knownGearRatios` are those that the vehicle's earlier sessions showed. */
export function* estimateLog(log: TelemetryLog, knownGearRatios: readonly number[] = []): Computation<EstimatedLog> {
  const trajectory = yield* scaleComputation(estimateTrajectory(log), 0, 0.92);
  const channels = yield* scaleComputation(deriveMotionChannels(log, trajectory), 0.92, 0.97);
  channels.leanDeg = correctLean(log, channels);
  yield 0.97;
  const gearRatios = yield* scaleComputation(learnGearRatios(log.timeMs, channels, knownGearRatios), 0.97, 0.98);
  // A logger's own gear is kept. That of a recording is from the live speed and the earlier ratios.
  if (channels.gear === undefined || channels.accelXMps2 !== undefined)
    channels.gear = yield* scaleComputation(deriveGears(channels, gearRatios), 0.98, 1);
  const names = PUBLIC_CHANNELS.filter((name) => channels[name] !== undefined && hasAnyValue(channels[name]));
  return { ...log, channels: Object.fromEntries(names.map((name) => [name, channels[name]])), trajectory, gearRatios };
}

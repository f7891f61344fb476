import type { Ride } from '../../src/core/formats/ride';
import { LeanEstimator } from '../../src/core/lean/leanEstimator';
import { buildLeanZero } from '../../src/core/lean/leanZero';
import { LOG_CHANNELS } from '../../src/core/telemetry/channels';
import { createLatestValues } from '../../src/core/telemetry/latestValues';
import type { Vector3 } from '../../src/core/telemetry/motion';
import { SAMPLE_INTERVAL_MS } from '../../src/core/telemetry/sample';
import { getFix, type FixColumns, type TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../src/core/telemetry/units';
import { LiveEstimator } from '../../src/core/trajectory/liveEstimator';
import { readMotionSample } from './readMotionSample';

const MAX_TRUE_FIX_INTERVAL_MS = 110;

export function extractFixColumns(ride: Ride): FixColumns {
  const selectFixRows = (column: Float64Array): Float64Array =>
    column.filter((_, row) => !Number.isNaN(ride.latitude_deg[row]));
  return {
    timeMs: selectFixRows(ride.t_ms),
    latitudeDeg: selectFixRows(ride.latitude_deg),
    longitudeDeg: selectFixRows(ride.longitude_deg),
    speedKmh: selectFixRows(ride.speed_mps).map((speedMps) => speedMps * KMH_PER_MPS),
    headingDeg: selectFixRows(ride.heading_deg),
    altitudeM: selectFixRows(ride.altitude_m),
    accuracyM: selectFixRows(ride.accuracy_m),
  };
}

/** True for a ride whose fixes, at 10 Hz or more, can be the truth for a phone model. */
export function hasHighRateFixes(ride: Ride): boolean {
  const { timeMs } = extractFixColumns(ride);
  return (timeMs[timeMs.length - 1] - timeMs[0]) / timeMs.length <= MAX_TRUE_FIX_INTERVAL_MS;
}

/**
 * The measurements that the app would store for `ride`, with the live estimates as channels. It runs the estimators
 * without services or files, which is several times faster than `simulateRide`. `up` is the lean zero.
 */
export function recordRideLog(
  ride: Ride,
  { up, latencyMs = 300 }: { up?: Vector3; latencyMs?: number } = {},
): TelemetryLog {
  const fixes = extractFixColumns(ride);
  const sampleCount = Math.floor(ride.t_ms[ride.t_ms.length - 1] / SAMPLE_INTERVAL_MS) + 1;
  const timeMs = Float64Array.from({ length: sampleCount }, (_, index) => index * SAMPLE_INTERVAL_MS);
  const channels: TelemetryLog['channels'] = {};
  const latestValues = createLatestValues();
  const leanEstimator = up === undefined ? null : new LeanEstimator(buildLeanZero(up, 0));
  const estimator = new LiveEstimator(0);
  let [row, fixIndex] = [0, 0];
  timeMs.forEach((tickMs, index) => {
    for (; ride.t_ms[row] < tickMs; row++) {
      if (ride.rpm[row] >= 0) latestValues.setChannel('rpm', ride.rpm[row], ride.t_ms[row]);
      if (ride.throttle_pct[row] >= 0) latestValues.setChannel('throttlePct', ride.throttle_pct[row], ride.t_ms[row]);
      const motionSample = readMotionSample(ride, row);
      if (motionSample === null) continue;
      estimator.pushMotion(motionSample);
      latestValues.setChannel(
        'leanDeg',
        leanEstimator?.pushMotion(motionSample, ride.t_ms[row]) ?? null,
        ride.t_ms[row],
      );
    }
    for (; fixes.timeMs[fixIndex] + latencyMs < tickMs; fixIndex++) {
      const fix = getFix(fixes, fixIndex, 'phone');
      latestValues.setFix(fix, fix.timeMs + latencyMs);
      estimator.pushFix(fix);
    }
    const sample = { timeMs: tickMs, values: latestValues.readValues(tickMs, 'recorded') };
    estimator.refineSample(sample);
    sample.values.leanFlag = leanEstimator?.leanFlag ?? null;
    if (sample.values.fix !== null) leanEstimator?.pushFix(sample.values.fix);
    for (const name of LOG_CHANNELS) {
      const value = sample.values[name];
      if (value !== null) (channels[name] ??= new Float64Array(sampleCount).fill(NaN))[index] = value;
    }
  });
  const durationMs = sampleCount * SAMPLE_INTERVAL_MS;
  return {
    format: 'srt',
    startEpochMs: null,
    utcOffsetMin: null,
    durationMs,
    timeMs,
    channels,
    fixes,
    laps: [],
    flashTimesMs: [],
    gate: null,
  };
}

import type { Ride } from '../../src/core/formats/ride';
import type { LeanEstimator } from '../../src/core/lean/leanEstimator';
import type { MotionSample } from '../../src/core/telemetry/motion';
import type { GnssFix } from '../../src/core/telemetry/sample';
import { KMH_PER_MPS } from '../../src/core/telemetry/units';
import { readMotionSample } from '../ride/readMotionSample';
import { PHONE_GPS_DELIVERY } from '../simulator/fakeLocation';

const FIX_INTERVAL_MS = 1000;

export interface LeanInputs {
  samples: MotionSample[];
  fixes: GnssFix[];
}

/** A ride's motion samples, and its fixes at a phone's rate. */
export function extractLeanInputs(ride: Ride): LeanInputs {
  const inputs: LeanInputs = { samples: [], fixes: [] };
  let nextFixMs = 0;
  ride.t_ms.forEach((timeMs, row) => {
    const sample = readMotionSample(ride, row);
    if (sample !== null) inputs.samples.push(sample);
    if (timeMs < nextFixMs || Number.isNaN(ride.latitude_deg[row])) return;
    nextFixMs = timeMs + FIX_INTERVAL_MS;
    inputs.fixes.push({
      timeMs,
      source: 'phone',
      latitudeDeg: ride.latitude_deg[row],
      longitudeDeg: ride.longitude_deg[row],
      speedKmh: ride.speed_mps[row] * KMH_PER_MPS,
      headingDeg: ride.heading_deg[row],
      altitudeM: null,
      accuracyM: null,
    });
  });
  return inputs;
}

/** Runs the estimator alone, with each fix as late as a phone's. Returns lean per sample, with NaN for none. */
export function replayLean(estimator: LeanEstimator, { samples, fixes }: LeanInputs): Float64Array {
  const leanDeg = new Float64Array(samples.length);
  let fixIndex = 0;
  for (let index = 0; index < samples.length; index++) {
    const nowMs = samples[index].sensorTimeMs;
    while (fixIndex < fixes.length && fixes[fixIndex].timeMs + PHONE_GPS_DELIVERY.latencyMs <= nowMs) {
      estimator.pushFix(fixes[fixIndex++]);
    }
    leanDeg[index] = estimator.pushMotion(samples[index], nowMs) ?? NaN;
  }
  return leanDeg;
}

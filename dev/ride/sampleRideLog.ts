import type { Ride, RideColumn } from '../../src/core/formats/ride';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../src/core/telemetry/units';

/** Those of a good phone. */
const SIGMAS = { positionM: 1.5, speedKmh: 0.5 } as const;

/**
 * The estimated log of a generated ride, taken from its rows without running the recorder or the estimator.
 * `intervalMs` must be a multiple of the ride's fix interval.
 */
export function sampleRideLog(ride: Ride, intervalMs = 200): EstimatedLog {
  const getColumn = (name: RideColumn, factor = 1): Float64Array =>
    new Float64Array(Math.floor(ride.t_ms[ride.t_ms.length - 1] / intervalMs)).map(
      (_, index) => factor * ride[name][(index * intervalMs) / ride.t_ms[1]],
    );
  const timeMs = getColumn('t_ms');
  const fixes = {
    timeMs,
    latitudeDeg: getColumn('latitude_deg'),
    longitudeDeg: getColumn('longitude_deg'),
    speedKmh: getColumn('speed_mps', KMH_PER_MPS),
    headingDeg: getColumn('heading_deg'),
    altitudeM: getColumn('altitude_m'),
    accuracyM: getColumn('accuracy_m'),
  };
  return {
    format: 'srt',
    startEpochMs: null,
    utcOffsetMin: null,
    durationMs: timeMs.length * intervalMs,
    timeMs,
    channels: {
      leanDeg: getColumn('reference_lean_deg'),
      longitudinalG: getColumn('accel_y_mps2', 1 / GRAVITY_MPS2),
      rpm: getColumn('rpm'),
      throttlePct: getColumn('throttle_pct'),
    },
    fixes,
    trajectory: {
      ...fixes,
      positionSigmaM: timeMs.map(() => SIGMAS.positionM),
      speedSigmaKmh: timeMs.map(() => SIGMAS.speedKmh),
    },
    laps: [],
    flashTimesMs: [],
    gate: null,
  };
}

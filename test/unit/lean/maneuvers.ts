import { extractLeanInputs, replayLean } from '../../../dev/lean/replayLean';
import { createEmptyRide } from '../../../src/core/formats/ride';
import { LeanEstimator } from '../../../src/core/lean/leanEstimator';
import { buildLeanZero } from '../../../src/core/lean/leanZero';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../../src/core/telemetry/units';

export const ROW_INTERVAL_MS = 10;

/** 0 before `startS`, 1 after `endS`, and smooth in between. */
export function computeRamp(timeS, startS, endS) {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, (timeS - startS) / (endS - startS))))) / 2;
}

/** A flat phone on a bike at constant speed. At 0 m/s the bike is tilted; otherwise it turns in balance. */
export function buildManeuver({ durationS, speedMps, getRollDeg }) {
  const ride = createEmptyRide((durationS * 1000) / ROW_INTERVAL_MS + 1);
  const intervalS = ROW_INTERVAL_MS / 1000;
  let headingRad = 0;
  for (let row = 0; row < ride.t_ms.length; row++) {
    const rollRad = getRollDeg(row * intervalS) * RAD_PER_DEG;
    const [sine, cosine] = [Math.sin(rollRad), Math.cos(rollRad)];
    const headingRate = speedMps === 0 ? 0 : (GRAVITY_MPS2 * Math.tan(rollRad / 1.1)) / speedMps;
    headingRad += headingRate * intervalS;
    ride.t_ms[row] = row * ROW_INTERVAL_MS;
    ride.accel_x_mps2[row] = speedMps * headingRate * cosine - GRAVITY_MPS2 * sine;
    ride.accel_y_mps2[row] = 0;
    ride.accel_z_mps2[row] = speedMps * headingRate * sine + GRAVITY_MPS2 * cosine;
    ride.gyro_x_rad_s[row] = headingRate * sine;
    ride.gyro_y_rad_s[row] = (rollRad - getRollDeg((row - 1) * intervalS) * RAD_PER_DEG) / intervalS;
    ride.gyro_z_rad_s[row] = -headingRate * cosine;
    ride.latitude_deg[row] = ride.longitude_deg[row] = 45;
    ride.speed_mps[row] = speedMps;
    ride.heading_deg[row] = (((headingRad / RAD_PER_DEG) % 360) + 360) % 360;
  }
  return ride;
}

export function createEstimator(up = [0, 0, 1], options = {}) {
  return new LeanEstimator(buildLeanZero(up, 0), options);
}

/** One value per row. */
export function estimateLean(ride, estimator = createEstimator()) {
  return replayLean(estimator, extractLeanInputs(ride));
}

export function sliceSeconds(column, startS, endS = Infinity) {
  return column.subarray((startS * 1000) / ROW_INTERVAL_MS, (endS * 1000) / ROW_INTERVAL_MS);
}

/** NaN when a value is absent. */
export function findMaxError(values, getExpected) {
  return values.reduce((maxError, value, index) => Math.max(maxError, Math.abs(value - getExpected(index))), 0);
}

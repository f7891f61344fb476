import { measureDistanceM } from '../telemetry/geodesy';
import { interpolatePosition } from '../telemetry/logInterpolation';
import { MIN_RIDING_SPEED_KMH } from '../telemetry/ridingSpeed';
import { findFloorIndex } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';

/** A good phone's median is 2 to 3.5 m, and a poor one's 6 m or more. */
const MAX_GOOD_ERROR_M = 4.5;
const MAX_SAMPLED_FIX_COUNT = 200;
/** The estimator needs about 20 s of riding to measure the receiver's noise. */
const MIN_RIDING_FIX_COUNT = 20;

/** From the median error of the fixes while riding: their distance from the trajectory, and its own uncertainty. */
export function hasPoorReception({ fixes, trajectory }: EstimatedLog): boolean {
  const stride = Math.ceil(fixes.timeMs.length / MAX_SAMPLED_FIX_COUNT);
  let [ridingCount, poorCount] = [0, 0];
  for (let index = 0; index < fixes.timeMs.length; index += stride) {
    const position = interpolatePosition(trajectory, fixes.timeMs[index]);
    const row = findFloorIndex(trajectory.timeMs, fixes.timeMs[index]);
    if (position === null || !(trajectory.speedKmh[row] >= MIN_RIDING_SPEED_KMH)) continue;
    const distanceM = measureDistanceM(position, {
      latitudeDeg: fixes.latitudeDeg[index],
      longitudeDeg: fixes.longitudeDeg[index],
    });
    ridingCount++;
    if (Math.hypot(distanceM, Math.SQRT2 * trajectory.positionSigmaM[row]) > MAX_GOOD_ERROR_M) poorCount++;
  }
  return ridingCount >= MIN_RIDING_FIX_COUNT && poorCount > ridingCount / 2;
}

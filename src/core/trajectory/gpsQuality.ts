import { MIN_RIDING_SPEED_KMH } from '../telemetry/ridingSpeed';
import type { Trajectory } from '../telemetry/trajectory';

/** A good phone reaches 0.6 to 1.8 m, and a poor one 2.7 m or more. */
const MAX_GOOD_SIGMA_M = 2.2;
const MAX_SAMPLED_ROW_COUNT = 500;
/** The estimator needs about 20 s of riding to measure the receiver's noise. */
const MIN_RIDING_ROW_COUNT = 200;

/** From the median position sigma while riding. */
export function isTrajectoryPoor({ positionSigmaM, speedKmh }: Trajectory): boolean {
  const stride = Math.ceil(speedKmh.length / MAX_SAMPLED_ROW_COUNT);
  let [ridingCount, poorCount] = [0, 0];
  for (let index = 0; index < speedKmh.length; index += stride) {
    if (!(speedKmh[index] >= MIN_RIDING_SPEED_KMH)) continue;
    ridingCount += stride;
    if (positionSigmaM[index] > MAX_GOOD_SIGMA_M) poorCount += stride;
  }
  return ridingCount >= MIN_RIDING_ROW_COUNT && poorCount > ridingCount / 2;
}

import { buildAxes, type BikeAxes } from '../lean/leanModel';
import { addScaled, computeCross, computeNorm, normalizeVector, projectOntoPlane } from '../lean/vector';
import type { Vector3 } from '../telemetry/motion';
import { RAD_PER_DEG } from '../telemetry/units';
import type { SensorRow } from './sensorHistory';

/** Per row. The weight of a previous mount decays with a time constant of 100 s. */
const DECAY = 0.999;
/** The length of `rollSum` after about one corner, in rad²/s. */
const MIN_ROLL_WEIGHT = 0.3;

export const UNKNOWN_AXES = buildAxes([NaN, NaN, NaN], [NaN, NaN, NaN]);

/**
 * The vehicle's axes in the device frame. Where the rows have a lean, they are the lean estimator's, recovered from it:
 * lean changes with the rate about forward, and a corner turns the bike about the vertical, which is up rotated by lean.
 * Without a lean, up is the mean specific force, and forward is the axis along which the accelerometer follows GPS.
 */
export class AxesEstimator {
  private readonly forceSum: [number, number, number] = [0, 0, 0];
  private readonly rollSum: [number, number, number] = [0, 0, 0];
  private readonly yawSum: [number, number, number] = [0, 0, 0];
  private readonly pitchSum: [number, number, number] = [0, 0, 0];
  private previousLeanRad = NaN;

  /** Call only while the vehicle moves. */
  addRow({ accelMps2, gyroRadPerSec, leanDeg }: SensorRow): void {
    const { forceSum, rollSum, yawSum, pitchSum } = this;
    if (Number.isNaN(computeNorm(accelMps2) + computeNorm(gyroRadPerSec))) return;
    const leanRad = leanDeg * RAD_PER_DEG;
    const rollRad = leanRad - this.previousLeanRad || 0;
    const sine = Math.sin(leanRad) || 0;
    const cosine = Math.sqrt(1 - sine * sine);
    this.previousLeanRad = leanRad;
    for (let axis = 0; axis < 3; axis++) {
      const rate = gyroRadPerSec[axis];
      forceSum[axis] = DECAY * forceSum[axis] + accelMps2[axis];
      rollSum[axis] = DECAY * rollSum[axis] + rate * rollRad;
      yawSum[axis] = DECAY * yawSum[axis] - rate * sine * cosine;
      pitchSum[axis] = DECAY * pitchSum[axis] - rate * sine * sine;
    }
  }

  computeAxes(accelerometerAxis: Vector3): BikeAxes {
    if (computeNorm(this.rollSum) < MIN_ROLL_WEIGHT) return buildAxes(this.forceSum, accelerometerAxis);
    const forward = normalizeVector(this.rollSum);
    return buildAxes(
      addScaled(projectOntoPlane(this.yawSum, forward), computeCross(forward, this.pitchSum), 1),
      forward,
    );
  }
}

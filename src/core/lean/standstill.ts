/** Lean from gravity, for a bike that is parked, at walking pace or on its side. */
import { clampMagnitude } from '../runtime/clampValue';
import type { Vector3 } from '../telemetry/motion';
import { GRAVITY_MPS2 } from '../telemetry/units';
import { MAX_BIAS_RAD_PER_SEC, type BikeAxes } from './leanModel';
import type { MotionStep } from './motionAverager';
import { computeDot, computeLowPassWeight, computeNorm, interpolateVector, wrapAngleRad } from './vector';

/** Averages out an idling engine, and still settles within 2 s. */
const GRAVITY_TIME_CONSTANT_S = 0.3;
/** A bump can read 1 g in any direction, so a step's disagreement with the gyroscope is clipped at 35°. */
const MAX_GRAVITY_ERROR_RAD = 0.61;
/** Further than this from 1 g, a step shows a launch, braking or a saturated sensor instead of gravity. */
const MAX_STEP_GRAVITY_ERROR_G = 0.1;
/** The same limit for the low-passed magnitude. A corner at 18° exceeds it. */
const MAX_MEAN_GRAVITY_ERROR_G = 0.05;
/** A parked bike's gyroscope and accelerometer agree on roll to within this: 3°. */
const MAX_ROLL_DISAGREEMENT_RAD = 0.05;
/** A tilt by hand is not exactly about the forward axis. This ratio of the rates allows 27°. */
const MAX_OFF_AXIS_RATIO = 0.5;
/** The most roll that bias alone makes the model report: 8°. More is a fast curve with a low yaw rate. */
const MAX_ROLL_FROM_BIAS_RAD = 0.14;
/** A balanced bike never sustains this much lateral force, which is a static tilt of 12°. */
const MIN_TILT_MPS2 = 2;
/** How long a moving bike can be a false positive of each test. */
const MIN_STILL_DURATION_S = 0.5;
const MIN_TILT_DURATION_S = 0.3;
/** A pitch of 28°, which is steeper than any paddock. */
const MAX_PITCH_MPS2 = 4.6;
/** Longer than gentle braking can resemble a pitched phone at rest. */
const MIN_REST_DURATION_S = 2;

/** Removes the centripetal force at `speedMps` from the accelerometer. */
export function computeGravityRollRad(step: MotionStep, { left, up }: BikeAxes, speedMps: number): number {
  return Math.atan2(
    computeDot(step.accelMps2, left) - speedMps * computeDot(step.gyroRadPerSec, up),
    computeDot(step.accelMps2, up) + speedMps * computeDot(step.gyroRadPerSec, left),
  );
}

export function isNearOneG({ accelMps2 }: MotionStep): boolean {
  return Math.abs(computeNorm(accelMps2) / GRAVITY_MPS2 - 1) < MAX_STEP_GRAVITY_ERROR_G;
}

/** One step of a complementary filter. */
export function advanceStandstillRollRad(rollRad: number, step: MotionStep, axes: BikeAxes, speedMps: number): number {
  const rollRateRadPerSec = computeDot(step.gyroRadPerSec, axes.forward);
  const isRolling = Math.abs(rollRateRadPerSec) > MAX_BIAS_RAD_PER_SEC;
  const changeRad = isRolling ? rollRateRadPerSec * step.durationS : 0;
  const midStepRollRad = rollRad + changeRad / 2;
  const gravityErrorRad = wrapAngleRad(computeGravityRollRad(step, axes, speedMps) - midStepRollRad);
  const errorRad = isNearOneG(step) ? clampMagnitude(gravityErrorRad, MAX_GRAVITY_ERROR_RAD) : 0;
  return wrapAngleRad(rollRad + changeRad + computeLowPassWeight(step.durationS, GRAVITY_TIME_CONSTANT_S) * errorRad);
}

/** Recognizes a parked bike without a speed. Nothing is latched, because a smooth straight can be a false positive. */
export class StandstillDetector {
  /** True when gravity lies far along the forward axis, so the phone is not where it was zeroed. */
  isPitched = false;
  private meanAccelMps2: Vector3 | null = null;
  private meanLoadG = 1;
  private stillDurationS = MIN_STILL_DURATION_S;
  private tiltDurationS = 0;
  /** Does not use the filter's roll, so it stays right when that is wrong. */
  private restDurationS = 0;

  addStep(step: MotionStep, axes: BikeAxes, rollRad: number): void {
    const { accelMps2, durationS } = step;
    const weight = computeLowPassWeight(durationS, GRAVITY_TIME_CONSTANT_S);
    this.meanAccelMps2 = interpolateVector(this.meanAccelMps2 ?? accelMps2, accelMps2, weight);
    this.meanLoadG += weight * (computeNorm(accelMps2) / GRAVITY_MPS2 - this.meanLoadG);
    // Hysteresis, so that an idling engine does not interrupt a tilt that was recognized.
    const maxErrorG = this.tiltDurationS >= MIN_TILT_DURATION_S ? MAX_STEP_GRAVITY_ERROR_G : MAX_MEAN_GRAVITY_ERROR_G;
    const isGravity = Math.abs(this.meanLoadG - 1) < maxErrorG;
    const isTilted = isGravity && Math.abs(computeDot(this.meanAccelMps2, axes.left)) > MIN_TILT_MPS2;
    this.stillDurationS = isGravity && !isTurning(step, axes, rollRad) ? this.stillDurationS + durationS : 0;
    this.tiltDurationS = isTilted ? this.tiltDurationS + durationS : 0;
    const isAtRest = isGravity && computeNorm(step.gyroRadPerSec) < MAX_BIAS_RAD_PER_SEC;
    this.restDurationS = isAtRest ? this.restDurationS + durationS : 0;
    this.isPitched =
      this.restDurationS >= MIN_REST_DURATION_S &&
      Math.abs(computeDot(this.meanAccelMps2, axes.forward)) > MAX_PITCH_MPS2;
  }

  /** Null unless the phone is at rest. */
  getRestingAccelMps2(): Vector3 | null {
    return this.restDurationS >= MIN_REST_DURATION_S ? this.meanAccelMps2 : null;
  }

  isStandstill(): boolean {
    return this.stillDurationS >= MIN_STILL_DURATION_S || this.tiltDurationS >= MIN_TILT_DURATION_S;
  }
}

/** The accelerometer follows the roll of a parked bike, and stays nearer to upright on one that turns. */
function isTurning(step: MotionStep, axes: BikeAxes, rollRad: number): boolean {
  const { gyroRadPerSec, durationS } = step;
  const rollRateRadPerSec = computeDot(gyroRadPerSec, axes.forward);
  const squaredRate = computeDot(gyroRadPerSec, gyroRadPerSec);
  const maxOffAxisRadPerSec = Math.max(MAX_BIAS_RAD_PER_SEC, MAX_OFF_AXIS_RATIO * Math.abs(rollRateRadPerSec));
  if (squaredRate - rollRateRadPerSec ** 2 > maxOffAxisRadPerSec ** 2) return true;
  const gravityRollRad = computeGravityRollRad(step, axes, 0);
  const isRolling = squaredRate >= MAX_BIAS_RAD_PER_SEC ** 2;
  if (!isRolling) return Math.abs(rollRad) - Math.abs(gravityRollRad) > MAX_ROLL_FROM_BIAS_RAD;
  const disagreementRad = Math.abs(rollRad + (rollRateRadPerSec * durationS) / 2 - gravityRollRad);
  return disagreementRad > Math.max(MAX_ROLL_DISAGREEMENT_RAD, Math.abs(gravityRollRad));
}

/**
 * A moving motorcycle as an extended Kalman filter, in SI units.
 *
 * p, q and r are the bike's rates about its forward, left and up axes: the gyroscope minus its bias, projected on
 * those axes. φ is roll, positive to the right; ψ is heading, clockwise; v is speed; k is CHASSIS_ROLL_FACTOR.
 *
 *   Prediction      dφ/dt = p      dψ/dt = −(q·sin φ + r·cos φ)      dv/dt = a
 *   Yaw balance     0 = cos φ·tan(φ/k) + v·r/g
 *   Pitch balance   0 = sin φ·tan(φ/k) + v·q/g
 *   Measured        v by GPS or OBD, ψ by GPS
 *
 * The two balance equations determine both φ and v, so the filter also works without a measured speed.
 * It does not use the accelerometer: in a corner that points along the bike, and vibration shifts its mean.
 */
import type { Vector3 } from '../telemetry/motion';
import { GRAVITY_MPS2 } from '../telemetry/units';
import { KalmanFilter } from './kalmanFilter';
import { INITIAL_SIGMA, MEASUREMENT_NOISE, PROCESS_NOISE } from './leanNoise';
import { addScaled, computeCross, computeDot, computeLowPassWeight, normalizeVector, projectOntoPlane } from './vector';

/** φ, rad. */
const ROLL = 0;
/** ψ, rad, not wrapped. Comparing it with GPS reveals the bias of the yaw rate. */
const HEADING = 1;
/** v, m/s. */
const SPEED = 2;
/** a, m/s². It propagates v from one fix to the next. */
const ACCELERATION = 3;
/** Gyroscope bias about the device's x, y and z axes, rad/s. */
const BIAS = [4, 5, 6] as const;
/** Error of the up axis about the forward and left axes, rad. Each step moves both into the axes. */
const MOUNT_ROLL = 7;
const MOUNT_PITCH = 8;
const STATE_COUNT = 9;

/** k: the chassis rolls further than the balance angle, because the contact patch moves inward on a wide tire. */
export const CHASSIS_ROLL_FACTOR = 1.1;

/** Slower than this, feet and steering hold the bike up, and the balance equations do not apply. */
export const MIN_BALANCE_SPEED_MPS = 3;

/** Without a measurement, v reverts to a typical corner speed, which also bounds its variance on a long straight. */
export const UNMEASURED_SPEED = { meanMps: 20, minMps: 8, maxMps: 80, timeConstantS: 30 } as const;

/** 3.4°/s, which is beyond any working gyroscope. The limit keeps a gross error elsewhere out of the bias. */
export const MAX_BIAS_RAD_PER_SEC = 0.06;

/** No rider changes a rate this much in one step. The excess is from an impact, and is added to that rate's noise. */
const MAX_RATE_STEP_RAD_PER_SEC = 0.6;

/** Longer than a vibration's period, and shorter than a corner. */
const EXCESS_RATE_TIME_CONSTANT_S = 1.5;

/** Unit vectors in the device frame. */
export interface BikeAxes {
  forward: Vector3;
  left: Vector3;
  up: Vector3;
}

export function buildAxes(approximateUp: Vector3, approximateForward: Vector3): BikeAxes {
  const up = normalizeVector(approximateUp);
  const forward = normalizeVector(projectOntoPlane(approximateForward, up));
  return { forward, left: computeCross(up, forward), up };
}

function computeImpactRate(rateStepRadPerSec: number): number {
  return Math.max(0, Math.abs(rateStepRadPerSec) - MAX_RATE_STEP_RAD_PER_SEC);
}

export class LeanModel {
  axes: BikeAxes;
  /** While false, p and q are unknown: the caller supplies φ, and the filter estimates only ψ, v and the yaw bias. */
  isForwardKnown = false;
  /** dψ/dt in the latest step. */
  headingRateRadPerSec = 0;
  /** The innovations of the two balance equations in the latest step, in g. */
  yawResidualG = 0;
  pitchResidualG = 0;
  private forwardSigmaRad = 0;
  private p = 0;
  private q = 0;
  private r = 0;
  /**
   * The q and r that balance the predicted φ and v. Derivatives use these: with the measured rates, vibration would be
   * in both a derivative and its innovation, and would steadily turn the up axis and pull v toward 0.
   */
  private balancedQ = 0;
  private balancedR = 0;
  /** r − balancedR, low-passed. It keeps the derivative by mount pitch right after a slip, while φ is wrong. */
  private meanExcessR = 0;
  private readonly filter = new KalmanFilter(STATE_COUNT);

  constructor(axes: BikeAxes) {
    this.axes = axes;
    for (const stateIndex of BIAS) this.filter.resetState(stateIndex, 0, INITIAL_SIGMA.biasRadPerSec);
    this.filter.resetState(MOUNT_ROLL, 0, INITIAL_SIGMA.mountRollRad);
    this.filter.resetState(MOUNT_PITCH, 0, INITIAL_SIGMA.mountPitchRad);
    this.filter.resetState(SPEED, UNMEASURED_SPEED.meanMps, INITIAL_SIGMA.unmeasuredSpeedMps);
  }

  getRollRad(): number {
    return this.filter.state[ROLL];
  }

  getHeadingRad(): number {
    return this.filter.state[HEADING];
  }

  /** The speed `ageS` before the latest step. */
  getSpeedMps(ageS = 0): number {
    return this.filter.state[SPEED] - this.filter.state[ACCELERATION] * ageS;
  }

  getSpeedSigmaMps(): number {
    return Math.sqrt(this.filter.getVariance(SPEED));
  }

  getBiasRadPerSec(): Vector3 {
    const { state } = this.filter;
    return [state[BIAS[0]], state[BIAS[1]], state[BIAS[2]]];
  }

  resetRoll(rollRad: number, sigmaRad: number): void {
    this.filter.resetState(ROLL, rollRad, sigmaRad);
  }

  resetHeading(headingRad: number): void {
    this.filter.resetState(HEADING, headingRad, INITIAL_SIGMA.headingRad);
  }

  resetSpeed(speedMps: number): void {
    this.filter.resetState(SPEED, speedMps, INITIAL_SIGMA.speedMps);
    this.filter.resetState(ACCELERATION, 0, INITIAL_SIGMA.accelerationMps2);
  }

  setForward(forward: Vector3, sigmaRad: number): void {
    this.forwardSigmaRad = sigmaRad;
    this.axes = buildAxes(this.axes.up, forward);
    this.isForwardKnown = true;
  }

  /** Lets the up axis move faster than a rigid mount allows. */
  addMountNoise(sigmaRadPerSqrtS: number, durationS: number): void {
    this.filter.addProcessNoise(MOUNT_ROLL, sigmaRadPerSqrtS, durationS);
    this.filter.addProcessNoise(MOUNT_PITCH, sigmaRadPerSqrtS, durationS);
  }

  predictMeasuredSpeed(durationS: number): void {
    const { filter } = this;
    filter.jacobian[ACCELERATION] = 1;
    filter.integrateState(SPEED, filter.state[ACCELERATION], durationS);
    filter.addProcessNoise(SPEED, PROCESS_NOISE.speedMps, durationS);
    filter.addProcessNoise(ACCELERATION, PROCESS_NOISE.accelerationMps2, durationS);
  }

  predictUnmeasuredSpeed(durationS: number): void {
    const { filter } = this;
    const { meanMps, minMps, maxMps, timeConstantS } = UNMEASURED_SPEED;
    filter.jacobian[SPEED] = -1 / timeConstantS;
    filter.integrateState(SPEED, (meanMps - filter.state[SPEED]) / timeConstantS, durationS);
    filter.addProcessNoise(SPEED, PROCESS_NOISE.unmeasuredSpeedMps, durationS);
    filter.limitState(SPEED, minMps, maxMps);
  }

  /** One step of riding. `rateRadPerSec` is the step's mean rate in the device frame, without bias. */
  applyRidingStep(rateRadPerSec: Vector3, durationS: number): void {
    const { filter, axes, p: previousP, q: previousQ, r: previousR } = this;
    filter.limitState(SPEED, MIN_BALANCE_SPEED_MPS, Infinity);
    this.r = computeDot(rateRadPerSec, axes.up);
    this.p = this.isForwardKnown ? computeDot(rateRadPerSec, axes.forward) : 0;
    this.q = this.isForwardKnown ? computeDot(rateRadPerSec, axes.left) : this.r * Math.tan(filter.state[ROLL]);
    this.predictAttitude(durationS);
    this.addAttitudeNoise(computeImpactRate(this.p - previousP), durationS);
    const rateStepRadPerSec = Math.max(Math.abs(this.q - previousQ), Math.abs(this.r - previousR));
    if (this.isForwardKnown) this.applyBalanceEquations(computeImpactRate(rateStepRadPerSec), durationS);
    for (let axis = 0; axis < 3; axis++) filter.limitState(BIAS[axis], -MAX_BIAS_RAD_PER_SEC, MAX_BIAS_RAD_PER_SEC);
    this.moveMountErrorIntoAxes();
  }

  /** The speed was measured `ageS` before the latest step. */
  applySpeed(speedMps: number, sigmaMps: number, ageS: number): void {
    const { filter } = this;
    filter.jacobian[SPEED] = 1;
    filter.jacobian[ACCELERATION] = -ageS;
    filter.applyMeasurement(speedMps - this.getSpeedMps(ageS), sigmaMps ** 2);
  }

  applyHeading(headingRad: number, sigmaRad: number): void {
    this.filter.jacobian[HEADING] = 1;
    this.filter.applyMeasurement(headingRad - this.filter.state[HEADING], sigmaRad ** 2);
  }

  private getHorizontalRate(): number {
    return Math.sqrt(this.p * this.p + this.q * this.q);
  }

  private predictAttitude(durationS: number): void {
    const { filter, p, q, r } = this;
    const midStepRollRad = filter.state[ROLL] + (p * durationS) / 2;
    const sinRoll = Math.sin(midStepRollRad);
    const cosRoll = Math.cos(midStepRollRad);
    this.updateBalancedRates(midStepRollRad, durationS);

    this.headingRateRadPerSec = -(q * sinRoll + r * cosRoll);
    this.setRateDerivatives(0, -sinRoll, -cosRoll);
    filter.integrateState(HEADING, this.headingRateRadPerSec, durationS);

    this.setRateDerivatives(this.isForwardKnown ? 1 : 0, 0, 0);
    filter.integrateState(ROLL, p, durationS);
  }

  private updateBalancedRates(rollRad: number, durationS: number): void {
    const headingRateRadPerSec = (GRAVITY_MPS2 * Math.tan(rollRad / CHASSIS_ROLL_FACTOR)) / this.getSpeedMps();
    this.balancedQ = -headingRateRadPerSec * Math.sin(rollRad);
    this.balancedR = -headingRateRadPerSec * Math.cos(rollRad);
    const weight = computeLowPassWeight(durationS, EXCESS_RATE_TIME_CONSTANT_S);
    this.meanExcessR += weight * (this.r - this.balancedR - this.meanExcessR);
  }

  private addAttitudeNoise(impactRateRadPerSec: number, durationS: number): void {
    const { filter } = this;
    filter.addProcessNoise(ROLL, PROCESS_NOISE.rollRad, durationS);
    // An error in the forward axis leaks q into p.
    filter.addProcessNoise(ROLL, this.forwardSigmaRad * this.getHorizontalRate(), durationS);
    filter.addProcessNoise(ROLL, PROCESS_NOISE.rollPerRollRateS * this.p, durationS);
    filter.addProcessNoise(ROLL, impactRateRadPerSec * Math.sqrt(durationS), durationS);
    filter.addProcessNoise(HEADING, PROCESS_NOISE.headingRad, durationS);
    for (let axis = 0; axis < 3; axis++) filter.addProcessNoise(BIAS[axis], PROCESS_NOISE.biasRadPerSec, durationS);
    filter.addProcessNoise(MOUNT_ROLL, PROCESS_NOISE.mountRollRad, durationS);
    filter.addProcessNoise(MOUNT_PITCH, PROCESS_NOISE.mountPitchRad, durationS);
  }

  private applyBalanceEquations(impactRateRadPerSec: number, durationS: number): void {
    const { yawBalanceG, yawBalancePerRollRateGS, pitchBalanceG } = MEASUREMENT_NOISE;
    const rateGainS = this.getSpeedMps() / GRAVITY_MPS2;
    const impactVariance = (rateGainS * impactRateRadPerSec) ** 2;
    const leakageG = rateGainS * this.forwardSigmaRad * this.getHorizontalRate();
    const yawVariance = (yawBalanceG ** 2 + (yawBalancePerRollRateGS * this.p) ** 2) / durationS;
    const pitchVariance = (pitchBalanceG ** 2 + leakageG ** 2) / durationS;
    this.yawResidualG = this.applyBalance('yaw', yawVariance + impactVariance, durationS);
    this.pitchResidualG = this.applyBalance('pitch', pitchVariance + impactVariance, durationS);
  }

  /** Both equations have the form 0 = projection(φ)·tan(φ/k) + v·rate/g. Returns the innovation. */
  private applyBalance(equation: 'yaw' | 'pitch', noiseVariance: number, durationS: number): number {
    const { filter } = this;
    const isYaw = equation === 'yaw';
    const rateGainS = Math.max(filter.state[SPEED], MIN_BALANCE_SPEED_MPS) / GRAVITY_MPS2;
    const midStepRollRad = filter.state[ROLL] - (this.p * durationS) / 2;
    const projection = isYaw ? Math.cos(midStepRollRad) : Math.sin(midStepRollRad);
    const projectionSlope = isYaw ? -Math.sin(midStepRollRad) : Math.cos(midStepRollRad);
    const lateralG = Math.tan(midStepRollRad / CHASSIS_ROLL_FACTOR);
    const innovationG = -(projection * lateralG + rateGainS * (isYaw ? this.r : this.q));

    filter.jacobian[ROLL] = projectionSlope * lateralG + (projection * (1 + lateralG * lateralG)) / CHASSIS_ROLL_FACTOR;
    filter.jacobian[SPEED] = (isYaw ? this.balancedR : this.balancedQ) / GRAVITY_MPS2;
    this.setRateDerivatives(0, isYaw ? 0 : rateGainS, isYaw ? rateGainS : 0);
    filter.applyMeasurement(innovationG, noiseVariance);
    return innovationG;
  }

  /** The chain rule from an equation's derivatives by p, q and r to the states on which those rates depend. */
  private setRateDerivatives(byP: number, byQ: number, byR: number): void {
    const { jacobian } = this.filter;
    const { forward, left, up } = this.axes;
    for (let axis = 0; axis < 3; axis++) {
      jacobian[BIAS[axis]] = -(byP * forward[axis] + byQ * left[axis] + byR * up[axis]);
    }
    if (!this.isForwardKnown) return;
    jacobian[MOUNT_ROLL] = byQ * this.balancedR - byR * this.balancedQ;
    // The term byR·p is omitted: countersteering also makes r follow p, and would be attributed to a pitched mount.
    jacobian[MOUNT_PITCH] = -byP * (this.balancedR + this.meanExcessR);
  }

  private moveMountErrorIntoAxes(): void {
    const { state } = this.filter;
    const { forward, left, up } = this.axes;
    this.axes = buildAxes(addScaled(addScaled(up, forward, state[MOUNT_PITCH]), left, -state[MOUNT_ROLL]), forward);
    state[MOUNT_ROLL] = state[MOUNT_PITCH] = 0;
  }
}

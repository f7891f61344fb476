import { clampMagnitude, clampValue } from '../runtime/clampValue';
import type { MotionSample, Vector3 } from '../telemetry/motion';
import type { GnssFix } from '../telemetry/sample';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../telemetry/units';
import type { LeanZero } from '../vehicles/vehicles';
import { computeImpliedLeanRad, FORWARD_WEIGHT, ForwardLearner } from './forwardLearner';
import {
  buildAxes,
  CHASSIS_ROLL_FACTOR,
  LeanModel,
  MIN_BALANCE_SPEED_MPS,
  UNMEASURED_SPEED,
  type BikeAxes,
} from './leanModel';
import { INITIAL_SIGMA } from './leanNoise';
import { isValidMotionSample, MAX_SAMPLE_INTERVAL_S, MotionAverager, type MotionStep } from './motionAverager';
import { MAX_LEAN_DEG } from './peakLean';
import { SlipDetector } from './slipDetector';
import { advanceStandstillRollRad, computeGravityRollRad, isNearOneG, StandstillDetector } from './standstill';
import { addScaled, computeAngleRad, computeDot, computeNorm, wrapAngleRad } from './vector';
import { VelocityAiding } from './velocityAiding';

/** Roll is integrated at every sample, and corrected once per step. Shorter steps are no more accurate. */
const MIN_STEP_DURATION_S = 0.075;
/** After a longer gap, the previous roll is discarded. */
const MAX_BRIDGED_GAP_S = 1;
/** Twice the rate of the fastest change of direction. The bike is tumbling, or the phone is loose. */
const MAX_RIDING_RATE_RAD_PER_SEC = 5;
/** Without a speed, a phone in the hand is classified as riding. Picking one up turns it faster than this. */
const MIN_HANDLING_RATE_RAD_PER_SEC = 1;
/** More than a zero that was set on the side stand, which the filter corrects without a warning. */
const SUSPECT_MOUNT_SHIFT_RAD = 20 * RAD_PER_DEG;
/** Further than this from the zero, the filter can converge to the mirror image of the true axes. */
const UNUSABLE_MOUNT_SHIFT_RAD = 60 * RAD_PER_DEG;
/** The forward axis is stored only under this roll, so never at the start of a fall. */
const MAX_UPRIGHT_ROLL_RAD = 10 * RAD_PER_DEG;

/** The output follows the gyroscope at any rate, and a correction at this one, so that a correction is never a step. */
const MAX_CORRECTION_RAD_PER_SEC = 0.9;

/** The values of the `leanFlag` channel, which are stored in recordings. */
export const LEAN_FLAGS = { noForwardAxis: 1, mountMoved: 2 } as const;

interface LeanEstimatorOptions {
  /** True directly after zeroing, when lean is known to be 0. */
  isUpright?: boolean;
  /** Called at most once, and only if the zero has no learned axis yet. */
  onForwardLearned?: (forward: Vector3) => void;
}

/** Estimates lean with LeanModel while the bike is ridden, and from gravity otherwise. Times are monotonic. */
export class LeanEstimator {
  /** True while the balance equations apply. */
  isRiding = false;
  /** True when lean is clamped, or the phone is not where it was zeroed. */
  isMountSuspect = false;
  /** True once the phone rests in its mount again after a fall or handling, which can corrupt the bias and axes. */
  needsRestart = false;
  /** Why lean is to be checked after the ride, or null. */
  leanFlag: number | null = null;
  /** The stored axes. Unless the mount has moved, a standstill uses these, so no error of the filter affects it. */
  private zeroAxes: BikeAxes;
  private readonly model: LeanModel;
  private readonly aiding: VelocityAiding;
  private readonly forwardLearner: ForwardLearner;
  private readonly averager = new MotionAverager();
  private readonly standstillDetector = new StandstillDetector();
  private readonly slipDetector = new SlipDetector();
  private onForwardLearned: LeanEstimatorOptions['onForwardLearned'];
  private previousSensorTimeMs: number | null = null;
  private isRollKnown: boolean;
  private wasDisturbed = false;
  /** The part of the model's corrections that the output does not show yet. */
  private pendingCorrectionRad = 0;
  private rollBiasRadPerSec = 0;
  private rollRateRadPerSec = 0;
  /** The angle between the estimated up axis and the zero's. */
  private mountShiftRad = 0;

  constructor(zero: LeanZero, { isUpright = false, onForwardLearned }: LeanEstimatorOptions = {}) {
    this.zeroAxes = buildAxes(zero.up, zero.forward);
    this.model = new LeanModel(this.zeroAxes);
    this.aiding = new VelocityAiding(this.model);
    this.forwardLearner = new ForwardLearner(zero.isForwardLearned ? zero.forward : null);
    this.isRollKnown = isUpright;
    if (zero.isForwardLearned) this.model.setForward(zero.forward, FORWARD_WEIGHT.noise / FORWARD_WEIGHT.stored);
    else this.onForwardLearned = onForwardLearned;
  }

  /** Returns lean within ±MAX_LEAN_DEG, negative to the left, or null when it is unknown. */
  pushMotion(sample: MotionSample, nowMs: number): number | null {
    if (!isValidMotionSample(sample)) return null;
    const intervalS = (sample.sensorTimeMs - (this.previousSensorTimeMs ?? sample.sensorTimeMs)) / 1000;
    if (Math.abs(intervalS) > MAX_SAMPLE_INTERVAL_S) this.skipGap(Math.abs(intervalS));
    else if (intervalS < 0) return this.readLeanDeg(0);
    else this.averager.addSample(sample, intervalS);
    this.previousSensorTimeMs = sample.sensorTimeMs;
    if (this.averager.durationS >= MIN_STEP_DURATION_S) this.applyStep(this.averager.takeStep(), nowMs);
    // The value is held until the next sample, so it is for the middle of that interval.
    return this.readLeanDeg(clampValue(intervalS, 0, MIN_STEP_DURATION_S) / 2);
  }

  pushFix(fix: GnssFix): void {
    this.aiding.applyFix(fix);
  }

  pushObdSpeed(speedKmh: number, timeMs: number): void {
    this.aiding.applyObdSpeed(speedKmh, timeMs);
  }

  private readLeanDeg(leadS: number): number | null {
    const { model, averager } = this;
    const rollSinceStepRad =
      this.isRiding && model.isForwardKnown
        ? averager.getRotationRad(model.axes.forward) -
          this.rollBiasRadPerSec * averager.durationS +
          this.rollRateRadPerSec * leadS
        : 0;
    const leanDeg = (model.getRollRad() - this.pendingCorrectionRad + rollSinceStepRad) / RAD_PER_DEG;
    const isUnusable =
      this.mountShiftRad > UNUSABLE_MOUNT_SHIFT_RAD ||
      (this.isRiding ? this.slipDetector.isLeanUnusable : this.standstillDetector.isPitched);
    this.isMountSuspect =
      isUnusable || this.mountShiftRad > SUSPECT_MOUNT_SHIFT_RAD || Math.abs(leanDeg) > MAX_LEAN_DEG;
    return this.isRollKnown && !isUnusable ? clampMagnitude(leanDeg, MAX_LEAN_DEG) : null;
  }

  private skipGap(gapS: number): void {
    this.averager.clearSamples();
    this.forwardLearner.resetRateFilter();
    this.restartRiding(this.model.getRollRad(), Math.min(1, gapS / MAX_BRIDGED_GAP_S) * INITIAL_SIGMA.unknownRollRad);
    if (gapS > MAX_BRIDGED_GAP_S) this.isRollKnown = false;
  }

  /** Sets the roll from which the next riding step starts, after rotation that the model did not integrate. */
  private restartRiding(rollRad: number, sigmaRad: number): void {
    this.model.resetRoll(rollRad, sigmaRad);
    this.aiding.invalidateHeading();
  }

  private applyStep(step: MotionStep, nowMs: number): void {
    this.aiding.predictSpeed(nowMs, step.durationS);
    if (!this.isRollKnown) this.initializeRoll(step);
    this.standstillDetector.addStep(step, this.zeroAxes, this.model.getRollRad());
    const speedMps = this.aiding.getMeasuredSpeedMps();
    const isMoving = this.isMoving();
    const axes = isMoving || this.mountShiftRad > SUSPECT_MOUNT_SHIFT_RAD ? this.model.axes : this.zeroAxes;
    const isFalling = isMoving && this.isFalling(step);
    this.isRiding = isMoving && !isFalling;
    this.leanFlag = null;
    const rollRateRadPerSec =
      this.isRiding && !this.model.isForwardKnown ? 0 : computeDot(step.gyroRadPerSec, axes.forward);
    const integratedRollRad = this.model.getRollRad() + rollRateRadPerSec * step.durationS;
    if (this.isRiding) this.applyRidingStep(step);
    else this.applyStandstillStep(step, axes, isFalling ? 0 : (speedMps ?? 0));
    const correctionRad = this.pendingCorrectionRad + wrapAngleRad(this.model.getRollRad() - integratedRollRad);
    const maxCorrectionRad = MAX_CORRECTION_RAD_PER_SEC * step.durationS;
    this.pendingCorrectionRad = correctionRad - clampMagnitude(correctionRad, maxCorrectionRad);

    const mayBeHandled = speedMps === null && computeNorm(step.gyroRadPerSec) > MIN_HANDLING_RATE_RAD_PER_SEC;
    if (isFalling || mayBeHandled) this.wasDisturbed = true;
    this.needsRestart = this.wasDisturbed && this.isRestingInMount();
  }

  private isRestingInMount(): boolean {
    const accelMps2 = this.standstillDetector.getRestingAccelMps2();
    if (accelMps2 === null || (this.aiding.getMeasuredSpeedMps() ?? 0) > MIN_BALANCE_SPEED_MPS) return false;
    return computeAngleRad(accelMps2, this.zeroAxes.up) < SUSPECT_MOUNT_SHIFT_RAD;
  }

  private initializeRoll(step: MotionStep): void {
    const yawRateRadPerSec = computeDot(step.gyroRadPerSec, this.model.axes.up);
    const rollRad = isNearOneG(step)
      ? computeGravityRollRad(step, this.zeroAxes, 0)
      : CHASSIS_ROLL_FACTOR * computeImpliedLeanRad(this.getUnfilteredSpeedMps(), yawRateRadPerSec);
    this.restartRiding(rollRad, INITIAL_SIGMA.unknownRollRad);
    this.isRollKnown = true;
  }

  /** Independent of the model, so that a wrong forward axis cannot confirm itself through the model's speed. */
  private getUnfilteredSpeedMps(): number {
    return this.aiding.getMeasuredSpeedMps() ?? UNMEASURED_SPEED.meanMps;
  }

  private isMoving(): boolean {
    const measuredSpeedMps = this.aiding.getMeasuredSpeedMps();
    if (measuredSpeedMps === null) return !this.standstillDetector.isStandstill();
    // The prediction overshoots at the end of hard braking, and the measurement lags at a launch.
    return Math.max(measuredSpeedMps, this.model.getSpeedMps()) > MIN_BALANCE_SPEED_MPS;
  }

  private isFalling({ gyroRadPerSec, durationS }: MotionStep): boolean {
    const rollRad = this.model.getRollRad() + computeDot(gyroRadPerSec, this.model.axes.forward) * durationS;
    return Math.abs(rollRad) > MAX_LEAN_DEG * RAD_PER_DEG || computeNorm(gyroRadPerSec) > MAX_RIDING_RATE_RAD_PER_SEC;
  }

  private applyStandstillStep(step: MotionStep, axes: BikeAxes, speedMps: number): void {
    const rollRad = advanceStandstillRollRad(this.model.getRollRad(), step, axes, speedMps);
    this.restartRiding(rollRad, INITIAL_SIGMA.gravityRollRad);
    this.slipDetector.addStep(0, 0, 1, step.durationS);
    this.forwardLearner.addStep(step.gyroRadPerSec, axes.up, speedMps, step.durationS);
  }

  private applyRidingStep({ gyroRadPerSec, accelMps2, durationS }: MotionStep): void {
    const { model, slipDetector } = this;
    const biasRadPerSec = model.getBiasRadPerSec();
    const rateRadPerSec = addScaled(gyroRadPerSec, biasRadPerSec, -1);
    const mountNoiseRadPerSqrtS = slipDetector.getMountNoiseRadPerSqrtS();
    model.addMountNoise(mountNoiseRadPerSqrtS, durationS);
    model.applyRidingStep(rateRadPerSec, durationS);
    this.aiding.recordTurn(durationS);

    const upLoadG = computeDot(accelMps2, model.axes.up) / GRAVITY_MPS2;
    slipDetector.addStep(model.yawResidualG, model.pitchResidualG, upLoadG, durationS);
    const wasMountAligned = this.mountShiftRad <= SUSPECT_MOUNT_SHIFT_RAD;
    this.mountShiftRad = computeAngleRad(model.axes.up, this.zeroAxes.up);
    const hasMoved = mountNoiseRadPerSqrtS > 0 || (wasMountAligned && this.mountShiftRad > SUSPECT_MOUNT_SHIFT_RAD);
    if (hasMoved || slipDetector.isLeanUnusable) this.leanFlag = LEAN_FLAGS.mountMoved;
    if (mountNoiseRadPerSqrtS > 0) this.wasDisturbed = true;

    this.learnForward(
      rateRadPerSec,
      durationS,
      mountNoiseRadPerSqrtS > 0 ? FORWARD_WEIGHT.maxAfterSlip : FORWARD_WEIGHT.max,
    );
    this.rollBiasRadPerSec = computeDot(biasRadPerSec, model.axes.forward);
    this.rollRateRadPerSec = computeDot(rateRadPerSec, model.axes.forward);
  }

  private learnForward(rateRadPerSec: Vector3, durationS: number, maxWeight: number): void {
    const { model, forwardLearner } = this;
    forwardLearner.addStep(rateRadPerSec, model.axes.up, this.getUnfilteredSpeedMps(), durationS);
    const weight = forwardLearner.limitWeight(maxWeight);
    if (weight < FORWARD_WEIGHT.stored / 2) this.leanFlag ??= LEAN_FLAGS.noForwardAxis;
    const impliedRollRad = CHASSIS_ROLL_FACTOR * forwardLearner.impliedLeanRad;
    if (weight >= FORWARD_WEIGHT.usable) model.setForward(forwardLearner.weight, FORWARD_WEIGHT.noise / weight);
    else if (!model.isForwardKnown) model.resetRoll(impliedRollRad, INITIAL_SIGMA.impliedRollRad);
    if (weight >= FORWARD_WEIGHT.settled) this.adoptForward();
  }

  private adoptForward(): void {
    const { model, onForwardLearned } = this;
    if (this.wasDisturbed || Math.abs(model.getRollRad()) > MAX_UPRIGHT_ROLL_RAD) return;
    this.onForwardLearned = undefined;
    this.zeroAxes = buildAxes(this.zeroAxes.up, model.axes.forward);
    onForwardLearned?.(this.zeroAxes.forward);
  }
}

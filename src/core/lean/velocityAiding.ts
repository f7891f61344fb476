import { wrapAngleDeg } from '../telemetry/geodesy';
import type { GnssFix } from '../telemetry/sample';
import { findFloorIndex } from '../telemetry/telemetryLog';
import { KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';
import type { LeanModel } from './leanModel';
import { MEASUREMENT_NOISE, SPEED_SIGMA_MPS } from './leanNoise';

/** Exceeds the gap of one missed fix at 1 Hz. */
const MAX_SPEED_AGE_MS = 3000;
/** The trajectory filter's ten speeds per second share one error. */
const ESTIMATE_CORRELATION_FACTOR = 3;
/** Faster than any motorcycle on a track. */
const MAX_SPEED_MPS = 125;
/** A speed whose error exceeds both of these is from an outlier. */
const SPEED_GATE = { sigmas: 4, minMps: 5 } as const;
/** A less accurate fix comes from Wi-Fi or a cell tower, and has no Doppler speed. */
const MAX_FIX_ERROR_M = 50;
/** GPS course is noise at a lower speed. */
const MIN_HEADING_SPEED_MPS = 5;
/** A larger innovation is an outlier: 10 standard deviations. */
const MAX_HEADING_ERROR_RAD = 0.2;
/** At least 2.4 s of steps, which exceeds a fix's latency. */
const HISTORY_STEP_COUNT = 32;
/** A fix can be newer than the latest step by this much; a newer one means that motion has stopped. */
const MAX_EXTRAPOLATION_MS = 200;

/** Applies late, and sometimes wrong, speeds and headings to the model. Times are on the monotonic clock. */
export class VelocityAiding {
  private readonly model: LeanModel;
  private stepTimeMs = -Infinity;
  private speedMps = 0;
  private speedTimeMs = -Infinity;
  private headingTimeMs = -Infinity;
  /** The integral of the heading rate at each recent step. */
  private readonly turnHistory = { timeMs: [] as number[], angleRad: [] as number[] };

  constructor(model: LeanModel) {
    this.model = model;
  }

  /** Null when there is no recent one. */
  getMeasuredSpeedMps(): number | null {
    return this.stepTimeMs - this.speedTimeMs > MAX_SPEED_AGE_MS ? null : this.speedMps;
  }

  predictSpeed(stepTimeMs: number, durationS: number): void {
    this.stepTimeMs = stepTimeMs;
    if (this.getMeasuredSpeedMps() === null) this.model.predictUnmeasuredSpeed(durationS);
    else this.model.predictMeasuredSpeed(durationS);
  }

  /** Call after each step in which the model integrated the heading. */
  recordTurn(durationS: number): void {
    const { timeMs, angleRad } = this.turnHistory;
    timeMs.push(this.stepTimeMs);
    angleRad.push((angleRad[angleRad.length - 1] ?? 0) + this.model.headingRateRadPerSec * durationS);
    if (timeMs.length < 2 * HISTORY_STEP_COUNT) return;
    timeMs.splice(0, HISTORY_STEP_COUNT);
    angleRad.splice(0, HISTORY_STEP_COUNT);
  }

  /** Call when the model's heading has missed some rotation. */
  invalidateHeading(): void {
    this.headingTimeMs = -Infinity;
    this.turnHistory.timeMs.length = this.turnHistory.angleRad.length = 0;
  }

  applyFix({ timeMs, speedKmh, headingDeg, accuracyM, speedSigmaMps = 0 }: GnssFix): void {
    if (speedKmh === null || (accuracyM ?? 0) > MAX_FIX_ERROR_M) return;
    const speedMps = speedKmh / KMH_PER_MPS;
    if (
      !this.applySpeed(speedMps, Math.max(SPEED_SIGMA_MPS.gps, ESTIMATE_CORRELATION_FACTOR * speedSigmaMps), timeMs) ||
      speedMps < MIN_HEADING_SPEED_MPS
    )
      return;
    if (headingDeg !== null && Math.abs(headingDeg) <= 360) this.applyHeading(headingDeg, timeMs);
  }

  applyObdSpeed(speedKmh: number, timeMs: number): void {
    this.applySpeed(speedKmh / KMH_PER_MPS, SPEED_SIGMA_MPS.obd, timeMs);
  }

  private applySpeed(speedMps: number, sigmaMps: number, timeMs: number): boolean {
    const ageMs = this.stepTimeMs - timeMs;
    if (!(speedMps >= 0 && speedMps <= MAX_SPEED_MPS && ageMs <= MAX_SPEED_AGE_MS)) return false;
    const isPredicted = this.getMeasuredSpeedMps() !== null && ageMs >= -MAX_EXTRAPOLATION_MS;
    if (!isPredicted) this.model.resetSpeed(speedMps);
    else if (this.isSpeedOutlier(speedMps, ageMs / 1000)) return false;
    else this.model.applySpeed(speedMps, sigmaMps, ageMs / 1000);
    this.speedMps = speedMps;
    this.speedTimeMs = timeMs;
    return true;
  }

  /** A speed that agrees with the previous one is accepted, so a wrong prediction cannot cause valid fixes to be rejected indefinitely. */
  private isSpeedOutlier(speedMps: number, ageS: number): boolean {
    const { model } = this;
    const errorMps = Math.min(Math.abs(speedMps - model.getSpeedMps(ageS)), Math.abs(speedMps - this.speedMps));
    return errorMps > Math.max(SPEED_GATE.minMps, SPEED_GATE.sigmas * model.getSpeedSigmaMps());
  }

  private applyHeading(headingDeg: number, timeMs: number): void {
    const { model } = this;
    const turnSinceFixRad = this.findTurnSinceRad(timeMs);
    const intervalS = (timeMs - this.headingTimeMs) / 1000;
    if (turnSinceFixRad === null || intervalS <= 0) return;
    this.headingTimeMs = timeMs;
    const predictedDeg = (model.getHeadingRad() - turnSinceFixRad) / RAD_PER_DEG;
    const errorRad = wrapAngleDeg(headingDeg - predictedDeg) * RAD_PER_DEG;
    const headingRad = model.getHeadingRad() + errorRad;
    // A reset moves no other state. After an outlier, the next valid fix resets the heading again.
    if (intervalS === Infinity || Math.abs(errorRad) > MAX_HEADING_ERROR_RAD) model.resetHeading(headingRad);
    else model.applyHeading(headingRad, MEASUREMENT_NOISE.headingRad / Math.sqrt(Math.min(1, intervalS)));
  }

  /** The heading change from `fixTimeMs` to the latest step. Null before the start of the history. */
  private findTurnSinceRad(fixTimeMs: number): number | null {
    const { timeMs, angleRad } = this.turnHistory;
    const index = findFloorIndex(timeMs, fixTimeMs);
    const lastIndex = timeMs.length - 1;
    if (index < 0) return null;
    if (index === lastIndex) return (this.model.headingRateRadPerSec * (timeMs[index] - fixTimeMs)) / 1000;
    const fraction = (fixTimeMs - timeMs[index]) / (timeMs[index + 1] - timeMs[index]);
    return angleRad[lastIndex] - angleRad[index] - fraction * (angleRad[index + 1] - angleRad[index]);
  }
}

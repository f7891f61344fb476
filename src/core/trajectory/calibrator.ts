import { wrapAngleRad } from '../lean/vector';
import { clampValue } from '../runtime/clampValue';
import { AxesEstimator, UNKNOWN_AXES } from './axesEstimator';
import { LaggedRegression, type SensorFit } from './laggedRegression';
import type { Observation } from './observations';
import { ReceiverErrorEstimator, type ReceiverErrors } from './receiverErrors';
import type { SensorHistory, SensorRow } from './sensorHistory';

/** Slower than this, the phone can be in a hand or the bike on its stand, and GPS heading is noise. */
export const MIN_MOVING_SPEED_MPS = 3;
/** The regressions compare changes over this long, so that they exceed a poor receiver's noise. */
const MIN_SPAN_MS = 1900;
const MAX_SPAN_MS = 12_000;
/** A previous mount's weight in the fits decays with this time constant. */
const FIT_TIME_CONSTANT_S = 200;
const CALIBRATION_INTERVAL_MS = 3900;
const RIDGE_WEIGHT = { acceleration: 2, rotation: 0.01 } as const;
/** A sensor that explains less of what GPS reports is not used. */
const MIN_EXPLAINED_FRACTION = 0.5;
/** No motion sensor's own filter delays it by more. */
const MIN_MOTION_LEAD_MS = -200;

/** What the filter assumes of the sensors. Lags are relative to the times of the fixes' positions. */
export interface Calibration extends ReceiverErrors {
  /** Forward acceleration and heading rate from SensorHistory's terms. Null for a sensor that is not used. */
  accelerationGains: number[] | null;
  rotationGains: number[] | null;
  /** How much earlier the motion sensors show what the positions show. */
  motionLeadMs: number;
  /** True speed per OBD speed, or NaN while unknown. */
  obdSpeedScale: number;
}

function keepUsableFit(fit: SensorFit | null): SensorFit | null {
  return fit !== null && fit.explainedFraction >= MIN_EXPLAINED_FRACTION ? fit : null;
}

/** Estimates a Calibration from one receiver's fixes and the sensors alone, so no error of the filter feeds back. */
export class Calibrator {
  readonly isHighRate: boolean;
  private readonly history: SensorHistory;
  private readonly receiver: ReceiverErrorEstimator;
  private readonly acceleration: LaggedRegression;
  private readonly rotation: LaggedRegression;
  /** The latest consecutive moving observations, with the heading unwrapped. */
  private readonly recent: { timeMs: number; speedMps: number; headingRad: number }[] = [];
  private calibrationMs = -Infinity;
  private readonly axesEstimator = new AxesEstimator();
  private axes = UNKNOWN_AXES;
  /** Of the latest observation. */
  private speedMps = 0;
  private readonly speedSums = { gps: 0, obd: 0 };

  constructor(history: SensorHistory, isHighRate: boolean) {
    this.history = history;
    this.isHighRate = isHighRate;
    this.receiver = new ReceiverErrorEstimator(isHighRate);
    this.acceleration = new LaggedRegression(history.acceleration, RIDGE_WEIGHT.acceleration);
    this.rotation = new LaggedRegression(history.rotation, RIDGE_WEIGHT.rotation);
  }

  /** Appends the row to the history. */
  addRow(row: SensorRow): void {
    if (this.speedMps >= MIN_MOVING_SPEED_MPS) this.axesEstimator.addRow(row);
    this.history.pushRow(row, this.axes, this.speedMps);
  }

  /** Returns true when a new calibration is due. */
  addObservation(observation: Observation): boolean {
    const { recent } = this;
    const { timeMs, speedMps, headingRad, chordSpeedMps } = observation;
    this.receiver.addObservation(observation);
    this.speedMps = (Number.isNaN(speedMps) ? chordSpeedMps : speedMps) || 0;
    // One observation late, because a negative lag needs rows after the span.
    this.addLatestSpan();
    const previousRad = recent[recent.length - 1]?.headingRad || 0;
    if (speedMps >= MIN_MOVING_SPEED_MPS)
      recent.push({ timeMs, speedMps, headingRad: previousRad + wrapAngleRad(headingRad - previousRad) });
    else recent.length = 0;
    while (recent.length > 2 && timeMs - recent[1].timeMs >= MIN_SPAN_MS) recent.shift();
    if (timeMs - this.calibrationMs < CALIBRATION_INTERVAL_MS) return false;
    this.calibrationMs = timeMs;
    return true;
  }

  computeCalibration(): Calibration {
    const errors = this.receiver.computeErrors();
    const accelerationFit = this.acceleration.fitSensor();
    const [x, y, z] = accelerationFit?.gains ?? UNKNOWN_AXES.forward;
    this.axes = this.axesEstimator.computeAxes([x, y, z]);
    const [acceleration, rotation] = [accelerationFit, this.rotation.fitSensor()].map(keepUsableFit);
    const motionLeadMs = estimateMotionLeadMs(acceleration, errors);
    const { gps, obd } = this.speedSums;
    return {
      ...errors,
      speedLagMs: combineLagsMs(errors.speedLagMs, errors.speedLagSigmaMs, acceleration, motionLeadMs),
      headingLagMs: combineLagsMs(errors.headingLagMs, errors.headingLagSigmaMs, rotation, motionLeadMs),
      accelerationGains: acceleration?.gains ?? null,
      rotationGains: rotation?.gains ?? null,
      motionLeadMs,
      obdSpeedScale: obd > 100 ? clampValue(gps / obd, 0.5, 2) : NaN,
    };
  }

  private addLatestSpan(): void {
    const { history, recent, speedSums } = this;
    if (recent.length < 2) return;
    const [start, previous, end] = [recent[0], recent[recent.length - 2], recent[recent.length - 1]];
    if (end.timeMs - start.timeMs > MAX_SPAN_MS) return;
    const [startRow, endRow] = [history.getRow(start.timeMs), history.getRow(end.timeMs)];
    const decay = Math.exp((previous.timeMs - end.timeMs) / 1000 / FIT_TIME_CONSTANT_S);
    this.acceleration.addSpan(startRow, endRow, end.speedMps - start.speedMps, decay);
    const turnRad = end.headingRad - start.headingRad;
    if (end.timeMs - previous.timeMs <= 2500 && !Number.isNaN(turnRad))
      this.rotation.addSpan(startRow, endRow, turnRad, decay);
    const obdSpeedMps = history.getObdSpeedMps(Math.round(endRow));
    if (obdSpeedMps > 0) {
      speedSums.gps += end.speedMps;
      speedSums.obd += obdSpeedMps;
    }
  }
}

/** The speed's lag behind the accelerometer minus its lag behind the positions, shrunk to 0 within its error. */
function estimateMotionLeadMs(acceleration: SensorFit | null, { speedLagMs, speedLagSigmaMs }: ReceiverErrors): number {
  if (acceleration === null) return 0;
  const leadMs = Math.max(MIN_MOTION_LEAD_MS, acceleration.lagMs - speedLagMs);
  const significance = (leadMs / (3 * Math.hypot(speedLagSigmaMs, acceleration.lagSigmaMs))) ** 4;
  return (leadMs * significance) / (1 + significance);
}

/** The inverse-variance mean of a lag from the positions and the same lag from a sensor. */
function combineLagsMs(lagMs: number, sigmaMs: number, fit: SensorFit | null, motionLeadMs: number): number {
  return fit === null ? lagMs : lagMs + (fit.lagMs - motionLeadMs - lagMs) / (1 + (fit.lagSigmaMs / sigmaMs) ** 2);
}

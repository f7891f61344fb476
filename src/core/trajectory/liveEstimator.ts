import { KalmanFilter } from '../lean/kalmanFilter';
import { isValidMotionSample, MAX_SAMPLE_INTERVAL_S, MotionAverager } from '../lean/motionAverager';
import { createLocalProjection } from '../telemetry/geodesy';
import type { MotionSample, Vector3 } from '../telemetry/motion';
import { SAMPLE_INTERVAL_MS, type ChannelValues, type GnssFix } from '../telemetry/sample';
import type { Sample } from '../telemetry/sampler';
import { GRAVITY_MPS2, KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';
import { Calibrator, type Calibration } from './calibrator';
import { bridgeDropout } from './dropoutBridge';
import { convertToHeadingDeg, MAX_BRIDGED_GAP_MS, ObservationList, type Observation } from './observations';
import { SensorHistory, type SensorRow } from './sensorHistory';
import { TrajectoryFilter } from './trajectoryFilter';
import { EAST, HEADING, NORTH, SPEED, STATE_COUNT } from './trajectoryModel';

/** Covers the longest bridged dropout and the longest lag. */
const HISTORY_ROW_COUNT = 300;
/** The next fix is expected no sooner than this after the latest. */
const MIN_NEXT_FIX_INTERVAL_MS = 800;
/** The filter predicts for this long after the latest fix. */
const MAX_PREDICTION_MS = 10_000;
const MAX_RESTING_SPEED_MPS = 1;
const ABSENT_VECTOR: Vector3 = [NaN, NaN, NaN];

interface Estimate {
  fix: GnssFix;
  longitudinalG: number;
  lateralG: number;
}

/**
 * Runs TrajectoryFilter in real time. A fix arrives late and reports an even earlier velocity, so one filter stays
 * before the earliest measurement that can still arrive, and each fix replays a copy of it up to the present.
 */
export class LiveEstimator {
  private readonly averager = new MotionAverager();
  private readonly history: SensorHistory;
  private readonly onFilteredFix?: (fix: GnssFix) => void;
  /** The phone's fixes that the current filter has not reached yet. */
  private readonly unfilteredFixes: GnssFix[] = [];
  /** The estimate of each tick since `filteredFix` arrived. */
  private readonly predictions: GnssFix[] = [];
  private filteredFix: GnssFix | null = null;
  private calibrator: Calibrator;
  private calibration: Calibration;
  private observations: ObservationList | null = null;
  private filters: { delayed: TrajectoryFilter; current: TrajectoryFilter } | null = null;
  private readonly pendingObservations: Observation[] = [];
  private latestFix: GnssFix | null = null;
  private previousMotionMs = -Infinity;
  private tickMs = NaN;
  private motionMeans: Pick<SensorRow, 'accelMps2' | 'gyroRadPerSec'> | null = null;
  private estimate: Estimate | null = null;

  /** Times are monotonic. `startMs` is that of the first tick. */
  constructor(startMs: number, onFilteredFix?: (fix: GnssFix) => void) {
    this.onFilteredFix = onFilteredFix;
    this.history = new SensorHistory(startMs, HISTORY_ROW_COUNT);
    this.calibrator = new Calibrator(this.history, false);
    this.calibration = this.calibrator.computeCalibration();
  }

  pushMotion(sample: MotionSample): void {
    if (!isValidMotionSample(sample)) return;
    const intervalS = (sample.sensorTimeMs - this.previousMotionMs) / 1000;
    this.previousMotionMs = sample.sensorTimeMs;
    if (intervalS > 0 && intervalS <= MAX_SAMPLE_INTERVAL_S) this.averager.addSample(sample, intervalS);
  }

  pushFix(fix: GnssFix): void {
    if (this.observations === null || fix.timeMs - (this.latestFix?.timeMs ?? 0) > MAX_BRIDGED_GAP_MS) {
      this.observations = new ObservationList(fix);
      this.filters = null;
      this.pendingObservations.length = this.unfilteredFixes.length = 0;
    }
    this.latestFix = fix;
    const observation = this.observations.selectFix(fix.timeMs) ? this.observations.appendFix(fix) : null;
    if (observation !== null) this.pendingObservations.push(observation);
    if (observation !== null && !observation.isHighRate) this.unfilteredFixes.push(fix);
    else for (const nextFix of [...this.unfilteredFixes.splice(0), fix]) this.emitFix(nextFix);
  }

  /** Replaces the sample's position and speed, where they are present, by the estimates for its time. */
  refineSample({ timeMs, values }: Sample): void {
    if (this.latestFix === null && values.fix !== null) this.pushFix(values.fix);
    if (timeMs !== this.tickMs) this.advanceTo(timeMs, values);
    const { motionMeans, estimate } = this;
    if (motionMeans !== null) {
      values.accelXMps2 = motionMeans.accelMps2[0];
      values.accelYMps2 = motionMeans.accelMps2[1];
      values.accelZMps2 = motionMeans.accelMps2[2];
      values.gyroXRadPerSec = motionMeans.gyroRadPerSec[0];
      values.gyroYRadPerSec = motionMeans.gyroRadPerSec[1];
      values.gyroZRadPerSec = motionMeans.gyroRadPerSec[2];
    }
    if (estimate === null || values.fix === null) return;
    values.fix = estimate.fix;
    if (estimate.fix.speedKmh === null) return;
    values.speedKmh = estimate.fix.speedKmh;
    values.longitudinalG = estimate.longitudinalG;
    values.lateralG = estimate.lateralG;
  }

  private advanceTo(timeMs: number, { leanDeg, rpm, speedObdKmh }: ChannelValues): void {
    const { history, averager, latestFix } = this;
    this.tickMs = timeMs;
    this.motionMeans = averager.durationS > 0 ? averager.takeStep() : null;
    const row: SensorRow = {
      accelMps2: this.motionMeans?.accelMps2 ?? ABSENT_VECTOR,
      gyroRadPerSec: this.motionMeans?.gyroRadPerSec ?? ABSENT_VECTOR,
      leanDeg: leanDeg ?? NaN,
      rpm: rpm ?? NaN,
      speedObdKmh: speedObdKmh ?? NaN,
    };
    while (history.getTimeMs(history.rowCount) <= timeMs + SAMPLE_INTERVAL_MS / 2) this.calibrator.addRow(row);
    this.estimate = null;
    if (latestFix === null || timeMs - latestFix.timeMs > MAX_PREDICTION_MS) return;
    if (this.pendingObservations.length > 0) this.applyObservations(this.pendingObservations.splice(0));
    if (this.filters === null || this.observations === null) return;
    const { current } = this.filters;
    for (;;) {
      while (this.unfilteredFixes[0]?.timeMs <= history.getTimeMs(current.row + 0.5)) {
        const [fix] = this.unfilteredFixes.splice(0, 1);
        const filteredFix = this.computeEstimate(current, this.observations, fix, fix.timeMs).fix;
        // Without a gyroscope, the filter does not improve a fix's own position.
        const { latitudeDeg, longitudeDeg } = current.model.rates.turn.isSensed ? filteredFix : fix;
        this.emitFix({ ...filteredFix, latitudeDeg, longitudeDeg });
      }
      if (current.row >= history.rowCount - 1) break;
      current.advanceStep();
    }
    this.estimate = this.computeEstimate(current, this.observations, latestFix, timeMs);
    this.predictions.push(this.estimate.fix);
  }

  private emitFix(fix: GnssFix): void {
    const bridgeFixes = this.filteredFix === null ? [] : bridgeDropout(this.filteredFix, this.predictions, fix);
    this.filteredFix = fix;
    this.predictions.length = 0;
    for (const nextFix of [...bridgeFixes, fix]) this.onFilteredFix?.(nextFix);
  }

  private applyObservations(observations: Observation[]): void {
    const { history } = this;
    for (const observation of observations) {
      if (observation.isHighRate !== this.calibrator.isHighRate)
        this.calibrator = new Calibrator(history, observation.isHighRate);
      if (this.calibrator.addObservation(observation)) this.calibration = this.calibrator.computeCalibration();
    }
    const { calibration } = this;
    const createFilter = (): TrajectoryFilter =>
      new TrajectoryFilter(new KalmanFilter(STATE_COUNT), history, calibration, observations[0]);
    const { delayed, current } = (this.filters ??= { delayed: createFilter(), current: createFilter() });
    const maxLagMs = Math.max(calibration.speedLagMs, calibration.headingLagMs, MIN_NEXT_FIX_INTERVAL_MS);
    const delayedMs = observations[0].timeMs + MIN_NEXT_FIX_INTERVAL_MS - maxLagMs;
    const delayedRow = Math.min(Math.floor(history.getRow(delayedMs)), history.rowCount - 1);
    delayed.calibration = calibration;
    while (delayed.row < delayedRow) delayed.advanceStep();
    current.copyFrom(delayed);
  }

  /** Extrapolates to `timeMs` from the filter's row, or from the latest fix of a high-rate receiver. */
  private computeEstimate(
    filter: TrajectoryFilter,
    { projection }: ObservationList,
    latestFix: GnssFix,
    timeMs: number,
  ): Estimate {
    const { state } = filter.model.kalman;
    const accelerationMps2 = filter.model.rates.acceleration.value;
    const turnRateRadPerSec = filter.model.rates.turn.value;
    const isFixUsed = this.calibration.isHighRate && latestFix.speedKmh !== null;
    const elapsedS = (timeMs - (isFixUsed ? latestFix.timeMs : this.history.getTimeMs(filter.row))) / 1000;
    const startSpeedMps = isFixUsed ? (latestFix.speedKmh ?? 0) / KMH_PER_MPS : state[SPEED];
    const startRad = isFixUsed && latestFix.headingDeg !== null ? latestFix.headingDeg * RAD_PER_DEG : state[HEADING];
    // At rest, the positions that are newer than the latest speed hold only noise.
    const isAtRest =
      !isFixUsed &&
      filter.doppler.measuredSpeedMps < MAX_RESTING_SPEED_MPS &&
      !(this.history.getObdSpeedMps(filter.row) > 0);
    const speedMps = isAtRest
      ? filter.doppler.measuredSpeedMps
      : Math.max(0, startSpeedMps + accelerationMps2 * elapsedS);
    const distanceM = ((Math.max(0, startSpeedMps) + speedMps) / 2) * elapsedS;
    const meanRad = startRad + (turnRateRadPerSec * elapsedS) / 2;
    const [eastM, northM] = [distanceM * Math.sin(meanRad), distanceM * Math.cos(meanRad)];
    const { latitudeDeg, longitudeDeg } = isFixUsed
      ? createLocalProjection(latestFix).getGeoPoint(eastM, northM)
      : projection.getGeoPoint(state[EAST] + eastM, state[NORTH] + northM);
    const isHeadingKnown = latestFix.headingDeg !== null || speedMps > 1;
    return {
      fix: {
        timeMs,
        latitudeDeg,
        longitudeDeg,
        speedKmh: Number.isNaN(filter.doppler.measuredSpeedMps) ? null : speedMps * KMH_PER_MPS,
        headingDeg: isHeadingKnown ? convertToHeadingDeg(2 * meanRad - startRad) : null,
        altitudeM: latestFix.altitudeM,
        accuracyM: latestFix.accuracyM,
        source: latestFix.source,
        positionSigmaM: Math.hypot(this.calibration.driftSigmaM, this.calibration.scatterSigmaM),
        speedSigmaMps: isFixUsed ? 0 : Math.sqrt(filter.model.kalman.getVariance(SPEED)),
      },
      longitudinalG: speedMps > 0 ? accelerationMps2 / GRAVITY_MPS2 : 0,
      lateralG: (speedMps * turnRateRadPerSec) / GRAVITY_MPS2,
    };
  }
}

import { scaleComputation, type Computation } from '../runtime/computation';
import { ColumnBuilder } from '../telemetry/columnBuilder';
import { computeHeadingDeg, wrapAngleDeg } from '../telemetry/geodesy';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { FixColumns, TelemetryLog } from '../telemetry/telemetryLog';
import type { Trajectory } from '../telemetry/trajectory';
import { KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';
import { calibrateLog, type CalibratedLog } from './calibrateLog';
import { isPreciseReceiver, type Calibration } from './calibrator';
import { createLineMatcher } from './lineMatcher';
import { convertToHeadingDeg, MAX_HIGH_RATE_INTERVAL_MS } from './observations';
import { smoothRows, type SmoothedRows } from './smoothRows';

const FIXES_PER_STEP = 400;
/** The radius that holds 68 % of a two-dimensional error, which is how phones state their accuracy. */
const ACCURACY_PER_SIGMA = 1.51;
/** The time between two fixes has rows if its largest sigma exceeds the receiver's by at most this. */
const MAX_ADDED_SIGMA_M = { interval: 25, dropout: 8 } as const;
/** A precise receiver's position is rejected from a jump until it is this close to the smoothed one again. */
const MIN_OFFSET_M = 8;
/** About 4 m. */
const MIN_JUMP_DEG = 3.6e-5;
/** A heading that is further than this from the direction of the positions is replaced by it. */
const MAX_HEADING_ERROR_DEG = 25;
const MIN_HEADING_SPEED_KMH = 15;

/** True when every fix is a precise receiver's, and none is missing or jumps. No smoothed position is then used. */
function* isUninterrupted(fixes: FixColumns, { getCalibration }: CalibratedLog): Computation<boolean> {
  const { timeMs } = fixes;
  for (let index = 1; index < timeMs.length; index++) {
    if (index % FIXES_PER_STEP === 0) yield 0;
    if (timeMs[index] - timeMs[index - 1] > MAX_HIGH_RATE_INTERVAL_MS || isJump(fixes, index)) return false;
    if (index % 10 === 1 && !isPreciseReceiver(getCalibration(timeMs[index]))) return false;
  }
  return true;
}

function* smoothLog(fixes: FixColumns, log: CalibratedLog): Computation<SmoothedRows> {
  if (yield* isUninterrupted(fixes, log)) return yield* smoothRows(log, { hasSigmas: false });
  const previous = yield* scaleComputation(smoothRows(log, { hasSigmas: false }), 0, 0.35);
  const getErrorSigmaM = (row: number): number => {
    const { driftSigmaM, scatterSigmaM } = log.getCalibration(log.history.getTimeMs(row));
    return Math.hypot(driftSigmaM, scatterSigmaM / 2);
  };
  const matchLine = yield* scaleComputation(createLineMatcher(previous, getErrorSigmaM), 0.35, 0.36);
  return yield* scaleComputation(smoothRows(log, { hasSigmas: true, previous, findMeanLine: matchLine }), 0.36, 1);
}

/** True for a fix that is far from the extrapolation of the two before it. */
function isJump({ timeMs, latitudeDeg, longitudeDeg }: FixColumns, index: number): boolean {
  const ratio = (timeMs[index] - timeMs[index - 1]) / (timeMs[index - 1] - timeMs[index - 2]);
  const northDeg = latitudeDeg[index] - (1 + ratio) * latitudeDeg[index - 1] + ratio * latitudeDeg[index - 2];
  const eastDeg = longitudeDeg[index] - (1 + ratio) * longitudeDeg[index - 1] + ratio * longitudeDeg[index - 2];
  return Math.hypot(northDeg, eastDeg * Math.cos(latitudeDeg[index] * RAD_PER_DEG)) > MIN_JUMP_DEG;
}

/** Joins a precise receiver's own fixes with the smoothed rows everywhere else. */
function* assembleTrajectory(
  fixes: FixColumns,
  { history, projection, getCalibration }: CalibratedLog,
  rows: SmoothedRows,
  isAlreadyEstimated: boolean,
): Computation<Trajectory> {
  const names = [
    'timeMs',
    'latitudeDeg',
    'longitudeDeg',
    'speedKmh',
    'headingDeg',
    'altitudeM',
    'accuracyM',
    'positionSigmaM',
    'speedSigmaKmh',
  ] as const;
  const columns = Object.fromEntries(names.map((name) => [name, new ColumnBuilder()])) as Record<
    keyof Trajectory,
    ColumnBuilder
  >;
  const { timeMs: timesMs, latitudeDeg, longitudeDeg, altitudeM } = fixes;
  let isRejected = false;

  function pushSigmas(positionSigmaM: number, speedSigmaMps: number): void {
    columns.positionSigmaM.pushValue(positionSigmaM);
    columns.accuracyM.pushValue(positionSigmaM * ACCURACY_PER_SIGMA);
    columns.speedSigmaKmh.pushValue(speedSigmaMps * KMH_PER_MPS);
  }

  function pushRow(row: number, index: number): void {
    const timeMs = history.getTimeMs(row);
    if (timeMs - columns.timeMs.getLastValue() < SAMPLE_INTERVAL_MS / 4 || Number.isNaN(rows.eastM[row])) return;
    const position = projection.getGeoPoint(rows.eastM[row], rows.northM[row]);
    const climbM =
      ((altitudeM[index + 1] - altitudeM[index]) * (timeMs - timesMs[index])) / (timesMs[index + 1] - timesMs[index]);
    columns.timeMs.pushValue(timeMs);
    columns.latitudeDeg.pushValue(position.latitudeDeg);
    columns.longitudeDeg.pushValue(position.longitudeDeg);
    columns.speedKmh.pushValue(Math.max(0, rows.speedMps[row]) * KMH_PER_MPS);
    columns.headingDeg.pushValue(convertToHeadingDeg(rows.headingRad[row]));
    columns.altitudeM.pushValue(altitudeM[index] + (climbM || 0));
    pushSigmas(rows.positionSigmaM[row], rows.speedSigmaMps[row]);
  }

  function pushFix(index: number, row: number, { driftSigmaM, velocitySigmaMps }: Calibration): void {
    const [before, after] = [-1, 1].map((step) =>
      Math.abs(timesMs[index + step] - timesMs[index]) <= MAX_HIGH_RATE_INTERVAL_MS ? index + step : index,
    );
    const speedKmh = fixes.speedKmh[index] >= 0 ? fixes.speedKmh[index] : Math.max(0, rows.speedMps[row]) * KMH_PER_MPS;
    const smoothedDeg = convertToHeadingDeg(rows.headingRad[row]);
    let headingDeg = fixes.headingDeg[index] >= 0 ? fixes.headingDeg[index] : smoothedDeg;
    if (
      speedKmh > MIN_HEADING_SPEED_KMH &&
      Math.abs(wrapAngleDeg(headingDeg - smoothedDeg)) > MAX_HEADING_ERROR_DEG &&
      after > before
    ) {
      headingDeg = computeHeadingDeg(
        projection.getEastM(longitudeDeg[after]) - projection.getEastM(longitudeDeg[before]),
        projection.getNorthM(latitudeDeg[after]) - projection.getNorthM(latitudeDeg[before]),
      );
    }
    columns.timeMs.pushValue(timesMs[index]);
    columns.latitudeDeg.pushValue(latitudeDeg[index]);
    columns.longitudeDeg.pushValue(longitudeDeg[index]);
    columns.speedKmh.pushValue(speedKmh);
    columns.headingDeg.pushValue(headingDeg);
    columns.altitudeM.pushValue(altitudeM[index]);
    const statedSigmaM = isAlreadyEstimated ? fixes.accuracyM[index] / ACCURACY_PER_SIGMA : NaN;
    pushSigmas(statedSigmaM || driftSigmaM, Math.max(velocitySigmaMps, statedSigmaM / 4 || 0));
  }

  function updateRejection(index: number): void {
    const position = history.getRow(timesMs[index]);
    const [row, nextRow] = [Math.floor(position), Math.ceil(position)];
    const offsetM = Math.hypot(
      projection.getEastM(longitudeDeg[index]) -
        rows.eastM[row] -
        (position - row) * (rows.eastM[nextRow] - rows.eastM[row]),
      projection.getNorthM(latitudeDeg[index]) -
        rows.northM[row] -
        (position - row) * (rows.northM[nextRow] - rows.northM[row]),
    );
    isRejected = offsetM > MIN_OFFSET_M && (isRejected || isJump(fixes, index));
  }

  for (let index = 0; index < timesMs.length; index++) {
    if (index % FIXES_PER_STEP === 0) yield index / timesMs.length;
    const calibration = getCalibration(timesMs[index]);
    const row = Math.round(history.getRow(timesMs[index]));
    const isPrecise = isPreciseReceiver(calibration);
    if (isPrecise) updateRejection(index);
    const isFixUsed = isPrecise && !isRejected;
    const gapMs = timesMs[index + 1] - timesMs[index];
    const endRow = history.getRow(timesMs[index + 1]) - 0.25;
    if (isFixUsed) pushFix(index, row, calibration);
    else if (!(row > endRow)) pushRow(row, index);
    if (isFixUsed && gapMs <= MAX_HIGH_RATE_INTERVAL_MS) continue;
    let maxSigmaM = 0;
    for (let gapRow = row + 1; gapRow <= endRow; gapRow++) maxSigmaM = Math.max(maxSigmaM, rows.positionSigmaM[gapRow]);
    const addedSigmaM = maxSigmaM - Math.hypot(calibration.driftSigmaM, calibration.scatterSigmaM);
    if (addedSigmaM <= MAX_ADDED_SIGMA_M[gapMs <= MAX_FIX_GAP_MS ? 'interval' : 'dropout'])
      for (let gapRow = row + 1; gapRow <= endRow; gapRow++) pushRow(gapRow, index);
  }
  return Object.fromEntries(names.map((name) => [name, columns[name].getValues()])) as unknown as Trajectory;
}

export function* estimateTrajectory(log: TelemetryLog): Computation<Trajectory> {
  const { fixes } = log;
  if (fixes.timeMs.length < 2) {
    const unknownColumn = fixes.timeMs.map(() => NaN);
    return { ...fixes, positionSigmaM: unknownColumn, speedSigmaKmh: unknownColumn };
  }
  const calibratedLog = yield* scaleComputation(calibrateLog(log), 0, 0.15);
  const rows = yield* scaleComputation(smoothLog(fixes, calibratedLog), 0.15, 0.95);
  // Trackside's shared file has no residuals left, and states the accuracy that was computed from the original ones.
  const isAlreadyEstimated = log.format === 'srt' && fixes.timeMs.every((timeMs) => timeMs % SAMPLE_INTERVAL_MS === 0);
  return yield* scaleComputation(assembleTrajectory(fixes, calibratedLog, rows, isAlreadyEstimated), 0.95, 1);
}

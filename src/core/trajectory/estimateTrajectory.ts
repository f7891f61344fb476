import { scaleComputation, type Computation } from '../runtime/computation';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import { MAX_SPEED_KMH } from '../telemetry/fixRanges';
import { clampMagnitude, clampValue } from '../runtime/clampValue';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { Trajectory } from '../telemetry/trajectory';
import { KMH_PER_MPS } from '../telemetry/units';
import { createBufferPool, type BufferPool } from './bufferPool';
import { calibrateLog, type CalibratedLog } from './calibrateLog';
import type { Calibration } from './calibrator';
import { ACCURACY_PER_SIGMA, completeHighRateFixes, type HighRateFixes } from './highRateFixes';
import { createLineMatcher } from './lineMatcher';
import { convertToHeadingDeg, MAX_HIGH_RATE_INTERVAL_MS } from './observations';
import { smoothRows, type FindMeanLine, type SmoothedRows } from './smoothRows';
import { estimateInParts, splitFixes } from './splitFixes';

/** The median spread of the laps omits those that are too distant to match, so it understates the drift. */
const DRIFT_PER_SPREAD = 1.5;
/** Laps that still disagree after the correction have errors outside the model. Fitted to a phone with 20 m of scatter. */
const SIGMA_DOUBLING_SPREAD_M = 2.2;
const ROWS_PER_STEP = 3000;
/** The time between two fixes has rows if its largest sigma exceeds the receiver's by at most this. */
const MAX_ADDED_SIGMA_M = { interval: 25, dropout: 8 } as const;
/** A high-rate receiver's position is rejected from a jump until it is this close to the smoothed one again. */
const MIN_OFFSET_M = 8;
/** Where the fixes show almost no error to correct, the trajectory is shifted to pass through them. */
const ANCHOR = { maxDriftM: 1, transitionM: 0.3, maxOffsetM: 4 } as const;
/** It then passes through their speeds too, unless those lag as a phone's do. */
const SPEED_ANCHOR = { maxLagMs: 200, maxOffsetMps: 2.5 } as const;
const NO_SHIFT = { eastM: 0, northM: 0, speedMps: 0 };

interface SmoothedLog {
  rows: SmoothedRows;
  /** The actual position error per `rows.positionSigmaM`. */
  sigmaFactor: number;
}

/** The second pass is linearized about the first, and adds the mean line of the laps. */
function* smoothLog(log: CalibratedLog, pool: BufferPool): Computation<SmoothedLog> {
  const previous = yield* scaleComputation(smoothRows(log, { hasSigmas: false, pool }), 0, 0.38);
  const matcher = yield* scaleComputation(createLineMatcher(previous, log.isInDropout), 0.38, 0.4);
  const minDriftSigmaM = DRIFT_PER_SPREAD * matcher.spreadM;
  function getCalibration(timeMs: number): Calibration {
    const calibration = log.getCalibration(timeMs);
    return calibration.isHighRate || calibration.driftSigmaM >= minDriftSigmaM
      ? calibration
      : { ...calibration, driftSigmaM: minDriftSigmaM };
  }
  const findMeanLine: FindMeanLine = (row, { isHighRate, driftSigmaM, scatterSigmaM }) =>
    isHighRate ? null : matcher.findMeanLine(row, driftSigmaM + scatterSigmaM / 4);
  const rows = yield* scaleComputation(
    smoothRows({ ...log, getCalibration }, { hasSigmas: true, pool, previous, findMeanLine }),
    0.4,
    0.98,
  );
  const { spreadM } =
    matcher.spreadM === 0 ? matcher : yield* scaleComputation(createLineMatcher(rows, log.isInDropout), 0.98, 1);
  return { rows, sigmaFactor: 1 + spreadM / SIGMA_DOUBLING_SPREAD_M };
}

/** Joins a high-rate receiver's own fixes with the smoothed rows everywhere else. */
function* mergeRows(
  { trajectory: fixes, jumpIndexes }: HighRateFixes,
  { history, projection, getCalibration }: CalibratedLog,
  { rows, sigmaFactor }: SmoothedLog,
  pool: BufferPool,
): Computation<Trajectory> {
  const { timeMs: timesMs, altitudeM } = fixes;
  const names = Object.keys(fixes) as (keyof Trajectory)[];
  const result = { ...fixes };
  for (const name of names) result[name] = pool.acquireColumn(name, timesMs.length + history.rowCount);
  let [count, nextYieldCount, isRejected] = [0, 0, false];
  /** The fixes from this index on are not copied yet. */
  let runStartIndex = 0;
  let calibration = getCalibration(timesMs[0]);
  let [shift, nextShift] = [NO_SHIFT, NO_SHIFT];

  function computeAnchorShift(fixIndex: number): typeof NO_SHIFT {
    const weight = Math.min(1, (ANCHOR.maxDriftM - calibration.driftSigmaM) / ANCHOR.transitionM);
    if (weight <= 0) return NO_SHIFT;
    const [eastM, northM] = measureOffsetM(fixIndex);
    if (!(Math.hypot(eastM, northM) < ANCHOR.maxOffsetM)) return NO_SHIFT;
    const speedMps = fixes.speedKmh[fixIndex] / KMH_PER_MPS - interpolateRows(rows.speedMps, fixIndex);
    const isSpeedExact =
      Math.abs(calibration.speedLagMs) <= SPEED_ANCHOR.maxLagMs && Math.abs(speedMps) <= SPEED_ANCHOR.maxOffsetMps;
    return { eastM: weight * eastM, northM: weight * northM, speedMps: isSpeedExact ? weight * speedMps : 0 };
  }

  function copyFixes(endIndex: number): void {
    if (endIndex <= runStartIndex) return;
    for (const name of names) result[name].set(fixes[name].subarray(runStartIndex, endIndex), count);
    count += endIndex - runStartIndex;
  }

  function pushRow(row: number, fixIndex: number): void {
    const timeMs = history.getTimeMs(row);
    if (timeMs - result.timeMs[count - 1] < SAMPLE_INTERVAL_MS / 4 || Number.isNaN(rows.eastM[row])) return;
    const fraction = Math.max(0, timeMs - timesMs[fixIndex]) / (timesMs[fixIndex + 1] - timesMs[fixIndex]) || 0;
    const { latitudeDeg, longitudeDeg } = projection.getGeoPoint(
      rows.eastM[row] + shift.eastM + fraction * (nextShift.eastM - shift.eastM),
      rows.northM[row] + shift.northM + fraction * (nextShift.northM - shift.northM),
    );
    const speedMps = rows.speedMps[row] + shift.speedMps + fraction * (nextShift.speedMps - shift.speedMps);
    result.timeMs[count] = timeMs;
    result.latitudeDeg[count] = clampMagnitude(latitudeDeg, 90);
    result.longitudeDeg[count] = longitudeDeg;
    result.speedKmh[count] = clampValue(speedMps * KMH_PER_MPS, 0, MAX_SPEED_KMH);
    result.headingDeg[count] = convertToHeadingDeg(rows.headingRad[row]);
    result.altitudeM[count] = altitudeM[fixIndex] + (fraction * (altitudeM[fixIndex + 1] - altitudeM[fixIndex]) || 0);
    result.positionSigmaM[count] = Math.hypot(sigmaFactor * rows.positionSigmaM[row], calibration.hiddenDriftSigmaM);
    result.accuracyM[count] = result.positionSigmaM[count] * ACCURACY_PER_SIGMA;
    result.speedSigmaKmh[count++] = rows.speedSigmaMps[row] * KMH_PER_MPS;
  }

  function interpolateRows(column: Float64Array, fixIndex: number): number {
    const exactRow = history.getRow(timesMs[fixIndex]);
    const row = Math.floor(exactRow);
    return column[row] + (exactRow - row) * (column[Math.ceil(exactRow)] - column[row]);
  }

  /** East and north of the smoothed position. */
  function measureOffsetM(fixIndex: number): [number, number] {
    return [
      projection.getEastM(fixes.longitudeDeg[fixIndex]) - interpolateRows(rows.eastM, fixIndex),
      projection.getNorthM(fixes.latitudeDeg[fixIndex]) - interpolateRows(rows.northM, fixIndex),
    ];
  }

  for (let index = 0; index < timesMs.length; index++) {
    if (count + index >= nextYieldCount) {
      nextYieldCount += ROWS_PER_STEP;
      yield index / timesMs.length;
    }
    const gapMs = timesMs[index + 1] - timesMs[index];
    if (!calibration.isHighRate || gapMs > MAX_HIGH_RATE_INTERVAL_MS) calibration = getCalibration(timesMs[index]);
    isRejected =
      calibration.isHighRate &&
      (isRejected || jumpIndexes.has(index)) &&
      Math.hypot(...measureOffsetM(index)) > MIN_OFFSET_M;
    const isFixKept = calibration.isHighRate && !isRejected;
    if (isFixKept && gapMs <= MAX_HIGH_RATE_INTERVAL_MS) continue;
    copyFixes(isFixKept ? index + 1 : index);
    runStartIndex = index + 1;
    shift = computeAnchorShift(index);
    nextShift = computeAnchorShift(index + 1);
    const fixRow = Math.round(history.getRow(timesMs[index]));
    const endRow = Number.isNaN(gapMs)
      ? history.rowCount - 1
      : history.getRow(timesMs[index + 1] - SAMPLE_INTERVAL_MS / 4);
    if (!isFixKept && fixRow <= endRow) pushRow(fixRow, index);
    const maxSigmaM =
      Math.hypot(calibration.driftSigmaM, calibration.scatterSigmaM) +
      MAX_ADDED_SIGMA_M[gapMs <= MAX_FIX_GAP_MS ? 'interval' : 'dropout'];
    let isBridged = true;
    for (let row = fixRow + 1; isBridged && row <= endRow; row++) isBridged = rows.positionSigmaM[row] <= maxSigmaM;
    for (let row = fixRow + 1; isBridged && row <= endRow; row++) pushRow(row, index);
  }
  for (const name of names) result[name] = result[name].subarray(0, count);
  return result;
}

function* estimatePart(log: TelemetryLog, isAccuracyKnown: boolean, pool: BufferPool): Computation<Trajectory> {
  const fixes = yield* scaleComputation(completeHighRateFixes(log.fixes, isAccuracyKnown), 0, 0.05);
  if (fixes.isUninterrupted) return fixes.trajectory;
  const calibratedLog = yield* scaleComputation(calibrateLog(log), 0.05, 0.25);
  const smoothedLog = yield* scaleComputation(smoothLog(calibratedLog, pool), 0.25, 0.95);
  return yield* scaleComputation(mergeRows(fixes, calibratedLog, smoothedLog, pool), 0.95, 1);
}

export function* estimateTrajectory(log: TelemetryLog): Computation<Trajectory> {
  // Only a file that Trackside wrote from a trajectory has a fix at the exact time of each block.
  const isAccuracyKnown = log.format === 'srt' && log.fixes.timeMs.every((fixMs) => fixMs % SAMPLE_INTERVAL_MS === 0);
  const parts = yield* splitFixes(log.fixes);
  const pool = createBufferPool();
  if (parts.length <= 1) return yield* estimatePart(log, isAccuracyKnown, pool);
  return yield* estimateInParts(parts, (fixes) => estimatePart({ ...log, fixes }, isAccuracyKnown, pool));
}

import type { Computation } from '../runtime/computation';
import { findQuantile } from '../runtime/statistics';
import { findFloorIndex } from '../telemetry/telemetryLog';
import type { LineMeasurement } from './positionAiding';
import { ROW_DURATION_S } from './sensorHistory';
import type { SmoothedRows } from './smoothRows';

const CELL_SIZE_M = 40;
const MIN_SPEED_MPS = 8;
/** A choice of line lasts about this long, so closer rows would add no information. */
const MATCH_INTERVAL_ROWS = 20;
/** Rows closer together than this are the same pass. */
const MIN_PASS_INTERVAL_ROWS = 100;
/** Per cell, the passes nearest in time, which bounds the work on a long ride. */
const MAX_PASS_COUNT = 16;
const MIN_OTHER_PASS_COUNT = 2;
/** A pass that differs by more is in the pit lane, on another straight or on a slow lap. */
const MIN_HEADING_COSINE = 0.94;
const MAX_SPEED_RATIO = 1.3;
/** The standard deviation of a rider's line between laps. */
const LINE_SIGMA_M = 1;
const MAX_OFFSET_SIGMAS = 4.5;
/** The spread is the median over this many rows, beyond what different lines can explain. */
const SPREAD = { rowCount: 100, minRowCount: 20, lineM: 2.5 } as const;
const ROWS_PER_STEP = 10_000;

interface LineMatcher {
  /** The standard deviation of the position error that the distances between the laps show. */
  spreadM: number;
  /** Null for most rows. `errorSigmaM` is the position error that a row can have. */
  findMeanLine: (row: number, errorSigmaM: number) => LineMeasurement | null;
}

function getCellKey(eastM: number, northM: number): number {
  return Math.floor(eastM / CELL_SIZE_M) * 2 ** 21 + Math.floor(northM / CELL_SIZE_M);
}

/**
 * Matches a ride against itself. A row's offset from the mean line of all passes is GPS error plus a choice of line,
 * which makes that line a measurement across the direction of travel. The filter carries it through the corners into
 * the direction of travel. A pass in a dropout is not matched: the laps under one bridge share their error.
 */
export function* createLineMatcher(
  { eastM, northM, headingRad, speedMps }: SmoothedRows,
  isInDropout: Uint8Array,
): Computation<LineMatcher> {
  /** The first row of each pass through a cell. */
  const cells = new Map<number, number[]>();
  for (let row = 0; row < eastM.length; row += 2) {
    if (row % ROWS_PER_STEP === 0) yield row / eastM.length;
    if (!(speedMps[row] >= MIN_SPEED_MPS)) continue;
    const key = getCellKey(eastM[row], northM[row]);
    const entryRows = cells.get(key);
    if (entryRows === undefined) cells.set(key, [row]);
    else if (row - entryRows[entryRows.length - 1] > MIN_PASS_INTERVAL_ROWS / 4) entryRows.push(row);
  }

  function listCandidateRows(row: number): Int32Array {
    const rowLists = [0, 1, 2, 3].map((corner) => {
      const key = getCellKey(
        eastM[row] + ((corner & 1) - 0.5) * CELL_SIZE_M,
        northM[row] + ((corner >> 1) - 0.5) * CELL_SIZE_M,
      );
      const entryRows = cells.get(key) ?? [];
      const index = findFloorIndex(entryRows, row);
      return entryRows.slice(Math.max(0, index - MAX_PASS_COUNT), index + MAX_PASS_COUNT);
    });
    return new Int32Array(rowLists[0].concat(rowLists[1], rowLists[2], rowLists[3])).sort();
  }

  /** The mean and variance of the offsets of all passes from `row`, positive to the right. */
  function measureOffsets(row: number, maxOffsetM: number): { meanM: number; varianceM2: number } | null {
    if (!(speedMps[row] >= MIN_SPEED_MPS)) return null;
    const [sine, cosine] = [Math.sin(headingRad[row]), Math.cos(headingRad[row])];
    let [sumM, squareSumM2, passCount, matchedRow] = [0, 0, 1, -Infinity];
    const candidateRows = listCandidateRows(row);
    for (let index = 0, { length } = candidateRows; index < length; index++) {
      let other = candidateRows[index];
      if (Math.min(Math.abs(other - row), other - matchedRow) < MIN_PASS_INTERVAL_ROWS) continue;
      let stepRows = Infinity;
      for (let iteration = 0; iteration < 4 && stepRows !== 0; iteration++) {
        const alongM = (eastM[other] - eastM[row]) * sine + (northM[other] - northM[row]) * cosine;
        other -= stepRows = Math.round(alongM / (speedMps[other] * ROW_DURATION_S));
      }
      const offsetM = (eastM[other] - eastM[row]) * cosine - (northM[other] - northM[row]) * sine;
      const isMatch =
        Math.abs(stepRows) <= 1 &&
        isInDropout[other] === 0 &&
        Math.abs(offsetM) < maxOffsetM &&
        Math.cos(headingRad[other] - headingRad[row]) > MIN_HEADING_COSINE &&
        Math.abs(Math.log(speedMps[other] / speedMps[row])) < Math.log(MAX_SPEED_RATIO);
      if (!isMatch) continue;
      matchedRow = other;
      sumM += offsetM;
      squareSumM2 += offsetM * offsetM;
      passCount++;
    }
    if (passCount <= MIN_OTHER_PASS_COUNT) return null;
    return { meanM: sumM / passCount, varianceM2: (squareSumM2 - (sumM * sumM) / passCount) / (passCount - 1) };
  }

  const variancesM2: number[] = [];
  for (let index = 0; index < SPREAD.rowCount; index++) {
    const offsets = measureOffsets(Math.floor((index * eastM.length) / SPREAD.rowCount), CELL_SIZE_M);
    if (offsets !== null) variancesM2.push(offsets.varianceM2);
    if (index % 25 === 0) yield 1;
  }
  const medianM2 = findQuantile(variancesM2, 0.5);
  const spreadM = variancesM2.length < SPREAD.minRowCount ? 0 : Math.sqrt(Math.max(0, medianM2 - SPREAD.lineM ** 2));

  return {
    spreadM,
    findMeanLine(row, errorSigmaM) {
      const offsets =
        row % MATCH_INTERVAL_ROWS === 0
          ? measureOffsets(row, MAX_OFFSET_SIGMAS * Math.hypot(LINE_SIGMA_M, errorSigmaM))
          : null;
      return (
        offsets && {
          eastM: eastM[row] + offsets.meanM * Math.cos(headingRad[row]),
          northM: northM[row] - offsets.meanM * Math.sin(headingRad[row]),
          headingRad: headingRad[row],
          sigmaM: Math.sqrt(LINE_SIGMA_M ** 2 + offsets.varianceM2 / 2),
        }
      );
    },
  };
}

import type { Computation } from '../runtime/computation';
import type { CalibratedLog } from './calibrateLog';
import type { Calibration } from './calibrator';
import { KalmanSmoother, type VisitMark } from './kalmanSmoother';
import { applyLine, type LineMeasurement } from './positionAiding';
import { ROW_DURATION_S } from './sensorHistory';
import { TrajectoryFilter } from './trajectoryFilter';
import { EAST, HEADING, NORTH, OUTPUT_COUNT, SPEED, STATE_COUNT } from './trajectoryModel';

const ROWS_PER_TAPE = 200;
/** The backward pass covers at most this many tapes, and starts at least two minutes after the rows that it outputs. */
const MAX_TAPE_COUNT = 66;
const LOOKAHEAD_TAPE_COUNT = 6;
/** Sigmas change slowly, so only every fifth row has its own. */
const SIGMA_INTERVAL_ROWS = 5;
/** A step is a difference between a row's displacement and its velocity. It decays by this factor per row. */
const MIN_STEP_M = 0.4;
const STEP_DECAY = 0.85;

/** One entry per row of the SensorHistory. NaN between segments. */
export type SmoothedRows = Record<
  'eastM' | 'northM' | 'headingRad' | 'speedMps' | 'positionSigmaM' | 'speedSigmaMps',
  Float64Array
>;

/** The mean line of the laps that pass a row's position. */
export type FindMeanLine = (row: number, calibration: Calibration) => LineMeasurement | null;

function createSmoothedRows(rowCount: number): SmoothedRows {
  const createColumn = (): Float64Array => new Float64Array(rowCount).fill(NaN);
  return {
    eastM: createColumn(),
    northM: createColumn(),
    headingRad: createColumn(),
    speedMps: createColumn(),
    positionSigmaM: createColumn(),
    speedSigmaMps: createColumn(),
  };
}

/** Takes consecutive rows in reverse. It spreads a step in the position over the rows before it, and adds that to their sigma. */
function createRowWriter(rows: SmoothedRows, hasSigmas: boolean, eastScale: number): VisitMark {
  let [nextEastM, nextNorthM, shiftEastM, shiftNorthM, positionVariance, speedVariance] = [NaN, NaN, 0, 0, NaN, NaN];
  return (row, outputs, getVariance) => {
    const sine = Math.sin(outputs[HEADING]);
    const cosine = Math.cos(outputs[HEADING]);
    const stepEastM = nextEastM - outputs[EAST] - outputs[SPEED] * ROW_DURATION_S * sine * eastScale;
    const stepNorthM = nextNorthM - outputs[NORTH] - outputs[SPEED] * ROW_DURATION_S * cosine;
    const isStep = stepEastM * stepEastM + stepNorthM * stepNorthM > MIN_STEP_M * MIN_STEP_M;
    shiftEastM = STEP_DECAY * (shiftEastM + (isStep ? stepEastM : 0));
    shiftNorthM = STEP_DECAY * (shiftNorthM + (isStep ? stepNorthM : 0));
    rows.eastM[row] = (nextEastM = outputs[EAST]) + shiftEastM;
    rows.northM[row] = (nextNorthM = outputs[NORTH]) + shiftNorthM;
    rows.headingRad[row] = outputs[HEADING];
    rows.speedMps[row] = outputs[SPEED];
    if (!hasSigmas) return;
    if (row % SIGMA_INTERVAL_ROWS === 0 || Number.isNaN(speedVariance)) {
      positionVariance = getVariance([sine, cosine]);
      speedVariance = getVariance([0, 0, 0, 1]);
    }
    rows.positionSigmaM[row] = Math.sqrt(positionVariance + shiftEastM * shiftEastM + shiftNorthM * shiftNorthM);
    rows.speedSigmaMps[row] = Math.sqrt(speedVariance);
  };
}

interface PassOptions {
  hasSigmas: boolean;
  /** The motion model is linearized about this earlier result, and not about the filter's own prediction. */
  previous?: SmoothedRows;
  findMeanLine?: FindMeanLine;
}

/** One forward and backward pass. Apart from the result, its memory does not grow with the ride. */
export function* smoothRows(
  { history, segments, getCalibration }: CalibratedLog,
  { hasSigmas, previous, findMeanLine }: PassOptions,
): Computation<SmoothedRows> {
  const rows = createSmoothedRows(history.rowCount);
  let progress = 0;
  for (const { first, last } of segments) {
    const smoother = new KalmanSmoother(STATE_COUNT, OUTPUT_COUNT);
    const filter = new TrajectoryFilter(smoother, history, getCalibration(first.timeMs), first);
    // The fixes of the second after the last observation were skipped, and still need rows.
    const endRow = Math.min(history.rowCount, Math.ceil(history.getRow(last.timeMs + 1000)) + 1);
    const tapes: { tape: number[]; rowCount: number }[] = [];
    for (let startRow = filter.row + 1; startRow < endRow; startRow += ROWS_PER_TAPE) {
      const rowCount = Math.min(ROWS_PER_TAPE, endRow - startRow);
      for (let row = startRow; row < startRow + rowCount; row++) {
        if (row % 10 === 0) filter.calibration = getCalibration(history.getTimeMs(row));
        if (previous === undefined) filter.advanceRow();
        else filter.advanceRow((previous.headingRad[row - 1] + previous.headingRad[row]) / 2, previous.speedMps[row]);
        const line = findMeanLine?.(row, filter.calibration) ?? null;
        if (line !== null) applyLine(filter.model, line);
        smoother.markRow(row);
      }
      tapes.unshift({ tape: smoother.takeTape(), rowCount });
      yield (progress += rowCount / history.rowCount / 2);

      const lookaheadCount = startRow + rowCount === endRow ? 0 : LOOKAHEAD_TAPE_COUNT;
      if (lookaheadCount > 0 && tapes.length < MAX_TAPE_COUNT) continue;
      const writeRow = createRowWriter(rows, hasSigmas, filter.getEastScale());
      const reverseTape = smoother.createBackwardPass(hasSigmas);
      for (let index = 0; index < tapes.length; index++) {
        reverseTape(tapes[index].tape, index < lookaheadCount ? null : writeRow);
        yield (progress += index < lookaheadCount ? 0 : tapes[index].rowCount / history.rowCount / 2);
      }
      tapes.length = lookaheadCount;
    }
  }
  return rows;
}

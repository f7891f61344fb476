import type { Computation } from '../runtime/computation';
import type { BufferPool } from './bufferPool';
import type { CalibratedLog } from './calibrateLog';
import type { Calibration } from './calibrator';
import { KalmanSmoother, type VisitMark } from './kalmanSmoother';
import { applyLine, type LineMeasurement } from './positionAiding';
import { ROW_DURATION_S } from './sensorHistory';
import { TrajectoryFilter } from './trajectoryFilter';
import { EAST, HEADING, NORTH, OUTPUT_COUNT, SPEED, SPEED_PER_RPM, STATE_COUNT } from './trajectoryModel';

/** Every second row is interpolated, which halves the time and adds under 0.1 km/h and 5 cm. */
const ROWS_PER_STEP = 2;
const STEP_S = ROWS_PER_STEP * ROW_DURATION_S;
const ROWS_PER_TAPE = 240;
/** The backward pass covers at most this many tapes, and starts at least two minutes after the rows that it outputs. */
const MAX_TAPE_COUNT = 55;
const LOOKAHEAD_TAPE_COUNT = 5;
/** Sigmas change slowly, so only every sixth row has its own. */
const SIGMA_INTERVAL_ROWS = 6;
/** A jump is a difference between a step's displacement and its velocity. It decays by this factor per 200 ms. */
const MIN_JUMP_M = 0.6;
const JUMP_DECAY = 0.72;

/** One entry per row of the SensorHistory. NaN between segments. */
export type SmoothedRows = Record<
  'eastM' | 'northM' | 'headingRad' | 'speedMps' | 'positionSigmaM' | 'speedSigmaMps',
  Float64Array
>;

/** The mean line of the laps that pass a row's position. */
export type FindMeanLine = (row: number, calibration: Calibration) => LineMeasurement | null;

function createSmoothedRows(rowCount: number, pool: BufferPool, passName: string): SmoothedRows {
  let columnCount = 0;
  const createColumn = (): Float64Array => pool.acquireColumn(passName + columnCount++, rowCount).fill(NaN);
  return {
    eastM: createColumn(),
    northM: createColumn(),
    headingRad: createColumn(),
    speedMps: createColumn(),
    positionSigmaM: createColumn(),
    speedSigmaMps: createColumn(),
  };
}

function writeStep(column: Float64Array, row: number, value: number): void {
  column[row] = value;
  column[row + 1] = (value + column[row + ROWS_PER_STEP]) / 2;
}

/** Takes consecutive steps in reverse. It spreads a jump in the position over the rows before it, and adds that to their sigma. */
function createRowWriter(rows: SmoothedRows, hasSigmas: boolean, eastScale: number): VisitMark {
  let [nextEastM, nextNorthM, shiftEastM, shiftNorthM, positionVariance, speedVariance] = [NaN, NaN, 0, 0, NaN, NaN];
  return (row, outputs, getVariance) => {
    const sine = Math.sin(outputs[HEADING]);
    const cosine = Math.cos(outputs[HEADING]);
    const jumpEastM = nextEastM - outputs[EAST] - outputs[SPEED] * STEP_S * sine * eastScale;
    const jumpNorthM = nextNorthM - outputs[NORTH] - outputs[SPEED] * STEP_S * cosine;
    const isJump = jumpEastM * jumpEastM + jumpNorthM * jumpNorthM > MIN_JUMP_M * MIN_JUMP_M;
    shiftEastM = JUMP_DECAY * (shiftEastM + (isJump ? jumpEastM : 0));
    shiftNorthM = JUMP_DECAY * (shiftNorthM + (isJump ? jumpNorthM : 0));
    writeStep(rows.eastM, row, (nextEastM = outputs[EAST]) + shiftEastM);
    writeStep(rows.northM, row, (nextNorthM = outputs[NORTH]) + shiftNorthM);
    writeStep(rows.headingRad, row, outputs[HEADING]);
    writeStep(rows.speedMps, row, outputs[SPEED]);
    if (!hasSigmas) return;
    if (row % SIGMA_INTERVAL_ROWS === 0 || Number.isNaN(speedVariance)) {
      positionVariance = getVariance([sine, cosine]);
      speedVariance = getVariance([0, 0, 0, 1]);
    }
    writeStep(
      rows.positionSigmaM,
      row,
      Math.sqrt(positionVariance + shiftEastM * shiftEastM + shiftNorthM * shiftNorthM),
    );
    writeStep(rows.speedSigmaMps, row, Math.sqrt(speedVariance));
  };
}

interface PassOptions {
  hasSigmas: boolean;
  pool: BufferPool;
  /** The motion model is linearized about this earlier result, and not about the filter's own prediction. */
  previous?: SmoothedRows;
  findMeanLine?: FindMeanLine;
}

/** One forward and backward pass. Apart from the result, its memory does not grow with the ride. */
export function* smoothRows(
  { history, segments, getCalibration }: CalibratedLog,
  { hasSigmas, pool, previous, findMeanLine }: PassOptions,
): Computation<SmoothedRows> {
  const totalCount = history.rowCount + ROWS_PER_STEP;
  const rows = createSmoothedRows(totalCount, pool, previous === undefined ? 'firstPass' : 'secondPass');
  let progress = 0;
  for (const { first, last } of segments) {
    const smoother = new KalmanSmoother(history.hasRpm ? STATE_COUNT : SPEED_PER_RPM, OUTPUT_COUNT, pool.freeTapes);
    const filter = new TrajectoryFilter(smoother, history, getCalibration(first.timeMs), first, ROWS_PER_STEP);
    // The fixes of the second after the last observation were skipped, and still need rows.
    const endRow = Math.min(history.rowCount - 1, Math.ceil(history.getRow(last.timeMs + 1000))) + ROWS_PER_STEP;
    const tapes: { tape: Float64Array; rowCount: number }[] = [];
    for (let startRow = filter.row + ROWS_PER_STEP; startRow < endRow; startRow += ROWS_PER_TAPE) {
      const rowCount = Math.min(ROWS_PER_TAPE, endRow - startRow);
      for (let row = startRow; row < startRow + rowCount; row += ROWS_PER_STEP) {
        if (row % 10 === 0) filter.calibration = getCalibration(history.getTimeMs(row));
        if (previous === undefined) filter.advanceStep();
        else filter.advanceStep(previous.headingRad[row - 1], previous.speedMps[row - 1]);
        const line = findMeanLine?.(row, filter.calibration) ?? null;
        if (line !== null) applyLine(filter.model, line);
        smoother.markRow(row);
      }
      tapes.unshift({ tape: smoother.takeTape(), rowCount });
      yield (progress += rowCount / totalCount / 2);

      const lookaheadCount = startRow + rowCount === endRow ? 0 : LOOKAHEAD_TAPE_COUNT;
      if (lookaheadCount > 0 && tapes.length < MAX_TAPE_COUNT) continue;
      const writeRow = createRowWriter(rows, hasSigmas, filter.getEastScale());
      const reverseTape = smoother.createBackwardPass(hasSigmas);
      for (let index = 0; index < tapes.length; index++) {
        reverseTape(tapes[index].tape, index < lookaheadCount ? null : writeRow);
        yield (progress += index < lookaheadCount ? 0 : tapes[index].rowCount / totalCount / 2);
      }
      for (const { tape } of tapes.splice(lookaheadCount)) smoother.releaseTape(tape);
    }
  }
  return rows;
}

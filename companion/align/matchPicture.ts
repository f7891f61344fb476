import { clampMagnitude } from '../../src/core/runtime/clampValue';
import { rankByCameraClock, type Alignment, type Candidate, type SyncLog, type VideoClock } from './alignment';
import { solveNormalEquations } from './frameMotion';
import type { MotionStep } from './motionTracker';
import {
  findCorrelationPeaks,
  interpolateSignal,
  listKnownIndexes,
  refineLag,
  SIGNAL_INTERVAL_MS,
  smoothSignal,
  type SessionMotion,
  type Signal,
} from './signals';

const MIN_PEAK_CORRELATION = 0.6;
/** How far the roll axis can be from the frame's center, in lengths of its long side. */
const MAX_ROLL_AXIS_OFFSET = 0.25;
/** The signals are smooth, so a fit uses only every third sample. */
const FIT_STRIDE = 3;
const SEGMENT_SAMPLE_COUNT = 10_000 / SIGNAL_INTERVAL_MS;
/** Pan per radian of yaw, from a fisheye to a field of view of 35°, in lengths of the frame's long side. */
const FOCAL_LENGTH_RANGE = [0.2, 1.6];
const MAX_ROLL_GAIN_ERROR = 0.4;
const MAX_CANDIDATE_RESIDUAL = 0.35;
const MAX_CANDIDATE_COUNT = 4;
/** The bounds of a match that is applied without confirmation. */
const UNAMBIGUOUS_FIT = { maxResidual: 0.08, minTurnCount: 1.7, minDurationMs: 55_000, minCostRatio: 4 };
/** Two laps drift apart, so the bound on the spread grows with the footage. Slow turns are timed less exactly. */
const SPREAD_BOUND = { durationFraction: 0.001, maxMs: 95, slowTurnDistanceM: 0.7 };
/** Noise has no preferred form, whereas a similar lap differs mostly in timing. A small spread proves neither. */
const TIMING_BOUND = { maxFraction: 0.11, negligibleSpreadMs: 25, negligibleDistanceM: 0.35 };
/** One turn has no spread to measure, so its shape alone must identify it. */
const MAX_SINGLE_TURN_RESIDUAL = 0.005;
/** The session must explain most of the footage's turning, unless they overlap for longer than a lap. */
const COVERAGE_BOUND = { minFraction: 0.85, sufficientDurationMs: 180_000 };
/** Another session cannot stay aligned for this long, so longer footage may have twice the residual and the spread. */
const MULTIPLE_LAP_SPAN_MS = 480_000;

/** Smoothed like the rates of a SessionMotion. */
export interface CameraMotion {
  panRate: Signal;
  rollRateRad: Signal;
  /** The roll rate, smoothed like `panRate`. */
  couplingRateRad: Signal;
}

interface PictureFit {
  offsetMs: number;
  /** The share of the variance that the session leaves unexplained, in the better of pan and roll. */
  residual: number;
  /** The product of both shares. */
  cost: number;
  /** The standard deviation of the offsets that are fitted to each segment of the footage alone. */
  spreadMs: number;
  /** The share of the residuals that those offsets would remove, averaged over pan and roll. */
  timingFraction: number;
  /** The effective number of segments that have a turn. */
  turnCount: number;
  /** The share of the footage's turning that is inside the session. */
  coverage: number;
  turnSpeedMps: number;
  /** Of the footage that was compared, and from its first sample to its last. */
  durationMs: number;
  spanMs: number;
}

interface Regression {
  coefficients: number[];
  predicted: number[];
  residuals: number[];
  residualFraction: number;
}

function computeDotProduct(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
}

function subtractMean(values: number[]): number[] {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return values.map((value) => value - mean);
}

/** Least squares on columns whose mean is 0. */
function fitRegression(target: number[], columns: number[][]): Regression {
  const coefficients = solveNormalEquations(
    columns.map((row) =>
      [...columns, target].map((column) => computeDotProduct(row, column) + (row === column ? 1e-6 : 0)),
    ),
  );
  const predicted = target.map((_, row) =>
    columns.reduce((sum, column, index) => sum + coefficients[index] * column[row], 0),
  );
  const residuals = target.map((value, row) => value - predicted[row]);
  const residualFraction = computeDotProduct(residuals, residuals) / computeDotProduct(target, target) || 1;
  return { coefficients, predicted, residuals, residualFraction };
}

/** Distributes each step over the samples that it overlaps. */
function buildRateSignal(steps: readonly MotionStep[], key: 'pan' | 'rollRad'): Signal {
  const sums = new Float64Array(Math.round((steps.at(-1)?.endMs ?? 0) / SIGNAL_INTERVAL_MS) + 1);
  const coverage = sums.slice();
  for (const step of steps) {
    const [start, end] = [step.startMs / SIGNAL_INTERVAL_MS, step.endMs / SIGNAL_INTERVAL_MS];
    for (let index = Math.round(start); index <= Math.round(end); index++) {
      const overlap = Math.min(end, index + 0.5) - Math.max(start, index - 0.5);
      sums[index] += (overlap * step[key] * 1000) / (step.endMs - step.startMs);
      coverage[index] += overlap;
    }
  }
  return smoothSignal(smoothSignal(sums.map((sum, index) => sum / coverage[index])));
}

export function buildCameraMotion(steps: readonly MotionStep[]): CameraMotion {
  const couplingRateRad = buildRateSignal(steps, 'rollRad');
  return { panRate: buildRateSignal(steps, 'pan'), rollRateRad: smoothSignal(couplingRateRad), couplingRateRad };
}

/**
 * The pan is a mix of both yaw rates, which covers a level horizon and a camera that leans. Speed explains the
 * parallax of a camera that points to one side. A tilted camera also pans when it rolls, and that part is removed.
 */
function fitMotion(camera: CameraMotion, session: SessionMotion, indexes: number[], lag: number): Regression[] {
  const readCamera = (signal: Signal): number[] => subtractMean(indexes.map((index) => signal[index]));
  const readSession = (signal: Signal): number[] =>
    subtractMean(indexes.map((index) => interpolateSignal(signal, index + lag) || 0));
  const [pan, coupling] = [camera.panRate, camera.couplingRateRad].map(readCamera);
  const columns = [session.yawRateRad, session.leanedYawRateRad, session.speedMps].map(readSession);
  const rollFit = fitRegression(readCamera(camera.rollRateRad), [readSession(session.rollRateRad), ...columns]);
  const { coefficients } = fitRegression(pan, [coupling, ...columns]);
  const axisOffset = clampMagnitude(coefficients[0], MAX_ROLL_AXIS_OFFSET);
  return [
    fitRegression(
      pan.map((value, row) => value - axisOffset * coupling[row]),
      columns,
    ),
    rollFit,
  ];
}

/** Another lap has the same turns, but reaches each a little earlier or later. This measures by how much. */
function measureSpread(
  fits: Regression[],
  indexes: number[],
): Pick<PictureFit, 'spreadMs' | 'timingFraction' | 'turnCount'> {
  const segments = new Map<number, { information: number; score: number }>();
  for (const { predicted, residuals } of fits) {
    const weight = 1 / (computeDotProduct(residuals, residuals) || 1);
    for (let row = 1; row < indexes.length - 1; row++) {
      if (indexes[row + 1] - indexes[row - 1] > 2 * FIT_STRIDE) continue;
      const slope = (predicted[row + 1] - predicted[row - 1]) / (2 * FIT_STRIDE * SIGNAL_INTERVAL_MS);
      const key = Math.floor(indexes[row] / SEGMENT_SAMPLE_COUNT);
      const { information = 0, score = 0 } = segments.get(key) ?? {};
      segments.set(key, {
        information: information + weight * slope ** 2,
        score: score + weight * slope * residuals[row],
      });
    }
  }
  let [informationSum, squaredInformationSum, squaredShiftSum] = [0, 0, 0];
  for (const { information, score } of segments.values()) {
    informationSum += information;
    squaredInformationSum += information ** 2;
    squaredShiftSum += score ** 2 / information || 0;
  }
  return {
    spreadMs: Math.sqrt(squaredShiftSum / informationSum),
    timingFraction: squaredShiftSum / fits.length,
    turnCount: informationSum ** 2 / squaredInformationSum,
  };
}

/** Under a featureless sky, only the roll is measurable. It has the opposite sign in a camera that faces back. */
function listPeakLags({ panRate, rollRateRad }: CameraMotion, session: SessionMotion): number[] {
  const pairs = [
    [panRate, session.yawRateRad],
    [rollRateRad, session.rollRateRad],
    [rollRateRad.map((rate) => -rate), session.rollRateRad],
  ];
  return findCorrelationPeaks(pairs, MIN_PEAK_CORRELATION);
}

/** The offsets at which the session's turns resemble the camera's, the best first. */
function listPictureFits(camera: CameraMotion, session: SessionMotion): PictureFit[] {
  const knownIndexes = listKnownIndexes(camera.rollRateRad).filter((index) => index % FIT_STRIDE === 0);
  const sumTurning = (indexes: number[], getWeight = (_index: number): number => 1): number =>
    indexes.reduce((sum, index) => sum + getWeight(index) * camera.panRate[index] ** 2, 0);
  const fits = listPeakLags(camera, session).map((peakLag) => {
    const indexes = knownIndexes.filter((index) => Number.isFinite(session.rollRateRad[index + peakLag]));
    const lag = refineLag(peakLag, (trialLag) =>
      fitMotion(camera, session, indexes, trialLag).reduce((product, fit) => product * fit.residualFraction, 1),
    );
    const [panFit, rollFit] = fitMotion(camera, session, indexes, lag);
    const focalLength = panFit.coefficients[0] + panFit.coefficients[1];
    const isPanPlausible = focalLength >= FOCAL_LENGTH_RANGE[0] && focalLength <= FOCAL_LENGTH_RANGE[1];
    const isRollPlausible = Math.abs(Math.abs(rollFit.coefficients[0]) - 1) <= MAX_ROLL_GAIN_ERROR;
    return {
      offsetMs: Math.round(lag * SIGNAL_INTERVAL_MS),
      residual: Math.min(isPanPlausible ? panFit.residualFraction : 1, isRollPlausible ? rollFit.residualFraction : 1),
      cost: panFit.residualFraction * rollFit.residualFraction,
      coverage: sumTurning(indexes) / sumTurning(knownIndexes),
      turnSpeedMps: sumTurning(indexes, (index) => session.speedMps[index + peakLag] || 0) / sumTurning(indexes),
      durationMs: indexes.length * FIT_STRIDE * SIGNAL_INTERVAL_MS,
      spanMs: (indexes[indexes.length - 1] - indexes[0]) * SIGNAL_INTERVAL_MS,
      ...measureSpread([panFit, rollFit], indexes),
    };
  });
  return fits.filter(({ residual }) => residual <= MAX_CANDIDATE_RESIDUAL).sort((a, b) => a.cost - b.cost);
}

function isUnambiguousFit(fit: PictureFit): boolean {
  const { residual, spreadMs, turnCount, durationMs } = fit;
  const tolerance = fit.spanMs >= MULTIPLE_LAP_SPAN_MS && turnCount >= 2 * UNAMBIGUOUS_FIT.minTurnCount ? 2 : 1;
  const maxSpreadMs = Math.max(
    SPREAD_BOUND.durationFraction * durationMs,
    (1000 * SPREAD_BOUND.slowTurnDistanceM) / fit.turnSpeedMps,
  );
  const negligibleSpreadMs = Math.max(
    TIMING_BOUND.negligibleSpreadMs,
    (1000 * TIMING_BOUND.negligibleDistanceM) / fit.turnSpeedMps,
  );
  return (
    residual <= tolerance * UNAMBIGUOUS_FIT.maxResidual &&
    spreadMs <= tolerance * Math.min(maxSpreadMs, SPREAD_BOUND.maxMs) &&
    (spreadMs <= tolerance * negligibleSpreadMs || fit.timingFraction <= tolerance * TIMING_BOUND.maxFraction) &&
    (turnCount >= UNAMBIGUOUS_FIT.minTurnCount || residual <= MAX_SINGLE_TURN_RESIDUAL) &&
    durationMs >=
      (fit.coverage >= COVERAGE_BOUND.minFraction ? UNAMBIGUOUS_FIT.minDurationMs : COVERAGE_BOUND.sufficientDurationMs)
  );
}

/** Null when the camera turns like no part of the session. */
export function matchPicture(
  camera: CameraMotion,
  session: SessionMotion,
  log: SyncLog,
  video: VideoClock,
): Alignment | null {
  const fits = listPictureFits(camera, session);
  if (fits.length === 0) return null;
  const candidates = fits
    .filter((fit) => fit.cost <= UNAMBIGUOUS_FIT.minCostRatio * fits[0].cost)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ offsetMs, residual }): Candidate => ({
      offsetMs,
      driftPpm: 0,
      method: 'motion',
      evidence: [],
      correlation: Math.sqrt(1 - residual),
    }));
  return {
    status: candidates.length > 1 ? 'ambiguous' : isUnambiguousFit(fits[0]) ? 'aligned' : 'doubtful',
    candidates: rankByCameraClock(candidates, log, video),
    warnings: [],
    signal: { kind: 'panRate', values: camera.panRate },
  };
}

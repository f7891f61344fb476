import { createZeros } from '../lean/kalmanFilter';
import { clampMagnitude, clampValue } from '../runtime/clampValue';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { IntegralHistory } from './sensorHistory';

/** The candidates are from −0.4 s to 2.8 s. */
const MIN_LAG_ROWS = -4;
const LAG_STEP_ROWS = 2;
const LAG_COUNT = 17;
/** Three sensor terms and a constant. The response is stored as one more term. */
const TERM_COUNT = 4;
const MATRIX_SIZE = TERM_COUNT + 1;
const MIN_SPAN_COUNT = 10;

/** A rate as a linear function of a sensor: gains · (x, y, z, 1). */
export interface SensorFit {
  gains: number[];
  /** How much later GPS reports what the sensor measures, and the standard deviation of that. */
  lagMs: number;
  lagSigmaMs: number;
  /** The coefficient of determination, R². */
  explainedFraction: number;
}

function createMatrices(): Float64Array[] {
  return Array.from({ length: LAG_COUNT }, () => new Float64Array(MATRIX_SIZE * MATRIX_SIZE));
}

/**
 * Regresses the changes of a GPS value on the integrals of a sensor, once per candidate lag, with exponential
 * forgetting. The gains hold the sensor's axis, scale and bias, and tend to 0 for a sensor that measures only noise.
 */
export class LaggedRegression {
  private readonly history: IntegralHistory;
  private readonly ridgeWeight: number;
  /** Per lag, the lower triangle of the sum of terms · termsᵀ. */
  private readonly moments = createMatrices();
  private readonly reducedMatrices = createMatrices();
  private readonly terms = createZeros(MATRIX_SIZE);
  private spanCount = 0;

  /** `ridgeWeight` shrinks the gain of a term that has not varied yet. It is in squared units of the integrals. */
  constructor(history: IntegralHistory, ridgeWeight: number) {
    this.history = history;
    this.ridgeWeight = ridgeWeight;
  }

  /** GPS reported `change` between two fractional rows. Earlier spans keep the fraction `decay` of their weight. */
  addSpan(startRow: number, endRow: number, change: number, decay: number): void {
    const { history, terms } = this;
    const maxLagRows = MIN_LAG_ROWS + (LAG_COUNT - 1) * LAG_STEP_ROWS;
    if (!history.integrateRows(startRow - maxLagRows, endRow - MIN_LAG_ROWS, terms)) return;
    this.spanCount = this.spanCount * decay + 1;
    terms[TERM_COUNT] = change;
    this.moments.forEach((moments, lagIndex) => {
      const lagRows = MIN_LAG_ROWS + lagIndex * LAG_STEP_ROWS;
      history.integrateRows(startRow - lagRows, endRow - lagRows, terms);
      for (let row = 0; row < MATRIX_SIZE; row++) {
        const term = terms[row];
        for (let column = 0, index = row * MATRIX_SIZE; column <= row; column++, index++)
          moments[index] = moments[index] * decay + term * terms[column];
      }
    });
  }

  /** Null while there are too few spans. */
  fitSensor(): SensorFit | null {
    if (this.spanCount < MIN_SPAN_COUNT) return null;
    const { reducedMatrices } = this;
    const residuals = this.moments.map((moments, index) => this.eliminateTerms(moments, reducedMatrices[index]));
    const bestIndex = clampValue(residuals.indexOf(Math.min(...residuals)), 1, LAG_COUNT - 2);
    const [before, best, after] = residuals.slice(bestIndex - 1, bestIndex + 2);
    const curvature = before - 2 * best + after;
    if (!(curvature > 0)) return null;
    const shift = clampMagnitude((before - after) / (2 * curvature), 1);
    const residualVariance = Math.max(0, best) / (this.spanCount - MATRIX_SIZE);
    return {
      gains: substituteGains(reducedMatrices[bestIndex]),
      lagMs: (MIN_LAG_ROWS + (bestIndex + shift) * LAG_STEP_ROWS) * SAMPLE_INTERVAL_MS,
      lagSigmaMs: Math.sqrt((2 * residualVariance) / curvature) * LAG_STEP_ROWS * SAMPLE_INTERVAL_MS,
      explainedFraction: 1 - (residualVariance * this.spanCount) / this.moments[0][MATRIX_SIZE * MATRIX_SIZE - 1],
    };
  }

  /** Gaussian elimination on the lower triangle, into `matrix`. Returns the residual sum of squares. */
  private eliminateTerms(moments: Float64Array, matrix: Float64Array): number {
    matrix.set(moments);
    for (let pivot = 0; pivot < TERM_COUNT; pivot++) {
      const pivotIndex = pivot * MATRIX_SIZE + pivot;
      if (pivot < TERM_COUNT - 1) matrix[pivotIndex] += this.ridgeWeight;
      for (let row = pivot + 1; row < MATRIX_SIZE; row++) {
        const factor = matrix[row * MATRIX_SIZE + pivot] / matrix[pivotIndex];
        for (let column = pivot + 1; column <= row; column++)
          matrix[row * MATRIX_SIZE + column] -= factor * matrix[column * MATRIX_SIZE + pivot];
      }
    }
    return matrix[MATRIX_SIZE * MATRIX_SIZE - 1];
  }
}

function substituteGains(matrix: Float64Array): number[] {
  const gains = createZeros(TERM_COUNT);
  for (let pivot = TERM_COUNT - 1; pivot >= 0; pivot--) {
    let sum = matrix[TERM_COUNT * MATRIX_SIZE + pivot];
    for (let row = pivot + 1; row < TERM_COUNT; row++) sum -= matrix[row * MATRIX_SIZE + pivot] * gains[row];
    gains[pivot] = sum / matrix[pivot * MATRIX_SIZE + pivot];
  }
  return gains;
}

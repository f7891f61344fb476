import { clampValue } from '../runtime/clampValue';

/** Innovations are clipped at this many standard deviations, which bounds the effect of an outlier. */
const MAX_INNOVATION_SIGMAS = 4;

function createZeros(length: number): number[] {
  return Array.from({ length }, () => 0);
}

/**
 * The algebra of an extended Kalman filter, one scalar equation at a time, so that no matrix is inverted.
 * The caller writes an equation's partial derivatives into `jacobian`; applying the equation clears it again.
 * The arrays are plain, because Hermes indexes them faster than typed arrays.
 */
export class KalmanFilter {
  readonly state: number[];
  readonly jacobian: number[];
  private readonly covariance: number[][];
  /** Covariance of each state with the current equation's value: P·Jᵀ. */
  private readonly crossCovariance: number[];

  constructor(stateCount: number) {
    this.state = createZeros(stateCount);
    this.jacobian = createZeros(stateCount);
    this.crossCovariance = createZeros(stateCount);
    this.covariance = this.state.map(() => createZeros(stateCount));
  }

  getSigma(stateIndex: number): number {
    return Math.sqrt(this.covariance[stateIndex][stateIndex]);
  }

  /** Also removes the state's correlations, so that no other state is affected. */
  resetState(stateIndex: number, value: number, sigma: number): void {
    const { covariance } = this;
    for (let index = 0; index < covariance.length; index++) {
      covariance[stateIndex][index] = covariance[index][stateIndex] = 0;
    }
    covariance[stateIndex][stateIndex] = sigma * sigma;
    this.state[stateIndex] = value;
  }

  limitState(stateIndex: number, minValue: number, maxValue: number): void {
    this.state[stateIndex] = clampValue(this.state[stateIndex], minValue, maxValue);
  }

  addProcessNoise(stateIndex: number, sigmaPerSqrtS: number, durationS: number): void {
    this.covariance[stateIndex][stateIndex] += sigmaPerSqrtS * sigmaPerSqrtS * durationS;
  }

  /** One Euler step of d(state)/dt = `rate`. `jacobian` holds the derivatives of `rate`. */
  integrateState(stateIndex: number, rate: number, durationS: number): void {
    const { covariance, crossCovariance } = this;
    const rateVariance = this.consumeJacobian();
    const row = covariance[stateIndex];
    for (let index = 0; index < row.length; index++) {
      const change = crossCovariance[index] * durationS;
      row[index] += change;
      covariance[index][stateIndex] += change;
    }
    row[stateIndex] += rateVariance * durationS * durationS;
    this.state[stateIndex] += rate * durationS;
  }

  /** `innovation` is the measured minus the predicted value. `jacobian` holds the derivatives of the predicted one. */
  applyMeasurement(innovation: number, noiseVariance: number): void {
    const { state, covariance, crossCovariance } = this;
    const innovationVariance = this.consumeJacobian() + noiseVariance;
    const maxInnovation = MAX_INNOVATION_SIGMAS * Math.sqrt(innovationVariance);
    const clippedInnovation = clampValue(innovation, -maxInnovation, maxInnovation);
    for (let rowIndex = 0; rowIndex < state.length; rowIndex++) {
      const gain = crossCovariance[rowIndex] / innovationVariance;
      const row = covariance[rowIndex];
      state[rowIndex] += gain * clippedInnovation;
      for (let index = 0; index <= rowIndex; index++) {
        covariance[index][rowIndex] = row[index] -= gain * crossCovariance[index];
      }
    }
  }

  /** Computes `crossCovariance`, clears `jacobian`, and returns J·P·Jᵀ. */
  private consumeJacobian(): number {
    const { jacobian, covariance, crossCovariance } = this;
    const stateCount = jacobian.length;
    for (let index = 0; index < stateCount; index++) crossCovariance[index] = 0;
    for (let rowIndex = 0; rowIndex < stateCount; rowIndex++) {
      const derivative = jacobian[rowIndex];
      if (derivative === 0) continue;
      const row = covariance[rowIndex];
      for (let index = 0; index < stateCount; index++) crossCovariance[index] += derivative * row[index];
    }
    let variance = 0;
    for (let index = 0; index < stateCount; index++) {
      variance += jacobian[index] * crossCovariance[index];
      jacobian[index] = 0;
    }
    return variance;
  }
}

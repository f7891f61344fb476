import { clampMagnitude, clampValue } from '../runtime/clampValue';

/** Innovations are clipped at this many standard deviations, which bounds the effect of an outlier. */
const MAX_INNOVATION_SIGMAS = 4;

export function createZeros(length: number): number[] {
  return Array.from({ length }, () => 0);
}

export function clipInnovation(innovation: number, innovationVariance: number): number {
  const maxInnovation = MAX_INNOVATION_SIGMAS * Math.sqrt(innovationVariance);
  return clampMagnitude(innovation, maxInnovation);
}

/**
 * The algebra of an extended Kalman filter, one scalar equation at a time, so that no matrix is inverted.
 * The caller writes an equation's partial derivatives into `jacobian`; applying the equation clears it again.
 */
export class KalmanFilter {
  readonly state: number[];
  readonly jacobian: Float64Array;
  /** On Hermes, a typed array is faster to write than a plain one, but reading its length is a call. */
  protected readonly stateCount: number;
  protected readonly covariance: Float64Array[];
  /** Covariance of each state with the current equation's value: P·Jᵀ. */
  protected readonly crossCovariance: Float64Array;
  /** The states with a nonzero derivative in the current equation. */
  private readonly termIndexes: number[];

  constructor(stateCount: number) {
    this.state = createZeros(stateCount);
    this.jacobian = new Float64Array(stateCount);
    this.stateCount = stateCount;
    this.crossCovariance = new Float64Array(stateCount);
    this.termIndexes = createZeros(stateCount);
    this.covariance = this.state.map(() => new Float64Array(stateCount));
  }

  getVariance(stateIndex: number): number {
    return this.covariance[stateIndex][stateIndex];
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

  copyFrom(source: KalmanFilter): void {
    for (let rowIndex = 0; rowIndex < this.state.length; rowIndex++) {
      this.state[rowIndex] = source.state[rowIndex];
      this.covariance[rowIndex].set(source.covariance[rowIndex]);
    }
  }

  limitState(stateIndex: number, minValue: number, maxValue: number): void {
    this.state[stateIndex] = clampValue(this.state[stateIndex], minValue, maxValue);
  }

  addProcessNoise(stateIndex: number, sigmaPerSqrtS: number, durationS: number): void {
    this.covariance[stateIndex][stateIndex] += sigmaPerSqrtS * sigmaPerSqrtS * durationS;
  }

  /** The covariance's part of adding multiples of two other states to state `targetIndex`. The caller changes the state. */
  coupleStates(
    targetIndex: number,
    firstIndex: number,
    firstFactor: number,
    secondIndex: number,
    secondFactor: number,
  ): void {
    const { covariance } = this;
    const row = covariance[targetIndex];
    const firstRow = covariance[firstIndex];
    const secondRow = covariance[secondIndex];
    const variance = row[targetIndex] + firstFactor * row[firstIndex] + secondFactor * row[secondIndex];
    for (let index = this.stateCount - 1; index >= 0; index--)
      covariance[index][targetIndex] = row[index] += firstFactor * firstRow[index] + secondFactor * secondRow[index];
    row[targetIndex] = variance + firstFactor * row[firstIndex] + secondFactor * row[secondIndex];
  }

  /** One step of a first-order Gauss-Markov process, whose steady-state standard deviation is `sigma`. */
  decayState(stateIndex: number, factor: number, sigma: number): void {
    const { covariance } = this;
    const row = covariance[stateIndex];
    for (let index = this.stateCount - 1; index >= 0; index--) covariance[index][stateIndex] = row[index] *= factor;
    row[stateIndex] = row[stateIndex] * factor + sigma * sigma * (1 - factor * factor);
    this.state[stateIndex] *= factor;
  }

  /** One Euler step of d(state)/dt = `rate`. `jacobian` holds the derivatives of `rate`. */
  integrateState(stateIndex: number, rate: number, durationS: number): void {
    const { covariance, crossCovariance } = this;
    const rateVariance = this.consumeJacobian();
    const row = covariance[stateIndex];
    for (let index = 0; index < this.stateCount; index++) {
      const change = crossCovariance[index] * durationS;
      row[index] += change;
      covariance[index][stateIndex] += change;
    }
    row[stateIndex] += rateVariance * durationS * durationS;
    this.state[stateIndex] += rate * durationS;
  }

  /** `innovation` is the measured minus the predicted value. `jacobian` holds the derivatives of the predicted one. */
  applyMeasurement(innovation: number, noiseVariance: number): void {
    this.applyInnovation(innovation, this.consumeJacobian() + noiseVariance);
  }

  /** Completes a measurement after `consumeJacobian`, for a caller that tests the innovation first. */
  applyInnovation(innovation: number, innovationVariance: number): void {
    const { state, covariance, crossCovariance } = this;
    const clippedInnovation = clipInnovation(innovation, innovationVariance);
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
  consumeJacobian(): number {
    const { jacobian, covariance, crossCovariance, termIndexes, stateCount } = this;
    let termCount = 0;
    for (let index = 0; index < stateCount; index++) if (jacobian[index] !== 0) termIndexes[termCount++] = index;
    // Two terms per pass, because an array access is most of the time on Hermes.
    for (let term = 0; term === 0 || term < termCount; term += 2) {
      const firstIndex = termIndexes[term];
      const secondIndex = term + 1 < termCount ? termIndexes[term + 1] : firstIndex;
      const firstRow = covariance[firstIndex];
      const secondRow = covariance[secondIndex];
      const firstFactor = jacobian[firstIndex];
      const secondFactor = secondIndex === firstIndex ? 0 : jacobian[secondIndex];
      for (let index = 0; index < stateCount; index++)
        crossCovariance[index] =
          (term === 0 ? 0 : crossCovariance[index]) + firstFactor * firstRow[index] + secondFactor * secondRow[index];
    }
    let variance = 0;
    for (let term = 0; term < termCount; term++) {
      const index = termIndexes[term];
      variance += jacobian[index] * crossCovariance[index];
      jacobian[index] = 0;
    }
    return variance;
  }
}

import { clipInnovation, createZeros, KalmanFilter } from '../lean/kalmanFilter';

/** Operation codes on the tape. Each follows its operands, because the tape is read backward. */
const COUPLE = 0;
const DECAY = 1;
const MEASURE = 2;
const MARK = 3;

/** The state is the adjoint vector λ, and the covariance is the adjoint matrix Λ. */
class Adjoint extends KalmanFilter {
  /** Λ ← (I − KH)ᵀ·Λ·(I − KH) + Hᵀ·H / S, after `consumeJacobian` on K. `weight` is Kᵀ·Λ·K + 1 / S. */
  addMeasurement(derivatives: readonly number[], weight: number): void {
    const { covariance, crossCovariance } = this;
    for (let rowIndex = 0; rowIndex < derivatives.length; rowIndex++) {
      const derivative = derivatives[rowIndex];
      if (derivative === 0) continue;
      for (let index = 0; index < derivatives.length; index++) {
        const change = derivative * ((weight * derivatives[index]) / 2 - crossCovariance[index]);
        covariance[rowIndex][index] += change;
        covariance[index][rowIndex] += change;
      }
    }
  }
}

/** The smoothed output states at a mark. `getVariance` returns that of a weighted sum of them. */
export type VisitMark = (row: number, outputs: number[], getVariance: (weights: number[]) => number) => void;

/**
 * A Kalman filter that records its operations on a tape, and smooths by applying their transposes in reverse order
 * (the modified Bryson-Frazier smoother): x̂ = x + P·λ and P̂ = P − P·Λ·P. No matrix is inverted.
 * `integrateState` is not recorded.
 */
export class KalmanSmoother extends KalmanFilter {
  /** The outputs are the first `outputCount` states. */
  private readonly outputCount: number;
  private readonly derivatives: number[];
  private tape: number[] = [];

  constructor(stateCount: number, outputCount: number) {
    super(stateCount);
    this.outputCount = outputCount;
    this.derivatives = createZeros(stateCount);
  }

  override resetState(stateIndex: number, value: number, sigma: number): void {
    super.resetState(stateIndex, value, sigma);
    this.tape.push(stateIndex, 0, DECAY);
  }

  override coupleStates(
    targetIndex: number,
    firstIndex: number,
    firstFactor: number,
    secondIndex: number,
    secondFactor: number,
  ): void {
    super.coupleStates(targetIndex, firstIndex, firstFactor, secondIndex, secondFactor);
    this.tape.push(targetIndex, firstIndex, firstFactor, secondIndex, secondFactor, COUPLE);
  }

  override decayState(stateIndex: number, factor: number, sigma: number): void {
    super.decayState(stateIndex, factor, sigma);
    this.tape.push(stateIndex, factor, DECAY);
  }

  override consumeJacobian(): number {
    const { derivatives, jacobian } = this;
    for (let index = 0; index < jacobian.length; index++) derivatives[index] = jacobian[index];
    return super.consumeJacobian();
  }

  override applyInnovation(innovation: number, variance: number): void {
    super.applyInnovation(innovation, variance);
    this.appendValues(this.derivatives);
    this.appendValues(this.crossCovariance);
    this.tape.push(clipInnovation(innovation, variance), variance, MEASURE);
  }

  markRow(row: number): void {
    for (let index = 0; index < this.outputCount; index++) {
      this.tape.push(this.state[index]);
      this.appendValues(this.covariance[index]);
    }
    this.tape.push(row, MARK);
  }

  /** Returns the operations since the previous call. */
  takeTape(): number[] {
    const { tape } = this;
    this.tape = [];
    return tape;
  }

  /** Returns a function that takes consecutive tapes, latest first, and visits their marks in reverse order. */
  createBackwardPass(hasVariance: boolean): (tape: readonly number[], visitMark: VisitMark | null) => void {
    const { outputCount } = this;
    const stateCount = this.state.length;
    const adjoint = new Adjoint(stateCount);
    const { state, jacobian } = adjoint;
    const [outputs, derivatives] = [createZeros(outputCount), createZeros(stateCount)];
    let tape: readonly number[] = [];
    let offset = 0;

    function reverseCoupling(targetIndex: number, sourceIndex: number, factor: number): void {
      state[sourceIndex] += factor * state[targetIndex];
      if (hasVariance && factor !== 0) adjoint.coupleStates(sourceIndex, targetIndex, factor, targetIndex, 0);
    }

    function reverseMeasurement(): void {
      const variance = tape[offset + 2 * stateCount + 1];
      let residual = tape[offset + 2 * stateCount];
      for (let index = 0; index < stateCount; index++) {
        const crossCovariance = tape[offset + stateCount + index];
        residual -= crossCovariance * state[index];
        jacobian[index] = crossCovariance / variance;
      }
      for (let index = 0; index < stateCount; index++) {
        derivatives[index] = tape[offset + index];
        state[index] += (derivatives[index] * residual) / variance;
      }
      if (hasVariance) adjoint.addMeasurement(derivatives, adjoint.consumeJacobian() + 1 / variance);
    }

    function computeOutputs(): number[] {
      for (let outputIndex = 0, cursor = offset; outputIndex < outputCount; outputIndex++) {
        let value = tape[cursor++];
        for (let index = 0; index < stateCount; index++) value += tape[cursor++] * state[index];
        outputs[outputIndex] = value;
      }
      return outputs;
    }

    function getVariance(weights: number[]): number {
      weights.forEach((weight, outputIndex) => {
        const rowOffset = offset + outputIndex * (stateCount + 1) + 1;
        for (let index = 0; weight !== 0 && index < stateCount; index++)
          jacobian[index] += weight * tape[rowOffset + index];
      });
      const filteredVariance = weights.reduce((sum, weight, index) => sum + weight * jacobian[index], 0);
      return Math.max(0, filteredVariance - adjoint.consumeJacobian());
    }

    return (nextTape, visitMark) => {
      tape = nextTape;
      offset = tape.length;
      while (offset > 0) {
        const operation = tape[offset - 1];
        const operand = tape[offset - 2];
        if (operation === COUPLE) {
          offset -= 6;
          reverseCoupling(tape[offset], tape[offset + 1], tape[offset + 2]);
          reverseCoupling(tape[offset], tape[offset + 3], operand);
        } else if (operation === DECAY) {
          offset -= 3;
          if (hasVariance) adjoint.decayState(tape[offset], operand, 0);
          else state[tape[offset]] *= operand;
        } else if (operation === MEASURE) {
          offset -= 2 * stateCount + 3;
          reverseMeasurement();
        } else {
          offset -= outputCount * (stateCount + 1) + 2;
          visitMark?.(operand, computeOutputs(), getVariance);
        }
      }
    };
  }

  /** Babel compiles a spread argument to a copy of the array. */
  private appendValues(values: number[]): void {
    Array.prototype.push.apply(this.tape, values);
  }
}

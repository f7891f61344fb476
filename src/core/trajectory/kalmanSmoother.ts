import { clipInnovation, createZeros, KalmanFilter } from '../lean/kalmanFilter';

/** Operation codes on the tape. Each follows its operands, because the tape is read backward. */
const COUPLE = 0;
const DECAY = 1;
const MEASURE = 2;
const MARK = 3;
const INITIAL_TAPE_CAPACITY = 4096;

/** Babel compiles each `super` call to a search of the prototype chain. */
const BASE = KalmanFilter.prototype;

/** The state is the adjoint vector λ, and the covariance is the adjoint matrix Λ. */
class Adjoint extends KalmanFilter {
  /** Λ ← (I − KH)ᵀ·Λ·(I − KH) + Hᵀ·H / S, after `consumeJacobian` on K. `weight` is Kᵀ·Λ·K + 1 / S. */
  addMeasurement(derivatives: Float64Array, weight: number): void {
    const { covariance, crossCovariance, stateCount } = this;
    for (let rowIndex = 0; rowIndex < stateCount; rowIndex++) {
      const derivative = derivatives[rowIndex];
      if (derivative === 0) continue;
      const row = covariance[rowIndex];
      for (let index = 0; index < stateCount; index++) {
        const change = derivative * ((weight * derivatives[index]) / 2 - crossCovariance[index]);
        row[index] += change;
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
  private readonly derivatives: Float64Array;
  private tape: Float64Array = new Float64Array(INITIAL_TAPE_CAPACITY);
  private tapeCapacity = INITIAL_TAPE_CAPACITY;
  private tapeLength = 0;
  private readonly freeTapes: Float64Array[];

  /** Consecutive smoothers can share `freeTapes`. */
  constructor(stateCount: number, outputCount: number, freeTapes: Float64Array[]) {
    super(stateCount);
    this.freeTapes = freeTapes;
    this.outputCount = outputCount;
    this.derivatives = new Float64Array(stateCount);
  }

  override resetState(stateIndex: number, value: number, sigma: number): void {
    BASE.resetState.call(this, stateIndex, value, sigma);
    this.recordDecay(stateIndex, 0);
  }

  override coupleStates(
    targetIndex: number,
    firstIndex: number,
    firstFactor: number,
    secondIndex: number,
    secondFactor: number,
  ): void {
    BASE.coupleStates.call(this, targetIndex, firstIndex, firstFactor, secondIndex, secondFactor);
    const offset = this.appendOperation(COUPLE, 5);
    const { tape } = this;
    tape[offset] = targetIndex;
    tape[offset + 1] = firstIndex;
    tape[offset + 2] = firstFactor;
    tape[offset + 3] = secondIndex;
    tape[offset + 4] = secondFactor;
  }

  override decayState(stateIndex: number, factor: number, sigma: number): void {
    BASE.decayState.call(this, stateIndex, factor, sigma);
    this.recordDecay(stateIndex, factor);
  }

  override consumeJacobian(): number {
    this.derivatives.set(this.jacobian);
    return BASE.consumeJacobian.call(this);
  }

  override applyInnovation(innovation: number, variance: number): void {
    BASE.applyInnovation.call(this, innovation, variance);
    const stateCount = this.state.length;
    const offset = this.appendOperation(MEASURE, 2 * stateCount + 2);
    const { tape } = this;
    tape.set(this.derivatives, offset);
    tape.set(this.crossCovariance, offset + stateCount);
    tape[offset + 2 * stateCount] = clipInnovation(innovation, variance);
    tape[offset + 2 * stateCount + 1] = variance;
  }

  markRow(row: number): void {
    const { state, covariance, outputCount } = this;
    let offset = this.appendOperation(MARK, outputCount * (state.length + 1) + 1);
    const { tape } = this;
    for (let index = 0; index < outputCount; index++, offset += state.length + 1) {
      tape[offset] = state[index];
      tape.set(covariance[index], offset + 1);
    }
    tape[offset] = row;
  }

  /** Returns the operations since the previous call. */
  takeTape(): Float64Array {
    const tape = this.tape.subarray(0, this.tapeLength);
    this.tape = this.freeTapes.pop() ?? new Float64Array(this.tapeCapacity);
    this.tapeCapacity = this.tape.length;
    this.tapeLength = 0;
    return tape;
  }

  /** Lets a later tape overwrite `tape`. An engine frees unused buffers late. */
  releaseTape(tape: Float64Array): void {
    this.freeTapes.push(new Float64Array(tape.buffer));
  }

  /** Returns a function that takes consecutive tapes, latest first, and visits their marks in reverse order. */
  createBackwardPass(hasVariance: boolean): (tape: Float64Array, visitMark: VisitMark | null) => void {
    const { outputCount } = this;
    const stateCount = this.state.length;
    const adjoint = new Adjoint(stateCount);
    const { state, jacobian } = adjoint;
    const outputs = createZeros(outputCount);
    let tape: Float64Array = new Float64Array(0);
    let offset = 0;

    function reverseCoupling(targetIndex: number, sourceIndex: number, factor: number): void {
      if (factor === 0) return;
      state[sourceIndex] += factor * state[targetIndex];
      if (hasVariance) adjoint.coupleStates(sourceIndex, targetIndex, factor, targetIndex, 0);
    }

    function reverseMeasurement(): void {
      const variance = tape[offset + 2 * stateCount + 1];
      let residual = tape[offset + 2 * stateCount];
      for (let index = 0; index < stateCount; index++) {
        const crossCovariance = tape[offset + stateCount + index];
        residual -= crossCovariance * state[index];
        if (hasVariance) jacobian[index] = crossCovariance / variance;
      }
      for (let index = 0; index < stateCount; index++) {
        const derivative = tape[offset + index];
        if (derivative !== 0) state[index] += (derivative * residual) / variance;
      }
      if (hasVariance)
        adjoint.addMeasurement(tape.subarray(offset, offset + stateCount), adjoint.consumeJacobian() + 1 / variance);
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

  private recordDecay(stateIndex: number, factor: number): void {
    const offset = this.appendOperation(DECAY, 2);
    this.tape[offset] = stateIndex;
    this.tape[offset + 1] = factor;
  }

  /** Returns the offset at which the caller writes the operands. It can replace `tape`. */
  private appendOperation(operation: number, operandCount: number): number {
    const offset = this.tapeLength;
    this.tapeLength += operandCount + 1;
    if (this.tapeLength > this.tapeCapacity) {
      const grownTape = new Float64Array((this.tapeCapacity += INITIAL_TAPE_CAPACITY));
      grownTape.set(this.tape);
      this.tape = grownTape;
    }
    this.tape[offset + operandCount] = operation;
    return offset;
  }
}

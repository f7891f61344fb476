import { clampMagnitude } from '../runtime/clampValue';
import type { Vector3 } from '../telemetry/motion';
import { GRAVITY_MPS2 } from '../telemetry/units';
import {
  addScaled,
  computeCross,
  computeDot,
  computeLowPassWeight,
  computeNorm,
  interpolateVector,
  projectOntoPlane,
  scaleVector,
  ZERO_VECTOR,
} from './vector';

/** For each of two low-pass stages. Vibration that passed them would add weight of one direction all ride long. */
const RATE_TIME_CONSTANT_S = 0.25;
/** Until then, the stages still hold their first step, whose transient would be classified as roll. */
const SETTLING_DURATION_S = 2 * RATE_TIME_CONSTANT_S;
/** Slower than this, the steering turns far enough to move a phone on the handlebar. */
const MIN_SPEED_MPS = 5;
/** The largest |v·r/g| that a balanced bike produces. */
const MAX_YAW_LOAD_G = 0.8;

/** Lengths of the weight vector, in rad²/s. One corner adds about 0.5. */
export const FORWARD_WEIGHT = {
  /** The error across the vector. Divided by its length, it is the standard deviation of its direction. */
  noise: 0.01,
  /** Reached in the first bend. */
  usable: 0.02,
  /** The weight of a stored axis: the first corner outweighs it if the phone was turned since. */
  stored: 0.1,
  /** The limit while a slip of the mount is suspected. */
  maxAfterSlip: 0.3,
  /** Enough to store the axis. */
  settled: 1.5,
  /** The limit, at which new corners replace old ones. */
  max: 4,
} as const;

export function computeImpliedLeanRad(speedMps: number, yawRateRadPerSec: number): number {
  return Math.asin(clampMagnitude((-speedMps * yawRateRadPerSec) / GRAVITY_MPS2, MAX_YAW_LOAD_G));
}

/**
 * Finds the bike's forward axis from the gyroscope and the up axis alone. Let h be the rate perpendicular to up, and
 * α = asin(−v·r/g) the lean that the yaw rate implies. Two terms then point forward, and are summed as weight:
 *
 *   h·Δα                    the bike rolls about its forward axis as α changes
 *   (up × h)·|r·tan α|·dt   a leaned bike always pitches nose-up through a corner
 */
export class ForwardLearner {
  weight: Vector3;
  /** α, which needs no forward axis. */
  impliedLeanRad = 0;
  /** The low-passed rate. `impliedLeanRad` uses the first stage, which lags less; the weight uses the second. */
  private firstStageRadPerSec = ZERO_VECTOR;
  private secondStageRadPerSec = ZERO_VECTOR;
  private filteredDurationS = 0;

  constructor(storedForward: Vector3 | null) {
    this.weight = scaleVector(storedForward ?? ZERO_VECTOR, FORWARD_WEIGHT.stored);
  }

  addStep(rateRadPerSec: Vector3, up: Vector3, speedMps: number, durationS: number): void {
    const previousRate = this.secondStageRadPerSec;
    this.filterRate(rateRadPerSec, durationS);
    this.impliedLeanRad = computeImpliedLeanRad(speedMps, computeDot(this.firstStageRadPerSec, up));
    if (speedMps < MIN_SPEED_MPS) return;

    const yawRateRadPerSec = computeDot(this.secondStageRadPerSec, up);
    const leanRad = computeImpliedLeanRad(speedMps, yawRateRadPerSec);
    // At mid-step, so that a vibration about one fixed axis sums to 0.
    const horizontalRate = projectOntoPlane(interpolateVector(previousRate, this.secondStageRadPerSec, 0.5), up);
    const pitchChangeRad = Math.abs(yawRateRadPerSec * Math.tan(leanRad)) * durationS;
    this.weight = addScaled(this.weight, computeCross(up, horizontalRate), pitchChangeRad);
    if (this.filteredDurationS < SETTLING_DURATION_S) return;

    // Both at the same speed, so that the jump at each new fix is not classified as a roll.
    const previousLeanRad = computeImpliedLeanRad(speedMps, computeDot(previousRate, up));
    this.weight = addScaled(this.weight, horizontalRate, leanRad - previousLeanRad);
  }

  /** Call when the next step will not follow the previous one. */
  resetRateFilter(): void {
    this.filteredDurationS = 0;
  }

  /** Returns the length of the weight, after shortening it to at most `maxLength`. */
  limitWeight(maxLength: number): number {
    const length = computeNorm(this.weight);
    if (length > maxLength) this.weight = scaleVector(this.weight, maxLength / length);
    return Math.min(length, maxLength);
  }

  private filterRate(rateRadPerSec: Vector3, durationS: number): void {
    if (this.filteredDurationS === 0) this.firstStageRadPerSec = this.secondStageRadPerSec = rateRadPerSec;
    this.filteredDurationS += durationS;
    const weight = computeLowPassWeight(durationS, RATE_TIME_CONSTANT_S);
    this.firstStageRadPerSec = interpolateVector(this.firstStageRadPerSec, rateRadPerSec, weight);
    this.secondStageRadPerSec = interpolateVector(this.secondStageRadPerSec, this.firstStageRadPerSec, weight);
  }
}

/**
 * A vehicle on a plane as an extended Kalman filter, in SI units. ψ is heading, clockwise from north.
 *
 *   d(east)/dt = v·sin ψ        dv/dt = accelerometer + its bias + a
 *   d(north)/dt = v·cos ψ       dψ/dt = gyroscope + its bias + ω
 *
 * a and ω are what the motion sensors do not measure, which is everything while a sensor is absent or not used.
 */
import type { KalmanFilter } from '../lean/kalmanFilter';
import { wrapAngleRad } from '../lean/vector';
import { clampValue } from '../runtime/clampValue';

export const EAST = 0;
export const NORTH = 1;
/** Not wrapped. */
export const HEADING = 2;
export const SPEED = 3;
export const OUTPUT_COUNT = 4;
export const ACCELERATION = 4;
export const TURN_RATE = 5;
/** It also absorbs slope and pitch. */
const ACCELERATION_BIAS = 6;
const TURN_RATE_BIAS = 7;
/** The receiver's slow and fast position errors. Add EAST or NORTH. */
export const DRIFT = 8;
export const SCATTER = 10;
/** m/s per 1000 rpm. It is the last state, so that the filter of a log without rpm can omit it. */
export const SPEED_PER_RPM = 12;
export const STATE_COUNT = 13;

/** The time constants of a and ω, and the range of their sigmas in m/s², with and without a motion sensor. */
const RATE_NOISE = {
  acceleration: {
    sensed: { timeConstantS: 1, min: 0.3, initial: 1 },
    unsensed: { timeConstantS: 2, min: 2, initial: 2.5 },
  },
  turn: { sensed: { timeConstantS: 0.5, min: 0.5, initial: 1 }, unsensed: { timeConstantS: 2, min: 3, initial: 4 } },
} as const;
const MAX_RATE_SIGMA_MPS2 = 30;
/** Per fix, a sigma changes by this fraction of the excess of the normalized squared innovation. */
const ADAPTATION = { gain: 0.03, targetRatio: 0.8, maxRatio: 16 } as const;
/** Slower than this, steering limits the heading rate, and grip does not. */
const MIN_GRIP_LIMITED_SPEED_MPS = 8;
/** The biases decay once per second. */
const BIAS_INTERVAL_ROWS = 10;
const ACCELERATION_BIAS_NOISE = { decay: 0.95, sigma: 0.1 } as const;
const TURN_RATE_BIAS_NOISE = { decay: 0.967, sigma: 0.003 } as const;
/** In m/√s: the antenna's own movement, and the fraction of v·σψ² that the linearization omits. */
const POSITION_NOISE = { antenna: 0.05, predicted: 0.5, nominal: 0.15 } as const;

/** The acceleration or the heading rate. */
interface Rate {
  value: number;
  isSensed: boolean;
  /** For the current row. */
  addedSigmaMps2: number;
  sensedSigmaMps2: number;
  unsensedSigmaMps2: number;
}

export class TrajectoryModel {
  readonly kalman: KalmanFilter;
  readonly stepS: number;
  /** How far the recent turns that no gyroscope measured can have moved the position. */
  maneuverM = 0;
  readonly rates: Record<keyof typeof RATE_NOISE, Rate>;

  constructor(kalman: KalmanFilter, stepS: number) {
    const [acceleration, turn] = [RATE_NOISE.acceleration, RATE_NOISE.turn].map(({ sensed, unsensed }) => ({
      value: 0,
      isSensed: false,
      addedSigmaMps2: 0,
      sensedSigmaMps2: sensed.initial,
      unsensedSigmaMps2: unsensed.initial,
    }));
    this.kalman = kalman;
    this.stepS = stepS;
    this.rates = { acceleration, turn };
    kalman.resetState(ACCELERATION_BIAS, 0, 2 * ACCELERATION_BIAS_NOISE.sigma);
    kalman.resetState(TURN_RATE_BIAS, 0, 2 * TURN_RATE_BIAS_NOISE.sigma);
  }

  copyFrom({ kalman, rates, maneuverM }: TrajectoryModel): void {
    this.maneuverM = maneuverM;
    this.kalman.copyFrom(kalman);
    Object.assign(this.rates.acceleration, rates.acceleration);
    Object.assign(this.rates.turn, rates.turn);
  }

  /** Adapts a motion sensor's weight. `ratio` is a squared innovation over its predicted variance. */
  adaptRateNoise(name: keyof typeof RATE_NOISE, ratio: number): void {
    const [rate, { sensed, unsensed }] = [this.rates[name], RATE_NOISE[name]];
    const factor = 1 + ADAPTATION.gain * (Math.min(ratio, ADAPTATION.maxRatio) - ADAPTATION.targetRatio);
    if (rate.isSensed)
      rate.sensedSigmaMps2 = clampValue(rate.sensedSigmaMps2 * factor, sensed.min, MAX_RATE_SIGMA_MPS2);
    else rate.unsensedSigmaMps2 = clampValue(rate.unsensedSigmaMps2 * factor, unsensed.min, MAX_RATE_SIGMA_MPS2);
  }

  addPositionNoise(sigmaM: number, durationS = 1): void {
    this.kalman.addProcessNoise(EAST, sigmaM, durationS);
    this.kalman.addProcessNoise(NORTH, sigmaM, durationS);
  }

  /** Starts the step that ends at `row`. An absent sensor is NaN. */
  predictRates(row: number, sensedMps2: number, sensedRadPerSec: number): void {
    const { kalman, stepS } = this;
    const { state } = kalman;
    const { acceleration, turn } = this.rates;
    acceleration.isSensed = !Number.isNaN(sensedMps2);
    turn.isSensed = !Number.isNaN(sensedRadPerSec);
    this.decayRate(ACCELERATION, 'acceleration', 1);
    this.decayRate(TURN_RATE, 'turn', 1 / Math.max(state[SPEED], MIN_GRIP_LIMITED_SPEED_MPS));
    if (row % BIAS_INTERVAL_ROWS === 0) {
      kalman.decayState(ACCELERATION_BIAS, ACCELERATION_BIAS_NOISE.decay, ACCELERATION_BIAS_NOISE.sigma);
      kalman.decayState(TURN_RATE_BIAS, TURN_RATE_BIAS_NOISE.decay, TURN_RATE_BIAS_NOISE.sigma);
    }
    acceleration.value = state[ACCELERATION] + (acceleration.isSensed ? sensedMps2 + state[ACCELERATION_BIAS] : 0);
    if (state[SPEED] + acceleration.value * stepS < 0) {
      // Braking ends at a standstill.
      acceleration.value = -state[SPEED] / stepS;
      state[ACCELERATION] = 0;
    }
    turn.value = state[TURN_RATE] + (turn.isSensed ? sensedRadPerSec + state[TURN_RATE_BIAS] : 0);
  }

  /** Completes the step. It is linearized about the nominal velocity, or about the predicted one if that is NaN. */
  predictMotion(eastScale: number, nominalHeadingRad: number, nominalSpeedMps: number): void {
    const { kalman, stepS } = this;
    const { state } = kalman;
    const { acceleration, turn } = this.rates;
    const alongM = (state[SPEED] + (acceleration.value * stepS) / 2) * stepS;
    const headingRad = state[HEADING] + (turn.value * stepS) / 2;
    const isNominal = !Number.isNaN(nominalHeadingRad);
    const sine = Math.sin(isNominal ? nominalHeadingRad : headingRad);
    const cosine = Math.cos(isNominal ? nominalHeadingRad : headingRad);
    const armM = isNominal ? nominalSpeedMps * stepS : alongM;
    const acrossM = isNominal ? armM * wrapAngleRad(headingRad - nominalHeadingRad) : 0;
    state[EAST] += (alongM * sine + acrossM * cosine) * eastScale;
    state[NORTH] += alongM * cosine - acrossM * sine;
    kalman.coupleStates(EAST, SPEED, stepS * sine, HEADING, armM * cosine);
    kalman.coupleStates(NORTH, SPEED, stepS * cosine, HEADING, -armM * sine);
    const omittedMps = Math.abs(state[SPEED]) * Math.min(1, kalman.getVariance(HEADING));
    const { antenna, nominal, predicted } = POSITION_NOISE;
    this.addPositionNoise(antenna + omittedMps * (isNominal ? nominal : predicted), stepS);

    state[SPEED] += acceleration.value * stepS;
    state[HEADING] += turn.value * stepS;
    kalman.coupleStates(SPEED, ACCELERATION, stepS, ACCELERATION_BIAS, acceleration.isSensed ? stepS : 0);
    kalman.coupleStates(HEADING, TURN_RATE, stepS, TURN_RATE_BIAS, turn.isSensed ? stepS : 0);
  }

  private decayRate(stateIndex: number, name: keyof typeof RATE_NOISE, unitsPerMps2: number): void {
    const { isSensed, addedSigmaMps2, sensedSigmaMps2, unsensedSigmaMps2 } = this.rates[name];
    const { timeConstantS } = isSensed ? RATE_NOISE[name].sensed : RATE_NOISE[name].unsensed;
    const sigma = ((isSensed ? sensedSigmaMps2 : unsensedSigmaMps2) + addedSigmaMps2) * unitsPerMps2;
    this.kalman.decayState(stateIndex, 1 - this.stepS / timeConstantS, sigma);
  }
}

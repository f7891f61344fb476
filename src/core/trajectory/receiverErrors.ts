import { wrapAngleRad } from '../lean/vector';
import { clampMagnitude, clampValue } from '../runtime/clampValue';
import type { Observation } from './observations';

const MIN_SPEED_MPS = 5;
/** An interval of more than this multiple of the typical one is a dropout. */
const MAX_INTERVAL_RATIO = 1.6;
/** A chord through a sharper turn differs from the path even without noise. */
const MAX_CHORD_TURN_RAD = 0.6;
const LAG_RANGE_S = [-0.5, 2.8] as const;
/** The number of chords that the lags and the noise level average. */
const LAG_CHORD_COUNT = 600;
const NOISE_CHORD_COUNT = 200;
/** A chord's error is clipped at this multiple of the RMS error, so that one jump does not count as noise. */
const MAX_ERROR_RATIO = 4;

/** These proportions hold for a good and a poor phone alike. */
const PER_CHORD_SIGMA = { velocity: 0.41, drift: 12 } as const;
/** `offset` is for the chord error of exact fixes. A phone smooths its positions, which can mask its drift. */
const DRIFT_SIGMA_M = { offset: 3, min: 0.1, max: 3, phoneMin: 1, loggerMin: 0.3 } as const;

/** The errors of a GPS receiver. Sigmas are per axis. */
export interface ReceiverErrors {
  isHighRate: boolean;
  speedLagMs: number;
  speedLagSigmaMs: number;
  headingLagMs: number;
  headingLagSigmaMs: number;
  /** The standard deviation of a chord's length against the reported speed. The three sigmas follow from it. */
  chordSigmaM: number;
  velocitySigmaMps: number;
  scatterSigmaM: number;
  driftSigmaM: number;
  /** Drift that the speeds share, so that they cannot correct it. It only adds to the uncertainty. */
  hiddenDriftSigmaM: number;
}

/**
 * Estimates by how much a reported value lags the chords between positions. A wrong lag leaves an error that is
 * proportional to the value's slope. The slope's noise is uncorrelated with that error, so the estimate has no bias.
 */
class LagEstimate {
  lagS = 0;
  /** The sum of the squared slopes, in m²/s⁴. It starts at that of one second of acceleration. */
  weight = 10;

  addError(error: number, slope: number): void {
    if (Number.isNaN(error + slope)) return;
    this.weight += slope * slope + (10 - this.weight) / LAG_CHORD_COUNT;
    this.lagS = clampValue(this.lagS + (error * slope) / this.weight, ...LAG_RANGE_S);
  }
}

/** Compares a receiver's speeds and headings with its own positions. It ignores the accuracy that the receiver states. */
export class ReceiverErrorEstimator {
  private readonly isHighRate: boolean;
  private readonly window: Observation[] = [];
  private comparedUntilMs = -Infinity;
  private readonly speedLag = new LagEstimate();
  private readonly headingLag = new LagEstimate();
  private rmsErrorM: number;
  private chordCount = 1;
  /** The typical time between observations, and at least 1 s. */
  private intervalS = 1;
  private isPhone = false;

  constructor(isHighRate: boolean) {
    this.isHighRate = isHighRate;
    this.rmsErrorM = isHighRate ? 0.1 : 0.8;
  }

  addObservation(observation: Observation): void {
    const { window } = this;
    window.push(observation);
    const minIntervalS = Math.min(...window.slice(-4).map(({ intervalS }) => intervalS || Infinity));
    if (window.length > 2 && minIntervalS < Infinity) this.intervalS = Math.max(1, minIntervalS);
    // A chord is compared once the speeds that lag it have arrived.
    const delayMs = 1000 * (LAG_RANGE_S[1] + this.intervalS);
    this.isPhone = !this.isHighRate && observation.hasStatedAccuracy;
    for (const end of window) {
      if (end.timeMs <= this.comparedUntilMs || observation.timeMs - end.timeMs < delayMs) continue;
      this.comparedUntilMs = end.timeMs;
      if (end.intervalS <= MAX_INTERVAL_RATIO * this.intervalS) this.compareChord(end);
    }
    while (window[0].timeMs < this.comparedUntilMs - delayMs - 1000 * this.intervalS) window.shift();
  }

  computeErrors(): ReceiverErrors {
    const chordSigmaM = Math.max(0.05, this.rmsErrorM);
    const velocitySigmaMps = (PER_CHORD_SIGMA.velocity * chordSigmaM) / this.intervalS;
    const { offset, min, max, phoneMin, loggerMin } = DRIFT_SIGMA_M;
    const driftSigmaM = clampValue((PER_CHORD_SIGMA.drift * chordSigmaM) / this.intervalS - offset, min, max);
    // Each factor is that process's share of the variance of a 1 s chord, from its time constant.
    const scatterVariance = (chordSigmaM ** 2 - 0.7 * velocitySigmaMps ** 2 - driftSigmaM ** 2 / 30) / 0.79;
    return {
      isHighRate: this.isHighRate,
      speedLagMs: 1000 * this.speedLag.lagS,
      speedLagSigmaMs: (1000 * chordSigmaM) / Math.sqrt(this.speedLag.weight),
      headingLagMs: 1000 * this.headingLag.lagS,
      headingLagSigmaMs: (1000 * chordSigmaM) / Math.sqrt(this.headingLag.weight),
      chordSigmaM,
      velocitySigmaMps,
      scatterSigmaM: Math.sqrt(Math.max(scatterVariance, (chordSigmaM / 2) ** 2)),
      driftSigmaM,
      hiddenDriftSigmaM: Math.sqrt(Math.max(0, (this.isPhone ? phoneMin : loggerMin) ** 2 - driftSigmaM ** 2)),
    };
  }

  /** NaN in a dropout. */
  private interpolateReported(key: 'speedMps' | 'headingRad', timeS: number): number {
    const { window } = this;
    let index = 1;
    while (index < window.length && window[index].timeMs < 1000 * timeS) index++;
    if (index === window.length || window[index].intervalS > MAX_INTERVAL_RATIO * this.intervalS) return NaN;
    const fraction = (timeS - window[index - 1].timeMs / 1000) / window[index].intervalS;
    const change = window[index][key] - window[index - 1][key];
    return fraction < 0
      ? NaN
      : window[index - 1][key] + fraction * (key === 'headingRad' ? wrapAngleRad(change) : change);
  }

  private computeSlope(key: 'speedMps' | 'headingRad', timeS: number): number {
    const change =
      this.interpolateReported(key, timeS + this.intervalS) - this.interpolateReported(key, timeS - this.intervalS);
    return (key === 'headingRad' ? wrapAngleRad(change) : change) / (2 * this.intervalS);
  }

  /** The mean speed over an interval minus the linear interpolation at its middle, from the speed's curvature. */
  private estimateInterpolationErrorMps(timeS: number, intervalS: number): number {
    const [before, middle, after] = [-intervalS, 0, intervalS].map((offsetS) =>
      this.interpolateReported('speedMps', timeS + offsetS),
    );
    const fraction = (this.speedLag.lagS / intervalS + 1.5) % 1;
    return (before - 2 * middle + after) * (1 / 24 - (fraction * (1 - fraction)) / 2) || 0;
  }

  private compareChord(end: Observation): void {
    const { timeMs, intervalS, chordSpeedMps, chordHeadingRad } = end;
    if (Number.isNaN(end.speedMps)) return this.compareChords(end);
    const middleS = timeMs / 1000 - intervalS / 2;
    const [speedTimeS, headingTimeS] = [middleS + this.speedLag.lagS, middleS + this.headingLag.lagS];
    const speedMps = this.interpolateReported('speedMps', speedTimeS);
    if (!(speedMps >= MIN_SPEED_MPS)) return;
    const headingErrorRad = chordHeadingRad - this.interpolateReported('headingRad', headingTimeS);
    const turnRateRadPerSec = this.computeSlope('headingRad', headingTimeS);
    const chordPerArc = 1 - ((turnRateRadPerSec || 0) * intervalS) ** 2 / 24;
    const maxErrorMps = Math.max(3, (MAX_ERROR_RATIO * this.rmsErrorM) / intervalS);
    const noiseAngleRad =
      Math.min(Math.abs(wrapAngleRad(headingErrorRad)), (3 * this.rmsErrorM) / intervalS / speedMps) || 0;
    const alongErrorMps =
      (chordSpeedMps * Math.cos(noiseAngleRad)) / chordPerArc -
      speedMps -
      this.estimateInterpolationErrorMps(speedTimeS, intervalS);
    const acrossErrorMps = clampValue(chordSpeedMps * Math.sin(headingErrorRad), -2 * maxErrorMps, 2 * maxErrorMps);
    this.speedLag.addError(clampMagnitude(alongErrorMps, maxErrorMps), this.computeSlope('speedMps', speedTimeS));
    this.headingLag.addError(acrossErrorMps, turnRateRadPerSec * speedMps);
    const excessTurnRad = Math.max(0, Math.abs(turnRateRadPerSec * intervalS) - MAX_CHORD_TURN_RAD || 0);
    const errorMps = Math.abs(alongErrorMps) - (speedMps * excessTurnRad) / 2;
    if (errorMps >= 0) this.addChordError(errorMps * intervalS);
  }

  /** Without reported speeds, noise is the second difference of three chords, beyond what riding explains. */
  private compareChords({ chordSpeedMps, intervalS, next }: Observation): void {
    if (next === null || next.next === null || chordSpeedMps < MIN_SPEED_MPS) return;
    const differenceM = Math.abs(chordSpeedMps - 2 * next.chordSpeedMps + next.next.chordSpeedMps) * intervalS;
    this.addChordError(Math.max(0.2, (differenceM - 2 * intervalS ** 3) / 2.2));
  }

  private addChordError(errorM: number): void {
    this.chordCount = Math.min(NOISE_CHORD_COUNT, this.chordCount + 1);
    const clippedM = Math.min(errorM, MAX_ERROR_RATIO * this.rmsErrorM + 0.2);
    this.rmsErrorM = Math.sqrt(this.rmsErrorM ** 2 + (clippedM ** 2 - this.rmsErrorM ** 2) / this.chordCount);
  }
}

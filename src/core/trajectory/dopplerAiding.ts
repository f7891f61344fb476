import { wrapAngleRad } from '../lean/vector';
import { clampValue } from '../runtime/clampValue';
import { MIN_MOVING_SPEED_MPS, type Calibration } from './calibrator';
import type { Observation } from './observations';
import { ACCELERATION, HEADING, SPEED, TURN_RATE, type TrajectoryModel } from './trajectoryModel';

/** Consecutive velocity errors are correlated, and the filter treats them as independent. */
const CORRELATION_FACTOR = 1.3;
/** Velocity noise is proportional to the speed within this range. */
const NOISE_SPEED_RANGE_MPS = [2, 15] as const;
/** The antenna's own sideways movement as a bike rolls. */
const SIDEWAYS_SIGMA_MPS = 0.2;
const MIN_HEADING_SPEED_MPS = 1;
/** Per second of a chord, how far the velocity at its middle differs from its mean. */
const CHORD_ERROR = { speedMps2: 1, headingRadPerSec: 0.05 } as const;
/** A squared innovation over its variance. Above it, either the prediction or the fix is wrong. */
const MAX_CONSISTENT_RATIO = 16;
/** No tire gives more, so a larger change between two fixes is an outlier. */
const MAX_ACCELERATION_MPS2 = 16;
/** A noisier receiver does not measure the same speed twice. */
const MAX_REPEATABLE_SIGMA_MPS = 1;
const MIN_HEADING_OUTLIER_RAD = 0.3;

function computeVelocitySigmaMps({ velocitySigmaMps }: Calibration, speedMps: number): number {
  return (
    (CORRELATION_FACTOR * velocitySigmaMps * clampValue(speedMps, ...NOISE_SPEED_RANGE_MPS)) / NOISE_SPEED_RANGE_MPS[1]
  );
}

/** True when the positions confirm the predicted heading, and no turn explains the reported one. */
function contradictsChord(observation: Observation, innovationRad: number, calibration: Calibration): boolean {
  const { headingRad, chordHeadingRad, speedMps, intervalS } = observation;
  const errorRad = wrapAngleRad(headingRad - chordHeadingRad);
  const nextErrorRad = wrapAngleRad(headingRad - (observation.next?.chordHeadingRad ?? NaN));
  const excessRad = Math.min(Math.abs(errorRad), nextErrorRad * Math.sign(errorRad)) - MIN_HEADING_OUTLIER_RAD;
  const maxTurnRad = (MAX_ACCELERATION_MPS2 * Math.abs(calibration.headingLagMs / 1000 - intervalS / 2)) / speedMps;
  return (
    excessRad > maxTurnRad && excessRad > Math.abs(errorRad - innovationRad) + (3 * calibration.chordSigmaM) / speedMps
  );
}

/**
 * Applies speeds and headings, each measured `offsetS` after the model's row. For a fix without one, it applies that of
 * the chord. A single outlier is skipped; after a second one, the prediction is treated as wrong.
 */
export class DopplerAiding {
  /** NaN until the first one. */
  measuredSpeedMps = NaN;
  private wasSpeedSkipped = false;
  private wasHeadingSkipped = false;

  applySpeed(model: TrajectoryModel, observation: Observation, offsetS: number, calibration: Calibration): void {
    const { kalman, rates } = model;
    const { intervalS } = observation;
    const isChord = Number.isNaN(observation.speedMps);
    const speedMps = isChord ? observation.chordSpeedMps : observation.speedMps;
    if (Number.isNaN(speedMps)) return;
    const sigmaMps = isChord
      ? (2 * calibration.chordSigmaM) / intervalS + CHORD_ERROR.speedMps2 * intervalS
      : computeVelocitySigmaMps(calibration, speedMps);
    const innovationMps = speedMps - kalman.state[SPEED] - rates.acceleration.value * offsetS;
    const ratio = innovationMps ** 2 / (kalman.getVariance(SPEED) + sigmaMps ** 2);
    // Some phones repeat the previous speed when they have no new one.
    const isRepeated = speedMps === this.measuredSpeedMps && speedMps > MIN_MOVING_SPEED_MPS;
    if (isRepeated && (sigmaMps > MAX_REPEATABLE_SIGMA_MPS || (ratio > 1 && rates.acceleration.isSensed))) return;
    const isImpossible =
      Math.abs(speedMps - this.measuredSpeedMps) > MAX_ACCELERATION_MPS2 * intervalS &&
      (isChord || Math.abs(speedMps - observation.chordSpeedMps) > Math.abs(innovationMps) / 2);
    // One wrong position makes two chords wrong.
    this.wasSpeedSkipped =
      ratio > MAX_CONSISTENT_RATIO && isImpossible && (!this.wasSpeedSkipped || (isChord && innovationMps > 0));
    if (this.wasSpeedSkipped) return;
    this.measuredSpeedMps = speedMps;
    if (!isChord && speedMps > MIN_MOVING_SPEED_MPS) model.adaptRateNoise('acceleration', ratio);
    if (ratio > MAX_CONSISTENT_RATIO / 2)
      observation.addedNoise.accelerationMps2 = (2 * Math.abs(innovationMps)) / intervalS || 0;
    if (ratio > MAX_CONSISTENT_RATIO) {
      kalman.addProcessNoise(SPEED, innovationMps, 1);
      model.addPositionNoise(innovationMps / 2);
    }
    kalman.jacobian[SPEED] = 1;
    kalman.jacobian[ACCELERATION] = offsetS;
    kalman.applyMeasurement(innovationMps, sigmaMps ** 2);
  }

  applyHeading(model: TrajectoryModel, observation: Observation, offsetS: number, calibration: Calibration): void {
    const { kalman, rates } = model;
    const { intervalS } = observation;
    const isChord = Number.isNaN(observation.headingRad);
    const speedMps = isChord || Number.isNaN(observation.speedMps) ? observation.chordSpeedMps : observation.speedMps;
    if (!(speedMps > MIN_HEADING_SPEED_MPS) || (isChord && this.wasSpeedSkipped)) return;
    const sigmaRad = isChord
      ? (2 * calibration.chordSigmaM) / intervalS / speedMps + CHORD_ERROR.headingRadPerSec * intervalS
      : Math.hypot(computeVelocitySigmaMps(calibration, speedMps), SIDEWAYS_SIGMA_MPS) / speedMps;
    const headingRad = isChord ? observation.chordHeadingRad : observation.headingRad;
    const innovationRad = wrapAngleRad(headingRad - kalman.state[HEADING] - rates.turn.value * offsetS);
    const ratio = innovationRad ** 2 / (kalman.getVariance(HEADING) + sigmaRad ** 2);
    const isInconsistent = ratio > MAX_CONSISTENT_RATIO;
    const contradictsGyroscope =
      rates.turn.isSensed && isInconsistent && Math.abs(innovationRad) > MIN_HEADING_OUTLIER_RAD;
    if (speedMps > 2 * MIN_MOVING_SPEED_MPS) model.adaptRateNoise('turn', ratio);
    this.wasHeadingSkipped = contradictsGyroscope && !this.wasHeadingSkipped;
    if (this.wasHeadingSkipped) return;
    if (!isChord && !rates.turn.isSensed) model.maneuverM += speedMps * Math.abs(innovationRad) * (intervalS || 0);
    if (ratio > MAX_CONSISTENT_RATIO / 2)
      observation.addedNoise.turnMps2 = (2 * speedMps * Math.abs(innovationRad)) / intervalS || 0;
    if (isInconsistent) {
      kalman.addProcessNoise(HEADING, innovationRad / 2, 1);
      model.addPositionNoise(speedMps * innovationRad);
    }
    if (contradictsChord(observation, innovationRad, calibration)) return;
    kalman.jacobian[HEADING] = 1;
    kalman.jacobian[TURN_RATE] = offsetS;
    kalman.applyMeasurement(innovationRad, sigmaRad ** 2);
  }
}

import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import type { Calibration } from './calibrator';
import type { Observation } from './observations';
import { DRIFT, EAST, HEADING, NORTH, SCATTER, SPEED, type TrajectoryModel } from './trajectoryModel';

/** Measured on phones. */
const TIME_CONSTANT_S = { drift: 70, scatter: 2 } as const;
/** Rounding in a file. */
const WHITE_NOISE_SIGMA_M = 0.1;
/** A position is an outlier beyond both limits. The ratio is the squared innovation over its variance. */
const OUTLIER = { minRatio: 36, minDistanceM: 10 } as const;
/** From this ratio, an accepted position can be an offset too small to reject, so the position is uncertain by it. */
const SUSPECT = { minRatio: 14, minDistanceM: 6, maxDistanceM: 60, sigmaPerDistance: 1 / 3 } as const;
/** An offset is rejected for at most this long. Multipath does not reach `maxDistanceM`: the phone was moved. */
const REJECTION = { timeoutMs: 25_000, maxDistanceM: 300, minSpeedMps: 1 } as const;

/** Applies positions, and rejects offsets that the velocities and the motion sensors contradict. */
export class PositionAiding {
  private decayedMs = -Infinity;
  private acceptedMs = -Infinity;
  /** The start of the current run of consistent positions. */
  private acquiredMs = NaN;
  /** The first position after the latest dropout, and the largest offset that its prediction could not have shown. */
  private reacquisition: (Pick<Observation, 'timeMs' | 'addedNoise'> & { hiddenOffsetM: number }) | null = null;

  /** The position was measured `offsetS` after the model's row. */
  applyPosition(model: TrajectoryModel, observation: Observation, offsetS: number, calibration: Calibration): void {
    const { kalman } = model;
    const { timeMs, networkErrorM, addedNoise } = observation;
    const intervalS = (timeMs - this.decayedMs) / 1000;
    const noiseVariance = WHITE_NOISE_SIGMA_M ** 2 + networkErrorM ** 2;
    let [ratio, squaredDistanceM2] = [0, 0];
    this.decayedMs = timeMs;
    for (let axis = EAST; axis <= NORTH; axis++) {
      kalman.decayState(DRIFT + axis, Math.exp(-intervalS / TIME_CONSTANT_S.drift), calibration.driftSigmaM);
      kalman.decayState(SCATTER + axis, Math.exp(-intervalS / TIME_CONSTANT_S.scatter), calibration.scatterSigmaM);
      const squareM2 = linearizePosition(model, observation, axis, offsetS) ** 2;
      squaredDistanceM2 += squareM2;
      ratio += squareM2 / (kalman.consumeJacobian() + noiseVariance);
    }
    const distanceM = Math.sqrt(squaredDistanceM2);
    const unexplainedM = distanceM - 1.5 * model.maneuverM;
    model.maneuverM /= 2;
    const isOutlier = ratio > OUTLIER.minRatio && unexplainedM > OUTLIER.minDistanceM;
    const { reacquisition } = this;
    if (
      isOutlier &&
      reacquisition !== null &&
      timeMs - reacquisition.timeMs <= REJECTION.timeoutMs &&
      distanceM < reacquisition.hiddenOffsetM
    ) {
      // This step can be the end of an offset that began in the dropout, so the positions on both sides are uncertain.
      addedNoise.driftM = reacquisition.addedNoise.driftM = distanceM * SUSPECT.sigmaPerDistance;
    } else if (isOutlier || intervalS === Infinity) {
      if (timeMs - this.acceptedMs <= this.getTimeoutMs(model, distanceM, intervalS)) return;
      model.addPositionNoise(10 * distanceM);
      this.acquiredMs = timeMs;
    } else if (ratio > SUSPECT.minRatio) {
      model.addPositionNoise(distanceM * SUSPECT.sigmaPerDistance);
      if (unexplainedM > SUSPECT.minDistanceM && distanceM < SUSPECT.maxDistanceM)
        addedNoise.driftM = distanceM * SUSPECT.sigmaPerDistance;
    }
    for (let axis = EAST; axis <= NORTH; axis++) kalman.addProcessNoise(DRIFT + axis, addedNoise.driftM, 1);
    this.acceptedMs = timeMs;
    if (intervalS * 1000 > MAX_FIX_GAP_MS && intervalS < Infinity)
      this.reacquisition = { timeMs, addedNoise, hiddenOffsetM: distanceM * Math.sqrt(SUSPECT.minRatio / ratio) };
    for (let axis = EAST; axis <= NORTH; axis++)
      kalman.applyMeasurement(linearizePosition(model, observation, axis, offsetS), noiseVariance);
  }

  /** No longer than the positions were consistent before, because those can be the wrong ones. */
  private getTimeoutMs({ kalman, rates }: TrajectoryModel, distanceM: number, intervalS: number): number {
    if (kalman.state[SPEED] < REJECTION.minSpeedMps) return 0;
    const consistentMs = this.acceptedMs - this.acquiredMs;
    if (distanceM > REJECTION.maxDistanceM) return Math.min(consistentMs, MAX_FIX_GAP_MS);
    // Without a gyroscope, a dropout can hide any turn.
    return intervalS * 1000 > MAX_FIX_GAP_MS && !rates.turn.isSensed ? 0 : Math.min(consistentMs, REJECTION.timeoutMs);
  }
}

/** Writes the derivatives of one coordinate of a fix, and returns its innovation. */
function linearizePosition(
  { kalman }: TrajectoryModel,
  { eastM, northM }: Observation,
  axis: number,
  offsetS: number,
): number {
  const { state, jacobian } = kalman;
  const angleRad = state[HEADING] + (axis === EAST ? 0 : Math.PI / 2);
  jacobian[axis] = jacobian[DRIFT + axis] = jacobian[SCATTER + axis] = 1;
  jacobian[SPEED] = offsetS * Math.sin(angleRad);
  jacobian[HEADING] = offsetS * Math.cos(angleRad) * state[SPEED];
  const predictedM = state[axis] + state[DRIFT + axis] + state[SCATTER + axis] + jacobian[SPEED] * state[SPEED];
  return (axis === EAST ? eastM : northM) - predictedM;
}

/** A straight line on which the vehicle is, to within `sigmaM`. */
export interface LineMeasurement {
  eastM: number;
  northM: number;
  headingRad: number;
  sigmaM: number;
}

export function applyLine({ kalman }: TrajectoryModel, { eastM, northM, headingRad, sigmaM }: LineMeasurement): void {
  const { state, jacobian } = kalman;
  jacobian[EAST] = Math.cos(headingRad);
  jacobian[NORTH] = -Math.sin(headingRad);
  kalman.applyMeasurement(
    (eastM - state[EAST]) * jacobian[EAST] + (northM - state[NORTH]) * jacobian[NORTH],
    sigmaM ** 2,
  );
}

import { clampValue } from '../runtime/clampValue';
import type { MotionSample, ScreenRotationDeg, Vector3 } from '../telemetry/motion';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../telemetry/units';
import type { LeanZero } from '../vehicles/vehicles';
import { isValidMotionSample } from './motionAverager';
import {
  addScaled,
  computeCross,
  computeDot,
  computeLowPassWeight,
  computeNorm,
  interpolateVector,
  normalizeVector,
  projectOntoPlane,
  scaleVector,
  ZERO_VECTOR,
} from './vector';

export const ZERO_HOLD_MS = 1000;

const MAX_RATE_RAD_PER_SEC = 5 * RAD_PER_DEG;
/** Attenuates an idling engine (20 Hz and up) about 20 times, and passes the movement of a hand. */
const RATE_TIME_CONSTANT_S = 0.15;
/** Further than this from 1 g, the accelerometer's mean is not gravity. */
const MAX_GRAVITY_ERROR_G = 0.2;
/** Sine of 30°. When a side or the top of the display points down more steeply, its rotation is locked. */
const MAX_SCREEN_DIP_SINE = 0.5;

const SCREEN_RIGHT: Record<ScreenRotationDeg, Vector3> = {
  0: [1, 0, 0],
  90: [0, -1, 0],
  180: [-1, 0, 0],
  270: [0, 1, 0],
};
const INTO_SCREEN: Vector3 = [0, 0, -1];

export type ZeroRefusal = 'moving' | 'noSensorData';

/** Assumes, until riding shows otherwise, that the screen faces the rider. `upDirection` must not have length 0. */
export function buildLeanZero(upDirection: Vector3, screenRotationDeg: ScreenRotationDeg): LeanZero {
  const up = normalizeVector(upDirection);
  const screenRight = SCREEN_RIGHT[screenRotationDeg];
  const rollSine = clampValue(-computeDot(up, screenRight), -1, 1);
  const topDipSine = computeDot(up, computeCross(INTO_SCREEN, screenRight));
  const isRotationLocked = Math.max(Math.abs(rollSine), topDipSine) > MAX_SCREEN_DIP_SINE;
  const forward = isRotationLocked ? projectOntoPlane(INTO_SCREEN, up) : computeCross(up, screenRight);
  return {
    up,
    forward: normalizeVector(forward),
    isForwardLearned: false,
    leanZeroOffsetDeg: Math.asin(rollSine) / RAD_PER_DEG,
  };
}

function isRotating(samples: readonly MotionSample[]): boolean {
  let rateRadPerSec = ZERO_VECTOR;
  return samples.slice(1).some(({ sensorTimeMs, gyroRadPerSec }, previousIndex) => {
    const intervalS = Math.max(0, sensorTimeMs - samples[previousIndex].sensorTimeMs) / 1000;
    const weight = computeLowPassWeight(intervalS, RATE_TIME_CONSTANT_S);
    rateRadPerSec = interpolateVector(rateRadPerSec, gyroRadPerSec, weight);
    return computeNorm(rateRadPerSec) >= MAX_RATE_RAD_PER_SEC;
  });
}

/** A Hann window, so that an incomplete cycle of vibration at either end does not shift the mean. */
function computeMeanAccelMps2(samples: readonly MotionSample[]): Vector3 {
  const weightedSum = samples.reduce(
    (sum, { accelMps2 }, index) => addScaled(sum, accelMps2, Math.sin((Math.PI * (index + 0.5)) / samples.length) ** 2),
    ZERO_VECTOR,
  );
  return scaleVector(weightedSum, 2 / samples.length);
}

/** Computes the zero from the samples of one long-press. */
export function measureLeanZero(
  holdSamples: readonly MotionSample[],
  screenRotationDeg: ScreenRotationDeg,
): LeanZero | ZeroRefusal {
  const samples = holdSamples.filter(isValidMotionSample);
  const spanMs = samples.length === 0 ? 0 : samples[samples.length - 1].sensorTimeMs - samples[0].sensorTimeMs;
  if (spanMs < ZERO_HOLD_MS / 2) return 'noSensorData';
  const accelMps2 = computeMeanAccelMps2(samples);
  const isGravity = Math.abs(computeNorm(accelMps2) / GRAVITY_MPS2 - 1) <= MAX_GRAVITY_ERROR_G;
  return isGravity && !isRotating(samples) ? buildLeanZero(accelMps2, screenRotationDeg) : 'moving';
}

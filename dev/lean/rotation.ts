import { addScaled, computeCross, computeDot, scaleVector } from '../../src/core/lean/vector';
import type { MotionSample, Vector3 } from '../../src/core/telemetry/motion';
import { RAD_PER_DEG } from '../../src/core/telemetry/units';

/** The bike's axes in the frame of a phone that lies flat with its top forward, as in the built-in ride. */
export const FLAT_AXES = { right: [1, 0, 0], forward: [0, 1, 0], up: [0, 0, 1] } as const;

/** How a sensor reads `vector` after the sensor is turned about `unitAxis` by the right-hand rule. */
export function rotateFrame(vector: Vector3, unitAxis: Vector3, angleDeg: number): Vector3 {
  const [sine, cosine] = [Math.sin(angleDeg * RAD_PER_DEG), Math.cos(angleDeg * RAD_PER_DEG)];
  const inPlane = addScaled(scaleVector(vector, cosine), computeCross(vector, unitAxis), sine);
  return addScaled(inPlane, unitAxis, computeDot(unitAxis, vector) * (1 - cosine));
}

export function rotateSample(sample: MotionSample, unitAxis: Vector3, angleDeg: number): MotionSample {
  if (angleDeg === 0) return sample;
  return {
    sensorTimeMs: sample.sensorTimeMs,
    accelMps2: rotateFrame(sample.accelMps2, unitAxis, angleDeg),
    gyroRadPerSec: rotateFrame(sample.gyroRadPerSec, unitAxis, angleDeg),
  };
}

import type { Ride } from '../../src/core/formats/ride';
import { addScaled, normalizeVector } from '../../src/core/lean/vector';
import type { MotionSample, Vector3 } from '../../src/core/telemetry/motion';
import { RAD_PER_DEG } from '../../src/core/telemetry/units';
import { createRandom } from '../ride/random';
import { readMotionSample } from '../ride/readMotionSample';
import { rotateFrame, rotateSample } from './rotation';

export const ACCEL_COLUMNS = ['accel_x_mps2', 'accel_y_mps2', 'accel_z_mps2'] as const;
export const GYRO_COLUMNS = ['gyro_x_rad_s', 'gyro_y_rad_s', 'gyro_z_rad_s'] as const;

/** Returns a copy of the ride with each motion sample replaced. */
export function mapMotion(ride: Ride, mapSample: (sample: MotionSample) => MotionSample): Ride {
  const result = { ...ride };
  for (const column of [...ACCEL_COLUMNS, ...GYRO_COLUMNS]) result[column] = ride[column].slice();
  for (let row = 0; row < ride.t_ms.length; row++) {
    const sample = readMotionSample(ride, row);
    if (sample === null) continue;
    const { accelMps2, gyroRadPerSec } = mapSample(sample);
    for (let axis = 0; axis < 3; axis++) {
      result[ACCEL_COLUMNS[axis]][row] = accelMps2[axis];
      result[GYRO_COLUMNS[axis]][row] = gyroRadPerSec[axis];
    }
  }
  return result;
}

/** The same ride from a phone in a random orientation, with ±1°/s of added bias on each axis. */
export function randomizeMount(ride: Ride, up: Vector3, seed: number): { ride: Ride; up: Vector3 } {
  const { drawNormal, drawUniform } = createRandom(seed);
  const axis = normalizeVector([drawNormal(1), drawNormal(1), drawNormal(1)]);
  const angleDeg = 360 * drawUniform();
  const biasSigns: Vector3 = [Math.sign(drawNormal(1)), Math.sign(drawNormal(1)), Math.sign(drawNormal(1))];
  return {
    up: rotateFrame(up, axis, angleDeg),
    ride: mapMotion(ride, (sample) => {
      const rotated = rotateSample(sample, axis, angleDeg);
      return { ...rotated, gyroRadPerSec: addScaled(rotated.gyroRadPerSec, biasSigns, RAD_PER_DEG) };
    }),
  };
}

/** A tone on the gyroscope, with another phase on each axis, as when a mount resonates. */
export function addVibration(sample: MotionSample, frequencyHz: number, amplitudeDegPerSec: number): MotionSample {
  const phaseRad = (2 * Math.PI * frequencyHz * sample.sensorTimeMs) / 1000;
  const tone: Vector3 = [Math.sin(phaseRad), Math.sin(phaseRad + 1), Math.sin(phaseRad + 2)];
  return { ...sample, gyroRadPerSec: addScaled(sample.gyroRadPerSec, tone, amplitudeDegPerSec * RAD_PER_DEG) };
}

export function removeFixes(ride: Ride, isRemoved: (timeMs: number) => boolean = () => true): Ride {
  return { ...ride, latitude_deg: ride.latitude_deg.map((value, row) => (isRemoved(ride.t_ms[row]) ? NaN : value)) };
}

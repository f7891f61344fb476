import { expect, test } from 'vitest';

import { convertIosOrientation, convertMotionReadings } from '../../../src/platform/motion/motionConversion';

const SIN_30 = 0.5;
const COS_30 = Math.sqrt(3) / 2;
const GYRO = { x: 0, y: 0, z: 0.5, timestamp: 1234.56 };

// A portrait phone that faces the rider and leans left turns counterclockwise about z, so its right edge rises.
test.each([
  ['android', { x: SIN_30, y: COS_30, z: 0, timestamp: 1234.555 }],
  ['ios', { x: -SIN_30, y: -COS_30, z: 0, timestamp: 1234.555 }],
])('a 30° left tilt on %s gives specific force in m/s² and an unchanged rate', (os, accel) => {
  expect(convertMotionReadings(os, accel, GYRO)).toEqual({
    sensorTimeMs: 1_234_560,
    accelMps2: [expect.closeTo(4.903), expect.closeTo(8.493), expect.closeTo(0)],
    gyroRadPerSec: [0, 0, 0.5],
  });
});

test('a stale accelerometer reading is not paired with a new gyroscope reading', () => {
  expect(convertMotionReadings('ios', { x: 0, y: -1, z: 0, timestamp: 1230 }, GYRO)).toBeNull();
});

test.each([
  ['UNKNOWN', 0, 0],
  ['PORTRAIT_UP', 1, 0],
  ['PORTRAIT_DOWN', 2, 180],
  ['LANDSCAPE_LEFT', 3, 270],
  ['LANDSCAPE_RIGHT', 4, 90],
])('orientation %s (%i) is a counterclockwise rotation of %i°', (_name, orientation, expectedRotationDeg) => {
  expect(convertIosOrientation(orientation)).toBe(expectedRotationDeg);
});

import { expect, test } from 'vitest';

import { buildLeanZero, measureLeanZero } from '../../../src/core/lean/leanZero';
import { computeAngleRad, computeDot, computeNorm, scaleVector } from '../../../src/core/lean/vector';
import { RAD_PER_DEG } from '../../../src/core/telemetry/units';

function buildHold(getValues) {
  return Array.from({ length: 100 }, (_, index) => ({
    sensorTimeMs: index * 10,
    accelMps2: [0, 0, 9.81],
    gyroRadPerSec: [0, 0, 0],
    ...getValues(index / 100),
  }));
}

test('gravity exactly along any axis gives perpendicular unit axes at every screen rotation', () => {
  const directions = [0, 1, 2].flatMap((axis) => [1, -1].map((sign) => [0, 0, 0].with(axis, sign)));
  for (const direction of directions) {
    for (const rotationDeg of [0, 90, 180, 270]) {
      const zero = measureLeanZero(
        buildHold(() => ({ accelMps2: scaleVector(direction, 9.81) })),
        rotationDeg,
      );
      expect(computeDot(zero.up, direction)).toBeCloseTo(1);
      expect(computeDot(zero.up, zero.forward)).toBeCloseTo(0);
      expect(computeNorm(zero.forward)).toBeCloseTo(1);
      expect(Math.abs(zero.leanZeroOffsetDeg)).toBeLessThanOrEqual(90);
    }
  }
});

test.each([0, 90, 180, 270])('an upright phone faces the rider, with its screen locked at %i°', (rotationDeg) => {
  for (const up of [0, 1].flatMap((axis) => [1, -1].map((sign) => [0, 0, 0.3].with(axis, sign)))) {
    expect(buildLeanZero(up, rotationDeg).forward[2]).toBeLessThan(-0.9);
  }
});

test('accepts an idling engine that shakes the phone at 30°/s and 0.5 g', () => {
  const samples = buildHold((timeS) => {
    const vibration = Math.sin(2 * Math.PI * 19.4 * timeS);
    return { accelMps2: [5 * vibration, 0, 9.81], gyroRadPerSec: [0, 30 * RAD_PER_DEG * vibration, 0] };
  });
  expect(computeAngleRad(measureLeanZero(samples, 0).up, [0, 0, 1])).toBeLessThan(0.01 * RAD_PER_DEG);
});

test('accepts a rate of 4.5°/s', () => {
  expect(
    measureLeanZero(
      buildHold(() => ({ gyroRadPerSec: [0, 0, 4.5 * RAD_PER_DEG] })),
      0,
    ),
  ).toHaveProperty('up');
});

test.each([
  ['a rate of 5.5°/s', () => ({ gyroRadPerSec: [0, 0, 5.5 * RAD_PER_DEG] }), 'moving'],
  ['a brief twist', (timeS) => ({ gyroRadPerSec: [timeS > 0.2 && timeS < 0.3 ? 0.4 : 0, 0, 0] }), 'moving'],
  ['all-zero samples', () => ({ accelMps2: [0, 0, 0] }), 'moving'],
  ['NaN samples', () => ({ accelMps2: [NaN, 0, 0] }), 'noSensorData'],
])('refuses %s', (_, getValues, expectedRefusal) => {
  expect(measureLeanZero(buildHold(getValues), 0)).toBe(expectedRefusal);
});

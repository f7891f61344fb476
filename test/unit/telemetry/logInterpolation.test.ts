import { expect, test } from 'vitest';

import {
  createChannelInterpolator,
  interpolateColumn,
  interpolatePosition,
} from '../../../src/core/telemetry/logInterpolation';

const convertToColumn = (values) => Float64Array.from(values);

test.each([
  [-1, null],
  [0, 10],
  [150, 25],
  [350, 40],
  [400, null],
  [5050, 50],
  [5100, null],
])('a column with a short and a long gap has, at %i ms, the value %j', (timeMs, expectedValue) => {
  const timesMs = convertToColumn([0, 100, 200, 300, 400, 5000]);
  expect(interpolateColumn(timesMs, convertToColumn([10, NaN, NaN, 40, NaN, 50]), timeMs, 1000)).toBe(expectedValue);
});

test('speed follows the fixes at their own times, and the samples where there is no fix', () => {
  const interpolateSpeed = createChannelInterpolator(
    {
      timeMs: convertToColumn([300, 1300, 9000]),
      channels: { speedKmh: convertToColumn([100, 120, 55]) },
      fixes: { timeMs: convertToColumn([0, 1000]), speedKmh: convertToColumn([100, 120]) },
    },
    'speedKmh',
  );
  expect([500, 5000, 9000].map(interpolateSpeed)).toEqual([110, null, 55]);
});

test('positions between 1 Hz fixes follow a curve, also across the antimeridian', () => {
  const radiusDeg = 0.0005;
  const getPoint = (timeMs) => ({
    latitudeDeg: radiusDeg * Math.cos(timeMs / 2500),
    longitudeDeg: ((radiusDeg * (Math.sin(timeMs / 2500) - 0.5) + 360) % 360) - 180,
  });
  const timeMs = convertToColumn([0, 1000, 2000, 3000]);
  const fixes = {
    timeMs,
    latitudeDeg: timeMs.map((fixMs) => getPoint(fixMs).latitudeDeg),
    longitudeDeg: timeMs.map((fixMs) => getPoint(fixMs).longitudeDeg),
  };
  // The chord's midpoint is 2 % of the radius away from the circle.
  for (const field of ['latitudeDeg', 'longitudeDeg']) {
    expect(Math.abs(interpolatePosition(fixes, 1500)[field] - getPoint(1500)[field])).toBeLessThan(0.002 * radiusDeg);
  }
  expect(interpolatePosition(fixes, 4000)).toBeNull();
});

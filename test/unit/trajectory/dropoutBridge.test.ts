import { describe, expect, test } from 'vitest';

import { createLocalProjection, measureDistanceM } from '../../../src/core/telemetry/geodesy';
import { bridgeDropout } from '../../../src/core/trajectory/dropoutBridge';

const { getGeoPoint, getEastM } = createLocalProjection({ latitudeDeg: 47, longitudeDeg: 2 });

/** Northward at 20 m/s. */
const buildFix = (timeMs, eastM = 0) => ({
  timeMs,
  ...getGeoPoint(eastM, timeMs / 50),
  speedKmh: 72,
  headingDeg: 0,
  positionSigmaM: 2,
});
const PREDICTIONS = Array.from({ length: 45 }, (_, index) => buildFix(30 + 100 * index));

test('a dropout is filled with the predictions, and their error is spread up to the next fix', () => {
  const fixes = bridgeDropout(buildFix(0), PREDICTIONS, buildFix(4000, 8));
  expect(fixes.map(({ longitudeDeg }) => Math.round(getEastM(longitudeDeg)))).toEqual([2, 4, 6]);
});

test.each([
  ['one missing fix', buildFix(2000)],
  ['a shortcut that the predictions did not follow', buildFix(4000, 30)],
  ['a dropout that outlasts the predictions', buildFix(12_000)],
])('%s is not bridged', (_name, fix) => {
  expect(bridgeDropout(buildFix(0), PREDICTIONS, fix)).toEqual([]);
});

describe('a corner that the predictions did not follow', () => {
  /** A right turn with a radius of 40 m, at 20 m/s. */
  function buildCornerFix(timeMs, positionSigmaM = 7) {
    const angleRad = timeMs / 2000;
    const position = getGeoPoint(40 * (1 - Math.cos(angleRad)), 40 * Math.sin(angleRad));
    return { timeMs, ...position, speedKmh: 72, headingDeg: (180 * angleRad) / Math.PI, positionSigmaM };
  }

  test('is filled with a spline, whose fixes are marked and less certain', () => {
    const fixes = bridgeDropout(buildCornerFix(0), PREDICTIONS, buildCornerFix(4000));
    expect(fixes).toMatchObject([1000, 2000, 3000].map((timeMs) => ({ timeMs, isInterpolated: true })));
    for (const fix of fixes) {
      expect(measureDistanceM(fix, buildCornerFix(fix.timeMs))).toBeLessThan(2);
      expect(fix.positionSigmaM).toBeGreaterThan(9);
    }
  });

  test.each([
    ['the fixes are much more accurate than a spline', buildCornerFix(4000, 2)],
    ['the speeds contradict the length of the spline', { ...buildCornerFix(4000), ...getGeoPoint(130, 30) }],
  ])('is not bridged when %s', (_name, fix) => {
    expect(bridgeDropout(buildCornerFix(0), PREDICTIONS, fix)).toEqual([]);
  });
});

import { expect, test } from 'vitest';

import { createLocalProjection } from '../../../src/core/telemetry/geodesy';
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

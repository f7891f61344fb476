import { describe, expect, test } from 'vitest';

import { generateFaultyRide, scoreFaultyRide } from '../../../bench/harness/faultyRides';
import { timeLaps } from '../../../src/core/timing/gates/timeLaps';
import { convertToColumns, createOval, generateFixes, placeGate, SPEED_MPS } from './syntheticRide';

const TRACK = createOval(1200);
/** The middle of the back straight. */
const SECTION = { centerM: TRACK.lengthM / 2, lengthM: 180 };

/** Rides one lap per entry of `sectionTimesS`, which is that lap's time through SECTION. */
function listKinds(sectionTimesS, { hasDropout = true, accuracyM = 3, paceFactors = [], offsetsM = [] } = {}) {
  const getLapIndex = (distanceM) => Math.floor(distanceM / TRACK.lengthM);
  const getWeight = (distanceM) =>
    Math.max(0, 1 - (2 * Math.abs((distanceM % TRACK.lengthM) - SECTION.centerM)) / SECTION.lengthM);
  const fixes = generateFixes({
    track: TRACK,
    lapCount: sectionTimesS.length,
    getSpeedMps: (distanceM) =>
      getWeight(distanceM) > 0
        ? SECTION.lengthM / sectionTimesS[getLapIndex(distanceM)]
        : SPEED_MPS * (paceFactors[getLapIndex(distanceM)] ?? 1),
    getErrorM: (distanceM) => [0, getWeight(distanceM) * (offsetsM[getLapIndex(distanceM)] ?? 0)],
  })
    .filter(({ distanceM }) => !hasDropout || getWeight(distanceM) === 0)
    .map((fix) => ({ ...fix, accuracyM }));
  return timeLaps(convertToColumns(fixes), { gate: placeGate() }).laps.map(({ kind }) => kind);
}

describe('in a dropout', () => {
  test.each([[[6, 9]], [[9, 6]], [[6, 9, 9]], [[9, 9, 6]], [[6, 6, 9, 9, 9]]])(
    'a gain of 3 s marks its lap, for section times of %j s',
    (sectionTimesS) => {
      expect(listKinds(sectionTimesS)).toEqual(sectionTimesS.map((timeS) => (timeS === 6 ? 'gpsGap' : 'timed')));
    },
  );

  test('a gain of 1 s is plausible', () => {
    expect(listKinds([9, 8, 9])).toEqual(Array(3).fill('timed'));
  });

  test('a gain in proportion to the rest of the lap is plausible', () => {
    expect(listKinds([9, 6, 9], { paceFactors: [0.7, 1, 0.7] })).toEqual(Array(3).fill('timed'));
  });

  test('a loss in the first lap marks no later lap', () => {
    expect(listKinds([15, 9, 9, 9])).toEqual(Array(4).fill('timed'));
  });
});

describe('a gain of 3 s without a dropout', () => {
  test('counts when precise positions confirm the route', () => {
    expect(listKinds([9, 9, 6], { hasDropout: false })).toEqual(Array(3).fill('timed'));
  });

  test('marks a lap that is 16 m from the line of two others', () => {
    expect(listKinds([9, 9, 6], { hasDropout: false, offsetsM: [8, 8, -8] })).toEqual(['timed', 'timed', 'partial']);
  });

  test('marks a lap of a poor receiver against two other laps, and not against one', () => {
    const options = { hasDropout: false, accuracyM: 7 };
    expect(listKinds([9, 9, 6], options)).toEqual(['timed', 'timed', 'poorGps']);
    expect(listKinds([9, 6], options)).toEqual(['timed', 'timed']);
  });
});

test.each([707, 1875])('a chicane that is cut in a dropout without motion data gives no best, for seed %i', (seed) => {
  const ride = generateFaultyRide(seed);
  expect(ride.description).toMatch(/shortcut 1 .* dropouts at 43\d{3} .* no motion/);
  expect(scoreFaultyRide(ride, [])).toMatchObject({ falseLapCount: 0, timedCount: 2 });
});

test('a cut chicane gives no best when a position offset lengthens the same lap', () => {
  const tracks = [];
  const scores = [11_250, 11_254].map((seed) => scoreFaultyRide(generateFaultyRide(seed), tracks));
  expect(scores.map(({ falseLapCount }) => falseLapCount)).toEqual([0, 0]);
  expect(scores[1].timedCount).toBeGreaterThan(0);
});

import { expect, test } from 'vitest';

import { findPeakLean } from '../../../src/core/lean/peakLean';

/** Each segment is [sampleCount, leanDeg, speedKmh], at 10 Hz. */
function buildLog(...segments) {
  const buildColumn = (getValue) =>
    Float64Array.from(segments.flatMap((segment) => Array(segment[0]).fill(getValue(segment))));
  const leanDeg = buildColumn((segment) => segment[1]);
  return {
    timeMs: leanDeg.map((_, index) => index * 100),
    channels: { leanDeg, speedKmh: buildColumn((segment) => segment[2] ?? 100) },
  };
}

const LEFT_CORNER = [30, -41];
const RIGHT_CORNER = [30, 38];
const STRAIGHT = [30, 0];

test('finds each side within the range', () => {
  const log = buildLog(LEFT_CORNER, RIGHT_CORNER, [30, -50], STRAIGHT);
  expect(findPeakLean(log, 0, 6000)).toEqual({ leftDeg: 41, rightDeg: 38 });
  expect(findPeakLean(log, 6000, 12_000)).toEqual({ leftDeg: 50, rightDeg: null });
});

test('needs lean, but no speed', () => {
  const { timeMs, channels } = buildLog(LEFT_CORNER, STRAIGHT);
  expect(findPeakLean({ timeMs, channels: { leanDeg: channels.leanDeg } }, -500, 6000).leftDeg).toBe(41);
  expect(findPeakLean({ timeMs, channels: {} }, 0, 6000)).toEqual({ leftDeg: null, rightDeg: null });
});

test('counts a lean of 62° once the bike is upright again', () => {
  expect(findPeakLean(buildLog([30, -62], [50, -30], STRAIGHT), 0, 3000).leftDeg).toBe(62);
});

// prettier-ignore
test.each([
  ['a bump', [[2, -60]]],
  ['a fall and the tumble after it', [[5, -62], [3, -70], [10, 55], [5, 0], [40, -58]]],
  ['a fall that stays under the clamp', [[15, -62], [30, -62, 0]]],
  ['a long slide under the clamp', [[30, -66], [10, -55], [30, -66, 0]]],
  ['a tilt in the paddock, between two fixes', [[1, -55, 0], [24, -55, NaN], [1, -55, 0]]],
])('ignores %s, and counts the next corner', (_, segments) => {
  const log = buildLog(LEFT_CORNER, STRAIGHT, ...segments, STRAIGHT, RIGHT_CORNER, STRAIGHT);
  expect(findPeakLean(log, 0, Infinity)).toEqual({ leftDeg: 41, rightDeg: 38 });
});

import { expect, test } from 'vitest';

import { findStartLine } from '../../../src/core/analysis/startLine';

const EASTWARD_FIXES = {
  timeMs: Float64Array.of(0, 1000, 2000, 3000),
  latitudeDeg: Float64Array.of(48, 48, 48, 48),
  longitudeDeg: Float64Array.of(2, 2.001, 2.002, 2.003),
  speedKmh: new Float64Array(4).fill(NaN),
  headingDeg: new Float64Array(4).fill(NaN),
};

test('the start line is where the best lap began, facing the direction of travel', () => {
  const laps = [
    { startMs: 0, durationMs: 1500, kind: 'out' },
    { startMs: 1500, durationMs: 60_000, kind: 'timed' },
  ];
  const startLine = findStartLine(EASTWARD_FIXES, laps);
  expect(startLine.longitudeDeg).toBeCloseTo(2.0015, 6);
  expect(startLine.headingDeg).toBeCloseTo(90);
  expect(findStartLine(EASTWARD_FIXES, laps.slice(0, 1))).toBeNull();
  expect(findStartLine(EASTWARD_FIXES, [{ ...laps[1], startMs: 20_000 }])).toBeNull();
});

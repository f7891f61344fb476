import { expect, test } from 'vitest';

import { timeLaps } from '../../../src/core/timing/gates/timeLaps';
import { createLapSplitter, findBestSectors } from '../../../src/core/timing/paths/sectors';
import { convertToColumns, generateFixes, LAP_MS, OVAL, placeGate } from './syntheticRide';

/** Lap n loses 1 s in the middle of sector n. */
const getSpeedMps = (distanceM) =>
  [1 / 6, 1.5, 2 + 5 / 6].some((lapCount) => Math.abs(distanceM - lapCount * OVAL.lengthM) < 75) ? 25 : 30;
const fixes = convertToColumns(generateFixes({ getSpeedMps }));
const { laps } = timeLaps(fixes, { gate: placeGate() });
const splitLap = createLapSplitter(fixes, laps);

test('sectors locate each loss and add up to the lap, and the optimal lap has none of the losses', () => {
  const sectorTimesMs = laps.map(splitLap);
  sectorTimesMs.forEach((timesMs, lapIndex) => {
    expect(timesMs[0] + timesMs[1] + timesMs[2]).toBe(laps[lapIndex].durationMs);
    timesMs.forEach((timeMs, sectorIndex) =>
      expect(timeMs).toBeCloseTo(LAP_MS / 3 + (sectorIndex === lapIndex ? 1000 : 0), -2),
    );
  });
  expect(findBestSectors(laps, sectorTimesMs).optimalLapMs).toBeCloseTo(LAP_MS, -2);
});

test('an excluded lap gives the optimal lap no sector', () => {
  const countedLaps = laps.map((lap) => ({ ...lap, kind: lap.index === 1 ? 'timed' : 'excluded' }));
  expect(findBestSectors(countedLaps, laps.map(splitLap)).optimalLapMs).toBe(laps[0].durationMs);
});

test('a lap that starts elsewhere, or has no positions, has no sectors', () => {
  expect(splitLap({ ...laps[0], startMs: laps[0].startMs + 5000 })).toBeNull();
  expect(splitLap({ ...laps[0], startMs: 1e6 })).toBeNull();
});

import { expect, test } from 'vitest';

import { createLapTracker } from '../../../src/core/timing/gates/lapTracker';
import { createLiveDelta, getValidPredictionMs } from '../../../src/core/timing/live/liveDelta';
import { createFigureOfEight, createOval, generateFixes, OVAL, placeGate } from './syntheticRide';

/** The delta at each fix of lap 2, which is compared with lap 1. */
function followSecondLap(fixes, gate = placeGate()) {
  const tracker = createLapTracker({ gate });
  const settings = { deltaReference: 'session', selectedLap: null };
  const computeDelta = createLiveDelta({ tracker, getSettings: () => settings, loadReferencePaths: async () => ({}) });
  const sectors = new Set();
  const states = fixes.flatMap((fix) => {
    const point = tracker.pushFix(fix);
    if (point === null) return [];
    const state = computeDelta(point);
    if (state.lastSector !== null) sectors.add(state.lastSector);
    return tracker.getTiming().runningLap?.index === 2 ? [state] : [];
  });
  return {
    computeDelta,
    latestPoint: tracker.history.listPoints(0).at(-1),
    states,
    sectors: [...sectors],
    deltasMs: states.map(({ deltaMs }) => deltaMs),
    laps: tracker.getTiming().laps,
  };
}

const findLargestStep = (values) => Math.max(...values.slice(1).map((value, index) => Math.abs(value - values[index])));

test.each([100, 1000])(
  'with a fix every %i ms, the prediction follows a loss in the last 5 s to the line',
  (intervalMs) => {
    const getSpeedMps = (distanceM) => (distanceM > 2 * OVAL.lengthM - 135 ? 27 : 30);
    const { states, laps } = followSecondLap(generateFixes({ lapCount: 2, intervalMs, getSpeedMps }));
    const predictionsMs = states.slice(-4).map(({ predictedLapMs }) => predictedLapMs);
    expect(laps[1].durationMs - laps[0].durationMs).toBeCloseTo(500, -1);
    expect(new Set(predictionsMs).size).toBe(4);
    expect(Math.abs(predictionsMs[3] - laps[1].durationMs)).toBeLessThan(15);
  },
);

test.each([100, 1000])('with a fix every %i ms, the delta stays continuous on a figure of eight', (intervalMs) => {
  const track = createFigureOfEight();
  const getErrorM = (_distanceM, timeMs) => [0, 2 * Math.sin(timeMs / 13_000)];
  const { deltasMs } = followSecondLap(generateFixes({ track, intervalMs, getErrorM }), placeGate(0, 200, 270));
  expect(deltasMs).not.toContain(null);
  expect(findLargestStep(deltasMs)).toBeLessThan(0.15 * intervalMs);
});

test.each([100, 1000])(
  'with a fix every %i ms, 8 m of drift does not move the match to a hairpin’s other leg',
  (intervalMs) => {
    const track = createOval(300, 7.5);
    const getErrorM = (distanceM) => [0, Math.max(0, Math.min(8, (distanceM - track.lengthM) / 10))];
    const { deltasMs } = followSecondLap(generateFixes({ track, intervalMs, getErrorM, getSpeedMps: () => 10 }));
    expect(deltasMs).not.toContain(null);
    expect(findLargestStep(deltasMs)).toBeLessThan(0.4 * intervalMs);
    // At the apex, the drift is along the track and equivalent to 0.8 s. The other leg is up to 60 s away.
    expect(Math.max(...deltasMs.map(Math.abs))).toBeLessThan(1000);
    expect(Math.abs(deltasMs.at(-1))).toBeLessThan(20);
  },
);

test('the delta is absent off the track, and returns with the rider', () => {
  const getErrorM = (distanceM) => [0, Math.max(0, 60 - Math.abs(distanceM - 1.5 * OVAL.lengthM) / 3)];
  const { deltasMs } = followSecondLap(generateFixes({ getErrorM }));
  expect(deltasMs).toContain(null);
  expect(Math.abs(deltasMs.at(-1) ?? Infinity)).toBeLessThan(20);
});

test.each([100, 1000])('with a fix every %i ms, each sector is timed, and a loss counts in its own', (intervalMs) => {
  const getSpeedMps = (distanceM) => (Math.abs(distanceM - 1.5 * OVAL.lengthM) < 67.5 ? 27 : 30);
  const { sectors, laps } = followSecondLap(generateFixes({ lapCount: 2, intervalMs, getSpeedMps }));
  expect(sectors).toMatchObject(
    [0, 500, 0].map((gapMs, index) => ({ index: index + 1, gapMs: expect.closeTo(gapMs, -1.5), isLast: index === 2 })),
  );
  expect(sectors.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0)).toBe(laps[1].durationMs);
});

test('the two sectors whose boundary is in a GPS gap are not timed', () => {
  const fixes = generateFixes({ lapCount: 2 }).filter(
    ({ distanceM }) => Math.abs(distanceM - (4 / 3) * OVAL.lengthM) > 60,
  );
  expect(followSecondLap(fixes).sectors).toMatchObject([{ index: 3 }]);
});

test('between two fixes, the delta follows the estimated speed', () => {
  const { computeDelta, latestPoint } = followSecondLap(generateFixes({ endM: 1.5 * OVAL.lengthM }));
  const getDeltaMs = (meanSpeedMps) => computeDelta(latestPoint, { durationMs: 1000, meanSpeedMps }).deltaMs;
  expect([27, 30, NaN].map(getDeltaMs)).toEqual([100, 0, 0].map((deltaMs) => expect.closeTo(deltaMs, -1)));
});

test('a prediction below the elapsed time is absent', () => {
  const getPredictionMs = (elapsedMs) => getValidPredictionMs({ predictedLapMs: 75_000 }, elapsedMs);
  expect([74_900, 75_100].map(getPredictionMs)).toEqual([75_000, null]);
});

test('the delta resumes after a GPS gap', () => {
  const { deltasMs } = followSecondLap(generateFixes().filter(({ timeMs }) => timeMs < 48_000 || timeMs > 62_000));
  expect(Math.max(...deltasMs.map((deltaMs) => Math.abs(deltaMs ?? Infinity)))).toBeLessThan(30);
});

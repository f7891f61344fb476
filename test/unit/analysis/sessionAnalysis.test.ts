import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BUILT_IN_CORNERS } from '../../../dev/ride/track';
import { generateRide } from '../../../dev/ride/generateRide';
import { listCornerLosses } from '../../../src/core/analysis/lapComparison';
import { analyzeLap, analyzeSession } from '../../../src/core/analysis/sessionAnalysis';
import { timeLaps } from '../../../src/core/timing/gates/timeLaps';
import { getPlacementAtDistance } from '../../../src/core/timing/paths/lapPath';
import { analyzeLog, buildLog, buildManualLaps, mapFixColumns, RIDE } from './analysisFixtures';

const RIDE_FIX_RATE_HZ = 25;
const log = buildLog();
const analysis = await analyzeLog(log);
const { layout } = analysis;

test('finds each corner of the track, with its direction and its apex', () => {
  expect(layout.corners.map(({ number, direction }) => number + direction[0]).join(' ')).toBe(
    '1r 2r 3l 4r 5r 6l 7r 8r 9r',
  );
  const { getEastM, getNorthM } = layout.path.projection;
  layout.corners.forEach(({ apexIndex }, index) => {
    const { latitudeDeg, longitudeDeg } = RIDE.apexes[index];
    const errorM = Math.hypot(
      layout.eastM[apexIndex] - getEastM(longitudeDeg),
      layout.northM[apexIndex] - getNorthM(latitudeDeg),
    );
    expect(errorM).toBeLessThan(6);
  });
});

test('follows a figure of eight through its crossing', async () => {
  const corners = [
    [300, 150, 50],
    [300, -150, 50],
    [-300, 150, 50],
    [-300, -150, 50],
  ];
  const eight = await analyzeLog(buildLog(generateRide({ corners, lapCount: 2, getCornerPace: () => 1 })));
  expect(eight.layout.corners.map(({ direction }) => direction)).toEqual(['right', 'right', 'left', 'left']);
  for (const { lossMs } of listCornerLosses(eight.laps[0], eight.laps[1])) expect(Math.abs(lossMs)).toBeLessThan(150);
});

test.each([80, 1000])('measures the braking point within 10 m, with a fix every %i ms', async (fixIntervalMs) => {
  const { layout: ownLayout, laps } = await analyzeLog(buildLog(RIDE, fixIntervalMs));
  const { speed_mps: speedsMps, throttle_pct: throttlesPct } = RIDE.ride;
  const startRow = Math.round(laps[0].lap.startMs / 10);
  const apexRow = startRow + Math.round(laps[0].elapsedMs[ownLayout.corners[0].apexIndex] / 10);
  const expectedM = speedsMps
    .subarray(throttlesPct.indexOf(0, startRow), apexRow)
    .filter(Number.isFinite)
    .reduce((sum, speedMps) => sum + speedMps / RIDE_FIX_RATE_HZ, 0);
  expect(Math.abs(laps[0].passes[0].measures.brakingPointM - expectedM)).toBeLessThan(10);
});

test('the throttle pickup ignores a blip and the offset of an OBD throttle sensor', async () => {
  const { lap, elapsedMs } = analysis.laps[0];
  const { apexIndex } = layout.corners[0];
  const pickupMs = lap.startMs + elapsedMs[apexIndex + 5];
  const isOpen = (sincePickupMs) => sincePickupMs < -6000 || Math.abs(sincePickupMs + 4000) < 200 || sincePickupMs >= 0;
  const throttlePct = log.timeMs.map((timeMs) => (isOpen(timeMs - pickupMs) ? 85 : 19));
  const { measures } = analyzeLap(layout, { ...log, channels: { throttlePct } }, lap).passes[0];
  expect(Math.abs(measures.throttlePickupM - 5 * layout.stepM)).toBeLessThan(5);
});

test('wherever another session’s gate is, its lap runs from 0 to its lap time, and the losses add up', () => {
  fc.assert(
    fc.property(fc.nat(Math.floor(layout.path.lengthM)), (gateM) => {
      const gate = { ...getPlacementAtDistance(layout.path, gateM), halfWidthM: 12 };
      const lap = timeLaps(log.fixes, { gate }).laps[2];
      const other = analyzeLap(layout, log, lap);
      const stepsMs = other.elapsedMs.subarray(1).map((pointMs, index) => pointMs - other.elapsedMs[index]);
      expect([other.elapsedMs[0], other.elapsedMs.at(-1)]).toEqual([0, lap.durationMs]);
      expect(stepsMs.every((stepMs) => stepMs > 0 && stepMs < 400)).toBe(true);
      const sumMs = listCornerLosses(other, analysis.laps[0]).reduce((sum, { lossMs }) => sum + lossMs, 0);
      expect(sumMs).toBeCloseTo(lap.durationMs - log.laps[0].durationMs);
    }),
    { numRuns: 40 },
  );
});

test.each([3, 8])('a lap from a gate before turn %i has its losses in the same corners', (turnNumber) => {
  const gateM = layout.corners[turnNumber - 1].segment.startIndex * layout.stepM;
  const { laps } = timeLaps(log.fixes, { gate: { ...getPlacementAtDistance(layout.path, gateM), halfWidthM: 12 } });
  const { passes } = analyzeLap(
    layout,
    log,
    laps.find(({ startMs }) => startMs > log.laps[1].startMs),
  );
  passes.forEach(({ durationMs, measures }, index) => {
    const expectedPass = analysis.laps[index + 1 >= turnNumber ? 1 : 2].passes[index];
    expect(Math.abs(durationMs - expectedPass.durationMs)).toBeLessThan(30);
    expect(measures.minSpeedKmh).toBeCloseTo(expectedPass.measures.minSpeedKmh, 0);
  });
});

test('refuses a lap of another track, of another layout and in the other direction', () => {
  const shortCorners = BUILT_IN_CORNERS.filter((_, index) => index !== 2);
  for (const options of [{ origin: { latitudeDeg: -33.8, longitudeDeg: 150.9 } }, { corners: shortCorners }]) {
    const otherLog = buildLog(generateRide({ lapCount: 1, ...options }));
    expect(analyzeLap(layout, otherLog, otherLog.laps[0])).toBeNull();
  }
  const reversedLog = mapFixColumns(log, (column, name) => (name === 'timeMs' ? column : column.toReversed()));
  expect(analyzeLap(layout, reversedLog, log.laps[1])).toBeNull();
});

test('a manual lap that is half a lap or two laps is neither compared nor the best', async () => {
  const [firstMs, secondMs, , fourthMs] = RIDE.crossingTimesMs;
  const { laps, lapTable } = await analyzeLog(log, buildManualLaps([firstMs, secondMs, fourthMs, fourthMs + 40_000]));
  expect(laps.map(({ lap }) => lap.index)).toEqual([1]);
  expect(lapTable.rows.map(({ isWhole }) => isWhole)).toEqual([true, false, false]);
  expect(lapTable).toMatchObject({ bestLap: { index: 1 }, optimalLapMs: laps[0].lap.durationMs, consistencyMs: null });
});

test('there is no analysis without a closed lap', async () => {
  expect(await analyzeLog(log, [])).toBeNull();
  expect(await analyzeLog(log, buildManualLaps([20_000, 35_000, 47_000, 60_000]))).toBeNull();
  expect(await analyzeLog(mapFixColumns(log, (column) => column.subarray(0, 0)))).toBeNull();
  const parkedLog = mapFixColumns(log, (column, name) => (name === 'timeMs' ? column : column.map(() => column[0])));
  expect(await analyzeLog(parkedLog)).toBeNull();
});

test('any presses and any GPS gap give finite times that never run backward', async () => {
  const pressTimes = fc.uniqueArray(fc.integer({ min: -20, max: 450 }), { maxLength: 8 });
  const gaps = fc.tuple(fc.nat(400), fc.nat(60));
  await fc.assert(
    fc.asyncProperty(fc.option(pressTimes, { freq: 2 }), gaps, async (pressTimesS, [gapStartS, gapLengthS]) => {
      const gappedLog = mapFixColumns(log, (column) =>
        column.filter((_, timeS) => timeS < gapStartS || timeS >= gapStartS + gapLengthS),
      );
      const laps = pressTimesS && buildManualLaps(pressTimesS.toSorted((a, b) => a - b).map((timeS) => 1000 * timeS));
      for (const { elapsedMs, passes, durationMs } of (await analyzeLog(gappedLog, laps ?? log.laps))?.laps ?? []) {
        expect(elapsedMs.every((pointMs, index) => pointMs >= (elapsedMs[index - 1] ?? 0))).toBe(true);
        expect(passes.reduce((sum, pass) => sum + pass.durationMs, 0)).toBeCloseTo(durationMs);
        expect(passes.flatMap(({ measures }) => Object.values(measures ?? {})).filter(Number.isNaN)).toEqual([]);
      }
    }),
    { numRuns: 60 },
  );
});

test('the lap table has each lap’s peaks, the optimal lap and the consistency', () => {
  const { rows, bestLap, optimalLapMs, consistencyMs } = analysis.lapTable;
  const [startRow, endRow] = RIDE.crossingTimesMs.map((timeMs) => timeMs / 10);
  const topSpeedKmh = 3.6 * Math.max(...RIDE.ride.speed_mps.subarray(startRow, endRow).filter(Number.isFinite));
  expect(Math.abs(rows[0].topSpeedKmh - topSpeedKmh)).toBeLessThan(4);
  expect(Math.abs(rows[0].peakLeanDeg - 42)).toBeLessThan(1);
  expect(optimalLapMs).toBeLessThanOrEqual(bestLap.durationMs);
  // Of three values of which one differs by d, the standard deviation is d / √3.
  const totalLossMs = [...RIDE.lossesMs.values()].reduce((sum, lossMs) => sum + lossMs);
  expect(Math.abs(consistencyMs - totalLossMs / Math.sqrt(3))).toBeLessThan(100);
});

test('reports progress and yields after every step', async () => {
  const events = [];
  const clock = { yieldToEventLoop: async () => void events.push('yield') };
  await analyzeSession(log, log.laps, { clock, onProgress: (fraction) => events.push(fraction) });
  expect(events).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((step) => [step / 9, 'yield']));
});

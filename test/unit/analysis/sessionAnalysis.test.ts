import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BUILT_IN_CORNERS } from '../../../dev/ride/track';
import { generateRide } from '../../../dev/ride/generateRide';
import { listTurnLosses } from '../../../src/core/analysis/lapComparison';
import { computeSpreadMs } from '../../../src/core/analysis/lapTable';
import { analyzeSession } from '../../../src/core/analysis/sessionAnalysis';
import { getPlacementAtDistance } from '../../../src/core/timing/paths/lapPath';
import {
  analyzeLap,
  analyzeLog,
  buildLog,
  buildManualLaps,
  mapTrajectory,
  offsetColumn,
  RIDE,
  timeLog,
} from './analysisFixtures';

const RIDE_FIX_RATE_HZ = 25;
const log = buildLog();
const analysis = analyzeLog(log);
const { grid } = analysis;

test('finds each turn of the track, with its direction and its apex', () => {
  expect(grid.turns.map(({ number, direction }) => number + direction[0]).join(' ')).toBe('1r 2r 3l 4r 5r 6l 7r 8r 9r');
  const { getEastM, getNorthM } = grid.path.projection;
  grid.turns.forEach(({ apexIndex }, index) => {
    const { latitudeDeg, longitudeDeg } = RIDE.apexes[index];
    const errorM = Math.hypot(
      grid.eastM[apexIndex] - getEastM(longitudeDeg),
      grid.northM[apexIndex] - getNorthM(latitudeDeg),
    );
    expect(errorM).toBeLessThan(6);
  });
});

test('follows a figure of eight through its crossing', () => {
  const corners = [
    [300, 150, 50],
    [300, -150, 50],
    [-300, 150, 50],
    [-300, -150, 50],
  ];
  const eight = analyzeLog(buildLog(generateRide({ corners, lapCount: 2, getCornerPace: () => 1 })));
  expect(eight.grid.turns.map(({ direction }) => direction)).toEqual(['right', 'right', 'left', 'left']);
  for (const { lossMs } of listTurnLosses(eight.laps[0], eight.laps[1])) expect(Math.abs(lossMs)).toBeLessThan(150);
});

test.each([80, 1000])('measures the braking point within 10 m, with a fix every %i ms', (fixIntervalMs) => {
  const { grid: ownGrid, laps } = analyzeLog(buildLog(RIDE, fixIntervalMs));
  const { speed_mps: speedsMps, throttle_pct: throttlesPct } = RIDE.ride;
  const startRow = Math.round(laps[0].lap.startMs / 10);
  const apexRow = startRow + Math.round(laps[0].elapsedMs[ownGrid.turns[0].apexIndex] / 10);
  const expectedM = speedsMps
    .subarray(throttlesPct.indexOf(0, startRow), apexRow)
    .filter(Number.isFinite)
    .reduce((sum, speedMps) => sum + speedMps / RIDE_FIX_RATE_HZ, 0);
  expect(Math.abs(laps[0].passes[0].measures.braking.onset.distanceM + expectedM)).toBeLessThan(10);
  expect(laps[0].passes[0].measures.braking.peakG).toBeCloseTo(7.5 / 9.81, 1);
});

test('the throttle pickup ignores a blip and the offset of an OBD throttle sensor', () => {
  const { lap, elapsedMs } = analysis.laps[0];
  const { apexIndex } = grid.turns[0];
  const pickupMs = lap.startMs + elapsedMs[apexIndex + 5];
  const isOpen = (sincePickupMs) => sincePickupMs < -6000 || Math.abs(sincePickupMs + 4000) < 200 || sincePickupMs >= 0;
  const throttlePct = log.timeMs.map((timeMs) => (isOpen(timeMs - pickupMs) ? 85 : 19));
  const { measures } = analyzeLap(grid, { ...log, channels: { throttlePct } }, lap).passes[0];
  expect(Math.abs(measures.throttlePickupM - 5 * grid.stepM)).toBeLessThan(5);
});

test('wherever another session’s gate is, its lap runs from 0 to its lap time, and the losses add up', () => {
  fc.assert(
    fc.property(fc.nat(Math.floor(grid.path.lengthM)), (gateM) => {
      const gate = { ...getPlacementAtDistance(grid.path, gateM), halfWidthM: 12 };
      const lap = timeLog(log, gate)[2];
      const other = analyzeLap(grid, log, lap);
      const stepsMs = other.elapsedMs.subarray(1).map((pointMs, index) => pointMs - other.elapsedMs[index]);
      expect([other.elapsedMs[0], other.elapsedMs.at(-1)]).toEqual([0, lap.durationMs]);
      expect(stepsMs.every((stepMs) => stepMs > 0 && stepMs < 400)).toBe(true);
      const sumMs = listTurnLosses(other, analysis.laps[0]).reduce((sum, { lossMs }) => sum + lossMs, 0);
      expect(sumMs).toBeCloseTo(lap.durationMs - log.laps[0].durationMs);
    }),
    { numRuns: 40 },
  );
});

test.each([3, 8])('a lap from a gate before turn %i has its losses in the same turns', (turnNumber) => {
  const gateM = grid.turns[turnNumber - 1].segment.startIndex * grid.stepM;
  const laps = timeLog(log, { ...getPlacementAtDistance(grid.path, gateM), halfWidthM: 12 });
  const { passes } = analyzeLap(
    grid,
    log,
    laps.find(({ startMs }) => startMs > log.laps[1].startMs),
  );
  passes.forEach(({ durationMs, measures }, index) => {
    const expectedPass = analysis.laps[index + 1 >= turnNumber ? 1 : 2].passes[index];
    expect(Math.abs(durationMs - expectedPass.durationMs)).toBeLessThan(30);
    expect(measures.minSpeedKmh).toBeCloseTo(expectedPass.measures.minSpeedKmh, 0);
  });
});

test('refuses a lap of another track, of a shorter variant and in the other direction', () => {
  const shortCorners = BUILT_IN_CORNERS.filter((_, index) => index !== 2);
  for (const options of [{ origin: { latitudeDeg: -33.8, longitudeDeg: 150.9 } }, { corners: shortCorners }]) {
    const otherLog = buildLog(generateRide({ lapCount: 1, ...options }));
    expect(analyzeLap(grid, otherLog, otherLog.laps[0])).toBeNull();
  }
  const reversedLog = mapTrajectory(log, (column, name) => (name === 'timeMs' ? column : column.toReversed()));
  expect(analyzeLap(grid, reversedLog, log.laps[1])).toBeNull();
});

test('sector times are as uncertain as the positions', () => {
  const poorLog = offsetColumn(log, 'positionSigmaM', () => 6);
  expect(analysis.rows[0].sectorUncertaintyMs).toBeLessThan(150);
  expect(analyzeLog(poorLog).rows[0].sectorUncertaintyMs).toBeGreaterThan(300);
});

test('a manual lap that is half a lap or two laps is not compared', () => {
  const [firstMs, secondMs, , fourthMs] = RIDE.crossingTimesMs;
  const { laps, rows } = analyzeLog(log, buildManualLaps([firstMs, secondMs, fourthMs, fourthMs + 40_000]));
  expect(laps.map(({ lap }) => lap.index)).toEqual([1]);
  expect(rows.map(({ sectorTimesMs }) => sectorTimesMs !== null)).toEqual([true, false, false]);
});

test('there is no analysis without a closed lap', () => {
  expect(analyzeLog(log, [])).toBeNull();
  expect(analyzeLog(log, buildManualLaps([20_000, 35_000, 47_000, 60_000]))).toBeNull();
  expect(analyzeLog(mapTrajectory(log, (column) => column.subarray(0, 0)))).toBeNull();
  const parkedLog = mapTrajectory(log, (column, name) => (name === 'timeMs' ? column : column.map(() => column[0])));
  expect(analyzeLog(parkedLog)).toBeNull();
});

test('any presses and any GPS gap give finite times that never run backward', () => {
  const pressTimes = fc.uniqueArray(fc.integer({ min: -20, max: 450 }), { maxLength: 8 });
  const gaps = fc.tuple(fc.nat(400), fc.nat(60));
  fc.assert(
    fc.property(fc.option(pressTimes, { freq: 2 }), gaps, (pressTimesS, [gapStartS, gapLengthS]) => {
      const gappedLog = mapTrajectory(log, (column) =>
        column.filter(
          (_, row) => log.timeMs[row] < 1000 * gapStartS || log.timeMs[row] >= 1000 * (gapStartS + gapLengthS),
        ),
      );
      const laps = pressTimesS && buildManualLaps(pressTimesS.toSorted((a, b) => a - b).map((timeS) => 1000 * timeS));
      for (const { elapsedMs, passes, durationMs } of analyzeLog(gappedLog, laps ?? log.laps)?.laps ?? []) {
        expect(elapsedMs.every((pointMs, index) => pointMs >= (elapsedMs[index - 1] ?? 0))).toBe(true);
        expect(passes.reduce((sum, pass) => sum + pass.durationMs, 0)).toBeCloseTo(durationMs);
        expect(passes.flatMap(({ measures }) => Object.values(measures ?? {})).filter(Number.isNaN)).toEqual([]);
      }
    }),
    { numRuns: 60 },
  );
});

test('the lap table has each lap’s peaks, its sectors and the consistency', () => {
  const { rows, paceLaps } = analysis;
  const consistencyMs = computeSpreadMs(paceLaps.map(({ lap }) => lap.durationMs));
  const [startRow, endRow] = RIDE.crossingTimesMs.map((timeMs) => timeMs / 10);
  const topSpeedKmh = 3.6 * Math.max(...RIDE.ride.speed_mps.subarray(startRow, endRow).filter(Number.isFinite));
  expect(Math.abs(rows[0].topSpeedKmh - topSpeedKmh)).toBeLessThan(4);
  expect(Math.abs(rows[0].peakLeanDeg - 42)).toBeLessThan(1);
  for (const { lap, sectorTimesMs } of rows)
    expect(sectorTimesMs.reduce((sum, sectorMs) => sum + sectorMs)).toBe(lap.durationMs);
  // Of three values of which one differs by d, the standard deviation is d / √3.
  const totalLossMs = [...RIDE.lossesMs[1].values()].reduce((sum, lossMs) => sum + lossMs);
  expect(Math.abs(consistencyMs - totalLossMs / Math.sqrt(3))).toBeLessThan(100);
});

test('yields its progress at least twice for each lap', () => {
  const fractions = [...analyzeSession(log, log.track, log.laps)];
  expect(fractions.length).toBeGreaterThan(2 * log.laps.length);
  expect(fractions).toEqual(fractions.toSorted());
});

test('a point-to-point run has the turns between its gates, and their losses', () => {
  const [gate, finishGate] = [0, 5].map((order) =>
    getPlacementAtDistance(grid.path, grid.turns[order].segment.startIndex * grid.stepM),
  );
  const runAnalysis = analyzeLog(
    { ...log, track: { ...log.track, gate, finishGate } },
    analysis.laps.map(({ lap, elapsedMs }) => ({ ...lap, durationMs: elapsedMs[grid.turns[5].segment.startIndex] })),
  );
  const [fastRun, slowRun] = runAnalysis.laps;
  const lossesMs = listTurnLosses(slowRun, fastRun).map(({ lossMs }) => lossMs);
  expect(lossesMs).toHaveLength(5);
  lossesMs.forEach((lossMs, order) => expect(Math.abs(lossMs - (RIDE.lossesMs[1].get(order) ?? 0))).toBeLessThan(100));
});

import { expect, test } from 'vitest';

import { createHeadlessClock } from '../../../dev/node/headlessSimulator';
import { buildComparisonChart, buildGLeanPlot } from '../../../src/core/analysis/comparisonChart';
import { createComparisonCursor } from '../../../src/core/analysis/comparisonCursor';
import { buildComparisonMap } from '../../../src/core/analysis/comparisonMap';
import {
  compareLaps,
  findReferenceIndex,
  listTurnLosses,
  measureSensors,
} from '../../../src/core/analysis/lapComparison';
import { listMapColorings } from '../../../src/core/analysis/mapColoring';
import { findBestRotationDeg, findNearestIndex, projectLine } from '../../../src/core/graphics/lineProjection';
import { buildChartCursor, buildDistanceChart, findChartIndex } from '../../../src/core/graphics/distanceChart';
import { PALETTE } from '../../../src/core/graphics/palette';
import { analyzeLap, analyzeLog, buildLog, offsetColumn } from './analysisFixtures';

const SIZE = { width: 300, height: 400 };
const log = buildLog();
const {
  grid,
  laps: [fastLap, slowLap],
} = analyzeLog(log);
const slowTurn = grid.turns[1];
const wholeLaps = compareLaps(grid, slowLap, fastLap);

test('the delta ends at the lap difference, or at the loss of the shown turn', () => {
  expect(wholeLaps.deltaMs.at(-1)).toBe(slowLap.lap.durationMs - fastLap.lap.durationMs);
  const turn = grid.turns[6];
  const { deltaMs, range } = compareLaps(grid, slowLap, fastLap, turn);
  expect(deltaMs[turn.segment.startIndex]).toBe(0);
  expect(deltaMs[range.endIndex]).toBeCloseTo(listTurnLosses(slowLap, fastLap)[6].lossMs);
});

test('the chart has a lane for each series that either lap has, in the rider’s unit', () => {
  const carLap = analyzeLap(grid, { ...log, channels: { rpm: log.channels.rpm } }, fastLap.lap);
  const listLanes = (...laps) =>
    buildComparisonChart(compareLaps(grid, ...laps), 'kmh').lanes.map(({ name, lines }) => `${name} ${lines.length}`);
  expect(listLanes(carLap, null)).toEqual(['speedKmh 1', 'rpm 1']);
  expect(listLanes(carLap, slowLap)).toEqual([
    'speedKmh 2',
    'deltaS 1',
    'longitudinalG 1',
    'leanDeg 1',
    'throttlePct 1',
    'rpm 2',
  ]);
  expect(listMapColorings(compareLaps(grid, carLap, null)).map(({ name }) => name)).toEqual(['speed']);
  const fixedRpmLap = analyzeLap(grid, { ...log, channels: { rpm: log.channels.rpm.map(() => 1400) } }, fastLap.lap);
  expect(listLanes(fixedRpmLap, null)).toEqual(['speedKmh 1']);
  const [maxKmh, maxMph] = ['kmh', 'mph'].map((unit) => buildComparisonChart(wholeLaps, unit).lanes[0].maxValue);
  expect(maxKmh / maxMph).toBeCloseTo(1.609);
});

test('a gap in a channel is a gap in its line', () => {
  const rpm = log.channels.rpm.map((value, index) =>
    Math.abs(log.timeMs[index] - fastLap.lap.startMs - 30_000) < 3000 ? NaN : value,
  );
  const comparison = compareLaps(grid, analyzeLap(grid, { ...log, channels: { rpm } }, fastLap.lap), null);
  const lines = buildDistanceChart(buildComparisonChart(comparison, 'kmh'), SIZE).filter(
    ({ kind }) => kind === 'polyline',
  );
  expect(lines.map(({ points }) => points.every(Number.isFinite))).toEqual([true, true, true]);
});

test('the cursor is drawn at the touch position, on the chart and on the map', () => {
  const chart = buildComparisonChart(wholeLaps, 'kmh');
  const [, dot] = buildChartCursor(chart, SIZE, findChartIndex(chart.range, SIZE.width, 123));
  expect(dot.x).toBeCloseTo(123);
  expect(findChartIndex(chart.range, SIZE.width, 9999)).toBe(grid.stepCount);
  const projectedLine = projectLine(grid, wholeLaps.range, SIZE, 30);
  expect(findNearestIndex(projectedLine, { x: projectedLine.x[77], y: projectedLine.y[77] })).toBe(77);
});

test('the map is rotated to fill its view, and never mirrored', () => {
  expect(findBestRotationDeg(grid, 2)).toBe(0);
  const rotationDeg = findBestRotationDeg(grid, 0.5);
  expect(Math.abs(rotationDeg)).toBeGreaterThanOrEqual(75);
  const { x, y } = projectLine(grid, wholeLaps.range, SIZE, rotationDeg);
  // With y downward, a clockwise loop has a positive signed area.
  expect(
    x.subarray(1).reduce((sum, nextX, index) => sum + x[index] * y[index + 1] - nextX * y[index], 0),
  ).toBeGreaterThan(0);
});

test('the map numbers every turn, and colors only the slow ones as a loss', () => {
  const [timeColoring] = listMapColorings(wholeLaps);
  const lostTurns = grid.turns.filter(
    ({ apexIndex }) => timeColoring.ramp.indexOf(timeColoring.getStroke(apexIndex)) > 2,
  );
  expect(lostTurns.map(({ number }) => number)).toEqual([2, 5, 7]);
  const commands = buildComparisonMap(projectLine(grid, wholeLaps.range, SIZE), wholeLaps, timeColoring);
  const labels = commands.filter(({ kind, color }) => kind === 'text' && color === PALETTE.text);
  expect(labels.map(({ text }) => text).join('')).toBe('123456789');
});

test('playback moves both laps through a turn in real time, and stops at its end', () => {
  const clock = createHeadlessClock();
  const comparison = compareLaps(grid, slowLap, fastLap, slowTurn);
  const { range, originIndex } = comparison;
  const cursor = createComparisonCursor(clock, comparison);
  expect(findReferenceIndex(comparison, originIndex)).toBeCloseTo(originIndex);

  cursor.startPlayback();
  clock.advanceBy(slowLap.elapsedMs[slowTurn.arc.endIndex] - slowLap.elapsedMs[range.startIndex]);
  const { index } = cursor.store.getState();
  expect(index).toBeCloseTo(slowTurn.arc.endIndex, 0);
  expect((findReferenceIndex(comparison, index) - index) * grid.stepM).toBeGreaterThan(15);

  clock.advanceBy(20_000);
  expect(cursor.store.getState()).toEqual({ index: range.endIndex, isPlaying: false });
});

test('moving the cursor pauses playback, and playback continues from there', () => {
  const clock = createHeadlessClock();
  const cursor = createComparisonCursor(clock, wholeLaps);
  cursor.startPlayback();
  cursor.moveCursor(200);
  clock.advanceBy(1000);
  expect(cursor.store.getState()).toEqual({ index: 200, isPlaying: false });
  cursor.startPlayback();
  clock.advanceBy(1000);
  expect(cursor.store.getState().index).toBeGreaterThan(205);
});

test('a logger’s lean is not compared with the chassis angle', () => {
  const comparison = compareLaps(grid, slowLap, analyzeLap(grid, { ...log, format: 'csv' }, fastLap.lap));
  expect(comparison.isReferenceLeanOmitted).toBe(true);
  expect(buildComparisonChart(comparison, 'kmh').lanes.find(({ name }) => name === 'leanDeg').lines).toHaveLength(1);
  expect([comparison, wholeLaps].map((each) => buildGLeanPlot(each).series.length)).toEqual([1, 2]);
  expect(measureSensors(comparison.reference, slowTurn).lean).toBeNull();
});

test('a balance angle in an SRT file is not compared with the chassis angle', () => {
  const { leanDeg } = log.channels;
  const lateralG = leanDeg.map((balanceDeg) => Math.tan((balanceDeg * Math.PI) / 180));
  const [chassisLap, ...otherLaps] = [1.1, 1.12, 1].map((ratio) =>
    analyzeLap(
      grid,
      { ...log, channels: { lateralG, leanDeg: leanDeg.map((balanceDeg) => ratio * balanceDeg) } },
      fastLap.lap,
    ),
  );
  expect(otherLaps.map((lap) => compareLaps(grid, chassisLap, lap).isReferenceLeanOmitted)).toEqual([false, true]);
});

test('a turn has its peak lean, the lean at brake release, the time to full lean and the gear', () => {
  const gearLog = { ...log, channels: { ...log.channels, gear: log.timeMs.map(() => 2) } };
  const { lean, gear } = measureSensors(
    compareLaps(grid, analyzeLap(grid, gearLog, fastLap.lap), null).selected,
    grid.turns[0],
  );
  expect(Math.abs(lean.peakDeg - 42)).toBeLessThan(1);
  // On the friction circle, 40 % of the braking leaves 92 % of the lateral acceleration, which is 39°.
  expect(Math.abs(lean.atBrakeReleaseDeg - 39)).toBeLessThan(3);
  // The generator's curvature rises over about 30 m, at about 22 m/s.
  expect(Math.abs(lean.riseMs - 1300)).toBeLessThan(400);
  expect(gear).toBe(2);
});

test('both lines are drawn only when their separation exceeds the position uncertainty', () => {
  const apexMs = slowLap.passes[1].measures.timesMs.apex;
  const wideLog = offsetColumn(
    log,
    'latitudeDeg',
    (timeMs) => (-9 / 111_200) * Math.exp(-(((timeMs - apexMs) / 1500) ** 2)),
  );
  function countBlueLines(lapLog) {
    const comparison = compareLaps(grid, analyzeLap(grid, lapLog, slowLap.lap), fastLap, slowTurn);
    const commands = buildComparisonMap(
      projectLine(grid, comparison.range, SIZE),
      comparison,
      listMapColorings(comparison)[0],
    );
    return commands.filter(({ color, points }) => color === PALETTE.reference && points?.length > 4).length;
  }
  expect([log, wideLog, offsetColumn(wideLog, 'positionSigmaM', () => 5)].map(countBlueLines)).toEqual([0, 1, 0]);
});

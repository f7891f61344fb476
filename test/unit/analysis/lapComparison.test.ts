import { expect, test } from 'vitest';

import { createHeadlessClock } from '../../../dev/node/headlessSimulator';
import { buildComparisonChart } from '../../../src/core/analysis/comparisonChart';
import { createComparisonCursor } from '../../../src/core/analysis/comparisonCursor';
import { buildComparisonMap } from '../../../src/core/analysis/comparisonMap';
import { compareLaps, findReferenceIndex, listCornerLosses } from '../../../src/core/analysis/lapComparison';
import { listMapColorings } from '../../../src/core/analysis/mapColoring';
import { analyzeLap } from '../../../src/core/analysis/sessionAnalysis';
import { buildCourseMap } from '../../../src/core/graphics/courseMap';
import { findBestRotationDeg, findNearestIndex, projectCourse } from '../../../src/core/graphics/courseProjection';
import { buildChartCursor, buildDistanceChart, findChartIndex } from '../../../src/core/graphics/distanceChart';
import { PALETTE } from '../../../src/core/graphics/palette';
import { analyzeLog, buildLog } from './analysisFixtures';

const SIZE = { width: 300, height: 400 };
const log = buildLog();
const {
  layout,
  laps: [fastLap, slowLap],
} = await analyzeLog(log);
const slowCorner = layout.corners[1];
const wholeLaps = compareLaps(layout, slowLap, fastLap);

test('the delta ends at the lap difference, or at the loss of the shown corner', () => {
  expect(wholeLaps.deltaMs.at(-1)).toBe(slowLap.lap.durationMs - fastLap.lap.durationMs);
  const corner = layout.corners[6];
  const { deltaMs, range } = compareLaps(layout, slowLap, fastLap, corner);
  expect(deltaMs[corner.segment.startIndex]).toBe(0);
  expect(deltaMs[range.endIndex]).toBeCloseTo(listCornerLosses(slowLap, fastLap)[6].lossMs);
});

test('the chart has a lane for each series that either lap has, in the rider’s unit', () => {
  const carLap = analyzeLap(layout, { ...log, channels: { rpm: log.channels.rpm } }, fastLap.lap);
  const listLanes = (...laps) =>
    buildComparisonChart(compareLaps(layout, ...laps), 'kmh').lanes.map(({ name, lines }) => `${name} ${lines.length}`);
  expect(listLanes(carLap, null)).toEqual(['speedKmh 1', 'rpm 1']);
  expect(listLanes(carLap, slowLap)).toEqual(['speedKmh 2', 'deltaS 1', 'leanDeg 1', 'throttlePct 1', 'rpm 2']);
  expect(listMapColorings(compareLaps(layout, carLap, null)).map(({ name }) => name)).toEqual(['speed']);
  const fixedRpmLap = analyzeLap(layout, { ...log, channels: { rpm: log.channels.rpm.map(() => 1400) } }, fastLap.lap);
  expect(listLanes(fixedRpmLap, null)).toEqual(['speedKmh 1']);
  const [maxKmh, maxMph] = ['kmh', 'mph'].map((unit) => buildComparisonChart(wholeLaps, unit).lanes[0].maxValue);
  expect(maxKmh / maxMph).toBeCloseTo(1.609);
});

test('a gap in a channel is a gap in its line', () => {
  const rpm = log.channels.rpm.map((value, index) =>
    Math.abs(log.timeMs[index] - fastLap.lap.startMs - 30_000) < 3000 ? NaN : value,
  );
  const comparison = compareLaps(layout, analyzeLap(layout, { ...log, channels: { rpm } }, fastLap.lap), null);
  const lines = buildDistanceChart(buildComparisonChart(comparison, 'kmh'), SIZE).filter(
    ({ kind }) => kind === 'polyline',
  );
  expect(lines.map(({ points }) => points.every(Number.isFinite))).toEqual([true, true, true]);
});

test('the cursor is drawn under the finger, on the chart and on the map', () => {
  const chart = buildComparisonChart(wholeLaps, 'kmh');
  const [, dot] = buildChartCursor(chart, SIZE, findChartIndex(chart.range, SIZE.width, 123));
  expect(dot.x).toBeCloseTo(123);
  expect(findChartIndex(chart.range, SIZE.width, 9999)).toBe(layout.stepCount);
  const course = projectCourse(layout, wholeLaps.range, SIZE, 30);
  expect(findNearestIndex(course, { x: course.x[77], y: course.y[77] })).toBe(77);
});

test('the map is rotated to fill its view, and never mirrored', () => {
  expect(findBestRotationDeg(layout, 2)).toBe(0);
  const rotationDeg = findBestRotationDeg(layout, 0.5);
  expect(Math.abs(rotationDeg)).toBeGreaterThanOrEqual(75);
  const { x, y } = projectCourse(layout, wholeLaps.range, SIZE, rotationDeg);
  // With y downward, a clockwise loop has a positive signed area.
  expect(
    x.subarray(1).reduce((sum, nextX, index) => sum + x[index] * y[index + 1] - nextX * y[index], 0),
  ).toBeGreaterThan(0);
});

test('the map numbers every turn, and colors only the slow ones as a loss', () => {
  const [timeColoring] = listMapColorings(wholeLaps);
  const lostCorners = layout.corners.filter(
    ({ apexIndex }) => timeColoring.ramp.indexOf(timeColoring.getStroke(apexIndex)) > 2,
  );
  expect(lostCorners.map(({ number }) => number)).toEqual([2, 5, 7]);
  const commands = buildCourseMap(
    projectCourse(layout, wholeLaps.range, SIZE),
    buildComparisonMap(wholeLaps, timeColoring),
  );
  const labels = commands.filter(({ kind, color }) => kind === 'text' && color === PALETTE.text);
  expect(labels.map(({ text }) => text).join('')).toBe('123456789');
});

test('playback moves both laps through a corner in real time, and stops at its end', () => {
  const clock = createHeadlessClock();
  const comparison = compareLaps(layout, slowLap, fastLap, slowCorner);
  const { range, originIndex } = comparison;
  const cursor = createComparisonCursor(clock, comparison);
  expect(findReferenceIndex(comparison, originIndex)).toBeCloseTo(originIndex);

  cursor.startPlayback();
  clock.advanceBy(slowLap.elapsedMs[slowCorner.arc.endIndex] - slowLap.elapsedMs[range.startIndex]);
  const { index } = cursor.store.getState();
  expect(index).toBeCloseTo(slowCorner.arc.endIndex, 0);
  expect((findReferenceIndex(comparison, index) - index) * layout.stepM).toBeGreaterThan(15);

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

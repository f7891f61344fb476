import { expect, test } from 'vitest';

import { applyPhoneModel, PHONE_MODELS, scaleLags } from '../../../dev/ride/phoneModel';
import { buildDebrief } from '../../../src/core/analysis/debrief';
import { compareLaps } from '../../../src/core/analysis/lapComparison';
import { describeDifferences, formatTotalLoss } from '../../../src/ui/analysis/debriefText';
import { analyzeLog, buildLog, buildManualLaps, mapFixColumns, RIDE } from './analysisFixtures';

async function debriefLap(log, lapIndex = 2, laps = log.laps) {
  const analysis = await analyzeLog(log, laps);
  return buildDebrief(
    analysis,
    analysis.laps.find(({ lap }) => lap.index === lapIndex),
  );
}

function expectKnownLosses({ findings }) {
  const expectedLosses = [...RIDE.lossesMs].sort((first, second) => second[1] - first[1]);
  expect(findings.map(({ corner }) => corner.number)).toEqual(expectedLosses.map(([cornerIndex]) => cornerIndex + 1));
  findings.forEach(({ lossMs }, index) => expect(Math.abs(lossMs - expectedLosses[index][1])).toBeLessThan(100));
}

function getAmounts({ differences }) {
  return Object.fromEntries(differences.map(({ measure, amount }) => [measure, amount]));
}

test.each([80, 1000])('names the three slow corners within 0.1 s, with a fix every %i ms', async (fixIntervalMs) => {
  const debrief = await debriefLap(buildLog(RIDE, fixIntervalMs));
  expectKnownLosses(debrief);
  // Turn 2 has a radius of 55 m and is ridden at 42°, which is 79 km/h. 14 % of that is 11 km/h.
  const { minSpeedKmh } = getAmounts(debrief.findings.find(({ corner }) => corner.number === 2));
  expect(Math.abs(minSpeedKmh + 11)).toBeLessThan(2);
});

test('early and late LAP presses do not change the losses', async () => {
  const pressErrorsMs = [600, -500, 800, -300];
  const laps = buildManualLaps(RIDE.crossingTimesMs.map((timeMs, index) => timeMs + pressErrorsMs[index]));
  expectKnownLosses(await debriefLap(buildLog(), 2, laps));
});

test('positions alone give the same losses', async () => {
  const log = mapFixColumns(buildLog(), (column, name) => (name === 'speedKmh' ? column.map(() => NaN) : column));
  const debrief = await debriefLap({ ...log, channels: {} });
  expectKnownLosses(debrief);
  expect(debrief.findings.filter((finding) => 'throttlePickupM' in getAmounts(finding))).toEqual([]);
});

test('a lap that differs only by GPS noise has no findings', async () => {
  expect(await debriefLap(buildLog(), 1)).toEqual({ findings: [], hasOtherLaps: true, unmeasuredCorners: [] });
  expect((await debriefLap(buildLog(), 3)).findings).toEqual([]);
});

test.each([1, 2, 3])('a phone’s position drift hides no loss and invents none, with seed %i', async (seed) => {
  const log = buildLog({ ...RIDE, ride: applyPhoneModel(RIDE.ride, scaleLags(PHONE_MODELS.good, 0), seed) });
  expect((await debriefLap(log)).findings.map(({ corner }) => corner.number).sort()).toEqual([2, 5, 7]);
  expect((await debriefLap(log, 1)).findings.map(({ corner }) => corner.number)).toEqual([]);
});

test('a loss within the reported GPS accuracy is omitted', async () => {
  const log = buildLog();
  log.fixes.accuracyM.fill(45);
  expect((await debriefLap(log)).findings).toEqual([]);
});

test('lean is never stated, although the slow lap has less', async () => {
  const analysis = await analyzeLog(buildLog());
  const { selected, reference } = compareLaps(analysis.layout, analysis.laps[1], analysis.laps[0]);
  expect(reference.peakLeansDeg.filter((leanDeg) => Math.abs(leanDeg - 42) > 1)).toEqual([]);
  expect(reference.peakLeansDeg[1] - selected.peakLeansDeg[1]).toBeGreaterThan(5);
  const texts = buildDebrief(analysis, analysis.laps[1]).findings.map(({ differences }) =>
    describeDifferences(differences, 'kmh'),
  );
  expect(texts.join()).toMatch(/slower at the apex/);
  expect(texts.join()).not.toMatch(/lean|°/i);
});

test('an excluded lap is never the best through a corner', async () => {
  const log = buildLog();
  const laps = log.laps.map((lap) => (lap.index === 2 ? lap : { ...lap, kind: 'excluded' }));
  expect(await debriefLap(log, 2, laps)).toMatchObject({ findings: [], hasOtherLaps: false });
});

test('a corner in a GPS gap is left out, and the others keep their losses', async () => {
  const log = buildLog();
  const { layout, laps } = await analyzeLog(log);
  const apexMs = laps[1].lap.startMs + laps[1].elapsedMs[layout.corners[4].apexIndex];
  const isOutsideGap = (_, index) => Math.abs(log.fixes.timeMs[index] - apexMs) > 2000;
  const debrief = await debriefLap(mapFixColumns(log, (column) => column.filter(isOutsideGap)));
  expect(debrief.unmeasuredCorners.map(({ number }) => number)).toEqual([5]);
  expect(debrief.findings.map(({ corner }) => corner.number)).toEqual([2, 7]);
});

test('differences are worded in riding order and in the rider’s units', () => {
  const differences = [
    { measure: 'minSpeedKmh', amount: -6.2 },
    { measure: 'brakingPointM', amount: 18.3 },
  ];
  expect(describeDifferences(differences, 'kmh')).toBe('You braked 18 m earlier and were 6 km/h slower at the apex.');
  expect(describeDifferences([...differences, { measure: 'throttlePickupM', amount: 20 }], 'mph')).toBe(
    'You braked 60 ft earlier, were 4 mph slower at the apex and opened the throttle 66 ft later.',
  );
  expect(formatTotalLoss([{ lossMs: 140 }, { lossMs: 140 }])).toBe('0.2 s');
});

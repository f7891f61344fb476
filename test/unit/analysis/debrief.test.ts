import { expect, test } from 'vitest';

import { generateRideWithLosses } from '../../../dev/ride/knownLosses';
import { buildDebrief, listChangesSince } from '../../../src/core/analysis/debrief';
import {
  describeFinding,
  describeHabit,
  describeHabitChange,
  describeLapGap,
  describeLapLosses,
  describeStrength,
} from '../../../src/core/analysis/debriefText';
import { listDifferences } from '../../../src/core/analysis/differences';
import { sumLossesMs } from '../../../src/core/analysis/findings';
import { listTurnLosses } from '../../../src/core/analysis/lapComparison';
import { runToCompletion } from '../../../src/core/runtime/computation';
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

const METERS_PER_DEG = { latitudeDeg: 111_200, longitudeDeg: 75_700 };
const log = buildLog();
const analysis = analyzeLog(log);

/** Turn 3 loses 0.36 s on three of five laps, and turn 6 loses 0.88 s on one. */
const HABIT_PACES = [[[2, 0.9]], [[2, 0.9]], [[2, 0.9]], [[5, 0.82]], []];
const habitLog = buildLog(
  generateRideWithLosses(
    HABIT_PACES.map((entries) => new Map(entries)),
    7,
  ),
);
const habitAnalysis = analyzeLog(habitLog);

function listFindings(lapLog, laps = lapLog.laps) {
  return [...analyzeLog(lapLog, laps).debrief.findingsByLap.values()];
}

function expectKnownLosses([firstLap, slowLap, thirdLap]) {
  const expectedLosses = [...RIDE.lossesMs[1]].sort((first, second) => second[1] - first[1]);
  expect(slowLap.map(({ turn }) => turn.order)).toEqual(expectedLosses.map(([turnIndex]) => turnIndex));
  slowLap.forEach(({ lossMs }, index) => expect(Math.abs(lossMs - expectedLosses[index][1])).toBeLessThan(100));
  expect(firstLap.length + thirdLap.length).toBe(0);
}

test.each([80, 1000])('names the three slow turns within 0.1 s and no other, with a row every %i ms', (intervalMs) => {
  const findings = listFindings(buildLog(RIDE, intervalMs));
  expectKnownLosses(findings);
  // Turn 2 has a radius of 55 m and is ridden at 42°, which is 79 km/h. 14 % of that is 11 km/h.
  const texts = findings[1].map((finding) => describeFinding(finding, 'kmh'));
  expect(texts[0]).toMatch(/were 1[012] km\/h slower at your slowest point/);
  expect(texts.join()).not.toMatch(/lean|°/i);
});

test('early and late LAP presses do not change the losses', () => {
  const pressErrorsMs = [600, -500, 800, -300];
  expectKnownLosses(
    listFindings(log, buildManualLaps(RIDE.crossingTimesMs.map((timeMs, index) => timeMs + pressErrorsMs[index]))),
  );
});

test('a logger’s lap times in whole seconds do not change the losses', () => {
  const errorsMs = [900, -700, -600];
  const laps = log.laps.map((lap, index) => ({
    ...lap,
    durationMs: lap.durationMs + errorsMs[index],
    uncertaintyMs: null,
  }));
  expectKnownLosses(listFindings(log, laps));
});

test('the part of a gap that no finding explains is stated', () => {
  const describeGap = (lossMs) => describeLapGap({ durationMs: 75_000 }, { durationMs: 71_500 }, [{ lossMs }]);
  expect(describeGap(3300)).toBe('Over the whole lap, you were 3.50 s slower.');
  expect(describeGap(1000)).toMatch(/slower\. Of that, 2\.5 s can’t be traced to a turn\.$/);
});

test.each(['latitudeDeg', 'longitudeDeg'])('a lap that is shifted 5 m in %s has the same time in each turn', (name) => {
  const shiftedLog = offsetColumn(log, name, () => 5 / METERS_PER_DEG[name]);
  const shiftedLap = analyzeLap(analysis.grid, shiftedLog, timeLog(shiftedLog, RIDE.gate)[0]);
  for (const { lossMs } of listTurnLosses(shiftedLap, analysis.laps[0])) expect(Math.abs(lossMs)).toBeLessThan(25);
});

test('a loss within the trajectory’s uncertainty is omitted', () => {
  expect(listFindings(offsetColumn(log, 'positionSigmaM', () => 25)).flat()).toHaveLength(0);
});

test('the steadiest turn is never said to be steadier than the GPS can measure', () => {
  const findRangeMs = (lapLog) => analyzeLog(lapLog).debrief.strengths.at(-1).rangeMs;
  expect(findRangeMs(log)).toBeLessThan(150);
  expect(findRangeMs(offsetColumn(log, 'positionSigmaM', () => 10))).toBeGreaterThan(400);
});

test('an excluded lap is never the reference', () => {
  const laps = log.laps.map((lap) => (lap.index === 2 ? lap : { ...lap, kind: 'excluded' }));
  expect(listFindings(log, laps).flat()).toHaveLength(0);
});

test('a turn in a GPS gap is omitted, and the others keep their losses', () => {
  const apexMs = analysis.laps[1].passes[4].measures.timesMs.apex;
  const isOutsideGap = (_, index) => Math.abs(log.trajectory.timeMs[index] - apexMs) > 2000;
  const [, findings] = listFindings(mapTrajectory(log, (column) => column.filter(isOutsideGap)));
  expect(findings.map(({ turn }) => turn.number)).toEqual([2, 7]);
});

test('a stop between two turns is attributed to neither', () => {
  const { lap, elapsedMs } = analysis.laps[0];
  const stopMs = lap.startMs + elapsedMs[analysis.grid.turns[3].segment.startIndex];
  const stopLog = mapTrajectory(log, (column, name) =>
    name === 'speedKmh'
      ? column.map((speedKmh, row) => (Math.abs(log.timeMs[row] - stopMs) < 1000 ? 5 : speedKmh))
      : column,
  );
  const { passes } = analyzeLap(analysis.grid, stopLog, lap);
  expect(passes.flatMap(({ measures }, order) => (measures ? [] : order))).toEqual([2, 3]);
});

test('the turns that include the pit lane are not measured', () => {
  const [outLap, inLap] = ['out', 'in'].map((kind) => analyzeLap(analysis.grid, log, { ...log.laps[0], kind }));
  expect([outLap, inLap].map(({ passes }) => passes.findIndex(({ measures }) => measures === null))).toEqual([0, 8]);
});

test('a harder deceleration on the straight is not compared with the turn’s braking point', () => {
  const [{ lap, passes }] = analysis.laps;
  const liftMs = passes[0].measures.timesMs.apex - 11_000;
  const liftLog = offsetColumn(log, 'speedKmh', (timeMs) => -50 * Math.max(0, 1 - Math.abs(timeMs - liftMs) / 1000));
  const { measures } = analyzeLap(analysis.grid, liftLog, lap).passes[0];
  expect(passes[0].measures.braking.onset.distanceM - measures.braking.onset.distanceM).toBeGreaterThan(200);
  expect(listDifferences(measures, passes[0].measures).map(({ measure }) => measure)).not.toContain('brakingPointM');
});

test('a slowest point before the apex is not described as the speed at the apex', () => {
  const [{ lap, passes }] = analysis.laps;
  const { entry, apex } = passes[1].measures.timesMs;
  const dipLog = offsetColumn(log, 'speedKmh', (timeMs) => (Math.abs(timeMs - (entry + apex) / 2) < 300 ? -8 : 0));
  const differences = listDifferences(analyzeLap(analysis.grid, dipLog, lap).passes[1].measures, passes[1].measures);
  expect(describeFinding({ differences }, 'kmh')).toMatch(/slower at your slowest point/);
  expect(differences.map(({ measure }) => measure)).not.toContain('apexSpeedKmh');
});

test('the speed at the line is not the speed of arrival at the first turn', () => {
  const [, , { lap, passes }] = analysis.laps;
  const slowLog = offsetColumn(log, 'speedKmh', (timeMs) => (Math.abs(timeMs - lap.startMs) < 400 ? -6 : 0));
  const differences = listDifferences(analyzeLap(analysis.grid, slowLog, lap).passes[0].measures, passes[0].measures);
  expect(describeFinding({ differences }, 'kmh')).toBe('You started the lap 6 km/h slower.');
});

test('a race’s start from behind the line is a loss in no turn', () => {
  const { startMs, durationMs } = log.laps[2];
  const firstLap = { ...log.laps[2], kind: 'standing', startMs: startMs - 2000, durationMs: durationMs + 2000 };
  expect(listFindings(log, [log.laps[0], firstLap])).toEqual([[], []]);
});

test('a jump of the position is not a shorter line that the other laps lose time to', () => {
  const jumpMs = analysis.laps[0].passes[3].measures.timesMs.entry;
  const jumpLog = mapTrajectory(log, (column, name) =>
    name === 'timeMs'
      ? column.subarray(0, -3)
      : column.filter((_, row) => !(log.timeMs[row] > jumpMs && log.timeMs[row - 3] <= jumpMs)),
  );
  const laps = timeLog(jumpLog, RIDE.gate);
  expect(laps[2].durationMs - laps[0].durationMs).toBeCloseTo(600, -2);
  expect(listFindings(jumpLog, laps)[2]).toHaveLength(0);
});

test('a throttle that opens under hard braking is no pickup', () => {
  const [{ lap, passes }] = analysis.laps;
  const { releaseMs } = passes[0].measures.braking;
  const findPickupM = (openMs) => {
    const throttlePct = log.timeMs.map((timeMs) => (timeMs < openMs ? 0 : 50));
    return analyzeLap(analysis.grid, { ...log, channels: { throttlePct } }, lap).passes[0].measures.throttlePickupM;
  };
  expect([releaseMs - 1500, releaseMs + 200].map(findPickupM)).toEqual([null, expect.any(Number)]);
});

test('a loss that recurs is a habit, and a larger single loss is not', () => {
  const { habits, strengths } = habitAnalysis.debrief;
  expect(habits.map(({ turn }) => turn.number)).toEqual([3]);
  expect(describeHabit(habits[0], 'kmh')).toMatch(
    /^You were about [67] km\/h slower at your slowest point on 3 of 5 laps, 0\.[34] s each\.$/,
  );
  expect(strengths[0].turn.number).toBe(3);
  expect(describeStrength(strengths[0])).toMatch(/^Your last 2 fast laps averaged 0\.[34] s faster/);
});

test('one much larger loss is not a part of a habit', () => {
  const [firstLap, ...otherLaps] = habitAnalysis.paceLaps;
  const passes = firstLap.passes.map((pass, order) =>
    order === 2 ? { ...pass, durationMs: pass.durationMs + 3000 } : pass,
  );
  const session = { ...habitAnalysis, paceLaps: [{ ...firstLap, passes }, ...otherLaps] };
  const [habit] = runToCompletion(buildDebrief(session, habitAnalysis.debrief.referenceLaps)).habits;
  expect(describeHabit(habit, 'kmh')).toMatch(/on 2 of 5 laps, 0\.[34] s each/);
});

test('the optimal lap is the best lap without its findings', () => {
  const ownAnalysis = analyzeLog(habitLog, habitLog.laps.slice(2, 4));
  const [findings] = ownAnalysis.debrief.findingsByLap.values();
  expect(ownAnalysis.bestLap.durationMs - ownAnalysis.optimalLapMs).toBe(sumLossesMs(findings));
  expect(describeLapLosses(findings)).toMatch(/^0\.[34] s to find in 1 turn$/);
  expect(analysis.optimalLapMs).toBe(analysis.bestLap.durationMs);
});

test('against another session’s lap, the debrief has both the losses and the gains', () => {
  const { habits, strengths } = runToCompletion(
    buildDebrief(habitAnalysis, [analyzeLap(habitAnalysis.grid, log, log.laps[1])]),
  );
  expect(habits.map(({ turn }) => turn.number)).toEqual([3]);
  expect(strengths[0].turn.number).toBe(2);
  expect(describeStrength(strengths[0])).toMatch(/^You were \d\.\d s faster on all 5 laps\.$/);
});

test('an earlier session’s habit is measured again against the same reference pass', () => {
  const earlierLaps = habitLog.laps.map((lap) => analyzeLap(analysis.grid, habitLog, lap));
  const changes = runToCompletion(listChangesSince(analysis, earlierLaps));
  expect(changes.map((change) => describeHabitChange(change, 'kmh'))).toEqual([
    expect.stringMatching(
      /on 3 of 5 laps last time, and on none of 3 laps now\. On average, the turn takes 0\.2 s less\.$/,
    ),
  ]);
});

test('differences are in riding order and in the rider’s units', () => {
  const differences = [
    { measure: 'apexSpeedKmh', amount: -6.2 },
    { measure: 'brakingPointM', amount: -18.3 },
  ];
  expect(describeFinding({ differences }, 'kmh')).toBe('You braked 18 m earlier and were 6 km/h slower at the apex.');
  expect(describeFinding({ differences: [...differences, { measure: 'throttlePickupM', amount: 20 }] }, 'mph')).toBe(
    'You braked 60 ft earlier, were 4 mph slower at the apex and opened the throttle 66 ft later.',
  );
  expect(describeLapLosses([{ lossMs: 140 }, { lossMs: 140 }])).toBe('0.2 s to find in 2 turns');
});

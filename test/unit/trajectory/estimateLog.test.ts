import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { mapMotion, randomizeMount, removeFixes } from '../../../dev/lean/rideFaults';
import { FLAT_AXES, rotateSample } from '../../../dev/lean/rotation';
import { generateRide } from '../../../dev/ride/generateRide';
import { applyPhoneModel, PHONE_MODELS, scaleLags } from '../../../dev/ride/phoneModel';
import { createRandom } from '../../../dev/ride/random';
import { extractFixColumns, recordRideLog } from '../../../dev/ride/recordRideLog';
import { createErrorMeter } from '../../../dev/ride/trajectoryErrors';
import { runToCompletion } from '../../../src/core/runtime/computation';
import { computeLapUncertaintyMs } from '../../../src/core/telemetry/trajectory';
import { formatLapDuration } from '../../../src/core/timing/lapText';
import { estimateLog } from '../../../src/core/trajectory/estimateLog';
import { hasPoorReception } from '../../../src/core/trajectory/gpsQuality';
import { estimateInParts, splitFixes } from '../../../src/core/trajectory/splitFixes';
import { buildLog, generateFixes } from '../timing/syntheticRide';

const { ride: trueRide, crossingTimesMs } = generateRide({ seed: 4, lapCount: 1 });
const trueFixes = extractFixColumns(trueRide);
const meter = createErrorMeter(trueRide);
const measureErrors = (log) => meter(log, log.trajectory ?? log.fixes);
const runEstimator = (log, gearRatios?) => runToCompletion(estimateLog(log, gearRatios));
const getUncertaintyMs = ({ trajectory }) => computeLapUncertaintyMs(trajectory, ...crossingTimesMs);
const findMaxGapMs = ({ timeMs }) => Math.max(...timeMs.slice(1).map((rowMs, index) => rowMs - timeMs[index]));
const filterFixes = (fixes, isKept) =>
  Object.fromEntries(
    Object.entries(fixes).map(([name, column]) => [name, column.filter((_, index) => isKept(fixes.timeMs[index]))]),
  );
const isBetween = (timeMs, startMs, durationMs) => timeMs >= startMs && timeMs < startMs + durationMs;

const phoneRide = applyPhoneModel(trueRide, PHONE_MODELS.good, 1);
const phoneLog = recordRideLog(phoneRide, FLAT_AXES);
const estimatedLog = runEstimator(phoneLog);

describe('a phone', () => {
  test.each([
    ['good', 0.6, { liveKmh: 4, speedKmh: 0.8, positionM: 2.6 }],
    ['good', 1.4, { liveKmh: 5, speedKmh: 0.8, positionM: 2.6 }],
    ['poor', 1, { liveKmh: 10, speedKmh: 4, positionM: 8 }],
  ])('with %s GPS and %d times its lags, in any mount and without a zero', (modelName, factor, limits) => {
    const ride = applyPhoneModel(trueRide, scaleLags(PHONE_MODELS[modelName], factor), 2);
    const liveLog = recordRideLog(randomizeMount(ride, FLAT_AXES.up, 3).ride);
    const log = runEstimator(liveLog);
    const errors = measureErrors(log);
    expect(measureErrors(liveLog).speedKmh).toBeLessThan(limits.liveKmh);
    expect(errors.speedKmh).toBeLessThan(limits.speedKmh);
    expect(errors.positionM).toBeLessThan(limits.positionM);
    expect(Math.max(...liveLog.channels.speedKmh.slice(5, 25))).toBeLessThan(1);
    expect(hasPoorReception(log)).toBe(modelName === 'poor');
  });

  const { drawNormal } = createRandom(1);
  const motionNames = Object.keys(phoneLog.channels).filter((name) => /^(accel|gyro)/.test(name));
  const absentColumn = phoneLog.fixes.timeMs.map(() => NaN);
  test.each([
    ['no motion data', { channels: {} }],
    [
      'a loose mount',
      { channels: Object.fromEntries(motionNames.map((name) => [name, phoneLog.timeMs.map(() => drawNormal(3))])) },
    ],
    [
      'positions only',
      { channels: {}, fixes: { ...phoneLog.fixes, speedKmh: absentColumn, headingDeg: absentColumn } },
    ],
  ])('with %s is more accurate than its interpolated fixes', (_, patch) => {
    const errors = measureErrors(runEstimator({ ...phoneLog, ...patch }));
    expect(errors.positionM).toBeLessThan(measureErrors(phoneLog).positionM);
    expect(errors.speedKmh).toBeLessThan(
      measureErrors({ timeMs: phoneLog.fixes.timeMs, channels: phoneLog.fixes, fixes: phoneLog.fixes }).speedKmh,
    );
  });

  test('has accelerations, and no internal channel', () => {
    expect(measureErrors(estimatedLog).longitudinalG).toBeLessThan(0.04);
    const row = trueRide.reference_lean_deg.findLastIndex((leanDeg, index) => leanDeg < -40 && index % 10 === 0);
    expect(estimatedLog.channels.lateralG[row / 10]).toBeCloseTo(
      Math.tan((trueRide.reference_lean_deg[row] * Math.PI) / 180),
      1,
    );
    expect(Object.keys(estimatedLog.channels).join()).not.toMatch(/accel|gyro|Flag/);
  });

  test('keeps its positions and its uncertainty when its shared file is estimated again', () => {
    const { positionSigmaM, ...fixes } = estimatedLog.trajectory;
    const log = runEstimator({ ...estimatedLog, fixes });
    expect(log.trajectory.latitudeDeg).toEqual(fixes.latitudeDeg);
    expect(log.trajectory.positionSigmaM[500]).toBeCloseTo(positionSigmaM[500]);
    expect(getUncertaintyMs(log)).toBe(getUncertaintyMs(estimatedLog));
  });
});

describe.each([
  ['a phone', phoneLog],
  ['a 25 Hz receiver', { ...phoneLog, fixes: trueFixes }],
])('the trajectory of %s', (_, log) => {
  test('rejects an offset of 50 m for 10 s', () => {
    const latitudeDeg = log.fixes.latitudeDeg.map(
      (value, index) => value + (isBetween(log.fixes.timeMs[index], 100_000, 10_000) ? 4.5e-4 : 0),
    );
    expect(measureErrors(runEstimator({ ...log, fixes: { ...log.fixes, latitudeDeg } })).positionM).toBeLessThan(2.6);
  });

  test.each([
    [4000, true],
    [30_000, false],
  ])('bridges a dropout of %i ms: %s', (durationMs, isBridged) => {
    const result = runEstimator({
      ...log,
      fixes: filterFixes(log.fixes, (timeMs) => !isBetween(timeMs, 100_000, durationMs)),
    });
    expect(findMaxGapMs(result.trajectory) < 200).toBe(isBridged);
    expect(computeLapUncertaintyMs(result.trajectory, 50_000, 102_500) !== null).toBe(isBridged);
  });
});

test('a 25 Hz receiver keeps its own fixes, and is more certain than a phone', () => {
  const log = runEstimator({ ...phoneLog, fixes: trueFixes });
  for (const name of ['timeMs', 'latitudeDeg', 'speedKmh']) expect(log.trajectory[name]).toEqual(trueFixes[name]);
  expect(getUncertaintyMs(log)).toBeLessThan(getUncertaintyMs(estimatedLog) / 2);
});

test('an exact receiver at 1 Hz keeps its speeds', () => {
  const log = buildLog(generateFixes({ getSpeedMps: (distanceM) => 20 + 4 * Math.sin(distanceM / 60) }));
  const { speedKmh } = runEstimator(log).channels;
  for (let index = 20; index < 150; index++) expect(speedKmh[index]).toBeCloseTo(log.fixes.speedKmh[index], 4);
});

describe('a long log', () => {
  const HOUR_MS = 3_600_000;

  test('is split at its slowest fix into parts of at most 2 hours', () => {
    const timeMs = new Float64Array(1200).map((_, index) => 10_000 * index);
    const speedKmh = timeMs.map((fixMs) => (fixMs === 1.5 * HOUR_MS ? 0 : 100));
    const parts = runToCompletion(splitFixes({ timeMs, speedKmh }));
    expect(parts.map((part) => part.timeMs.at(-1))).toEqual([1.5 * HOUR_MS, timeMs.at(-1)]);
  });

  test.each([
    [8, 100],
    [24, 800],
  ])('of %i hours has a row every %i ms', (hourCount, intervalMs) => {
    const trajectory = { timeMs: new Float64Array(20).map((_, index) => 100 * index) };
    const parts = [{ timeMs: Float64Array.of(0, hourCount * HOUR_MS) }];
    const estimation = estimateInParts(parts, function* () {
      yield 1;
      return trajectory;
    });
    expect(runToCompletion(estimation).timeMs[1]).toBe(intervalMs);
  });

  test('has the same uncertainty after 12 hours as at its start', () => {
    const fixes = Object.fromEntries(
      Object.entries(phoneLog.fixes).map(([name, column]) => [
        name,
        Float64Array.of(...column, ...column.map((value) => value + (name === 'timeMs' ? 12 * HOUR_MS : 0))),
      ]),
    );
    const log = runEstimator({ ...phoneLog, timeMs: fixes.timeMs, channels: {}, fixes });
    const laterTimesMs = crossingTimesMs.map((timeMs) => timeMs + 12 * HOUR_MS);
    expect(computeLapUncertaintyMs(log.trajectory, ...laterTimesMs)).toBeCloseTo(getUncertaintyMs(log), -1);
    expect(getUncertaintyMs(log)).toBeGreaterThan(0);
  });
});

test('a lap is marked from an uncertainty above 0.3 s', () => {
  const texts = [null, 300, 301].map((uncertaintyMs) =>
    formatLapDuration({ kind: 'timed', durationMs: 75_260, uncertaintyMs }),
  );
  expect(texts).toEqual(['1:15.26', '1:15.26', '~1:15.3']);
});

describe('gears', () => {
  const TRUE_RATIOS = [470, 345, 280, 240, 212, 192].map((rpmPerMps) => rpmPerMps / 3.6);

  test.each([[[]], [TRUE_RATIOS.map((ratio) => 1.08 * ratio)]])(
    'are learned from rpm and speed, after the known ratios %j',
    (knownRatios) => {
      const { gearRatios } = runEstimator(phoneLog, knownRatios);
      expect(gearRatios.length).toBeGreaterThanOrEqual(3);
      expect(gearRatios.map((ratio, index) => Math.abs(ratio / TRUE_RATIOS[index] - 1) < 0.02)).not.toContain(false);
    },
  );

  test('need the known ratios in a session that has no launch', () => {
    const log = {
      ...phoneLog,
      channels: {
        rpm: phoneLog.channels.rpm.map((rpm, index) => (phoneLog.channels.speedKmh[index] > 115 ? rpm : NaN)),
      },
    };
    expect(runEstimator(log).channels.gear).toBeUndefined();
    expect(Math.min(...runEstimator(log, TRUE_RATIOS).channels.gear.filter((gear) => gear > 0))).toBe(2);
  });
});

describe('lean after the ride', () => {
  const findMaxErrorDeg = ({ channels }) =>
    Math.max(
      ...channels.leanDeg.map(
        (leanDeg, index) => Math.abs(leanDeg - 1.1 * trueRide.reference_lean_deg[10 * index]) || 0,
      ),
    );

  test('is corrected before the forward axis was found', () => {
    const { ride, up } = randomizeMount(phoneRide, FLAT_AXES.up, 1);
    const liveLog = recordRideLog(ride, { up });
    const [liveDeg, correctedDeg] = [liveLog, runEstimator(liveLog)].map(({ channels }) =>
      findMaxErrorDeg({
        channels: {
          leanDeg: channels.leanDeg.map((leanDeg, index) => (liveLog.channels.leanFlag[index] === 1 ? leanDeg : NaN)),
        },
      }),
    );
    expect(correctedDeg).toBeLessThan(liveDeg - 1);
  });

  test.each([
    ['right', 40],
    ['up', 40],
  ])('is withheld between a slip about the %s axis by %i° and its detection', (axisName, angleDeg) => {
    const ride = mapMotion(phoneRide, (sample) =>
      rotateSample(sample, FLAT_AXES[axisName], sample.sensorTimeMs < 100_000 ? 0 : angleDeg),
    );
    const liveLog = recordRideLog(ride, FLAT_AXES);
    const log = runEstimator(liveLog);
    expect(findMaxErrorDeg(liveLog)).toBeGreaterThan(10);
    expect(findMaxErrorDeg(log)).toBeLessThan(8);
    expect(log.channels.leanDeg.slice(200, 950).filter(Number.isNaN).length).toBeLessThan(75);
  });
});

test('without a fix, the log keeps its channels and has an empty trajectory', () => {
  const log = runEstimator({ ...phoneLog, fixes: extractFixColumns(removeFixes(phoneRide)) });
  expect(log.trajectory.timeMs).toHaveLength(0);
  expect(log.channels.rpm).toBe(phoneLog.channels.rpm);
});

test('any fixes give increasing times, valid values and monotonic progress', () => {
  const step = fc.record({
    intervalMs: fc.constantFrom(1, 40, 40, 100, 300, 1000, 1000, 3000, 25_000),
    northDeg: fc.constantFrom(0, 1e-5, 3e-4, -3e-4, 0.5),
    speedKmh: fc.constantFrom(NaN, 0, 30, 120, 540),
    headingDeg: fc.constantFrom(NaN, 0, 90, 359),
    accuracyM: fc.constantFrom(NaN, 0, 3, 5000),
    count: fc.integer({ min: 1, max: 6 }),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 8 }), (steps) => {
      let [timeMs, latitudeDeg] = [-500, 40];
      const rows = steps
        .flatMap((row) => Array(row.count).fill(row))
        .map((row) => ({
          ...row,
          timeMs: (timeMs += row.intervalMs),
          latitudeDeg: (latitudeDeg += row.northDeg),
          longitudeDeg: 179.9999,
        }));
      const fixes = Object.fromEntries(
        Object.keys(trueFixes).map((name) => [name, Float64Array.from(rows, (row) => row[name])]),
      );
      const computation = estimateLog({ timeMs: fixes.timeMs, channels: {}, fixes });
      let [result, progress] = [computation.next(), 0];
      for (; !result.done && result.value >= progress - 1e-9 && result.value <= 1; result = computation.next())
        progress = result.value;
      const { trajectory } = result.value;
      const isValid = (rowMs, index) =>
        !(
          rowMs <= trajectory.timeMs[index - 1] ||
          trajectory.speedKmh[index] < 0 ||
          trajectory.speedKmh[index] > 540
        ) &&
        Math.abs(trajectory.latitudeDeg[index]) <= 90 &&
        Math.abs(trajectory.longitudeDeg[index]) <= 180;
      expect(trajectory.timeMs.every(isValid)).toBe(true);
    }),
  );
});

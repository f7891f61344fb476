import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { extractLeanInputs, replayLean } from '../../../dev/lean/replayLean';
import { addVibration, mapMotion, randomizeMount, removeFixes } from '../../../dev/lean/rideFaults';
import { FLAT_AXES, rotateFrame, rotateSample } from '../../../dev/lean/rotation';
import { generateRide } from '../../../dev/ride/generateRide';
import { createRandom } from '../../../dev/ride/random';
import { LeanEstimator } from '../../../src/core/lean/leanEstimator';
import { buildLeanZero } from '../../../src/core/lean/leanZero';
import { findPeakLean } from '../../../src/core/lean/peakLean';
import { addScaled, computeAngleRad, scaleVector } from '../../../src/core/lean/vector';
import { clampMagnitude } from '../../../src/core/runtime/clampValue';
import { RAD_PER_DEG } from '../../../src/core/telemetry/units';
import {
  buildManeuver,
  computeRamp,
  createEstimator,
  estimateLean,
  findMaxError,
  ROW_INTERVAL_MS,
  sliceSeconds,
} from './maneuvers';

const trackRide = generateRide({ seed: 3, lapCount: 1 }).ride;
const trackInputs = extractLeanInputs(trackRide);

/** Against chassis roll, above 5 m/s. NaN when lean is absent there. */
function measureTrackRmsDeg(inputs, estimator = createEstimator(), startMs = 0) {
  const leanDeg = replayLean(estimator, inputs);
  let [squareSum, count] = [0, 0];
  inputs.samples.forEach(({ sensorTimeMs }, index) => {
    const row = Math.round(sensorTimeMs / ROW_INTERVAL_MS);
    if (sensorTimeMs < startMs || !(trackRide.speed_mps[row] > 5)) return;
    squareSum += (leanDeg[index] - 1.1 * trackRide.reference_lean_deg[row]) ** 2;
    count++;
  });
  return Math.sqrt(squareSum / count);
}

function mapSamples(mapSample) {
  return { ...trackInputs, samples: trackInputs.samples.map(mapSample) };
}

const getCornerRollDeg = (timeS) => 44 * (computeRamp(timeS, 3, 5) - computeRamp(timeS, 20, 22));
const cornerRide = buildManeuver({ durationS: 30, speedMps: 20, getRollDeg: getCornerRollDeg });

describe('while riding', () => {
  test('holds a long corner, and returns to upright without overshoot', () => {
    const leanDeg = estimateLean(cornerRide);
    expect(findMaxError(sliceSeconds(leanDeg, 7, 20), () => 44)).toBeLessThan(1);
    expect(findMaxError(sliceSeconds(leanDeg, 22), () => 0)).toBeLessThan(1);
  });

  test.each([1, 2, 3])('needs only the up axis of random mount %i, with 1°/s of bias on each axis', (seed) => {
    const { ride, up } = randomizeMount(trackRide, FLAT_AXES.up, seed);
    expect(measureTrackRmsDeg(extractLeanInputs(ride), createEstimator(up))).toBeLessThan(1);
  });

  test.each([
    ['no fix at all', () => false],
    ['30 s outages', ({ timeMs }) => timeMs % 60_000 < 30_000],
  ])('works with %s', (_, isKept) => {
    expect(measureTrackRmsDeg({ ...trackInputs, fixes: trackInputs.fixes.filter(isKept) })).toBeLessThan(1.5);
  });

  test('tolerates vibration that also halves the accelerometer’s mean', () => {
    const inputs = mapSamples((sample) => {
      const vibration = sample.sensorTimeMs < 5000 ? 0 : Math.sin((2 * Math.PI * 31 * sample.sensorTimeMs) / 1000);
      return {
        ...sample,
        accelMps2: addScaled(scaleVector(sample.accelMps2, vibration === 0 ? 1 : 0.45), [9, 9, 20], vibration),
        gyroRadPerSec: addScaled(sample.gyroRadPerSec, [0.5, 0.5, 0.5], vibration),
      };
    });
    expect(measureTrackRmsDeg(inputs)).toBeLessThan(1.5);
  });

  test.each([
    [2, 5],
    [7, 30],
    [15, 40],
    [31, 60],
  ])('keeps its axes through a vibration of %i Hz and %i°/s', (frequencyHz, amplitudeDegPerSec) => {
    const inputs = mapSamples((sample) => addVibration(sample, frequencyHz, amplitudeDegPerSec));
    expect(measureTrackRmsDeg(inputs, createEstimator(), 60_000)).toBeLessThan(1.5);
  });

  test('stays near the lean of a corner through a bump that rolls and pitches the phone', () => {
    const ride = mapMotion(cornerRide, (sample) => {
      const direction = [1, -1][Math.floor((sample.sensorTimeMs - 12_010) / 80)] ?? 0;
      return { ...sample, gyroRadPerSec: addScaled(sample.gyroRadPerSec, [3, 1.5, 0], direction) };
    });
    // The phone itself rolls by 7°.
    expect(findMaxError(sliceSeconds(estimateLean(ride), 11, 20), () => 44)).toBeLessThan(10);
  });

  test.each([2, 4.5])('starts in the middle of a slalom of %d rad/s, with a reversed mount', (frequencyRadPerSec) => {
    const getRollDeg = (timeS) => 35 * Math.sin(frequencyRadPerSec * timeS);
    const ride = mapMotion(buildManeuver({ durationS: 10, speedMps: 15, getRollDeg }), (sample) =>
      rotateSample(sample, FLAT_AXES.up, 180),
    );
    const getExpectedDeg = (row) => getRollDeg(3 + (row * ROW_INTERVAL_MS) / 1000);
    expect(findMaxError(sliceSeconds(estimateLean(ride), 3), getExpectedDeg)).toBeLessThan(3);
  });

  test('tolerates irregular, repeated and reordered sample times', () => {
    const { drawUniform } = createRandom(1);
    const samples = trackInputs.samples.flatMap((sample, index) => {
      const draw = drawUniform();
      if (draw < 0.5) return [];
      return draw < 0.9 || index === 0 ? [sample] : [sample, sample, trackInputs.samples[index - 1]];
    });
    expect(measureTrackRmsDeg({ ...trackInputs, samples })).toBeLessThan(1);
  });

  test('converges within 1 s after motion resumes in mid-corner', () => {
    const inputs = extractLeanInputs(cornerRide);
    const samples = inputs.samples.filter(({ sensorTimeMs }) => sensorTimeMs < 2000 || sensorTimeMs >= 10_000);
    const leanDeg = replayLean(createEstimator(), { ...inputs, samples });
    expect(findMaxError(sliceSeconds(leanDeg, 3, 10), () => 44)).toBeLessThan(2);
  });

  test.each([0, 90])(
    'reads 0° on a straight with the phone rolled by 20°, at a screen rotation of %i°',
    (rotationDeg) => {
      const straightRide = buildManeuver({ durationS: 10, speedMps: 30, getRollDeg: () => 0 });
      const ride = mapMotion(straightRide, (sample) =>
        rotateSample(rotateSample(sample, FLAT_AXES.right, 90), FLAT_AXES.up, rotationDeg + 20),
      );
      const estimator = new LeanEstimator(buildLeanZero(extractLeanInputs(ride).samples[0].accelMps2, rotationDeg));
      expect(findMaxError(sliceSeconds(estimateLean(ride, estimator), 0.1), () => 0)).toBeLessThan(0.1);
    },
  );

  test('corrects a zero that was set on the side stand, without a warning', () => {
    const estimator = createEstimator(rotateFrame(FLAT_AXES.up, FLAT_AXES.forward, -12));
    expect(measureTrackRmsDeg(trackInputs, estimator, 30_000)).toBeLessThan(1);
    expect(estimator.isMountSuspect).toBe(false);
  });

  test('reports the forward axis once', () => {
    const onForwardLearned = vi.fn();
    const slalomRide = buildManeuver({ durationS: 40, speedMps: 25, getRollDeg: (timeS) => 40 * Math.sin(timeS) });
    estimateLean(slalomRide, new LeanEstimator(buildLeanZero(FLAT_AXES.up, 90), { onForwardLearned }));
    expect(onForwardLearned).toHaveBeenCalledOnce();
    expect(computeAngleRad(onForwardLearned.mock.calls[0][0], FLAT_AXES.forward)).toBeLessThan(3 * RAD_PER_DEG);
  });

  test('replaces a stored forward axis that points backward', () => {
    const zero = { ...buildLeanZero(FLAT_AXES.up, 180), isForwardLearned: true };
    expect(measureTrackRmsDeg(trackInputs, new LeanEstimator(zero), 60_000)).toBeLessThan(2);
  });
});

describe('after the phone slips', () => {
  const slipPhone = (axisName, angleDeg) =>
    mapSamples((sample) => rotateSample(sample, FLAT_AXES[axisName], sample.sensorTimeMs < 60_000 ? 0 : angleDeg));

  test.each([
    ['right', 40, true],
    ['right', -40, true],
    ['forward', 40, true],
    ['up', 40, false],
    ['up', 180, false],
  ])('about its %s axis by %i°, lean recovers', (axisName, angleDeg, isZeroStale) => {
    const estimator = createEstimator();
    expect(measureTrackRmsDeg(slipPhone(axisName, angleDeg), estimator, 130_000)).toBeLessThan(2);
    expect(estimator.isMountSuspect).toBe(isZeroStale);
  });

  test.each(['right', 'forward'])('upside down about its %s axis, lean is withheld', (axisName) => {
    const estimator = createEstimator();
    const inputs = slipPhone(axisName, 180);
    const leanDeg = replayLean(estimator, { ...inputs, samples: inputs.samples.slice(0, 150_000 / ROW_INTERVAL_MS) });
    expect(sliceSeconds(leanDeg, 120).filter((value) => Math.abs(value) < 60).length).toBe(0);
    expect(estimator.isMountSuspect).toBe(true);
  });
});

describe('peak lean', () => {
  const findPeak = (ride, estimator?) =>
    findPeakLean({ timeMs: ride.t_ms, channels: { leanDeg: estimateLean(ride, estimator) } }, 0, Infinity);
  const replaceAt = (column, timeMs, getValue) => ({
    ...cornerRide,
    [column]: cornerRide[column].map((value, row) => (cornerRide.t_ms[row] === timeMs ? getValue(value) : value)),
  });

  test.each([
    ['a heading outlier in the corner', replaceAt('heading_deg', 12_000, (value) => (value + 30) % 360)],
    ['a heading outlier on the straight', replaceAt('heading_deg', 25_000, (value) => (value + 330) % 360)],
    ['a doubled speed', replaceAt('speed_mps', 12_000, () => 40)],
    ['a speed of 0', replaceAt('speed_mps', 12_000, () => 0)],
    ['an impact on the gyroscope', replaceAt('gyro_y_rad_s', 12_000, () => 17)],
  ])('is not raised by %s', (_, ride) => {
    const { leftDeg, rightDeg } = findPeak(ride);
    expect(Math.abs(rightDeg - 44)).toBeLessThan(1.5);
    expect(leftDeg ?? 0).toBeLessThan(1.5);
  });

  test('is not raised by a fall, which also stores no forward axis', () => {
    const fall = extractLeanInputs(
      buildManeuver({ durationS: 30, speedMps: 0, getRollDeg: (timeS) => 44 + 46 * computeRamp(timeS, 15, 15.6) }),
    );
    const ride = mapMotion(cornerRide, (sample) => {
      if (sample.sensorTimeMs < 15_000) return sample;
      const fallen = fall.samples[sample.sensorTimeMs / ROW_INTERVAL_MS];
      const isSpinning = sample.sensorTimeMs > 15_600 && sample.sensorTimeMs < 19_000;
      return isSpinning ? { ...fallen, gyroRadPerSec: [6, 0, 0] } : fallen;
    });
    const onForwardLearned = vi.fn();
    const estimator = createEstimator(FLAT_AXES.up, { onForwardLearned });
    expect(Math.abs(findPeak(ride, estimator).rightDeg - 44)).toBeLessThan(1.5);
    expect(estimator.isMountSuspect).toBe(true);
    expect(onForwardLearned).not.toHaveBeenCalled();
  });
});

describe.each([
  ['with a fix', (ride) => ride],
  ['without a fix', (ride) => removeFixes(ride)],
])('at a standstill %s', (_, prepareRide) => {
  test.each([-30, 5])('reads a tilt of %i° after 1 s, and a minute later', (tiltDeg) => {
    const ride = buildManeuver({
      durationS: 65,
      speedMps: 0,
      getRollDeg: (timeS) => tiltDeg * computeRamp(timeS, 2, 3),
    });
    const biasedRide = mapMotion(ride, (sample) => ({
      ...sample,
      gyroRadPerSec: addScaled(sample.gyroRadPerSec, [1, -1, 1], RAD_PER_DEG),
    }));
    expect(findMaxError(sliceSeconds(estimateLean(prepareRide(biasedRide)), 4), () => tiltDeg)).toBeLessThan(0.3);
  });

  test.each([-35, -10, 10, 35])('reads a tilt by hand about an axis that is pitched by %i°', (pitchDeg) => {
    const getRollDeg = (timeS) => -30 * computeRamp(timeS, 2, 3);
    const ride = mapMotion(buildManeuver({ durationS: 8, speedMps: 0, getRollDeg }), (sample) => ({
      ...sample,
      gyroRadPerSec: rotateFrame(sample.gyroRadPerSec, FLAT_AXES.right, pitchDeg),
    }));
    const leanDeg = estimateLean(prepareRide(ride));
    expect(findMaxError(sliceSeconds(leanDeg, 5), () => -30)).toBeLessThan(0.3);
  });

  test('follows a fast tilt', () => {
    const ride = buildManeuver({ durationS: 4, speedMps: 0, getRollDeg: (timeS) => -30 * computeRamp(timeS, 2, 2.3) });
    expect(findMaxError(sliceSeconds(estimateLean(prepareRide(ride)), 2.4), () => -30)).toBeLessThan(0.5);
  });

  test('holds a tilt through broadband engine vibration', () => {
    const { drawNormal } = createRandom(1);
    const ride = mapMotion(buildManeuver({ durationS: 30, speedMps: 0, getRollDeg: () => -30 }), (sample) => ({
      ...sample,
      accelMps2: sample.accelMps2.map((value) => value + drawNormal(2)),
      gyroRadPerSec: sample.gyroRadPerSec.map((value) => value + drawNormal(0.1)),
    }));
    expect(findMaxError(sliceSeconds(estimateLean(prepareRide(ride)), 3), () => -30)).toBeLessThan(6);
  });

  test('follows a sweep from −80° to 80°, and flags exactly the clamped readings', () => {
    const getRollDeg = (timeS) => -80 + 5 * timeS;
    const { samples, fixes } = extractLeanInputs(
      prepareRide(buildManeuver({ durationS: 32, speedMps: 0, getRollDeg })),
    );
    const estimator = createEstimator();
    for (let timeS = 1; timeS <= 32; timeS++) {
      const inputs = {
        samples: samples.slice(100 * timeS - 99, 100 * timeS + 1),
        fixes: fixes.slice(timeS - 1, timeS),
      };
      const rollDeg = getRollDeg(timeS);
      expect(Math.abs(replayLean(estimator, inputs).at(-1) - clampMagnitude(rollDeg, 70))).toBeLessThan(1);
      if (Math.abs(rollDeg) !== 70) expect(estimator.isMountSuspect).toBe(Math.abs(rollDeg) > 70);
    }
  });

  test('withholds lean from a phone that is pitched away from its zero', () => {
    const estimator = createEstimator([0, 1, 0]);
    const ride = prepareRide(buildManeuver({ durationS: 3, speedMps: 0, getRollDeg: () => 0 }));
    expect(estimateLean(ride, estimator).at(-1)).toBeNaN();
    expect(estimator.isMountSuspect).toBe(true);
  });
});

test('any sequence of samples, fixes and OBD speeds gives null or a lean within ±70°', () => {
  const buildNumber = (limit) =>
    fc.oneof(
      { weight: 30, arbitrary: fc.integer({ min: -1000, max: 1000 }).map((value) => (value * limit) / 1000) },
      { weight: 4, arbitrary: fc.constant(0) },
      { weight: 1, arbitrary: fc.double() },
    );
  const buildVector = (limit) => fc.tuple(buildNumber(limit), buildNumber(limit), buildNumber(limit));
  const segment = fc.record({
    intervalMs: fc.constantFrom(10, 10, 40, 240, 0, -5, 5000, NaN),
    accelMps2: buildVector(15),
    gyroRadPerSec: fc.oneof(buildVector(0.5), buildVector(4)),
    speedKmh: buildNumber(300).map(Math.abs),
    headingDeg: buildNumber(360),
    source: fc.constantFrom('none', 'gps', 'obd'),
  });
  fc.assert(
    fc.property(fc.array(segment, { minLength: 20, maxLength: 40 }), (segments) => {
      const estimator = createEstimator();
      let nowMs = 0;
      const invalidValues = [];
      for (const { intervalMs, source, ...values } of segments) {
        if (source === 'gps') estimator.pushFix({ ...values, timeMs: nowMs - 300, accuracyM: null });
        if (source === 'obd') estimator.pushObdSpeed(values.speedKmh, nowMs);
        for (let index = 0; index < 30; index++) {
          const sensorTimeMs = nowMs + intervalMs;
          nowMs += Math.max(0, intervalMs || 0);
          const leanDeg = estimator.pushMotion({ ...values, sensorTimeMs }, nowMs);
          if (!(Math.abs(leanDeg ?? 0) <= 70)) invalidValues.push(leanDeg);
        }
      }
      expect(invalidValues).toEqual([]);
    }),
  );
});

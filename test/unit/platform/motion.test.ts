import { expect, test } from 'vitest';

import { createVirtualClock } from '../../../dev/simulator/virtualClock';
import { setRepeatingTimer } from '../../../src/core/runtime/clock';
import { RAD_PER_DEG } from '../../../src/core/telemetry/units';
import { convertIosOrientation, convertMotionReadings } from '../../../src/platform/motion/motionConversion';
import { watchSensor } from '../../../src/platform/motion/watchSensor';
import { createTestApp } from '../../support/testApp';

const SIN_30 = 0.5;
const COS_30 = Math.sqrt(3) / 2;
const GYRO = { x: 0, y: 0, z: 0.5, timestamp: 1234.56 };

// A portrait phone that faces the rider and leans left turns counterclockwise about z, so its right edge rises.
test.each([
  ['android', { x: SIN_30, y: COS_30, z: 0, timestamp: 1234.555 }],
  ['ios', { x: -SIN_30, y: -COS_30, z: 0, timestamp: 1234.555 }],
])('a 30° left tilt on %s gives specific force in m/s² and an unchanged rate', (os, accel) => {
  expect(convertMotionReadings(os, accel, GYRO)).toEqual({
    sensorTimeMs: 1_234_560,
    accelMps2: [expect.closeTo(4.903), expect.closeTo(8.493), expect.closeTo(0)],
    gyroRadPerSec: [0, 0, 0.5],
  });
});

test.each([
  ['android', 1, 0],
  ['android', 1, 90],
  ['ios', -1, 0],
  ['ios', -1, 270],
])('on %s (sign %i) at a rotation of %i°, a zero and a 30° left tilt read -30°', async (os, sign, rotationDeg) => {
  let tiltStartMs = Infinity;
  function readSample(timeMs) {
    const tiltDeg = Math.max(0, Math.min(30, (timeMs - tiltStartMs) * 0.03));
    const angleRad = (rotationDeg + tiltDeg) * RAD_PER_DEG;
    const timestamp = timeMs / 1000;
    const accel = { x: sign * Math.sin(angleRad), y: sign * Math.cos(angleRad), z: 0, timestamp };
    const gyro = { x: 0, y: 0, z: tiltDeg > 0 && tiltDeg < 30 ? 30 * RAD_PER_DEG : 0, timestamp };
    return convertMotionReadings(os, accel, gyro);
  }
  const { services, clock } = await createTestApp({}, (platform) => ({
    ...platform,
    motion: {
      getScreenRotationDeg: () => rotationDeg,
      watchMotion: (listener) =>
        setRepeatingTimer(
          platform.clock,
          () => listener({ samples: [readSample(platform.clock.getMonotonicMs())] }),
          10,
        ),
    },
  }));

  services.sensorReferences.acquire();
  services.zeroHold.startHold(() => {});
  await clock.runFor(1500);
  tiltStartMs = clock.getMonotonicMs();
  await clock.runFor(3000);
  expect(services.sampler.displayStore.getState().values.leanDeg).toBeCloseTo(-30, 0);
});

test('a stale accelerometer reading is not paired with a new gyroscope reading', () => {
  expect(convertMotionReadings('ios', { x: 0, y: -1, z: 0, timestamp: 1230 }, GYRO)).toBeNull();
});

test.each([
  ['UNKNOWN', 0, 0],
  ['PORTRAIT_UP', 1, 0],
  ['PORTRAIT_DOWN', 2, 180],
  ['LANDSCAPE_LEFT', 3, 270],
  ['LANDSCAPE_RIGHT', 4, 90],
])('orientation %s (%i) is a counterclockwise rotation of %i°', (_name, orientation, expectedRotationDeg) => {
  expect(convertIosOrientation(orientation)).toBe(expectedRotationDeg);
});

test('an Android sensor delivers 100 Hz, and resumes within 0.5 s of a wall clock step backwards', () => {
  const clock = createVirtualClock({ startEpochMs: 0, utcOffsetMin: 0 });
  // The throttle of expo-sensors' SensorSubscription.kt, on a 500 Hz sensor.
  const throttle = { intervalMs: 100, lastEventEpochMs: 0, listener: null };
  let epochMs = 1_800_000_000_000;
  let readingCount = 0;
  function countReadingsForOneSecond() {
    readingCount = 0;
    for (let step = 0; step < 500; step++) {
      clock.advanceBy(2);
      epochMs += 2;
      if (epochMs - throttle.lastEventEpochMs <= throttle.intervalMs) continue;
      throttle.lastEventEpochMs = epochMs;
      throttle.listener?.(GYRO);
    }
    return readingCount;
  }
  const sensor = {
    setUpdateInterval: (intervalMs) => (throttle.intervalMs = intervalMs),
    addListener(listener) {
      throttle.listener = listener;
      return { remove: () => (throttle.listener = null) };
    },
  };

  const stopWatching = watchSensor(sensor, { os: 'android', clock }, () => readingCount++);
  expect(countReadingsForOneSecond()).toBe(100);
  epochMs -= 3_600_000;
  expect(countReadingsForOneSecond()).toBeGreaterThanOrEqual(50);
  expect(countReadingsForOneSecond()).toBe(100);
  stopWatching();
  expect(countReadingsForOneSecond()).toBe(0);
});

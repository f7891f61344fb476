import { expect, test } from 'vitest';

import { createMotionBatcher } from '../../../dev/lean/motionBatcher';
import { setRepeatingTimer } from '../../../src/core/runtime/clock';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../../src/core/telemetry/units';
import {
  convertAndroidBatch,
  convertIosOrientation,
  convertIosReadings,
} from '../../../src/platform/motion/motionConversion';
import { createTestApp } from '../../support/testApp';

const BOOT_OFFSET_MS = 90_000;

/** What each system reports for a phone that faces the rider, turned counterclockwise by `angleRad`. */
const READ_BATCH = {
  android(timeMs, angleRad, rateRadPerSec) {
    const accelMps2 = [GRAVITY_MPS2 * Math.sin(angleRad), GRAVITY_MPS2 * Math.cos(angleRad), 0];
    const values = [timeMs + BOOT_OFFSET_MS, ...accelMps2, 0, 0, rateRadPerSec];
    return convertAndroidBatch({ values, eventCount: 1, accelSquareSum: GRAVITY_MPS2 ** 2 }, BOOT_OFFSET_MS);
  },
  ios(timeMs, angleRad, rateRadPerSec) {
    const timestamp = (timeMs + BOOT_OFFSET_MS) / 1000;
    const accel = { x: -Math.sin(angleRad), y: -Math.cos(angleRad), z: 0, timestamp };
    return convertIosReadings(accel, { x: 0, y: 0, z: rateRadPerSec, timestamp }, -BOOT_OFFSET_MS);
  },
};

test.each(['android', 'ios'])(
  'a 30° left tilt on %s gives monotonic time, specific force and an unchanged rate',
  (os) => {
    expect(READ_BATCH[os](1250, 30 * RAD_PER_DEG, 0.5)).toEqual({
      samples: [
        {
          sensorTimeMs: 1250,
          accelMps2: [expect.closeTo(4.903), expect.closeTo(8.493), expect.closeTo(0)],
          gyroRadPerSec: [0, 0, 0.5],
        },
      ],
      eventCount: 1,
      accelSquareSum: expect.closeTo(GRAVITY_MPS2 ** 2),
    });
  },
);

test.each([
  ['android', 0],
  ['android', 90],
  ['ios', 0],
  ['ios', 270],
])('on %s at a rotation of %i°, a zero and a 30° left tilt read -30°', async (os, rotationDeg) => {
  let tiltStartMs = Infinity;
  function readBatch(timeMs) {
    const tiltDeg = Math.max(0, Math.min(30, (timeMs - tiltStartMs) * 0.03));
    return READ_BATCH[os](
      timeMs,
      (rotationDeg + tiltDeg) * RAD_PER_DEG,
      tiltDeg > 0 && tiltDeg < 30 ? 30 * RAD_PER_DEG : 0,
    );
  }
  const { services, clock } = await createTestApp({}, (platform) => ({
    ...platform,
    motion: {
      getScreenRotationDeg: () => rotationDeg,
      watchMotion: (listener) =>
        setRepeatingTimer(platform.clock, () => listener(readBatch(platform.clock.getMonotonicMs())), 10),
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
  const reading = { x: 0, y: -1, z: 0 };
  expect(convertIosReadings({ ...reading, timestamp: 1230 }, { ...reading, timestamp: 1234 }, 0)).toBeNull();
});

test('an Android batch has seven values per sample', () => {
  const values = Array.from({ length: 14 }, (_, index) => index);
  expect(convertAndroidBatch({ values }, 0).samples[1]).toEqual({
    sensorTimeMs: 7,
    accelMps2: [8, 9, 10],
    gyroRadPerSec: [11, 12, 13],
  });
});

test.each([100, 200, 400, 500])(
  'a %i Hz sensor with timestamp jitter gives 100 samples in 50 batches per second',
  (rateHz) => {
    const batches = [];
    const pushEvent = createMotionBatcher((batch) => batches.push(batch));
    for (let index = 0; index <= rateHz; index++) {
      pushEvent({
        sensorTimeMs: (1000 * index) / rateHz + 0.3 * Math.sin(index),
        accelMps2: [0, 0, 1],
        gyroRadPerSec: [0, 0, 0],
      });
    }
    expect(batches.slice(1).map(({ samples }) => samples.length)).toEqual(Array(50).fill(2));
  },
);

test.each([
  ['UNKNOWN', 0, 0],
  ['PORTRAIT_UP', 1, 0],
  ['PORTRAIT_DOWN', 2, 180],
  ['LANDSCAPE_LEFT', 3, 270],
  ['LANDSCAPE_RIGHT', 4, 90],
])('orientation %s (%i) is a counterclockwise rotation of %i°', (_name, orientation, expectedRotationDeg) => {
  expect(convertIosOrientation(orientation)).toBe(expectedRotationDeg);
});

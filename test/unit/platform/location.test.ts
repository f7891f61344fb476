import { setImmediate as settlePromises } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createBackgroundUpdates } from '../../../src/platform/location/backgroundUpdates';
import {
  convertAndroidFix,
  convertIosLocation,
  convertLocationPermission,
  selectServiceTypes,
} from '../../../src/platform/location/locationConversion';
import { createTestApp } from '../../support/testApp';

const EPOCH_MS = 1_800_000_000_000;
const POSITION = { epochMs: EPOCH_MS, latitudeDeg: 48, longitudeDeg: 17 };
const COMPLETE_FIX = { ...POSITION, altitudeM: 120, accuracyM: 4, speedKmh: 180, headingDeg: 90 };
const ABSENT_VALUES = { speedKmh: null, headingDeg: null, altitudeM: null };
const ZERO_VALUES = { speedKmh: 0, headingDeg: 0, altitudeM: 0 };

describe('iOS fixes', () => {
  const COORDS = {
    latitude: 48,
    longitude: 17,
    altitude: 120,
    altitudeAccuracy: 6,
    accuracy: 4,
    speed: 50,
    heading: 90,
  };
  const convertCoords = (overrides, ageMs = 300) =>
    convertIosLocation({ coords: { ...COORDS, ...overrides }, timestamp: EPOCH_MS }, EPOCH_MS + ageMs);

  test('a fix keeps its own time, negative values are null, and 0 is valid', () => {
    expect(convertCoords({})).toEqual(COMPLETE_FIX);
    expect(convertCoords({ speed: -1, heading: -1, altitude: 0, altitudeAccuracy: -1 })).toMatchObject(ABSENT_VALUES);
    expect(convertCoords({ speed: 0, heading: 0, altitude: 0 })).toMatchObject(ZERO_VALUES);
  });

  test('invalid, cell tower and cached positions are dropped', () => {
    expect(convertCoords({ accuracy: -1 })).toBeNull();
    expect(convertCoords({ accuracy: 1400 })).toBeNull();
    expect(convertCoords({}, 3_600_000)).toBeNull();
  });
});

describe('Android fixes', () => {
  const convertValues = (values) => convertAndroidFix({ ...POSITION, sinceBootMs: 95_000, ...values }, 90_000, 5300);

  test('a fix keeps both timestamps, absent values are null, and 0 is valid', () => {
    const values = { altitudeM: 120, accuracyM: 4, speedMps: 50, headingDeg: 90, speedAccuracyMps: 0.3 };
    expect(convertValues(values)).toEqual({ ...COMPLETE_FIX, monotonicMs: 5000, speedAccuracyMps: 0.3 });
    expect(convertValues({})).toMatchObject(ABSENT_VALUES);
    expect(convertValues({ altitudeM: 0, speedMps: 0, headingDeg: 0 })).toMatchObject(ZERO_VALUES);
    expect(convertValues({ accuracyM: 1400 })).toBeNull();
  });

  test.each([0, EPOCH_MS])('an impossible sinceBootMs of %i is omitted', (sinceBootMs) => {
    expect(convertValues({ sinceBootMs }).monotonicMs).toBeUndefined();
  });

  test.each([0, 900, -40_000])(
    'fix times are exact with late delivery and a wall clock error of %i ms',
    async (errorMs) => {
      const { services, clock } = await createTestApp();
      const expectedTimesMs = [];
      const timesMs = [];
      services.fixFeed.onFix(({ timeMs }) => timesMs.push(timeMs));
      for (const latencyMs of [300, 700, 250, 400]) {
        const monotonicMs = clock.getMonotonicMs();
        const fix = { ...COMPLETE_FIX, monotonicMs, epochMs: clock.getEpochMs() - errorMs };
        expectedTimesMs.push(monotonicMs);
        clock.advanceBy(latencyMs);
        services.fixFeed.pushRawFix('phone', fix);
        clock.advanceBy(1000 - latencyMs);
      }
      expect(timesMs).toEqual(expectedTimesMs);
    },
  );
});

test.each([
  [true, true, ['location', 'connectedDevice']],
  [true, false, ['location']],
  [false, true, ['connectedDevice']],
  [false, false, ['health']],
])(
  'with location %s and Bluetooth %s, the service types are %o',
  (isLocationGranted, isBluetoothGranted, expectedTypes) => {
    expect(selectServiceTypes({ isLocationGranted, isBluetoothGranted })).toEqual(expectedTypes);
  },
);

test('a recording without the location permission also enables background updates, until STOP', async () => {
  const { services, simulator, clock } = await createTestApp();
  const { store } = simulator.location;
  store.setState({ permission: 'denied' });
  await clock.runFor(0);
  services.recorder.startRecording();
  expect(store.getState().isBackgroundEnabled).toBe(true);
  await services.recorder.stopRecording();
  expect(store.getState().isBackgroundEnabled).toBe(false);
});

test.each([
  ['undetermined', 'undetermined', { android: { accuracy: 'none' } }, true],
  ['granted', 'granted', { android: { accuracy: 'fine' } }, true],
  ['granted', 'granted', { ios: { accuracy: 'full' } }, true],
  ['approximate', 'granted', { android: { accuracy: 'coarse' } }, true],
  ['approximate', 'granted', { ios: { accuracy: 'reduced' } }, true],
  ['denied', 'denied', { ios: { accuracy: 'full' } }, true],
  ['denied', 'denied', { android: { accuracy: 'none' } }, false],
  ['servicesOff', 'granted', { android: { accuracy: 'fine' } }, false],
  ['servicesOff', 'denied', { ios: { accuracy: 'full' } }, false],
])('the permission is %s for status %s, %o and enabled services %s', (expected, status, details, areEnabled) => {
  expect(convertLocationPermission({ status, granted: status === 'granted', ...details }, areEnabled)).toBe(expected);
});

describe('background updates', () => {
  function createFixture() {
    const lifecycle = createStore(() => ({ isForeground: true }));
    const task = {
      isRunning: false,
      async startUpdates() {
        if (!lifecycle.getState().isForeground) throw new Error('The app is in the background');
        task.isRunning = true;
      },
      async stopUpdates() {
        for (let turn = 0; turn < 10; turn++) await Promise.resolve();
        task.isRunning = false;
      },
    };
    const errors = [];
    const enableBackgroundUpdates = createBackgroundUpdates(task, lifecycle);
    return { lifecycle, task, errors, enableUpdates: () => enableBackgroundUpdates((error) => errors.push(error)) };
  }

  test('a slow stop does not end the updates of the next recording', async () => {
    const { task, enableUpdates } = createFixture();
    enableUpdates()();
    const disableUpdates = enableUpdates();
    await settlePromises();
    expect(task.isRunning).toBe(true);
    disableUpdates();
    await settlePromises();
    expect(task.isRunning).toBe(false);
  });

  test('a start that Android rejects is reported, and retried on resume', async () => {
    const { lifecycle, task, errors, enableUpdates } = createFixture();
    enableUpdates();
    lifecycle.setState({ isForeground: false });
    await settlePromises();
    expect(task.isRunning).toBe(false);
    expect(errors).toHaveLength(1);
    lifecycle.setState({ isForeground: true });
    await settlePromises();
    expect(task.isRunning).toBe(true);
  });
});

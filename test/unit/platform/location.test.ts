import { setImmediate as settlePromises } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createBackgroundUpdates } from '../../../src/platform/location/backgroundUpdates';
import { convertLocation, convertLocationPermission } from '../../../src/platform/location/locationConversion';

const EPOCH_MS = 1_800_000_000_000;
const COORDS = { latitude: 48, longitude: 17, altitude: 120, altitudeAccuracy: 6, accuracy: 4, speed: 50, heading: 90 };

function convertCoords(os, overrides, context = {}) {
  const location = { coords: { ...COORDS, ...overrides }, timestamp: EPOCH_MS };
  return convertLocation(location, { os, nowEpochMs: EPOCH_MS + 300, previousFix: null, ...context });
}

describe('fixes', () => {
  test.each(['android', 'ios'])('a complete fix on %s keeps its own time, with speed in km/h', (os) => {
    expect(convertCoords(os, {})).toEqual({
      epochMs: EPOCH_MS,
      latitudeDeg: 48,
      longitudeDeg: 17,
      altitudeM: 120,
      accuracyM: 4,
      speedKmh: 180,
      headingDeg: 90,
    });
  });

  test.each([
    ['ios', { speed: -1, heading: -1, altitude: 0, altitudeAccuracy: -1 }],
    ['android', { speed: 0, heading: 0, altitude: 0, altitudeAccuracy: 0 }],
    ['android', { speed: 0, heading: 0, altitude: 0, altitudeAccuracy: null }],
  ])('missing values on a moving %s phone are null: %o', (os, missingValues) => {
    const previousFix = convertCoords(os, { latitude: 47.9996 });
    expect(convertCoords(os, missingValues, { previousFix })).toMatchObject({
      speedKmh: null,
      headingDeg: null,
      altitudeM: null,
    });
  });

  test.each(['android', 'ios'])('a parked %s phone at sea level has a speed and an altitude of 0', (os) => {
    const previousFix = convertCoords(os, { latitude: 48.00001 });
    expect(convertCoords(os, { speed: 0, altitude: 0 }, { previousFix })).toMatchObject({ speedKmh: 0, altitudeM: 0 });
  });

  test('invalid and cell tower positions are dropped', () => {
    expect(convertCoords('ios', { accuracy: -1 })).toBeNull();
    expect(convertCoords('android', { accuracy: 1400 })).toBeNull();
  });

  test("iOS's cached position is dropped, but Android's satellite time may differ from the wall clock", () => {
    const context = { nowEpochMs: EPOCH_MS + 3_600_000 };
    expect(convertCoords('ios', {}, context)).toBeNull();
    expect(convertCoords('android', {}, context)).not.toBeNull();
  });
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

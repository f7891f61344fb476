import fc from 'fast-check';
import { expect, test } from 'vitest';

import { FAILING_PORT_LABELS, injectPortFailures } from '../../../dev/simulator/failingPorts';
import { PHONE_GPS_DELIVERY } from '../../../dev/simulator/fakeLocation';
import { createPreferenceBackup } from '../../../src/storage/preferenceBackup';
import { createTestApp } from '../../support/testApp';

async function createFixture(failingPort = 'none') {
  const faults = { failingPort };
  const app = await createTestApp({ gpsDelivery: PHONE_GPS_DELIVERY }, (platform) =>
    injectPortFailures(platform, () => faults.failingPort),
  );
  const {
    services: { selfTest },
    simulator,
    clock,
  } = app;

  /** Follows each instruction as a rider would, and returns the ids of the checks that did not pass. */
  async function runChecks({
    checks = selfTest.checks,
    tiltDeg = -30,
    answerLabel = 'Yes',
    lockDurationsMs = [15_000],
  } = {}) {
    void selfTest.runChecks(checks);
    for (let running; (running = selfTest.store.getState().running) !== null; await clock.runFor(200)) {
      running.answers.find(({ label }) => label === answerLabel || label === 'Ready')?.selectAnswer();
      simulator.motion.store.setState({ tiltDeg: running.instruction.startsWith('Tilt') ? tiltDeg : 0 });
      if (running.instruction.includes('Lock the screen')) {
        simulator.phone.lifecycle.setState({ isForeground: false });
        clock.advanceBy(lockDurationsMs.shift());
        simulator.phone.lifecycle.setState({ isForeground: true });
      }
    }
    return checks.map(({ id }) => id).filter((id) => selfTest.store.getState().results[id].status !== 'passed');
  }

  function expectNothingHeld() {
    expect(simulator.motion.getWatcherCount() + simulator.location.getWatcherCount()).toBe(0);
    expect(simulator.location.store.getState().isBackgroundEnabled).toBe(false);
    expect(simulator.phone.store.getState().isInSessionMode).toBe(false);
    expect(app.fileStore.listDirectory('').filter((name) => name.startsWith('self-test'))).toEqual([]);
  }

  const selectChecks = (...ids) => selfTest.checks.filter(({ id }) => ids.includes(id));
  return { ...app, selfTest, faults, runChecks, selectChecks, expectNothingHeld };
}

test('a working phone passes within a minute, and the report has the measurements but no position or key', async () => {
  const { selfTest, services, simulator, clock, sharedItems, runChecks, expectNothingHeld } = await createFixture();
  await simulator.platform.secureStorage.writeSecret('streamKey', 'live-secret');
  expect(await runChecks()).toEqual([]);
  expect(clock.getMonotonicMs()).toBeLessThan(60_000);
  expectNothingHeld();
  expect(services.sessions.listSessions(1)).toEqual([]);
  const preferenceBackup = createPreferenceBackup(simulator.platform.database, services.settingsRepository);
  expect(preferenceBackup.readPreferences().settings).not.toHaveProperty('selfTest');

  await selfTest.shareReport();
  const [{ text }] = sharedItems;
  expect(text).toContain('Motion sensors – Passed: 100 Hz');
  expect(text).toContain('Lean direction – Passed: 30° left by gravity, 30° left by the gyroscope');
  expect(text).toContain('GPS – Passed: 1.0 Hz, 0.3 s late, position ±3 m');
  expect(text).toMatch(/locked – Passed: longest gaps in 15 s were GPS 0\.\d s, motion 0\.1 s, saving 0\.\d s/);
  expect(text).not.toMatch(/\d\.\d{3}|live-secret/);
});

test.each([
  ['storage', { level: 'low' }, ['files'], /free up space/],
  ['storage', { level: 'full' }, ['files', 'background', 'video'], /could not save/],
  ['motion', { hasSensorData: false }, ['motion', 'tilt', 'vibration'], /needs an accelerometer/],
  ['motion', { sensorFault: 'slow', isEngineIdling: false }, ['motion'], /too slow/],
  ['motion', { sensorFault: 'gaps' }, ['motion'], /pause/],
  ['motion', { sensorFault: 'invertedAccel' }, ['tilt'], /upside down/],
  ['motion', { sensorFault: 'invertedAccel', mount: 'landscape' }, ['tilt'], /upside down/],
  ['motion', { sensorFault: 'invertedGyro', mount: 'upright' }, ['tilt'], /disagree/],
  ['motion', { isMountLoose: true }, ['vibration'], /Tighten/],
  ['location', { hasFix: false }, ['gps'], /Go outside/],
  ['location', { rateHz: 0.2 }, ['gps'], /too rarely/],
  ['location', { latencyMs: 2000 }, ['gps'], /late/],
  ['location', { accuracyM: 35 }, ['gps'], /too rough/],
  ['location', { permission: 'denied' }, ['gps'], /Allow location/],
  ['location', { permission: 'approximate' }, ['gps'], /precise location/],
  ['location', { permission: 'servicesOff' }, ['gps'], /Turn on location/],
  ['location', { isBackgroundRestricted: true }, ['background'], /Unrestricted/],
  ['power', { thermalState: 'serious' }, ['power'], /cool/],
  ['power', { batteryLevel: 0.08 }, ['power'], /Charge/],
  ['bluetooth', 'off', ['bluetooth'], /Turn on Bluetooth/],
  ['camera', { isCameraGranted: false }, ['video'], /Allow the camera/],
  ['camera', { isMicrophoneGranted: false }, ['video'], /Allow the microphone/],
  ['camera', { isCameraInUse: true }, ['video'], /Close other apps/],
  ['camera', { isFileEncoderFailing: true }, ['video'], /could not encode/],
])('%s with %o fails exactly %o', async (storeName, fault, expectedIds, expectedAdvice) => {
  const { selfTest, simulator, runChecks, expectNothingHeld } = await createFixture();
  const stores = {
    power: simulator.phone.power,
    bluetooth: simulator.devices.ble.stateStore,
    camera: simulator.broadcast.conditions,
  };
  (stores[storeName] ?? simulator[storeName].store).setState(fault);
  expect(await runChecks()).toEqual(expectedIds);
  expect(selfTest.store.getState().results[expectedIds[0]].advice).toMatch(expectedAdvice);
  expectNothingHeld();
});

const CHECK_IDS_BY_PORT = {
  motion: ['motion', 'tilt', 'vibration'],
  location: ['gps', 'background'],
  powerMonitor: ['power'],
};

test.each(Object.keys(FAILING_PORT_LABELS).filter((portName) => !['none', 'database'].includes(portName)))(
  'with the port %s throwing from launch, the app records and only its checks fail',
  async (portName) => {
    const { runChecks, recordSession } = await createFixture(portName);
    expect(await runChecks()).toEqual(CHECK_IDS_BY_PORT[portName] ?? [portName]);
    expect(await recordSession(1000)).toMatchObject({ state: 'finished', sampleCount: 10 });
  },
);

test('a database that throws after launch fails only its check', async () => {
  const { faults, runChecks } = await createFixture();
  faults.failingPort = 'database';
  expect(await runChecks()).toEqual(['database']);
});

test('a right tilt, no tilt and the answer No fail, a repetition passes, and a short lock is requested again', async () => {
  const { runChecks, selectChecks } = await createFixture();
  const checks = selectChecks('tilt', 'speech', 'haptics');
  expect(await runChecks({ checks, tiltDeg: 30 })).toEqual(['tilt']);
  expect(await runChecks({ checks, tiltDeg: 0, answerLabel: 'No' })).toEqual(['tilt', 'speech', 'haptics']);
  expect(await runChecks({ checks })).toEqual([]);
  const lockDurationsMs = [3000, 12_000];
  expect(await runChecks({ checks: selectChecks('background'), lockDurationsMs })).toEqual([]);
  expect(lockDurationsMs).toEqual([]);
});

test('after any sequence of starts, skips, answers and cancellations, a cancellation releases everything', async () => {
  const { selfTest, clock, expectNothingHeld } = await createFixture();
  const actions = {
    start: (index) => void selfTest.runChecks(selfTest.checks.slice(index)),
    skip: () => selfTest.store.getState().running?.skipCheck(),
    answer: () => selfTest.store.getState().running?.answers[0]?.selectAnswer(),
    cancel: selfTest.cancelRun,
    wait: (index) => clock.runFor(index * 100),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(selfTest.checks.length - 1));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 20 }), async (steps) => {
      for (const [actionName, index] of steps) await actions[actionName](index);
      selfTest.cancelRun();
      await clock.runFor(100);
      expect(selfTest.store.getState().running).toBeNull();
      expectNothingHeld();
    }),
  );
});

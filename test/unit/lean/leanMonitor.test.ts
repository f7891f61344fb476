import { describe, expect, test, vi } from 'vitest';

import { setDemoZero } from '../../../dev/lean/demoZero';
import { mapMotion, removeFixes } from '../../../dev/lean/rideFaults';
import { findPeakLean } from '../../../src/core/lean/peakLean';
import { setRepeatingTimer } from '../../../src/core/runtime/clock';
import { DEFAULT_RPM_RANGES } from '../../../src/core/vehicles/vehicles';
import { createTestApp, parseSrt } from '../../support/testApp';
import { buildManeuver, computeRamp } from './maneuvers';

/** With the sensors running, as on the Console. */
function openConsole(app) {
  const { services, simulator, clock } = app;
  const getLeanDeg = () => services.sampler.displayStore.getState().values.leanDeg;
  return {
    ...app,
    releaseSensors: services.sensorReferences.acquire(),
    getLeanDeg,
    getZero: () => services.vehicles.getActiveVehicle().leanZero,
    getStatus: services.leanMonitor.store.getState,
    holdDial() {
      let outcome;
      services.zeroHold.startHold((result) => (outcome = result));
      clock.advanceBy(1200);
      return outcome;
    },
    /** Returns the displayed lean. */
    tiltBike(tiltDeg) {
      simulator.motion.store.setState({ tiltDeg });
      clock.advanceBy(2000);
      return getLeanDeg();
    },
  };
}

describe('zeroing', () => {
  test.each([
    ['flat', 0],
    ['flat', 90],
    ['flat', 270],
    ['upright', 0],
    ['landscape', 90],
    ['landscape', 0],
  ])(
    'a %s phone at a screen rotation of %i° reads 0°, then a left tilt, also after the screen rotates',
    async (mount, screenRotationDeg) => {
      const app = openConsole(await createTestApp());
      app.simulator.motion.store.setState({ mount });
      app.simulator.phone.store.setState({ screenRotationDeg });
      expect(app.tiltBike(3)).toBeNull();
      expect(app.getStatus().isZeroMissing).toBe(true);
      expect(app.holdDial()).toBe('set');
      expect(app.getStatus().isZeroMissing).toBe(false);
      expect(app.getLeanDeg()).toBeCloseTo(0, 1);
      expect(app.tiltBike(-27)).toBeCloseTo(-30, 0);
      app.simulator.phone.store.setState({ screenRotationDeg: (screenRotationDeg + 90) % 360 });
      expect(app.tiltBike(23)).toBeCloseTo(20, 0);
      expect(app.getStatus().peak).toEqual({ leftDeg: null, rightDeg: null });
    },
  );

  test('a refused or released hold keeps the zero, and so does a relaunch', async () => {
    const ride = buildManeuver({ durationS: 1, speedMps: 0, getRollDeg: () => 0 });
    const app = openConsole(await createTestApp({ ride }));
    app.tiltBike(3);
    app.holdDial();
    const zero = app.getZero();
    expect(zero.leanZeroOffsetDeg).toBeCloseTo(3, 1);

    app.tiltBike(10);
    const onOutcome = vi.fn();
    app.services.zeroHold.startHold(onOutcome);
    app.clock.advanceBy(800);
    expect(app.services.zeroHold.releaseHold()).toBe(true);
    app.clock.advanceBy(800);
    expect(onOutcome).not.toHaveBeenCalled();
    app.simulator.motion.store.setState({ isShaking: true });
    expect(app.holdDial()).toBe('moving');
    app.simulator.motion.store.setState({ hasSensorData: false });
    expect(app.holdDial()).toBe('noSensorData');

    const relaunchedApp = openConsole(await app.relaunchApp());
    expect(relaunchedApp.getZero()).toEqual(JSON.parse(JSON.stringify(zero)));
    expect(relaunchedApp.tiltBike(0)).toBeCloseTo(-3, 0);
  });

  test('is refused while the bike accelerates in a straight line', async () => {
    const app = openConsole(await createTestApp());
    app.simulator.player.startRide();
    app.clock.advanceBy(2600);
    expect(app.holdDial()).toBe('moving');
  });

  test('reports a database error, and changes nothing', async () => {
    const app = openConsole(await createTestApp());
    vi.spyOn(app.services.vehicles, 'updateVehicle').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    expect(app.holdDial()).toBe('notSaved');
    expect(app.getLeanDeg()).toBeNull();
  });
});

test('a recording holds lean and the zero’s offset, and its peaks are the dial’s until the next REC', async () => {
  const app = openConsole(await createTestApp());
  app.tiltBike(1);
  app.holdDial();
  const session = await app.recordSession(90_000);
  const peak = findPeakLean(parseSrt(app.readText(session.filePath)), 0, Infinity);
  expect(session.leanZeroOffsetDeg).toBe(app.getZero().leanZeroOffsetDeg);
  expect(Math.min(peak.leftDeg, peak.rightDeg)).toBeGreaterThan(30);
  expect(app.getStatus().peak).toEqual({
    leftDeg: expect.closeTo(peak.leftDeg, 1),
    rightDeg: expect.closeTo(peak.rightDeg, 1),
  });
  expect(app.getZero().isForwardLearned).toBe(true);
  app.services.recorder.startRecording();
  expect(app.getStatus().peak).toEqual({ leftDeg: null, rightDeg: null });
});

test('each motorcycle has its own zero, and a car records no lean', async () => {
  const app = openConsole(await createTestApp());
  const { vehicles } = app.services;
  const firstId = vehicles.getActiveVehicle().id;
  app.holdDial();
  vehicles.activateVehicle(vehicles.addVehicle({ name: 'R6', kind: 'motorcycle', ...DEFAULT_RPM_RANGES.motorcycle }));
  expect(app.tiltBike(10)).toBeNull();
  app.holdDial();
  expect(app.tiltBike(15)).toBeCloseTo(5, 0);
  vehicles.activateVehicle(firstId);
  expect(app.tiltBike(15)).toBeCloseTo(15, 0);

  vehicles.updateVehicle(firstId, { kind: 'car' });
  expect(app.getStatus().isZeroMissing).toBe(false);
  const session = await app.recordSession(1000);
  expect(app.readText(session.filePath)).not.toContain('lean');
  expect(session.leanZeroOffsetDeg).toBeNull();
});

test.each([
  [216, true],
  [255, false],
])('without a fix, an OBD speed of %i km/h is used: %s', async (speedKmh, isUsed) => {
  // In a shallow, constant curve, the gyroscope alone cannot distinguish speed from lean.
  const ride = removeFixes(
    buildManeuver({ durationS: 20, speedMps: speedKmh / 3.6, getRollDeg: (timeS) => 15 * computeRamp(timeS, 3, 5) }),
  );
  const app = openConsole(await createTestApp({ ride }));
  setDemoZero(app);
  setRepeatingTimer(app.clock, () => app.services.sampler.setChannel('speedObdKmh', speedKmh), 200);
  app.simulator.player.startRide();
  app.clock.advanceBy(15_000);
  expect(Math.abs(app.getLeanDeg() - 15) < 2).toBe(isUsed);
});

test('moving the unmounted phone without a fix leaves no error once it is back in its mount', async () => {
  const parkedRide = buildManeuver({ durationS: 70, speedMps: 0, getRollDeg: () => -10 });
  const ride = mapMotion(removeFixes(parkedRide), (sample) => {
    const timeS = sample.sensorTimeMs / 1000;
    const gyroRadPerSec = [Math.sin(timeS), Math.sin(2.3 * timeS), 1.5 * Math.sin(0.7 * timeS)];
    return timeS < 60 ? { ...sample, accelMps2: [0, 7, 7], gyroRadPerSec } : sample;
  });
  const app = openConsole(await createTestApp({ ride }));
  setDemoZero(app);
  const zero = app.getZero();
  app.simulator.player.startRide();
  app.clock.advanceBy(65_000);
  expect(app.getLeanDeg()).toBeCloseTo(-10, 1);
  expect(app.getStatus().isMountSuspect).toBe(false);
  expect(app.getZero()).toEqual(zero);
});

test('lean is absent in the background, and an idle app releases the sensors', async () => {
  const app = openConsole(await createTestApp());
  app.holdDial();
  app.simulator.phone.lifecycle.setState({ isForeground: false });
  expect(app.tiltBike(-20)).toBeNull();
  app.simulator.phone.lifecycle.setState({ isForeground: true });
  expect(app.tiltBike(-20)).toBeCloseTo(-20, 0);
  app.releaseSensors();
  expect(app.simulator.motion.getWatcherCount()).toBe(0);
});

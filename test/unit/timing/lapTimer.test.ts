import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findBestLap } from '../../../src/core/telemetry/lap';
import { REST_TIMEOUT_MS } from '../../../src/core/telemetry/ridingSpeed';
import { computeLapTimerState, isPressAccepted, NO_GPS_LAPS } from '../../../src/core/timing/lapTimerState';
import { createOvalApp } from './ovalApp';

const MIN_LAP_MS = 10_000;

async function createTimerApp() {
  const app = await createOvalApp();
  const { lapTimer, recorder } = app.services;
  /** Each step is a button, or a delay in milliseconds. */
  const runSteps = (...steps) =>
    steps.forEach((step) => (typeof step === 'number' ? app.clock.advanceBy(step) : lapTimer.pressButton(step)));
  return { ...app, lapTimer, recorder, runSteps, getState: lapTimer.store.getState };
}

test('after any presses, laps are numbered, do not overlap, and the best is never below the minimum', () => {
  const pressArbitrary = fc.tuple(fc.constantFrom('start', 'lap', 'lap', 'lap', 'finish'), fc.nat(25_000));
  fc.assert(
    fc.property(fc.array(pressArbitrary, { maxLength: 40, size: 'max' }), (steps) => {
      const inputs = { presses: [], minLapMs: MIN_LAP_MS, isPressedLapDiscarded: false, gps: NO_GPS_LAPS };
      let timeMs = 0;
      for (const [button, delayMs] of steps) {
        const press = { button, timeMs: (timeMs += delayMs) };
        if (isPressAccepted(computeLapTimerState(inputs).state, press, MIN_LAP_MS)) inputs.presses.push(press);
      }
      const { laps, runningLap } = computeLapTimerState(inputs).state;
      laps.forEach((lap, index) => {
        expect(lap.index).toBe(index + 1);
        expect(lap.startMs + lap.durationMs).toBeLessThanOrEqual((laps[index + 1] ?? runningLap)?.startMs ?? timeMs);
      });
      expect(findBestLap(laps)?.durationMs ?? MIN_LAP_MS).toBeGreaterThanOrEqual(MIN_LAP_MS);
    }),
  );
});

test('onPress reports only accepted presses, at the time of the touch', async () => {
  const { lapTimer, clock, runSteps } = await createTimerApp();
  const presses = [];
  const startMs = clock.getMonotonicMs();
  lapTimer.onPress(({ button, timeMs }) => presses.push([button, timeMs - startMs]));
  runSteps('lap', 'start', 'start', 2000, 'lap', 10_000);
  lapTimer.pressButton('lap', 250);
  expect(presses).toEqual([
    ['start', 0],
    ['lap', 11_750],
  ]);
});

describe('during GPS timing', () => {
  test.each([
    ['START', { 25_000: 'start' }],
    ['START before the first lap', { 500: 'start' }],
    ['START and LAP', { 22_000: 'start', 32_500: 'lap' }],
    ['START and FINISH', { 25_000: 'start', 25_200: 'finish' }],
  ])('a stray %s removes no lap, and the timer returns to GPS laps', async (_name, presses) => {
    const app = await createTimerApp();
    const lapCounts = [];
    app.lapTimer.store.subscribe(({ laps }) => lapCounts.push(laps.length));
    await app.rideWhileRecording({ lapCount: 4 }, presses);
    expect(app.getState()).toMatchObject({ mode: 'automatic', runningLap: { index: 5 }, laps: { length: 4 } });
    expect(lapCounts).toEqual([...lapCounts].sort());
    expect(app.services.liveDeltaStore.getState().deltaMs).not.toBeNull();
  });

  test('a rider who presses LAP once a lap stays in manual timing, also after missing a press', async () => {
    const app = await createTimerApp();
    await app.rideWhileRecording({ lapCount: 5 }, { 2800: 'start', 19_000: 'lap', 34_600: 'lap' });
    expect(app.getState()).toMatchObject({ mode: 'manual', laps: [{ durationMs: 16_200 }, { durationMs: 15_600 }] });
  });

  test('FINISH before the end of a lap does not make it the best', async () => {
    const app = await createTimerApp();
    await app.rideWhileRecording({}, { 2800: 'start', 18_400: 'lap', 32_200: 'finish' });
    expect(app.getState().laps.map(({ kind }) => kind)).toEqual(['timed', 'partial']);
  });

  test('laps are timed without a recording while a reference is held, and REC at speed keeps them', async () => {
    const { services, clock, recorder, startRide, getState } = await createTimerApp();
    services.sensorReferences.acquire();
    const releaseTiming = services.automaticTiming.acquire();
    clock.advanceBy(startRide() - 10_000);
    recorder.startRecording();
    clock.advanceBy(10_000);
    await recorder.stopRecording();
    expect(getState()).toMatchObject({ runningLap: { index: 4 }, laps: { length: 3 } });
    releaseTiming();
    expect(getState().runningLap).toBeNull();
  });
});

test('a second START keeps the laps of the recording, and without a recording begins lap 1', async () => {
  const { recorder, runSteps, getState } = await createTimerApp();
  recorder.startRecording();
  runSteps('start', 12_000, 'finish', 'start', 15_000, 'finish');
  expect(findBestLap(getState().laps)).toMatchObject({ index: 1, durationMs: 12_000 });
  await recorder.stopRecording();
  runSteps('start');
  expect(getState()).toMatchObject({ runningLap: { index: 1 }, laps: [] });
});

describe('a pressed lap that is running', () => {
  async function stopDuringLap() {
    const app = await createTimerApp();
    app.recorder.startRecording();
    app.runSteps('start', 12_000, 'lap', 1000);
    await app.recorder.stopRecording();
    return app;
  }

  test('at STOP continues until the rest timeout', async () => {
    const { runSteps, getState, simulator } = await stopDuringLap();
    runSteps(REST_TIMEOUT_MS - 1000);
    expect(getState().runningLap).toMatchObject({ index: 2 });
    runSteps(1000);
    expect(getState()).toMatchObject({ runningLap: null, laps: [{ durationMs: 12_000 }] });
    expect(simulator.phone.store.getState().isInSessionMode).toBe(false);
  });

  test('at STOP is discarded by the next REC', async () => {
    const { lapTimer, recorder, runSteps, getState } = await stopDuringLap();
    runSteps(20_000);
    recorder.startRecording();
    expect(lapTimer.pressButton('lap')).toBe(false);
    expect(getState()).toEqual({ mode: 'automatic', runningLap: null, laps: [] });
  });

  test.each([
    [5000, 'manual'],
    [REST_TIMEOUT_MS, 'automatic'],
  ])('for %i ms at rest before REC leaves the timer %s', async (restMs, expectedMode) => {
    const { recorder, runSteps, getState } = await createTimerApp();
    runSteps('start', restMs);
    recorder.startRecording();
    expect(getState().mode).toBe(expectedMode);
  });
});

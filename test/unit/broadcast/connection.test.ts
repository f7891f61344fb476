import fc from 'fast-check';
import { expect, test } from 'vitest';

import { adaptBitrate, createBitrateState, MIN_VIDEO_BITRATE_BPS } from '../../../src/core/broadcast/bitrateControl';
import { applyConnectionInput, createConnectionState } from '../../../src/core/broadcast/connectionState';
import { createStreamingApp, DESTINATION } from './streamingApp';

const statisticsArbitrary = fc.record({
  kind: fc.constant('statistics'),
  bufferSeconds: fc.nat(300).map((tenths) => tenths / 10),
  sentBitrateBps: fc.nat(8_000_000),
});

/** Replaces the simulated server. Returns a function that sends an event to the latest attempt. */
function scriptServer({ publisher }) {
  publisher.publish.mockImplementation(() => () => {});
  return (event) => publisher.publish.mock.lastCall[1](event);
}

test.each([
  [{ isKeyRefused: true }, 'keyRejected'],
  [{ isNetworkLost: true }, 'unreachable'],
  [{ isCameraGranted: false }, 'cameraDenied'],
  [{ isMicrophoneGranted: false }, 'microphoneDenied'],
  [{ isCameraInUse: true }, 'captureFailed'],
])('%j gives the error %s and releases the camera, and Retry then goes live', async (conditions, error) => {
  const app = await createStreamingApp();
  await app.runWith(conditions, 0);
  await app.startBroadcast();
  expect(app.getState()).toMatchObject({ status: 'error', error });
  expect(app.getEncoder().settings).toBeNull();
  await app.runWith(app.simulator.broadcast.conditions.getInitialState(), 0);
  await app.startBroadcast();
  expect(app.getState()).toMatchObject({ status: 'live', error: null });
});

test('network loss is retried after 2, 4 and then every 8 s, fails at 60 s, and does not affect the recording', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  app.services.recorder.startRecording();
  const lostAtMs = app.clock.getMonotonicMs();
  const attemptTimesS = [];
  app.publisher.publish.mockImplementation((_destination, listener) => {
    attemptTimesS.push((app.clock.getMonotonicMs() - lostAtMs) / 1000);
    return app.clock.setTimer(() => listener({ kind: 'failed', failure: 'unreachable', detail: '' }), 0);
  });
  await app.runWith({ isNetworkLost: true }, 59_900);
  expect(app.getState().status).toBe('reconnecting');
  await app.clock.runFor(100);
  expect(app.getState()).toMatchObject({ status: 'error', error: 'connectionLost' });
  await app.clock.runFor(30_000);
  expect(attemptTimesS).toEqual([2, 6, 14, 22, 30, 38, 46, 54]);
  const { id } = await app.services.recorder.stopRecording();
  expect(app.services.sessions.findSession(id)).toMatchObject({ state: 'finished', sampleCount: 900 });
});

test('with isRetryUnlimited, refusals of a key that has worked are retried past 60 s, and elapsed time continues', async () => {
  const app = await createStreamingApp();
  app.services.streamSettings.updateValues({ isRetryUnlimited: true });
  await app.startBroadcast();
  const { liveSinceMs } = app.getState();
  await app.runWith({ isNetworkLost: true }, 1000);
  await app.runWith({ isNetworkLost: false, isKeyRefused: true }, 90_000);
  expect(app.getState().status).toBe('reconnecting');
  await app.runWith({ isKeyRefused: false }, 9000);
  expect(app.getState()).toMatchObject({ status: 'live', liveSinceMs });
});

test('a refused Retry reports the key, not a lost connection, and another key starts a new broadcast', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  await app.runWith({ isNetworkLost: true }, 60_000);
  await app.runWith({ isNetworkLost: false, isKeyRefused: true }, 0);
  await app.startBroadcast();
  expect(app.getState().error).toBe('keyExpired');
  await app.startBroadcast({ ...DESTINATION, streamKey: 'another-key' });
  expect(app.getState().error).toBe('keyRejected');
});

test('refusals until the end of an outage report the key', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  await app.runWith({ isNetworkLost: true }, 1000);
  await app.runWith({ isNetworkLost: false, isKeyRefused: true }, 58_000);
  expect(app.getState().status).toBe('reconnecting');
  await app.clock.runFor(1000);
  expect(app.getState().error).toBe('keyExpired');
});

test('a server that never responds times out', async () => {
  const app = await createStreamingApp();
  scriptServer(app);
  await app.startBroadcast();
  await app.clock.runFor(8500);
  expect(app.getState().status).toBe('connecting');
  await app.clock.runFor(1000);
  expect(app.getState().error).toBe('timedOut');
});

test('a connection that sends nothing for 10 s is replaced, also while JavaScript timers are stopped', async () => {
  const app = await createStreamingApp((ports) => ({ ...ports, clock: { ...ports.clock, setTimer: () => () => {} } }));
  app.simulator.player.dispose();
  const sendEvent = scriptServer(app);
  await app.startBroadcast();
  sendEvent({ kind: 'published' });
  await app.clock.runFor(9000);
  sendEvent({ kind: 'statistics', bufferSeconds: 5, sentBitrateBps: 0 });
  expect(app.getState().status).toBe('live');
  await app.clock.runFor(3200);
  expect(app.getState().status).toBe('reconnecting');
  expect(app.publisher.publish).toHaveBeenCalledTimes(2);
});

test('a server that accepts and closes immediately times out after 60 s', async () => {
  const app = await createStreamingApp();
  app.publisher.publish.mockImplementation((_destination, listener) =>
    app.clock.setTimer(() => {
      listener({ kind: 'published' });
      listener({ kind: 'failed', failure: 'dropped', detail: '' });
    }, 100),
  );
  await app.startBroadcast();
  await app.clock.runFor(60_000);
  expect(app.getState().error).toBe('connectionLost');
});

test('the bitrate settles below a slow uplink without reconnecting, and returns to the preset', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  await app.runWith({ uplinkBps: 800_000 }, 7000);
  expect(app.getState().isConnectionWeak).toBe(true);
  await app.clock.runFor(30_000);
  const sentBitratesBps = [];
  for (let second = 0; second < 60; second++) {
    await app.clock.runFor(1000);
    expect(app.getState()).toMatchObject({ status: 'live', isConnectionWeak: false });
    sentBitratesBps.push(app.getState().sentBitrateBps);
  }
  expect(sentBitratesBps.reduce((sum, bitrateBps) => sum + bitrateBps) / 60).toBeGreaterThan(600_000);
  await app.runWith({ uplinkBps: 20_000_000 }, 25_000);
  expect(app.getEncoder().settings.videoBitrateBps).toBe(3_000_000);
});

test('a new connection starts at the preset, unless the previous one overflowed its queue', async () => {
  const app = await createStreamingApp();
  const sendEvent = scriptServer(app);
  await app.startBroadcast();
  for (const [lastEvent, expectedBitrateBps] of [
    [{ kind: 'failed', failure: 'dropped', detail: '' }, 3_000_000],
    [{ kind: 'statistics', bufferSeconds: 21, sentBitrateBps: 500_000 }, 1_500_000],
  ]) {
    sendEvent({ kind: 'published' });
    sendEvent({ kind: 'statistics', bufferSeconds: 2, sentBitrateBps: 500_000 });
    sendEvent(lastEvent);
    await app.clock.runFor(5000);
    expect(app.getState().status).toBe('reconnecting');
    expect(app.getEncoder().settings.videoBitrateBps).toBe(expectedBitrateBps);
  }
});

test('after any events, a connection that was live never reports a rejected key, and fails once events stop', () => {
  const inputArbitrary = fc.oneof(
    fc.constantFrom({ kind: 'tick' }, { kind: 'published' }),
    fc.record({ kind: fc.constant('failed'), failure: fc.constantFrom('unreachable', 'refused', 'dropped') }),
    statisticsArbitrary,
  );
  const idleTicks = Array(75).fill([1000, { kind: 'tick' }]);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(9000), inputArbitrary)), fc.boolean(), (steps, isRetryUnlimited) => {
      let state = createConnectionState(0, false);
      let nowMs = 0;
      for (const [delayMs, input] of [[0, { kind: 'published' }], ...steps, ...idleTicks]) {
        nowMs += delayMs;
        state = applyConnectionInput(state, input, { nowMs, isRetryUnlimited, isInterrupted: false });
      }
      expect(isRetryUnlimited ? [undefined] : ['connectionLost', 'keyExpired']).toContain(state.error);
    }),
  );
});

test('after any reports, the bitrate is within its limits, and 25 reports of an empty queue restore it', () => {
  const emptyReports = Array(25).fill({ bufferSeconds: 0, sentBitrateBps: 1 });
  fc.assert(
    fc.property(fc.array(statisticsArbitrary), (reports) => {
      let state = createBitrateState(6_000_000);
      for (const report of [...reports, ...emptyReports]) {
        state = adaptBitrate(state, report, 6_000_000);
        expect(state.bitrateBps >= MIN_VIDEO_BITRATE_BPS && state.bitrateBps <= 6_000_000).toBe(true);
      }
      expect(state.bitrateBps).toBe(6_000_000);
    }),
  );
});

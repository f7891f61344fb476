import { expect, test } from 'vitest';

import { createStreamingApp, DESTINATION } from './streamingApp';

async function startUsbBroadcast() {
  const app = await createStreamingApp();
  app.services.streamSettings.updateValues({ videoSource: 'usb', audioSource: 'camera' });
  await app.runWith({ isUsbAttached: true }, 0);
  await app.startBroadcast();
  return app;
}

const getSources = (app) => [app.getEncoder().videoSource, app.getEncoder().audioSource];

test('an unplugged USB camera falls back to the phone without reconnecting, and returns when plugged in', async () => {
  const app = await startUsbBroadcast();
  await app.clock.runFor(10_000);
  expect(getSources(app)).toEqual(['usb', 'camera']);
  await app.runWith({ isUsbAttached: false }, 100);
  expect(getSources(app)).toEqual(['back', 'phone']);
  expect(app.getState()).toMatchObject({ status: 'live', videoFallback: 'unplugged', audioFallback: 'unplugged' });
  await app.runWith({ isUsbAttached: true }, 100);
  expect(getSources(app)).toEqual(['usb', 'camera']);
  expect(app.getState()).toMatchObject({ videoFallback: null, audioFallback: null });
  expect(app.publisher.publish).toHaveBeenCalledOnce();
});

test('a frozen USB picture falls back to the phone microphone first, and then to the phone camera', async () => {
  const app = await startUsbBroadcast();
  await app.runWith({ isUsbFrozen: true }, 6000);
  expect(getSources(app)).toEqual(['usb', 'phone']);
  await app.clock.runFor(5000);
  expect(getSources(app)).toEqual(['back', 'phone']);
  expect(app.getState()).toMatchObject({ status: 'live', videoFallback: 'failed' });
});

test('a USB camera that cannot be opened falls back to the phone camera', async () => {
  const app = await createStreamingApp();
  app.services.streamSettings.updateValues({ videoSource: 'usb' });
  app.publisher.selectVideoSource.mockRejectedValueOnce(new Error('USB permission denied'));
  await app.runWith({ isUsbAttached: true }, 0);
  await app.startBroadcast();
  expect(app.getState()).toMatchObject({ status: 'live', videoFallback: 'failed' });
  expect(getSources(app)).toEqual(['back', 'phone']);
});

test('the sources are opened again after an interruption, until they open', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  await app.runWith({ isCameraInUse: true }, 1000);
  app.publisher.selectVideoSource.mockRejectedValueOnce(new Error('The camera is still busy'));
  await app.runWith({ isCameraInUse: false }, 1000);
  expect(app.getState()).toMatchObject({ status: 'live', isInterrupted: true });
  await app.clock.runFor(1500);
  expect(app.getState().isInterrupted).toBe(false);
  expect(getSources(app)).toEqual(['back', 'phone']);
});

test('a muted stream is still muted after Retry', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  app.broadcaster.setMuted(true);
  await app.runWith({ isNetworkLost: true }, 61_000);
  await app.runWith({ isNetworkLost: false }, 0);
  await app.startBroadcast();
  expect(app.getEncoder().isMuted).toBe(true);
  app.broadcaster.setMuted(false);
  expect(app.getEncoder().isMuted).toBe(false);
});

test('mute ends with its broadcast', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  app.broadcaster.setMuted(true);
  app.broadcaster.stopBroadcast();
  await app.startBroadcast();
  expect([app.getState().isMuted, app.getEncoder().isMuted]).toEqual([false, false]);
});

test.each([
  ['startPreview', 'previewError', 'idle'],
  ['startBroadcast', 'error', 'error'],
])('after %s, %s follows the permissions until both are granted', async (functionName, errorName, status) => {
  const app = await createStreamingApp();
  await app.runWith({ isCameraGranted: false, isMicrophoneGranted: false }, 0);
  await app.broadcaster[functionName](DESTINATION);
  expect(app.getState()).toMatchObject({ status, [errorName]: 'cameraDenied' });
  await app.runWith({ isCameraGranted: true }, 0);
  expect(app.getState()).toMatchObject({ status, [errorName]: 'microphoneDenied' });
  await app.runWith({ isMicrophoneGranted: true }, 1000);
  expect(app.getState()).toMatchObject({ status: 'idle', error: null, previewError: null, encoderSettings: null });
});

test('a preview shows the gauges, sends nothing and ends in the background', async () => {
  const app = await createStreamingApp();
  await app.broadcaster.startPreview();
  await app.clock.runFor(500);
  expect([...app.getEncoder().overlays.keys()]).toContain('lapTimer');
  app.simulator.phone.lifecycle.setState({ isForeground: false });
  await app.clock.runFor(100);
  expect(app.getEncoder().settings).toBeNull();
  expect(app.publisher.publish).not.toHaveBeenCalled();
});

test('a broadcast without a recording keeps its GPS in the background, and releases it at the end', async () => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  app.simulator.phone.lifecycle.setState({ isForeground: false });
  await app.clock.runFor(10_000);
  expect(app.readGaugeTexts('speed')).toContain('0');
  app.broadcaster.stopBroadcast();
  expect(app.simulator.location.store.getState().isBackgroundEnabled).toBe(false);
});

test.each([
  ['heat', { thermalState: 'serious' }, 'overheated', { thermalState: 'critical' }],
  ['battery', { batteryLevel: 0.15 }, 'batteryEmpty', { batteryLevel: 0.05 }],
])('%s first reduces the video and then ends it, and the recording loses nothing', async (cause, low, error, last) => {
  const app = await createStreamingApp();
  await app.startBroadcast();
  app.services.recorder.startRecording();
  app.services.lapTimer.pressButton('start');
  app.simulator.phone.power.setState(low);
  app.publisher.setOverlayBitmap.mockClear();
  await app.clock.runFor(10_000);
  expect(app.getState()).toMatchObject({ status: 'live', videoReducedBy: cause });
  expect(app.getEncoder().settings.videoBitrateBps).toBe(1_500_000);
  expect(app.publisher.setOverlayBitmap.mock.calls.filter(([id]) => id === 'lapTimer')).toHaveLength(20);
  app.simulator.phone.power.setState(last);
  await app.clock.runFor(1000);
  expect(app.getState().error).toBe(error);
  expect(app.getEncoder().settings).toBeNull();
  const { id } = await app.services.recorder.stopRecording();
  expect(app.services.sessions.findSession(id).sampleCount).toBe(110);
});

test('charging restores the full bitrate', async () => {
  const app = await createStreamingApp();
  app.simulator.phone.power.setState({ batteryLevel: 0.1 });
  await app.startBroadcast();
  expect(app.getEncoder().settings.videoBitrateBps).toBe(1_500_000);
  app.simulator.phone.power.setState({ isCharging: true });
  await app.clock.runFor(16_000);
  expect(app.getEncoder().settings.videoBitrateBps).toBe(3_000_000);
});

test.each([
  'watchUsbDevices',
  'startCapture',
  'stopCapture',
  'selectAudioSource',
  'setMuted',
  'setVideoBitrate',
  'setOverlayBitmap',
  'publish',
  'enableBackgroundCapture',
])('an exception from %s is logged and does not affect the recording', async (functionName) => {
  const app = await createStreamingApp();
  app.publisher[functionName].mockImplementation(() => {
    throw new Error('Native failure');
  });
  app.services.recorder.startRecording();
  await app.startBroadcast();
  app.broadcaster.setMuted(true);
  await app.runWith({ uplinkBps: 400_000 }, 3000);
  app.broadcaster.stopBroadcast();
  await app.clock.runFor(1000);
  const { id } = await app.services.recorder.stopRecording();
  expect(app.services.sessions.findSession(id)).toMatchObject({ state: 'finished', sampleCount: 50 });
  expect(app.readText('logs/current.log')).toContain('Native failure');
});

test('rapid presses leave one broadcast, and Stop releases the camera, the sensors and the screen', async () => {
  const app = await createStreamingApp();
  for (let microtaskCount = 0; microtaskCount < 30; microtaskCount++) {
    void app.broadcaster.startPreview();
    void app.broadcaster.startBroadcast(DESTINATION);
    for (let index = 0; index < microtaskCount; index++) await null;
    app.broadcaster.stopBroadcast();
  }
  void app.broadcaster.startBroadcast(DESTINATION);
  await app.startBroadcast();
  expect(app.getState().status).toBe('live');
  expect(app.simulator.phone.store.getState().isInSessionMode).toBe(true);

  app.broadcaster.stopBroadcast();
  const lastSample = app.services.sampler.displayStore.getState();
  await app.clock.runFor(5000);
  expect(app.getState()).toMatchObject({ status: 'ended', sentBitrateBps: null });
  expect(app.getEncoder().settings).toBeNull();
  expect(app.services.sampler.displayStore.getState()).toBe(lastSample);
  expect(app.simulator.phone.store.getState().isInSessionMode).toBe(false);
});

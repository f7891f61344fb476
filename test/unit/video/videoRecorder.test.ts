import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { FRAME_INTERVAL_MS } from '../../../dev/broadcast/simulatedFile';
import { createMemoryFileStore } from '../../../dev/simulator/memoryFileStore';
import { readWholeFile } from '../../../src/core/runtime/fileStore';
import { indexVideoFile } from '../../../src/core/video/mp4File';
import { readFrameTimesMs } from '../../support/videoFrames';
import { createStreamingApp } from '../broadcast/streamingApp';

async function createVideoApp(settings = { isVideoRecorded: true }) {
  const app = await createStreamingApp();
  const { recorder, videoLibrary, videoRecorder, videoSettings, sessions } = app.services;
  videoSettings.updateValues(settings);
  await app.clock.runFor(1234);
  return {
    ...app,
    getVideoState: videoRecorder.store.getState,
    async recordFor(durationMs) {
      recorder.startRecording();
      await app.clock.runFor(durationMs);
      return recorder.store.getState().recording;
    },
    async stopRecording() {
      const { id } = await recorder.stopRecording();
      const parts = await videoLibrary.loadParts(id);
      const ranges = parts.map(({ startMs, endMs }) => [startMs, endMs]);
      return { ...sessions.findSession(id), parts, ranges };
    },
  };
}

test('REC records no video by default', async () => {
  const app = await createVideoApp({});
  await app.recordFor(2000);
  expect((await app.stopRecording()).parts).toEqual([]);
  expect(app.publisher.startCapture).not.toHaveBeenCalled();
});

test('one file covers the recording while a stream starts, adapts, reconnects, fails and stops', async () => {
  const app = await createVideoApp();
  const { originMs } = await app.recordFor(2000);
  await app.startBroadcast();
  await app.runWith({ uplinkBps: 400_000 }, 5000);
  await app.runWith({ isNetworkLost: true }, 61_000);
  await app.runWith({ isNetworkLost: false }, 0);
  await app.startBroadcast();
  app.broadcaster.setMuted(true);
  app.broadcaster.stopBroadcast();
  await app.clock.runFor(2000);
  expect(app.getEncoder().isMuted).toBe(false);
  const { ranges, parts } = await app.stopRecording();
  expect(ranges).toEqual([[0, 72_000]]);
  const expectedTimesMs = Array.from(
    { length: 72_000 / FRAME_INTERVAL_MS },
    (_, index) => originMs + index * FRAME_INTERVAL_MS,
  );
  expect(readFrameTimesMs(app, parts[0].filePath)).toEqual(expectedTimesMs);
  expect(app.publisher.startCapture).toHaveBeenCalledOnce();
  expect(app.getEncoder().settings).toBeNull();
});

test('a stream that joins a video starts at its preset bitrate', async () => {
  const app = await createVideoApp();
  await app.recordFor(1000);
  await app.startBroadcast();
  await app.runWith({ uplinkBps: 400_000 }, 5000);
  app.broadcaster.stopBroadcast();
  await app.startBroadcast();
  expect(app.getEncoder().settings.videoBitrateBps).toBe(3_000_000);
});

test("a stream's copy starts a recording once it is live, and continues until STOP", async () => {
  const app = await createVideoApp({ isStreamCopyKept: true });
  await app.runWith({ isKeyRefused: true }, 0);
  await app.startBroadcast();
  expect(app.services.recorder.store.getState().recording).toBeNull();
  await app.runWith({ isKeyRefused: false }, 0);
  await app.startBroadcast();
  app.broadcaster.stopBroadcast();
  await app.clock.runFor(2400);
  expect((await app.stopRecording()).ranges).toEqual([[0, 3000]]);
});

test('a reconnection does not restart a copy that the rider stopped', async () => {
  const app = await createVideoApp({ isStreamCopyKept: true });
  await app.startBroadcast();
  await app.stopRecording();
  await app.runWith({ isNetworkLost: true }, 1000);
  await app.runWith({ isNetworkLost: false }, 3000);
  expect(app.getState().status).toBe('live');
  expect(app.services.recorder.store.getState().recording).toBeNull();
});

test.each([
  ['isCameraInUse', [0, 3000, 4000, 8000]],
  ['isFileEncoderFailing', [0, 3000, 5000, 8000]],
])('after one second of %s, the video continues in a new part', async (faultName, expectedTimesMs) => {
  const app = await createVideoApp();
  await app.recordFor(3000);
  await app.runWith({ [faultName]: true }, 1000);
  expect(app.getVideoState().status).toBe('waiting');
  await app.runWith({ [faultName]: false }, 4000);
  expect((await app.stopRecording()).ranges.flat()).toEqual(expectedTimesMs);
});

test.each([
  ['storageLow', ({ storage }) => storage.store.setState({ level: 'low' })],
  ['overheated', ({ phone }) => phone.power.setState({ thermalState: 'critical' })],
  ['batteryEmpty', ({ phone }) => phone.power.setState({ batteryLevel: 0.05 })],
  ['writeFailed', ({ broadcast }) => broadcast.conditions.setState({ isFileEncoderFailing: true })],
])('%s ends the video and closes the camera, and the recording continues', async (error, injectFault) => {
  const app = await createVideoApp();
  await app.recordFor(3000);
  injectFault(app.simulator);
  await app.clock.runFor(7000);
  expect(app.getVideoState()).toEqual({ status: 'off', error });
  expect(app.getEncoder().settings).toBeNull();
  const session = await app.stopRecording();
  expect(session).toMatchObject({ state: 'finished', sampleCount: 100, parts: [{ startMs: 0 }] });
  expect(session.parts[0].endMs).toBeGreaterThanOrEqual(3000);
  expect(app.getVideoState().error).toBeNull();
});

test.each([
  ['never writes or closes', () => () => new Promise(() => undefined)],
  ['throws', () => expect.fail('Native failure')],
])('an encoder that %s ends only the video', async (_, recordFile) => {
  const app = await createVideoApp();
  app.publisher.recordFile.mockImplementation(recordFile);
  await app.recordFor(40_000);
  expect(app.getVideoState().error).toBe('writeFailed');
  const { id } = await app.services.recorder.stopRecording();
  expect(app.services.sessions.findSession(id).sampleCount).toBe(400);
});

test('REC never prompts for the camera, and the video starts once it is allowed', async () => {
  const app = await createVideoApp();
  const requestPermissions = vi.spyOn(app.simulator.platform.capturePermissions, 'requestPermissions');
  await app.runWith({ isCameraGranted: false }, 0);
  await app.recordFor(2000);
  expect(app.getVideoState().error).toBe('cameraDenied');
  await app.runWith({ isCameraGranted: true }, 2000);
  expect((await app.stopRecording()).ranges).toEqual([[2000, 4000]]);
  expect(requestPermissions).not.toHaveBeenCalled();
});

test.each([true, false])(
  'saving to photos with the permission %s reports that, and leaves no copy',
  async (isGranted) => {
    const app = await createVideoApp();
    const { originMs } = await app.recordFor(3000);
    const { id, parts } = await app.stopRecording();
    await app.runWith({ isPhotoLibraryGranted: isGranted }, 0);
    const savedTimesMs = [];
    app.simulator.phone.onShare(({ filePath }) => savedTimesMs.push(readFrameTimesMs(app, filePath)[0] - originMs));
    const request = { sessionId: id, part: parts[0], range: { startMs: 1000, endMs: 3000 }, name: 'Lap 1' };
    expect(await app.services.videoLibrary.exportClip({ ...request, target: 'photoLibrary' })).toBe(isGranted);
    expect(savedTimesMs).toEqual(isGranted ? [1000] : []);
    expect(app.fileStore.listDirectory(`cache/sessions/${id}/video`)).toEqual([]);
  },
);

test('a clip starts at the keyframe before its range, and video is deleted alone or with its session', async () => {
  const app = await createVideoApp();
  const { videoLibrary, sessionLibrary, sessions } = app.services;
  const { originMs } = await app.recordFor(10_000);
  const { id, parts } = await app.stopRecording();
  const range = { startMs: 2500, endMs: 6250 };
  await videoLibrary.exportClip({ sessionId: id, part: parts[0], range, name: 'a/b: lap 1', target: 'shareSheet' });
  const { filePath } = app.sharedItems.at(-1);
  expect(filePath).toMatch(/\/a_b_ lap 1\.mp4$/);
  const timesMs = readFrameTimesMs(app, filePath);
  expect([timesMs[0] - originMs, timesMs.at(-1) - originMs]).toEqual([2000, 6200]);

  await app.recordFor(2000);
  const other = await app.stopRecording();
  await videoLibrary.deleteVideo(id);
  expect(app.fileStore.getFileSize(filePath)).toBeNull();
  expect(sessions.findSession(id).sampleCount).toBe(100);
  expect(await videoLibrary.measureSizes()).toEqual([{ sessionId: other.id, sizeBytes: other.parts[0].sizeBytes }]);
  await sessionLibrary.deleteSession(other.id);
  expect(await videoLibrary.measureSizes()).toEqual([]);
});

test('a file truncated at any byte keeps its whole fragments, also when indexing is interrupted at any byte', async () => {
  const app = await createVideoApp();
  const { session, originMs } = await app.recordFor(5000);
  const bytes = Buffer.from(readWholeFile(app.fileStore, `sessions/${session.id}/video/part-1.mp4`));
  const headerBytes = bytes.indexOf('moof') - 4;
  const fragmentBytes = (bytes.length - headerBytes) / 5;
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), fc.nat(2000), async (sizeBytes, writtenBytes) => {
      const fileStore = createMemoryFileStore(new Map([['a.mp4', [new Uint8Array(bytes.subarray(0, sizeBytes))]]]));
      const file = fileStore.openRandomAccess('a.mp4');
      const writeBytesAt = (offset, content) =>
        expect.fail(file.writeBytesAt(offset, content.subarray(0, writtenBytes)));
      const failingStore = { ...fileStore, openRandomAccess: () => ({ ...file, writeBytesAt }) };
      await indexVideoFile({ ...app, fileStore: failingStore }, 'a.mp4').catch(() => undefined);

      const isPlayable = (await indexVideoFile({ ...app, fileStore }, 'a.mp4')) !== null;
      const length = (1000 / FRAME_INTERVAL_MS) * Math.floor((sizeBytes - headerBytes) / fragmentBytes);
      expect(isPlayable ? readFrameTimesMs({ fileStore }, 'a.mp4') : []).toEqual(
        Array.from({ length }, (_, index) => originMs + index * FRAME_INTERVAL_MS),
      );
    }),
  );
});

test("on a known track, the burned-in GPS lap time is within 100 ms of the session's", async () => {
  const firstApp = await createStreamingApp();
  await firstApp.recordSession(200_000);
  const { fileStore, database } = firstApp.simulator.platform;
  const app = await createStreamingApp(undefined, { fileStore, database });
  const { recorder, sessions, videoSettings } = app.services;
  videoSettings.updateValues({ isVideoRecorded: true });
  app.simulator.player.startRide();
  recorder.startRecording();
  await app.clock.runFor(50);
  const frames = [];
  while (frames.length < 250) {
    await app.clock.runFor(1000);
    frames.push({ timeMs: app.clock.getMonotonicMs(), text: app.readGaugeTexts('lapTimer').at(-3) });
  }
  const laps = sessions.listLaps((await recorder.stopRecording()).id).filter(({ kind }) => kind === 'timed');
  const errorsMs = laps.flatMap(({ startMs, durationMs }) =>
    frames
      .filter(({ timeMs }) => timeMs > startMs && timeMs < startMs + durationMs)
      .map(({ timeMs, text }) => Math.abs(text[0] * 60_000 + text.slice(2) * 1000 - (timeMs - startMs))),
  );
  expect(errorsMs.length).toBeGreaterThan(100);
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(100);
});

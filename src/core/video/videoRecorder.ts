import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { BroadcastState } from '../broadcast/broadcastState';
import type { Capture } from '../capture/capture';
import { ENCODER_PRESETS, type CaptureSettings } from '../capture/captureSettings';
import { isPermissionError, type CaptureError } from '../capture/captureState';
import type { ActiveRecording, Recorder } from '../recording/recorder';
import { runIsolated } from '../runtime/logger';
import { subscribeWhile, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import { recordParts, type PartDependencies, type PartError } from './partRecorder';
import { getVideoFreeBytes } from './videoLibrary';

export const videoSettingsSchema = z.object({
  /** REC also records video. */
  isVideoRecorded: z.boolean().default(false),
  /** Going live starts a recording with video. */
  isStreamCopyKept: z.boolean().default(false),
});

export type VideoSettings = z.infer<typeof videoSettingsSchema>;

export type VideoError = CaptureError | PartError;

export interface VideoState {
  /** `waiting`: the camera is starting or interrupted, or the next part has no frame yet. */
  status: 'off' | 'waiting' | 'recording';
  /** Why the running recording's video has ended. */
  error: VideoError | null;
}

/** Accompanies a recording with video. A failure ends only the video. */
export interface VideoRecorder {
  store: ReadonlyStore<VideoState>;
  /** The duration of video that fits in the free space. Infinite when the OS does not report it. */
  getRemainingMs: () => number;
  dispose: Unsubscribe;
}

interface VideoRecorderDependencies extends PartDependencies {
  capture: Capture;
  recorder: Pick<Recorder, 'store' | 'startRecording'>;
  captureSettingsStore: ReadonlyStore<CaptureSettings>;
  videoSettingsStore: ReadonlyStore<VideoSettings>;
  broadcastStore: ReadonlyStore<BroadcastState>;
}

export function createVideoRecorder(dependencies: VideoRecorderDependencies): VideoRecorder {
  const { capture, recorder, captureSettingsStore, videoSettingsStore, broadcastStore, fileStore, logger } =
    dependencies;
  const store = createStore<VideoState>(() => ({ status: 'off', error: null }));
  /** Everything that the running video holds, or null. */
  let disposers: Unsubscribe[] | null = null;
  /** The recording that a stream has been live in. Its copy continues until STOP. */
  let streamedRecording: ActiveRecording | null = null;

  function stopVideo(error: VideoError | null): void {
    if (error !== null) logger.warn(`Video ended with error ${error}`);
    for (const dispose of disposers?.splice(0).reverse() ?? []) runIsolated(logger, 'Ending the video', dispose);
    disposers = null;
    store.setState({ status: 'off', error });
  }

  async function startVideo(recording: ActiveRecording): Promise<void> {
    const ownDisposers: Unsubscribe[] = (disposers = []);
    store.setState({ status: 'waiting', error: null });
    const error = (await capture.checkAccess()) ?? (getVideoFreeBytes(fileStore) === 0 ? 'storageLow' : null);
    if (disposers !== ownDisposers) return;
    if (error !== null) return stopVideo(error);
    const onStatus = (status: VideoState['status']): void => store.setState({ status });
    const startParts = (): Unsubscribe => recordParts(dependencies, { recording, onStatus, onError: stopVideo });
    const onReady = (): unknown =>
      ownDisposers.push(subscribeWhile(capture.store, (state) => !state.isInterrupted, startParts));
    ownDisposers.push(capture.acquire({ onReady, onFailure: stopVideo }), capture.acquireBackgroundCapture());
  }

  function updateVideo(): void {
    const { recording } = recorder.store.getState();
    const { isVideoRecorded, isStreamCopyKept } = videoSettingsStore.getState();
    if (broadcastStore.getState().status === 'live') streamedRecording = recording;
    if (recording === null || !(isVideoRecorded || (isStreamCopyKept && recording === streamedRecording)))
      return stopVideo(null);
    if (disposers !== null || store.getState().error !== null) return;
    startVideo(recording).catch((error: unknown) => {
      logger.error('Starting the video failed', error);
      stopVideo('captureFailed');
    });
  }

  function startStreamCopy(): void {
    if (!videoSettingsStore.getState().isStreamCopyKept || broadcastStore.getState().status !== 'live') return;
    runIsolated(logger, "Starting the stream's recording", recorder.startRecording);
    if (recorder.store.getState().recording === null) stopVideo('storageLow');
  }

  if (videoSettingsStore.getState().isVideoRecorded) void capture.checkAccess();
  return {
    store,
    getRemainingMs() {
      const { fileBitrateBps, audioBitrateBps } =
        capture.store.getState().encoderSettings ?? ENCODER_PRESETS[captureSettingsStore.getState().resolution];
      return (getVideoFreeBytes(fileStore) * 8000) / (fileBitrateBps + audioBitrateBps);
    },
    dispose: combineSubscriptions(
      recorder.store.subscribe(({ recording }, previous) => recording === previous.recording || updateVideo()),
      videoSettingsStore.subscribe((_, previous) => {
        updateVideo();
        if (!previous.isStreamCopyKept) startStreamCopy();
      }),
      broadcastStore.subscribe(({ status }, previous) => {
        if (status === previous.status) return;
        updateVideo();
        if (previous.liveSinceMs === null) startStreamCopy();
      }),
      capture.store.subscribe(({ permissionError }) => {
        if (!isPermissionError(store.getState().error)) return;
        store.setState({ error: permissionError });
        updateVideo();
      }),
      () => stopVideo(null),
    ),
  };
}

import type { Capture } from '../capture/capture';
import type { CaptureError } from '../capture/captureState';
import type { CaptureDevice, EncoderSettings } from '../capture/ports';
import type { Clock } from '../runtime/clock';
import { indexVideoFile, type Mp4Dependencies } from '../video/mp4File';
import { getDurationMs } from '../video/mp4Index';
import { evaluateRequirements, type Check, type CheckContext, type CheckResult } from './check';

const DIRECTORY = 'self-test-video';
const FILE_PATH = `${DIRECTORY}/video.mp4`;
const DURATION_MS = 3000;
/** Above the capture's own start timeout. */
const START_TIMEOUT_MS = 35_000;
const CLOSE_TIMEOUT_MS = 10_000;
/** Android repeats a stalled camera's frame at 10 Hz, and a camera in low light can slow down to 15 Hz. */
const MIN_FRAMES_PER_SECOND = 12;
/** Between the file's end, from its start time and duration, and the time at which it was closed. */
const MAX_TIME_ERROR_MS = 500;

const ADVICE: Record<CaptureError, string> = {
  cameraDenied: 'Allow the camera for Trackside in the phone’s settings.',
  microphoneDenied: 'Allow the microphone for Trackside in the phone’s settings.',
  overheated: 'Let the phone cool, and check again.',
  batteryEmpty: 'Charge the phone, and check again.',
  captureFailed: 'Close other apps that use the camera or the microphone, or choose a lower resolution.',
};

interface VideoCheckDependencies extends Mp4Dependencies {
  capture: Capture;
  captureDevice: Pick<CaptureDevice, 'recordFile'>;
  clock: Clock;
}

/** Records the running capture, and reads the file back. */
async function checkFile(
  dependencies: VideoCheckDependencies,
  context: CheckContext,
  { height }: EncoderSettings,
): Promise<CheckResult> {
  const { capture, captureDevice, fileStore, clock } = dependencies;
  const file = { startMs: NaN, isClosed: false };
  fileStore.deletePath(DIRECTORY);
  fileStore.openWriter(FILE_PATH).close();
  const closeNativeFile = captureDevice.recordFile(FILE_PATH, (event) => {
    if (event.kind === 'failed') context.reportError(new Error(event.detail));
    else file.startMs = clock.getMonotonicMs() - event.firstFrameAgeMs;
  });
  let closing: Promise<unknown> | undefined;
  const closeFile = (): void =>
    void (closing ??= closeNativeFile().then(() => (file.isClosed = true), context.reportError));
  context.addDisposers(closeFile, () => fileStore.deletePath(DIRECTORY));
  await context.waitFor(DURATION_MS);
  const closedAtMs = clock.getMonotonicMs();
  closeFile();
  const isClosed = await context.waitUntil(() => file.isClosed, CLOSE_TIMEOUT_MS);
  const tracks = isClosed ? await indexVideoFile(dependencies, FILE_PATH) : null;
  if (tracks === null) throw new Error(`${FILE_PATH} has no frame; isClosed is ${isClosed}`);

  const durationMs = getDurationMs(tracks[0]);
  const framesPerSecond = Math.round((tracks[0].sizes.length * 1000) / durationMs);
  const timeErrorMs = Math.round(Math.abs(file.startMs + durationMs - closedAtMs));
  const { isInterrupted, videoFallback } = capture.store.getState();
  return evaluateRequirements(
    `${height}p at ${framesPerSecond} fps, ${tracks.length > 1 ? 'with' : 'without'} sound, in step within ${timeErrorMs} ms`,
    [!isInterrupted && framesPerSecond >= MIN_FRAMES_PER_SECOND, ADVICE.captureFailed],
    [videoFallback === null, 'The USB camera gave no picture. Plug it in again, and allow Trackside to use it.'],
    [
      timeErrorMs <= MAX_TIME_ERROR_MS,
      'Videos will not line up with your laps. Share this report with the developers.',
    ],
  );
}

export function createVideoCheck(dependencies: VideoCheckDependencies): Check {
  const { capture } = dependencies;
  return {
    id: 'video',
    title: 'Camera and video',
    optionalHint: 'For Record video and Go Live',
    errorAdvice: 'The phone could not encode or save a video. Free some storage, or choose a lower resolution.',
    async run(context) {
      if (capture.store.getState().encoderSettings !== null)
        return { status: 'skipped', measurement: 'The camera is in use' };
      const camera: { error: CaptureError | null; settings?: EncoderSettings } = {
        error: await capture.requestAccess(),
      };
      // Rejects if the check was cancelled during the permission prompt.
      await context.waitFor(1);
      if (camera.error === null) {
        context.showInstruction('Filming for a few seconds. The video is deleted afterwards.');
        context.addDisposers(
          capture.acquire({
            onReady: (settings) => (camera.settings = settings),
            onFailure: (error) => (camera.error = error),
          }),
        );
        await context.waitUntil(() => camera.error !== null || camera.settings !== undefined, START_TIMEOUT_MS);
      }
      if (camera.settings !== undefined) return checkFile(dependencies, context, camera.settings);
      return { status: 'failed', measurement: '', advice: ADVICE[camera.error ?? 'captureFailed'] };
    },
  };
}

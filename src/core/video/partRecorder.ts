import type { CaptureDevice, FileEvent } from '../capture/ports';
import type { ActiveRecording } from '../recording/recorder';
import type { Clock } from '../runtime/clock';
import type { FileStore } from '../runtime/fileStore';
import type { Logger } from '../runtime/logger';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import type { Sampler } from '../telemetry/sampler';
import { getVideoFreeBytes, type OpenPart, type VideoLibrary } from './videoLibrary';

const CHECK_INTERVAL_MS = 2000;
/** An encoder can stop without an error, so a file that does not grow for this long has failed. */
const STALL_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 1000;
/** Of consecutive parts that fail before `STABLE_PART_MS`. */
const MAX_FAILURE_COUNT = 3;
const STABLE_PART_MS = 30_000;

export type PartError = 'storageLow' | 'writeFailed';

export interface PartDependencies {
  captureDevice: Pick<CaptureDevice, 'recordFile'>;
  videoLibrary: Pick<VideoLibrary, 'createPart'>;
  fileStore: FileStore;
  sampler: Sampler;
  clock: Clock;
  logger: Logger;
}

interface PartRequest {
  recording: ActiveRecording;
  onStatus: (status: 'waiting' | 'recording') => void;
  /** Never called synchronously. It must end the subscription. */
  onError: (error: PartError) => void;
}

/** Times are monotonic. */
interface RunningPart extends OpenPart {
  closeFile?: () => Promise<void>;
  openedAtMs: number;
  sizeBytes: number;
  stallDeadlineMs: number;
}

/** Writes the running capture to a part, and to a new one after a failure. Deadlines are checked on the sampler's ticks. */
export function recordParts(
  dependencies: PartDependencies,
  { recording, onStatus, onError }: PartRequest,
): Unsubscribe {
  const { captureDevice, videoLibrary, fileStore, sampler, clock, logger } = dependencies;
  const getRecordingTimeMs = (): number => clock.getMonotonicMs() - recording.originMs;
  let runningPart: RunningPart | null = null;
  let failureCount = 0;
  let nextCheckMs = 0;

  function closePart(): void {
    const part = runningPart;
    runningPart = null;
    void part?.finishPart(new Promise((resolve) => resolve(part.closeFile?.())));
    onStatus('waiting');
  }

  function handleFailure(cause: unknown): void {
    logger.error('A video part failed', cause);
    const nowMs = clock.getMonotonicMs();
    failureCount = nowMs - (runningPart?.openedAtMs ?? nowMs) < STABLE_PART_MS ? failureCount + 1 : 0;
    nextCheckMs = nowMs + RETRY_DELAY_MS;
    closePart();
  }

  function runPartStep(step: () => void): void {
    try {
      step();
    } catch (error) {
      handleFailure(error);
    }
  }

  function handleFileEvent(event: FileEvent): void {
    if (event.kind === 'failed') return handleFailure(event.detail);
    runningPart?.setStartMs(getRecordingTimeMs() - event.firstFrameAgeMs);
    onStatus('recording');
  }

  function openPart(): void {
    const openedAtMs = clock.getMonotonicMs();
    const part = videoLibrary.createPart(recording.session.id, getRecordingTimeMs());
    runningPart = { ...part, openedAtMs, sizeBytes: 0, stallDeadlineMs: openedAtMs + STALL_TIMEOUT_MS };
    runningPart.closeFile = captureDevice.recordFile(part.filePath, (event) =>
      runPartStep(() => handleFileEvent(event)),
    );
  }

  function checkPart(): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs < nextCheckMs) return;
    nextCheckMs = nowMs + CHECK_INTERVAL_MS;
    if (failureCount >= MAX_FAILURE_COUNT) return onError('writeFailed');
    if (getVideoFreeBytes(fileStore) === 0) return onError('storageLow');
    if (runningPart === null) return openPart();
    const { filePath } = runningPart;
    const sizeBytes = fileStore.getFileSize(filePath) ?? 0;
    if (sizeBytes > runningPart.sizeBytes) {
      Object.assign(runningPart, { sizeBytes, stallDeadlineMs: nowMs + STALL_TIMEOUT_MS });
      fileStore.syncFileAsync(filePath).catch((error: unknown) => logger.warn(`Syncing ${filePath} failed`, error));
    } else if (nowMs >= runningPart.stallDeadlineMs) {
      handleFailure(`${filePath} did not grow for ${STALL_TIMEOUT_MS} ms`);
    }
  }

  runPartStep(openPart);
  return combineSubscriptions(
    sampler.displayStore.subscribe(() => runPartStep(checkPart)),
    closePart,
  );
}

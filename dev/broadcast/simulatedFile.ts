import type { CaptureDevice, FileEvent } from '../../src/core/capture/ports';
import { setRepeatingTimer, type Clock } from '../../src/core/runtime/clock';
import { getErrorMessage } from '../../src/core/runtime/errors';
import type { FileStore } from '../../src/core/runtime/fileStore';
import type { ReadonlyStore } from '../../src/core/runtime/store';
import { buildBox, joinBytes } from '../../src/core/video/mp4Boxes';
import type { StreamConditions } from './streamConditions';

/** The step of the simulator's clock. */
export const FRAME_INTERVAL_MS = 50;
const FRAGMENT_INTERVAL_MS = 1000;

export interface EncoderOutput {
  writeBytes: (bytes: Uint8Array) => void;
  reportFailure: (error: unknown) => void;
}

/** Encodes the capture from now on as fragmented MP4. The returned function resolves after the last `writeBytes`. */
export type StartFileEncoder = (output: EncoderOutput) => () => Promise<void>;

export interface FileEnvironment {
  clock: Clock;
  fileStore: FileStore;
  conditions: ReadonlyStore<StreamConditions>;
}

/** `recordFile` for any of the fake encoders, with the faults of `conditions`. */
export function createFileRecorder(
  { clock, fileStore, conditions }: FileEnvironment,
  startEncoder: StartFileEncoder,
): CaptureDevice['recordFile'] {
  return (filePath, listener) => {
    const startMs = clock.getMonotonicMs();
    const writer = fileStore.openWriter(filePath);
    let isClosed = false;
    let hasFailed = false;

    function sendEvent(buildEvent: () => FileEvent): void {
      clock.setTimer(() => isClosed || listener(buildEvent()), 0);
    }

    function reportFailure(error: unknown): void {
      hasFailed = true;
      sendEvent(() => ({ kind: 'failed', detail: getErrorMessage(error) }));
    }

    function writeBytes(bytes: Uint8Array): void {
      try {
        if (conditions.getState().isFileEncoderFailing) throw new Error('The video encoder failed');
        if (!hasFailed) writer.writeBytes(bytes);
      } catch (error) {
        reportFailure(error);
      }
    }

    sendEvent(() => ({ kind: 'started', firstFrameAgeMs: clock.getMonotonicMs() - startMs }));
    const stopEncoder = startEncoder({ writeBytes, reportFailure });
    return () => {
      isClosed = true;
      return stopEncoder().finally(writer.close);
    };
  };
}

function buildFileHeader(): Uint8Array {
  const sampleTable = buildBox('stbl', buildBox('stsd', [0, 0]));
  const media = buildBox(
    'mdia',
    buildBox('mdhd', [0, 0, 0, 1000, 0, 0]),
    buildBox('hdlr', [0, 0], 'vide'),
    buildBox('minf', buildBox('vmhd', [1, 0, 0]), sampleTable),
  );
  const track = buildBox('trak', buildBox('tkhd', [0, 0, 0, 1, 0, 0], new Uint8Array(60)), media);
  return joinBytes(buildBox('ftyp', 'isom', [0]), buildBox('moov', track, buildBox('mvex')));
}

/** Like Media3's fragments, it has no decode time. The first frame is its only keyframe. */
function buildFragment(frameTimesMs: number[]): Uint8Array {
  const buildHeader = (dataOffset: number): Uint8Array => {
    const defaults = buildBox('tfhd', [0x20038, 1, FRAME_INTERVAL_MS, 8, 0x10000]);
    return buildBox('moof', buildBox('traf', defaults, buildBox('trun', [0x5, frameTimesMs.length, dataOffset, 0])));
  };
  return joinBytes(
    buildHeader(buildHeader(0).length + 8),
    buildBox(
      'mdat',
      frameTimesMs.flatMap((timeMs) => [0, timeMs]),
    ),
  );
}

/** For headless runs: a real container in which each frame is only its monotonic time, as a 64-bit integer. */
export function createTimestampEncoder(clock: Clock): StartFileEncoder {
  return ({ writeBytes }) => {
    let nextFrameMs = clock.getMonotonicMs();
    function writeFragment(): void {
      const frameTimesMs = [];
      for (; nextFrameMs < clock.getMonotonicMs(); nextFrameMs += FRAME_INTERVAL_MS) frameTimesMs.push(nextFrameMs);
      if (frameTimesMs.length > 0) writeBytes(buildFragment(frameTimesMs));
    }
    writeBytes(buildFileHeader());
    const cancelTimer = setRepeatingTimer(clock, writeFragment, FRAGMENT_INTERVAL_MS);
    return () => {
      cancelTimer();
      return Promise.resolve(writeFragment());
    };
  };
}

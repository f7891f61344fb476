import { appendSrtBlock, createSrtLayout, type RecordingStart } from '../formats/srt/srtWriter';
import { TextBuffer } from '../formats/textBuffer';
import { getLapEndMs, type Lap, type RunningLap } from '../telemetry/lap';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { Sample } from '../telemetry/sampler';

/**
 * Turns samples, laps and flashes on the monotonic clock into SRT text in recording time.
 * It buffers the latest sample, so that a flash can mark the nearest block.
 */
export interface BlockSequencer {
  pushSample: (sample: Sample, runningLap: RunningLap | null) => void;
  pushLap: (lap: Lap) => void;
  pushFlash: (onsetMs: number) => void;
  /** Releases the held sample, and with it every lap and flash that no block carries yet. Returns the duration. */
  finishBlocks: (stopMs: number) => number;
  /** Returns the whole blocks released since the last call. */
  takeBytes: () => Uint8Array;
}

interface HeldSample extends Sample {
  runningLap: RunningLap | null;
}

export function createBlockSequencer(originMs: number, start: RecordingStart): BlockSequencer {
  const layout = createSrtLayout(start);
  const buffer = new TextBuffer();
  const pendingLaps: Lap[] = [];
  const pendingFlashesMs: number[] = [];
  let heldSample: HeldSample | null = null;
  let blockCount = 0;

  function releaseBlock({ values, runningLap }: HeldSample, isFinal: boolean): void {
    const timeMs = blockCount * SAMPLE_INTERVAL_MS;
    const isLapDue = pendingLaps.length > 0 && (isFinal || getLapEndMs(pendingLaps[0]) < timeMs);
    const isFlashDue =
      pendingFlashesMs.length > 0 && (isFinal || pendingFlashesMs[0] < timeMs + SAMPLE_INTERVAL_MS / 2);
    appendSrtBlock(buffer, layout, {
      index: blockCount++,
      values,
      fixAgeMs: values.fix === null ? null : originMs + timeMs - values.fix.timeMs,
      runningLap: runningLap === null ? null : { index: runningLap.index, startMs: runningLap.startMs - originMs },
      closedLap: isLapDue ? (pendingLaps.shift() ?? null) : null,
      flashMs: isFlashDue ? (pendingFlashesMs.shift() ?? null) : null,
    });
  }

  return {
    pushSample({ timeMs, values }, runningLap) {
      if (heldSample !== null) releaseBlock(heldSample, false);
      heldSample = { timeMs, values, runningLap };
    },
    pushLap: (lap) => pendingLaps.push({ ...lap, startMs: lap.startMs - originMs }),
    pushFlash: (onsetMs) => pendingFlashesMs.push(onsetMs - originMs),
    finishBlocks(stopMs) {
      if (heldSample !== null) {
        // A block that starts exactly at the stop covers none of the recording.
        if (heldSample.timeMs < stopMs || blockCount === 0) releaseBlock(heldSample, true);
        while (pendingLaps.length + pendingFlashesMs.length > 0)
          releaseBlock({ ...heldSample, runningLap: null }, true);
        heldSample = null;
      }
      return blockCount * SAMPLE_INTERVAL_MS;
    },
    takeBytes: () => buffer.takeBytes(),
  };
}

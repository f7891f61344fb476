import type { Footage } from '../video/footage';
import { limitSize } from '../video/frameSize';
import { buildLumaFilter, type LumaOutput } from '../video/lumaFrames';
import { buildPyramid, computePixelWeights, estimateFrameMotion, type FrameMotion } from './frameMotion';

const FRAME_LONG_SIDE_PX = 160;
const POINTS_PER_PIXEL_SIDE = 4;
const MIN_FRAME_INTERVAL_MS = 60;
const MAX_FRAME_INTERVAL_MS = 400;
/** About three minutes. The frames of a batch share one mask, and are then released. */
const BATCH_FRAME_COUNT = 2700;
const MASK_FRAME_COUNT = 120;
const ROTATION_FILTERS: Record<number, string | undefined> = {
  90: 'transpose=cclock',
  180: 'hflip,vflip',
  270: 'transpose=clock',
};

/** The camera's rotation between two frames. */
export interface MotionStep {
  startMs: number;
  endMs: number;
  /** To the right, in lengths of the frame's long side. */
  pan: number;
  /** Clockwise, as seen from behind the camera. */
  rollRad: number;
}

export interface MotionTracker {
  output: LumaOutput;
  finishSteps: () => MotionStep[];
}

interface Frame {
  luma: Uint8Array;
  timeMs: number;
}

/** At a standstill every edge is persistent, so the mask comes from the frames that change most. */
function selectMovingFrames(frames: readonly Frame[]): Uint8Array[] {
  const samples: { luma: Uint8Array; change: number }[] = [];
  for (let index = 1; index < frames.length; index += Math.ceil(frames.length / MASK_FRAME_COUNT)) {
    const [{ luma }, previous] = [frames[index], frames[index - 1]];
    samples.push({ luma, change: luma.reduce((sum, value, pixel) => sum + Math.abs(value - previous.luma[pixel]), 0) });
  }
  samples.sort((a, b) => b.change - a.change);
  return samples.filter(({ change }) => change >= 0.4 * samples[samples.length >> 3].change).map(({ luma }) => luma);
}

/** Frames must be in order. They can come from several ranges of the footage. */
export function createMotionTracker(footage: Footage): MotionTracker {
  const size = limitSize(footage.size, FRAME_LONG_SIDE_PX);
  const longSidePx = Math.max(size.width, size.height);
  const steps: MotionStep[] = [];
  let frames: Frame[] = [];

  function processBatch(): void {
    if (frames.length < 2) return;
    const weights = computePixelWeights(selectMovingFrames(frames), size);
    let previous = buildPyramid(frames[0].luma, size);
    let initialMotion: FrameMotion = [0, 0, 0];
    for (let index = 1; index < frames.length; index++) {
      const [startMs, endMs] = [frames[index - 1].timeMs, frames[index].timeMs];
      const next = buildPyramid(frames[index].luma, size);
      if (endMs > startMs && endMs - startMs <= MAX_FRAME_INTERVAL_MS) {
        const [xPx, yPx, rotationRad] = estimateFrameMotion(previous, next, weights, initialMotion);
        steps.push({ startMs, endMs, pan: -xPx / longSidePx, rollRad: -rotationRad });
        // Damped, so that a wrong estimate does not persist.
        initialMotion = [0.8 * xPx, 0.5 * yPx, 0.5 * rotationRad];
      }
      previous = next;
    }
    frames = frames.slice(-1);
  }

  const filters = [
    `select='not(lt(t-prev_selected_t,${MIN_FRAME_INTERVAL_MS / 1000}))'`,
    buildLumaFilter(limitSize(footage.codedSize, POINTS_PER_PIXEL_SIDE * FRAME_LONG_SIDE_PX), 'neighbor'),
    ROTATION_FILTERS[footage.rotationDeg] ?? 'null',
    buildLumaFilter(size, 'gauss'),
  ];
  return {
    output: {
      filters: filters.join(','),
      size,
      handleFrame(luma, timeMs) {
        if (frames.push({ luma, timeMs }) >= BATCH_FRAME_COUNT) processBatch();
      },
    },
    finishSteps() {
      processBatch();
      return steps;
    },
  };
}

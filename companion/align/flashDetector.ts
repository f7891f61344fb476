import type { Size } from '../../src/core/graphics/displayList';
import { findLargestRegion, isAtBorder, isNearRegion, type Region } from './gridRegions';

// Times from the first bright frame. A flash is 200 ms, plus the phone's latency in removing it.
const BRIGHT_UNTIL_MS = 130;
const DARK_FROM_MS = 310;
/** The code is hidden for longer than this on each side, and most road markings repeat sooner. */
const DARK_MARGIN_MS = 500;
const MIN_DURATION_MS = 145;
const MIN_LUMA_STEP = 24;
const MIN_CELL_COUNT = 12;
const MIN_CONFIDENT_LUMA_STEP = 50;
const MIN_CONFIDENT_CELL_COUNT = 40;
/** Near scenery crosses the frame's border within a few frames. A screen that is cut off there is larger than this. */
const MIN_CONFIDENT_BORDER_CELL_COUNT = 250;
/** A bright object that moves gives a series of pulses, each within this time of the next. */
const MAX_MOTION_GAP_MS = 200;

/** A downscaled frame with one byte of luma per cell. */
interface GridFrame {
  timeMs: number;
  luma: Uint8Array;
}

/** Part of the picture was bright for about 200 ms, and darker before and after. */
export interface Pulse {
  onsetMs: number;
  region: Region;
  /** Large and bright enough to be accepted as a flash without a second one. */
  isHighConfidence: boolean;
}

interface FlashDetector {
  /** Frames must be in order. Only about one second of them is retained. */
  pushFrame: (frame: GridFrame) => void;
  finishPulses: () => Pulse[];
}

function measureLumaRange(frames: readonly GridFrame[], cellIndex: number): { min: number; max: number } {
  let min = 255;
  let max = 0;
  for (const { luma } of frames) {
    min = Math.min(min, luma[cellIndex]);
    max = Math.max(max, luma[cellIndex]);
  }
  return { min, max };
}

function findRisingCells(previousLuma: Uint8Array, luma: Uint8Array, minRise: number): number[] {
  const cellIndexes: number[] = [];
  for (let index = 0; index < luma.length; index++) {
    if (luma[index] - previousLuma[index] >= minRise) cellIndexes.push(index);
  }
  return cellIndexes;
}

/** The cells with a flat pulse that passes half its height at `onsetIndex`. The frames at its edges can be mixed. */
function findPulsingCells(frames: readonly GridFrame[], onsetIndex: number): number[] {
  const [previous, onset] = [frames[onsetIndex - 1], frames[onsetIndex]];
  const risingCells = findRisingCells(previous.luma, onset.luma, MIN_LUMA_STEP / 2);
  if (risingCells.length < MIN_CELL_COUNT) return [];
  const selectFrames = (fromMs: number, toMs: number): GridFrame[] =>
    frames.filter(({ timeMs }) => timeMs > fromMs && timeMs < toMs);
  const brightFrames = selectFrames(onset.timeMs, onset.timeMs + BRIGHT_UNTIL_MS);
  const framesBefore = selectFrames(onset.timeMs - DARK_MARGIN_MS, previous.timeMs);
  const framesAfter = selectFrames(onset.timeMs + DARK_FROM_MS, onset.timeMs + DARK_MARGIN_MS);
  if (brightFrames.length === 0 || framesBefore.length === 0 || framesAfter.length === 0) return [];
  const darkFrames = [...framesBefore, ...framesAfter];
  return risingCells.filter((index) => {
    if (brightFrames[0].luma[index] - framesAfter[0].luma[index] < MIN_LUMA_STEP) return false;
    const bright = measureLumaRange(brightFrames, index);
    const dark = measureLumaRange(darkFrames, index);
    const halfLuma = (bright.min + dark.max) / 2;
    const noise = bright.max - bright.min + dark.max - dark.min;
    const isOnset = previous.luma[index] < halfLuma && onset.luma[index] >= halfLuma;
    return isOnset && bright.min - dark.max >= Math.max(MIN_LUMA_STEP, noise);
  });
}

/** The front of a moving object brightens about as many cells in every frame. A flash does so once. */
function isMovingFront(
  frames: readonly GridFrame[],
  onsetIndex: number,
  region: Region,
  rise: number,
  { width }: Size,
): boolean {
  // A small object moves by several times its own size. The same search around a large one would find only background.
  const maxGapCellCount = region.cellCount < 2 * MIN_CONFIDENT_CELL_COUNT ? 24 : 6;
  const isNear = (index: number): boolean =>
    isNearRegion(region, { x: index % width, y: Math.floor(index / width), width: 1, height: 1 }, maxGapCellCount);
  return [onsetIndex - 2, onsetIndex + 2]
    .filter((index) => index > 0 && index < frames.length)
    .map((index) => findRisingCells(frames[index - 1].luma, frames[index].luma, rise / 2).filter(isNear))
    .some((risingCells) => risingCells.length > region.cellCount / 3);
}

function findPulse(frames: readonly GridFrame[], onsetIndex: number, gridSize: Size): Pulse | null {
  const largest = findLargestRegion(findPulsingCells(frames, onsetIndex), gridSize);
  if (largest === null) return null;
  const { region, cellIndexes } = largest;
  if (region.cellCount < MIN_CELL_COUNT || Math.min(region.width, region.height) < 2) return null;
  const meanLumas = frames.map(
    ({ luma }) => cellIndexes.reduce((sum, index) => sum + luma[index], 0) / region.cellCount,
  );
  const darkLuma = meanLumas[onsetIndex - 2];
  const lumaStep = meanLumas[onsetIndex + 1] - darkLuma;
  const endIndex = meanLumas.findIndex((luma, index) => index > onsetIndex && luma < darkLuma + lumaStep / 2);
  // An edge lies between two frames.
  const getEdgeMs = (index: number): number => (frames[index - 1].timeMs + frames[index].timeMs) / 2;
  if (endIndex < 0 || getEdgeMs(endIndex) - getEdgeMs(onsetIndex) < MIN_DURATION_MS) return null;
  if (isMovingFront(frames, onsetIndex, region, meanLumas[onsetIndex] - meanLumas[onsetIndex - 1], gridSize))
    return null;
  const minCellCount = isAtBorder(region, gridSize) ? MIN_CONFIDENT_BORDER_CELL_COUNT : MIN_CONFIDENT_CELL_COUNT;
  const isHighConfidence = region.cellCount >= minCellCount && lumaStep >= MIN_CONFIDENT_LUMA_STEP;
  return { onsetMs: getEdgeMs(onsetIndex), region, isHighConfidence };
}

/** A rolling shutter splits a flash over two frames, and the larger part is kept. A longer series is motion. */
function isIsolatedPulse(pulse: Pulse, pulses: readonly Pulse[], frameIntervalMs: number): boolean {
  return pulses.every((other) => {
    const gapMs = Math.abs(other.onsetMs - pulse.onsetMs);
    if (other === pulse || gapMs > MAX_MOTION_GAP_MS || !isNearRegion(pulse.region, other.region)) return true;
    if (gapMs > 1.5 * frameIntervalMs) return pulse.region.cellCount > 3 * other.region.cellCount;
    return (pulse.region.cellCount - other.region.cellCount || other.onsetMs - pulse.onsetMs) > 0;
  });
}

export function createFlashDetector(gridSize: Size, frameIntervalMs: number): FlashDetector {
  const frames: GridFrame[] = [];
  const pulses: Pulse[] = [];
  let onsetIndex = 2;

  function processFramesUntil(timeMs: number): void {
    for (; onsetIndex < frames.length && frames[onsetIndex].timeMs <= timeMs; onsetIndex++) {
      for (; onsetIndex > 2 && frames[0].timeMs < frames[onsetIndex].timeMs - DARK_MARGIN_MS; onsetIndex--)
        frames.shift();
      const pulse = findPulse(frames, onsetIndex, gridSize);
      if (pulse !== null) pulses.push(pulse);
    }
  }

  return {
    pushFrame(frame) {
      frames.push(frame);
      processFramesUntil(frame.timeMs - DARK_MARGIN_MS);
    },
    finishPulses() {
      processFramesUntil(Infinity);
      return pulses.filter((pulse) => isIsolatedPulse(pulse, pulses, frameIntervalMs));
    },
  };
}

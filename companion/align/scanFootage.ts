import type { ReportProgress } from '../../src/core/runtime/computation';
import type { Footage } from '../video/footage';
import { limitSize } from '../video/frameSize';
import { buildLumaFilter, decodeLumaFrames, type DecodeOptions, type LumaOutput } from '../video/lumaFrames';
import type { CodeReading, Observations } from './alignment';
import { readSyncCodes } from './codeReader';
import { createFlashDetector } from './flashDetector';

/** A cell is 20 pixels of 1080p. */
const GRID_LONG_SIDE = 96;
/** Averaging 3 × 3 points of a cell costs a fraction of averaging all of its pixels. */
const POINTS_PER_CELL_SIDE = 3;
const MAX_CODE_FRAME_LONG_SIDE_PX = 1920;

export interface ScanOptions extends DecodeOptions {
  /** The least time between two frames that are searched for a code. */
  codeIntervalMs: number;
  onProgress?: ReportProgress;
}

interface ScanResult extends Observations {
  /** The number of frames that were searched for a code. */
  searchedFrameCount: number;
}

/** Finds sync codes and, unless only keyframes are decoded, pulses that may be flashes. */
export async function scanFootage(
  footage: Footage,
  options: ScanOptions,
  otherOutputs: LumaOutput[] = [],
): Promise<ScanResult> {
  const codes: CodeReading[] = [];
  let searchedFrameCount = 0;
  const codeFrameSize = limitSize(footage.codedSize, MAX_CODE_FRAME_LONG_SIDE_PX);
  const selectFilter = `select='not(lt(t-prev_selected_t,${options.codeIntervalMs / 1000}))'`;
  const codeOutput: LumaOutput = {
    filters: `${selectFilter},${buildLumaFilter(codeFrameSize, 'area')}`,
    size: codeFrameSize,
    async handleFrame(luma, videoMs) {
      for (const code of await readSyncCodes(luma, codeFrameSize)) codes.push({ ...code, videoMs });
      searchedFrameCount++;
      options.onProgress?.(videoMs / footage.durationMs);
    },
  };

  const gridSize = limitSize(footage.codedSize, GRID_LONG_SIDE);
  const pointGridSize = {
    width: gridSize.width * POINTS_PER_CELL_SIDE,
    height: gridSize.height * POINTS_PER_CELL_SIDE,
  };
  const detector = createFlashDetector(gridSize, 1000 / footage.frameRateHz);
  const gridOutput: LumaOutput = {
    filters: `${buildLumaFilter(pointGridSize, 'neighbor')},${buildLumaFilter(gridSize, 'area')}`,
    size: gridSize,
    handleFrame: (luma, timeMs) => detector.pushFrame({ luma, timeMs }),
  };

  await decodeLumaFrames(
    footage,
    options.isKeyframesOnly ? [codeOutput] : [codeOutput, gridOutput, ...otherOutputs],
    options,
  );
  return { codes, pulses: detector.finishPulses(), searchedFrameCount };
}

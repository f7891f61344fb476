import type { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import type { ReportProgress } from '../../src/core/runtime/computation';
import { formatDuration } from '../../src/core/telemetry/formatting';
import { getTelemetryMs, type TimeMapping } from '../align/timeMapping';
import type { Layer } from '../canvas/layers';
import { nameFileInErrors } from '../commandLine';
import { checkOutputPath, writeAtomically } from '../files/outputFile';
import { formatFileUrl, runFfmpeg } from '../video/ffmpeg';
import { assertFilesExist } from '../video/footage';
import { buildFileArgs, probeVideo } from '../video/probe';
import { roundUpToFrame } from '../video/timeRange';
import { createRgbaImage, createYuvaImage } from './atlasImages';
import { selectOverlayEncoder, selectVideoEncoder, type EncoderChoice } from './encoders';
import { buildBurnInArgs, buildOverlayOnlyArgs, type Background } from './ffmpegArgs';
import { createLayerAtlas, type LayerAtlas } from './layerAtlas';
import { selectOutputColor } from './videoColor';

/** By how much a container's duration can differ from its frames'. */
const DURATION_TOLERANCE_MS = 2000;

/** Everything that an exported video shows. */
export interface Scene extends Background {
  /** From the time of `footage` to that of `layers`. */
  mapping: TimeMapping;
  layers: Layer[];
  telemetryPaths: string[];
  videoPaths: string[];
  warnings: string[];
}

export interface OutputOptions extends EncoderChoice {
  outputPath: string;
  /** The layers on a transparent background. */
  isOverlayOnly?: boolean;
}

export interface RenderControls {
  signal?: AbortSignal;
  onProgress?: ReportProgress;
  onWarning: (message: string) => void;
}

async function preparePipeline(
  scene: Scene,
  output: OutputOptions,
  { onWarning }: RenderControls,
): Promise<{ atlas: LayerAtlas; args: string[] }> {
  if (output.isOverlayOnly) {
    const atlas = createLayerAtlas(scene.layers, createRgbaImage);
    return { atlas, args: [...buildOverlayOnlyArgs(scene, atlas), ...selectOverlayEncoder(output, output.outputPath)] };
  }
  const color = selectOutputColor(scene.footage);
  const atlas = createLayerAtlas(scene.layers, (size) => createYuvaImage(size, color));
  const encoderArgs = await selectVideoEncoder(output, { ...scene.footage, size: scene.size }, onWarning);
  return { atlas, args: [...buildBurnInArgs(scene, atlas, color, output.outputPath), ...encoderArgs] };
}

/** Ends the pipe a little after the range, because ffmpeg reads it forever when the footage gives no frame. */
async function writeAtlasFrames(
  pipe: Writable,
  atlas: LayerAtlas,
  scene: Scene,
  { onProgress }: RenderControls,
): Promise<void> {
  const {
    footage: { frameRateHz },
    mapping,
    range,
  } = scene;
  const firstFrameMs = roundUpToFrame(range.startMs, frameRateHz);
  const frameCount = ((range.durationMs + DURATION_TOLERANCE_MS) * frameRateHz) / 1000;
  for (let frameIndex = 0; frameIndex < frameCount && pipe.writable; frameIndex++) {
    const elapsedMs = (frameIndex * 1000) / frameRateHz;
    atlas.paintFrame(getTelemetryMs(mapping, firstFrameMs + elapsedMs));
    await new Promise((resolve) => pipe.write(atlas.image.bytes, resolve));
    // A small write completes without a turn of the event loop, in which the canvas library frees its memory.
    await setImmediate();
    onProgress?.(Math.min(1, elapsedMs / range.durationMs));
  }
  pipe.end();
}

/** An error's message names the file and the cause. A failed or aborted run leaves no file and no process. */
export async function renderScene(scene: Scene, output: OutputOptions, controls: RenderControls): Promise<void> {
  const { range, videoPaths } = scene;
  await assertFilesExist(videoPaths);
  await checkOutputPath(output.outputPath, [...scene.telemetryPaths, ...videoPaths]);
  scene.warnings.forEach(controls.onWarning);
  await writeAtomically(output.outputPath, async (temporaryPath) => {
    await nameFileInErrors(output.outputPath, async () => {
      const { atlas, args } = await preparePipeline(scene, output, controls);
      await runFfmpeg([...args, formatFileUrl(temporaryPath)], controls, ({ stdin }) =>
        writeAtlasFrames(stdin, atlas, scene, controls),
      );
    }).finally(() => assertFilesExist(videoPaths));
    const { durationMs } = await probeVideo(buildFileArgs(temporaryPath)).catch(() => ({ durationMs: 0 }));
    const endText = formatDuration(range.startMs + durationMs);
    if (durationMs === 0)
      throw new Error(`${videoPaths[0]}: the footage is damaged, and has no picture from ${endText}`);
    if (durationMs < range.durationMs - DURATION_TOLERANCE_MS) {
      controls.onWarning(`The footage is incomplete: it could be read only until about ${endText}.`);
    }
  });
}

import type { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import type { Gauge } from '../../src/core/graphics/gauges/gauge';
import { formatDuration } from '../../src/core/telemetry/formatting';
import type { Lap } from '../../src/core/telemetry/lap';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { getTelemetryMs, type TimeMapping } from '../align/timeMapping';
import { nameFileInErrors } from '../commandLine';
import { checkOutputPath, writeAtomically } from '../files/outputFile';
import { createGaugeValueReader } from '../gauges/gaugeValues';
import { createLogGauges, type GaugeChoice } from '../gauges/logGauges';
import { formatFileUrl, runFfmpeg } from '../video/ffmpeg';
import type { Footage } from '../video/footage';
import { roundUpToFrame, type TimeRange } from '../video/timeRange';
import { createRgbaImage, createYuvaImage } from './atlasImages';
import { selectOverlayEncoder, selectVideoEncoder, type EncoderChoice } from './encoders';
import { buildBurnInArgs, buildOverlayOnlyArgs } from './ffmpegArgs';
import { createGaugeAtlas, type GaugeAtlas } from './gaugeAtlas';
import { selectRenderRange } from './renderRange';
import { selectOutputColor } from './videoColor';

const DURATION_TOLERANCE_MS = 1000;

interface RenderJob extends GaugeChoice, EncoderChoice {
  telemetryPath: string;
  log: TelemetryLog;
  footage: Footage;
  mapping: TimeMapping;
  /** Without a lap, all of the footage is rendered. */
  lap?: Lap;
  /** The gauges on a transparent background, at the footage's size and frame rate. */
  isOverlayOnly: boolean;
  outputPath: string;
}

interface RenderControls {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  onWarning: (message: string) => void;
}

async function preparePipeline(
  job: RenderJob,
  gauges: readonly Gauge[],
  range: TimeRange,
  { onWarning }: RenderControls,
): Promise<{ atlas: GaugeAtlas; args: string[] }> {
  const { footage } = job;
  if (job.isOverlayOnly) {
    const atlas = createGaugeAtlas(gauges, createRgbaImage);
    return {
      atlas,
      args: [...buildOverlayOnlyArgs(footage, range, atlas), ...selectOverlayEncoder(job, job.outputPath)],
    };
  }
  const color = selectOutputColor(footage);
  const atlas = createGaugeAtlas(gauges, (size) => createYuvaImage(size, color));
  const encoderArgs = await selectVideoEncoder(job, footage, onWarning);
  return { atlas, args: [...buildBurnInArgs(footage, range, atlas, color), ...encoderArgs] };
}

/**
 * Writes until ffmpeg closes the pipe, because a container's duration can be short of its last frame.
 * Returns the duration that was written.
 */
async function writeGaugeFrames(
  pipe: Writable,
  atlas: GaugeAtlas,
  { log, footage, mapping }: RenderJob,
  range: TimeRange,
  { onProgress }: RenderControls,
): Promise<number> {
  const readGaugeValues = createGaugeValueReader(log);
  const firstFrameMs = roundUpToFrame(range.startMs, footage.frameRateHz);
  let elapsedMs = 0;
  for (let frameIndex = 0; pipe.writable; frameIndex++) {
    elapsedMs = (frameIndex * 1000) / footage.frameRateHz;
    atlas.paintValues(readGaugeValues(getTelemetryMs(mapping, firstFrameMs + elapsedMs)));
    await new Promise((resolve) => pipe.write(atlas.image.bytes, resolve));
    // A small write completes without a turn of the event loop, in which the canvas library frees its memory.
    await setImmediate();
    onProgress?.(Math.min(1, elapsedMs / range.durationMs));
  }
  return elapsedMs;
}

/** An error's message names the file and the cause. A failed or aborted run leaves no file and no process. */
export async function renderVideo(job: RenderJob, controls: RenderControls): Promise<void> {
  const { telemetryPath, footage, outputPath } = job;
  const videoPaths = footage.chapters.map(({ filePath }) => filePath);
  await checkOutputPath(outputPath, [telemetryPath, ...videoPaths]);
  const gauges = createLogGauges(job.log, footage.size, job);
  if (gauges.length === 0) throw new Error(`${telemetryPath}: there is no data for any of the chosen gauges`);
  const range = await nameFileInErrors(videoPaths[0], () => selectRenderRange(job, controls.onWarning));
  const renderedMs = await nameFileInErrors(outputPath, async () => {
    const { atlas, args } = await preparePipeline(job, gauges, range, controls);
    return writeAtomically(outputPath, (temporaryPath) =>
      runFfmpeg([...args, formatFileUrl(temporaryPath)], { signal: controls.signal }, ({ stdin }) =>
        writeGaugeFrames(stdin, atlas, job, range, controls),
      ),
    );
  });
  if (renderedMs < range.durationMs - DURATION_TOLERANCE_MS) {
    controls.onWarning(
      `The footage is incomplete: it could be read only until about ${formatDuration(range.startMs + renderedMs)}.`,
    );
  }
}

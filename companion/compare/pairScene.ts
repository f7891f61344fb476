import path from 'node:path';

import type { Lap } from '../../src/core/telemetry/lap';
import { getVideoMs } from '../align/timeMapping';
import { buildColorTagFilter, buildCoverFilter, buildPixelFormatFilter, getBlendFormat } from '../render/ffmpegArgs';
import { selectClip, type FilmedSession, type SceneOptions } from '../render/gaugeScene';
import type { Scene } from '../render/renderScene';
import { selectOutputColor } from '../render/videoColor';
import { formatFfmpegTime } from '../video/ffmpeg';
import { buildFootageInput } from '../video/footage';
import { getComposedSize } from '../video/frameSize';
import { analyzeLap, analyzeSessionLaps, pairLaps } from './lapPair';
import { layOutPair } from './pairLayers';

export type FilmedLap = FilmedSession & { lap: Lap };

/**
 * Moves each of `inputStartsMs` to the matching one of `outputStartsMs`. Frames that would pass the next start are
 * dropped, and the overlay filter repeats the last frame before a gap.
 */
function buildRetimingFilter(inputStartsMs: number[], outputStartsMs: number[]): string {
  const shiftsMs = inputStartsMs.map((startMs, index) => outputStartsMs[index] - startMs);
  const steps = inputStartsMs.slice(1).map((startMs, index) => ({
    start: formatFfmpegTime(startMs),
    step: formatFfmpegTime(shiftsMs[index + 1] - shiftsMs[index]),
  }));
  const isDropped = steps.map(({ start, step }) => `+gte(t,${start}+(${step}))*lt(t,${start})`).join('');
  const shift = steps.map(({ start, step }) => `+gte(T,${start})*(${step})`).join('');
  return `settb=AVTB,select='not(0${isDropped})',setpts='PTS+(${formatFfmpegTime(shiftsMs[0])}${shift})/TB'`;
}

/** Two laps side by side. `reference` must be timed at the same line as `selected`. */
export function buildPairScene(selected: FilmedLap, reference: FilmedLap, options: SceneOptions): Scene {
  const sides = [selected, reference];
  const clips = sides.map((side) => selectClip(side, side.lap));
  const grid = analyzeSessionLaps(selected.session)?.grid;
  const pair =
    grid &&
    pairLaps(
      grid,
      analyzeLap(grid, selected.session.log, selected.lap),
      analyzeLap(grid, reference.session.log, reference.lap),
    );
  if (!pair)
    throw new Error(`${reference.session.filePath}: the two laps do not both go around one track from its line`);
  const [color, referenceColor] = sides.map(({ footage }) => selectOutputColor(footage));
  if (
    color.tags.transfer !== referenceColor.tags.transfer &&
    [color, referenceColor].some(({ tags }) => tags.primaries === 'bt2020')
  ) {
    throw new Error(`${clips[1].videoPaths[0]}: HDR footage can be shown only beside the same kind of HDR footage`);
  }
  const size = getComposedSize(selected.footage.size, options.isVertical);
  const sessionNames = sides.map(({ session }) => path.basename(session.filePath));
  const { panes, layers } = layOutPair(pair, size, { speedUnit: options.gaugeSettings.speedUnit, sessionNames });
  const inputs = clips.map(({ footage, range }) => buildFootageInput(footage, range));
  const retimingFilter = buildRetimingFilter(
    pair.segments.map(({ referenceStartMs }) => getVideoMs(reference.mapping, referenceStartMs) - inputs[1].originMs),
    // Half a frame earlier, so that the nearest frame is shown and not the one before.
    pair.segments.map(
      ({ startMs }) => getVideoMs(selected.mapping, startMs) - inputs[0].originMs - 500 / reference.footage.frameRateHz,
    ),
  );
  const formatFilter = `${buildPixelFormatFilter(color)},${buildColorTagFilter(color)}`;
  const conversionFilter = `scale=in_color_matrix=${referenceColor.matrix}:out_color_matrix=${color.matrix}:out_range=${color.tags.range ?? 'tv'}`;
  const chains = [
    `[0:V:0]${buildCoverFilter(selected.footage, panes[0])},${formatFilter},pad=${size.width}:${size.height}:${panes[0].x}:${panes[0].y}[selected]`,
    `[2:V:0]${retimingFilter},${buildCoverFilter(reference.footage, panes[1])},${conversionFilter},setsar=1,format=${color.bitDepth === 8 ? 'yuva420p' : 'yuva420p10le'},${buildColorTagFilter(color)}[reference]`,
    `[selected][reference]overlay=${panes[1].x}:${panes[1].y}:format=${getBlendFormat(color)},trim=duration=${formatFfmpegTime(clips[0].range.durationMs)}`,
  ];
  return {
    ...{ ...clips[0], size, layers, secondInputArgs: inputs[1].args, filters: chains.join(';') },
    telemetryPaths: clips.flatMap((clip) => clip.telemetryPaths),
    videoPaths: clips.flatMap((clip) => clip.videoPaths),
    warnings: clips.flatMap((clip) => clip.warnings),
  };
}

import type { Rect, Size } from '../../src/core/graphics/displayList';
import { formatFfmpegTime } from '../video/ffmpeg';
import { buildFootageInput, type Footage } from '../video/footage';
import { roundUpToFrame, type TimeRange } from '../video/timeRange';
import { buildAudioArgs } from './audioArgs';
import type { LayerAtlas } from './layerAtlas';
import type { OutputColor } from './videoColor';

/** What is under the layers. `footage` gives the output its timestamps, colors and audio. */
export interface Background {
  footage: Footage;
  range: TimeRange;
  size: Size;
  /** Input 2. */
  secondInputArgs?: string[];
  /** Filter chains from the footage, `[0:V:0]`, to a picture of `size`. The last has no output label. */
  filters: string;
}

/** Crops the middle of the footage to the shape of `size`, and scales it to that. */
export function buildCoverFilter(footage: Footage, size: Size): string {
  if (!footage.needsScaling && size.width === footage.size.width && size.height === footage.size.height) return 'null';
  const ratio = (size.width * footage.size.height) / (size.height * footage.size.width);
  return `crop=iw*${Math.min(1, ratio)}:ih*${Math.min(1, 1 / ratio)},scale=${size.width}:${size.height}`;
}

export function buildPixelFormatFilter({ bitDepth }: OutputColor): string {
  return `setsar=1,format=${bitDepth === 8 ? 'yuv420p|yuvj420p' : 'yuv420p10le'}`;
}

export function getBlendFormat({ bitDepth }: OutputColor): string {
  return bitDepth === 8 ? 'yuv420' : 'yuv420p10';
}

function buildAtlasInput({ size, image }: LayerAtlas, frameRateHz: number): string[] {
  return [
    ...['-f', 'rawvideo', '-pixel_format', image.pixelFormat, '-video_size', `${size.width}x${size.height}`],
    ...['-framerate', String(frameRateHz), '-i', 'pipe:0'],
  ];
}

/**
 * `inputChains` must define `[background]` and `[atlas]`. The atlas is the longer, so the background sets the duration.
 * Each overlay filter copies all of its main input. So each gets only the patch under its tile, and xstack then puts
 * the patches over the background in one copy. It does that in order because the graph has one thread.
 */
function buildFilterArgs({ tiles }: LayerAtlas, color: OutputColor | null, inputChains: readonly string[]): string[] {
  const listLabels = (name: string): string => tiles.map((_, index) => `[${name}${index}]`).join('');
  const formatCrop = ({ x, y, width, height }: Rect): string => `crop=${width}:${height}:${x}:${y}`;
  const layout = ['0_0', ...tiles.map(({ frameBounds }) => `${frameBounds.x}_${frameBounds.y}`)].join('|');
  const chains = [
    ...inputChains,
    `[background]split=${tiles.length + 1}[whole]${listLabels('background')}`,
    `[atlas]split=${tiles.length}${listLabels('atlas')}`,
    ...tiles.flatMap(({ frameBounds, atlasBounds }, index) => [
      `[background${index}]${formatCrop(frameBounds)}[under${index}]`,
      `[atlas${index}]${formatCrop(atlasBounds)}[tile${index}]`,
      `[under${index}][tile${index}]overlay=format=${color === null ? 'rgb' : getBlendFormat(color)}:shortest=1[patch${index}]`,
    ]),
    `[whole]${listLabels('patch')}xstack=inputs=${tiles.length + 1}:layout=${layout}[stacked]`,
    `[stacked]${color === null ? 'null' : buildColorTagFilter(color)}[video]`,
  ];
  return ['-filter_complex_threads', '1', '-filter_complex', chains.join(';'), '-map', '[video]'];
}

/** ffmpeg takes the output's tags from the frames. From version 7, it also converts between inputs whose tags differ. */
export function buildColorTagFilter({ tags }: OutputColor): string {
  const { range = 'auto', matrix = 'auto', transfer = 'auto', primaries = 'auto' } = tags;
  return `setparams=range=${range}:colorspace=${matrix}:color_trc=${transfer}:color_primaries=${primaries}`;
}

/** Every frame keeps its timestamp, and gets the atlas frame that is nearest in time. */
export function buildBurnInArgs(
  background: Background,
  atlas: LayerAtlas,
  color: OutputColor,
  outputPath: string,
): string[] {
  const { footage, range, secondInputArgs, filters } = background;
  const { frameRateHz } = footage;
  const { args: footageArgs, originMs } = buildFootageInput(footage, range);
  const atlasStartMs = roundUpToFrame(range.startMs, frameRateHz) - originMs - 500 / frameRateHz;
  const audio = buildAudioArgs(footage, range, outputPath, secondInputArgs === undefined ? 2 : 3);
  return [
    ...[footageArgs, buildAtlasInput(atlas, frameRateHz), secondInputArgs ?? [], audio.inputArgs].flat(),
    ...buildFilterArgs(atlas, color, [
      `${filters},${buildPixelFormatFilter(color)},${buildColorTagFilter(color)}[background]`,
      `[1:v]settb=AVTB,setpts=PTS+(${formatFfmpegTime(atlasStartMs)})/TB,${buildColorTagFilter(color)}[atlas]`,
      ...audio.filterChains,
    ]),
    ...['-fps_mode', 'passthrough', '-enc_time_base:v', footage.timeBase, ...audio.outputArgs],
    // The camera's tags include its location, which can be the rider's home.
    ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ];
}

export function buildOverlayOnlyArgs(
  { footage: { frameRateHz }, range, size }: Background,
  atlas: LayerAtlas,
): string[] {
  const background = `color=black@0:size=${size.width}x${size.height}:rate=${frameRateHz}`;
  return [
    ...buildAtlasInput(atlas, frameRateHz),
    ...buildFilterArgs(atlas, null, [
      `${background},format=argb,trim=end_frame=${Math.round((range.durationMs * frameRateHz) / 1000)}[background]`,
      `[0:v]settb=AVTB,setpts=PTS-${formatFfmpegTime(500 / frameRateHz)}/TB[atlas]`,
    ]),
  ];
}

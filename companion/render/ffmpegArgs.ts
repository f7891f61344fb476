import type { Rect } from '../../src/core/graphics/displayList';
import { formatFfmpegTime } from '../video/ffmpeg';
import { buildFootageInput, type Footage } from '../video/footage';
import { roundUpToFrame, type TimeRange } from '../video/timeRange';
import type { GaugeAtlas } from './gaugeAtlas';
import type { OutputColor } from './videoColor';

/** The transfer functions that ffmpeg's option names differently from ffprobe. */
const TRANSFER_OPTION_VALUES: Record<string, string | undefined> = { bt470m: 'gamma22', bt470bg: 'gamma28' };

function buildAtlasInput({ size, image }: GaugeAtlas, frameRateHz: number): string[] {
  return [
    ...['-f', 'rawvideo', '-pixel_format', image.pixelFormat, '-video_size', `${size.width}x${size.height}`],
    ...['-framerate', String(frameRateHz), '-i', 'pipe:0'],
  ];
}

/**
 * `inputChains` must define `[background]` and `[atlas]`. The atlas is endless, so the background sets the duration.
 * Each overlay filter copies all of its main input. So each gets only the patch under its gauge, and xstack then puts
 * the patches over the background in one copy. It does that in order because the graph has one thread.
 */
function buildFilterArgs({ tiles }: GaugeAtlas, blendFormat: string, inputChains: readonly string[]): string[] {
  const listLabels = (name: string): string => tiles.map((_, index) => `[${name}${index}]`).join('');
  const formatCrop = ({ x, y, width, height }: Rect): string => `crop=${width}:${height}:${x}:${y}`;
  const layout = ['0_0', ...tiles.map(({ gauge: { bounds } }) => `${bounds.x}_${bounds.y}`)].join('|');
  const chains = [
    ...inputChains,
    `[background]split=${tiles.length + 1}[whole]${listLabels('background')}`,
    `[atlas]split=${tiles.length}${listLabels('atlas')}`,
    ...tiles.flatMap(({ gauge, bounds }, index) => [
      `[background${index}]${formatCrop(gauge.bounds)}[under${index}]`,
      `[atlas${index}]${formatCrop(bounds)}[tile${index}]`,
      `[under${index}][tile${index}]overlay=format=${blendFormat}:shortest=1[patch${index}]`,
    ]),
    `[whole]${listLabels('patch')}xstack=inputs=${tiles.length + 1}:layout=${layout}[video]`,
  ];
  return ['-filter_complex_threads', '1', '-filter_complex', chains.join(';'), '-map', '[video]'];
}

function buildColorArgs({ tags }: OutputColor): string[] {
  const options = {
    color_range: tags.range,
    colorspace: tags.matrix,
    color_trc: TRANSFER_OPTION_VALUES[tags.transfer ?? ''] ?? tags.transfer,
    color_primaries: tags.primaries,
  };
  return Object.entries(options).flatMap(([name, value]) => (value === undefined ? [] : [`-${name}`, value]));
}

/** Every frame keeps its timestamp, and gets the gauge frame that is nearest in time. */
export function buildBurnInArgs(footage: Footage, range: TimeRange, atlas: GaugeAtlas, color: OutputColor): string[] {
  const { size, frameRateHz } = footage;
  const { args: footageArgs, originMs } = buildFootageInput(footage, range);
  const atlasStartMs = roundUpToFrame(range.startMs, frameRateHz) - originMs - 500 / frameRateHz;
  const scaleFilter = footage.needsScaling ? `scale=${size.width}:${size.height}` : 'null';
  const [pixelFormats, blendFormat] =
    color.bitDepth === 8 ? ['yuv420p|yuvj420p', 'yuv420'] : ['yuv420p10le', 'yuv420p10'];
  return [
    ...footageArgs,
    ...buildColorArgs(color),
    ...buildAtlasInput(atlas, frameRateHz),
    ...buildFilterArgs(atlas, blendFormat, [
      `[0:V:0]${scaleFilter},setsar=1,format=${pixelFormats}[background]`,
      `[1:v]settb=AVTB,setpts=PTS+(${formatFfmpegTime(atlasStartMs)})/TB[atlas]`,
    ]),
    ...['-fps_mode', 'passthrough', '-enc_time_base:v', footage.timeBase, ...buildColorArgs(color)],
    ...footage.audioStreams.flatMap(({ index }) => ['-map', `0:${index}`]),
    // Without this, a lap's audio would start at the keyframe before the lap.
    ...['-c:a', 'copy', ...(range.startMs > 0 ? ['-copypriorss', '0'] : [])],
  ];
}

export function buildOverlayOnlyArgs({ size, frameRateHz }: Footage, range: TimeRange, atlas: GaugeAtlas): string[] {
  const background = `color=black@0:size=${size.width}x${size.height}:rate=${frameRateHz}`;
  return [
    ...buildAtlasInput(atlas, frameRateHz),
    ...buildFilterArgs(atlas, 'rgb', [
      `${background},format=argb,trim=end_frame=${Math.round((range.durationMs * frameRateHz) / 1000)}[background]`,
      `[0:v]settb=AVTB,setpts=PTS-${formatFfmpegTime(500 / frameRateHz)}/TB[atlas]`,
    ]),
  ];
}

import { buildFootageInput, formatSeconds, type Footage } from '../video/footage';
import { roundUpToFrame, type TimeRange } from '../video/timeRange';
import type { GaugeAtlas } from './gaugeAtlas';
import type { OutputColor } from './videoColor';

function buildAtlasInput({ size, image }: GaugeAtlas, frameRateHz: number): string[] {
  return [
    ...['-f', 'rawvideo', '-pixel_format', image.pixelFormat, '-video_size', `${size.width}x${size.height}`],
    ...['-framerate', String(frameRateHz), '-i', 'pipe:0'],
  ];
}

/** Cuts each tile from `[atlas]` and blends it over `[layer0]`. The atlas is endless, so `[layer0]` sets the duration. */
function buildOverlayChains({ tiles }: GaugeAtlas, blendFormat: string): string[] {
  return [
    `[atlas]split=${tiles.length}${tiles.map((_, index) => `[atlas${index}]`).join('')}`,
    ...tiles.flatMap(({ gauge, bounds: { x, y, width, height } }, index) => [
      `[atlas${index}]crop=${width}:${height}:${x}:${y}[tile${index}]`,
      `[layer${index}][tile${index}]overlay=${gauge.bounds.x}:${gauge.bounds.y}:format=${blendFormat}:shortest=1` +
        (index === tiles.length - 1 ? '[video]' : `[layer${index + 1}]`),
    ]),
  ];
}

function buildFilterArgs(chains: readonly string[]): string[] {
  // The tiles are too small to repay the handover to a thread.
  return ['-filter_complex_threads', '1', '-filter_complex', chains.join(';'), '-map', '[video]'];
}

function buildColorArgs({ tags }: OutputColor): string[] {
  const options = {
    color_range: tags.range,
    colorspace: tags.matrix,
    color_trc: tags.transfer,
    color_primaries: tags.primaries,
  };
  return Object.entries(options).flatMap(([name, value]) => (value === undefined ? [] : [`-${name}`, value]));
}

/** Every frame keeps its timestamp, and gets the gauge frame that is nearest in time. */
export function buildBurnInArgs(footage: Footage, range: TimeRange, atlas: GaugeAtlas, color: OutputColor): string[] {
  const { size, frameRateHz } = footage;
  const { args: footageArgs, originMs } = buildFootageInput(footage, range);
  const atlasStartMs = roundUpToFrame(range.startMs, frameRateHz) - originMs - 500 / frameRateHz;
  return [
    ...footageArgs,
    ...buildColorArgs(color),
    ...buildAtlasInput(atlas, frameRateHz),
    ...buildFilterArgs([
      `[0:V:0]${footage.needsScaling ? `scale=${size.width}:${size.height},` : ''}setsar=1[layer0]`,
      `[1:v]settb=AVTB,setpts=PTS+(${formatSeconds(atlasStartMs)})/TB[atlas]`,
      ...buildOverlayChains(atlas, color.bitDepth === 8 ? 'yuv420' : 'yuv420p10'),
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
    ...buildFilterArgs([
      `${background},format=argb,trim=end_frame=${Math.round((range.durationMs * frameRateHz) / 1000)}[layer0]`,
      `[0:v]settb=AVTB,setpts=PTS-${formatSeconds(500 / frameRateHz)}/TB[atlas]`,
      ...buildOverlayChains(atlas, 'rgb'),
    ]),
  ];
}

import type { Size } from '../../src/core/graphics/displayList';
import { FfmpegError, readFfmpegOutput } from './ffmpeg';

/** Above this, `r_frame_rate` is the time base of a variable frame rate. */
const MAX_FRAME_RATE_HZ = 240;

/** ffprobe's names. An untagged property is undefined. */
export interface ColorTags {
  range?: string;
  matrix?: string;
  transfer?: string;
  primaries?: string;
}

export interface VideoProperties {
  /** As displayed: rotated, in square pixels, and even. */
  size: Size;
  /** As stored. */
  codedSize: Size;
  /** Counterclockwise from stored to displayed, from 0 to 359. */
  rotationDeg: number;
  /** True when decoded frames must be scaled to `size`. */
  needsScaling: boolean;
  /** The nominal rate, when the frame rate is variable. */
  frameRateHz: number;
  timeBase: string;
  codec: string;
  pixelFormat: string;
  color: ColorTags;
  durationMs: number;
  /** The first video frame's time in the container, whose audio can start earlier. */
  firstFrameMs: number;
  audioStreams: { index: number; codec: string }[];
  /** The camera's clock, in an unknown time zone, at the start or at the end. */
  creationEpochMs: number | null;
}

interface ProbedStream {
  index: number;
  codec_type: string;
  codec_name?: string;
  width: number;
  height: number;
  sample_aspect_ratio?: string;
  pix_fmt?: string;
  color_range?: string;
  color_space?: string;
  color_transfer?: string;
  color_primaries?: string;
  r_frame_rate: string;
  avg_frame_rate: string;
  time_base: string;
  start_time?: string;
  duration?: string;
  disposition: { attached_pic: number };
  side_data_list?: { rotation?: number }[];
}

interface ProbeOutput {
  streams: ProbedStream[];
  format: { start_time?: string; duration?: string; tags?: { creation_time?: string } };
}

function parseRatio(text = ''): number {
  const [numerator, denominator] = text.split(/[/:]/).map(Number);
  return numerator / denominator;
}

function parseColorTag(tag: string | undefined): string | undefined {
  return tag === 'unknown' || tag === 'reserved' ? undefined : tag;
}

function computeGeometry(
  stream: ProbedStream,
): Pick<VideoProperties, 'size' | 'codedSize' | 'rotationDeg' | 'needsScaling'> {
  const width = 2 * Math.round((stream.width * (parseRatio(stream.sample_aspect_ratio) || 1)) / 2);
  const height = 2 * Math.round(stream.height / 2);
  const rotationDeg = (Math.round(stream.side_data_list?.find(({ rotation }) => rotation)?.rotation ?? 0) + 360) % 360;
  return {
    rotationDeg,
    size: rotationDeg % 180 === 90 ? { width: height, height: width } : { width, height },
    codedSize: { width: stream.width, height: stream.height },
    needsScaling: width !== stream.width || height !== stream.height,
  };
}

async function runProbe(inputArgs: readonly string[]): Promise<ProbeOutput> {
  try {
    const args = ['-of', 'json', '-show_streams', '-show_format', ...inputArgs];
    return JSON.parse(String(await readFfmpegOutput(args, { program: 'ffprobe' }))) as ProbeOutput;
  } catch (error) {
    if (!(error instanceof FfmpegError) || error.code !== 'failed') throw error;
    const cause = error.message.includes('whitelist') ? 'unsupported container' : error.message;
    throw new Error(`not a readable video (${cause})`, { cause: error });
  }
}

export async function probeVideo(inputArgs: readonly string[]): Promise<VideoProperties> {
  const { streams, format } = await runProbe(inputArgs);
  const video = streams.find((stream) => stream.codec_type === 'video' && stream.disposition.attached_pic === 0);
  const durationMs = Number(video?.duration ?? format.duration) * 1000;
  if (video?.codec_name === undefined || video.pix_fmt === undefined) {
    throw new Error('not a readable video (no decodable video stream)');
  }
  if (!(durationMs > 0)) throw new Error('not a readable video (unknown duration)');
  const nominalRateHz = parseRatio(video.r_frame_rate);
  return {
    ...computeGeometry(video),
    frameRateHz: nominalRateHz <= MAX_FRAME_RATE_HZ ? nominalRateHz : parseRatio(video.avg_frame_rate) || 30,
    timeBase: video.time_base,
    codec: video.codec_name,
    pixelFormat: video.pix_fmt,
    color: {
      range: parseColorTag(video.color_range),
      matrix: parseColorTag(video.color_space),
      transfer: parseColorTag(video.color_transfer),
      primaries: parseColorTag(video.color_primaries),
    },
    durationMs,
    firstFrameMs: (Number(video.start_time) - Number(format.start_time)) * 1000 || 0,
    audioStreams: streams.flatMap(({ index, codec_type: type, codec_name: codec }) =>
      type === 'audio' && codec !== undefined ? [{ index, codec }] : [],
    ),
    creationEpochMs: Date.parse(format.tags?.creation_time ?? '') || null,
  };
}

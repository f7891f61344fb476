import type { Size } from '../../src/core/graphics/displayList';
import { FfmpegError, formatFfmpegTime, formatFileUrl, readFfmpegOutput } from './ffmpeg';
import type { TimeRange } from './timeRange';

/** ffmpeg would also open text files, and playlists that name other files or URLs. */
const CONTAINER_FORMATS = 'mov,matroska,avi,mpegts,mpeg,flv,mxf,asf,nut,ogg,yuv4mpegpipe';
const END_TOLERANCE_MS = 1000;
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
  /** The first video frame's own timestamp. */
  firstTimestampMs: number;
  hasIndex: boolean;
  streamIndex: number;
  audioStreams: { index: number; codec: string; sampleRateHz: number }[];
  /** A GoPro's telemetry. */
  gpmfStreamIndex: number | null;
  /** The camera's clock, in an unknown time zone, at the start or at the end. */
  creationEpochMs: number | null;
}

export interface Packet extends TimeRange {
  byteCount: number;
}

interface ProbedStream {
  index: number;
  codec_type: string;
  codec_name?: string;
  codec_tag_string: string;
  sample_rate?: string;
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
  format: { format_name: string; start_time?: string; duration?: string; tags?: { creation_time?: string } };
}

export function buildFileArgs(filePath: string): string[] {
  return ['-format_whitelist', CONTAINER_FORMATS, '-i', formatFileUrl(filePath)];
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
    firstTimestampMs: Number(video.start_time) * 1000 || 0,
    hasIndex: !format.format_name.startsWith('mpeg'),
    streamIndex: video.index,
    audioStreams: streams.flatMap(({ index, codec_type: type, codec_name: codec, sample_rate: rate }) =>
      type === 'audio' && codec !== undefined ? [{ index, codec, sampleRateHz: Number(rate) }] : [],
    ),
    gpmfStreamIndex: streams.find((stream) => stream.codec_tag_string === 'gpmd')?.index ?? null,
    creationEpochMs: Date.parse(format.tags?.creation_time ?? '') || null,
  };
}

export async function listPackets(inputArgs: readonly string[], streamIndex: number): Promise<Packet[]> {
  const args = [
    '-of',
    'json',
    '-select_streams',
    String(streamIndex),
    '-show_entries',
    'packet=pts_time,dts_time,duration_time,size',
  ];
  const output = await readFfmpegOutput([...args, ...inputArgs], { program: 'ffprobe' });
  const { packets = [] } = JSON.parse(String(output)) as { packets?: Partial<Record<string, string>>[] };
  return packets.map((packet) => ({
    startMs: 1000 * Number(packet.pts_time ?? packet.dts_time ?? 0),
    durationMs: 1000 * Number(packet.duration_time ?? 0),
    byteCount: Number(packet.size),
  }));
}

/** Less than the stated duration when the file was copied only in part. Only such a file is read whole. */
export async function measureReadableDurationMs(filePath: string, video: VideoProperties): Promise<number> {
  const { durationMs, firstTimestampMs, streamIndex } = video;
  async function findEndMs(intervalArgs: string[]): Promise<number> {
    const packets = await listPackets([...intervalArgs, ...buildFileArgs(filePath)], streamIndex).catch(() => []);
    return packets.reduce((endMs, packet) => Math.max(endMs, packet.startMs + packet.durationMs - firstTimestampMs), 0);
  }
  const minEndMs = durationMs - END_TOLERANCE_MS;
  if ((await findEndMs(['-read_intervals', `${formatFfmpegTime(firstTimestampMs + minEndMs)}%`])) >= minEndMs)
    return durationMs;
  const endMs = await findEndMs([]);
  if (endMs === 0) throw new Error('not a readable video (no frames)');
  return endMs < minEndMs ? endMs : durationMs;
}

import path from 'node:path';

import { FfmpegError, readFfmpegOutput } from '../video/ffmpeg';
import type { VideoProperties } from '../video/probe';
import { selectOutputColor } from './videoColor';

const VIDEO_DEFAULTS = { encoder: 'libx264', preset: 'veryfast', crf: 20 } as const;

/** The encoders that keep transparency, by extension. The first is the default. */
const OVERLAY_ENCODERS: Record<string, string[] | undefined> = {
  '.mov': ['qtrle', 'prores_ks', 'png'],
  '.webm': ['libvpx-vp9'],
  '.mkv': ['ffv1', 'libvpx-vp9'],
};
/** For encoders without `-crf`, whose default bitrate is far too low. 1080p30 gets 19 Mbit/s. */
const BITS_PER_PIXEL = 0.3;

export interface EncoderChoice {
  encoder?: string;
  preset?: string;
  crf?: number;
}

function buildEncoderArgs(choice: EncoderChoice, video: VideoProperties): string[] {
  const { encoder = VIDEO_DEFAULTS.encoder } = choice;
  const defaults: EncoderChoice = /^libx26[45]$/.test(encoder) ? VIDEO_DEFAULTS : {};
  const { preset = defaults.preset, crf = defaults.crf } = choice;
  const isSoftware = encoder.startsWith('lib');
  const bitrate = Math.round(BITS_PER_PIXEL * video.size.width * video.size.height * video.frameRateHz);
  return [
    ...['-c:v', encoder],
    ...(preset === undefined ? [] : ['-preset', preset]),
    ...(isSoftware && crf !== undefined ? ['-crf', String(crf)] : ['-b:v', String(bitrate)]),
    // Apple's players need this tag.
    ...(/265|hevc/.test(encoder) ? ['-tag:v', 'hvc1'] : []),
    ...(encoder === 'libx265' ? ['-x265-params', 'log-level=error'] : []),
  ];
}

/** ffmpeg lists hardware encoders that cannot start, so a chosen one is tried on a frame. The default is the fallback. */
export async function selectVideoEncoder(
  choice: EncoderChoice,
  video: VideoProperties,
  onWarning: (message: string) => void,
): Promise<string[]> {
  const encoderArgs = buildEncoderArgs(choice, video);
  if ((choice.encoder ?? VIDEO_DEFAULTS.encoder) === VIDEO_DEFAULTS.encoder) return encoderArgs;
  const pixelFormat = selectOutputColor(video).bitDepth === 8 ? 'yuv420p' : 'yuv420p10le';
  const source = `color=size=${video.size.width}x${video.size.height},format=${pixelFormat}`;
  try {
    await readFfmpegOutput(['-f', 'lavfi', '-i', source, '-frames:v', '1', ...encoderArgs, '-f', 'null', '-']);
    return encoderArgs;
  } catch (error) {
    const isStartFailure = error instanceof FfmpegError && !error.message.includes('Unknown encoder');
    if (!isStartFailure) throw error;
    onWarning(`${choice.encoder} cannot start, so ${VIDEO_DEFAULTS.encoder} is used (${error.message}).`);
    return buildEncoderArgs({ crf: choice.crf }, video);
  }
}

export function selectOverlayEncoder({ encoder }: EncoderChoice, outputPath: string): string[] {
  const encoders = OVERLAY_ENCODERS[path.extname(outputPath).toLowerCase()];
  if (encoders === undefined) {
    throw new Error(`a transparent overlay needs one of the extensions ${Object.keys(OVERLAY_ENCODERS).join(', ')}`);
  }
  if (encoder !== undefined && !encoders.includes(encoder)) {
    throw new Error(`encoder ${encoder} would lose the transparency, expected one of ${encoders.join(', ')}`);
  }
  return ['-c:v', encoder ?? encoders[0]];
}

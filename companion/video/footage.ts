import { access } from 'node:fs/promises';

import { nameFileInErrors } from '../commandLine';
import { orderChapters } from './chapterNames';
import { formatFileUrl } from './ffmpeg';
import { probeVideo, type VideoProperties } from './probe';
import type { TimeRange } from './timeRange';

/** ffmpeg would also open text files, and playlists that name other files or URLs. */
const CONTAINER_FORMATS = 'mov,matroska,avi,mpegts,mpeg,flv,mxf,asf,nut,ogg,yuv4mpegpipe';

interface Chapter extends TimeRange, Pick<VideoProperties, 'firstFrameMs'> {
  filePath: string;
}

/** One continuous video, in one file or in several. */
export interface Footage extends VideoProperties {
  chapters: Chapter[];
  warnings: string[];
}

export function formatFfmpegTime(timeMs: number): string {
  return (timeMs / 1000).toFixed(6);
}

function buildFileArgs(filePath: string): string[] {
  return ['-format_whitelist', CONTAINER_FORMATS, '-i', formatFileUrl(filePath)];
}

function buildChapterArgs(chapters: readonly Chapter[]): string[] {
  if (chapters.length === 1) return buildFileArgs(chapters[0].filePath);
  // Without the video's durations, each boundary would add the excess of the audio.
  const entries = chapters.map(
    ({ filePath, durationMs }) =>
      `file '${formatFileUrl(filePath).replaceAll("'", "'\\''")}'\nduration ${formatFfmpegTime(durationMs)}\n`,
  );
  const listUrl = `data:text/plain;base64,${Buffer.from(entries.join('')).toString('base64')}`;
  return ['-f', 'concat', '-safe', '0', '-protocol_whitelist', 'data,file', '-i', listUrl];
}

/** The arguments that open `range`, or all of the footage, and the footage time of ffmpeg's timestamp 0. */
export function buildFootageInput(footage: Footage, range?: TimeRange): { args: string[]; originMs: number } {
  const { startMs, durationMs } = range ?? { startMs: 0, durationMs: footage.durationMs };
  const originMs = startMs > 0 ? startMs : -footage.firstFrameMs;
  const endMs = startMs + durationMs;
  const args = [
    ...(startMs > 0 ? ['-ss', formatFfmpegTime(footage.firstFrameMs + startMs)] : []),
    ...(endMs < footage.durationMs ? ['-t', formatFfmpegTime(endMs - originMs)] : []),
    ...buildChapterArgs(footage.chapters),
  ];
  return { args, originMs };
}

function describeEncoding({ size, codec, pixelFormat, timeBase }: VideoProperties): string {
  return `${size.width}x${size.height} ${codec} ${pixelFormat} with time base ${timeBase}`;
}

/** Joins the files as consecutive chapters. An error's message names the file and the cause. */
export async function openFootage(videoPaths: readonly string[]): Promise<Footage> {
  const { filePaths, warnings } = orderChapters(videoPaths);
  const videos = await Promise.all(
    filePaths.map((filePath) =>
      nameFileInErrors(filePath, () => access(filePath).then(() => probeVideo(buildFileArgs(filePath)))),
    ),
  );
  const chapters: Chapter[] = [];
  let durationMs = 0;
  for (const [index, video] of videos.entries()) {
    const [encoding, expectedEncoding] = [video, videos[0]].map(describeEncoding);
    if (encoding !== expectedEncoding) {
      throw new Error(`${filePaths[index]}: ${encoding} cannot continue ${filePaths[0]}, which is ${expectedEncoding}`);
    }
    chapters.push({
      filePath: filePaths[index],
      startMs: durationMs,
      durationMs: video.durationMs,
      firstFrameMs: video.firstFrameMs,
    });
    durationMs += video.durationMs;
  }
  // Joining exposes the audio's priming samples, which moves the first frame.
  const { firstFrameMs } =
    chapters.length === 1
      ? videos[0]
      : await nameFileInErrors(filePaths[0], () => probeVideo(buildChapterArgs(chapters)));
  return { ...videos[0], firstFrameMs, durationMs, chapters, warnings };
}

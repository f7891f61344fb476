import { access } from 'node:fs/promises';
import path from 'node:path';

import { formatDuration } from '../../src/core/telemetry/formatting';
import { nameFileInErrors } from '../commandLine';
import { listVisibleEntries } from '../files/fileNames';
import { findChapterPaths, orderChapters } from './chapterNames';
import { formatFfmpegTime, formatFileUrl } from './ffmpeg';
import { buildFileArgs, measureReadableDurationMs, probeVideo, type VideoProperties } from './probe';
import type { TimeRange } from './timeRange';

const MAX_KEYFRAME_INTERVAL_FRAME_COUNT = 320;

export interface Chapter extends VideoProperties {
  filePath: string;
  startMs: number;
  /** The file ends before its stated duration. `durationMs` is then the readable part. */
  isTruncated: boolean;
}

/** One continuous video, in one file or in several. */
export interface Footage extends VideoProperties {
  chapters: Chapter[];
  warnings: string[];
}

export function listChapterPaths({ chapters }: Footage): string[] {
  return chapters.map(({ filePath }) => filePath);
}

export async function assertFilesExist(filePaths: readonly string[]): Promise<void> {
  for (const filePath of filePaths) await nameFileInErrors(filePath, () => access(filePath));
}

function buildConcatArgs(chapters: readonly Chapter[]): string[] {
  // Without the video's durations, each boundary would add the excess of the audio.
  const entries = chapters.map(
    ({ filePath, durationMs }) =>
      `file '${formatFileUrl(filePath).replaceAll("'", "'\\''")}'\nduration ${formatFfmpegTime(durationMs)}\n`,
  );
  const listUrl = `data:text/plain;base64,${Buffer.from(entries.join('')).toString('base64')}`;
  return ['-f', 'concat', '-safe', '0', '-protocol_whitelist', 'data,file', '-i', listUrl];
}

/**
 * A seek in a container without an index lands between keyframes, and decoding resumes at the next one. It therefore
 * seeks earlier, and those frames get negative timestamps, which ffmpeg drops.
 */
function buildSeekArgs({ hasIndex, firstFrameMs, frameRateHz }: VideoProperties, timeMs: number): string[] {
  if (hasIndex) return ['-ss', formatFfmpegTime(firstFrameMs + timeMs)];
  const prerollS = Math.ceil(MAX_KEYFRAME_INTERVAL_FRAME_COUNT / frameRateHz);
  return [
    // Rounding must not drop a frame at exactly `timeMs`.
    ...['-ss', formatFfmpegTime(firstFrameMs + timeMs - 1000 * prerollS - 0.1), '-itsoffset', String(-prerollS)],
    // Otherwise ffmpeg takes the negative timestamps for a discontinuity, and corrects them.
    ...['-dts_delta_threshold', String(prerollS + 10)],
  ];
}

/** The arguments that open `range`, or all of the footage, and the footage time of ffmpeg's timestamp 0. */
export function buildFootageInput(footage: Footage, range?: TimeRange): { args: string[]; originMs: number } {
  const { startMs, durationMs } = range ?? { startMs: 0, durationMs: footage.durationMs };
  const originMs = startMs > 0 ? startMs : -footage.firstFrameMs;
  const endMs = startMs + durationMs;
  // The concat demuxer cannot seek in footage without audio, and ffmpeg then decodes it from the list's start.
  const chapters = footage.chapters.filter((_, index) => !(footage.chapters[index + 1]?.startMs <= startMs));
  const [first] = chapters;
  const isInOneChapter = chapters.length === 1 || (startMs > 0 && endMs <= chapters[1].startMs);
  const args = [
    ...(startMs > 0 ? buildSeekArgs(isInOneChapter ? first : footage, startMs - first.startMs) : []),
    ...(endMs < footage.durationMs ? ['-t', formatFfmpegTime(endMs - originMs)] : []),
    ...(isInOneChapter ? buildFileArgs(first.filePath) : buildConcatArgs(chapters)),
  ];
  return { args, originMs };
}

function describeEncoding({ size, codec, pixelFormat, timeBase, streamIndex }: VideoProperties): string {
  return `${size.width}x${size.height} ${codec} ${pixelFormat} in stream ${streamIndex} with time base ${timeBase}`;
}

function probeChapter(filePath: string): Promise<Omit<Chapter, 'startMs'>> {
  return nameFileInErrors(filePath, async () => {
    const video = await probeVideo(buildFileArgs(filePath));
    const durationMs = await measureReadableDurationMs(filePath, video);
    return { ...video, filePath, durationMs, isTruncated: durationMs < video.durationMs };
  });
}

/** Joins the files as consecutive chapters, up to the first damage. An error's message names the file and the cause. */
export async function openFootage(videoPaths: readonly string[]): Promise<Footage> {
  const { filePaths, warnings } = orderChapters(videoPaths);
  await assertFilesExist(filePaths);
  const chapters: Chapter[] = [];
  let durationMs = 0;
  for (const [index, probe] of (await Promise.allSettled(filePaths.map(probeChapter))).entries()) {
    if (probe.status === 'fulfilled') {
      const [encoding, expectedEncoding] = [probe.value, chapters[0] ?? probe.value].map(describeEncoding);
      if (encoding !== expectedEncoding) {
        throw new Error(
          `${filePaths[index]}: ${encoding} cannot continue ${filePaths[0]}, which is ${expectedEncoding}`,
        );
      }
      chapters.push({ ...probe.value, startMs: durationMs });
      durationMs += probe.value.durationMs;
      if (!probe.value.isTruncated) continue;
    } else if (index === 0) {
      throw probe.reason;
    }
    const fileName = path.basename(filePaths[index]);
    warnings.push(
      `The footage is incomplete: ${fileName} is damaged, so the video ends at ${formatDuration(durationMs)}.`,
    );
    break;
  }
  // Joining exposes the audio's priming samples, which moves the first frame.
  const { firstFrameMs } =
    chapters.length === 1
      ? chapters[0]
      : await nameFileInErrors(filePaths[0], () => probeVideo(buildConcatArgs(chapters)));
  return { ...chapters[0], firstFrameMs, durationMs, chapters, warnings };
}

/** Opens `filePath` with the other chapters in its directory. A damaged chapter before it is omitted. */
export async function openWithChapters(filePath: string): Promise<Footage> {
  const siblings = await listVisibleEntries(path.dirname(filePath)).catch(() => []);
  const filePaths = findChapterPaths(
    filePath,
    siblings.map((sibling) => sibling.path),
  );
  const earlier = await Promise.allSettled(filePaths.slice(0, filePaths.indexOf(filePath)).map(probeChapter));
  const damagedIndex = earlier.findLastIndex((probe) => probe.status === 'rejected' || probe.value.isTruncated);
  return openFootage(filePaths.slice(damagedIndex + 1));
}

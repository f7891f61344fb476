import path from 'node:path';

import { buildFootageInput, type Chapter, type Footage } from '../video/footage';
import { clipRange, type TimeRange } from '../video/timeRange';

/** The codecs that players accept in each container. Others are transcoded. */
const COPIED_CODECS: Record<string, RegExp | undefined> = {
  '.mov': /^(aac|mp3|ac3|alac|pcm_[sf]\d+[lb]e)$/,
  '.mkv': /^(aac|mp[23]|e?ac3|alac|flac|opus|vorbis|pcm_[sf]\d+le)$/,
  '.webm': /^(opus|vorbis)$/,
};
const DEFAULT_COPIED_CODECS = /^(aac|mp3|e?ac3)$/;

interface AudioArgs {
  inputArgs: string[];
  filterChains: string[];
  outputArgs: string[];
}

/** Reads each chapter's audio as an input of its own, with silence where a chapter has none. */
function mixChapters(footage: Footage, range: TimeRange, firstInputIndex: number): AudioArgs {
  const { originMs } = buildFootageInput(footage, range);
  const inputs = footage.chapters.flatMap((chapter) => {
    const startMs = range.startMs - chapter.startMs;
    const chapterRange = clipRange(chapter, startMs, startMs + range.durationMs);
    if (chapterRange === null || chapter.audioStreams.length === 0) return [];
    const input = buildFootageInput({ ...chapter, chapters: [{ ...chapter, startMs: 0 }], warnings: [] }, chapterRange);
    return [{ args: input.args, delayMs: Math.max(0, chapter.startMs + input.originMs - originMs) }];
  });
  if (inputs.length === 0) return { inputArgs: [], filterChains: [], outputArgs: [] };
  return {
    inputArgs: inputs.flatMap(({ args }) => args),
    filterChains: [
      ...inputs.map(
        ({ delayMs }, index) =>
          `[${firstInputIndex + index}:a:0]aresample=48000:async=1:first_pts=0,aformat=channel_layouts=stereo,adelay=${delayMs.toFixed(3)}:all=1[audio${index}]`,
      ),
      `${inputs.map((_, index) => `[audio${index}]`).join('')}amix=inputs=${inputs.length}:normalize=0,asetpts=N/SR/TB[audio]`,
    ],
    outputArgs: ['-map', '[audio]'],
  };
}

/** The footage must be input 0. `firstInputIndex` is the index that the first of `inputArgs` will have. */
export function buildAudioArgs(
  footage: Footage,
  range: TimeRange,
  outputPath: string,
  firstInputIndex: number,
): AudioArgs {
  const extension = path.extname(outputPath).toLowerCase();
  const encoderArgs = ['-c:a', extension === '.webm' ? 'libopus' : 'aac', '-b:a', '192k', '-ar', '48000'];
  const describeAudio = ({ audioStreams }: Chapter): string => JSON.stringify(audioStreams);
  if (new Set(footage.chapters.map(describeAudio)).size > 1) {
    const mixed = mixChapters(footage, range, firstInputIndex);
    return { ...mixed, outputArgs: [...mixed.outputArgs, ...encoderArgs] };
  }
  const isCopied = footage.audioStreams.every(({ codec }) =>
    (COPIED_CODECS[extension] ?? DEFAULT_COPIED_CODECS).test(codec),
  );
  // Without -copypriorss, a lap's audio would start at the keyframe before the lap.
  const copyArgs = ['-c:a', 'copy', ...(range.startMs > 0 ? ['-copypriorss', '0'] : [])];
  const mapArgs = footage.audioStreams.flatMap(({ index }) => ['-map', `0:${index}`]);
  return { inputArgs: [], filterChains: [], outputArgs: [...mapArgs, ...(isCopied ? copyArgs : encoderArgs)] };
}

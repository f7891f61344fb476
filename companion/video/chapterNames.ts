import path from 'node:path';

interface ChapterName {
  /** The same for all chapters of a video. */
  videoId: string;
  /** Starts at 1. */
  chapterNumber: number;
}

/** GoPro's names: `GX020042.MP4` is chapter 2 of video 42. Older models write `GOPR0042`, then `GP010042`. */
function parseChapterName(filePath: string): ChapterName | null {
  const match = /^(?:GOPR|G([HXLP])(\d\d))(\d{4}\.\w+)$/.exec(path.basename(filePath).toUpperCase());
  if (match === null) return null;
  const [, encoding = 'P', chapter = '0', video] = match;
  return { videoId: encoding + video, chapterNumber: Number(chapter) + (encoding === 'P' ? 1 : 0) };
}

/** Sorts files that are all named as chapters. Any other list keeps its order. */
export function orderChapters(filePaths: readonly string[]): { filePaths: string[]; warnings: string[] } {
  const chapters = filePaths.flatMap((filePath) => {
    const name = parseChapterName(filePath);
    return name === null ? [] : [{ filePath, ...name }];
  });
  if (chapters.length < filePaths.length) return { filePaths: [...filePaths], warnings: [] };
  chapters.sort((a, b) => a.chapterNumber - b.chapterNumber);
  const [first] = chapters;
  chapters.forEach(({ filePath, videoId, chapterNumber }, index) => {
    if (videoId !== first.videoId) {
      throw new Error(`${filePath}: not a chapter of the same video as ${path.basename(first.filePath)}`);
    }
    if (chapterNumber !== first.chapterNumber + index) {
      throw new Error(`${filePath}: this is chapter ${chapterNumber}, expected chapter ${first.chapterNumber + index}`);
    }
  });
  const warning = `${path.basename(first.filePath)} is chapter ${first.chapterNumber}: the video’s first chapter is missing.`;
  return { filePaths: chapters.map(({ filePath }) => filePath), warnings: first.chapterNumber > 1 ? [warning] : [] };
}

/** `filePath` and the members of `siblingPaths` that continue it without a gap, in either direction. */
export function findChapterPaths(filePath: string, siblingPaths: readonly string[]): string[] {
  const name = parseChapterName(filePath);
  if (name === null) return [filePath];
  const collectChapters = (chapterNumber: number, step: number): string[] => {
    const chapterPath = siblingPaths.find((siblingPath) => {
      const siblingName = parseChapterName(siblingPath);
      return siblingName?.videoId === name.videoId && siblingName.chapterNumber === chapterNumber;
    });
    return chapterPath === undefined ? [] : [chapterPath, ...collectChapters(chapterNumber + step, step)];
  };
  return [
    ...collectChapters(name.chapterNumber - 1, -1).reverse(),
    filePath,
    ...collectChapters(name.chapterNumber + 1, 1),
  ];
}

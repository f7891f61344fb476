import type { Clock } from '../runtime/clock';
import { runInSteps, type Computation, type ReportProgress } from '../runtime/computation';
import type { FileStore, FileWriter, RandomAccessFile } from '../runtime/fileStore';
import {
  BOX_HEADER_BYTES,
  buildBox,
  joinBytes,
  LARGE_BOX_HEADER_BYTES,
  locateBox,
  readBox,
  splitUint64,
} from './mp4Boxes';
import { readFragments } from './mp4Fragments';
import { buildMovieBox, countSamplesBefore, parseMovieBox, sliceTracks, type IndexedTrack } from './mp4Index';

const FILE_TYPE_BOX = buildBox('ftyp', 'isom', [0x200], 'isom', 'mp41');
const COPY_CHUNK_BYTES = 2 * 1024 * 1024;

export interface Mp4Dependencies {
  fileStore: FileStore;
  clock: Pick<Clock, 'yieldToEventLoop'>;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

function buildMediaDataHeader(boxSizeBytes: number): Uint8Array {
  return joinBytes([1], 'mdat', splitUint64(boxSizeBytes));
}

/** Returns null unless `indexVideoFile` has finished on this file. */
function* readIndex(file: RandomAccessFile, fileSizeBytes: number): Computation<readonly IndexedTrack[] | null> {
  const mediaData = locateBox(file, FILE_TYPE_BOX.length, fileSizeBytes);
  if (mediaData?.type !== 'mdat') return null;
  const movie = locateBox(file, mediaData.endOffset, fileSizeBytes);
  if (movie?.type !== 'moov') throw new Error(`No moov box follows the mdat box that ends at ${mediaData.endOffset}`);
  return yield* parseMovieBox(readBox(file, movie));
}

/**
 * Turns a fragmented MP4 file, which Android cannot seek in, into a plain one without copying its samples: an index is
 * written after the last whole fragment, and then a new file header makes one `mdat` box of everything between.
 * It can be interrupted and repeated. Resolves to null when the file has no whole fragment.
 */
export async function indexVideoFile(
  { fileStore, clock }: Mp4Dependencies,
  filePath: string,
): Promise<readonly IndexedTrack[] | null> {
  const fileSizeBytes = fileStore.getFileSize(filePath);
  if (fileSizeBytes === null) return null;
  const file = fileStore.openRandomAccess(filePath);
  try {
    const indexedTracks = await runInSteps(readIndex(file, fileSizeBytes), clock);
    if (indexedTracks !== null) return indexedTracks;
    const content = await runInSteps(readFragments(file, fileSizeBytes), clock);
    if (content === null) return null;
    const { tracks, endOffset } = content;
    const movieBox = await runInSteps(buildMovieBox(tracks, 0), clock);
    // A `free` box covers what remains of an incomplete fragment.
    const remainderBytes = Math.max(BOX_HEADER_BYTES, fileSizeBytes - endOffset - movieBox.length);
    file.writeBytesAt(endOffset, joinBytes(movieBox, [remainderBytes], 'free'));
    await fileStore.syncFileAsync(filePath);
    file.writeBytesAt(0, joinBytes(FILE_TYPE_BOX, buildMediaDataHeader(endOffset - FILE_TYPE_BOX.length)));
    await fileStore.syncFileAsync(filePath);
    return tracks;
  } finally {
    file.close();
  }
}

function* writeClip(
  source: RandomAccessFile,
  sourceSizeBytes: number,
  range: TimeRange,
  writer: FileWriter,
): Computation<void> {
  const sourceTracks = yield* readIndex(source, sourceSizeBytes);
  if (sourceTracks === null) throw new Error('The source file is not indexed');
  const [video] = sourceTracks;
  const startTime = (range.startMs * video.timescale) / 1000;
  const startIndex = video.keyframeIndices.filter((index) => video.times[index] <= startTime).at(-1) ?? 0;
  const endIndex = Math.max(startIndex + 1, countSamplesBefore(video, (range.endMs * video.timescale) / 1000));
  const tracks = yield* sliceTracks(sourceTracks, startIndex, endIndex);
  const startOffset = Math.min(...tracks.map(({ offsets }) => offsets[0]));
  const endOffset = Math.max(
    ...tracks.map(({ offsets, sizes }) => offsets[sizes.length - 1] + sizes[sizes.length - 1]),
  );

  // The index comes first, so that a recipient can play the clip while it downloads.
  const headerBytes = FILE_TYPE_BOX.length + (yield* buildMovieBox(tracks, 0)).length + LARGE_BOX_HEADER_BYTES;
  const movieBox = yield* buildMovieBox(tracks, headerBytes - startOffset);
  writer.writeBytes(
    joinBytes(FILE_TYPE_BOX, movieBox, buildMediaDataHeader(LARGE_BOX_HEADER_BYTES + endOffset - startOffset)),
  );
  for (let offset = startOffset; offset < endOffset; offset += COPY_CHUNK_BYTES) {
    yield (offset - startOffset) / (endOffset - startOffset);
    writer.writeBytes(source.readBytesAt(offset, Math.min(COPY_CHUNK_BYTES, endOffset - offset)));
  }
}

/** Copies `range` of an indexed file without encoding it again. The clip starts at the last keyframe up to its start. */
export async function cutVideoFile(
  { fileStore, clock }: Mp4Dependencies,
  { sourcePath, clipPath, range }: { sourcePath: string; clipPath: string; range: TimeRange },
  onProgress?: ReportProgress,
): Promise<void> {
  fileStore.deletePath(clipPath);
  const source = fileStore.openRandomAccess(sourcePath);
  let writer: FileWriter | undefined;
  try {
    writer = fileStore.openWriter(clipPath);
    await runInSteps(writeClip(source, fileStore.getFileSize(sourcePath) ?? 0, range, writer), clock, onProgress);
  } finally {
    source.close();
    writer?.close();
  }
}

import type { Computation } from '../runtime/computation';
import {
  buildBox,
  createView,
  filterChildBoxes,
  getBoxType,
  getDescendantBox,
  listChildBoxes,
  readUint64,
  splitUint64,
  UINT32_RANGE,
  type Box,
} from './mp4Boxes';

const ENTRIES_PER_STEP = 10_000;
const MOVIE_TIMESCALE = 1000;
const VERSION_1 = 1 << 24;
const IDENTITY_MATRIX = [0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000];

/** The video or the audio of a file. Samples are in presentation order. */
export interface MediaTrack {
  /** Supplies the codec configuration and the dimensions. Its sample tables are not used. */
  sourceBox: Box;
  isVideo: boolean;
  /** Ticks per second. */
  timescale: number;
  /** In ticks. The last element is the end of the last sample. */
  times: number[];
  offsets: number[];
  sizes: number[];
  keyframeIndices: number[];
}

/** The video comes first, and starts at time 0. */
export type MediaTracks = readonly MediaTrack[];

/** A table of a file's index. Only a slice of it is ever decoded. */
interface SampleTable {
  length: number;
  slice: (startIndex: number, endIndex: number) => number[];
}

export type IndexedTrack = Omit<MediaTrack, 'offsets' | 'sizes'> & Record<'offsets' | 'sizes', SampleTable>;

export function getDurationMs({ times, timescale }: IndexedTrack): number {
  return (times[times.length - 1] * 1000) / timescale;
}

/** The word after the creation and modification times, whose size depends on the box's version. */
export function readWordAfterTimestamps(box: Box): number {
  return createView(box).getUint32(box[8] === 1 ? 28 : 20);
}

export function createEmptyTrack(sourceBox: Box): MediaTrack {
  return {
    sourceBox,
    isVideo: filterChildBoxes(getDescendantBox(sourceBox, 'mdia', 'minf'), 'vmhd').length > 0,
    timescale: readWordAfterTimestamps(getDescendantBox(sourceBox, 'mdia', 'mdhd')),
    times: [],
    offsets: [],
    sizes: [],
    keyframeIndices: [],
  };
}

/** The number of samples that start before `time`, in ticks. */
export function countSamplesBefore({ times, sizes }: IndexedTrack, time: number): number {
  let low = 0;
  for (let high = sizes.length; low < high;) {
    const middle = (low + high) >> 1;
    if (times[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Splits the indexes below `count` into steps. */
function* forEachRange(count: number, visitRange: (startIndex: number, endIndex: number) => void): Computation<void> {
  for (let startIndex = 0; startIndex < count; startIndex += ENTRIES_PER_STEP) {
    if (startIndex > 0) yield 0;
    visitRange(startIndex, Math.min(count, startIndex + ENTRIES_PER_STEP));
  }
}

/** The video frames from `startIndex` up to `endIndex` and the audio that starts during them, moved to time 0. */
export function* sliceTracks(
  tracks: readonly IndexedTrack[],
  startIndex: number,
  endIndex: number,
): Computation<MediaTracks> {
  const [video] = tracks;
  const slicedTracks: MediaTrack[] = [];
  for (const track of tracks) {
    const convertTime = (frameIndex: number): number =>
      Math.round(video.times[frameIndex] * (track.timescale / video.timescale));
    const originTime = convertTime(startIndex);
    const start = track === video ? startIndex : countSamplesBefore(track, originTime);
    const end = track === video ? endIndex : countSamplesBefore(track, convertTime(endIndex));
    if (start === end) continue;
    // The first audio sample is lengthened to start with the video.
    const [times, offsets, sizes]: number[][] = [[0], [], []];
    yield* forEachRange(end - start, (from, to) => {
      for (let index = from; index < to; index++) times.push(track.times[start + index + 1] - originTime);
      offsets.push(...track.offsets.slice(start + from, start + to));
      sizes.push(...track.sizes.slice(start + from, start + to));
    });
    slicedTracks.push({
      ...track,
      times,
      offsets,
      sizes,
      keyframeIndices: track.keyframeIndices
        .filter((index) => index >= start && index < end)
        .map((index) => index - start),
    });
  }
  return slicedTracks;
}

/** An entry of 8 bytes holds a 64-bit value. */
function* buildTable(
  entryCount: number,
  entryBytes: 4 | 8,
  getValue: (index: number) => number,
): Computation<Uint8Array> {
  const table = new Uint8Array(4 + entryCount * entryBytes);
  const view = createView(table);
  view.setUint32(0, entryCount);
  yield* forEachRange(entryCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const value = getValue(index);
      if (entryBytes === 8) view.setUint32(4 + index * 8, value / UINT32_RANGE);
      view.setUint32((index + 1) * entryBytes, value);
    }
  });
  return table;
}

/** Each sample is its own chunk and its own `stts` entry, which `parseMovieBox` relies on. */
function* buildSampleTableBox(track: MediaTrack, offsetShift: number): Computation<Box> {
  const { times, offsets, sizes, keyframeIndices } = track;
  // The high word is the entry's sample count, 1.
  const durations = yield* buildTable(
    sizes.length,
    8,
    (index) => UINT32_RANGE + ((times[index + 1] - times[index]) >>> 0),
  );
  const keyframes = yield* buildTable(keyframeIndices.length, 4, (index) => keyframeIndices[index] + 1);
  const sampleSizes = yield* buildTable(sizes.length, 4, (index) => sizes[index]);
  const chunkOffsets = yield* buildTable(sizes.length, 8, (index) => offsets[index] + offsetShift);
  return buildBox(
    'stbl',
    getDescendantBox(track.sourceBox, 'mdia', 'minf', 'stbl', 'stsd'),
    buildBox('stts', [0], durations),
    track.isVideo ? buildBox('stss', [0], keyframes) : [],
    buildBox('stsc', [0, 1, 1, 1, 1]),
    buildBox('stsz', [0, 0], sampleSizes),
    buildBox('co64', [0], chunkOffsets),
  );
}

function* buildTrackBox(track: MediaTrack, trackId: number, offsetShift: number): Computation<Box> {
  const { sourceBox, timescale, times } = track;
  const headerBoxes = listChildBoxes(getDescendantBox(sourceBox, 'mdia', 'minf')).filter(
    (box) => getBoxType(box) !== 'stbl',
  );
  const volumeMatrixAndSize = getDescendantBox(sourceBox, 'tkhd').subarray(-60);
  const language = getDescendantBox(sourceBox, 'mdia', 'mdhd').subarray(-4);
  const enabledFlags = 3;
  return buildBox(
    'trak',
    buildBox('tkhd', [enabledFlags, 0, 0, trackId, 0, Math.round(getDurationMs(track))], volumeMatrixAndSize),
    buildBox(
      'mdia',
      buildBox('mdhd', [VERSION_1, 0, 0, 0, 0, timescale], splitUint64(times[times.length - 1]), language),
      getDescendantBox(sourceBox, 'mdia', 'hdlr'),
      buildBox('minf', ...headerBoxes, yield* buildSampleTableBox(track, offsetShift)),
    ),
  );
}

/** The index of a plain MP4 file. `offsetShift` is added to every sample's offset, and does not affect the box's size. */
export function* buildMovieBox(tracks: MediaTracks, offsetShift: number): Computation<Box> {
  const trackBoxes: Box[] = [];
  for (const track of tracks) trackBoxes.push(yield* buildTrackBox(track, trackBoxes.length + 1, offsetShift));
  const timing = [0, 0, 0, MOVIE_TIMESCALE, Math.round(Math.max(...tracks.map(getDurationMs)))];
  const rateAndVolume = [0x10000, 0x1000000, 0, 0];
  const header = buildBox('mvhd', timing, rateAndVolume, IDENTITY_MATRIX, new Uint8Array(24), [tracks.length + 1]);
  return buildBox('moov', header, ...trackBoxes);
}

function* parseTrackBox(trackBox: Box): Computation<IndexedTrack> {
  const track = createEmptyTrack(trackBox);
  const { times, keyframeIndices } = track;
  const viewTable = (type: string): DataView => createView(getDescendantBox(trackBox, 'mdia', 'minf', 'stbl', type));
  const [durations, sampleSizes, chunkOffsets] = ['stts', 'stsz', 'co64'].map(viewTable);
  const sampleCount = durations.getUint32(12);
  times.length = sampleCount + 1;
  times[0] = 0;
  yield* forEachRange(sampleCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++)
      times[index + 1] = times[index] + durations.getUint32(20 + index * 8);
  });
  if (track.isVideo) {
    const keyframes = viewTable('stss');
    for (let offset = 16; offset < keyframes.byteLength; offset += 4)
      keyframeIndices.push(keyframes.getUint32(offset) - 1);
  }
  const createTable = (readEntry: (index: number) => number): SampleTable => ({
    length: sampleCount,
    slice: (startIndex, endIndex) =>
      Array.from({ length: endIndex - startIndex }, (_, index) => readEntry(startIndex + index)),
  });
  return {
    ...track,
    sizes: createTable((index) => sampleSizes.getUint32(20 + index * 4)),
    offsets: createTable((index) => readUint64(chunkOffsets, 16 + index * 8)),
  };
}

/** The inverse of `buildMovieBox`. */
export function* parseMovieBox(movieBox: Box): Computation<IndexedTrack[]> {
  const tracks: IndexedTrack[] = [];
  for (const trackBox of filterChildBoxes(movieBox, 'trak')) tracks.push(yield* parseTrackBox(trackBox));
  return tracks;
}

import type { Computation } from '../runtime/computation';
import type { RandomAccessFile } from '../runtime/fileStore';
import {
  createView,
  filterChildBoxes,
  getDescendantBox,
  locateBox,
  readBox,
  readUint64,
  type Box,
  type BoxLocation,
} from './mp4Boxes';
import { createEmptyTrack, readWordAfterTimestamps, sliceTracks, type MediaTrack, type MediaTracks } from './mp4Index';

const FRAGMENTS_PER_STEP = 50;
const NON_KEYFRAME_FLAG = 0x10000;
/** Optional boxes between fragments. */
const SKIPPED_BOX_TYPES = ['ftyp', 'styp', 'sidx', 'prft', 'emsg', 'free'];

interface SampleDefaults {
  duration: number;
  size: number;
  flags: number;
}

/** By track id. */
type TrackTable = Map<number, { track: MediaTrack; defaults: SampleDefaults }>;

function parseTrackTable(movieBox: Box): TrackTable {
  const extensions = filterChildBoxes(getDescendantBox(movieBox, 'mvex'), 'trex').map(createView);
  const table: TrackTable = new Map();
  for (const trackBox of filterChildBoxes(movieBox, 'trak')) {
    const trackId = readWordAfterTimestamps(getDescendantBox(trackBox, 'tkhd'));
    const extension = extensions.find((view) => view.getUint32(12) === trackId);
    const [duration, size, flags] = [20, 24, 28].map((offset) => extension?.getUint32(offset) ?? 0);
    table.set(trackId, { track: createEmptyTrack(trackBox), defaults: { duration, size, flags } });
  }
  return table;
}

/** `tfhd` and `trun` have one fixed word, then fields that are present only when their flag is set. */
function createFieldReader(box: Box): {
  firstWord: number;
  readField: (flag: number, byteCount?: 4 | 8) => number | null;
} {
  const view = createView(box);
  const flags = view.getUint32(8);
  let offset = 16;
  return {
    firstWord: view.getUint32(12),
    readField(flag, byteCount = 4) {
      if ((flags & flag) === 0) return null;
      offset += byteCount;
      return byteCount === 4 ? view.getUint32(offset - 4) : readUint64(view, offset - 8);
    },
  };
}

/** Throws a RangeError at the first sample that is malformed or not inside `mediaData`. */
function appendFragment(table: TrackTable, fragment: Box, fragmentOffset: number, mediaData: BoxLocation): void {
  for (const trackFragment of filterChildBoxes(fragment, 'traf')) {
    const header = createFieldReader(getDescendantBox(trackFragment, 'tfhd'));
    const entry = table.get(header.firstWord);
    if (entry === undefined) throw new RangeError(`Track id ${header.firstWord} is not declared`);
    const { isVideo, times, offsets, sizes, keyframeIndices } = entry.track;
    const baseOffset = header.readField(0x1, 8) ?? fragmentOffset;
    // The sample description index.
    header.readField(0x2);
    const defaultDuration = header.readField(0x8) ?? entry.defaults.duration;
    const defaultSize = header.readField(0x10) ?? entry.defaults.size;
    const defaultFlags = header.readField(0x20) ?? entry.defaults.flags;

    // Media3 writes no decode time. Where there is one, it corrects the duration of the previous sample.
    let time = times[sizes.length] ?? 0;
    for (const box of filterChildBoxes(trackFragment, 'tfdt')) {
      const decodeTime = box[8] === 1 ? readUint64(createView(box), 12) : createView(box).getUint32(12);
      time = Math.max(decodeTime, times[sizes.length - 1] ?? 0);
    }

    let offset = baseOffset;
    for (const run of filterChildBoxes(trackFragment, 'trun')) {
      const { firstWord: sampleCount, readField } = createFieldReader(run);
      offset = baseOffset + (readField(0x1) ?? offset - baseOffset);
      const firstSampleFlags = readField(0x4) ?? defaultFlags;
      for (let index = 0; index < sampleCount; index++) {
        const duration = readField(0x100) ?? defaultDuration;
        const size = readField(0x200) ?? defaultSize;
        const flags = readField(0x400) ?? (index === 0 ? firstSampleFlags : defaultFlags);
        // The composition offset, which is constant without frame reordering.
        readField(0x800);
        if (size === 0 || offset < mediaData.startOffset || offset + size > mediaData.endOffset) {
          throw new RangeError(`A sample of ${size} bytes at offset ${offset} is outside its mdat box`);
        }
        if (isVideo && (flags & NON_KEYFRAME_FLAG) === 0) keyframeIndices.push(sizes.length);
        times[sizes.length] = time;
        times.push((time += duration));
        offsets.push(offset);
        sizes.push(size);
        offset += size;
      }
    }
  }
}

/**
 * Reads a fragmented MP4 file up to its first incomplete or malformed fragment. `endOffset` is the end of the last
 * fragment that was read. Returns null when there is no keyframe, and throws when the file's `moov` box is malformed.
 */
export function* readFragments(
  file: RandomAccessFile,
  fileSizeBytes: number,
): Computation<{ tracks: MediaTracks; endOffset: number } | null> {
  let table: TrackTable | null = null;
  let fragment: BoxLocation | null = null;
  let endOffset = 0;
  let fragmentCount = 0;
  for (let box = locateBox(file, 0, fileSizeBytes); box !== null; box = locateBox(file, box.endOffset, fileSizeBytes)) {
    if (box.type === 'moov' && table === null) table = parseTrackTable(readBox(file, box));
    else if (box.type === 'moof') fragment = box;
    else if (box.type === 'mdat' && table !== null && fragment !== null) {
      const fragmentBox = readBox(file, fragment);
      endOffset = box.endOffset;
      try {
        appendFragment(table, fragmentBox, fragment.startOffset, box);
      } catch {
        break;
      }
      if (++fragmentCount % FRAGMENTS_PER_STEP === 0) yield endOffset / fileSizeBytes;
    } else if (!SKIPPED_BOX_TYPES.includes(box.type)) break;
  }
  const tracks = [...(table?.values() ?? [])].map(({ track }) => track);
  const video = tracks.find(({ isVideo }) => isVideo);
  if (video === undefined || video.keyframeIndices.length === 0) return null;
  const orderedTracks = [video, ...tracks.filter((track) => track !== video)];
  return { tracks: yield* sliceTracks(orderedTracks, video.keyframeIndices[0], video.sizes.length), endOffset };
}

import { findBestLap, type Lap } from '../telemetry/lap';
import { getLapClipInterval } from '../timing/lapClip';
import type { TimeRange } from './mp4File';
import type { VideoPart } from './videoLibrary';

/** A range of one part, in recording time. */
export interface VideoClip {
  part: VideoPart;
  range: TimeRange;
  /** Null for a whole part. */
  lap: Lap | null;
  isBest: boolean;
  /** The part lacks some of the lap. */
  isPartial: boolean;
}

/** The part that holds the most of `range`, or undefined when none holds any. */
function findPart(parts: readonly VideoPart[], { startMs, endMs }: TimeRange): VideoPart | undefined {
  const getOverlapMs = (part: VideoPart): number => Math.min(endMs, part.endMs) - Math.max(startMs, part.startMs);
  return parts
    .filter((part) => getOverlapMs(part) > 0)
    .sort((first, second) => getOverlapMs(second) - getOverlapMs(first))[0];
}

/** The best lap, then the whole parts, then the other laps that have any video. */
export function listClips(parts: readonly VideoPart[], laps: readonly Lap[]): VideoClip[] {
  const bestLap = findBestLap(laps);
  const lapClips = laps.flatMap((lap): VideoClip[] => {
    const lapEndMs = lap.startMs + lap.durationMs;
    const part = findPart(parts, { startMs: lap.startMs, endMs: lapEndMs });
    if (part === undefined) return [];
    const { startMs, durationMs } = getLapClipInterval(lap);
    const range = { startMs: Math.max(startMs, part.startMs), endMs: Math.min(startMs + durationMs, part.endMs) };
    return [
      { part, range, lap, isBest: lap === bestLap, isPartial: part.startMs > lap.startMs || part.endMs < lapEndMs },
    ];
  });
  const partClips = parts.map((part) => ({ part, range: part, lap: null, isBest: false, isPartial: false }));
  return [...lapClips.filter(({ isBest }) => isBest), ...partClips, ...lapClips.filter(({ isBest }) => !isBest)];
}

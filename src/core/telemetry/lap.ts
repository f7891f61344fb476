import { z } from 'zod';

import type { GeoPoint } from './geodesy';

/**
 * Only a `timed` lap can be the best. `partial` is a lap that FINISH closed within the minimum lap time, or one that
 * omitted part of the track. `poorGps` is a whole lap whose start or end has too inaccurate a position.
 * `standing` is the opening lap of a race, timed from the launch. `otherTrack` took another route than the session's track.
 * A kind's array index is its `last_lap_kind` code in SRT files: append, never reorder.
 */
export const LAP_KINDS = [
  'timed',
  'out',
  'in',
  'pit',
  'gpsGap',
  'partial',
  'excluded',
  'poorGps',
  'standing',
  'otherTrack',
] as const;
export type LapKind = (typeof LAP_KINDS)[number];

/**
 * `replaced` is a manual lap of a session that was then timed from its positions: the file keeps it, but it is not
 * one of the session's laps. A source's array index is its `last_lap_source` code in SRT files: append, never reorder.
 */
export const LAP_SOURCES = ['manual', 'automatic', 'replaced'] as const;
type LapSource = (typeof LAP_SOURCES)[number];

/** A complete lap. Times are integers: monotonic in the live timer, recording time everywhere else. */
export interface Lap {
  /** Starts at 1. */
  index: number;
  /** Negative in recording time for a lap that began before REC. */
  startMs: number;
  durationMs: number;
  /** A 95 % bound on the error of `durationMs`. Null for a lap that was not timed from the positions. */
  uncertaintyMs: number | null;
  kind: LapKind;
  source: LapSource;
}

export type LapInterval = Pick<Lap, 'startMs' | 'durationMs'>;
export type RunningLap = Pick<Lap, 'index' | 'startMs'>;

/** A start/finish line: a segment through the point, perpendicular to the direction of travel. */
export interface Gate extends GeoPoint {
  headingDeg: number;
  halfWidthM: number;
}

/** Where a gate was put. Without `halfWidthM`, timing centers it on the line that is ridden, and sizes it. */
export interface GatePlacement extends GeoPoint {
  headingDeg: number;
  halfWidthM?: number;
}

export const gatePlacementSchema = z.object({
  latitudeDeg: z.number().min(-90).max(90),
  longitudeDeg: z.number().min(-180).max(180),
  headingDeg: z.number().min(-360).max(360),
}) satisfies z.ZodType<GatePlacement>;

export function getLapEndMs({ startMs, durationMs }: LapInterval): number {
  return startMs + durationMs;
}

/** True for one uninterrupted time around, whether or not it counts. */
export function isWholeLap({ kind }: Lap): boolean {
  return kind === 'timed' || kind === 'poorGps' || kind === 'excluded';
}

/** Returns the earliest of the shortest `timed` laps. */
export function findBestLap<AnyLap extends Lap>(laps: readonly AnyLap[]): AnyLap | null {
  let bestLap: AnyLap | null = null;
  for (const lap of laps) {
    if (lap.kind === 'timed' && (bestLap === null || lap.durationMs < bestLap.durationMs)) bestLap = lap;
  }
  return bestLap;
}

/** The representative lap: that of median duration. Of two middle laps, it is the shorter. */
export function findMedianLap<AnyLap extends Pick<Lap, 'durationMs'>>(laps: readonly AnyLap[]): AnyLap | undefined {
  return [...laps].sort((a, b) => a.durationMs - b.durationMs)[(laps.length - 1) >> 1];
}

export function containsMidpoint(lap: LapInterval, { startMs, durationMs }: LapInterval): boolean {
  const middleMs = startMs + durationMs / 2;
  return middleMs >= lap.startMs && middleMs < getLapEndMs(lap);
}

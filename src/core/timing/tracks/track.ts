import { z } from 'zod';

import { ID_PATTERN } from '../../runtime/documents';
import type { Subscribe } from '../../runtime/subscription';
import { measureDistanceM, wrapAngleDeg, type GeoPoint } from '../../telemetry/geodesy';
import type { GatePlacement } from '../../telemetry/lap';
import { getPlacementAtDistance, type LapPath } from '../paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../paths/pathMatcher';

const CHECKPOINT_COUNT = 32;
const MAX_MISSED_CHECKPOINT_COUNT = 1;
const MAX_LENGTH_ERROR_FRACTION = 0.05;

export const MAX_SECTOR_COUNT = 8;
export const MAX_CENTERLINE_POINT_COUNT = 4000;
const MAX_TURN_COUNT = 400;
const MAX_LENGTH_M = 200_000;

const placementSchema = z.object({
  latitudeDeg: z.number().min(-90).max(90),
  longitudeDeg: z.number().min(-180).max(180),
  headingDeg: z.number().min(-360).max(360),
});
const gateSchema = placementSchema.extend({ halfWidthM: z.number().positive().optional() });
const distanceSchema = z.number().min(0).max(MAX_LENGTH_M);

/** A turn by its position, which is valid for any session and any gate. */
const turnSchema = z.object({
  /** Null follows the previous turn's number, from 1 after the gate. */
  number: z.int().min(1).max(999).nullable().default(null),
  name: z.string().max(80).default(''),
  direction: z.enum(['left', 'right']),
  apex: placementSchema,
  /** The lengths of the arc before and after the apex. */
  entryM: distanceSchema,
  exitM: distanceSchema,
});

export const trackSchema = z.object({
  id: z.string().regex(ID_PATTERN),
  name: z.string().min(1).max(200),
  /** Without a width, each session centers the gate on its own positions. */
  gate: gateSchema,
  /** Null for a loop. */
  finishGate: gateSchema.nullable().default(null),
  lengthM: distanceSchema.positive(),
  /** Equally spaced, in the direction of travel. A loop's can start anywhere, and does not repeat its first point. */
  centerline: z.array(placementSchema).min(2).max(MAX_CENTERLINE_POINT_COUNT),
  /** The end of each sector but the last. Null selects the default sectors. */
  sectorEnds: z
    .array(placementSchema)
    .max(MAX_SECTOR_COUNT - 1)
    .nullable()
    .default(null),
  /** Null until they are detected. */
  turns: z.array(turnSchema).max(MAX_TURN_COUNT).nullable().default(null),
  /** False until the rider has been asked for the name and the line. */
  isConfirmed: z.boolean().default(false),
});

export type Track = z.infer<typeof trackSchema>;
export type SavedTurn = z.infer<typeof turnSchema>;
export type TrackDraft = Omit<Track, 'id' | 'name'>;
export type TrackGates = Pick<Track, 'gate' | 'finishGate'>;
/** Distinguishes a track from its reverse direction and from another track at the same venue. */
type TrackShape = Pick<Track, 'lengthM' | 'centerline'>;

/** Changes with the gates, which determine the lap times, and with nothing else. */
export function getTimingVersion({ gate, finishGate }: TrackGates): string {
  return [gate, finishGate]
    .map((line) => line && [line.latitudeDeg, line.longitudeDeg, line.headingDeg, line.halfWidthM].join())
    .join(';');
}

/** A write throws, and changes nothing, when it fails. A track keeps its identity until it is written. */
export interface TrackRepository {
  /** Gives the track an id and a numbered name. */
  insertTrack: (draft: TrackDraft) => Track;
  /** Inserts or replaces. */
  saveTrack: (track: Track) => void;
  updateTrack: (trackId: string, patch: Partial<Omit<Track, 'id'>>) => void;
  deleteTrack: (trackId: string) => void;
  findTrack: (trackId: string | null) => Track | null;
  listTracks: () => Track[];
  /** The tracks whose gate is within `rangeM` of `point`. */
  listNearbyTracks: (point: GeoPoint, rangeM: number) => Track[];
  /** Fires with the track's id after each write. */
  onChange: Subscribe<string>;
}

export function buildTrackShape(path: LapPath): TrackShape {
  return {
    lengthM: path.lengthM,
    centerline: Array.from({ length: CHECKPOINT_COUNT }, (_, index) =>
      getPlacementAtDistance(path, (index * path.lengthM) / CHECKPOINT_COUNT),
    ),
  };
}

/** True when `path`, wherever it starts, is a lap of the track in its direction. */
export function isLapOfTrack(path: LapPath, { lengthM, centerline }: TrackShape): boolean {
  if (Math.abs(path.lengthM / lengthM - 1) > MAX_LENGTH_ERROR_FRACTION) return false;
  const missedCheckpoints = centerline.filter(
    (checkpoint) => locatePlacement(path, checkpoint).offsetM > MAX_LINE_OFFSET_M,
  );
  return missedCheckpoints.length <= MAX_MISSED_CHECKPOINT_COUNT;
}

/** True when the two are one track in one direction, wherever their gates are. */
export function isSameTrack(first: Track, second: Track): boolean {
  if (Math.abs(first.lengthM / second.lengthM - 1) > MAX_LENGTH_ERROR_FRACTION) return false;
  const maxDistanceM = second.lengthM / second.centerline.length + MAX_LINE_OFFSET_M;
  const isNear = (point: GatePlacement, other: GatePlacement): boolean =>
    measureDistanceM(point, other) <= maxDistanceM && Math.abs(wrapAngleDeg(point.headingDeg - other.headingDeg)) < 90;
  return first.centerline.every((point) => second.centerline.some((other) => isNear(point, other)));
}

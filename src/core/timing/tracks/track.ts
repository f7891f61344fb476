import { z } from 'zod';

import { ID_PATTERN } from '../../runtime/documents';
import type { Subscribe } from '../../runtime/subscription';
import type { GeoPoint } from '../../telemetry/geodesy';
import { gatePlacementSchema } from '../../telemetry/lap';

export const MAX_SECTOR_COUNT = 8;
export const MAX_CENTERLINE_POINT_COUNT = 4000;
export const MAX_TURN_COUNT = 400;
export const MAX_LENGTH_M = 200_000;

const gateSchema = gatePlacementSchema.extend({ halfWidthM: z.number().positive().optional() });
/** `isUnmeasured` marks a point at which every lap had a GPS gap. */
const centerlinePointSchema = gatePlacementSchema.extend({ isUnmeasured: z.boolean().optional() });
const distanceSchema = z.number().min(0).max(MAX_LENGTH_M);

/** A turn by its position, which is valid for any session and any gate. */
const turnSchema = z.object({
  /** Null follows the previous turn's number, from 1 after the gate. */
  number: z.int().min(1).max(999).nullable().default(null),
  name: z.string().max(80).default(''),
  direction: z.enum(['left', 'right']),
  apex: gatePlacementSchema,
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
  /** Whether each run of an open track is timed from its launch at the gate, and not from a pass. */
  isStandingStart: z.boolean().default(false),
  /** Of the centerline, which for an open track can extend beyond the gates. */
  lengthM: distanceSchema.positive(),
  /** Equally spaced, in the direction of travel. A loop's can start anywhere, and does not repeat its first point. */
  centerline: z.array(centerlinePointSchema).min(2).max(MAX_CENTERLINE_POINT_COUNT),
  /** The end of each sector but the last. Null selects the default sectors. */
  sectorEnds: z
    .array(gatePlacementSchema)
    .max(MAX_SECTOR_COUNT - 1)
    .nullable()
    .default(null),
  /** Null until they are detected. */
  turns: z.array(turnSchema).max(MAX_TURN_COUNT).nullable().default(null),
  /** False until the rider has been prompted for the name and the line. */
  isConfirmed: z.boolean().default(false),
});

export type Track = z.infer<typeof trackSchema>;
export type SavedTurn = z.infer<typeof turnSchema>;
export type TrackDraft = Omit<Track, 'id' | 'name'>;
export type TrackGates = Pick<Track, 'gate' | 'finishGate'> & Partial<Pick<Track, 'isStandingStart'>>;

/** Changes with the gates, which determine the lap times, and with nothing else. */
export function getTimingVersion({ gate, finishGate, isStandingStart }: TrackGates): string {
  return [gate, finishGate]
    .map((line) => line && [line.latitudeDeg, line.longitudeDeg, line.headingDeg, line.halfWidthM].join())
    .join(isStandingStart ? ';standing;' : ';');
}

/** A write throws, and changes nothing, when it fails. A track keeps its identity until it is written. */
export interface TrackRepository {
  /** Gives the track a new id, and by default a numbered name. */
  insertTrack: (draft: TrackDraft, name?: string) => Track;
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

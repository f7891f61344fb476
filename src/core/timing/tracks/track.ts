import type { Subscribe } from '../../runtime/subscription';
import type { GeoPoint } from '../../telemetry/geodesy';
import type { GatePlacement, Lap } from '../../telemetry/lap';
import { getPlacementAtDistance, type LapPath } from '../paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../paths/pathMatcher';

const CHECKPOINT_COUNT = 32;
const MAX_MISSED_CHECKPOINT_COUNT = 1;
const MAX_LENGTH_ERROR_FRACTION = 0.05;

/** What tells a track from its reverse direction and from another layout at the same venue. */
interface TrackShape {
  lengthM: number;
  /** Equally spaced around the lap. */
  checkpoints: GatePlacement[];
}

export interface Track extends TrackShape {
  id: string;
  name: string;
  /** Has no width, so that each session centers it on that day's GPS positions. */
  gate: GatePlacement;
}

export interface PersonalBest extends Lap {
  sessionId: string;
}

/** Every method throws on a database error. */
export interface TrackRepository {
  /** Gives the track a numbered name. */
  insertTrack: (gate: GatePlacement, shape: TrackShape) => Track;
  renameTrack: (trackId: string, name: string) => void;
  /** Stores the gate, and queues each of the track's sessions for retiming, in one transaction. */
  updateGate: (trackId: string, gate: GatePlacement) => void;
  /** The ids of the sessions that still have the laps of an earlier gate, newest first. */
  listRetimingQueue: () => string[];
  removeFromRetimingQueue: (sessionId: string) => void;
  findTrack: (trackId: string) => Track | null;
  /** The tracks whose gate is within `rangeM` of `point` on both axes, oldest first. */
  listNearbyTracks: (point: GeoPoint, rangeM: number) => Track[];
  /**
   * The shortest `timed` gate-to-gate lap that this phone recorded with the vehicle. Imported and manual laps do not
   * count. A session that was rebuilt from its file has no vehicle, and counts for each.
   */
  findPersonalBest: (trackId: string, vehicleId: string | null) => PersonalBest | null;
  /** Fires after each change to a track. */
  onChange: Subscribe<void>;
}

export function buildTrackShape(path: LapPath): TrackShape {
  return {
    lengthM: path.lengthM,
    checkpoints: Array.from({ length: CHECKPOINT_COUNT }, (_, index) =>
      getPlacementAtDistance(path, (index * path.lengthM) / CHECKPOINT_COUNT),
    ),
  };
}

/** True when `path`, wherever it starts, is a lap of the track in its direction. */
export function isLapOfTrack(path: LapPath, { lengthM, checkpoints }: TrackShape): boolean {
  if (Math.abs(path.lengthM / lengthM - 1) > MAX_LENGTH_ERROR_FRACTION) return false;
  const missedCheckpoints = checkpoints.filter(
    (checkpoint) => locatePlacement(path, checkpoint).offsetM > MAX_LINE_OFFSET_M,
  );
  return missedCheckpoints.length <= MAX_MISSED_CHECKPOINT_COUNT;
}

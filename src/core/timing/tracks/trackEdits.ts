import { measureDistanceM, wrapAngleDeg, type GeoPoint } from '../../telemetry/geodesy';
import type { GatePlacement } from '../../telemetry/lap';
import type { Trajectory } from '../../telemetry/trajectory';
import { buildLapPath, getPlacementAtDistance, resamplePath, wrapDistanceM, type LapPath } from '../paths/lapPath';
import { locatePlacement } from '../paths/pathMatcher';
import type { SavedTurn, TrackDraft } from './track';
import { buildTrackGeometry, chooseSectorEndsM } from './trackGeometry';
import { computeStepCount } from './trackPath';

const MIN_TRACK_LENGTH_M = 50;
const MIN_SECTOR_LENGTH_M = 5;
const ADDED_TURN_HALF_LENGTH_M = 25;

/** The line on which the rider can put the gates of a session without a track. Null for a ride that is too short. */
export function buildRidePath(trajectory: Trajectory): LapPath | null {
  const { timeMs } = trajectory;
  const path = buildLapPath(trajectory, { startMs: timeMs[0], durationMs: timeMs[timeMs.length - 1] - timeMs[0] });
  return path !== null && path.lengthM >= 2 * MIN_TRACK_LENGTH_M
    ? resamplePath({ ...path, isClosed: false }, computeStepCount(path.lengthM))
    : null;
}

/** The nearest point of `path`, moved along it by `advanceM`. A placement keeps to its direction at a crossover. */
export function snapToPath(path: LapPath, point: GeoPoint | GatePlacement, advanceM = 0): GatePlacement {
  const { distanceM } = locatePlacement(path, { headingDeg: NaN, ...point });
  return getPlacementAtDistance(path, wrapDistanceM(path, distanceM + advanceM));
}

export function findNearestIndex(points: readonly GeoPoint[], target: GeoPoint): number {
  const distancesM = points.map((point) => measureDistanceM(point, target));
  return distancesM.indexOf(Math.min(...distancesM));
}

/** The track's own sector ends in riding order, or with `sectorCount`, the default ones. */
export function listSectorEnds(track: TrackDraft, sectorCount?: number): GatePlacement[] {
  const geometry = buildTrackGeometry(track);
  const endsM = sectorCount === undefined ? geometry.sectorEndsM : chooseSectorEndsM(geometry, sectorCount);
  return endsM.map((endM) => getPlacementAtDistance(geometry.path, endM));
}

/** The track's turns, without `oldTurn` and with `newTurn`. */
export function replaceTurn(track: TrackDraft, oldTurn: SavedTurn | null, newTurn: SavedTurn | null): SavedTurn[] {
  const turns = track.turns ?? buildTrackGeometry(track).turns.map(({ saved }) => saved);
  return [...turns.filter((turn) => turn !== oldTurn), ...(newTurn === null ? [] : [newTurn])];
}

/** A turn that is too slight to be detected. */
export function buildTurnAt(path: LapPath, apex: GatePlacement): SavedTurn {
  const [entry, exit] = [-1, 1].map((side) => snapToPath(path, apex, side * ADDED_TURN_HALF_LENGTH_M));
  const direction = wrapAngleDeg(exit.headingDeg - entry.headingDeg) > 0 ? 'right' : 'left';
  return { number: null, name: '', direction, apex, entryM: ADDED_TURN_HALF_LENGTH_M, exitM: ADDED_TURN_HALF_LENGTH_M };
}

/** Why an edited track cannot be saved, or null. */
export function findTrackProblem(
  track: TrackDraft,
): 'finishBeforeStart' | 'emptySector' | 'duplicateTurnNumber' | null {
  const { path, turns, sectorEndsM } = buildTrackGeometry(track);
  if (!(path.lengthM >= MIN_TRACK_LENGTH_M)) return 'finishBeforeStart';
  if ([...sectorEndsM, path.lengthM].some((endM, index) => endM - (sectorEndsM[index - 1] ?? 0) < MIN_SECTOR_LENGTH_M))
    return 'emptySector';
  return new Set(turns.map(({ number }) => number)).size < turns.length ? 'duplicateTurnNumber' : null;
}

import { clampValue } from '../../runtime/clampValue';
import { getPlacementAtDistance, type LapPath } from '../paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../paths/pathMatcher';
import type { GatePlacement } from '../../telemetry/lap';
import type { SavedTurn, TrackDraft } from './track';
import { buildTrackPath } from './trackPath';
import { detectTurns } from './turnDetection';

const DEFAULT_SECTOR_COUNT = 3;
/** A default sector end lies in this part of a straight: after the exit, and before the braking. */
const STRAIGHT_FRACTIONS = { min: 0.25, max: 0.5 } as const;
/** Of the track's length. A shorter straight only links two turns. */
const MIN_STRAIGHT_FRACTION = 0.02;
/** Of a sector's length. Less than a half keeps the sector ends in order. */
const MAX_SECTOR_SHIFT_FRACTION = 0.4;

/** Distances are along the track's path. A turn that a gate divides keeps the side that has its apex. */
export interface Turn extends Pick<SavedTurn, 'name' | 'direction'> {
  number: number;
  startM: number;
  apexM: number;
  endM: number;
  saved: SavedTurn;
}

export interface TrackGeometry {
  /** From the start gate to the finish, in equal steps, without times. */
  path: LapPath;
  /** In riding order. */
  turns: Turn[];
  /** Ascending. The last sector ends with the path, and has no entry. */
  sectorEndsM: number[];
}

/** Null for a placement that is not between the path's ends. */
function locateOnPath(path: LapPath, placement: GatePlacement): number | null {
  const { distanceM, offsetM } = locatePlacement(path, placement);
  return offsetM <= MAX_LINE_OFFSET_M && (path.isClosed || (distanceM > 0 && distanceM < path.lengthM))
    ? distanceM
    : null;
}

function locateTurns(path: LapPath, savedTurns: readonly SavedTurn[]): Turn[] {
  let number = 0;
  return savedTurns
    .flatMap((saved) => {
      const apexM = locateOnPath(path, saved.apex);
      if (apexM === null) return [];
      const [startM, endM] = [Math.max(0, apexM - saved.entryM), Math.min(path.lengthM, apexM + saved.exitM)];
      return { name: saved.name, direction: saved.direction, startM, apexM, endM, saved };
    })
    .sort((first, second) => first.apexM - second.apexM)
    .map((turn) => ({ ...turn, number: (number = turn.saved.number ?? number + 1) }));
}

/** Divides the track about equally, with each sector end on a straight where one is near. */
export function chooseSectorEndsM({ path, turns }: Omit<TrackGeometry, 'sectorEndsM'>, sectorCount: number): number[] {
  const sectorM = path.lengthM / sectorCount;
  const straights = [0, ...turns.map(({ endM }) => endM)]
    .map((startM, index) => ({ startM, lengthM: (turns[index]?.startM ?? path.lengthM) - startM }))
    .filter(({ lengthM }) => lengthM >= MIN_STRAIGHT_FRACTION * path.lengthM);
  return Array.from({ length: sectorCount - 1 }, (_, index) => {
    const equalM = (index + 1) * sectorM;
    const shiftsM = straights
      .map(
        ({ startM, lengthM }) =>
          startM -
          equalM +
          clampValue(equalM - startM, STRAIGHT_FRACTIONS.min * lengthM, STRAIGHT_FRACTIONS.max * lengthM),
      )
      .filter((shiftM) => Math.abs(shiftM) <= MAX_SECTOR_SHIFT_FRACTION * sectorM)
      .sort((first, second) => Math.abs(first) - Math.abs(second));
    return equalM + (shiftsM[0] ?? 0);
  });
}

const geometryCache = new WeakMap<TrackDraft, TrackGeometry>();

/** The result is cached for each `track` object. */
export function buildTrackGeometry(track: TrackDraft): TrackGeometry {
  const cachedGeometry = geometryCache.get(track);
  if (cachedGeometry !== undefined) return cachedGeometry;
  const path = buildTrackPath(track);
  const turns = locateTurns(path, track.turns ?? detectTurns(path));
  const sectorEndsM =
    track.sectorEnds?.flatMap((end) => locateOnPath(path, end) ?? []).sort((first, second) => first - second) ??
    chooseSectorEndsM({ path, turns }, DEFAULT_SECTOR_COUNT);
  const geometry = { path, turns, sectorEndsM };
  geometryCache.set(track, geometry);
  return geometry;
}

/** The track's sector ends along a lap's own path. Without a track, the sectors are equal. */
export function locateSectorEndsM(track: TrackDraft | null, lapPath: LapPath): number[] {
  if (track === null)
    return Array.from(
      { length: DEFAULT_SECTOR_COUNT - 1 },
      (_, index) => ((index + 1) * lapPath.lengthM) / DEFAULT_SECTOR_COUNT,
    );
  const { path, sectorEndsM } = buildTrackGeometry(track);
  return sectorEndsM
    .map((endM) => locatePlacement(lapPath, getPlacementAtDistance(path, endM)).distanceM)
    .sort((first, second) => first - second);
}

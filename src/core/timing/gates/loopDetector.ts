import { RAD_PER_DEG } from '../../telemetry/units';
import { computeSeparationM, isContinuous, type TimingPoint } from './timingPoint';

const MIN_SPEED_MPS = 5;
const MAX_SEPARATION_M = 12;
const MIN_HEADING_COSINE = Math.cos(30 * RAD_PER_DEG);
const MIN_OVERLAP_M = 150;
const MIN_LOOP_LENGTH_M = 300;
const MIN_LOOP_DURATION_MS = 10_000;
const WAYPOINT_SPACING_M = 8;
/** An unmatched waypoint cancels this many matched ones. At 1 Hz, two laps' chords disagree in a tight corner. */
const MISMATCH_PENALTY = 3;
/** 65 km, more than the longest track. */
const MAX_WAYPOINT_COUNT = 8192;
/** Every match then lies in a block of 2 × 2 cells. */
const CELL_SIZE_M = 2 * MAX_SEPARATION_M;
const CELLS_PER_ROW = 0x4000;
const BLOCK_KEY_OFFSETS = [0, 1, CELLS_PER_ROW, CELLS_PER_ROW + 1];

interface Waypoint {
  eastM: number;
  northM: number;
  unitEast: number;
  unitNorth: number;
  timeMs: number;
  totalDistanceM: number;
}

/** Detects that the path has overlapped an earlier part of itself, in the same direction, for MIN_OVERLAP_M. */
interface LoopDetector {
  /** Returns the time at which the loop that closes at `after` began, or null. It repeats after each MIN_OVERLAP_M. */
  pushStep: (before: TimingPoint, after: TimingPoint) => number | null;
  clearPath: () => void;
}

function getCellKey(eastM: number, northM: number): number {
  return Math.floor(northM / CELL_SIZE_M) * CELLS_PER_ROW + Math.floor(eastM / CELL_SIZE_M);
}

function isRevisit(earlier: Waypoint, waypoint: Waypoint): boolean {
  return (
    waypoint.totalDistanceM - earlier.totalDistanceM >= MIN_LOOP_LENGTH_M &&
    waypoint.timeMs - earlier.timeMs >= MIN_LOOP_DURATION_MS &&
    waypoint.unitEast * earlier.unitEast + waypoint.unitNorth * earlier.unitNorth >= MIN_HEADING_COSINE &&
    computeSeparationM(earlier, waypoint) <= MAX_SEPARATION_M
  );
}

export function createLoopDetector(): LoopDetector {
  const cells = new Map<number, Waypoint[]>();
  let waypoints: Waypoint[] = [];
  let overlapM = 0;
  let untilNextWaypointM = 0;

  /** The time of the latest earlier visit, or -Infinity. */
  function findVisitMs(waypoint: Waypoint): number {
    const blockKey = getCellKey(waypoint.eastM - MAX_SEPARATION_M, waypoint.northM - MAX_SEPARATION_M);
    let visitMs = -Infinity;
    for (const keyOffset of BLOCK_KEY_OFFSETS) {
      const cell = cells.get(blockKey + keyOffset);
      if (cell === undefined) continue;
      for (const earlier of cell) if (isRevisit(earlier, waypoint)) visitMs = Math.max(visitMs, earlier.timeMs);
    }
    return visitMs;
  }

  function addWaypoint(waypoint: Waypoint): void {
    const key = getCellKey(waypoint.eastM, waypoint.northM);
    const cell = cells.get(key);
    if (cell === undefined) cells.set(key, [waypoint]);
    else cell.push(waypoint);
    if (waypoints.push(waypoint) < 2 * MAX_WAYPOINT_COUNT) return;
    const keptWaypoints = waypoints.slice(MAX_WAYPOINT_COUNT);
    clearPath();
    keptWaypoints.forEach(addWaypoint);
  }

  function clearPath(): void {
    cells.clear();
    waypoints = [];
    overlapM = 0;
  }

  return {
    pushStep(before, after) {
      if (!isContinuous(before, after) || after.speedMps < MIN_SPEED_MPS) return null;
      const stepM = computeSeparationM(before, after);
      if (stepM > MIN_LOOP_LENGTH_M) return null;
      let loopStartMs: number | null = null;
      for (; untilNextWaypointM < stepM; untilNextWaypointM += WAYPOINT_SPACING_M) {
        const unitEast = (after.eastM - before.eastM) / stepM;
        const unitNorth = (after.northM - before.northM) / stepM;
        const eastM = before.eastM + untilNextWaypointM * unitEast;
        const northM = before.northM + untilNextWaypointM * unitNorth;
        const waypoint = {
          eastM,
          northM,
          unitEast,
          unitNorth,
          timeMs: before.timeMs,
          totalDistanceM: before.totalDistanceM,
        };
        const visitMs = findVisitMs(waypoint);
        const isMatched = visitMs !== -Infinity;
        overlapM = Math.max(0, overlapM + WAYPOINT_SPACING_M * (isMatched ? 1 : -MISMATCH_PENALTY));
        if (isMatched && overlapM >= MIN_OVERLAP_M) loopStartMs = visitMs;
        addWaypoint(waypoint);
      }
      untilNextWaypointM -= stepM;
      if (loopStartMs !== null) overlapM = 0;
      return loopStartMs;
    },
    clearPath,
  };
}

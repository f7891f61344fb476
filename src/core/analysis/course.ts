import { findMedianLap, getLapEndMs, type Lap } from '../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import { findFloorIndex, type FixColumns } from '../telemetry/telemetryLog';
import { buildLapPath, getPlacementAtDistance, interpolateAtDistance, type LapPath } from '../timing/paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../timing/paths/pathMatcher';

const MAX_STEP_M = 4;
const MIN_STEP_COUNT = 400;
/** A shorter loop is GPS drift at a standstill. */
const MIN_LENGTH_M = 150;
/** A manual lap passes its first position again within this fraction of its duration from its end. */
const CLOSURE_WINDOW_FRACTION = 0.1;

/** The distance axis that laps are compared on: points at equal steps around one lap, from the line to the line. */
export interface Course {
  path: LapPath;
  stepM: number;
  /** The index of the last point. Columns by course point have one entry more. */
  stepCount: number;
}

function hasFixGap({ timeMs }: FixColumns, lap: Lap): boolean {
  for (let index = findFloorIndex(timeMs, lap.startMs); !(timeMs[index] >= getLapEndMs(lap)); index++) {
    if (!(timeMs[index + 1] - timeMs[index] <= MAX_FIX_GAP_MS)) return true;
  }
  return false;
}

/** The path from the lap's start until it passes that position again. Null when it does not. */
function buildClosedPath(fixes: FixColumns, lap: Lap): LapPath | null {
  const path = buildLapPath(fixes, lap);
  if (path === null || path.lengthM < MIN_LENGTH_M) return null;
  const windowMs = CLOSURE_WINDOW_FRACTION * lap.durationMs;
  const endPath = buildLapPath(fixes, { startMs: getLapEndMs(lap) - windowMs, durationMs: 2 * windowMs });
  if (endPath === null) return null;
  const { distanceM, offsetM } = locatePlacement(endPath, getPlacementAtDistance(path, 0));
  if (offsetM > MAX_LINE_OFFSET_M) return null;
  const durationMs = lap.durationMs - windowMs + interpolateAtDistance(endPath, endPath.elapsedMs, distanceM);
  return buildLapPath(fixes, { startMs: lap.startMs, durationMs });
}

/** Laps of typical duration come first, because the shortest may cut the track and the longest may leave it. */
function sortByDistanceFromMedian(laps: readonly Lap[]): Lap[] {
  const medianMs = findMedianLap(laps)?.durationMs ?? 0;
  return [...laps].sort((a, b) => Math.abs(a.durationMs - medianMs) - Math.abs(b.durationMs - medianMs));
}

/** Returns null when no lap is a closed loop. */
export function buildCourse(fixes: FixColumns, laps: readonly Lap[]): Course | null {
  const preferredLaps = laps.filter((lap) => lap.kind === 'timed' && !hasFixGap(fixes, lap));
  for (const lap of new Set([...sortByDistanceFromMedian(preferredLaps), ...sortByDistanceFromMedian(laps)])) {
    const path = buildClosedPath(fixes, lap);
    if (path === null) continue;
    const stepCount = Math.max(MIN_STEP_COUNT, Math.ceil(path.lengthM / MAX_STEP_M));
    return { path, stepM: path.lengthM / stepCount, stepCount };
  }
  return null;
}

import type { GeoPath } from '../graphics/trackMap';
import { measureDistanceM, type GeoPoint } from '../telemetry/geodesy';
import type { Lap } from '../telemetry/lap';
import type { GnssFix } from '../telemetry/sample';

const INITIAL_SPACING_M = 8;
/** A longer path is decimated, so that a ride without laps costs no more as it grows. */
const MAX_POINT_COUNT = 2000;
const MAX_ACCURACY_M = 30;
/** A new path repaints the map's static layer. */
const MIN_PATH_INTERVAL_MS = 1000;
/** The longest gap in a lap's path, also from its end to its start, in absolute terms and relative to its length. */
const MAX_GAP = { distanceM: 200, lengthRatio: 0.15 };

/** Returns the path to draw. It is the same object until the path changes. */
export type UpdateLiveMap = (fix: GnssFix | null, lastLap: Lap | undefined) => GeoPath;

function createPath(points: readonly GeoPoint[]): GeoPath {
  return {
    latitudeDeg: points.map(({ latitudeDeg }) => latitudeDeg),
    longitudeDeg: points.map(({ longitudeDeg }) => longitudeDeg),
  };
}

function findLapPath(fixes: readonly GnssFix[], { kind, startMs, durationMs }: Lap): GeoPath | null {
  const points = fixes.filter(({ timeMs }) => timeMs >= startMs && timeMs <= startMs + durationMs);
  if (kind !== 'timed' || points.length < 3) return null;
  const closedPoints = [...points, points[0]];
  const gapsM = points.map((point, index) => measureDistanceM(point, closedPoints[index + 1]));
  const maxGapM = Math.min(MAX_GAP.distanceM, gapsM.reduce((sum, gapM) => sum + gapM) * MAX_GAP.lengthRatio);
  return gapsM.every((gapM) => gapM <= maxGapM) ? createPath(closedPoints) : null;
}

/** The path grows with the ride. The first whole lap then replaces it, without the paddock and the pit lane. */
export function createLiveMap(): UpdateLiveMap {
  let fixes: GnssFix[] = [];
  let spacingM = INITIAL_SPACING_M;
  let path = createPath([]);
  let pathTimeMs = -Infinity;
  let checkedLap: Lap | undefined;
  let lapPath: GeoPath | null = null;

  function addFix(fix: GnssFix): void {
    const lastFix = fixes.at(-1);
    if ((fix.accuracyM ?? 0) > MAX_ACCURACY_M) return;
    if (lastFix !== undefined && (fix === lastFix || measureDistanceM(lastFix, fix) < spacingM)) return;
    if (fixes.length >= MAX_POINT_COUNT) {
      fixes = fixes.filter((_, index) => index % 2 === 0);
      spacingM *= 2;
    }
    fixes.push(fix);
    if (fix.timeMs - pathTimeMs < MIN_PATH_INTERVAL_MS) return;
    path = createPath(fixes);
    // Rounded down, so that jitter does not skip every other fix of a 1 Hz receiver.
    pathTimeMs = fix.timeMs - (fix.timeMs % MIN_PATH_INTERVAL_MS);
  }

  return (fix, lastLap) => {
    if (lapPath !== null) return lapPath;
    if (fix !== null) addFix(fix);
    if (lastLap !== undefined && lastLap !== checkedLap) lapPath = findLapPath(fixes, lastLap);
    checkedLap = lastLap;
    return lapPath ?? path;
  };
}

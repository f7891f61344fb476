import { computeHeadingDeg } from '../../telemetry/geodesy';
import { findSegmentIndex, getPlacementAtDistance, type LapPath } from './lapPath';
import { locatePlacement, PathMatcher } from './pathMatcher';

/** Racing lines are measured up to 9 m from their center, and pit lanes from 13 m. */
export const TRACK_HALF_WIDTH_M = 12;
/** About one point a second. */
const POINT_STRIDE = 5;
const REPEAT_CHECK_FRACTIONS = [0.15, 0.25, 0.35];
/** Of the path's length, so that the neighboring lanes of a very small track are not one. */
const MAX_REPEAT_OFFSET_FRACTION = 0.01;

interface RouteDifference {
  /** The time spent off the reference's track at a speed that `isSlow` accepts. */
  slowDetourMs: number;
  /** The most distance that was saved by leaving the reference's track and rejoining it. */
  shortcutM: number;
}

function getSegmentSpeedMps({ distanceM, elapsedMs }: LapPath, index: number): number {
  return (1000 * (distanceM[index + 1] - distanceM[index])) / (elapsedMs[index + 1] - elapsedMs[index]);
}

/** Compares two laps that start at the same gate. */
export function compareRoutes(
  path: LapPath,
  reference: LapPath,
  isSlow: (speedMps: number, referenceSpeedMps: number) => boolean,
): RouteDifference {
  const { eastM, northM, distanceM, elapsedMs } = path;
  const origin = path.projection.getGeoPoint(0, 0);
  const originEastM = reference.projection.getEastM(origin.longitudeDeg);
  const originNorthM = reference.projection.getNorthM(origin.latitudeDeg);
  const matcher = new PathMatcher(reference);
  const difference = { slowDetourMs: 0, shortcutM: 0 };
  let leadM = 0;
  for (let index = POINT_STRIDE; index < distanceM.length - 1; index += POINT_STRIDE) {
    const positionEastM = originEastM + eastM[index];
    const positionNorthM = originNorthM + northM[index];
    matcher.followPosition(positionEastM, positionNorthM, distanceM[index] - distanceM[index - POINT_STRIDE]);
    if (matcher.offsetM > TRACK_HALF_WIDTH_M) {
      const headingDeg = computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]);
      matcher.locatePosition(positionEastM, positionNorthM, headingDeg);
    }
    if (matcher.offsetM <= TRACK_HALF_WIDTH_M) {
      const gainM = matcher.distanceM - distanceM[index] - leadM;
      leadM += gainM;
      // A match near the gate can be at either end of the reference.
      const wrappedGainM = gainM - Math.round(gainM / reference.lengthM) * reference.lengthM;
      difference.shortcutM = Math.max(difference.shortcutM, wrappedGainM);
    } else {
      const referenceSpeedMps = getSegmentSpeedMps(reference, findSegmentIndex(reference, matcher.distanceM));
      if (isSlow(getSegmentSpeedMps(path, index), referenceSpeedMps))
        difference.slowDetourMs += elapsedMs[POINT_STRIDE];
    }
  }
  return difference;
}

/** True for a path that goes around more than once: its second half then passes every point of its first. */
export function hasRepeatedRoute(path: LapPath): boolean {
  const maxOffsetM = Math.min(TRACK_HALF_WIDTH_M, MAX_REPEAT_OFFSET_FRACTION * path.lengthM);
  return REPEAT_CHECK_FRACTIONS.every((fraction) => {
    const placement = getPlacementAtDistance(path, fraction * path.lengthM);
    return locatePlacement(path, placement, path.lengthM / 2).offsetM <= maxOffsetM;
  });
}

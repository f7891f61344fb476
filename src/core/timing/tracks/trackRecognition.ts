import { measureDistanceM } from '../../telemetry/geodesy';
import { getPlacementAtDistance, wrapDistanceM, type LapPath } from '../paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../paths/pathMatcher';
import { compareRoutes, type RoutePath } from '../paths/routeComparison';
import type { TrackDraft } from './track';
import { buildCenterlinePath, buildTrackPath } from './trackPath';

/** The first release saved this many points of a track. */
const SPARSE_POINT_COUNT = 32;
const MAX_MISSED_POINT_COUNT = 2;
const MAX_LENGTH_ERROR_FRACTION = 0.05;

/** A sparse centerline identifies a track, but cannot show a shortcut or a turn. */
export function hasSparseCenterline({ centerline }: TrackDraft): boolean {
  return centerline.length <= SPARSE_POINT_COUNT;
}

const routeCache = new WeakMap<TrackDraft, RoutePath>();

/** Null for a sparse centerline. The result is cached for each `track` object. */
export function buildTrackRoute(track: TrackDraft): RoutePath | null {
  if (hasSparseCenterline(track)) return null;
  const cachedRoute = routeCache.get(track);
  if (cachedRoute !== undefined) return cachedRoute;
  const path = buildTrackPath(track);
  const isMeasured = new Uint8Array(path.eastM.length).fill(1);
  if (track.centerline.some(({ isUnmeasured }) => isUnmeasured)) {
    const centerline = buildCenterlinePath(track);
    const startM = locatePlacement(centerline, track.gate).distanceM;
    path.distanceM.forEach((distanceM, index) => {
      const fraction = wrapDistanceM(centerline, startM + distanceM) / centerline.lengthM;
      if (track.centerline.at(fraction * track.centerline.length)?.isUnmeasured) isMeasured[index] = 0;
    });
  }
  const route = { ...path, odometerM: path.distanceM, isMeasured, scatterM: 0 };
  routeCache.set(track, route);
  return route;
}

function passesSparsePoints(path: LapPath, { lengthM, centerline }: TrackDraft): boolean {
  if (Math.abs(path.lengthM / lengthM - 1) > MAX_LENGTH_ERROR_FRACTION) return false;
  return (
    centerline.filter((point) => locatePlacement(path, point).offsetM > MAX_LINE_OFFSET_M).length <=
    MAX_MISSED_POINT_COUNT
  );
}

/** True when `route` is one lap or run of the track, in its direction. A lap can start anywhere. */
export function isRouteOfTrack(route: RoutePath, track: TrackDraft): boolean {
  if (measureDistanceM(getPlacementAtDistance(route, 0), track.gate) > route.lengthM) return false;
  const trackRoute = buildTrackRoute(track);
  if (trackRoute === null) return passesSparsePoints(route, track);
  return route === trackRoute || compareRoutes(route, trackRoute) === 'same';
}

/** True when the two are one track in one direction, wherever a loop's gate is. */
export function isSameTrack(first: TrackDraft, second: TrackDraft): boolean {
  if (
    (first.finishGate === null) !== (second.finishGate === null) ||
    measureDistanceM(first.gate, second.gate) > first.lengthM
  )
    return false;
  const [denser, sparser] = first.centerline.length >= second.centerline.length ? [first, second] : [second, first];
  const route = buildTrackRoute(denser);
  return route === null
    ? passesSparsePoints({ ...buildTrackPath(denser), lengthM: denser.lengthM }, sparser)
    : isRouteOfTrack(route, sparser);
}

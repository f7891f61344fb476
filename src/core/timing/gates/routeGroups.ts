import { findMedianLap } from '../../telemetry/lap';
import { compareRoutes, type RoutePath, type RouteRelation } from '../paths/routeComparison';
import { createGainRater, type RateGains } from '../paths/sectionGains';

/** These bound the work per lap and the memory. */
const MAX_COMPARED_GROUP_COUNT = 3;
const MAX_SAMPLE_COUNT = 9;

/** The laps of a session that took one route. */
export interface RouteGroup {
  /** The track's centerline, or the representative lap. */
  reference: RoutePath;
  isTrack: boolean;
  samples: RoutePath[];
  lapCount: number;
  rateGains: RateGains;
  /** Against the reference of the session's main group. */
  cachedComparison?: { key: RouteGroup; lapCount: number; relation: RouteRelation };
}

export function createRouteGroup(reference: RoutePath, isTrack: boolean): RouteGroup {
  return { reference, isTrack, samples: [], lapCount: 0, rateGains: createGainRater(reference) };
}

/** Prefers laps that are measured throughout. */
export function findRepresentativePath(paths: readonly RoutePath[]): RoutePath | undefined {
  return findMedianLap(paths.filter(({ isMeasured }) => !isMeasured.includes(0))) ?? findMedianLap(paths);
}

/** Adds a lap to the group with its route, which is appended to `groups` if there is none. */
export function addToRouteGroup(groups: RouteGroup[], path: RoutePath): RouteGroup {
  const largestGroups = [...groups]
    .sort((first, second) => Number(second.isTrack) - Number(first.isTrack) || second.lapCount - first.lapCount)
    .slice(0, MAX_COMPARED_GROUP_COUNT);
  let group = [...new Set([...largestGroups, ...groups.slice(-1)])].find(
    ({ reference }) => compareRoutes(path, reference) === 'same',
  );
  if (group === undefined) groups.push((group = createRouteGroup(path, false)));
  group.lapCount++;
  if (!group.isTrack && group.samples.length < MAX_SAMPLE_COUNT) {
    group.samples.push(path);
    group.reference = findRepresentativePath(group.samples) ?? path;
  }
  return group;
}

export function compareGroups(group: RouteGroup, mainGroup: RouteGroup): RouteRelation {
  if (group === mainGroup) return 'same';
  const lapCount = group.samples.length + Math.min(3, mainGroup.samples.length);
  if (group.cachedComparison?.key !== mainGroup || group.cachedComparison.lapCount !== lapCount)
    group.cachedComparison = {
      key: mainGroup,
      lapCount,
      relation: compareRoutes(group.reference, mainGroup.reference),
    };
  return group.cachedComparison.relation;
}

import { clampValue } from '../../runtime/clampValue';
import type { LapPath } from './lapPath';
import { matchPath } from './pathMatcher';
import type { RoutePath } from './routeComparison';

const STATION_INTERVAL_MS = 500;
/** Includes the braking before a chicane and the acceleration after it. */
export const SECTION_DURATION_MS = 6000;
const ANCHORS_PER_SECTION = SECTION_DURATION_MS / STATION_INTERVAL_MS;

/** A lap's columns at stations, which are equally spaced along a route. The first and the last are the lap's own ends. */
export type LapProfile = Pick<
  RoutePath,
  'eastM' | 'northM' | 'elapsedMs' | 'isMeasured' | 'scatterM' | 'lengthM' | 'durationMs'
>;

/** A part of the route between two anchors: stations at which two laps are measured and their positions agree. */
export interface Section {
  startStation: number;
  endStation: number;
  /** True when each of its stations is an anchor. */
  isMatched: boolean;
}

export function computeStationCount({ durationMs }: LapPath): number {
  return Math.ceil(durationMs / STATION_INTERVAL_MS) + 1;
}

export function buildLapProfile(path: RoutePath, route: LapPath, stationCount: number): LapProfile {
  const match = matchPath(path, route);
  const lastIndex = match.distanceM.length - 1;
  const pointIndexes = new Float64Array(stationCount).fill(lastIndex, -1);
  for (let station = 1, index = 0; station < stationCount - 1; station++) {
    const distanceM = (station * route.lengthM) / (stationCount - 1);
    while (index < lastIndex - 1 && match.distanceM[index + 1] < distanceM) index++;
    const fraction = (distanceM - match.distanceM[index]) / (match.distanceM[index + 1] - match.distanceM[index]);
    pointIndexes[station] = index + clampValue(fraction || 0, 0, 1);
  }
  const resampleColumn = (column: Float64Array): Float64Array =>
    pointIndexes.map((exactIndex) => {
      const index = Math.floor(exactIndex);
      return column[index] + (exactIndex - index) * (column[Math.ceil(exactIndex)] - column[index]);
    });
  return {
    eastM: resampleColumn(match.eastM),
    northM: resampleColumn(match.northM),
    elapsedMs: resampleColumn(path.elapsedMs),
    isMeasured: new Uint8Array(stationCount).map((_, station) => path.isMeasured[Math.round(pointIndexes[station])]),
    scatterM: path.scatterM,
    lengthM: path.lengthM,
    durationMs: path.durationMs,
  };
}

/**
 * One section from each anchor, so they overlap. A section extends over any stations that are not anchors, and so
 * contains a dropout or a deviation whole. Positions agree within `toleranceM`, and the laps' ends are always anchors.
 */
export function listSections(first: LapProfile, second: LapProfile, toleranceM: number): Section[] {
  const lastStation = first.elapsedMs.length - 1;
  const anchors = [0];
  for (let station = 1; station < lastStation; station++) {
    const eastM = first.eastM[station] - second.eastM[station];
    const northM = first.northM[station] - second.northM[station];
    const isNear = eastM * eastM + northM * northM <= toleranceM * toleranceM;
    if (isNear && first.isMeasured[station] && second.isMeasured[station]) anchors.push(station);
  }
  anchors.push(lastStation);
  const anchorCount = Math.min(ANCHORS_PER_SECTION, anchors.length - 1);
  return anchors.slice(anchorCount).map((endStation, index) => ({
    startStation: anchors[index],
    endStation,
    isMatched: endStation - anchors[index] === anchorCount,
  }));
}

export function getSectionMs({ elapsedMs }: LapProfile, { startStation, endStation }: Section): number {
  return elapsedMs[endStation] - elapsedMs[startStation];
}

export function sumUnmeasuredMs({ elapsedMs, isMeasured }: LapProfile, section: Section): number {
  let unmeasuredMs = 0;
  for (let station = section.startStation + 1; station < section.endStation; station++)
    if (!isMeasured[station]) unmeasuredMs += (elapsedMs[station + 1] - elapsedMs[station - 1]) / 2;
  return unmeasuredMs;
}

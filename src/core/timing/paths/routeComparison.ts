import { clampValue } from '../../runtime/clampValue';
import { findQuantile } from '../../runtime/statistics';
import { findCutChicane } from './chicaneComparison';
import {
  findNearSegmentIndex,
  getPlacementAtDistance,
  interpolateAtDistance,
  wrapDistanceM,
  type LapPath,
} from './lapPath';
import { locatePlacement, matchPath, type PathMatch } from './pathMatcher';

/** Racing lines are measured up to 9 m from their center, and pit lanes from 13 m. */
export const TRACK_HALF_WIDTH_M = 12;
/** Away from the racing line, a lower fraction of the racing speed indicates the pit lane. */
export const MIN_RACING_SPEED_FRACTION = 0.7;
/** Just above 80 km/h, the highest common limit. */
export const MAX_PIT_LANE_SPEED_MPS = 23;

/** Multiples of the offsets' quantiles. The median's is 3.4 standard deviations. The lower one is for mostly different routes. */
const TOLERANCE_FACTORS = { median: 5, firstQuintile: 20 } as const;
/** The larger of the two applies. */
const MAX_TOLERANCE = { distanceM: 25, lengthFraction: 0.03 } as const;
/** A GPS offset is at most this much beyond the tolerance, plus the position error. */
const MAX_GPS_OFFSET_M = 60;
export const MAX_ERROR_PER_SCATTER = 3;
/** Less, or less than the tolerance, is within the error of a phone's positions. */
const MIN_GAIN_M = 20;
/** Whole laps differ by up to 4 % in length. */
const LENGTH_TOLERANCE = 0.07;
/** Position noise changes a lap's length by up to this multiple of the tolerance. */
const NOISE_LENGTH_FACTOR = 5;
/** The relative error of a distance that was estimated across a GPS gap. */
const GAP_DISTANCE_ERROR = 0.4;
const REPEAT_CHECK_FRACTIONS = [0.15, 0.25, 0.35];
/** Of the path's length, so that the neighboring lanes of a very small track are not one. */
const MAX_REPEAT_OFFSET_FRACTION = 0.01;

export interface RoutePath extends LapPath {
  /** The integral of the speeds, from any origin. It does not share an error of the positions. */
  odometerM: Float64Array;
  /** 0 for a point in a GPS gap or a position shift. */
  isMeasured: Uint8Array;
  /** The median standard deviation of the positions. */
  scatterM: number;
}

/**
 * `shorter` includes a cut chicane, and `longerWithCut` has one as well as a detour. `different` leaves the reference
 * without a change of length.
 */
export type RouteRelation = 'same' | 'shorter' | 'longer' | 'longerWithCut' | 'different';

/** Consecutive points that are away from the reference or not measured, between two that are on it. */
interface Deviation {
  startIndex: number;
  endIndex: number;
  maxOffsetM: number;
  unmeasuredM: number;
}

/** A path matched to a reference. The columns are parallel to the path. */
interface RouteAlignment {
  match: PathMatch;
  referenceIndexes: Int32Array;
  /** 1 where both are measured. */
  isMeasured: Uint8Array;
  positionErrorM: number;
  toleranceM: number;
  deviations: Deviation[];
}

export function getOdometerLengthM({ odometerM }: RoutePath): number {
  return odometerM[odometerM.length - 1] - odometerM[0];
}

function getSegmentSpeedMps({ odometerM, elapsedMs }: RoutePath, index: number): number {
  return (1000 * (odometerM[index + 1] - odometerM[index])) / (elapsedMs[index + 1] - elapsedMs[index]);
}

/** The change of a cumulative column between two unwrapped distances. */
function measureChange(path: LapPath, column: Float64Array, startM: number, endM: number): number {
  const [start, end] = [startM, endM].map((distanceM) => {
    const lapCount = path.isClosed ? Math.floor(distanceM / path.lengthM) : 0;
    return (
      interpolateAtDistance(path, column, wrapDistanceM(path, distanceM)) +
      lapCount * (column[column.length - 1] - column[0])
    );
  });
  return end - start;
}

/** The part of a gain on which the positions and the speeds agree, reduced by `errorM`. */
function combineGainsM(positionGainM: number, odometerGainM: number, errorM: number): number {
  if (positionGainM * odometerGainM <= 0) return 0;
  return Math.sign(positionGainM) * Math.max(0, Math.min(Math.abs(positionGainM), Math.abs(odometerGainM)) - errorM);
}

/** How far a path can be from the reference without deviating from it. */
function computeToleranceM({ offsetM }: PathMatch, lengthM: number): number {
  const toleranceM = Math.min(
    TOLERANCE_FACTORS.median * findQuantile(offsetM, 0.5),
    TOLERANCE_FACTORS.firstQuintile * findQuantile(offsetM, 0.2),
  );
  return clampValue(
    toleranceM,
    TRACK_HALF_WIDTH_M,
    Math.max(MAX_TOLERANCE.distanceM, MAX_TOLERANCE.lengthFraction * lengthM),
  );
}

function listDeviations(
  { odometerM }: RoutePath,
  { offsetM }: PathMatch,
  isMeasured: Uint8Array,
  toleranceM: number,
): Deviation[] {
  const deviations: Deviation[] = [];
  let [startIndex, maxOffsetM, unmeasuredM] = [0, 0, 0];
  for (let index = 1; index < offsetM.length; index++) {
    if (isMeasured[index]) maxOffsetM = Math.max(maxOffsetM, offsetM[index]);
    else unmeasuredM += odometerM[index] - odometerM[index - 1];
    if (index < offsetM.length - 1 && !(isMeasured[index] && offsetM[index] <= toleranceM / 2)) continue;
    if (maxOffsetM > toleranceM || unmeasuredM > 0)
      deviations.push({ startIndex, endIndex: index, maxOffsetM, unmeasuredM });
    startIndex = index;
    maxOffsetM = unmeasuredM = 0;
  }
  return deviations;
}

/** For each point, the reference's segment, and whether both are measured. */
function matchSegments(
  path: RoutePath,
  reference: RoutePath,
  { distanceM }: PathMatch,
): Pick<RouteAlignment, 'referenceIndexes' | 'isMeasured'> {
  const pointCount = distanceM.length;
  const [referenceIndexes, isMeasured] = [new Int32Array(pointCount), new Uint8Array(pointCount)];
  for (let index = 0, segmentIndex = 0; index < pointCount; index++) {
    segmentIndex = findNearSegmentIndex(reference, wrapDistanceM(reference, distanceM[index]), segmentIndex);
    referenceIndexes[index] = segmentIndex;
    isMeasured[index] = path.isMeasured[index] & reference.isMeasured[segmentIndex];
  }
  return { referenceIndexes, isMeasured };
}

/** The tolerance follows the paths' overall agreement, so it suits any receiver. */
function alignRoutes(path: RoutePath, reference: RoutePath): RouteAlignment {
  const match = matchPath(path, reference);
  const { referenceIndexes, isMeasured } = matchSegments(path, reference, match);
  const positionErrorM = MAX_ERROR_PER_SCATTER * Math.max(path.scatterM, reference.scatterM);
  const toleranceM = Math.max(positionErrorM, computeToleranceM(match, reference.lengthM));
  const deviations = listDeviations(path, match, isMeasured, toleranceM);
  return { match, referenceIndexes, isMeasured, positionErrorM, toleranceM, deviations };
}

/** How much shorter `path` is than the reference. 0 for a difference that is within the errors. */
function measureGainM(
  path: RoutePath,
  reference: RoutePath,
  { match, toleranceM, deviations }: RouteAlignment,
): number {
  let [gainM, gainCount, totalUnmeasuredM] = [0, 0, 0];
  for (const { startIndex, endIndex, unmeasuredM } of deviations) {
    const [startM, endM] = [match.distanceM[startIndex], match.distanceM[endIndex]];
    const [positionGainM, odometerGainM] = (['distanceM', 'odometerM'] as const).map(
      (name) => measureChange(reference, reference[name], startM, endM) - path[name][endIndex] + path[name][startIndex],
    );
    const sectionGainM = combineGainsM(positionGainM, odometerGainM, GAP_DISTANCE_ERROR * unmeasuredM);
    gainM += sectionGainM;
    gainCount += Number(sectionGainM !== 0);
    totalUnmeasuredM += unmeasuredM;
  }
  const lengthErrorM =
    LENGTH_TOLERANCE * reference.lengthM +
    GAP_DISTANCE_ERROR * totalUnmeasuredM +
    NOISE_LENGTH_FACTOR * (toleranceM - TRACK_HALF_WIDTH_M);
  const totalGainM = getOdometerLengthM(reference) - getOdometerLengthM(path);
  // A large gain that the whole lap does not show is a match to the wrong part of the reference.
  const isMismatch = Math.abs(gainM) - Math.sign(gainM) * totalGainM > lengthErrorM;
  const minGainM = Math.max(MIN_GAIN_M, toleranceM * Math.sqrt(gainCount));
  return (
    combineGainsM(reference.lengthM - path.lengthM, totalGainM, lengthErrorM) ||
    (Math.abs(gainM) >= minGainM && !isMismatch ? gainM : 0)
  );
}

/** Compares two laps or runs. */
export function compareRoutes(path: RoutePath, reference: RoutePath): RouteRelation {
  const alignment = alignRoutes(path, reference);
  const gainM = measureGainM(path, reference, alignment);
  if (gainM > 0) return 'shorter';
  const { referenceIndexes, isMeasured, positionErrorM, toleranceM, deviations } = alignment;
  const chicaneRelation = findCutChicane(path, reference, referenceIndexes, isMeasured);
  if (gainM < 0) return chicaneRelation === 'shorter' ? 'longerWithCut' : 'longer';
  const isDifferent = deviations.some(({ maxOffsetM }) => maxOffsetM > toleranceM + MAX_GPS_OFFSET_M + positionErrorM);
  return isDifferent ? 'different' : chicaneRelation;
}

/** The time that `path` spends beside the `reference` lap at a pit lane's speed. 0 for a shorter or longer route. */
export function measurePitLaneMs(path: RoutePath, reference: RoutePath): number {
  const alignment = alignRoutes(path, reference);
  if (measureGainM(path, reference, alignment) !== 0) return 0;
  const { match, referenceIndexes, isMeasured, positionErrorM, deviations } = alignment;
  let pitLaneMs = 0;
  for (const { startIndex, endIndex } of deviations) {
    for (let index = startIndex; index < endIndex; index++) {
      const maxSpeedMps = Math.min(
        MAX_PIT_LANE_SPEED_MPS,
        MIN_RACING_SPEED_FRACTION * getSegmentSpeedMps(reference, referenceIndexes[index]),
      );
      if (
        isMeasured[index] &&
        match.offsetM[index] > Math.max(TRACK_HALF_WIDTH_M, positionErrorM) &&
        getSegmentSpeedMps(path, index) < maxSpeedMps
      )
        pitLaneMs += path.elapsedMs[1];
    }
  }
  return pitLaneMs;
}

/** True for a path that goes around more than once: its second half then passes every point of its first. */
export function hasRepeatedRoute(path: LapPath & { scatterM?: number }): boolean {
  const maxOffsetM = Math.min(
    Math.max(TRACK_HALF_WIDTH_M, MAX_ERROR_PER_SCATTER * (path.scatterM ?? 0)),
    MAX_REPEAT_OFFSET_FRACTION * path.lengthM,
  );
  return REPEAT_CHECK_FRACTIONS.every((fraction) => {
    const placement = getPlacementAtDistance(path, fraction * path.lengthM);
    return locatePlacement(path, placement, path.lengthM / 2).offsetM <= maxOffsetM;
  });
}

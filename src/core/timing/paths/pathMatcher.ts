import { clampMagnitude } from '../../runtime/clampValue';
import { computeHeadingDeg } from '../../telemetry/geodesy';
import type { GatePlacement } from '../../telemetry/lap';
import { RAD_PER_DEG } from '../../telemetry/units';
import { findNearSegmentIndex, type LapPath } from './lapPath';

/** A position further than this from a lap's line is not on the same section of track. */
export const MAX_LINE_OFFSET_M = 30;

/** A search of the whole path picks the wrong section where a track crosses or approaches itself. */
const WINDOW_HALF_LENGTH_M = 30;
/** Searched first. Its best cost limits how far a better point can be. */
const INNER_HALF_LENGTH_M = 8;
/** Weighs the squared distance from the expected point against the squared offset, to keep to one leg of a hairpin. */
const CONTINUITY_WEIGHT = 0.1;
/** The matched distance advances by the ridden distance, plus or minus this fraction of it. */
const MAX_CORRECTION_FRACTION = 0.35;
/** A followed match can run this far past its segment. Otherwise it would stall where the lap's end misses its start. */
const MAX_OVERRUN_M = 5;
const MIN_HEADING_COSINE = Math.cos(60 * RAD_PER_DEG);
/** While a path is away from the reference, every this many points are searched for along all of it. */
const SEARCH_STRIDE = 8;

/** Matches positions, in `path.projection`, to a reference path. Allocates nothing. */
export class PathMatcher {
  /** Along the path. It is not wrapped: it exceeds `path.lengthM` after the end, and is negative before the start. */
  distanceM: number;
  /** From the last position to the path. Infinity when no segment qualified. */
  offsetM = 0;
  /** Of the last search's best point. */
  private cost = 0;
  /** The first segment of the last search. */
  private startIndex = 0;
  private readonly path: LapPath;

  constructor(path: LapPath, startDistanceM = 0) {
    this.path = path;
    this.distanceM = startDistanceM;
  }

  /** Searches from `startM` on for the nearest point ridden within 60° of `headingDeg`; NaN accepts any direction. */
  locatePosition(eastM: number, northM: number, headingDeg: number, startM = 0): number {
    const halfLengthM = (this.path.lengthM - startM) / 2;
    this.distanceM = this.searchWindow(eastM, northM, headingDeg, startM + halfLengthM, halfLengthM, 0);
    return this.distanceM;
  }

  /** Continues from the last match. `advanceM` is the distance ridden since then. Never moves backward or jumps. */
  followPosition(eastM: number, northM: number, advanceM: number): number {
    const expectedM = this.distanceM + advanceM;
    const maxCorrectionM = MAX_CORRECTION_FRACTION * advanceM;
    const halfLengthM = Math.max(WINDOW_HALF_LENGTH_M, maxCorrectionM);
    let matchM = this.searchWindow(eastM, northM, NaN, expectedM, INNER_HALF_LENGTH_M, CONTINUITY_WEIGHT);
    const rangeM = Math.min(halfLengthM, Math.sqrt(this.cost / CONTINUITY_WEIGHT));
    if (rangeM > INNER_HALF_LENGTH_M)
      matchM = this.searchWindow(eastM, northM, NaN, expectedM, rangeM, CONTINUITY_WEIGHT);
    this.distanceM = expectedM + clampMagnitude(matchM - expectedM, maxCorrectionM);
    return this.distanceM;
  }

  /** Sets `offsetM`, and returns the distance of the best point, or `centerM` without one. */
  private searchWindow(
    positionEastM: number,
    positionNorthM: number,
    headingDeg: number,
    centerM: number,
    halfLengthM: number,
    continuityWeight: number,
  ): number {
    const { eastM, northM, distanceM, lengthM, isClosed } = this.path;
    const segmentCount = distanceM.length - 1;
    const hasHeading = !Number.isNaN(headingDeg);
    const headingEast = hasHeading ? Math.sin(headingDeg * RAD_PER_DEG) : NaN;
    const headingNorth = hasHeading ? Math.cos(headingDeg * RAD_PER_DEG) : NaN;
    let loopStartM = isClosed ? Math.floor((centerM - halfLengthM) / lengthM) * lengthM : 0;
    let index = (this.startIndex = findNearSegmentIndex(
      this.path,
      centerM - halfLengthM - loopStartM,
      this.startIndex,
    ));
    const maxOverrunM = continuityWeight > 0 ? MAX_OVERRUN_M : 0;
    let bestCost = Infinity;
    let bestSquaredOffset = Infinity;
    let bestDistanceM = centerM;
    for (let count = 0; count < segmentCount && loopStartM + distanceM[index] <= centerM + halfLengthM; count++) {
      const segmentM = distanceM[index + 1] - distanceM[index];
      const unitEast = (eastM[index + 1] - eastM[index]) / segmentM;
      const unitNorth = (northM[index + 1] - northM[index]) / segmentM;
      if (segmentM > 0 && !(unitEast * headingEast + unitNorth * headingNorth < MIN_HEADING_COSINE)) {
        const relativeEastM = positionEastM - eastM[index];
        const relativeNorthM = positionNorthM - northM[index];
        const projectedM = relativeEastM * unitEast + relativeNorthM * unitNorth;
        const alongM = projectedM < 0 ? 0 : projectedM > segmentM ? segmentM : projectedM;
        const acrossM = relativeEastM * unitNorth - relativeNorthM * unitEast;
        const squaredOffset = acrossM * acrossM + (projectedM - alongM) * (projectedM - alongM);
        const candidateM = loopStartM + distanceM[index] + alongM;
        const cost = squaredOffset + continuityWeight * (candidateM - centerM) * (candidateM - centerM);
        if (cost < bestCost) {
          bestCost = cost;
          bestSquaredOffset = squaredOffset;
          bestDistanceM = candidateM + clampMagnitude(projectedM - alongM, maxOverrunM);
        }
      }
      if (++index === segmentCount) {
        if (!isClosed) break;
        index = 0;
        loopStartM += lengthM;
      }
    }
    this.cost = bestCost;
    this.offsetM = Math.sqrt(bestSquaredOffset);
    return bestDistanceM;
  }
}

/** The nearest point of `path` that is ridden in the placement's direction, or in any direction for a NaN heading. */
export function locatePlacement(
  path: LapPath,
  placement: GatePlacement,
  startM = 0,
): { distanceM: number; offsetM: number } {
  const { getEastM, getNorthM } = path.projection;
  const matcher = new PathMatcher(path);
  matcher.locatePosition(
    getEastM(placement.longitudeDeg),
    getNorthM(placement.latitudeDeg),
    placement.headingDeg,
    startM,
  );
  return matcher;
}

/** A path's points in a reference's projection, and their matches. The distances are not wrapped. */
export type PathMatch = Record<'eastM' | 'northM' | 'distanceM' | 'offsetM', Float64Array>;

/** `path` can start anywhere on the reference, leave it, and rejoin it elsewhere. */
export function matchPath(path: LapPath, reference: LapPath): PathMatch {
  const origin = path.projection.getGeoPoint(0, 0);
  const originEastM = reference.projection.getEastM(origin.longitudeDeg);
  const originNorthM = reference.projection.getNorthM(origin.latitudeDeg);
  const pointCount = path.eastM.length;
  const [eastM, northM, distanceM, offsetM] = Array.from({ length: 4 }, () => new Float64Array(pointCount));
  const [follower, searcher] = [new PathMatcher(reference), new PathMatcher(reference)];
  for (let index = 0; index < pointCount; index++) {
    eastM[index] = path.eastM[index] + originEastM;
    northM[index] = path.northM[index] + originNorthM;
  }
  for (let index = 0; index < pointCount; index++) {
    follower.followPosition(
      eastM[index],
      northM[index],
      index === 0 ? 0 : path.distanceM[index] - path.distanceM[index - 1],
    );
    if (follower.offsetM > MAX_LINE_OFFSET_M && index % SEARCH_STRIDE === 0) {
      const headingDeg = computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]);
      const changeM = searcher.locatePosition(eastM[index], northM[index], headingDeg) - follower.distanceM;
      if (searcher.offsetM < Math.min(MAX_LINE_OFFSET_M, follower.offsetM / 2)) {
        follower.distanceM +=
          changeM - (reference.isClosed ? Math.round(changeM / reference.lengthM) * reference.lengthM : 0);
        follower.offsetM = searcher.offsetM;
      }
    }
    distanceM[index] = follower.distanceM;
    offsetM[index] = follower.offsetM;
  }
  return { eastM, northM, distanceM, offsetM };
}

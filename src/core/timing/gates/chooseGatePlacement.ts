import { wrapAngleDeg } from '../../telemetry/geodesy';
import type { GatePlacement } from '../../telemetry/lap';
import { MAX_PIT_LANE_SPEED_MPS, MIN_RACING_SPEED_FRACTION } from '../paths/routeComparison';
import { createGateLine } from './gateLine';
import type { Launch } from './launchDetector';
import { computeBearingDeg, computeSeparationM, decimatePoints, isContinuous, type TimingPoint } from './timingPoint';

const POINT_SPACING_M = 10;
/** No other part of the loop passes this close to the gate in the same direction. */
const CLEARANCE_M = 40;
/** Points that are closer than this along the loop belong to one pass. */
const SAME_PASS_M = 100;
/** A pit lane is parallel to the loop, at this distance from it. */
const PIT_LANE = { minOffsetM: 6, maxOffsetM: 60, maxAngleDeg: 35, minLengthM: 20 } as const;
/** Consecutive points of one pit lane are at most this far apart along the loop. */
const MAX_PIT_LANE_STEP_M = 80;
/** Bounds the search to the slow points nearest in time to the loop. */
const MAX_ACCESS_POINT_COUNT = 150;
/** A grid is on the loop, this far before the line. */
const GRID = { maxOffsetM: 10, distanceM: 40 } as const;
/** Of the loop's top speed. At a slower point, a position error causes too large a time error. */
const MIN_SPEED_FRACTION = 0.45;
/** In a scattered path, a direction is measured over this multiple of the mean residual on each side of a point. */
const BASELINE_RESIDUAL_FACTOR = 4;
/** A gate is at least this far from a gap, which can recur on every lap, and from a corner. */
const GATE_MARGIN_M = 30;
/** Within the margin. In a tighter corner, fixes at 1 Hz can miss a gate or cross it obliquely. */
const MAX_BEND_DEG = 30;
const MAX_CANDIDATE_COUNT = 40;

interface DirectedPoint {
  point: TimingPoint;
  headingDeg: number;
  speedMps: number;
  isMeasured: boolean;
  isStraight: boolean;
}

/** The nearest points before and after `index` that are at least `distanceM` of riding from it, else the first and the last. */
function findNeighbors(points: readonly TimingPoint[], index: number, distanceM: number): [TimingPoint, TimingPoint] {
  const { totalDistanceM } = points[index];
  let [beforeIndex, afterIndex] = [index - 1, index + 1];
  while (beforeIndex > 0 && totalDistanceM - points[beforeIndex].totalDistanceM < distanceM) beforeIndex--;
  while (afterIndex < points.length - 1 && points[afterIndex].totalDistanceM - totalDistanceM < distanceM) afterIndex++;
  return [points[beforeIndex], points[afterIndex]];
}

function listDirectedPoints(allPoints: readonly TimingPoint[]): DirectedPoint[] {
  const points = decimatePoints(allPoints, POINT_SPACING_M);
  return points.slice(1, -1).map((point, index) => {
    const baselineM = point.isScattered ? BASELINE_RESIDUAL_FACTOR * point.meanResidualM : 0;
    const [previous, next] = findNeighbors(points, index + 1, baselineM);
    const [start, end] = findNeighbors(points, index + 1, Math.max(GATE_MARGIN_M, baselineM));
    return {
      point,
      headingDeg: computeBearingDeg(previous, next),
      // The least of three speeds ignores a single wrong one.
      speedMps: Math.min(previous.speedMps, point.speedMps, next.speedMps),
      isMeasured: isContinuous(start, end) && previous.shift === null && next.shift === null,
      isStraight:
        Math.abs(wrapAngleDeg(computeBearingDeg(point, end) - computeBearingDeg(start, point))) <= MAX_BEND_DEG,
    };
  });
}

/** The point of the loop that is level with `point`, as a total distance, and how far `point` is to its side. */
function projectOnLoop(
  loop: readonly DirectedPoint[],
  point: TimingPoint,
): { nearest: DirectedPoint; distanceM: number; offsetM: number } {
  let [nearest, minSquaredM] = [loop[0], Infinity];
  for (let index = 0; index < loop.length; index++) {
    const eastM = loop[index].point.eastM - point.eastM;
    const northM = loop[index].point.northM - point.northM;
    if (eastM * eastM + northM * northM >= minSquaredM) continue;
    minSquaredM = eastM * eastM + northM * northM;
    nearest = loop[index];
  }
  const line = createGateLine({ ...nearest.point, headingDeg: nearest.headingDeg });
  return {
    nearest,
    distanceM: nearest.point.totalDistanceM + line.getAlongM(point),
    offsetM: Math.abs(line.getOffsetM(point)),
  };
}

/** The distances along the loop that are level with the longest slow, parallel stretch of `accessPoints`, in their order. */
function findPitLaneM(
  loop: readonly DirectedPoint[],
  accessPoints: readonly DirectedPoint[],
  measureAlongM: (fromM: number, toM: number) => number,
): number[] {
  const lanes: number[][] = [];
  for (const { point, headingDeg } of accessPoints) {
    const { nearest, distanceM, offsetM } = projectOnLoop(loop, point);
    const isParallel = Math.abs(wrapAngleDeg(headingDeg - nearest.headingDeg)) <= PIT_LANE.maxAngleDeg;
    const isBeside = offsetM >= PIT_LANE.minOffsetM && offsetM <= PIT_LANE.maxOffsetM;
    if (!isParallel || !isBeside || point.speedMps >= MIN_RACING_SPEED_FRACTION * nearest.speedMps) continue;
    const lane = lanes.at(-1);
    if (lane && measureAlongM(lane[lane.length - 1], distanceM) <= MAX_PIT_LANE_STEP_M) lane.push(distanceM);
    else lanes.push([distanceM]);
  }
  const [lane = []] = lanes.sort((first, second) => second.length - first.length);
  return lane.length * POINT_SPACING_M >= PIT_LANE.minLengthM ? lane : [];
}

/** The riding around a loop that shows where its line is. */
interface LoopContext {
  pointsBefore?: readonly TimingPoint[];
  pointsAfter?: readonly TimingPoint[];
  launches?: readonly Launch[];
  /** Replaces the fastest point. */
  fallbackGate?: GatePlacement;
}

/**
 * Puts the gate where tracks have their line: just after the grid, or level with the point where the ride joined or
 * left the pit lane, so that no flying lap is lost. Without either, it is at the fastest point.
 * It avoids slow points, GPS gaps, corners, and a crossover or a neighboring straight that would go
 * through the same gate.
 */
export function chooseGatePlacement(
  loopPoints: readonly TimingPoint[],
  { pointsBefore = [], pointsAfter = [], launches = [], fallbackGate }: LoopContext = {},
): GatePlacement | null {
  const loop = listDirectedPoints(loopPoints);
  const measuredPoints = loop.filter(({ isMeasured }) => isMeasured);
  if (measuredPoints.length === 0) return null;
  const loopLengthM = loopPoints[loopPoints.length - 1].totalDistanceM - loopPoints[0].totalDistanceM;
  const measureAlongM = (fromM: number, toM: number): number =>
    Math.abs(toM - fromM - loopLengthM * Math.round((toM - fromM) / loopLengthM));
  const listSlowPoints = (points: readonly TimingPoint[]): DirectedPoint[] =>
    listDirectedPoints(points).filter(({ point }) => point.speedMps < MAX_PIT_LANE_SPEED_MPS);

  const grid = launches
    .map(({ before }) => projectOnLoop(loop, before))
    .findLast(({ offsetM }) => offsetM <= GRID.maxOffsetM);
  const targetM =
    findPitLaneM(loop, listSlowPoints(pointsBefore).slice(-MAX_ACCESS_POINT_COUNT), measureAlongM).at(0) ??
    (grid && grid.distanceM + GRID.distanceM) ??
    findPitLaneM(loop, listSlowPoints(pointsAfter).slice(0, MAX_ACCESS_POINT_COUNT), measureAlongM).at(-1);
  if (targetM === undefined && fallbackGate !== undefined) return fallbackGate;

  const minSpeedMps = MIN_SPEED_FRACTION * Math.max(...measuredPoints.map(({ speedMps }) => speedMps));
  const candidates = measuredPoints
    .filter(({ speedMps }) => speedMps >= minSpeedMps)
    .map((candidate) => ({
      ...candidate,
      cost: targetM === undefined ? -candidate.speedMps : measureAlongM(targetM, candidate.point.totalDistanceM),
    }))
    .sort((first, second) => first.cost - second.cost);
  const hasClearance = ({ point, headingDeg }: DirectedPoint): boolean =>
    !loop.some(
      (other) =>
        computeSeparationM(point, other.point) < CLEARANCE_M &&
        measureAlongM(point.totalDistanceM, other.point.totalDistanceM) > SAME_PASS_M &&
        Math.abs(wrapAngleDeg(other.headingDeg - headingDeg)) < 90,
    );
  const bestCandidates = candidates.slice(0, MAX_CANDIDATE_COUNT);
  const { point, headingDeg } =
    bestCandidates.filter(({ isStraight }) => isStraight).find(hasClearance) ??
    bestCandidates.find(hasClearance) ??
    candidates[0];
  return { latitudeDeg: point.latitudeDeg, longitudeDeg: point.longitudeDeg, headingDeg };
}

import { clampValue } from '../../runtime/clampValue';
import { computeHeadingDeg, createLocalProjection, type LocalProjection } from '../../telemetry/geodesy';
import type { GatePlacement, LapInterval } from '../../telemetry/lap';
import { computeSplineOffset } from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';

/** At 1 g, a chord of this duration is within 5 cm of the true path. */
const POINT_INTERVAL_MS = 200;
/** The ends of a closed path are at most this far apart: a distance plus a fraction of its length. */
const MAX_END_SEPARATION = { distanceM: 25, lengthFraction: 0.01 } as const;
const MAX_SCANNED_SEGMENT_COUNT = 8;

/** The part of `FixColumns` that a path needs. */
export type PathFixes = Record<'timeMs' | 'latitudeDeg' | 'longitudeDeg' | 'speedKmh', ArrayLike<number>>;

export type PlanarLine = Record<'eastM' | 'northM', Float64Array>;

/** A lap's line, at equal time intervals from its exact start to its exact end. */
export interface LapPath extends PlanarLine {
  projection: LocalProjection;
  /** From the lap's start. Never decreases. */
  distanceM: Float64Array;
  elapsedMs: Float64Array;
  lengthM: number;
  durationMs: number;
  /** False for a path that ends away from its start. */
  isClosed: boolean;
}

type Velocity = [eastMps: number, northMps: number];

/** The direction comes from the neighboring fixes, because one wrong reported heading would bend the path. */
function estimateVelocity(fixes: PathFixes, index: number, { getEastM, getNorthM }: LocalProjection): Velocity {
  const { timeMs, latitudeDeg, longitudeDeg, speedKmh } = fixes;
  const previousIndex = timeMs[index] - timeMs[index - 1] <= MAX_FIX_GAP_MS ? index - 1 : index;
  const nextIndex = timeMs[index + 1] - timeMs[index] <= MAX_FIX_GAP_MS ? index + 1 : index;
  const eastM = getEastM(longitudeDeg[nextIndex]) - getEastM(longitudeDeg[previousIndex]);
  const northM = getNorthM(latitudeDeg[nextIndex]) - getNorthM(latitudeDeg[previousIndex]);
  const speedScale = speedKmh[index] / KMH_PER_MPS / Math.sqrt(eastM * eastM + northM * northM);
  const scale = Number.isFinite(speedScale) ? speedScale : 1000 / (timeMs[nextIndex] - timeMs[previousIndex]);
  return [eastM * scale, northM * scale];
}

function fillPositions(
  { projection, eastM, northM, elapsedMs }: PlanarLine & Pick<LapPath, 'projection' | 'elapsedMs'>,
  fixes: PathFixes,
  startMs: number,
): void {
  const { timeMs, latitudeDeg, longitudeDeg } = fixes;
  const { getEastM, getNorthM } = projection;
  const lastFixIndex = timeMs.length - 2;
  let fixIndex = clampValue(findFloorIndex(timeMs, startMs), 0, lastFixIndex);
  for (let index = 0; index < elapsedMs.length;) {
    while (fixIndex < lastFixIndex && timeMs[fixIndex + 1] <= startMs + elapsedMs[index]) fixIndex++;
    const intervalMs = timeMs[fixIndex + 1] - timeMs[fixIndex];
    const fixEastM = getEastM(longitudeDeg[fixIndex]);
    const fixNorthM = getNorthM(latitudeDeg[fixIndex]);
    const chordEastM = getEastM(longitudeDeg[fixIndex + 1]) - fixEastM;
    const chordNorthM = getNorthM(latitudeDeg[fixIndex + 1]) - fixNorthM;
    const isCurved = intervalMs > POINT_INTERVAL_MS && intervalMs <= MAX_FIX_GAP_MS;
    const start = isCurved ? estimateVelocity(fixes, fixIndex, projection) : null;
    const end = isCurved ? estimateVelocity(fixes, fixIndex + 1, projection) : null;
    const intervalS = intervalMs / 1000;
    do {
      const fraction = clampValue((startMs + elapsedMs[index] - timeMs[fixIndex]) / intervalMs, 0, 1);
      eastM[index] = fixEastM + fraction * chordEastM;
      northM[index] = fixNorthM + fraction * chordNorthM;
      if (start === null || end === null) continue;
      eastM[index] += computeSplineOffset(fraction, chordEastM, start[0] * intervalS, end[0] * intervalS);
      northM[index] += computeSplineOffset(fraction, chordNorthM, start[1] * intervalS, end[1] * intervalS);
    } while (++index < elapsedMs.length && startMs + elapsedMs[index] < timeMs[fixIndex + 1]);
  }
}

/**
 * Returns null when fewer than two fixes lie in the lap. `projection` defaults to one around the lap's start; pass
 * another path's to compare the two.
 */
export function buildLapPath(
  fixes: PathFixes,
  { startMs, durationMs }: LapInterval,
  projection?: LocalProjection,
): LapPath | null {
  const firstIndex = findFloorIndex(fixes.timeMs, startMs) + 1;
  if (!(fixes.timeMs[firstIndex + 1] <= startMs + durationMs)) return null;
  const origin = { latitudeDeg: fixes.latitudeDeg[firstIndex], longitudeDeg: fixes.longitudeDeg[firstIndex] };
  const segmentCount = Math.ceil(durationMs / POINT_INTERVAL_MS);
  const [eastM, northM, elapsedMs] = Array.from({ length: 3 }, () => new Float64Array(segmentCount + 1));
  for (let index = 1; index <= segmentCount; index++) elapsedMs[index] = (index * durationMs) / segmentCount;
  const line = { projection: projection ?? createLocalProjection(origin), eastM, northM, elapsedMs };
  fillPositions(line, fixes, startMs);
  return measureLine(line, line.projection, elapsedMs);
}

/** Adds the distances to a line of at least two points. Without `elapsedMs`, every time is 0. */
export function measureLine(
  { eastM, northM }: PlanarLine,
  projection: LocalProjection,
  elapsedMs: Float64Array = new Float64Array(eastM.length),
): LapPath {
  const lastIndex = eastM.length - 1;
  const distanceM = new Float64Array(eastM.length);
  for (let index = 1; index <= lastIndex; index++) {
    const stepEastM = eastM[index] - eastM[index - 1];
    const stepNorthM = northM[index] - northM[index - 1];
    distanceM[index] = distanceM[index - 1] + Math.sqrt(stepEastM * stepEastM + stepNorthM * stepNorthM);
  }
  const lengthM = distanceM[lastIndex];
  const isClosed =
    Math.hypot(eastM[lastIndex] - eastM[0], northM[lastIndex] - northM[0]) <
    Math.min(lengthM / 2, MAX_END_SEPARATION.distanceM + MAX_END_SEPARATION.lengthFraction * lengthM);
  return { projection, eastM, northM, distanceM, elapsedMs, lengthM, durationMs: elapsedMs[lastIndex], isClosed };
}

/** The equivalent distance within one lap of a closed path. An open path clamps it. */
export function wrapDistanceM({ lengthM, isClosed }: LapPath, distanceM: number): number {
  return isClosed ? distanceM - lengthM * Math.floor(distanceM / lengthM) : clampValue(distanceM, 0, lengthM);
}

/** `stepCount` equal steps over `lengthM` from `startM`, without times. A closed path continues past its end. */
export function resamplePath(path: LapPath, stepCount: number, startM = 0, lengthM = path.lengthM): LapPath {
  const [eastM, northM] = [path.eastM, path.northM].map((column) =>
    new Float64Array(stepCount + 1).map((_, index) =>
      interpolateAtDistance(path, column, wrapDistanceM(path, startM + (index * lengthM) / stepCount)),
    ),
  );
  return measureLine({ eastM, northM }, path.projection);
}

/** The index of the point that starts the segment containing `distanceM`. */
export function findSegmentIndex(path: LapPath, distanceM: number): number {
  return clampValue(findFloorIndex(path.distanceM, distanceM), 0, path.distanceM.length - 2);
}

/** Equals `findSegmentIndex`, and is faster when the result is at or shortly after `nearIndex`. */
export function findNearSegmentIndex(path: LapPath, distanceM: number, nearIndex: number): number {
  const distancesM = path.distanceM;
  if (!(distancesM[nearIndex] <= distanceM && distanceM < distancesM[nearIndex + MAX_SCANNED_SEGMENT_COUNT]))
    return findSegmentIndex(path, distanceM);
  let index = nearIndex;
  while (distancesM[index + 1] <= distanceM) index++;
  return index;
}

/** Interpolates one of the path's columns at `distanceM`, which is clamped to the path. */
export function interpolateAtDistance(path: LapPath, column: Float64Array, distanceM: number): number {
  const index = findSegmentIndex(path, distanceM);
  const fraction = (distanceM - path.distanceM[index]) / (path.distanceM[index + 1] - path.distanceM[index]) || 0;
  return column[index] + clampValue(fraction, 0, 1) * (column[index + 1] - column[index]);
}

/** The position and the direction of travel at `distanceM`. */
export function getPlacementAtDistance(path: LapPath, distanceM: number): GatePlacement {
  const { projection, eastM, northM } = path;
  const index = findSegmentIndex(path, distanceM);
  return {
    ...projection.getGeoPoint(
      interpolateAtDistance(path, eastM, distanceM),
      interpolateAtDistance(path, northM, distanceM),
    ),
    headingDeg: computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]),
  };
}

import { computeHeadingDeg, createLocalProjection, type LocalProjection } from '../../telemetry/geodesy';
import type { GatePlacement, LapInterval } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';

/** At 1 g, a chord of this duration is within 5 cm of the true path. */
const POINT_INTERVAL_MS = 200;

/** The part of `FixColumns` that a path needs. */
export type PathFixes = Record<'timeMs' | 'latitudeDeg' | 'longitudeDeg' | 'speedKmh', ArrayLike<number>>;

/** A lap's line, at equal time intervals from its exact start to its exact end. */
export interface LapPath {
  projection: LocalProjection;
  eastM: Float64Array;
  northM: Float64Array;
  /** From the lap's start. Never decreases. */
  distanceM: Float64Array;
  elapsedMs: Float64Array;
  lengthM: number;
  durationMs: number;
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

/** A cubic Hermite curve minus its chord, along one axis. The tangents are velocity × the chord's duration. */
export function computeCurveOffsetM(
  fraction: number,
  chordM: number,
  startTangentM: number,
  endTangentM: number,
): number {
  return fraction * (1 - fraction) * ((1 - fraction) * (startTangentM - chordM) - fraction * (endTangentM - chordM));
}

function fillPositions({ projection, eastM, northM, elapsedMs }: LapPath, fixes: PathFixes, startMs: number): void {
  const { timeMs, latitudeDeg, longitudeDeg } = fixes;
  const { getEastM, getNorthM } = projection;
  const lastFixIndex = timeMs.length - 2;
  let fixIndex = Math.max(0, Math.min(lastFixIndex, findFloorIndex(timeMs, startMs)));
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
      const fraction = Math.max(0, Math.min(1, (startMs + elapsedMs[index] - timeMs[fixIndex]) / intervalMs));
      eastM[index] = fixEastM + fraction * chordEastM;
      northM[index] = fixNorthM + fraction * chordNorthM;
      if (start === null || end === null) continue;
      eastM[index] += computeCurveOffsetM(fraction, chordEastM, start[0] * intervalS, end[0] * intervalS);
      northM[index] += computeCurveOffsetM(fraction, chordNorthM, start[1] * intervalS, end[1] * intervalS);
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
  const [eastM, northM, distanceM, elapsedMs] = Array.from({ length: 4 }, () => new Float64Array(segmentCount + 1));
  for (let index = 1; index <= segmentCount; index++) elapsedMs[index] = (index * durationMs) / segmentCount;
  const columns = { eastM, northM, distanceM, elapsedMs };
  const path = { projection: projection ?? createLocalProjection(origin), ...columns, lengthM: 0, durationMs };
  fillPositions(path, fixes, startMs);
  for (let index = 1; index <= segmentCount; index++) {
    const stepEastM = eastM[index] - eastM[index - 1];
    const stepNorthM = northM[index] - northM[index - 1];
    distanceM[index] = distanceM[index - 1] + Math.sqrt(stepEastM * stepEastM + stepNorthM * stepNorthM);
  }
  path.lengthM = distanceM[segmentCount];
  return path;
}

/** The index of the point that starts the segment containing `distanceM`. */
export function findSegmentIndex(path: LapPath, distanceM: number): number {
  return Math.max(0, Math.min(path.distanceM.length - 2, findFloorIndex(path.distanceM, distanceM)));
}

/** Interpolates one of the path's columns at `distanceM`, which is clamped to the path. */
export function interpolateAtDistance(path: LapPath, column: Float64Array, distanceM: number): number {
  const index = findSegmentIndex(path, distanceM);
  const fraction = (distanceM - path.distanceM[index]) / (path.distanceM[index + 1] - path.distanceM[index]) || 0;
  return column[index] + Math.max(0, Math.min(1, fraction)) * (column[index + 1] - column[index]);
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

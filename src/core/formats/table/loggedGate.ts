import { clampValue } from '../../runtime/clampValue';
import { findMedian } from '../../runtime/statistics';
import {
  computeHeadingDeg,
  computeMetersPerDeg,
  measureDistanceM,
  wrapAngleDeg,
  type GeoPoint,
} from '../../telemetry/geodesy';
import type { Gate } from '../../telemetry/lap';
import { interpolatePosition } from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { FixColumns } from '../../telemetry/telemetryLog';
import type { LapRecord } from '../lapRecord';

/** Covers a track's width and excludes its pit lane. */
const DEFAULT_HALF_WIDTH_M = 12;
const MAX_PASS_DISTANCE_M = 30;
/** Passes within about this distance of a point have equal weight. */
const RACING_LINE_SPREAD_M = 3;

/** A gate at `point` in the direction of the fast passes nearest to it. Null without a pass in range. */
export function orientGate({ timeMs, latitudeDeg, longitudeDeg }: FixColumns, point: GeoPoint): Gate | null {
  const headingDeg = findPassHeadingDeg(timeMs, latitudeDeg, longitudeDeg, point.latitudeDeg, point.longitudeDeg);
  return headingDeg === null ? null : { ...point, headingDeg, halfWidthM: DEFAULT_HALF_WIDTH_M };
}

function findPassHeadingDeg(
  timeMs: Float64Array,
  latitudeDeg: Float64Array,
  longitudeDeg: Float64Array,
  pointLatitudeDeg: number,
  pointLongitudeDeg: number,
): number | null {
  const { eastMPerDeg, northMPerDeg } = computeMetersPerDeg(pointLatitudeDeg);
  let [eastSum, northSum] = [0, 0];
  for (let index = 1, { length } = timeMs; index < length; index++) {
    const northM = (latitudeDeg[index - 1] - pointLatitudeDeg) * northMPerDeg;
    const endNorthM = (latitudeDeg[index] - pointLatitudeDeg) * northMPerDeg;
    if (northM > MAX_PASS_DISTANCE_M && endNorthM > MAX_PASS_DISTANCE_M) continue;
    if (northM < -MAX_PASS_DISTANCE_M && endNorthM < -MAX_PASS_DISTANCE_M) continue;
    const eastM = wrapAngleDeg(longitudeDeg[index - 1] - pointLongitudeDeg) * eastMPerDeg;
    const eastStepM = wrapAngleDeg(longitudeDeg[index] - pointLongitudeDeg) * eastMPerDeg - eastM;
    const northStepM = endNorthM - northM;
    const squaredStep = eastStepM * eastStepM + northStepM * northStepM;
    const nearestFraction = clampValue(-(eastM * eastStepM + northM * northStepM) / squaredStep, 0, 1);
    const squaredDistance = (eastM + nearestFraction * eastStepM) ** 2 + (northM + nearestFraction * northStepM) ** 2;
    const intervalMs = timeMs[index] - timeMs[index - 1];
    if (squaredDistance <= MAX_PASS_DISTANCE_M ** 2 && intervalMs <= MAX_FIX_GAP_MS) {
      const weight = Math.sqrt(squaredStep) / intervalMs / (squaredDistance + RACING_LINE_SPREAD_M ** 2) ** 2;
      eastSum += weight * eastStepM;
      northSum += weight * northStepM;
    }
  }
  return eastSum === 0 && northSum === 0 ? null : computeHeadingDeg(eastSum, northSum);
}

/** Null for a point-to-point run, which ends away from its start. */
function findClosingPoint(fixes: FixColumns, { startMs, durationMs }: LapRecord): GeoPoint | null {
  const startPoint = interpolatePosition(fixes, startMs);
  const endPoint = interpolatePosition(fixes, startMs + durationMs);
  if (startPoint === null || endPoint === null) return null;
  return measureDistanceM(startPoint, endPoint) <= MAX_PASS_DISTANCE_M ? endPoint : null;
}

/** The line at which a logger closed its laps, for a file that has the laps but not the line. */
export function locateGate(fixes: FixColumns, laps: readonly LapRecord[]): Gate | null {
  const points = laps.filter(({ kind }) => kind === 'timed').flatMap((lap) => findClosingPoint(fixes, lap) ?? []);
  if (points.length === 0) return null;
  return orientGate(fixes, {
    latitudeDeg: findMedian(points.map(({ latitudeDeg }) => latitudeDeg)),
    longitudeDeg: findMedian(points.map(({ longitudeDeg }) => longitudeDeg)),
  });
}

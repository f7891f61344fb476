import { clampValue } from '../../runtime/clampValue';
import { findMedian } from '../../runtime/statistics';
import { computeHeadingDeg, createLocalProjection, measureDistanceM, type GeoPoint } from '../../telemetry/geodesy';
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

/** The index of each value whose step from the previous one touches the range. */
function listStepsInRange(values: Float64Array, minValue: number, maxValue: number): number[] {
  const indexes: number[] = [];
  for (let index = 1, { length } = values; index < length; index++) {
    const previous = values[index - 1];
    const value = values[index];
    if ((previous >= minValue || value >= minValue) && (previous <= maxValue || value <= maxValue)) indexes.push(index);
  }
  return indexes;
}

/** A gate at `point` in the direction of the fast passes nearest to it. Null without a pass in range. */
export function orientGate(fixes: FixColumns, point: GeoPoint): Gate | null {
  const { timeMs, latitudeDeg, longitudeDeg } = fixes;
  const { getEastM, getNorthM, getGeoPoint } = createLocalProjection(point);
  const [southDeg, northDeg] = [-1, 1].map((sign) => getGeoPoint(0, sign * MAX_PASS_DISTANCE_M).latitudeDeg);
  let [eastSum, northSum] = [0, 0];
  for (const index of listStepsInRange(latitudeDeg, southDeg, northDeg)) {
    const eastM = getEastM(longitudeDeg[index - 1]);
    const northM = getNorthM(latitudeDeg[index - 1]);
    const eastStepM = getEastM(longitudeDeg[index]) - eastM;
    const northStepM = getNorthM(latitudeDeg[index]) - northM;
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
  if (eastSum === 0 && northSum === 0) return null;
  return { ...point, headingDeg: computeHeadingDeg(eastSum, northSum), halfWidthM: DEFAULT_HALF_WIDTH_M };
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

import { measureDistanceM, wrapAngleDeg } from '../../telemetry/geodesy';
import { hasRepeatedRoute } from '../paths/routeComparison';
import type { TrackGates } from '../tracks/track';
import { MAX_START_DISTANCE_M } from './gateTimer';
import type { Launch } from './launchDetector';
import { MAX_HEADING_ERROR_DEG } from './passDetector';
import type { PointHistory } from './pointHistory';
import { computeBearingDeg, decimatePoints, type TimingPoint } from './timingPoint';
import { computeMeanSpeedMps, isTrackPace } from './trackPace';

const POINT_SPACING_M = 10;
const MIN_RUN_LENGTH_M = 180;
/** The return is slower than this fraction of the run, and takes at least this fraction of its time. */
const RETURN = { maxSpeedFraction: 0.6, minDurationFraction: 0.25 } as const;
/** A straight sprint has no cornering, and is recognized by reaching 130 km/h at its finish. */
const MIN_SPRINT_SPEED_MPS = 36;
const MAX_RUN_STOP_MS = 10_000;
/** The final braking begins at the last point with this fraction of the top speed of this last part of the run. */
const FINAL_BRAKING = { speedFraction: 0.95, windowMs: 6000 } as const;

/** The last point of the part that is faster than the mean. Time at a standstill does not count. */
function findFastEndIndex(points: readonly TimingPoint[]): number {
  const meanSpeedMps = computeMeanSpeedMps(points[0], points[points.length - 1]);
  const leadsM = points.map(
    ({ totalDistanceM, timeMs, totalStoppedMs }) => totalDistanceM - (meanSpeedMps * (timeMs - totalStoppedMs)) / 1000,
  );
  return leadsM.indexOf(Math.max(...leadsM));
}

/**
 * Recognizes an open track at its second launch: the riding since an earlier launch at the same position was one fast
 * run and a slow return. The finish is just before that run's final braking.
 */
export function detectRunGates(
  launch: Launch,
  earlierLaunches: readonly Launch[],
  history: PointHistory,
): TrackGates | null {
  const first = earlierLaunches.findLast(
    (other) =>
      measureDistanceM(other, launch) <= MAX_START_DISTANCE_M &&
      Math.abs(wrapAngleDeg(other.headingDeg - launch.headingDeg)) <= MAX_HEADING_ERROR_DEG,
  );
  const points = first ? decimatePoints(history.listPoints(first.timeMs, launch.timeMs), POINT_SPACING_M) : [];
  if (first === undefined || points.length < 5) return null;
  const runPoints = points.slice(0, findFastEndIndex(points) + 1);
  const [start, end, last] = [points[0], runPoints[runPoints.length - 1], points[points.length - 1]];
  if (runPoints.length < 5 || end.totalDistanceM - start.totalDistanceM < MIN_RUN_LENGTH_M) return null;
  const durationMs = end.timeMs - start.timeMs;
  const returnSpeedMps = computeMeanSpeedMps(end, last);
  const hasSlowReturn =
    returnSpeedMps <= RETURN.maxSpeedFraction * computeMeanSpeedMps(start, end) &&
    (1000 * (last.totalDistanceM - end.totalDistanceM)) / returnSpeedMps >= RETURN.minDurationFraction * durationMs;
  if (!hasSlowReturn || end.totalStoppedMs - start.totalStoppedMs > MAX_RUN_STOP_MS) return null;
  const finalSpeedMps = Math.max(
    ...runPoints.filter(({ timeMs }) => timeMs >= end.timeMs - FINAL_BRAKING.windowMs).map(({ speedMps }) => speedMps),
  );
  const path = history.buildPath({ startMs: start.timeMs, durationMs });
  if (path === null || hasRepeatedRoute(path) || !(finalSpeedMps >= MIN_SPRINT_SPEED_MPS || isTrackPace(runPoints)))
    return null;
  const brakingIndex = Math.max(
    2,
    runPoints.findLastIndex(({ speedMps }) => speedMps >= FINAL_BRAKING.speedFraction * finalSpeedMps),
  );
  const [previous, finish, next] = runPoints.slice(brakingIndex - 2);
  return {
    gate: { latitudeDeg: first.latitudeDeg, longitudeDeg: first.longitudeDeg, headingDeg: first.headingDeg },
    finishGate: {
      latitudeDeg: finish.latitudeDeg,
      longitudeDeg: finish.longitudeDeg,
      headingDeg: computeBearingDeg(previous, next),
    },
    isStandingStart: true,
  };
}

import { findMedian } from '../../runtime/statistics';
import { getLapEndMs, type LapInterval } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';
import { buildLapPath, type LapPath } from '../paths/lapPath';
import type { RoutePath } from '../paths/routeComparison';
import { isContinuous, type TimingPoint } from './timingPoint';

/** The longer interval keeps a run in the history during the wait for the next one. */
const MIN_INTERVAL_MS = { moving: 100, stopped: 1200 } as const;
/** A point is not measured when its scatter exceeds both this and this multiple of the lap's median. */
const MAX_SCATTER = { distanceM: 6, medianFactor: 2.5 } as const;
/** An estimated trajectory is already smooth, and stays below this. */
const MIN_SMOOTHED_RESIDUAL_M = 2;
/** At least 15 minutes, which is longer than a lap of any permanent track. */
const KEPT_POINT_COUNT = 9000;
const TRIM_BATCH_SIZE = 1000;

/** The latest points of a ride, in bounded memory. */
export interface PointHistory {
  pushPoint: (point: TimingPoint) => void;
  /** The points after `startMs`, up to `endMs`. */
  listPoints: (startMs: number, endMs?: number) => TimingPoint[];
  /** Null for a lap that began before the oldest point. */
  buildPath: (lap: LapInterval) => RoutePath | null;
  /** Keeps only the points that the path of a lap from `startMs` on needs. */
  discardPoints: (startMs: number) => void;
}

function buildRoutePath(path: LapPath, points: readonly TimingPoint[], startMs: number): RoutePath {
  const odometerM = new Float64Array(path.elapsedMs.length);
  const isMeasured = new Uint8Array(odometerM.length);
  const scatterM = findMedian(points.map((point) => point.scatterM));
  const maxScatterM = Math.max(MAX_SCATTER.distanceM, MAX_SCATTER.medianFactor * scatterM);
  for (let index = 0, afterIndex = 1; index < odometerM.length; index++) {
    const timeMs = startMs + path.elapsedMs[index];
    while (afterIndex < points.length - 1 && points[afterIndex].timeMs < timeMs) afterIndex++;
    const before = points[afterIndex - 1];
    const after = points[afterIndex];
    const fraction = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
    odometerM[index] = before.totalDistanceM + fraction * (after.totalDistanceM - before.totalDistanceM);
    isMeasured[index] = Number(
      isContinuous(before, after) &&
        !before.isInterpolated &&
        !after.isInterpolated &&
        !before.shift?.isDistinct &&
        !after.shift?.isDistinct &&
        after.scatterM <= maxScatterM,
    );
  }
  return { ...path, odometerM, isMeasured, scatterM };
}

/** Averages a noisy point with the chord of its neighbors, because the noise can resemble a chicane. */
function smoothCoordinate(points: readonly TimingPoint[], name: 'latitudeDeg' | 'longitudeDeg'): number[] {
  return points.map((point, index) => {
    const isNoisy = point.isScattered && point.meanResidualM >= MIN_SMOOTHED_RESIDUAL_M;
    if (!isNoisy || index === 0 || index === points.length - 1) return point[name];
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!isContinuous(previous, next)) return point[name];
    const fraction = (point.timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
    return (point[name] + previous[name] + fraction * (next[name] - previous[name])) / 2;
  });
}

export function createPointHistory(): PointHistory {
  const points: TimingPoint[] = [];
  const timesMs: number[] = [];

  function listPoints(startMs: number, endMs = Infinity): TimingPoint[] {
    return points.slice(findFloorIndex(timesMs, startMs) + 1, findFloorIndex(timesMs, endMs) + 1);
  }

  /** Two fixes beyond each end of a lap shape the curve there. */
  const findStartIndex = (startMs: number): number => Math.max(0, findFloorIndex(timesMs, startMs) - 1);

  function removeOldest(count: number): void {
    points.splice(0, count);
    timesMs.splice(0, count);
  }

  return {
    pushPoint(point) {
      // The latest point is always present, but the next replaces it while it is too close to the one before.
      const count = points.length;
      const isStopped =
        point.totalDistanceM === points[count - 2]?.totalDistanceM &&
        point.timeMs - timesMs[count - 2] <= MAX_FIX_GAP_MS;
      const minIntervalMs = isStopped ? MIN_INTERVAL_MS.stopped : MIN_INTERVAL_MS.moving;
      const index = timesMs[count - 1] - timesMs[count - 2] < minIntervalMs ? count - 1 : count;
      timesMs[index] = point.timeMs;
      points[index] = point;
      if (points.length >= KEPT_POINT_COUNT + TRIM_BATCH_SIZE) removeOldest(TRIM_BATCH_SIZE);
    },
    discardPoints: (startMs) => removeOldest(findStartIndex(startMs)),
    listPoints,
    buildPath(lap) {
      if (!(timesMs[0] <= lap.startMs)) return null;
      const lapPoints = points.slice(findStartIndex(lap.startMs), findFloorIndex(timesMs, getLapEndMs(lap)) + 3);
      const fixes = {
        timeMs: lapPoints.map(({ timeMs }) => timeMs),
        latitudeDeg: smoothCoordinate(lapPoints, 'latitudeDeg'),
        longitudeDeg: smoothCoordinate(lapPoints, 'longitudeDeg'),
        speedKmh: lapPoints.map(({ speedMps }) => speedMps * KMH_PER_MPS),
      };
      const path = buildLapPath(fixes, lap);
      return path && buildRoutePath(path, lapPoints, lap.startMs);
    },
  };
}

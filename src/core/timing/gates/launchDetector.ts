import { clampValue } from '../../runtime/clampValue';
import type { GatePlacement } from '../../telemetry/lap';
import {
  computeBearingDeg,
  computeSeparationM,
  isContinuous,
  MIN_MOVING_SPEED_MPS,
  type TimingPoint,
} from './timingPoint';

/** A launch reaches this speed within MAX_LAUNCH_MS. A race's is above what a rider reaches in leaving a pit box. */
export const LAUNCH_SPEED_MPS = { race: 15, run: 8 } as const;
const MAX_LAUNCH_MS = 6500;
const MIN_STANDSTILL_MS = 2500;
/** A phone reports a standstill for up to this long after it has ended. */
const MAX_SPEED_LAG_MS = 2500;
/** The launch time is extrapolated from the first points beyond these speeds or distances. */
const FIT_SPEEDS_MPS = [3, 7];
const FIT_DISTANCES_M = [1.5, 8];
const MAX_HIGH_RATE_INTERVAL_MS = 250;

/** A hard acceleration from a standstill. Its position is that of the standstill. */
export interface Launch extends GatePlacement {
  /** An integer. */
  timeMs: number;
  /** The last point at rest, and the point that confirmed the launch. */
  before: TimingPoint;
  after: TimingPoint;
}

export interface LaunchDetector {
  /** Returns a launch a few seconds after it happened. */
  pushPoint: (point: TimingPoint) => Launch | null;
  /** True while the vehicle has left a standstill, and may still prove to have launched. */
  isPending: () => boolean;
}

/**
 * At constant acceleration, the speed and the distance's root are linear in time. Uses the distance at a phone's fix
 * rate, because a phone's speed lags.
 */
function estimateLaunchMs(origin: TimingPoint, restPoint: TimingPoint, points: readonly TimingPoint[]): number {
  const movingMs = points[points.indexOf(restPoint) + 1].timeMs;
  const isHighRate = movingMs - restPoint.timeMs <= MAX_HIGH_RATE_INTERVAL_MS;
  const values = points.map((point) => (isHighRate ? point.speedMps : Math.sqrt(computeSeparationM(origin, point))));
  const [nearIndex, farIndex] = (isHighRate ? FIT_SPEEDS_MPS : FIT_DISTANCES_M.map(Math.sqrt)).map(
    (minValue) => values.findLastIndex((value) => value < minValue) + 1,
  );
  const lastIndex = clampValue(farIndex, nearIndex + 1, points.length - 1);
  const firstIndex = Math.min(nearIndex, lastIndex - 1);
  const [nearMs, farMs] = [points[firstIndex].timeMs, points[lastIndex].timeMs];
  const timeMs = nearMs - (values[firstIndex] * (farMs - nearMs)) / (values[lastIndex] - values[firstIndex]);
  return Math.ceil(clampValue(timeMs || restPoint.timeMs, origin.timeMs, movingMs));
}

export function createLaunchDetector(minSpeedMps: number): LaunchDetector {
  /** From MAX_SPEED_LAG_MS before the end of the standstill. Empty while riding. */
  let points: TimingPoint[] = [];
  let restPoint: TimingPoint | null = null;
  let movedAtMs = -Infinity;
  let isPending = false;

  function buildLaunch(before: TimingPoint, after: TimingPoint): Launch {
    const [origin] = points;
    const { latitudeDeg, longitudeDeg } = origin;
    const headingPoint =
      points.find((point) => computeSeparationM(origin, point) > Math.max(15, 4 * point.scatterM)) ?? after;
    const timeMs = isContinuous(before, after) ? estimateLaunchMs(origin, before, points) : Math.round(before.timeMs);
    return { latitudeDeg, longitudeDeg, headingDeg: computeBearingDeg(origin, headingPoint), timeMs, before, after };
  }

  return {
    pushPoint(point) {
      isPending = false;
      if (point.speedMps < MIN_MOVING_SPEED_MPS) {
        if (points[0]?.timeMs <= movedAtMs) points = [];
        points.push(point);
        while (points[0].timeMs < point.timeMs - MAX_SPEED_LAG_MS) points.shift();
        restPoint = point.timeMs - movedAtMs >= MIN_STANDSTILL_MS ? point : null;
        return null;
      }
      movedAtMs = point.timeMs;
      if (restPoint === null) return null;
      points.push(point);
      const isLaunched =
        point.speedMps >= minSpeedMps && point.totalDistanceM - restPoint.totalDistanceM > 2 * FIT_DISTANCES_M[1];
      const launch = isLaunched ? buildLaunch(restPoint, point) : null;
      isPending = !isLaunched && point.timeMs - restPoint.timeMs < MAX_LAUNCH_MS;
      if (!isPending) restPoint = null;
      return launch;
    },
    isPending: () => isPending,
  };
}

import { clampValue } from '../../runtime/clampValue';
import { wrapAngleDeg } from '../../telemetry/geodesy';
import { RAD_PER_DEG } from '../../telemetry/units';
import { computeBearingDeg, decimatePoints, type TimingPoint } from './timingPoint';

const POINT_SPACING_M = 15;
/** More than a driver in traffic sustains. */
const MIN_CORNERING_MPS2 = 2.5;
/** The slower the mean speed, the more of the time a track spends cornering. Between these two, the limit is linear. */
const SLOW_TRACK = { speedMps: 9, corneringFraction: 0.45 } as const;
const FAST_TRACK = { speedMps: 21, corneringFraction: 0.05 } as const;

export function computeMeanSpeedMps(from: TimingPoint, to: TimingPoint): number {
  const movingMs = to.timeMs - from.timeMs - (to.totalStoppedMs - from.totalStoppedMs);
  return (1000 * (to.totalDistanceM - from.totalDistanceM)) / movingMs;
}

/** False for consecutive points at the pace of a street or a paddock. */
export function isTrackPace(allPoints: readonly TimingPoint[]): boolean {
  const points = decimatePoints(allPoints, POINT_SPACING_M);
  if (points.length < 3) return false;
  const [first, last] = [points[0], points[points.length - 1]];
  let corneringMs = 0;
  for (let index = 1; index < points.length - 1; index++) {
    const [previous, point, next] = [points[index - 1], points[index], points[index + 1]];
    const intervalMs = (next.timeMs - previous.timeMs) / 2;
    const angleRad =
      Math.abs(wrapAngleDeg(computeBearingDeg(point, next) - computeBearingDeg(previous, point))) * RAD_PER_DEG;
    if ((1000 * point.speedMps * angleRad) / intervalMs >= MIN_CORNERING_MPS2) corneringMs += intervalMs;
  }
  const speedFraction =
    (computeMeanSpeedMps(first, last) - SLOW_TRACK.speedMps) / (FAST_TRACK.speedMps - SLOW_TRACK.speedMps);
  const minFraction =
    SLOW_TRACK.corneringFraction +
    clampValue(speedFraction, 0, 1) * (FAST_TRACK.corneringFraction - SLOW_TRACK.corneringFraction);
  return speedFraction >= 0 && corneringMs >= minFraction * (last.timeMs - first.timeMs);
}

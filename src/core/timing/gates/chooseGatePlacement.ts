import { computeHeadingDeg } from '../../telemetry/geodesy';
import type { GatePlacement } from '../../telemetry/lap';
import { computeSeparationM, isContinuous, type TimingPoint } from './timingPoint';

const CLEARANCE_M = 40;
/** Points that are closer than this along the loop belong to one pass. */
const SAME_PASS_M = 100;
const POINT_SPACING_M = 10;
/** Of the loop's top speed. A slower point could be in the pit lane. */
const MIN_SPEED_FRACTION = 0.7;

/**
 * Puts the gate at the fastest point of a loop, where a position error costs the least time. Avoids a crossover or a
 * neighboring straight that would go through the same gate.
 */
export function chooseGatePlacement(loopPoints: readonly TimingPoint[]): GatePlacement | null {
  const getBinIndex = (index: number): number => Math.floor(loopPoints[index]?.totalDistanceM / POINT_SPACING_M);
  const points = loopPoints.filter((_, index) => getBinIndex(index) !== getBinIndex(index - 1));
  const candidates = points
    .slice(1, -1)
    .flatMap((point, index) => {
      const [previous, next] = [points[index], points[index + 2]];
      const headingDeg = computeHeadingDeg(next.eastM - previous.eastM, next.northM - previous.northM);
      // The least of three speeds ignores a single wrong one.
      const speedMps = Math.min(previous.speedMps, point.speedMps, next.speedMps);
      return isContinuous(previous, next) ? [{ point, speedMps, headingDeg }] : [];
    })
    .sort((first, second) => second.speedMps - first.speedMps);
  if (candidates.length === 0) return null;

  const loopLengthM = points[points.length - 1].totalDistanceM - points[0].totalDistanceM;
  function isSecondPass(point: TimingPoint, other: TimingPoint): boolean {
    const alongLoopM = Math.abs(other.totalDistanceM - point.totalDistanceM);
    return (
      Math.min(alongLoopM, loopLengthM - alongLoopM) > SAME_PASS_M &&
      computeSeparationM(point, other) < CLEARANCE_M &&
      other.eastMps * point.eastMps + other.northMps * point.northMps > 0
    );
  }
  const clearCandidate = candidates
    .filter(({ speedMps }) => speedMps >= MIN_SPEED_FRACTION * candidates[0].speedMps)
    .find(({ point }) => !points.some((other) => isSecondPass(point, other)));
  const { point, headingDeg } = clearCandidate ?? candidates[0];
  return { latitudeDeg: point.latitudeDeg, longitudeDeg: point.longitudeDeg, headingDeg };
}

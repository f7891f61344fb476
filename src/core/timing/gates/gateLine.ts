import { clampValue } from '../../runtime/clampValue';
import { computeHeadingDeg, createLocalProjection, wrapAngleDeg, type GeoPoint } from '../../telemetry/geodesy';
import type { GatePlacement } from '../../telemetry/lap';
import { computeSplineOffset } from '../../telemetry/logInterpolation';
import { RAD_PER_DEG } from '../../telemetry/units';
import { getPlacementAtDistance, type LapPath } from '../paths/lapPath';
import { MAX_LINE_OFFSET_M } from '../paths/pathMatcher';
import type { TimingPoint } from './timingPoint';

/** A reported heading further than this from the direction between the two fixes is wrong. */
const MAX_HEADING_DEVIATION_DEG = 60;
const CURVE_ITERATION_COUNT = 4;
const SAME_GATE_TOLERANCE_M = 5;
const MAX_LAUNCH_SPEED_MPS = 5;

/** The unbounded line on which a gate lies. */
interface GateLine {
  headingDeg: number;
  /** Negative before the line. */
  getAlongM: (point: GeoPoint) => number;
  /** From the gate's center, positive to the rider's right. */
  getOffsetM: (point: GeoPoint) => number;
  getPointAtOffset: (offsetM: number) => GeoPoint;
}

/** The consecutive points on either side of a gate's line. */
interface CrossingStep {
  before: TimingPoint;
  after: TimingPoint;
}

/** A forward crossing of a gate's line, through the gate or beside it. */
export interface GatePass extends CrossingStep {
  /** An integer. */
  timeMs: number;
  offsetM: number;
  /** The direction from `before` to `after`. */
  headingDeg: number;
  speedMps: number;
  totalDistanceM: number;
  /** The time and the offset are then only estimates. */
  isInGap: boolean;
  /** A position error has put the pass far beside the gate. */
  isDisplaced?: boolean;
}

export function createGateLine(placement: GatePlacement): GateLine {
  const { getEastM, getNorthM, getGeoPoint } = createLocalProjection(placement);
  const sine = Math.sin(placement.headingDeg * RAD_PER_DEG);
  const cosine = Math.cos(placement.headingDeg * RAD_PER_DEG);
  return {
    headingDeg: placement.headingDeg,
    getAlongM: (point) => getEastM(point.longitudeDeg) * sine + getNorthM(point.latitudeDeg) * cosine,
    getOffsetM: (point) => getEastM(point.longitudeDeg) * cosine - getNorthM(point.latitudeDeg) * sine,
    getPointAtOffset: (offsetM) => getGeoPoint(offsetM * cosine, -offsetM * sine),
  };
}

export function startsAtGate(path: LapPath, gate: GatePlacement): boolean {
  const { getAlongM, getOffsetM } = createGateLine(gate);
  const start = getPlacementAtDistance(path, 0);
  // A standing start is near the gate, not on it.
  const isStanding = (1000 * path.distanceM[1]) / path.elapsedMs[1] < MAX_LAUNCH_SPEED_MPS;
  return (
    Math.abs(getAlongM(start)) <= (isStanding ? MAX_LINE_OFFSET_M : SAME_GATE_TOLERANCE_M) &&
    Math.abs(getOffsetM(start)) <= MAX_LINE_OFFSET_M
  );
}

/** Returns how far right of the chord the path runs at a fraction of it, per meter of chord. */
function createCurveOffsetFunction(
  { before, after }: CrossingStep,
  chordHeadingDeg: number,
): (fraction: number) => number {
  const deviationsDeg = [before, after].map(({ reportedHeadingDeg }) =>
    wrapAngleDeg(reportedHeadingDeg - chordHeadingDeg),
  );
  if (!deviationsDeg.every((deviationDeg) => Math.abs(deviationDeg) <= MAX_HEADING_DEVIATION_DEG)) return () => 0;
  const [startSlope, endSlope] = deviationsDeg.map((deviationDeg) => deviationDeg * RAD_PER_DEG);
  return (fraction) => computeSplineOffset(fraction, 0, startSlope, endSlope);
}

/**
 * Interpolates with constant acceleration between the two fixes, and never extrapolates. The reported headings bend
 * the path only sideways, which matters in a corner; a wrong one has no effect on a straight.
 */
export function measurePass(line: GateLine, step: CrossingStep): GatePass {
  const { before, after } = step;
  const [beforeAlongM, beforeOffsetM] = [line.getAlongM(before), line.getOffsetM(before)];
  const [chordAlongM, chordOffsetM] = [line.getAlongM(after) - beforeAlongM, line.getOffsetM(after) - beforeOffsetM];
  const headingDeg = line.headingDeg + computeHeadingDeg(chordOffsetM, chordAlongM);
  const getCurveOffset = createCurveOffsetFunction(step, headingDeg);
  let fraction = 0;
  for (let count = 0; count <= CURVE_ITERATION_COUNT; count++) {
    fraction = clampValue((chordOffsetM * getCurveOffset(fraction) - beforeAlongM) / chordAlongM, 0, 1);
  }
  const interpolateValue = (from: number, to: number): number => from + fraction * (to - from);
  const speedMps = Math.sqrt(interpolateValue(before.speedMps ** 2, after.speedMps ** 2));
  const timeFraction = (fraction * (before.speedMps + after.speedMps)) / (before.speedMps + speedMps) || 0;
  return {
    before,
    after,
    timeMs: Math.round(before.timeMs + timeFraction * (after.timeMs - before.timeMs)),
    offsetM: beforeOffsetM + fraction * chordOffsetM + chordAlongM * getCurveOffset(fraction),
    headingDeg,
    speedMps,
    totalDistanceM: interpolateValue(before.totalDistanceM, after.totalDistanceM),
    isInGap: after.totalGapMs > before.totalGapMs,
  };
}

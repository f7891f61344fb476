import { computeHeadingDeg, type GeoPoint, type LocalProjection } from '../../telemetry/geodesy';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { FixColumns } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';

/** Below this speed, a change of position is GPS drift. */
export const MIN_MOVING_SPEED_MPS = 2;
/** Long enough for position noise not to dominate a velocity. */
const VELOCITY_BASELINE_S = 0.5;
/** A step longer than the speeds explain, by this factor and this margin, is an error of position or time. */
const JUMP_FACTOR = 1.5;
const JUMP_MARGIN_M = 30;

/** One row of `FixColumns`: an unknown value is NaN. */
export interface TimingFix extends GeoPoint {
  timeMs: number;
  speedKmh: number;
  headingDeg: number;
  accuracyM: number;
}

/** A fix with running totals, so that any two points describe the riding between them. */
export interface TimingPoint extends GeoPoint {
  timeMs: number;
  accuracyM: number;
  reportedHeadingDeg: number;
  /** From the first fix. */
  eastM: number;
  northM: number;
  /** The velocity from the latest positions. NaN for the first point. */
  eastMps: number;
  northMps: number;
  /** The reported speed, else that of the velocity. */
  speedMps: number;
  /** How much the step to this point differs from the distance that the reported speeds give. */
  stepErrorM: number;
  topSpeedMps: number;
  totalDistanceM: number;
  totalStoppedMs: number;
  totalGapMs: number;
  jumpCount: number;
}

export function getTimingFix(fixes: FixColumns, index: number): TimingFix {
  return {
    timeMs: fixes.timeMs[index],
    latitudeDeg: fixes.latitudeDeg[index],
    longitudeDeg: fixes.longitudeDeg[index],
    speedKmh: fixes.speedKmh[index],
    headingDeg: fixes.headingDeg[index],
    accuracyM: fixes.accuracyM[index],
  };
}

export function buildTimingPoint(
  fix: TimingFix,
  previous: TimingPoint | null,
  projection: LocalProjection,
): TimingPoint {
  const point: TimingPoint = {
    timeMs: fix.timeMs,
    latitudeDeg: fix.latitudeDeg,
    longitudeDeg: fix.longitudeDeg,
    accuracyM: fix.accuracyM,
    reportedHeadingDeg: fix.headingDeg,
    eastM: projection.getEastM(fix.longitudeDeg),
    northM: projection.getNorthM(fix.latitudeDeg),
    eastMps: NaN,
    northMps: NaN,
    speedMps: fix.speedKmh / KMH_PER_MPS,
    stepErrorM: 0,
    topSpeedMps: 0,
    totalDistanceM: 0,
    totalStoppedMs: 0,
    totalGapMs: 0,
    jumpCount: 0,
  };
  if (previous !== null) applyStep(previous, point);
  return point;
}

/** `stepScale` converts the step from `previous` to a velocity. */
function updateVelocity(previous: TimingPoint, point: TimingPoint, intervalS: number, stepScale: number): void {
  point.eastMps = (point.eastM - previous.eastM) * stepScale;
  point.northMps = (point.northM - previous.northM) * stepScale;
  if (intervalS >= VELOCITY_BASELINE_S || Number.isNaN(previous.eastMps)) return;
  const previousWeight = 1 - intervalS / VELOCITY_BASELINE_S;
  point.eastMps += previousWeight * (previous.eastMps - point.eastMps);
  point.northMps += previousWeight * (previous.northMps - point.northMps);
}

function applyStep(previous: TimingPoint, point: TimingPoint): void {
  const intervalMs = point.timeMs - previous.timeMs;
  const intervalS = intervalMs / 1000;
  const stepM = computeSeparationM(previous, point);
  if (Number.isNaN(previous.speedMps)) previous.speedMps = stepM / intervalS;
  const isGap = intervalMs > MAX_FIX_GAP_MS;
  const explainedM = Math.max(previous.speedMps, point.speedMps || 0) * intervalS;
  const isJump = !isGap && stepM > JUMP_FACTOR * explainedM + JUMP_MARGIN_M;
  const riddenFraction = isJump ? (explainedM + JUMP_MARGIN_M * intervalS) / stepM : 1;
  updateVelocity(previous, point, intervalS, Math.min(1, riddenFraction) / intervalS);
  const hasSpeed = !Number.isNaN(point.speedMps);
  if (!hasSpeed) point.speedMps = Math.hypot(point.eastMps, point.northMps);
  const meanSpeedMps = (previous.speedMps + point.speedMps) / 2;
  const isStopped = meanSpeedMps < MIN_MOVING_SPEED_MPS;
  if (hasSpeed && !isGap) point.stepErrorM = Math.abs(stepM - meanSpeedMps * intervalS);
  point.topSpeedMps = Math.max(previous.topSpeedMps, Math.min(previous.speedMps, point.speedMps));
  point.totalDistanceM = previous.totalDistanceM + (isStopped ? 0 : meanSpeedMps * intervalS);
  point.totalStoppedMs = previous.totalStoppedMs + (isStopped ? intervalMs : 0);
  point.totalGapMs = previous.totalGapMs + (isGap ? intervalMs : 0);
  point.jumpCount = previous.jumpCount + (isJump ? 1 : 0);
}

/** From the positions, because a reported heading can be absent or wrong. NaN at a standstill. */
export function getTravelHeadingDeg({ eastMps, northMps, speedMps }: TimingPoint): number {
  return speedMps < MIN_MOVING_SPEED_MPS ? NaN : computeHeadingDeg(eastMps, northMps);
}

/** True when neither a gap nor a jump lies between the two points. */
export function isContinuous(from: TimingPoint, to: TimingPoint): boolean {
  return to.totalGapMs === from.totalGapMs && to.jumpCount === from.jumpCount;
}

type PlanarPoint = Pick<TimingPoint, 'eastM' | 'northM'>;

export function computeSeparationM(from: PlanarPoint, to: PlanarPoint): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return Math.sqrt(eastM * eastM + northM * northM);
}

import { computeHeadingDeg, type GeoPoint, type LocalProjection } from '../../telemetry/geodesy';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { FixColumns } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS, RAD_PER_DEG } from '../../telemetry/units';

/** Below this speed, a change of position is GPS drift. */
export const MIN_MOVING_SPEED_MPS = 2;
/** Long enough for position noise not to dominate a velocity. */
const VELOCITY_BASELINE_S = 0.5;
/** A step that is this much longer than the speeds explain is a jump: an error of the time, or an outlier. */
const JUMP_MARGIN_M = 100;
/** A step is a shift when its residual exceeds both this distance and this multiple of the mean residual. */
const MIN_SHIFT = { distanceM: 16, meanResidualFactor: 4 } as const;
/** A shift that is not reversed in this time is permanent. In an estimated trajectory, a step is a correction. */
const MAX_SHIFT_DURATION_MS = { measured: 25_000, estimated: 3000 } as const;
const RESIDUAL_TIME_CONSTANT_S = 30;
const MAX_CORNERING_MPS2 = 12;
/** Convert a mean step residual and a stated accuracy to a standard deviation per axis. */
const SCATTER_FACTORS = { residual: 0.5, accuracy: 0.7 } as const;

/** Between a good and a poor phone's. Estimation about halves it. */
const MIN_POOR_SCATTER_M = { measured: 4, estimated: 2.2 } as const;
/** From this scatter, neither the positions nor the speeds show which route a lap took. */
export const MIN_ERRATIC_SCATTER_M = 10;

/** One row of `FixColumns`: an unknown value is NaN. */
export interface TimingFix extends GeoPoint {
  timeMs: number;
  speedKmh: number;
  headingDeg: number;
  accuracyM: number;
  /** Only an estimated trajectory has it. */
  positionSigmaM?: number;
  /** Of a live fix, from the filter's calibration. A stated accuracy is often smaller. */
  calibratedSigmaM?: number;
  isInterpolated?: boolean;
}

export type PlanarPoint = Record<'eastM' | 'northM', number>;

/** A fix with running totals, so that any two points describe the riding between them. */
export interface TimingPoint extends GeoPoint {
  timeMs: number;
  /** As the receiver states it. NaN in an estimated trajectory. */
  accuracyM: number;
  reportedHeadingDeg: number;
  /** From the first fix. */
  eastM: number;
  northM: number;
  /** The velocity from the latest positions. NaN for the first point, and after a gap or a shift. */
  eastMps: number;
  northMps: number;
  /** The reported speed, else that of the velocity. */
  speedMps: number;
  /** How much the step to this point differs from the distance that the reported speeds give. */
  stepErrorM: number;
  /** The recent mean of how far a step ends from the position that the velocities predict. */
  meanResidualM: number;
  /** The standard deviation of the position, per axis. */
  scatterM: number;
  /** True when the position cannot distinguish the pit lane from the racing line. */
  isScattered: boolean;
  /** A point on a spline across a dropout can time a pass, but is no evidence of a route or a shift. */
  isInterpolated: boolean;
  /** A sudden position offset that has not been reversed yet. That of a poor receiver is not distinct from its noise. */
  shift: (PlanarPoint & { timeMs: number; isDistinct: boolean }) | null;
  topSpeedMps: number;
  totalDistanceM: number;
  totalStoppedMs: number;
  totalGapMs: number;
  jumpCount: number;
  /** Counts the start and the reversal of each shift. */
  shiftCount: number;
}

export type TimingColumns = FixColumns & { positionSigmaM?: ArrayLike<number> };

export function getTimingFix(fixes: TimingColumns, index: number): TimingFix {
  return {
    timeMs: fixes.timeMs[index],
    latitudeDeg: fixes.latitudeDeg[index],
    longitudeDeg: fixes.longitudeDeg[index],
    speedKmh: fixes.speedKmh[index],
    headingDeg: fixes.headingDeg[index],
    accuracyM: fixes.accuracyM[index],
    positionSigmaM: fixes.positionSigmaM?.[index],
  };
}

export function buildTimingPoint(
  fix: TimingFix,
  previous: TimingPoint | null,
  projection: LocalProjection,
): TimingPoint {
  const origin = fix.positionSigmaM ? 'estimated' : 'measured';
  const point: TimingPoint = {
    timeMs: fix.timeMs,
    latitudeDeg: fix.latitudeDeg,
    longitudeDeg: fix.longitudeDeg,
    accuracyM: origin === 'measured' ? fix.accuracyM : NaN,
    reportedHeadingDeg: fix.headingDeg,
    eastM: projection.getEastM(fix.longitudeDeg),
    northM: projection.getNorthM(fix.latitudeDeg),
    eastMps: NaN,
    northMps: NaN,
    speedMps: fix.speedKmh / KMH_PER_MPS,
    stepErrorM: 0,
    meanResidualM: fix.accuracyM || 0,
    scatterM: 0,
    isScattered: false,
    isInterpolated: fix.isInterpolated === true,
    shift: null,
    topSpeedMps: 0,
    totalDistanceM: 0,
    totalStoppedMs: 0,
    totalGapMs: 0,
    jumpCount: 0,
    shiftCount: 0,
  };
  const maxShiftMs = MAX_SHIFT_DURATION_MS[origin];
  if (previous?.shift && fix.timeMs - previous.shift.timeMs <= maxShiftMs) point.shift = previous.shift;
  if (previous !== null) applyStep(previous, point);
  point.scatterM =
    (fix.positionSigmaM ?? NaN) ||
    Math.max(
      SCATTER_FACTORS.residual * point.meanResidualM,
      SCATTER_FACTORS.accuracy * fix.accuracyM || 0,
      fix.calibratedSigmaM ?? 0,
    );
  point.isScattered = point.scatterM >= MIN_POOR_SCATTER_M[origin];
  return point;
}

function updateVelocity(previous: TimingPoint, point: TimingPoint, intervalS: number): void {
  point.eastMps = (point.eastM - previous.eastM) / intervalS;
  point.northMps = (point.northM - previous.northM) / intervalS;
  if (intervalS >= VELOCITY_BASELINE_S || Number.isNaN(previous.eastMps)) return;
  const previousWeight = 1 - intervalS / VELOCITY_BASELINE_S;
  point.eastMps += previousWeight * (previous.eastMps - point.eastMps);
  point.northMps += previousWeight * (previous.northMps - point.northMps);
}

/** The length of the step minus the reported velocities' mean. NaN without speeds and headings. */
function computeReportedResidualM(previous: TimingPoint, point: TimingPoint, intervalS: number): number {
  const [previousM, previousRad] = [(previous.speedMps * intervalS) / 2, previous.reportedHeadingDeg * RAD_PER_DEG];
  const [currentM, currentRad] = [(point.speedMps * intervalS) / 2, point.reportedHeadingDeg * RAD_PER_DEG];
  const eastM = point.eastM - previous.eastM - previousM * Math.sin(previousRad) - currentM * Math.sin(currentRad);
  const northM = point.northM - previous.northM - previousM * Math.cos(previousRad) - currentM * Math.cos(currentRad);
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** Returns true for a step that neither the previous velocity nor the reported ones explain. */
function updateShift(previous: TimingPoint, point: TimingPoint, intervalS: number, isInterrupted: boolean): boolean {
  point.meanResidualM = previous.meanResidualM;
  point.shiftCount = previous.shiftCount;
  if (isInterrupted || Number.isNaN(previous.eastMps)) return false;
  const eastM = point.eastM - previous.eastM - previous.eastMps * intervalS;
  const northM = point.northM - previous.northM - previous.northMps * intervalS;
  const thresholdM = Math.max(MIN_SHIFT.distanceM, MIN_SHIFT.meanResidualFactor * previous.meanResidualM);
  let residualM = Math.sqrt(eastM * eastM + northM * northM);
  if (residualM > 1) {
    const reportedM = computeReportedResidualM(previous, point, intervalS);
    residualM = Number.isNaN(reportedM)
      ? Math.max(0, residualM - MAX_CORNERING_MPS2 * intervalS ** 2)
      : Math.min(residualM, reportedM);
  }
  point.meanResidualM +=
    ((Math.min(residualM, thresholdM) - previous.meanResidualM) * intervalS) / RESIDUAL_TIME_CONSTANT_S;
  if (residualM <= thresholdM) return false;
  const isDistinct = thresholdM === MIN_SHIFT.distanceM;
  const isReversal = point.shift !== null && point.shift.eastM * eastM + point.shift.northM * northM < 0;
  if (isReversal || point.shift === null) point.shiftCount++;
  point.shift = isReversal ? null : { eastM, northM, timeMs: point.timeMs, isDistinct };
  return true;
}

function applyStep(previous: TimingPoint, point: TimingPoint): void {
  const intervalMs = point.timeMs - previous.timeMs;
  const intervalS = intervalMs / 1000;
  const stepM = computeSeparationM(previous, point);
  if (Number.isNaN(previous.speedMps)) previous.speedMps = stepM / intervalS;
  const isGap = intervalMs > MAX_FIX_GAP_MS;
  const explainedM = Math.max(previous.speedMps, point.speedMps || 0) * intervalS;
  const isJump = !isGap && stepM > explainedM + JUMP_MARGIN_M;
  const isShift =
    updateShift(previous, point, intervalS, isGap || isJump || previous.isInterpolated || point.isInterpolated) ||
    isJump;
  if (!isShift && !isGap) updateVelocity(previous, point, intervalS);
  const hasSpeed = !Number.isNaN(point.speedMps);
  if (!hasSpeed)
    point.speedMps = isShift ? previous.speedMps : Math.hypot(point.eastMps, point.northMps) || stepM / intervalS;
  const meanSpeedMps = (previous.speedMps + point.speedMps) / 2;
  const isStopped = meanSpeedMps < MIN_MOVING_SPEED_MPS;
  if (hasSpeed && !isGap) point.stepErrorM = Math.abs(stepM - meanSpeedMps * intervalS);
  point.topSpeedMps = Math.max(previous.topSpeedMps, Math.min(previous.speedMps, point.speedMps));
  point.totalDistanceM = previous.totalDistanceM + (isStopped ? 0 : meanSpeedMps * intervalS);
  point.totalStoppedMs = previous.totalStoppedMs + (isStopped ? intervalMs : 0);
  point.totalGapMs = previous.totalGapMs + (isGap ? intervalMs : 0);
  point.jumpCount = previous.jumpCount + (isJump ? 1 : 0);
}

/** From the positions if possible, because a reported heading can be absent or wrong. NaN at a standstill. */
export function getTravelHeadingDeg({ eastMps, northMps, speedMps, reportedHeadingDeg }: TimingPoint): number {
  if (speedMps < MIN_MOVING_SPEED_MPS) return NaN;
  return Number.isNaN(eastMps) ? reportedHeadingDeg : computeHeadingDeg(eastMps, northMps);
}

/** True when neither a gap nor a jump lies between the two points. */
export function isContinuous(from: TimingPoint, to: TimingPoint): boolean {
  return to.totalGapMs === from.totalGapMs && to.jumpCount === from.jumpCount;
}

/** The first point of each `spacingM` of riding. */
export function decimatePoints(points: readonly TimingPoint[], spacingM: number): TimingPoint[] {
  const getBinIndex = (index: number): number => Math.floor(points[index]?.totalDistanceM / spacingM);
  return points.filter((_, index) => getBinIndex(index) !== getBinIndex(index - 1));
}

export function computeBearingDeg(from: PlanarPoint, to: PlanarPoint): number {
  return computeHeadingDeg(to.eastM - from.eastM, to.northM - from.northM);
}

export function computeSeparationM(from: PlanarPoint, to: PlanarPoint): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return Math.sqrt(eastM * eastM + northM * northM);
}

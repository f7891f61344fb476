import { computeHeadingDeg, createLocalProjection, type GeoPoint, type LocalProjection } from '../../telemetry/geodesy';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { KMH_PER_MPS } from '../../telemetry/units';

/** Below this speed, a change of position is GPS drift. */
export const MIN_MOVING_SPEED_MPS = 2;
/** Long enough for position noise not to turn the heading. */
const HEADING_BASELINE_M = 5;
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
export interface TrackPoint extends GeoPoint {
  timeMs: number;
  accuracyM: number;
  reportedHeadingDeg: number;
  /** From the first fix. */
  eastM: number;
  northM: number;
  speedMps: number;
  /** From the positions of the last few meters. NaN at a standstill and just after one. */
  headingDeg: number;
  topSpeedMps: number;
  totalDistanceM: number;
  totalStoppedMs: number;
  totalGapMs: number;
  jumpCount: number;
}

/** Returns a function that must be given one recording's fixes in order. */
export function createTrackPointBuilder(): (fix: TimingFix) => TrackPoint {
  let projection: LocalProjection | undefined;
  let previous: TrackPoint | undefined;
  let headingOrigin: TrackPoint | undefined;

  function updateHeading(point: TrackPoint, previousHeadingDeg: number): void {
    headingOrigin ??= point;
    const eastM = point.eastM - headingOrigin.eastM;
    const northM = point.northM - headingOrigin.northM;
    if (point.speedMps < MIN_MOVING_SPEED_MPS) {
      headingOrigin = point;
    } else if (eastM * eastM + northM * northM < HEADING_BASELINE_M * HEADING_BASELINE_M) {
      point.headingDeg = previousHeadingDeg;
    } else {
      point.headingDeg = computeHeadingDeg(eastM, northM);
      headingOrigin = point;
    }
  }

  return (fix) => {
    projection ??= createLocalProjection(fix);
    const point: TrackPoint = {
      timeMs: fix.timeMs,
      latitudeDeg: fix.latitudeDeg,
      longitudeDeg: fix.longitudeDeg,
      accuracyM: fix.accuracyM,
      reportedHeadingDeg: fix.headingDeg,
      eastM: projection.getEastM(fix.longitudeDeg),
      northM: projection.getNorthM(fix.latitudeDeg),
      speedMps: fix.speedKmh / KMH_PER_MPS,
      headingDeg: NaN,
      topSpeedMps: 0,
      totalDistanceM: 0,
      totalStoppedMs: 0,
      totalGapMs: 0,
      jumpCount: 0,
    };
    if (previous !== undefined) accumulateTotals(previous, point);
    updateHeading(point, previous?.headingDeg ?? NaN);
    previous = point;
    return point;
  };
}

function accumulateTotals(previous: TrackPoint, point: TrackPoint): void {
  const intervalMs = point.timeMs - previous.timeMs;
  const intervalS = intervalMs / 1000;
  const stepM = computeSeparationM(previous, point);
  if (Number.isNaN(previous.speedMps)) previous.speedMps = stepM / intervalS;
  const isGap = intervalMs > MAX_FIX_GAP_MS;
  const explainedM = Math.max(previous.speedMps, point.speedMps || 0) * intervalS;
  const isJump = !isGap && stepM > JUMP_FACTOR * explainedM + JUMP_MARGIN_M;
  if (Number.isNaN(point.speedMps))
    point.speedMps = Math.min(stepM, explainedM + JUMP_MARGIN_M * intervalS) / intervalS;
  const meanSpeedMps = (previous.speedMps + point.speedMps) / 2;
  const isStopped = meanSpeedMps < MIN_MOVING_SPEED_MPS;
  point.topSpeedMps = Math.max(previous.topSpeedMps, Math.min(previous.speedMps, point.speedMps));
  point.totalDistanceM = previous.totalDistanceM + (isStopped ? 0 : meanSpeedMps * intervalS);
  point.totalStoppedMs = previous.totalStoppedMs + (isStopped ? intervalMs : 0);
  point.totalGapMs = previous.totalGapMs + (isGap ? intervalMs : 0);
  point.jumpCount = previous.jumpCount + (isJump ? 1 : 0);
}

type PlanarPoint = Pick<TrackPoint, 'eastM' | 'northM'>;

export function computeSeparationM(from: PlanarPoint, to: PlanarPoint): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return Math.sqrt(eastM * eastM + northM * northM);
}

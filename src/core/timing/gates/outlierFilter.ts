import { createLocalProjection, type LocalProjection } from '../../telemetry/geodesy';
import { KMH_PER_MPS } from '../../telemetry/units';
import { buildTimingPoint, type TimingFix, type TimingPoint } from './timingPoint';

const MAX_ACCELERATION_MPS2 = 20;
/** Cornering and a change of acceleration make a step differ from its mean speed's distance by this much. */
const MAX_STEP_ERROR_MPS2 = 2;
const POSITION_MARGIN_M = 5;
const SPEED_MARGIN_MPS = 5;

/** True when a vehicle at `previous` cannot have reached `point`'s position or speed. */
function isImplausible(previous: TimingPoint, point: TimingPoint): boolean {
  const intervalS = (point.timeMs - previous.timeMs) / 1000;
  const maxSpeedChangeMps = MAX_ACCELERATION_MPS2 * intervalS;
  const eastErrorM = point.eastM - previous.eastM - previous.eastMps * intervalS;
  const northErrorM = point.northM - previous.northM - previous.northMps * intervalS;
  // The velocity is half a second old at `previous`.
  const maxErrorM = POSITION_MARGIN_M + (maxSpeedChangeMps * (intervalS + 1)) / 2;
  return (
    eastErrorM * eastErrorM + northErrorM * northErrorM > maxErrorM * maxErrorM ||
    point.stepErrorM > POSITION_MARGIN_M + MAX_STEP_ERROR_MPS2 * intervalS * intervalS ||
    Math.abs(point.speedMps - previous.speedMps) > SPEED_MARGIN_MPS + maxSpeedChangeMps
  );
}

/** A receiver without a new solution repeats its last position with a new time. */
function isStale(previous: TimingPoint, { latitudeDeg, longitudeDeg, speedKmh }: TimingFix): boolean {
  if (latitudeDeg !== previous.latitudeDeg || longitudeDeg !== previous.longitudeDeg) return false;
  return (Number.isNaN(speedKmh) ? previous.speedMps : speedKmh / KMH_PER_MPS) > SPEED_MARGIN_MPS;
}

/**
 * Returns a function that takes one recording's fixes in order, and passes on their points, without stale fixes and
 * outliers. An implausible fix is buffered until the next one, which shows whether it was an outlier or a persistent change.
 */
export function createOutlierFilter(pushPoint: (point: TimingPoint) => void): (fix: TimingFix) => void {
  let projection: LocalProjection | undefined;
  let previous: TimingPoint | null = null;
  let pendingPoint: TimingPoint | null = null;

  function acceptPoint(point: TimingPoint): void {
    previous = point;
    pendingPoint = null;
    pushPoint(point);
  }

  return function pushFix(fix) {
    if (previous !== null && isStale(previous, fix)) return;
    projection ??= createLocalProjection(fix);
    const point = buildTimingPoint(fix, previous, projection);
    // In a tight corner, the longer step across a dropped fix can itself resemble a shift.
    const isPendingNeeded = pendingPoint !== null && point.shiftCount > pendingPoint.shiftCount;
    if (previous === null || !(isPendingNeeded || isImplausible(previous, point))) {
      acceptPoint(point);
    } else if (pendingPoint === null) {
      pendingPoint = point;
    } else {
      acceptPoint(pendingPoint);
      pushFix(fix);
    }
  };
}

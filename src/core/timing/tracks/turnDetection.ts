import { clampValue } from '../../runtime/clampValue';
import { computeHeadingDeg, wrapAngleDeg } from '../../telemetry/geodesy';
import { RAD_PER_DEG } from '../../telemetry/units';
import { getPlacementAtDistance, wrapDistanceM, type LapPath } from '../paths/lapPath';
import type { SavedTurn } from './track';

/** The smoothing length grows with the track, from a kart track's to a Grand Prix track's. */
const SMOOTHING = { lengthFraction: 1 / 180, minM: 5, maxM: 20 } as const;
/** A bend whose radius is more than this many smoothing lengths is a straight. */
const MAX_RADIUS_FACTOR = 25;
const MIN_TURN_DEG = 25;
/** A bend is two turns when its curvature falls below this fraction of the peaks on both sides. */
const MAX_VALLEY_FRACTION = 0.3;
/** The fraction of a bend's angle, at each end, that its arc excludes. */
const ARC_TAIL_FRACTION = 0.05;

/** Consecutive points that turn the same way. It can continue past the line. */
interface Bend {
  startIndex: number;
  direction: SavedTurn['direction'];
  /** The magnitude of the heading change at each point. */
  anglesDeg: number[];
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The heading change at each point, positive to the right, under a triangular window that wraps around a loop. */
function computeAnglesDeg({ eastM, northM, isClosed }: LapPath, halfWindowCount: number): Float64Array {
  const count = eastM.length - 1;
  const headingsDeg = new Float64Array(count).map((_, index) =>
    computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]),
  );
  const anglesDeg = new Float64Array(count);
  for (let index = isClosed ? 0 : 1; index < count; index++) {
    const angleDeg = wrapAngleDeg(headingsDeg[index] - headingsDeg[(index + count - 1) % count]);
    for (let offset = 1 - halfWindowCount; offset < halfWindowCount; offset++) {
      const weight = (halfWindowCount - Math.abs(offset)) / (halfWindowCount * halfWindowCount);
      // Point 0 of an open path stays straight, which separates its last bend from its first.
      if (isClosed || (index + offset > 0 && index + offset < count))
        anglesDeg[(index + offset + count) % count] += weight * angleDeg;
    }
  }
  return anglesDeg;
}

function findBends(anglesDeg: Float64Array, minAngleDeg: number): Bend[] {
  const count = anglesDeg.length;
  const getSide = (index: number): number =>
    Math.abs(anglesDeg[index % count]) < minAngleDeg ? 0 : Math.sign(anglesDeg[index % count]);
  const bends: Bend[] = [];
  for (let startIndex = 0; startIndex < count; startIndex++) {
    const side = getSide(startIndex);
    if (side === 0 || side === getSide(startIndex + count - 1)) continue;
    const bend: Bend = { startIndex, direction: side > 0 ? 'right' : 'left', anglesDeg: [] };
    for (let index = startIndex; getSide(index) === side; index++) bend.anglesDeg.push(side * anglesDeg[index % count]);
    bends.push(bend);
  }
  return bends;
}

/** Splits at the deepest valley of curvature that leaves a turn on each side, and then each side likewise. */
function splitBend(bend: Bend): Bend[] {
  const { anglesDeg } = bend;
  const totalDeg = sumValues(anglesDeg);
  const laterPeaksDeg = [...anglesDeg];
  for (let index = anglesDeg.length - 2; index >= 0; index--)
    laterPeaksDeg[index] = Math.max(anglesDeg[index], laterPeaksDeg[index + 1]);
  let [splitIndex, minFraction, earlierPeakDeg, turnedDeg] = [-1, MAX_VALLEY_FRACTION, 0, 0];
  anglesDeg.forEach((angleDeg, index) => {
    const fraction = angleDeg / Math.min(earlierPeakDeg, laterPeaksDeg[index]);
    if (fraction < minFraction && Math.min(turnedDeg, totalDeg - turnedDeg) >= MIN_TURN_DEG)
      [splitIndex, minFraction] = [index, fraction];
    earlierPeakDeg = Math.max(earlierPeakDeg, angleDeg);
    turnedDeg += angleDeg;
  });
  if (splitIndex < 0) return totalDeg >= MIN_TURN_DEG ? [bend] : [];
  return [
    { ...bend, anglesDeg: anglesDeg.slice(0, splitIndex) },
    { ...bend, startIndex: bend.startIndex + splitIndex, anglesDeg: anglesDeg.slice(splitIndex) },
  ].flatMap(splitBend);
}

function measureBend(path: LapPath, stepM: number, { startIndex, direction, anglesDeg }: Bend): SavedTurn {
  const [startM, apexM, endM] = [ARC_TAIL_FRACTION, 0.5, 1 - ARC_TAIL_FRACTION].map((angleFraction) => {
    let remainingDeg = angleFraction * sumValues(anglesDeg);
    return stepM * (startIndex + anglesDeg.findIndex((angleDeg) => (remainingDeg -= angleDeg) <= 0));
  });
  const apex = getPlacementAtDistance(path, wrapDistanceM(path, apexM));
  return { number: null, name: '', direction, apex, entryM: apexM - startM, exitM: endM - apexM };
}

/** `path` has equal steps. The turns follow from its shape alone, so they do not depend on the rider's pace. */
export function detectTurns(path: LapPath): SavedTurn[] {
  const stepM = path.lengthM / (path.eastM.length - 1);
  const smoothingM = clampValue(SMOOTHING.lengthFraction * path.lengthM, SMOOTHING.minM, SMOOTHING.maxM);
  const anglesDeg = computeAnglesDeg(path, clampValue(Math.round((2 * smoothingM) / stepM), 1, path.eastM.length >> 1));
  const bends = findBends(anglesDeg, stepM / (MAX_RADIUS_FACTOR * smoothingM) / RAD_PER_DEG).flatMap(splitBend);
  if (bends.length === 0 && path.isClosed) {
    // A circle has no straight to separate turns, so the whole lap is one.
    const direction = sumValues([...anglesDeg]) > 0 ? 'right' : 'left';
    bends.push({ startIndex: 0, direction, anglesDeg: [...anglesDeg].map(Math.abs) });
  }
  return bends.map((bend) => measureBend(path, stepM, bend));
}

import type { CourseLine } from '../graphics/courseProjection';
import { clampValue } from '../runtime/clampValue';
import { computeHeadingDeg, wrapAngleDeg } from '../telemetry/geodesy';
import { RAD_PER_DEG } from '../telemetry/units';
import { wrapCornerShape, type CornerShape } from './corners';
import type { Course } from './course';

/** The smoothing length grows with the track, from a kart track's to a Grand Prix track's. */
const SMOOTHING = { lengthFraction: 1 / 180, minM: 5, maxM: 20 } as const;
/** A bend whose radius is more than this many smoothing lengths is a straight. */
const MAX_RADIUS_FACTOR = 25;
const MIN_TURN_DEG = 25;
/** A bend is two corners when its curvature falls below this fraction of the peaks on both sides. */
const MAX_VALLEY_FRACTION = 0.3;
/** The fraction of a bend's angle, at each end, that its arc leaves out. */
const ARC_TAIL_FRACTION = 0.05;

/** Consecutive points that turn the same way. It can continue past the line. */
interface Bend {
  startIndex: number;
  direction: CornerShape['direction'];
  /** The magnitude of the heading change at each point. */
  turnsDeg: number[];
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The heading change at each point, positive to the right, under a triangular window that wraps around the loop. */
function computeTurnsDeg({ eastM, northM }: CourseLine, halfWindowCount: number): Float64Array {
  const count = eastM.length - 1;
  const headingsDeg = new Float64Array(count).map((_, index) =>
    computeHeadingDeg(eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]),
  );
  const turnsDeg = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const turnDeg = wrapAngleDeg(headingsDeg[index] - headingsDeg[(index + count - 1) % count]);
    for (let offset = 1 - halfWindowCount; offset < halfWindowCount; offset++) {
      const weight = (halfWindowCount - Math.abs(offset)) / (halfWindowCount * halfWindowCount);
      turnsDeg[(index + offset + count) % count] += weight * turnDeg;
    }
  }
  return turnsDeg;
}

function findBends(turnsDeg: Float64Array, minTurnDeg: number): Bend[] {
  const count = turnsDeg.length;
  const getSide = (index: number): number =>
    Math.abs(turnsDeg[index % count]) < minTurnDeg ? 0 : Math.sign(turnsDeg[index % count]);
  const bends: Bend[] = [];
  for (let startIndex = 0; startIndex < count; startIndex++) {
    const side = getSide(startIndex);
    if (side === 0 || side === getSide(startIndex + count - 1)) continue;
    const bend: Bend = { startIndex, direction: side > 0 ? 'right' : 'left', turnsDeg: [] };
    for (let index = startIndex; getSide(index) === side; index++) bend.turnsDeg.push(side * turnsDeg[index % count]);
    bends.push(bend);
  }
  return bends;
}

/** Splits at the deepest valley of curvature that leaves a corner on each side, and then each side likewise. */
function splitBend(bend: Bend): Bend[] {
  const { turnsDeg } = bend;
  const totalDeg = sumValues(turnsDeg);
  const laterPeaksDeg = [...turnsDeg];
  for (let index = turnsDeg.length - 2; index >= 0; index--)
    laterPeaksDeg[index] = Math.max(turnsDeg[index], laterPeaksDeg[index + 1]);
  let [splitIndex, minFraction, earlierPeakDeg, turnedDeg] = [-1, MAX_VALLEY_FRACTION, 0, 0];
  turnsDeg.forEach((turnDeg, index) => {
    const fraction = turnDeg / Math.min(earlierPeakDeg, laterPeaksDeg[index]);
    if (fraction < minFraction && Math.min(turnedDeg, totalDeg - turnedDeg) >= MIN_TURN_DEG)
      [splitIndex, minFraction] = [index, fraction];
    earlierPeakDeg = Math.max(earlierPeakDeg, turnDeg);
    turnedDeg += turnDeg;
  });
  if (splitIndex < 0) return totalDeg >= MIN_TURN_DEG ? [bend] : [];
  return [
    { ...bend, turnsDeg: turnsDeg.slice(0, splitIndex) },
    { ...bend, startIndex: bend.startIndex + splitIndex, turnsDeg: turnsDeg.slice(splitIndex) },
  ].flatMap(splitBend);
}

function measureBend({ startIndex, direction, turnsDeg }: Bend): CornerShape {
  const findIndexAt = (angleFraction: number): number => {
    let remainingDeg = angleFraction * sumValues(turnsDeg);
    return startIndex + turnsDeg.findIndex((turnDeg) => (remainingDeg -= turnDeg) <= 0);
  };
  return {
    direction,
    apexIndex: findIndexAt(0.5),
    arc: { startIndex: findIndexAt(ARC_TAIL_FRACTION), endIndex: findIndexAt(1 - ARC_TAIL_FRACTION) },
  };
}

/** The corners follow from the line's shape alone, so they do not depend on the rider's pace. */
export function detectCorners(line: CourseLine, { path, stepM, stepCount }: Course): CornerShape[] {
  const smoothingM = clampValue(SMOOTHING.lengthFraction * path.lengthM, SMOOTHING.minM, SMOOTHING.maxM);
  const turnsDeg = computeTurnsDeg(line, Math.round((2 * smoothingM) / stepM));
  const corners = findBends(turnsDeg, stepM / (MAX_RADIUS_FACTOR * smoothingM) / RAD_PER_DEG)
    .flatMap(splitBend)
    .map((bend) => wrapCornerShape(measureBend(bend), stepCount));
  if (corners.length > 0) return corners;
  // A circle has no straight to separate corners, so the whole lap is one.
  const direction = turnsDeg.reduce((sum, turnDeg) => sum + turnDeg) > 0 ? 'right' : 'left';
  return [{ direction, apexIndex: stepCount >> 1, arc: { startIndex: 0, endIndex: stepCount } }];
}

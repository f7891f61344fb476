import { RAD_PER_DEG } from '../telemetry/units';
import type { Size } from './displayList';
import { findExtent, sliceRange, type PointRange } from './pointRange';

/** Leaves room for the turn numbers. */
const MARGIN = { x: 32, y: 22 } as const;
const ROTATION_STEP_DEG = 15;
/** North stays up unless a rotation enlarges the course by more than this factor. */
const MIN_ROTATION_GAIN = 1.15;

export interface Point {
  x: number;
  y: number;
}

/** A closed line, by course point. */
export type CourseLine = Record<'eastM' | 'northM', Float64Array>;

/** The course in pixels, scaled so that `range` fills the view. */
export interface ProjectedCourse {
  x: Float64Array;
  y: Float64Array;
  range: PointRange;
}

/** Returns meters to the right and meters down, after a clockwise rotation. */
function rotateLine({ eastM, northM }: CourseLine, rotationDeg: number): Float64Array[] {
  const [sine, cosine] = [Math.sin(rotationDeg * RAD_PER_DEG), Math.cos(rotationDeg * RAD_PER_DEG)];
  return [
    eastM.map((pointM, index) => pointM * cosine + northM[index] * sine),
    eastM.map((pointM, index) => pointM * sine - northM[index] * cosine),
  ];
}

function computeFittingScale(axesM: Float64Array[], { width, height }: Size): number {
  const [across, down] = axesM.map((axisM) => findExtent([axisM]));
  return Math.min(width / (across.maxValue - across.minValue), height / (down.maxValue - down.minValue));
}

/** The rotation at which the whole line is largest in a view whose width is `aspectRatio` times its height. */
export function findBestRotationDeg(line: CourseLine, aspectRatio: number): number {
  const computeScale = (rotationDeg: number): number =>
    computeFittingScale(rotateLine(line, rotationDeg), { width: aspectRatio, height: 1 });
  let [bestRotationDeg, maxScale] = [0, MIN_ROTATION_GAIN * computeScale(0)];
  for (let rotationDeg = -90; rotationDeg < 90; rotationDeg += ROTATION_STEP_DEG) {
    const scale = computeScale(rotationDeg);
    if (scale > maxScale) [bestRotationDeg, maxScale] = [rotationDeg, scale];
  }
  return bestRotationDeg;
}

export function projectCourse(
  line: CourseLine,
  range: PointRange,
  { width, height }: Size,
  rotationDeg = 0,
): ProjectedCourse {
  const axesM = rotateLine(line, rotationDeg);
  const shownAxesM = axesM.map((axisM) => sliceRange(axisM, range));
  const pixelsPerMeter = Math.max(
    0,
    computeFittingScale(shownAxesM, { width: width - 2 * MARGIN.x, height: height - 2 * MARGIN.y }),
  );
  const [x, y] = [width, height].map((length, axis) => {
    const { minValue, maxValue } = findExtent([shownAxesM[axis]]);
    return axesM[axis].map((pointM) => length / 2 + (pointM - (minValue + maxValue) / 2) * pixelsPerMeter);
  });
  return { x, y, range };
}

export function findNearestIndex({ x, y, range }: ProjectedCourse, point: Point): number {
  let [nearestIndex, minSquaredDistance] = [range.startIndex, Infinity];
  for (let index = range.startIndex; index <= range.endIndex; index++) {
    const squaredDistance = (x[index] - point.x) ** 2 + (y[index] - point.y) ** 2;
    if (squaredDistance < minSquaredDistance) [nearestIndex, minSquaredDistance] = [index, squaredDistance];
  }
  return nearestIndex;
}

import type { PlanarLine } from '../timing/paths/lapPath';
import type { Size } from './displayList';
import { fitMap, type MapTransform } from './fitMap';
import { sliceRange, type PointRange } from './pointRange';

/** Reserves space for the turn numbers. */
const MARGIN = { x: 32, y: 22 } as const;
/** Gives a track one rotation for every view. */
const DEFAULT_ASPECT_RATIO = 1.4;
const ROTATION_STEP_DEG = 15;
/** North stays up unless a rotation enlarges the line by more than this factor. */
const MIN_ROTATION_GAIN = 1.15;

export interface Point {
  x: number;
  y: number;
}

/** The line in pixels, scaled so that `range` fills the view. */
export interface ProjectedLine {
  x: Float64Array;
  y: Float64Array;
  range: PointRange;
  transform: MapTransform;
}

/** The rotation at which the whole line is largest in a view whose width is `aspectRatio` times its height. */
export function findBestRotationDeg(line: PlanarLine, aspectRatio = DEFAULT_ASPECT_RATIO): number {
  const computeScale = (rotationDeg: number): number =>
    fitMap(line, { x: 0, y: 0, width: aspectRatio, height: 1 }, rotationDeg).pixelsPerMeter;
  let [bestRotationDeg, maxScale] = [0, MIN_ROTATION_GAIN * computeScale(0)];
  for (let rotationDeg = -90; rotationDeg < 90; rotationDeg += ROTATION_STEP_DEG) {
    const scale = computeScale(rotationDeg);
    if (scale > maxScale) [bestRotationDeg, maxScale] = [rotationDeg, scale];
  }
  return bestRotationDeg;
}

export function projectLine(
  line: PlanarLine,
  range: PointRange,
  { width, height }: Size,
  rotationDeg = 0,
  margin: Point = MARGIN,
): ProjectedLine {
  const { eastM, northM } = line;
  const transform = fitMap(
    { eastM: sliceRange(eastM, range), northM: sliceRange(northM, range) },
    { ...margin, width: width - 2 * margin.x, height: height - 2 * margin.y },
    rotationDeg,
  );
  const [x, y] = [transform.getX, transform.getY].map((getCoordinate) =>
    eastM.map((pointEastM, index) => getCoordinate(pointEastM, northM[index])),
  );
  return { x, y, range, transform };
}

export function findNearestIndex({ x, y, range }: ProjectedLine, point: Point): number {
  let [nearestIndex, minSquaredDistance] = [range.startIndex, Infinity];
  for (let index = range.startIndex; index <= range.endIndex; index++) {
    const squaredDistance = (x[index] - point.x) ** 2 + (y[index] - point.y) ** 2;
    if (squaredDistance < minSquaredDistance) [nearestIndex, minSquaredDistance] = [index, squaredDistance];
  }
  return nearestIndex;
}

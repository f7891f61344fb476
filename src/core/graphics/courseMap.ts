import type { Color, DisplayList, DrawCommand, Size } from './displayList';
import { buildOutlinedText, estimateTextWidth } from './outlinedText';
import { PALETTE } from './palette';
import { interpolateAtIndex, isInRange, sliceRange, type PointRange } from './pointRange';
import { fitMapProjection } from './trackMap';

const MARGIN = 24;
const LABEL_OFFSET = 14;
const LABEL_FONT_SIZE = 15;
const LABEL_DIRECTION_COUNT = 12;
/** A label keeps clear of this many points of the course. */
const OBSTACLE_COUNT = 200;
const CROSS_LINE_HALF_LENGTH = 9;
const MARKER_RADIUS = 6;

export interface Stroke {
  color: Color;
  strokeWidth: number;
}

const INACTIVE_STROKE: Stroke = { color: PALETTE.rule, strokeWidth: 2 };

interface Point {
  x: number;
  y: number;
}

/** Something at a fractional point index of the course. */
export interface CourseMark {
  index: number;
  color: Color;
}

/** The course in pixels, scaled so that `range` fills the view. */
export interface ProjectedCourse {
  x: Float64Array;
  y: Float64Array;
  range: PointRange;
}

export interface CourseMap {
  /** Consecutive points with the same object are drawn as one line. Null is a point without a value. */
  getStroke: (index: number) => Stroke | null;
  labels: readonly (CourseMark & { text: string })[];
  /** Lines across the track. */
  crossLines: readonly CourseMark[];
}

export function projectCourse(
  { latitudeDeg, longitudeDeg }: Record<'latitudeDeg' | 'longitudeDeg', Float64Array>,
  range: PointRange,
  { width, height }: Size,
): ProjectedCourse {
  const { getX, getY } = fitMapProjection(
    { latitudeDeg: sliceRange(latitudeDeg, range), longitudeDeg: sliceRange(longitudeDeg, range) },
    { x: MARGIN, y: MARGIN, width: Math.max(1, width - 2 * MARGIN), height: Math.max(1, height - 2 * MARGIN) },
  );
  return { x: longitudeDeg.map(getX), y: latitudeDeg.map(getY), range };
}

export function findNearestIndex({ x, y, range }: ProjectedCourse, point: Point): number {
  let [nearestIndex, minSquaredDistance] = [range.startIndex, Infinity];
  for (let index = range.startIndex; index <= range.endIndex; index++) {
    const squaredDistance = (x[index] - point.x) ** 2 + (y[index] - point.y) ** 2;
    if (squaredDistance < minSquaredDistance) [nearestIndex, minSquaredDistance] = [index, squaredDistance];
  }
  return nearestIndex;
}

/** Wider strokes are painted last, so that a narrow one never cuts into their ends. */
function buildStrokes({ x, y, range }: ProjectedCourse, { getStroke }: CourseMap): DrawCommand[] {
  const lines: (Stroke & { kind: 'polyline'; points: number[] })[] = [];
  let previousStroke: Stroke | undefined;
  for (let index = 0; index < x.length - 1; index++) {
    const isInRange = index >= range.startIndex && index < range.endIndex;
    const stroke = (isInRange ? getStroke(index) : null) ?? INACTIVE_STROKE;
    if (stroke !== previousStroke) lines.push({ kind: 'polyline', points: [x[index], y[index]], ...stroke });
    lines[lines.length - 1].points.push(x[index + 1], y[index + 1]);
    previousStroke = stroke;
  }
  return lines.sort((first, second) => first.strokeWidth - second.strokeWidth);
}

function buildCrossLine({ x, y }: ProjectedCourse, { index, color }: CourseMark): DrawCommand[] {
  const fromIndex = Math.min(Math.floor(index), x.length - 2);
  const [stepX, stepY] = [x[fromIndex + 1] - x[fromIndex], y[fromIndex + 1] - y[fromIndex]];
  const scale = CROSS_LINE_HALF_LENGTH / Math.hypot(stepX, stepY);
  const [centerX, centerY] = [interpolateAtIndex(x, index), interpolateAtIndex(y, index)];
  const points = [centerX - stepY * scale, centerY + stepX * scale, centerX + stepY * scale, centerY - stepX * scale];
  return [
    { kind: 'polyline', points, color: PALETTE.background, strokeWidth: 6 },
    { kind: 'polyline', points, color, strokeWidth: 3 },
  ];
}

/** The center, beside `anchor`, at which a label that reaches `reach` further to each side is clearest of the obstacles. */
function findLabelCenter(anchor: Point, reach: number, obstacles: readonly Point[]): Point {
  let [bestCenter, maxClearance] = [anchor, -1];
  for (let direction = 0; direction < LABEL_DIRECTION_COUNT; direction++) {
    const angleRad = (2 * Math.PI * direction) / LABEL_DIRECTION_COUNT;
    const x = anchor.x + (LABEL_OFFSET + reach) * Math.cos(angleRad);
    const y = anchor.y + LABEL_OFFSET * Math.sin(angleRad);
    let clearance = Infinity;
    for (const obstacle of obstacles)
      clearance = Math.min(clearance, Math.max(0, Math.abs(obstacle.x - x) - reach) ** 2 + (obstacle.y - y) ** 2);
    if (clearance > maxClearance) [bestCenter, maxClearance] = [{ x, y }, clearance];
  }
  return bestCenter;
}

function buildLabels(course: ProjectedCourse, labels: CourseMap['labels']): DrawCommand[] {
  const { startIndex, endIndex } = course.range;
  const getPoint = (index: number): Point => ({ x: course.x[Math.round(index)], y: course.y[Math.round(index)] });
  const obstacles = Array.from({ length: OBSTACLE_COUNT }, (_, step) =>
    getPoint(startIndex + ((endIndex - startIndex) * step) / OBSTACLE_COUNT),
  );
  return labels.flatMap(({ index, text, color }) => {
    const reach = estimateTextWidth(text.slice(1), LABEL_FONT_SIZE) / 2;
    const { x, y } = findLabelCenter(getPoint(index), reach, obstacles);
    const radius = LABEL_FONT_SIZE / 3;
    obstacles.push(
      { x: x - reach - radius, y },
      { x: x + reach + radius, y },
      { x, y: y - radius },
      { x, y: y + radius },
    );
    return buildOutlinedText({ text, x, y: y + radius, fontSize: LABEL_FONT_SIZE, align: 'center', color });
  });
}

export function buildCourseMap(course: ProjectedCourse, map: CourseMap): DisplayList {
  const isShown = ({ index }: CourseMark): boolean => isInRange(index, course.range);
  return [
    ...buildStrokes(course, map),
    ...map.crossLines.filter(isShown).flatMap((mark) => buildCrossLine(course, mark)),
    ...buildLabels(course, map.labels.filter(isShown)),
  ];
}

/** Each marker is smaller than the one before it, so that all stay visible at one position. */
export function buildPositionMarkers({ x, y }: ProjectedCourse, marks: readonly CourseMark[]): DisplayList {
  return marks.flatMap(({ index, color }, order): DrawCommand[] => {
    const center = { kind: 'circle', x: interpolateAtIndex(x, index), y: interpolateAtIndex(y, index) } as const;
    const radius = MARKER_RADIUS + 3.5 * (marks.length - 1 - order);
    return [
      { ...center, radius: radius + 0.5, color: PALETTE.background },
      { ...center, radius: radius - 1, color },
    ];
  });
}

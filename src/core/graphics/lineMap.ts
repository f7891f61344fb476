import type { Point, ProjectedLine } from './lineProjection';
import type { Color, DisplayList, DrawCommand } from './displayList';
import { PALETTE } from './palette';
import { interpolateAtIndex, isIndexInRange } from './pointRange';
import { estimateTextWidth } from './textWidth';

const LABEL_OFFSET = 14;
const LABEL_FONT_SIZE = 15;
const LABEL_DIRECTION_COUNT = 12;
/** A label avoids this many points of the line. */
const OBSTACLE_COUNT = 200;
const MARKER_RADIUS = 6;

/** Vertices in pixels, along the direction of travel and across it. */
type TrackSymbol = readonly (readonly [along: number, across: number])[];
const CROSS_LINE: TrackSymbol = [
  [0, -8],
  [0, 8],
];
const DIRECTION_ARROW: TrackSymbol = [
  [7, -5],
  [13, 0],
  [7, 5],
];

export interface Stroke {
  color: Color;
  strokeWidth: number;
}

const INACTIVE_STROKE: Stroke = { color: PALETTE.rule, strokeWidth: 2 };

/** A mark at a fractional point index of the line. */
export interface LineMark {
  index: number;
  color: Color;
}

export interface LineMap {
  /** Consecutive points with the same object are drawn as one line. Null is a point without a value. */
  getStroke: (index: number) => Stroke | null;
  labels: readonly (LineMark & { text: string })[];
  /** Lines across the track. */
  crossLines: readonly LineMark[];
}

/** Wider strokes are painted last, so that a narrow one never overlaps their ends. */
function buildStrokes({ x, y, range }: ProjectedLine, { getStroke }: LineMap): DrawCommand[] {
  const lines: (Stroke & { kind: 'polyline'; points: number[] })[] = [];
  let previousStroke: Stroke | undefined;
  for (let index = 0; index < x.length - 1; index++) {
    const stroke = (isIndexInRange(index + 0.5, range) ? getStroke(index) : null) ?? INACTIVE_STROKE;
    if (stroke !== previousStroke) lines.push({ kind: 'polyline', points: [x[index], y[index]], ...stroke });
    lines[lines.length - 1].points.push(x[index + 1], y[index + 1]);
    previousStroke = stroke;
  }
  return lines.sort((first, second) => first.strokeWidth - second.strokeWidth);
}

function buildSymbol({ x, y }: ProjectedLine, { index, color }: LineMark, symbol: TrackSymbol): DrawCommand[] {
  const fromIndex = Math.min(Math.floor(index), x.length - 2);
  const angleRad = Math.atan2(y[fromIndex + 1] - y[fromIndex], x[fromIndex + 1] - x[fromIndex]);
  const points = symbol.flatMap(([along, across]) => [
    interpolateAtIndex(x, index) + along * Math.cos(angleRad) - across * Math.sin(angleRad),
    interpolateAtIndex(y, index) + along * Math.sin(angleRad) + across * Math.cos(angleRad),
  ]);
  return [
    { kind: 'polyline', points, color: PALETTE.background, strokeWidth: 5 },
    { kind: 'polyline', points, color, strokeWidth: 2.5 },
  ];
}

/** The center, beside `anchor`, at which a label that extends `halfWidth` further to each side is furthest from the obstacles. */
function findLabelCenter(anchor: Point, halfWidth: number, obstacles: readonly Point[]): Point {
  let [bestCenter, maxClearance] = [anchor, -1];
  for (let direction = 0; direction < LABEL_DIRECTION_COUNT; direction++) {
    const angleRad = (2 * Math.PI * direction) / LABEL_DIRECTION_COUNT;
    const x = anchor.x + (LABEL_OFFSET + halfWidth) * Math.cos(angleRad);
    const y = anchor.y + LABEL_OFFSET * Math.sin(angleRad);
    let clearance = Infinity;
    for (const obstacle of obstacles)
      clearance = Math.min(clearance, Math.max(0, Math.abs(obstacle.x - x) - halfWidth) ** 2 + (obstacle.y - y) ** 2);
    if (clearance > maxClearance) [bestCenter, maxClearance] = [{ x, y }, clearance];
  }
  return bestCenter;
}

function buildLabels(line: ProjectedLine, labels: LineMap['labels']): DrawCommand[] {
  const { startIndex, endIndex } = line.range;
  const getPoint = (index: number): Point => ({ x: line.x[Math.round(index)], y: line.y[Math.round(index)] });
  const obstacles = Array.from({ length: OBSTACLE_COUNT }, (_, step) =>
    getPoint(startIndex + ((endIndex - startIndex) * step) / OBSTACLE_COUNT),
  );
  return labels.flatMap(({ index, text, color }) => {
    const halfWidth = estimateTextWidth(text.slice(1), LABEL_FONT_SIZE) / 2;
    const { x, y } = findLabelCenter(getPoint(index), halfWidth, obstacles);
    const radius = LABEL_FONT_SIZE / 3;
    obstacles.push(
      { x: x - halfWidth - radius, y },
      { x: x + halfWidth + radius, y },
      { x, y: y - radius },
      { x, y: y + radius },
    );
    const label = { kind: 'text', text, x, y: y + radius, fontSize: LABEL_FONT_SIZE, align: 'center', color } as const;
    // The dark outline keeps it legible where it lies on the track.
    return [{ ...label, color: PALETTE.background, strokeWidth: 3 }, label];
  });
}

export function buildLineMap(line: ProjectedLine, map: LineMap): DisplayList {
  const isShown = ({ index }: LineMark): boolean => isIndexInRange(index, line.range);
  return [
    ...buildStrokes(line, map),
    ...map.crossLines.filter(isShown).flatMap((mark) => buildSymbol(line, mark, CROSS_LINE)),
    ...buildSymbol(line, { index: line.range.endIndex, color: PALETTE.text }, DIRECTION_ARROW),
    ...buildLabels(line, map.labels.filter(isShown)),
  ];
}

/** Each marker is smaller than the one before it, so that all stay visible at one position. */
export function buildPositionMarkers({ x, y }: ProjectedLine, marks: readonly LineMark[]): DisplayList {
  return marks.flatMap(({ index, color }, order): DrawCommand[] => {
    const center = { kind: 'circle', x: interpolateAtIndex(x, index), y: interpolateAtIndex(y, index) } as const;
    const radius = MARKER_RADIUS + 3.5 * (marks.length - 1 - order);
    return [
      { ...center, radius: radius + 0.5, color: PALETTE.background },
      { ...center, radius: radius - 1, color },
    ];
  });
}

import { clampValue } from '../runtime/clampValue';
import type { Color, DisplayList, DrawCommand, Size } from './displayList';
import { estimateTextWidth } from './textWidth';
import { PALETTE } from './palette';
import { clampToRange, interpolateAtIndex, isIndexInRange, type PointRange } from './pointRange';

/** The strip above the lanes, which holds the turn numbers. */
export const CHART_AXIS_HEIGHT = 22;

const LEFT_PADDING = 5;
/** The strip right of the lanes, which holds their scales. */
const SCALE_WIDTH = 30;
const LANE_PADDING = 6;
const LINE_WIDTH = 1.75;
const CURSOR_RADIUS = 3.5;
const TURN_FONT_SIZE = 14;
const TICK_FONT_SIZE = 12;
const TICK_SPACING = { min: 14, max: 28, heightFraction: 0.25 } as const;
/** Appended to a color. */
const AREA_ALPHA = '70';

export interface ChartLane {
  /** Painted in order. NaN is a gap. */
  lines: readonly { values: Float64Array; color: Color }[];
  minValue: number;
  maxValue: number;
  /** The lane's share of the height. */
  weight: number;
  /** Fills the area between each line and zero. */
  areaColors?: { positive: Color; negative: Color };
}

/** Lanes above one another, with distance as their shared horizontal axis. */
export interface DistanceChart {
  range: PointRange;
  lanes: readonly ChartLane[];
  turns: readonly { label: string; arc: PointRange; apexIndex: number }[];
}

interface LaneLayout {
  lane: ChartLane;
  top: number;
  height: number;
  getY: (value: number) => number;
}

function computeX({ startIndex, endIndex }: PointRange, width: number, index: number): number {
  return LEFT_PADDING + ((index - startIndex) / (endIndex - startIndex)) * (width - LEFT_PADDING - SCALE_WIDTH);
}

/** The fractional point index under `x`, within the chart's range. */
export function findChartIndex(range: PointRange, width: number, x: number): number {
  const fraction = (x - LEFT_PADDING) / (width - LEFT_PADDING - SCALE_WIDTH);
  return clampToRange(range.startIndex + fraction * (range.endIndex - range.startIndex), range);
}

function layOutLanes(lanes: readonly ChartLane[], size: Size): LaneLayout[] {
  const heightPerWeight = (size.height - CHART_AXIS_HEIGHT) / lanes.reduce((sum, { weight }) => sum + weight, 0);
  let nextTop = CHART_AXIS_HEIGHT;
  return lanes.map((lane) => {
    const [top, height] = [nextTop, lane.weight * heightPerWeight];
    nextTop += height;
    const pixelsPerUnit = (height - 2 * LANE_PADDING) / (lane.maxValue - lane.minValue);
    return { lane, top, height, getY: (value) => top + LANE_PADDING + (lane.maxValue - value) * pixelsPerUnit };
  });
}

function buildTurnBands({ range, turns }: DistanceChart, { width, height }: Size): DrawCommand[] {
  const bands: DrawCommand[] = [];
  const labels: DrawCommand[] = [];
  let previousLabelEndX = -Infinity;
  for (const { label, arc, apexIndex } of turns) {
    const [left, right] = [arc.startIndex, arc.endIndex].map((index) =>
      computeX(range, width, clampToRange(index, range)),
    );
    if (right - left > 1)
      bands.push({ kind: 'rect', x: left, y: 0, width: right - left - 1, height, color: PALETTE.surface });
    const x = computeX(range, width, apexIndex);
    const halfWidth = estimateTextWidth(label, TURN_FONT_SIZE) / 2;
    if (!isIndexInRange(apexIndex, range) || x - halfWidth < previousLabelEndX + 4) continue;
    previousLabelEndX = x + halfWidth;
    const y = CHART_AXIS_HEIGHT - 6;
    labels.push({ kind: 'text', text: label, x, y, fontSize: TURN_FONT_SIZE, align: 'center', color: PALETTE.text });
  }
  return [...bands, ...labels];
}

/** Multiples of 1, 2 or 5 times a power of ten, which divide the range into at most `maxIntervalCount` intervals. */
export function listTicks(
  { minValue, maxValue }: Pick<ChartLane, 'minValue' | 'maxValue'>,
  maxIntervalCount: number,
): number[] {
  const minStep = (maxValue - minValue) / Math.max(1, maxIntervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.ceil(minValue / step);
  const tickCount = Math.floor(maxValue / step) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_, index) => Number(((firstMultiple + index) * step).toPrecision(6)));
}

function buildGrid(layout: LaneLayout, width: number): DrawCommand[] {
  const plotWidth = width - SCALE_WIDTH;
  const spacing = clampValue(TICK_SPACING.heightFraction * layout.height, TICK_SPACING.min, TICK_SPACING.max);
  const ticks = listTicks(layout.lane, (layout.height - 2 * LANE_PADDING) / spacing).flatMap((tick): DrawCommand[] => {
    const y = layout.getY(tick);
    const text = tick >= 1000 ? `${tick / 1000}k` : String(tick).replace('-', '−');
    const color = PALETTE.secondaryText;
    return [
      { kind: 'rect', x: 0, y: y - 0.5, width: plotWidth, height: 1, color: PALETTE.rule + AREA_ALPHA },
      { kind: 'text', text, x: plotWidth + 4, y: y + 4, fontSize: TICK_FONT_SIZE, align: 'left', color },
    ];
  });
  return [{ kind: 'rect', x: 0, y: layout.top, width, height: 1, color: PALETTE.rule }, ...ticks];
}

/** Returns the alternating x and y coordinates of each run of values between gaps. */
function traceRuns(values: Float64Array, range: PointRange, width: number, { getY }: LaneLayout): number[][] {
  const runs: number[][] = [];
  for (let index = range.startIndex; index <= range.endIndex; index++) {
    if (Number.isNaN(values[index])) continue;
    if (index === range.startIndex || Number.isNaN(values[index - 1])) runs.push([]);
    runs[runs.length - 1].push(computeX(range, width, index), getY(values[index]));
  }
  return runs;
}

function buildAreas(run: number[], { lane: { areaColors }, getY }: LaneLayout): DrawCommand[] {
  if (areaColors === undefined) return [];
  const zeroY = getY(0);
  const outline = [run[0], zeroY, ...run, run[run.length - 2], zeroY];
  const buildArea = (color: Color, clampY: (y: number, limitY: number) => number): DrawCommand => ({
    kind: 'polyline',
    points: outline.map((coordinate, index) => (index % 2 === 0 ? coordinate : clampY(coordinate, zeroY))),
    color: color + AREA_ALPHA,
  });
  return [buildArea(areaColors.positive, Math.min), buildArea(areaColors.negative, Math.max)];
}

export function buildDistanceChart(chart: DistanceChart, size: Size): DisplayList {
  const laneCommands = layOutLanes(chart.lanes, size).flatMap((layout) => [
    ...buildGrid(layout, size.width),
    ...layout.lane.lines.flatMap(({ values, color }) =>
      traceRuns(values, chart.range, size.width, layout).flatMap((points): DrawCommand[] => [
        ...buildAreas(points, layout),
        { kind: 'polyline', points, color, strokeWidth: LINE_WIDTH },
      ]),
    ),
  ]);
  return [...buildTurnBands(chart, size), ...laneCommands];
}

/** Reads two values of each line, whatever the length of the lap. */
export function buildChartCursor({ range, lanes }: DistanceChart, size: Size, cursorIndex: number): DisplayList {
  const x = computeX(range, size.width, cursorIndex);
  const dots = layOutLanes(lanes, size).flatMap(({ lane, getY }) =>
    lane.lines.flatMap(({ values, color }): DrawCommand[] => {
      const y = getY(interpolateAtIndex(values, cursorIndex));
      return Number.isNaN(y) ? [] : [{ kind: 'circle', x, y, radius: CURSOR_RADIUS, color }];
    }),
  );
  return [
    { kind: 'rect', x: x - 0.75, y: CHART_AXIS_HEIGHT, width: 1.5, height: size.height, color: PALETTE.text },
    ...dots,
  ];
}

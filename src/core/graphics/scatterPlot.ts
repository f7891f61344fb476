import { listTicks } from './distanceChart';
import type { Color, DisplayList, DrawCommand, Size } from './displayList';
import { PALETTE } from './palette';
import { estimateTextWidth } from './textWidth';

const FONT_SIZE = 14;
const PADDING = 10;
const AXIS_HEIGHT = 24;
const MIN_TICK_SPACING = { x: 40, y: 28 } as const;

interface PlotAxis {
  minValue: number;
  maxValue: number;
  /** An empty text omits the tick. */
  formatTick: (value: number) => string;
}

export interface PlotSeries {
  /** A point with NaN on either axis is omitted. */
  xValues: ArrayLike<number>;
  yValues: ArrayLike<number>;
  color: Color;
  radius: number;
  /** Joins the points with a line. */
  strokeWidth?: number;
}

export interface ScatterPlot {
  xAxis: PlotAxis;
  yAxis: PlotAxis;
  /** Painted in order. */
  series: readonly PlotSeries[];
}

export function buildScatterPlot({ xAxis, yAxis, series }: ScatterPlot, { width, height }: Size): DisplayList {
  const measureLabels = ({ formatTick }: PlotAxis, values: number[]): number =>
    Math.max(0, ...values.map((value) => estimateTextWidth(formatTick(value), FONT_SIZE)));
  const plotHeight = height - AXIS_HEIGHT - PADDING;
  const yTicks = listTicks(yAxis, plotHeight / MIN_TICK_SPACING.y);
  const left = measureLabels(yAxis, yTicks) + PADDING;
  const plotWidth = width - left - PADDING;
  const getFraction = ({ minValue, maxValue }: PlotAxis, value: number): number =>
    (value - minValue) / (maxValue - minValue);
  const getX = (value: number): number => left + plotWidth * getFraction(xAxis, value);
  const getY = (value: number): number => PADDING + plotHeight * (1 - getFraction(yAxis, value));
  const xSpacing = Math.max(
    MIN_TICK_SPACING.x,
    PADDING + measureLabels(xAxis, listTicks(xAxis, plotWidth / MIN_TICK_SPACING.x)),
  );
  const label = { kind: 'text', fontSize: FONT_SIZE, color: PALETTE.secondaryText } as const;
  return [
    ...yTicks.flatMap((tick): DrawCommand[] => [
      { kind: 'rect', x: left, y: getY(tick) - 0.5, width: plotWidth, height: 1, color: PALETTE.rule },
      { ...label, text: yAxis.formatTick(tick), x: left - 6, y: getY(tick) + 5, align: 'right' },
    ]),
    ...listTicks(xAxis, plotWidth / xSpacing)
      .filter((tick) => xAxis.formatTick(tick) !== '')
      .flatMap((tick): DrawCommand[] => [
        { kind: 'rect', x: getX(tick) - 0.5, y: PADDING, width: 1, height: plotHeight, color: PALETTE.rule },
        { ...label, text: xAxis.formatTick(tick), x: getX(tick), y: height - 6, align: 'center' },
      ]),
    ...series.flatMap(({ xValues, yValues, color, radius, strokeWidth }): DrawCommand[] => {
      const points = Array.from(xValues, (xValue, index) => [getX(xValue), getY(yValues[index])]).filter(
        ([x, y]) => !Number.isNaN(x + y),
      );
      const dots = points.map(([x, y]): DrawCommand => ({ kind: 'circle', x, y, radius, color }));
      return strokeWidth && points.length > 1
        ? [{ kind: 'polyline', points: points.flat(), color, strokeWidth }, ...dots]
        : dots;
    }),
  ];
}

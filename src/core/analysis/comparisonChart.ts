import type { ChartLane, DistanceChart } from '../graphics/distanceChart';
import { PALETTE } from '../graphics/palette';
import { findExtent, interpolateAtIndex, sliceRange } from '../graphics/pointRange';
import type { PlotSeries, ScatterPlot } from '../graphics/scatterPlot';
import { ABSENT_TEXT, formatDelta } from '../telemetry/formatting';
import { convertSpeed, type SpeedUnit } from '../telemetry/units';
import { formatDecimal, formatLeanWithSide } from './analysisText';
import type { ComparedLap, LapComparison, SeriesName } from './lapComparison';

export type LaneName = SeriesName | 'deltaS';

/** In display order. A lane's scale covers at least `minSpan`, so that noise is not magnified into a trace. */
const LANE_SHAPES: Record<LaneName, { weight: number; minSpan: number }> = {
  speedKmh: { weight: 1.6, minSpan: 10 },
  deltaS: { weight: 1, minSpan: 0.3 },
  longitudinalG: { weight: 1, minSpan: 0.5 },
  leanDeg: { weight: 1, minSpan: 20 },
  throttlePct: { weight: 1, minSpan: 20 },
  rpm: { weight: 1, minSpan: 1000 },
};

export const LANE_TEXTS: Record<LaneName, { label: string; formatValue: (value: number) => string }> = {
  speedKmh: { label: 'Speed', formatValue: formatDecimal },
  deltaS: { label: 'Delta', formatValue: (deltaS) => formatDelta(deltaS * 1000) },
  longitudinalG: { label: 'Accel. g', formatValue: (valueG) => formatDecimal(valueG, 2) },
  leanDeg: { label: 'Lean', formatValue: formatLeanWithSide },
  throttlePct: { label: 'Throttle', formatValue: (throttlePct) => `${formatDecimal(throttlePct)} %` },
  rpm: { label: 'RPM', formatValue: formatDecimal },
};

/** Values are in the displayed unit. The delta is a `selectedValues` without `referenceValues`. */
export interface ComparisonLane extends ChartLane {
  name: LaneName;
  selectedValues: Float64Array | undefined;
  referenceValues: Float64Array | undefined;
}

export interface ComparisonChart extends DistanceChart {
  lanes: readonly ComparisonLane[];
}

/** An ECU can report a fixed value for a sensor that it lacks. */
function isLaneShown({ name, lines }: ComparisonLane): boolean {
  if (name === 'speedKmh' || name === 'deltaS') return lines.length > 0;
  const { minValue, maxValue } = findExtent(lines.map(({ values }) => values));
  return minValue < maxValue;
}

/** Has a lane for each series that either lap has, except a constant one. */
export function buildComparisonChart(comparison: LapComparison, speedUnit: SpeedUnit): ComparisonChart {
  const { grid, selected, reference, range, deltaMs } = comparison;

  function getValues(comparedLap: ComparedLap | null, name: LaneName): Float64Array | undefined {
    if (name === 'deltaS') return comparedLap === selected ? deltaMs?.map((pointMs) => pointMs / 1000) : undefined;
    const values = comparedLap?.series[name];
    return name === 'speedKmh' ? values?.map((speedKmh) => convertSpeed(speedKmh, speedUnit)) : values;
  }

  function buildLane(name: LaneName): ComparisonLane {
    const [selectedValues, referenceValues] = [getValues(selected, name), getValues(reference, name)];
    const lines = [
      ...(referenceValues ? [{ values: referenceValues, color: PALETTE.reference }] : []),
      ...(selectedValues ? [{ values: selectedValues, color: PALETTE.text }] : []),
    ];
    const extent = findExtent(lines.map(({ values }) => sliceRange(values, range)));
    const { minValue, maxValue } = extent.minValue <= extent.maxValue ? extent : { minValue: 0, maxValue: 0 };
    const { weight, minSpan } = LANE_SHAPES[name];
    const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
    return {
      name,
      selectedValues,
      referenceValues,
      lines,
      weight,
      minValue: minValue - padding,
      maxValue: maxValue + padding,
      areaColors: name === 'deltaS' ? { positive: PALETTE.slower, negative: PALETTE.faster } : undefined,
    };
  }

  return {
    range,
    lanes: (Object.keys(LANE_SHAPES) as LaneName[]).map(buildLane).filter(isLaneShown),
    turns: grid.turns.map(({ number, arc, apexIndex }) => ({ label: String(number), arc, apexIndex })),
  };
}

/** Longitudinal g against lean, with a dot for each grid point. Null when the selected lap lacks either. */
export function buildGLeanPlot({ selected, reference }: LapComparison): ScatterPlot | null {
  const buildSeries = (comparedLap: ComparedLap | null, color: string): PlotSeries[] => {
    const { leanDeg, longitudinalG } = comparedLap?.series ?? {};
    return leanDeg && longitudinalG ? [{ xValues: leanDeg, yValues: longitudinalG, color, radius: 1.5 }] : [];
  };
  const selectedSeries = buildSeries(selected, PALETTE.text);
  if (selectedSeries.length === 0) return null;
  const series = [...buildSeries(reference, PALETTE.reference), ...selectedSeries];
  const maxLeanDeg = findExtent(series.map(({ xValues }) => Float64Array.from(xValues, Math.abs))).maxValue + 5;
  const { minValue, maxValue } = findExtent(series.map(({ yValues }) => yValues));
  return {
    xAxis: { minValue: -maxLeanDeg, maxValue: maxLeanDeg, formatTick: formatLeanWithSide },
    yAxis: {
      minValue: minValue - 0.1,
      maxValue: maxValue + 0.1,
      formatTick: (valueG) => `${formatDecimal(valueG, 1)} g`,
    },
    series,
  };
}

/** A lane's readout for one lap, at a fractional grid point. */
export function formatLaneValue({ name }: ComparisonLane, values: Float64Array, index: number): string {
  const value = interpolateAtIndex(values, index);
  return Number.isNaN(value) ? ABSENT_TEXT : LANE_TEXTS[name].formatValue(value);
}

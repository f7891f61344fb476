import type { Stroke } from '../graphics/lineMap';
import { PALETTE } from '../graphics/palette';
import { findExtent, sliceRange, type PointRange } from '../graphics/pointRange';
import { clampValue } from '../runtime/clampValue';
import { computeRms } from '../runtime/statistics';
import type { LapComparison } from './lapComparison';

/** The delta's slope is taken over this many grid points on each side, which averages out position noise. */
const SLOPE_HALF_WINDOW_COUNT = 10;
/** The time scale covers at least this loss per meter, so that two equal laps are not colored by their noise. */
const MIN_FULL_SCALE_MS_PER_M = 1;

export type ColoringName = 'time' | 'speed' | 'lean';

/** Width changes with the value too, so that color is not the only signal. */
function buildRamp(colors: readonly string[]): Stroke[] {
  return colors.map((color, level) => ({ color, strokeWidth: 2.5 + level }));
}

/** From the lowest value to the highest. Orange is slower and green is faster, as everywhere; lean is neither. */
const RAMPS: Record<ColoringName, readonly Stroke[]> = {
  time: buildRamp([PALETTE.faster, '#4FB873', '#8A8A8A', '#C98A4E', PALETTE.slower]),
  speed: buildRamp([PALETTE.faster, '#9EF7BC', PALETTE.text, '#FFCC9D', PALETTE.slower]).reverse(),
  lean: buildRamp(['#666666', '#8A8A8A', PALETTE.secondaryText, '#DADADA', PALETTE.text]),
};

export interface MapColoring {
  name: ColoringName;
  ramp: readonly Stroke[];
  /** The values at the ramp's ends: km/h, degrees, or milliseconds lost per meter. */
  minValue: number;
  maxValue: number;
  getStroke: (index: number) => Stroke | null;
}

function computeSlopes(deltaMs: Float64Array, stepM: number): Float64Array {
  return deltaMs.map((_, index) => {
    const fromIndex = Math.max(0, index - SLOPE_HALF_WINDOW_COUNT);
    const toIndex = Math.min(deltaMs.length - 1, index + SLOPE_HALF_WINDOW_COUNT);
    return (deltaMs[toIndex] - deltaMs[fromIndex]) / ((toIndex - fromIndex) * stepM);
  });
}

export function createColoring(name: ColoringName, values: Float64Array, range: PointRange): MapColoring {
  let { minValue, maxValue } = findExtent([sliceRange(values, range)]);
  if (name === 'time') {
    // The root mean square, because one large loss would otherwise leave the rest of the lap gray.
    const visibleValues = sliceRange(values, range);
    const rootMeanSquare = computeRms(visibleValues);
    maxValue = Math.max(MIN_FULL_SCALE_MS_PER_M, 1.5 * rootMeanSquare);
    minValue = -maxValue;
  }
  const ramp = RAMPS[name];
  const getLevel = (value: number): number => Math.floor(((value - minValue) / (maxValue - minValue)) * ramp.length);
  return {
    name,
    ramp,
    minValue,
    maxValue,
    getStroke: (index) => ramp[clampValue(getLevel(values[index]), 0, ramp.length - 1)] ?? null,
  };
}

/** The colorings that the comparison has the data for. Speed is always one. */
export function listMapColorings(comparison: LapComparison): MapColoring[] {
  const { selected, deltaMs, grid, range } = comparison;
  const { speedKmh, leanDeg } = selected.series;
  return [
    ...(deltaMs ? [createColoring('time', computeSlopes(deltaMs, grid.stepM), range)] : []),
    createColoring('speed', speedKmh, range),
    ...(leanDeg ? [createColoring('lean', leanDeg.map(Math.abs), range)] : []),
  ];
}

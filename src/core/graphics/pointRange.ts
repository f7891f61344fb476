import { clampValue } from '../runtime/clampValue';
import { findFloorIndex } from '../telemetry/telemetryLog';

/** A range of a lap that is sampled at equal distances. Both ends are included. */
export interface PointRange {
  startIndex: number;
  endIndex: number;
}

export function clampToRange(index: number, { startIndex, endIndex }: PointRange): number {
  return clampValue(index, startIndex, endIndex);
}

export function isIndexInRange(index: number, { startIndex, endIndex }: PointRange): boolean {
  return index >= startIndex && index <= endIndex;
}

/** A view of `column`, not a copy. */
export function sliceRange(column: Float64Array, { startIndex, endIndex }: PointRange): Float64Array {
  return column.subarray(startIndex, endIndex + 1);
}

/** `index` can be fractional, and must be within the column. */
export function interpolateAtIndex(column: Float64Array, index: number): number {
  const floorIndex = Math.floor(index);
  if (floorIndex === index) return column[index];
  return column[floorIndex] + (index - floorIndex) * (column[floorIndex + 1] - column[floorIndex]);
}

/** The inverse of `interpolateAtIndex`, clamped to the column. */
export function findFractionalIndex(sortedColumn: Float64Array, value: number): number {
  const index = findFloorIndex(sortedColumn, value);
  if (index < 0 || index === sortedColumn.length - 1) return Math.max(0, index);
  return index + (value - sortedColumn[index]) / (sortedColumn[index + 1] - sortedColumn[index]);
}

/** Ignores NaN. Without any value, `minValue` is Infinity and `maxValue` is -Infinity. */
export function findExtent(columns: readonly ArrayLike<number>[]): { minValue: number; maxValue: number } {
  let [minValue, maxValue] = [Infinity, -Infinity];
  for (const column of columns) {
    for (let index = 0; index < column.length; index++) {
      if (column[index] < minValue) minValue = column[index];
      if (column[index] > maxValue) maxValue = column[index];
    }
  }
  return { minValue, maxValue };
}

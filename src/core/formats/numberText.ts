/** A double holds every integer of this many digits. */
const MAX_EXACT_DIGIT_COUNT = 15;
const POWERS_OF_TEN = Array.from({ length: MAX_EXACT_DIGIT_COUNT + 1 }, (_, exponent) => Number(`1e${exponent}`));
const PLUS = 43;
const MINUS = 45;
const DOT = 46;
const DIGIT_ZERO = 48;

function parseFiniteNumber(text: string): number {
  const value = Number(text);
  return Number.isFinite(value) && (value !== 0 || text.includes('0')) ? value : NaN;
}

/** Like `Number`, at several times its speed for a plain decimal. Blank text and an infinite value give NaN. */
export function parseDecimal(text: string): number {
  const { length } = text;
  if (length === 0) return NaN;
  let mantissa = 0;
  let digitCount = length;
  let decimalCount = -1;
  let isNegative = false;
  for (let index = 0; index < length; index++) {
    const code = text.charCodeAt(index);
    if (code >= DIGIT_ZERO && code <= DIGIT_ZERO + 9) {
      mantissa = mantissa * 10 + (code - DIGIT_ZERO);
      continue;
    }
    digitCount--;
    if (code === DOT && decimalCount < 0) decimalCount = length - 1 - index;
    else if (index === 0 && (code === MINUS || code === PLUS)) isNegative = code === MINUS;
    else return parseFiniteNumber(text);
  }
  if (digitCount === 0 || digitCount > MAX_EXACT_DIGIT_COUNT) return parseFiniteNumber(text);
  const value = decimalCount < 0 ? mantissa : mantissa / POWERS_OF_TEN[decimalCount];
  return isNegative ? -value : value;
}

/**
 * Sets each of `values` from the cell at the same index of `cellIndexes`, or to NaN where that is −1. Returns false if
 * any is NaN. It uses no closure or object, so V8 keeps its optimized code between files.
 */
export function parseDecimalCells(
  cells: readonly string[],
  cellIndexes: readonly number[],
  values: Float64Array,
): boolean {
  let sum = 0;
  for (let index = 0; index < cellIndexes.length; index++) {
    const cellIndex = cellIndexes[index];
    sum += values[index] = cellIndex >= 0 && cellIndex < cells.length ? parseDecimal(cells[cellIndex]) : NaN;
  }
  return !Number.isNaN(sum);
}

/** Like `toFixed`, but never a negative zero. */
export function formatFixed(value: number, decimalCount: number): string {
  return roundFixed(value, decimalCount).toFixed(decimalCount);
}

/** Rounds a half away from zero. */
export function roundFixed(value: number, decimalCount: number): number {
  const scale = POWERS_OF_TEN[decimalCount];
  const magnitude = Math.round(Math.abs(value) * scale) / scale;
  return value < 0 ? 0 - magnitude : magnitude;
}

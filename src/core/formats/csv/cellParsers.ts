import { parseDecimal } from '../numberText';
import { parseClockTimeMs, parseDateTime, parseIsoTimeMs } from '../timeParsers';

const ABSENT_PATTERN = /^(|-|nan|n\/?a|null|none)$/i;
const COMMA_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const COMMA_DECIMAL_PATTERN = /^[+-]?\d*,\d+(e[+-]?\d+)?$/i;
const POINT_DECIMAL_PATTERN = /^[+-]?\d*\.\d+(e[+-]?\d+)?$/i;

type DecimalMark = 'point' | 'comma' | 'both' | 'unknown';

export interface NumberNotation {
  decimalMark: DecimalMark;
  /** Matches the numbers whose value depends on a mark that the column does not show. */
  ambiguousPattern: RegExp | null;
}

export interface TimeNotation {
  msPerUnit: number;
  /** The last cell that was not a number, which a column of dates repeats. */
  previousText: string | null;
  previousMs: number;
}

/** Handles padding, the typographic minus sign, and grouping by spaces or apostrophes. */
function removeTypography(cell: string): string {
  return cell
    .trim()
    .replace('\u2212', '-')
    .replace(/(\d)[\s'’](?=\d{3}\b)/g, '$1');
}

/** Only a number that cannot be a grouped integer, as "4,120" can, shows the mark. */
function findDecimalMarks(cells: readonly string[]): { hasPoint: boolean; hasComma: boolean } {
  const hasMark = (mark: string, decimalPattern: RegExp, groupedPattern: RegExp): boolean =>
    cells.some((cell) => {
      if (!cell.includes(mark)) return false;
      const text = removeTypography(cell);
      return decimalPattern.test(text) && !groupedPattern.test(text);
    });
  return {
    hasPoint: hasMark('.', POINT_DECIMAL_PATTERN, POINT_GROUPED_PATTERN),
    hasComma: hasMark(',', COMMA_DECIMAL_PATTERN, COMMA_GROUPED_PATTERN),
  };
}

/** Returns the text in JavaScript's notation, or null. */
function normalizeNumber(text: string, decimalMark: DecimalMark): string | null {
  if (decimalMark === 'comma') {
    if (POINT_GROUPED_PATTERN.test(text)) return text.replace(/\./g, '').replace(',', '.');
    return text.includes('.') ? null : text.replace(',', '.');
  }
  if (decimalMark === 'both' || !COMMA_GROUPED_PATTERN.test(text)) return text.replace(',', '.');
  return decimalMark === 'point' ? text.replace(/,/g, '') : null;
}

/** Returns NaN for an absent value, and undefined for a cell that is invalid or ambiguous. */
export function parseNumberCell(cell: string, { decimalMark, ambiguousPattern }: NumberNotation): number | undefined {
  if (cell === '') return NaN;
  if (ambiguousPattern?.test(cell.trim())) return undefined;
  if (decimalMark !== 'comma') {
    const value = parseDecimal(cell);
    if (!Number.isNaN(value)) return value;
  }
  const text = removeTypography(cell);
  if (ABSENT_PATTERN.test(text)) return NaN;
  const value = Number(normalizeNumber(text, decimalMark) ?? NaN);
  return Number.isFinite(value) ? value : undefined;
}

/** Returns each column's notation. The columns' first cells determine whether "4,120" is 4120 or 4.12. */
export function findNumberNotations(sampleColumns: readonly string[][]): NumberNotation[] {
  const columnMarks = sampleColumns.map(findDecimalMarks);
  const pointCount = columnMarks.filter(({ hasPoint }) => hasPoint).length;
  const commaCount = columnMarks.filter(({ hasComma }) => hasComma).length;
  const marks: DecimalMark[] = commaCount > 0 ? ['comma', 'both'] : ['unknown', 'point'];
  const decimalMark = marks[Number(pointCount > 0)];
  const groupedPattern = pointCount < commaCount ? POINT_GROUPED_PATTERN : COMMA_GROUPED_PATTERN;
  return columnMarks.map(({ hasPoint, hasComma }) => ({
    decimalMark,
    // A spreadsheet leaves the mark unchanged in a column that it parsed as text.
    ambiguousPattern: decimalMark === 'both' && !hasPoint && !hasComma ? groupedPattern : null,
  }));
}

function parseTimeTextMs(text: string): number {
  const isoTimeMs = parseIsoTimeMs(text);
  const timeMs = Number.isNaN(isoTimeMs) ? parseClockTimeMs(text) : isoTimeMs;
  return Number.isNaN(timeMs) ? (parseDateTime(text)?.epochMs ?? NaN) : timeMs;
}

/** Like `parseNumberCell`, but also reads a date, a date and time, or a clock time, in the column's unit. */
export function parseTimeCell(cell: string, notation: NumberNotation, time: TimeNotation): number | undefined {
  const value = cell.includes(':') || cell === time.previousText ? undefined : parseNumberCell(cell, notation);
  if (value !== undefined) return value;
  const isoTimeMs = parseIsoTimeMs(cell);
  if (!Number.isNaN(isoTimeMs)) return isoTimeMs / time.msPerUnit;
  if (cell !== time.previousText) {
    time.previousText = cell;
    time.previousMs = parseTimeTextMs(cell.trim());
  }
  return Number.isNaN(time.previousMs) ? undefined : time.previousMs / time.msPerUnit;
}

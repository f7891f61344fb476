import { parseClockTimeMs, parseIsoTimeMs } from '../timeText';

const ABSENT_PATTERN = /^(|-|nan|n\/a|null|none)$/i;
const COMMA_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const COMMA_DECIMAL_PATTERN = /^[+-]?\d*,\d+(e[+-]?\d+)?$/i;
const POINT_DECIMAL_PATTERN = /^[+-]?\d*\.\d+(e[+-]?\d+)?$/i;

/** Returns NaN for an absent value, and undefined for a cell that is invalid or ambiguous. */
type CellParser = (cell: string) => number | undefined;

type DecimalMark = 'point' | 'comma' | 'both' | 'unknown';

/** Handles padding, the typographic minus sign, and grouping by spaces or apostrophes. */
function removeTypography(cell: string): string {
  return cell
    .trim()
    .replace('\u2212', '-')
    .replace(/(\d)[\s'’](?=\d{3}\b)/g, '$1');
}

/** Only a number that cannot be a grouped integer, as "4,120" can, shows the mark. */
function findDecimalMarks(paddedCells: readonly string[]): { hasPoint: boolean; hasComma: boolean } {
  const cells = paddedCells.map(removeTypography);
  const hasPoint = cells.some((cell) => POINT_DECIMAL_PATTERN.test(cell) && !POINT_GROUPED_PATTERN.test(cell));
  const hasComma = cells.some((cell) => COMMA_DECIMAL_PATTERN.test(cell) && !COMMA_GROUPED_PATTERN.test(cell));
  return { hasPoint, hasComma };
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

function createNumberParser(decimalMark: DecimalMark): CellParser {
  return (cell) => {
    if (cell === '') return NaN;
    if (decimalMark !== 'comma') {
      const value = Number(cell);
      // Number() reads blank text as 0.
      if (value === 0 ? cell[0] > ' ' : Number.isFinite(value)) return value;
    }
    const text = removeTypography(cell);
    if (ABSENT_PATTERN.test(text)) return NaN;
    const value = Number(normalizeNumber(text, decimalMark) ?? NaN);
    return Number.isFinite(value) ? value : undefined;
  };
}

/** Returns a parser for each column. The columns' first cells decide whether "4,120" is 4120 or 4.12. */
export function createNumberParsers(sampleColumns: readonly string[][]): CellParser[] {
  const columnMarks = sampleColumns.map(findDecimalMarks);
  const pointCount = columnMarks.filter(({ hasPoint }) => hasPoint).length;
  const commaCount = columnMarks.filter(({ hasComma }) => hasComma).length;
  if (commaCount === 0) return columnMarks.map(() => createNumberParser(pointCount > 0 ? 'point' : 'unknown'));
  if (pointCount === 0) return columnMarks.map(() => createNumberParser('comma'));
  // A spreadsheet leaves the mark unchanged in a column that it took for text.
  const parseNumber = createNumberParser('both');
  const ambiguousPattern = pointCount < commaCount ? POINT_GROUPED_PATTERN : COMMA_GROUPED_PATTERN;
  return columnMarks.map(({ hasPoint, hasComma }) =>
    hasPoint || hasComma ? parseNumber : (cell) => (ambiguousPattern.test(cell.trim()) ? undefined : parseNumber(cell)),
  );
}

/** Also reads a date and time, or a clock time, which it returns in the column's unit of `msPerUnit`. */
export function createTimeParser(parseNumber: CellParser, msPerUnit: number): CellParser {
  return (cell) => {
    if (!cell.includes(':')) return parseNumber(cell);
    const isoTimeMs = parseIsoTimeMs(cell.trim());
    const timeMs = Number.isNaN(isoTimeMs) ? parseClockTimeMs(cell.trim()) : isoTimeMs;
    return Number.isNaN(timeMs) ? undefined : timeMs / msPerUnit;
  };
}

import { parseDecimal } from '../numberText';
import { parseClockTimeMs, parseDateTime, parseIsoTimeMs } from '../timeParsers';

const ABSENT_PATTERN = /^(|-|nan|n\/?a|null|none)$/i;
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

function createNumberParser(decimalMark: DecimalMark): CellParser {
  return (cell) => {
    if (cell === '') return NaN;
    if (decimalMark !== 'comma') {
      const value = parseDecimal(cell);
      if (!Number.isNaN(value)) return value;
    }
    const text = removeTypography(cell);
    if (ABSENT_PATTERN.test(text)) return NaN;
    const value = Number(normalizeNumber(text, decimalMark) ?? NaN);
    return Number.isFinite(value) ? value : undefined;
  };
}

/** Returns a parser for each column. The columns' first cells determine whether "4,120" is 4120 or 4.12. */
export function createNumberParsers(sampleColumns: readonly string[][]): CellParser[] {
  const columnMarks = sampleColumns.map(findDecimalMarks);
  const pointCount = columnMarks.filter(({ hasPoint }) => hasPoint).length;
  const commaCount = columnMarks.filter(({ hasComma }) => hasComma).length;
  if (commaCount === 0) return columnMarks.map(() => createNumberParser(pointCount > 0 ? 'point' : 'unknown'));
  if (pointCount === 0) return columnMarks.map(() => createNumberParser('comma'));
  // A spreadsheet leaves the mark unchanged in a column that it parsed as text.
  const parseNumber = createNumberParser('both');
  const ambiguousPattern = pointCount < commaCount ? POINT_GROUPED_PATTERN : COMMA_GROUPED_PATTERN;
  return columnMarks.map(({ hasPoint, hasComma }) =>
    hasPoint || hasComma ? parseNumber : (cell) => (ambiguousPattern.test(cell.trim()) ? undefined : parseNumber(cell)),
  );
}

function parseTimeTextMs(text: string): number {
  const isoTimeMs = parseIsoTimeMs(text);
  const timeMs = Number.isNaN(isoTimeMs) ? parseClockTimeMs(text) : isoTimeMs;
  return Number.isNaN(timeMs) ? (parseDateTime(text)?.epochMs ?? NaN) : timeMs;
}

/** Also reads a date, a date and time, or a clock time, which it returns in the column's unit of `msPerUnit`. */
export function createTimeParser(parseNumber: CellParser, msPerUnit: number): CellParser {
  let [previousText, previousMs] = ['', NaN];
  return (cell) => {
    if (cell !== previousText) {
      const value = cell.includes(':') ? undefined : parseNumber(cell);
      if (value !== undefined) return value;
      const timeMs = parseTimeTextMs(cell.trim());
      if (Number.isNaN(timeMs)) return undefined;
      previousText = cell;
      previousMs = timeMs;
    }
    return previousMs / msPerUnit;
  };
}

import { FormatError, quoteText } from '../formatError';
import { parseDecimalCells } from '../numberText';
import { addMetadataLine, type MetadataEntries } from '../table/metadata';
import { RowBuffer, type ReadLosses } from '../table/rowBuffer';
import { DAMAGED_LINE } from '../textChunker';
import { createNumberParsers, createTimeParser } from './cellParsers';
import { isComment, type CsvColumn, type CsvHeader, type ParseRows } from './csvHeader';

const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?\d+[.,]\d{3}$/;
/** A column with a larger share of invalid cells is in an unsupported notation, and not merely damaged. */
const MAX_INVALID_FRACTION = 0.5;
const REQUIRED_QUANTITIES = ['latitudeDeg', 'longitudeDeg', 'speedKmh'];
const GROUPED_DECIMAL_PATTERN = /^(\d\d?)[.,\s'’](\d{3}[.,]\d+)$/;

export interface CsvTable<Column extends CsvColumn> {
  /** NaN is an empty cell. */
  columns: (Column & { values: Float64Array })[];
  entries: MetadataEntries;
  losses: ReadLosses;
  /** Describes the first cell or row that was skipped. */
  firstError: FormatError | null;
  /** The first text of each time column, which shows its zone. */
  timeTexts: string[];
}

/** Partitions a file's rows, from its first, into metadata and columns of numbers. */
export interface RowCollector<Column extends CsvColumn> {
  parseRows: ParseRows;
  pushRow: (row: string[]) => void;
  getRowCount: () => number;
  /** `lastRow` has no line end. It is dropped when it is shorter than the row before it: the file is truncated. */
  finishTable: (lastRow: string[]) => CsvTable<Column>;
}

/** "# Key: value" and "Key,value" both become "Key: value". MoTeC starts a second pair after an empty cell. */
function formatMetadataLines(row: readonly string[]): string[] {
  const cells = row.map((cell) => cell.trim().replace(GROUPED_DECIMAL_PATTERN, '$1$2'));
  if (isComment(row))
    return [
      cells
        .filter((cell) => cell !== '')
        .join(', ')
        .slice(1),
    ];
  const lines: string[] = [];
  cells.forEach((cell, index) => {
    if (cell === '') return;
    if (lines.length === 0 || (cells[index - 1] === '' && /^[a-z]/i.test(cell))) lines.push(`${cell}:`);
    else lines[lines.length - 1] += ` ${cell}`;
  });
  return lines;
}

export function createRowCollector<Column extends CsvColumn>(
  header: CsvHeader<Column>,
  maxValueCount: number,
): RowCollector<Column> {
  const { names, columns, sampleColumns } = header;
  const numberParsers = createNumberParsers(sampleColumns);
  const readers = columns.map(({ cellIndex, msPerUnit, quantity = '' }, index) => ({
    cellIndex,
    quantity,
    isTime: msPerUnit !== undefined,
    isRequired: index === 0 || REQUIRED_QUANTITIES.includes(quantity),
    parseCell: msPerUnit === undefined ? numberParsers[index] : createTimeParser(numberParsers[index], msPerUnit),
    invalidCount: 0,
    firstError: null as FormatError | null,
  }));
  type CellReader = (typeof readers)[number];
  const [timeReader] = readers;
  /** −1 for a column of clock times, and for one in which a point is not always the decimal mark. */
  const decimalCellIndexes = columns.map(({ cellIndex }, index) =>
    numberParsers[index]('1.234') === 1.234 && !sampleColumns[index][0]?.includes(':') ? cellIndex : -1,
  );
  const buffer = new RowBuffer(columns, maxValueCount);
  const entries: MetadataEntries = new Map();
  let rowCount = 0;
  let lastCellCount = 1;

  function describeCell(row: string[], { cellIndex }: CellReader): string {
    return `${quoteText(names[cellIndex].trim())} in row ${rowCount} is ${quoteText((row[cellIndex] ?? '').trim())}`;
  }

  function readInvalidCell(row: string[], reader: CellReader): number {
    // A second time column only adds the date.
    if (reader.isTime && reader.quantity !== 'lapTimeMs') return NaN;
    const cell = row[reader.cellIndex].trim();
    if (reader.quantity === 'gear' && cell === 'N') return 0;
    if (AMBIGUOUS_NUMBER_PATTERN.test(cell)) {
      const markName = cell.includes(',') ? 'comma' : 'point';
      throw new FormatError('ambiguousNumber', `${describeCell(row, reader)}, whose ${markName} is ambiguous`);
    }
    reader.invalidCount++;
    reader.firstError ??= new FormatError('invalidContent', `${describeCell(row, reader)}, expected a number`);
    buffer.losses.invalidValueCount++;
    return NaN;
  }

  function skipRow(row: string[], hasTime: boolean): void {
    timeReader.invalidCount++;
    timeReader.firstError ??= hasTime
      ? new FormatError('invalidContent', `row ${rowCount} has ${row.length} cells, but the header has ${names.length}`)
      : new FormatError('invalidTimes', `${describeCell(row, timeReader)}, expected a number or an ISO 8601 time`);
    // A spreadsheet's total row is complete, so it does not indicate truncation.
    if (row.length === lastCellCount) buffer.losses.invalidValueCount++;
    else buffer.skipDamagedRow();
  }

  /** False for a blank row, a repeated header and a note. */
  function hasAnyNumber(row: string[]): boolean {
    return readers.some(({ cellIndex }, index) => !Number.isNaN(numberParsers[index](row[cellIndex] ?? '') ?? NaN));
  }

  function hasExtraNumbers(row: string[]): boolean {
    return row.slice(names.length).some((cell) => /^\s*[+-]?\d/.test(cell));
  }

  /** Reads the cells that are not plain decimals. */
  function completeValues(row: string[], values: Float64Array): void {
    for (let index = 1; index < readers.length; index++) {
      if (!Number.isNaN(values[index])) continue;
      const reader = readers[index];
      const cell = row[reader.cellIndex];
      if (cell) values[index] = reader.parseCell(cell) ?? readInvalidCell(row, reader);
    }
  }

  function readDataRow(row: string[]): void {
    const values = buffer.row;
    const isComplete = parseDecimalCells(row, decimalCellIndexes, values);
    if (Number.isNaN(values[0])) values[0] = timeReader.parseCell(row[timeReader.cellIndex] ?? '') ?? NaN;
    if (Number.isNaN(values[0])) {
      if (hasAnyNumber(row)) skipRow(row, false);
      else if (row[0] === DAMAGED_LINE || row[0].includes('\ufffd')) buffer.skipDamagedRow();
      return;
    }
    if (row.length > names.length && hasExtraNumbers(row)) return skipRow(row, true);
    if (!isComplete) completeValues(row, values);
    buffer.commitRow();
    lastCellCount = row.length;
  }

  function pushRow(row: string[]): void {
    const rowIndex = rowCount++;
    if (rowIndex < header.rowIndex || isComment(row))
      for (const line of formatMetadataLines(row)) addMetadataLine(entries, line);
    else if (rowIndex >= header.firstDataRowIndex) readDataRow(row);
  }

  return {
    parseRows: header.parseRows,
    pushRow,
    getRowCount: () => rowCount,
    finishTable(lastRow) {
      if (lastRow.length >= lastCellCount || lastRow[0]?.[0] === '#') pushRow(lastRow);
      else if (/^[\d\0]/.test(lastRow.join(''))) buffer.skipDamagedRow();
      const maxInvalidCount = MAX_INVALID_FRACTION * (buffer.length + buffer.losses.mergedRowCount);
      for (const { isRequired, invalidCount, firstError } of readers) {
        const isSystematic = invalidCount > maxInvalidCount && (invalidCount > 1 || buffer.length === 0);
        if (firstError !== null && isSystematic && (isRequired || readers.length === 2)) throw firstError;
      }
      if (buffer.length === 0) throw new FormatError('noSamples', 'no data rows follow the header');
      return {
        columns: buffer.attachValues(columns),
        entries,
        losses: buffer.losses,
        firstError: readers.find(({ firstError }) => firstError !== null)?.firstError ?? null,
        timeTexts: sampleColumns.flatMap(
          (cells, index) => (readers[index].isTime && cells.find((cell) => /\d/.test(cell))) || [],
        ),
      };
    },
  };
}

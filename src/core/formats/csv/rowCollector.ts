import { FormatError, quoteText } from '../formatError';
import { parseDecimalCells } from '../numberText';
import { addMetadataLine, type MetadataEntries } from '../table/metadata';
import {
  attachValues,
  commitRow,
  createRowBuffer,
  skipDamagedRow,
  type ReadLosses,
  type RowBuffer,
} from '../table/rowBuffer';
import { DAMAGED_LINE } from '../textChunker';
import {
  findNumberNotations,
  parseNumberCell,
  parseTimeCell,
  type NumberNotation,
  type TimeNotation,
} from './cellParsers';
import { isComment, type CsvColumn, type CsvHeader } from './csvHeader';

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

interface CellReader {
  cellIndex: number;
  quantity: string;
  isRequired: boolean;
  notation: NumberNotation;
  time: TimeNotation | null;
  invalidCount: number;
  firstError: FormatError | null;
}

/** Partitions a file's rows, from its first, into metadata and columns of numbers. */
export interface RowCollector<Column extends CsvColumn = CsvColumn> {
  readonly header: CsvHeader<Column>;
  /** The first reads the time. */
  readonly readers: readonly CellReader[];
  /** −1 for a column of clock times, and for one in which a point is not always the decimal mark. */
  readonly decimalCellIndexes: readonly number[];
  readonly buffer: RowBuffer;
  readonly entries: MetadataEntries;
  rowCount: number;
  /** Of the last data row. */
  lastCellCount: number;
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
  const { columns, sampleColumns } = header;
  const notations = findNumberNotations(sampleColumns);
  return {
    header,
    readers: columns.map(({ cellIndex, msPerUnit, quantity = '' }, index) => ({
      cellIndex,
      quantity,
      isRequired: index === 0 || REQUIRED_QUANTITIES.includes(quantity),
      notation: notations[index],
      time: msPerUnit === undefined ? null : { msPerUnit, previousText: null, previousMs: NaN },
      invalidCount: 0,
      firstError: null,
    })),
    decimalCellIndexes: columns.map(({ cellIndex }, index) =>
      parseNumberCell('1.234', notations[index]) === 1.234 && !sampleColumns[index][0]?.includes(':') ? cellIndex : -1,
    ),
    buffer: createRowBuffer(columns, maxValueCount),
    entries: new Map(),
    rowCount: 0,
    lastCellCount: 1,
  };
}

function parseCell(cell: string, { notation, time }: CellReader): number | undefined {
  return time === null ? parseNumberCell(cell, notation) : parseTimeCell(cell, notation, time);
}

function describeCell({ header, rowCount }: RowCollector, row: string[], { cellIndex }: CellReader): string {
  const [name, cell] = [header.names[cellIndex], row[cellIndex] ?? ''].map((text) => quoteText(text.trim()));
  return `${name} in row ${rowCount} is ${cell}`;
}

function readInvalidCell(collector: RowCollector, row: string[], reader: CellReader): number {
  // A second time column only adds the date.
  if (reader.time !== null && reader.quantity !== 'lapTimeMs') return NaN;
  const cell = row[reader.cellIndex].trim();
  if (reader.quantity === 'gear' && cell === 'N') return 0;
  if (AMBIGUOUS_NUMBER_PATTERN.test(cell)) {
    const markName = cell.includes(',') ? 'comma' : 'point';
    throw new FormatError('ambiguousNumber', `${describeCell(collector, row, reader)}, whose ${markName} is ambiguous`);
  }
  reader.invalidCount++;
  reader.firstError ??= new FormatError('invalidContent', `${describeCell(collector, row, reader)}, expected a number`);
  collector.buffer.losses.invalidValueCount++;
  return NaN;
}

function skipRow(collector: RowCollector, row: string[], hasTime: boolean): void {
  const {
    header: { names },
    readers: [timeReader],
    buffer,
    rowCount,
  } = collector;
  timeReader.invalidCount++;
  timeReader.firstError ??= hasTime
    ? new FormatError('invalidContent', `row ${rowCount} has ${row.length} cells, but the header has ${names.length}`)
    : new FormatError(
        'invalidTimes',
        `${describeCell(collector, row, timeReader)}, expected a number or an ISO 8601 time`,
      );
  // A spreadsheet's total row is complete, so it does not indicate truncation.
  if (row.length === collector.lastCellCount) buffer.losses.invalidValueCount++;
  else skipDamagedRow(buffer);
}

/** False for a blank row, a repeated header and a note. */
function hasAnyNumber(row: string[], readers: readonly CellReader[]): boolean {
  return readers.some(
    ({ cellIndex, notation }) => !Number.isNaN(parseNumberCell(row[cellIndex] ?? '', notation) ?? NaN),
  );
}

function hasExtraNumbers(row: string[], cellCount: number): boolean {
  return row.length > cellCount && row.slice(cellCount).some((cell) => /^\s*[+-]?\d/.test(cell));
}

/** Reads the cells that are not plain decimals. */
function completeValues(collector: RowCollector, row: string[], values: Float64Array): void {
  const { readers } = collector;
  for (let index = 1; index < readers.length; index++) {
    if (!Number.isNaN(values[index])) continue;
    const reader = readers[index];
    const cell = row[reader.cellIndex];
    if (cell) values[index] = parseCell(cell, reader) ?? readInvalidCell(collector, row, reader);
  }
}

function readDataRow(collector: RowCollector, row: string[]): void {
  const { readers, buffer } = collector;
  const values = buffer.row;
  const isComplete = parseDecimalCells(row, collector.decimalCellIndexes, values);
  if (Number.isNaN(values[0])) values[0] = parseCell(row[readers[0].cellIndex] ?? '', readers[0]) ?? NaN;
  if (Number.isNaN(values[0])) {
    if (hasAnyNumber(row, readers)) skipRow(collector, row, false);
    else if (row[0] === DAMAGED_LINE || row[0].includes('\ufffd')) skipDamagedRow(buffer);
    return;
  }
  if (hasExtraNumbers(row, collector.header.names.length)) return skipRow(collector, row, true);
  if (!isComplete) completeValues(collector, row, values);
  commitRow(buffer);
  collector.lastCellCount = row.length;
}

export function pushRows(collector: RowCollector, rows: readonly string[][]): void {
  const { header, entries } = collector;
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    const rowIndex = collector.rowCount++;
    if (rowIndex < header.rowIndex || isComment(row))
      for (const line of formatMetadataLines(row)) addMetadataLine(entries, line);
    else if (rowIndex >= header.firstDataRowIndex) readDataRow(collector, row);
  }
}

/** `lastRow` has no line end. It is dropped when it is shorter than the row before it: the file is truncated. */
export function finishRows<Column extends CsvColumn>(
  collector: RowCollector<Column>,
  lastRow: string[],
): CsvTable<Column> {
  const { header, readers, buffer, entries } = collector;
  if (lastRow.length >= collector.lastCellCount || lastRow[0]?.[0] === '#') pushRows(collector, [lastRow]);
  else if (/^[\d\0]/.test(lastRow.join(''))) skipDamagedRow(buffer);
  const maxInvalidCount = MAX_INVALID_FRACTION * (buffer.length + buffer.losses.mergedRowCount);
  for (const { isRequired, invalidCount, firstError } of readers) {
    const isSystematic = invalidCount > maxInvalidCount && (invalidCount > 1 || buffer.length === 0);
    if (firstError !== null && isSystematic && (isRequired || readers.length === 2)) throw firstError;
  }
  if (buffer.length === 0) throw new FormatError('noSamples', 'no data rows follow the header');
  return {
    columns: attachValues(buffer, header.columns),
    entries,
    losses: buffer.losses,
    firstError: readers.find(({ firstError }) => firstError !== null)?.firstError ?? null,
    timeTexts: header.sampleColumns.flatMap(
      (cells, index) => (readers[index].time && cells.find((cell) => /\d/.test(cell))) || [],
    ),
  };
}

import { ColumnBuilder } from '../../telemetry/columnBuilder';
import { FormatError, quoteText } from '../formatError';
import { assertRowCount } from '../limits';
import { addMetadataLine, type MetadataEntries } from '../table/metadata';
import { createNumberParsers, createTimeParser } from './cellParsers';
import { isComment, type CsvColumn, type CsvHeader } from './csvHeader';

const LOCAL_TIME_PATTERN = /\d[T ]\d+:[\d:.,]+\s*$/;
const GROUPED_DECIMAL_PATTERN = /^(\d\d?)[.,\s'’](\d{3}[.,]\d+)$/;

export interface CsvTable<Column extends CsvColumn> {
  /** NaN is an empty cell. */
  columns: (Column & { values: Float64Array })[];
  entries: MetadataEntries;
  /** True when the time column has dates without a zone. */
  hasLocalTimes: boolean;
}

/** Sorts a file's rows, from its first, into metadata and columns of numbers. */
export interface RowCollector<Column extends CsvColumn> {
  delimiter: string;
  pushRows: (rows: string[][]) => void;
  getRowCount: () => number;
  /** `lastRow` has no line end. It is dropped when it is shorter than the row before it: the file was cut. */
  finishTable: (lastRow: string[]) => CsvTable<Column>;
}

/** "# Key: value" and "Key,value" both become "Key: value". */
function formatMetadataLine(row: readonly string[]): string {
  const [firstCell = '', ...otherCells] = row
    .map((cell) => cell.trim().replace(GROUPED_DECIMAL_PATTERN, '$1$2'))
    .filter((cell) => cell !== '');
  return isComment(row) ? [firstCell.slice(1), ...otherCells].join(', ') : `${firstCell}: ${otherCells.join(' ')}`;
}

export function createRowCollector<Column extends CsvColumn>(header: CsvHeader<Column>): RowCollector<Column> {
  const { names } = header;
  const numberParsers = createNumberParsers(header.sampleColumns);
  const readers = header.columns.map(({ cellIndex, msPerUnit }, index) => ({
    cellIndex,
    isTime: msPerUnit !== undefined,
    parseCell: msPerUnit === undefined ? numberParsers[index] : createTimeParser(numberParsers[index], msPerUnit),
    builder: new ColumnBuilder(),
  }));
  const [timeReader] = readers;
  const entries: MetadataEntries = new Map();
  let rowCount = 0;
  let lastCellCount = 1;

  function rejectCell(row: string[], cellIndex: number, expectation: string): never {
    const cell = (row[cellIndex] ?? '').trim();
    const markName = cell.includes(',') ? 'comma' : 'point';
    const problem = /^[+-]?\d+[.,]\d{3}$/.test(cell) ? `whose ${markName} is ambiguous` : `expected ${expectation}`;
    const message = `${quoteText(names[cellIndex].trim())} in row ${rowCount} is ${quoteText(cell)}, ${problem}`;
    throw new FormatError('invalidContent', message);
  }

  function readDataRow(row: string[]): void {
    const time = timeReader.parseCell(row[timeReader.cellIndex] ?? '') ?? NaN;
    if (Number.isNaN(time)) {
      // A row without any number is blank, a repeated header or a note.
      if (readers.every(({ cellIndex }, index) => Number.isNaN(numberParsers[index](row[cellIndex] ?? '') ?? NaN)))
        return;
      rejectCell(row, timeReader.cellIndex, 'a number or an ISO 8601 time');
    }
    if (row.length > names.length && row.slice(names.length).some((cell) => /^\s*[+-]?\d/.test(cell))) {
      const message = `row ${rowCount} has ${row.length} cells, but the header has ${names.length}`;
      throw new FormatError('invalidContent', message);
    }
    timeReader.builder.pushValue(time);
    for (let index = 1; index < readers.length; index++) {
      const { cellIndex, isTime, parseCell, builder } = readers[index];
      // A second time column only adds the date.
      builder.pushValue(parseCell(row[cellIndex] ?? '') ?? (isTime ? NaN : rejectCell(row, cellIndex, 'a number')));
    }
    lastCellCount = row.length;
  }

  function pushRows(rows: string[][]): void {
    for (let index = 0; index < rows.length; index++) {
      const row = rows[index];
      const rowIndex = rowCount++;
      if (rowIndex < header.rowIndex || isComment(row)) addMetadataLine(entries, formatMetadataLine(row));
      else if (rowIndex >= header.firstDataRowIndex) readDataRow(row);
    }
    assertRowCount(rowCount);
  }

  return {
    delimiter: header.delimiter,
    pushRows,
    getRowCount: () => rowCount,
    finishTable(lastRow) {
      if (lastRow.length >= lastCellCount) pushRows([lastRow]);
      if (timeReader.builder.length === 0) throw new FormatError('invalidContent', 'no data rows follow the header');
      const columns = header.columns.map((column, index) => ({
        ...column,
        values: readers[index].builder.getValues(),
      }));
      return { columns, entries, hasLocalTimes: LOCAL_TIME_PATTERN.test(header.sampleColumns[0][0] ?? '') };
    },
  };
}

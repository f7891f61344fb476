import type { LogReader } from '../logReader';
import { findColumns, type LabeledColumn } from '../table/columnLabels';
import { TIME_QUANTITIES } from '../table/quantities';
import { buildTelemetryFile } from '../table/telemetryFile';
import type { CsvColumn } from './csvHeader';
import { createCsvTableReader } from './csvTable';

/** A header names a time and at least one measurement. */
function selectColumns(labels: string[]): (LabeledColumn & CsvColumn)[] | null {
  const columns = findColumns(labels);
  const isTime = ({ quantity }: LabeledColumn): boolean => TIME_QUANTITIES.includes(quantity);
  if (!columns.some(isTime) || columns.every((column) => isTime(column) || column.quantity === 'lapNumber'))
    return null;
  return columns.map((column) => (isTime(column) ? { ...column, msPerUnit: column.unit?.scale } : column));
}

/** Reads the CSV of any logger whose columns are in the table of quantities. */
export function createCsvReader(): LogReader {
  const { pushChunk, finishTable } = createCsvTableReader({
    selectColumns,
    noHeaderMessage:
      'unknown format: expected SRT, GPX, VBO, NMEA, or CSV with a time column and a position, speed or engine column',
  });
  return {
    pushChunk,
    finishFile: (yieldToEventLoop) => buildTelemetryFile({ format: 'csv', ...finishTable() }, yieldToEventLoop),
  };
}

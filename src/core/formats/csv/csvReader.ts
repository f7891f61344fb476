import type { LogReader } from '../logReader';
import { findColumns, type LabeledColumn } from '../table/columnLabels';
import { QUANTITIES, TIME_QUANTITIES } from '../table/quantities';
import { buildTelemetryFile } from '../table/telemetryFile';
import type { CsvColumn } from './csvHeader';
import { createCsvTableReader } from './csvTable';

/** A header names a time and at least one measurement. */
function selectColumns(labels: string[]): (LabeledColumn & CsvColumn)[] | null {
  const columns = findColumns(labels);
  const isTime = ({ quantity }: LabeledColumn): boolean => QUANTITIES[quantity].dimension === 'time';
  const hasMeasurement = columns.some((column) => !isTime(column) && column.quantity !== 'lapNumber');
  if (!hasMeasurement || !TIME_QUANTITIES.includes(columns[0].quantity)) return null;
  return columns.map((column) => (isTime(column) ? { ...column, msPerUnit: column.unit?.scale } : column));
}

/** Reads the CSV of any logger whose columns are in the table of quantities. */
export function createCsvReader(maxValueCount: number): LogReader {
  const { pushChunk, finishTable } = createCsvTableReader(
    {
      selectColumns,
      noHeaderMessage:
        'unknown format: expected SRT, GPX, VBO, NMEA, RCZ, or CSV with a time column and a position, speed or engine column',
    },
    maxValueCount,
  );
  return {
    pushChunk,
    finishFile: (yieldToEventLoop) => buildTelemetryFile({ format: 'csv', ...finishTable() }, yieldToEventLoop),
  };
}

import type { CsvColumn } from './csv/csvHeader';
import { createCsvTableReader } from './csv/csvTable';
import { FormatError } from './formatError';
import { RIDE_COLUMNS, type Ride, type RideColumn } from './ride';

/** Parsing in slices keeps only one slice's cells in memory. */
const SLICE_LENGTH = 256 * 1024;

function selectColumns(labels: string[]): (CsvColumn & { name: RideColumn })[] | null {
  const names = labels.map((label) =>
    label
      .split('(')[0]
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, '_'),
  );
  if (!names.includes('t_ms')) return null;
  return RIDE_COLUMNS.map((name) => ({ name, cellIndex: names.indexOf(name) })).filter(
    ({ cellIndex }) => cellIndex >= 0,
  );
}

/** Reads every column of a ride CSV, in its own units, for a replay. Unlike an import, it reorders no rows. */
export function parseRideCsv(text: string): Ride {
  const noHeaderMessage = 'not a ride CSV: no header row has a t_ms column';
  const tableReader = createCsvTableReader({ selectColumns, noHeaderMessage });
  let offset = 0;
  for (let lineEnd; (lineEnd = text.indexOf('\n', offset + SLICE_LENGTH)) >= 0; offset = lineEnd + 1) {
    tableReader.pushLines(text.slice(offset, lineEnd + 1));
  }
  const { columns } = tableReader.finishTable(text.slice(offset));
  const timesMs = columns[0].values;
  const disorderedIndex = timesMs.findIndex((timeMs, rowIndex) => timeMs < (timesMs[rowIndex - 1] ?? 0));
  if (disorderedIndex >= 0) {
    throw new FormatError('invalidContent', `t_ms is negative or decreases in data row ${disorderedIndex + 1}`);
  }
  const getValues = (name: RideColumn): Float64Array =>
    columns.find((column) => column.name === name)?.values ?? new Float64Array(timesMs.length).fill(NaN);
  return Object.fromEntries(RIDE_COLUMNS.map((name) => [name, getValues(name)])) as Ride;
}

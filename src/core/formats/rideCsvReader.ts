import Papa from 'papaparse';

import { FormatError } from './formatError';
import { createEmptyRide, RIDE_COLUMNS, type Ride } from './ride';

export function parseRideCsv(text: string): Ride {
  const rows = Papa.parse<string[]>(text, { skipEmptyLines: 'greedy' }).data;
  const normalizeNames = (row: string[]): string[] => row.map((cell) => cell.trim().toLowerCase());
  const headerIndex = rows.findIndex((row) => normalizeNames(row).includes('t_ms'));
  if (headerIndex < 0) throw new FormatError('unknownFormat', 'not a ride CSV: no header row has a t_ms column');
  const header = normalizeNames(rows[headerIndex]);
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length === 0) throw new FormatError('invalidContent', 'the ride CSV has no rows after its header');

  const ride = createEmptyRide(dataRows.length);
  for (const column of RIDE_COLUMNS) {
    const cellIndex = header.indexOf(column);
    dataRows.forEach((row, rowIndex) => {
      const cell = row[cellIndex]?.trim() ?? '';
      if (cell === '' && column !== 't_ms') return;
      const value = cell === '' ? NaN : Number(cell);
      if (!Number.isFinite(value)) {
        throw new FormatError(
          'invalidContent',
          `${column} is "${cell}" in data row ${rowIndex + 1}, expected a number`,
        );
      }
      ride[column][rowIndex] = value;
    });
  }
  const disorderedIndex = ride.t_ms.findIndex((timeMs, rowIndex) => timeMs < (ride.t_ms[rowIndex - 1] ?? 0));
  if (disorderedIndex >= 0) {
    throw new FormatError('invalidContent', `t_ms is negative or decreases in data row ${disorderedIndex + 1}`);
  }
  return ride;
}

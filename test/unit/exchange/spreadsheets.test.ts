import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { parseRideCsv } from '../../../src/core/formats/rideCsvReader';
import { formatAimCsv, formatRaceBoxCsv, formatRaceChronoCsv, formatTrackAddictCsv } from '../../support/loggerFiles';
import { formatLog, getLoggedRide, readLog } from '../../support/telemetryFiles';

const RIDE = { ...getLoggedRide(), rows: getLoggedRide().rows.filter((_, index) => index % 8 === 0) };

function resaveInSpreadsheet(text, { changeCell = (cell) => cell, changeRows = (rows) => rows, ...options }) {
  const rows = Papa.parse(text, { delimiter: ',' }).data;
  const cellCount = Math.max(...rows.map(({ length }) => length));
  const paddedRows = rows.map((row) => Array.from({ length: cellCount }, (_, index) => changeCell(row[index] ?? '')));
  return Papa.unparse(changeRows(paddedRows), options);
}

const formatNumbersIn = (locale) => {
  const { format } = new Intl.NumberFormat(locale, { maximumFractionDigits: 9 });
  return (cell) => (/^-?[\d.]+$/.test(cell) ? format(Number(cell)) : cell);
};

const SPREADSHEETS = {
  'padded rows and CRLF': {},
  'quotes around every cell': { quotes: true },
  'tabs and old Mac line ends': { delimiter: '\t', newline: '\r' },
  'grouping commas': { changeCell: formatNumbersIn('en-US') },
  'semicolons, decimal commas and grouping points': { delimiter: ';', changeCell: formatNumbersIn('de-DE') },
  'grouping spaces': { delimiter: ';', changeCell: formatNumbersIn('sv-SE') },
  'a title and empty rows': {
    changeRows: (rows) => [['My ride'], [''], ...rows.slice(0, 40), ['', ''], ...rows.slice(40)],
  },
};

describe.each(Object.entries(SPREADSHEETS))('saved again with %s', (_description, options) => {
  test('each logger’s CSV and our own give the same log', async () => {
    const texts = [
      formatRaceBoxCsv(RIDE),
      formatRaceChronoCsv(RIDE, 3),
      formatTrackAddictCsv(RIDE, false),
      formatAimCsv(RIDE, 3),
    ];
    for (const text of [...texts, formatLog(await readLog(texts[1]), 'csv')]) {
      expect(await readLog(resaveInSpreadsheet(text, options))).toEqual(await readLog(text));
    }
  });

  test('a ride CSV gives the same ride', () => {
    const text = 't_ms,accel_z_mps2,latitude_deg,rpm\n0,9.81,47.25,4120\n1500,9.75,,\n';
    const ride = parseRideCsv(resaveInSpreadsheet(text, options));
    expect([ride.t_ms, ride.accel_z_mps2, ride.rpm, ride.speed_mps].map((column) => [...column])).toEqual([
      [0, 1500],
      [9.81, 9.75],
      [4120, NaN],
      [NaN, NaN],
    ]);
  });
});

test('the elapsed time replaces Unix times that a spreadsheet rounded to seconds', async () => {
  const text = formatRaceChronoCsv(getLoggedRide(), 3);
  expect(await readLog(text.replace(/^(\d{10})\.\d+/gm, '$1'))).toEqual(await readLog(text));
});

test('a long ride CSV keeps every row, also with line ends inside a quoted note', () => {
  const rows = Array.from({ length: 30_000 }, (_, index) => `${index},"a note\nof\nthree lines",${index % 9000}`);
  const ride = parseRideCsv(`T_MS,Note,RPM\n${rows.join('\n')}`);
  expect(ride.t_ms).toHaveLength(30_000);
  expect(ride.t_ms.every((timeMs, index) => timeMs === index && ride.rpm[index] === index % 9000)).toBe(true);
});

test.each([
  ['time,rpm\n0,1', 'no header row has a t_ms column'],
  ['t_ms,rpm\n', 'no data rows'],
  ['t_ms,rpm\n10,1\n5,1', 't_ms is negative or decreases in data row 2'],
  ['t_ms,rpm\n0,1\n,2', '"t_ms" in row 3 is ""'],
])('the ride CSV %j is refused', (text, message) => {
  expect(() => parseRideCsv(text)).toThrow(message);
});

import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { createLogReader } from '../../../src/core/formats/logReaders';
import { readTelemetry } from '../../../src/core/formats/readTelemetry';
import { findMaxValue } from '../../../src/core/telemetry/telemetryLog';
import { formatGpx, formatNmea, formatRaceBoxCsv, formatRaceChronoCsv, formatVbo } from '../../support/loggerFiles';
import { chunkSizesArbitrary, splitBytes } from '../../support/splitBytes';
import { formatLog, getLoggedRide, readLog } from '../../support/telemetryFiles';

const RIDE = getLoggedRide();
const ROWS = RIDE.rows;
const DURATION_MS = ROWS.at(-1).timeMs;
const MAX_SPEED_KMH = Math.max(...ROWS.map(({ speedKmh }) => speedKmh));
const MID_LAP_INDEX = ROWS.findIndex(({ lapNumber }) => lapNumber === 2) + 100;

const changeRows = (startIndex, endIndex, getPatch) =>
  ROWS.map((row, index) => (index >= startIndex && index < endIndex ? { ...row, ...getPatch(row) } : row));
const shiftRows = (startIndex, endIndex, offsetMs) =>
  changeRows(startIndex, endIndex, ({ timeMs }) => ({ timeMs: timeMs + offsetMs }));

describe.each([
  ['CSV', formatRaceBoxCsv],
  ['GPX, whose speed is derived', formatGpx],
])('disordered %s', (_name, formatFile) => {
  const readRows = (rows) => readLog(formatFile({ ...RIDE, rows }));

  test.each([
    ['duplicate rows', ROWS.flatMap((row) => [row, row])],
    ['swapped neighbors', ROWS.map((row, index) => ROWS[index ^ 1] ?? row)],
    ['swapped blocks', [...ROWS.slice(0, 200), ...ROWS.slice(300, 450), ...ROWS.slice(200, 300), ...ROWS.slice(450)]],
    ['reversed rows', [...ROWS].reverse()],
  ])('%s give the same log', async (_description, rows) => {
    expect(await readRows(rows)).toEqual(await readRows(ROWS));
  });

  test.each([
    ['a block that is 65,536 ms late', shiftRows(300, 330, 65_536)],
    ['a late block that passes the end', shiftRows(ROWS.length - 60, ROWS.length - 30, 65_536)],
    ['one row from another year', shiftRows(500, 501, 4e10)],
    ['one row from the day before', shiftRows(500, 501, -86_400_000)],
    ['a position 2 km off', changeRows(500, 503, ({ latitudeDeg }) => ({ latitudeDeg: latitudeDeg + 0.02 }))],
    ['a position 30 m off', changeRows(500, 501, ({ latitudeDeg }) => ({ latitudeDeg: latitudeDeg + 0.0003 }))],
  ])('%s changes neither the duration nor the top speed', async (_description, rows) => {
    const log = await readRows(rows);
    expect(log.durationMs).toBe(DURATION_MS);
    expect(Math.abs(findMaxValue(log.channels.speedKmh) - MAX_SPEED_KMH)).toBeLessThan(5);
  });
});

test.each([65_536, -10_000, -2000])('a lasting clock step of %i ms is removed, and flags its lap', async (stepMs) => {
  const log = await readLog(formatRaceBoxCsv({ ...RIDE, rows: shiftRows(MID_LAP_INDEX, Infinity, stepMs) }));
  expect([...log.timeMs]).toEqual(ROWS.map(({ timeMs }) => timeMs));
  expect(log.laps.map(({ kind }) => kind)).toEqual(['timed', 'gpsGap', 'timed']);
});

test.each([
  ['a lasting jump forward is kept, because it can be a pause', Infinity, 65_536],
  ['a late block leaves the duration unchanged', MID_LAP_INDEX + 30, 0],
])('at 1 Hz, %s', async (_description, endIndex, addedMs) => {
  const rows = shiftRows(MID_LAP_INDEX, endIndex, 65_536).filter((_, index) => index % 5 === 0);
  const log = await readLog(formatRaceBoxCsv({ ...RIDE, rows }));
  expect(log.durationMs).toBe(Math.floor(DURATION_MS / 1000) * 1000 + addedMs);
});

test('a real gap keeps its duration, and flags its lap', async () => {
  const rows = ROWS.filter((_, index) => index < MID_LAP_INDEX || index > MID_LAP_INDEX + 110);
  const log = await readLog(formatRaceBoxCsv({ ...RIDE, rows }));
  expect([log.durationMs, ...log.laps.map(({ kind }) => kind)]).toEqual([DURATION_MS, 'timed', 'gpsGap', 'timed']);
});

test('without positions, a late block is dropped where it overlaps other rows', async () => {
  const lines = Array.from(
    { length: 200 },
    (_, index) => `${index + (index >= 20 && index < 25 ? 65.536 : 0)},${index}`,
  );
  const { timeMs, channels } = await readLog(`Time,RPM\n${lines.join('\n')}`);
  expect(timeMs).toHaveLength(195);
  expect(channels.rpm).toEqual(timeMs.map((rowTimeMs) => rowTimeMs / 1000));
});

test.each([
  ['CSV', formatRaceBoxCsv(RIDE), 60],
  ['VBO', formatVbo(RIDE, 'racebox'), 30],
])('a %s file that ends inside a row gives the rows before it', async (_name, text, cutLength) => {
  expect((await readLog(text.slice(0, -cutLength))).timeMs).toHaveLength(ROWS.length - 1);
});

test('beacon markers are read in any order, with grouping, and under a name with a no-break space', async () => {
  const rows = Array.from({ length: 1200 }, (_, index) => `${index};9000`);
  const { laps } = await readLog(`Beacon\u00a0Markers;1.071,5;997,25\nTime;RPM\n${rows.join('\n')}`);
  expect(laps).toMatchObject([{ startMs: 997_250, durationMs: 74_250 }]);
});

test('only the out-of-range value of an SRT block is dropped', async () => {
  const text = formatLog(await readLog(formatRaceChronoCsv(RIDE, 3)), 'srt');
  const { durationMs, laps, fixes } = await readLog(text);
  const log = await readLog(
    text
      .replace(/speed: [\d.]+/, 'speed: 9999')
      .replace(/fix_age_ms: 100/, 'fix_age_ms: -90000')
      .replace(/last_lap_ms: \d+/, 'last_lap_ms: 99999999')
      .replace(/--> 00(?=[^>]*>[^>]*>\s*$)/, '--> 09'),
  );
  expect([log.durationMs, log.fixes.timeMs]).toEqual([durationMs + 1900, fixes.timeMs]);
  expect(findMaxValue(log.channels.speedKmh)).toBeCloseTo(MAX_SPEED_KMH, 0);
  expect(log.laps.map(({ startMs }) => startMs)).toEqual(laps.slice(1).map(({ startMs }) => startMs));
});

describe('refusals', () => {
  const lapLines = Array.from({ length: 60 }, (_, index) => `${index},9000\n`).join('');

  test.each([
    ['an empty file', '\n', 'noSamples', 'empty'],
    ['a binary file', 'AB\x03\x04\0\0', 'unknownFormat', 'binary'],
    ['another table', 'name,email\nA,B\n', 'unknownFormat', 'expected SRT, GPX, VBO, NMEA, RCZ, or CSV'],
    ['a header alone', 'Time,RPM\n', 'noSamples', 'no data rows'],
    ['a speed without a unit or positions', 'Time,Speed\n0,50\n1,60\n', 'ambiguousUnit', 'Speed (mph)'],
    ['a speed that matches no unit', formatRaceBoxCsv(RIDE, { kmhPerUnit: 1.852 }), 'ambiguousUnit', 'ambiguous'],
    ['coordinates in minutes', 'Time,Lat,Lon\n0,2883.3,1054.2\n', 'invalidCoordinates', 'decimal degrees'],
    ['a comma that can group or divide', 'Time;RPM\n0;4,120\n', 'ambiguousNumber', '"4,120", whose comma is ambiguous'],
    [
      'a point that can group or divide',
      'Time;Lat;Lon;RPM\n0.5;47,5;2,5;4.120\n',
      'ambiguousNumber',
      'point is ambiguous',
    ],
    ['an unquoted grouping comma', 'Time,RPM\n0.1,4,120\n', 'invalidContent', 'row 2 has 3 cells'],
    ['text in most numbers', 'Time,RPM\n0,1\n1,#VALUE!\n2,x\n', 'invalidContent', '"RPM" in row 3 is "#VALUE!"'],
    ['error values as times', 'Time,RPM\n#DIV/0!,1.5\n#DIV/0!,2\n', 'invalidTimes', '"Time" in row 2'],
    ['a time that restarts on each lap', `Time,RPM\n${lapLines.repeat(3)}`, 'invalidTimes', 'restart'],
    ['rounded Unix times', `Time,RPM\n${'1.76715E+09,9000\n'.repeat(100)}`, 'invalidTimes', 'rounded'],
    ['two rows a day apart', 'Time,RPM\n0,1\n86000,2\n', 'invalidTimes', '2 samples span 86000 s'],
    ['deeply nested XML', `<gpx>${'<a>'.repeat(200)}`, 'invalidContent', 'nested more than 100 deep'],
    ['two days', 'Time,RPM\n0,1\n172800,2\n', 'tooLarge', '48.0 hours'],
    ['a planned route', '<gpx><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>', 'noSamples', 'with a time'],
    ['an unclosed XML comment', `<gpx><!--${'<a>'.repeat(800_000)}`, 'invalidContent', 'does not end'],
    ['NMEA without a fix', '$GPRMC,,V,,,,,,,,,,N*53\n', 'noSamples', 'no RMC sentence with a fix'],
  ])('%s', async (_description, text, code, message) => {
    await expect(readLog(text)).rejects.toMatchObject({ code, message: expect.stringContaining(message) });
  });

  test('a file over the size limit is not opened', async () => {
    const openReader = vi.fn();
    await expect(readTelemetry({ openReader, sizeBytes: 500_000_001 }, { createLogReader })).rejects.toThrow('500 MB');
    expect(openReader).not.toHaveBeenCalled();
  });
});

const SHORT_RIDE = { ...RIDE, rows: ROWS.slice(200, 215) };

describe.each([
  ['csv', formatRaceChronoCsv(SHORT_RIDE, 3)],
  ['vbo', formatVbo(SHORT_RIDE, 'racelogic').replaceAll('\n', '\r\n')],
  ['gpx', formatGpx(SHORT_RIDE)],
  ['nmea', formatNmea(SHORT_RIDE)],
])('%s reader', (format, text) => {
  const bytes = new TextEncoder().encode(text);

  test('gives the same log for any split into chunks', async () => {
    const expectedLog = await readLog(bytes);
    await fc.assert(
      fc.asyncProperty(chunkSizesArbitrary, async (chunkSizes) => {
        const reader = createLogReader(format);
        for (const chunk of splitBytes(bytes, chunkSizes)) reader.pushChunk(chunk);
        expect((await reader.finishFile(async () => {})).log).toEqual(expectedLog);
      }),
      { numRuns: 20 },
    );
  });
});

test.each(['<!-- <a>', '<![CDATA[ <a>', '</a>', '<gpx>'])(
  'a GPX file that ends in %s does not affect later or concurrent files',
  async (suffix) => {
    const text = formatGpx(RIDE);
    const expectedLog = await readLog(text);
    expect(await readLog(text + suffix)).toEqual(expectedLog);
    expect(await Promise.all([readLog(text), readLog(text)])).toEqual([expectedLog, expectedLog]);
  },
);

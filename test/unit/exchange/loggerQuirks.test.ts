import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseDecimal } from '../../../src/core/formats/numberText';
import { parseDateTime } from '../../../src/core/formats/timeParsers';
import { findMaxValue } from '../../../src/core/telemetry/telemetryLog';
import { formatGpx, formatRaceBoxCsv } from '../../support/loggerFiles';
import { findMaxDifference, formatLog, getLoggedRide, readLog, readTelemetryText } from '../../support/telemetryFiles';

const RIDE = getLoggedRide();
const { rows: ROWS, startEpochMs: START_EPOCH_MS } = RIDE;
const ROWS_AT_1_HZ = ROWS.filter(({ timeMs }) => timeMs % 1000 === 0);
const CROSSINGS_MS = RIDE.crossingTimesMs.map(Math.round);
const LAP_DURATIONS_MS = CROSSINGS_MS.slice(1).map((timeMs, index) => timeMs - CROSSINGS_MS[index]);
const LAP_ROWS = ROWS.filter(({ lapNumber }) => lapNumber >= 1 && lapNumber <= 3);
const MAX_SPEED_KMH = Math.max(...ROWS.map(({ speedKmh }) => speedKmh));

const listTimesMs = (rows) => rows.map(({ timeMs }) => timeMs);
const listDurationsMs = ({ laps }) => laps.map(({ durationMs }) => durationMs);

/** Appends the position to the given columns. */
function formatTable(header, rows, listCells) {
  const lines = rows.map((row, index) => [
    ...listCells(row, index),
    row.latitudeDeg.toFixed(7),
    row.longitudeDeg.toFixed(7),
  ]);
  return [`${header},Lat,Lon`, ...lines, ''].join('\n');
}

describe('repeated small clock errors', () => {
  test.each([
    ['late', (timeMs) => (timeMs > 999 && timeMs % 1000 <= (timeMs % 3000 < 1000 ? 200 : 0) ? -1000 : 0)],
    ['early', (timeMs) => (timeMs % 1000 === 800 && timeMs < 100_000 ? 1000 : 0)],
  ])('seconds that increment %s are repaired', async (_name, getErrorMs) => {
    const text = formatTable('Time', ROWS, ({ timeMs }) => [(START_EPOCH_MS + timeMs + getErrorMs(timeMs)) / 1000]);
    expect([...(await readLog(text)).fixes.timeMs]).toEqual(listTimesMs(ROWS));
  });

  test('times of x.999 s that were truncated to seconds are repaired, and a dropped fix stays a gap', async () => {
    const rows = ROWS_AT_1_HZ.filter((_, index) => index !== 85);
    const truncatedRows = rows.map((row, index) => ({ ...row, timeMs: row.timeMs - (index % 37 >= 25 ? 1000 : 0) }));
    expect([...(await readLog(formatGpx({ ...RIDE, rows: truncatedRows }))).fixes.timeMs]).toEqual(listTimesMs(rows));
  });

  test('a time of day continues across midnight', async () => {
    const log = await readLog('Date,Time,RPM\n31.12.2026,23:59:59,1\n01.01.2027,00:00:01,2\n');
    expect([log.startEpochMs, log.durationMs]).toEqual([Date.UTC(2026, 11, 31, 23, 59, 59), 2000]);
  });
});

describe('speed from positions', () => {
  test.each([2, 3, 8])('a position that is held for %i s causes no false speed', async (heldCount) => {
    const fastestIndex = ROWS_AT_1_HZ.findIndex(({ speedKmh }) => speedKmh > MAX_SPEED_KMH - 20);
    const rows = ROWS_AT_1_HZ.map((row, index) =>
      index > fastestIndex - heldCount && index <= fastestIndex
        ? { ...ROWS_AT_1_HZ[fastestIndex - heldCount], timeMs: row.timeMs }
        : row,
    );
    const { fixes } = await readLog(formatGpx({ ...RIDE, rows }));
    expect(
      findMaxDifference(
        fixes.speedKmh,
        fixes.timeMs.map((timeMs) => ROWS_AT_1_HZ[timeMs / 1000].speedKmh),
      ),
    ).toBeLessThan(20);
  });

  test('an SRT file without a speed key, and a speed column that is always 0, get it', async () => {
    const csvLog = await readLog(formatTable('Time,Speed (km/h)', ROWS, ({ timeMs }) => [timeMs / 1000, 0]));
    const srtLog = await readLog(formatLog(csvLog, 'srt').replace(/\[speed[^\]]*\] /g, ''));
    for (const { channels } of [csvLog, srtLog]) expect(findMaxValue(channels.speedKmh)).toBeCloseTo(MAX_SPEED_KMH, -1);
  });
});

describe('lap cells', () => {
  test.each([
    ['one empty cell', 1, ''],
    ['many empty cells', 40, ''],
    ['one wrong number', 1, 7],
  ])('%s inside a lap does not split it', async (_name, rowCount, lapNumber) => {
    const rows = ROWS.map((row, index) => (index >= 500 && index < 500 + rowCount ? { ...row, lapNumber } : row));
    const [log, expectedLog] = await Promise.all(
      [rows, ROWS].map((tableRows) =>
        readLog(formatTable('Time,Lap', tableRows, (row) => [row.timeMs / 1000, row.lapNumber])),
      ),
    );
    expect([log.laps.length, log.laps]).toEqual([3, expectedLog.laps]);
  });

  test('a lap that is named with its duration in its first row only is complete, also the first and the last', async () => {
    const text = formatTable('Absolute Time,Lap,Time Lap', LAP_ROWS, ({ timeMs, lapNumber }, index) => [
      timeMs / 1000,
      ...(lapNumber === LAP_ROWS[index - 1]?.lapNumber
        ? ['', '']
        : [lapNumber, LAP_DURATIONS_MS[lapNumber - 1] / 1000]),
    ]);
    expect(listDurationsMs(await readLog(text))).toEqual(LAP_DURATIONS_MS);
    expect(listDurationsMs(await readLog(text.slice(0, -2000)))).toEqual(LAP_DURATIONS_MS.slice(0, 2));
  });

  describe('a running lap time', () => {
    const buildCrossing = (index, lapNumber) => ({ ...RIDE.gate, timeMs: CROSSINGS_MS[index], lapNumber });
    const rows = [...[1, 2, 3, 3].map((lapNumber, index) => buildCrossing(index, lapNumber)), ...LAP_ROWS].sort(
      (a, b) => a.timeMs - b.timeMs,
    );
    const formatRows = (tableRows, invalidIndex = -1) =>
      formatTable('LAPINDEX,TIME,TIME_LAP', tableRows, ({ timeMs, lapNumber }, index) => [
        380 + lapNumber,
        timeMs / 1000,
        index === invalidIndex ? '0.0x' : (timeMs - CROSSINGS_MS[lapNumber - 1]) / 1000,
      ]);

    test('gives exact laps, and the last lap if it ends on the line', async () => {
      expect(listDurationsMs(await readLog(formatRows(rows)))).toEqual(LAP_DURATIONS_MS);
      expect(listDurationsMs(await readLog(formatRows(rows.slice(0, -2))))).toEqual(LAP_DURATIONS_MS.slice(0, 2));
    });

    test.each([1, 2, 3])(
      'with an invalid first or last cell in lap %i gives every lap, and reports the cell',
      async (lapNumber) => {
        const lapNumbers = rows.map((row) => row.lapNumber);
        for (const invalidIndex of [lapNumbers.indexOf(lapNumber), lapNumbers.lastIndexOf(lapNumber)]) {
          const { log, missingParts } = await readTelemetryText(formatRows(rows, invalidIndex));
          expect([listDurationsMs(log), missingParts]).toEqual([LAP_DURATIONS_MS, [{ kind: 'values', count: 1 }]]);
        }
      },
    );

    test('that starts in the middle of a lap is not read as the duration of that lap', async () => {
      const laterRows = rows.filter(({ timeMs }) => timeMs >= CROSSINGS_MS[0] + LAP_DURATIONS_MS[0] / 2);
      expect(listDurationsMs(await readLog(formatRows(laterRows)))).toEqual(LAP_DURATIONS_MS.slice(1));
    });
  });
});

describe('dates', () => {
  test.each([
    ['domenica 19 giugno 2022 15:42', '2022-06-19T15:42Z'],
    ['mardi 19 juillet 2022', '2022-07-19T00:00Z'],
    ['Samstag, 19. März 2022 15:42', '2022-03-19T15:42Z'],
    ['martes, 19 de abril de 2022 3:42 p.m.', '2022-04-19T15:42Z'],
    ['Sunday, June 19, 2022 12:42 AM', '2022-06-19T00:42Z'],
    ['2022年6月19日 15:42', '2022-06-19T15:42Z'],
    ['19-OCT-22', '2022-10-19T00:00Z'],
    ['6/19/22 15:42', '2022-06-19T15:42Z'],
    ['Sun Jun 19 15:42:00 GMT-03:30 2022', '2022-06-19T19:12Z'],
    ['Sun Jun 19 15:42:00 CEST 2022', '2022-06-19T15:42Z'],
  ])('%s is read', (text, isoText) => {
    expect(parseDateTime(text).epochMs).toBe(Date.parse(isoText));
  });

  test.each(['03/04/2026', '31 February 2026', '19 kesäkuuta 2022'])('%s is rejected as ambiguous', (text) => {
    expect(parseDateTime(text)).toBeNull();
  });

  test.each([
    ['a date column', 'DATE,TIME,RPM\n09-MAY-26,10:00:01.00,1\n09-MAY-26,10:00:02.00,1'],
    [
      'a header with two pairs per row',
      'Log Date,09/05/2026,,,Origin Time,0,s\nLog Time,10:00:01,,,Start Time,0,s\nTime,RPM\n0,1\n1,1',
    ],
    ['seconds since midnight', 'Created,09/05/2026,09:59\nTimestamp (s),RPM\n36001,1\n36002,1'],
    ['Java dates', 'GPS Time,RPM\nSat May 09 11:00:01 GMT+01:00 2026,-\nSat May 09 11:00:02 GMT+01:00 2026,1'],
    [
      'a UTC column that is 0 before the first fix',
      '"Interval"|"ms"|0|0|1,"Utc"|"ms"|0|0|1,"RPM"|""|0|9|1\n400,0,1\n1400,1778320802000,',
    ],
    [
      'a table below a summary',
      'datetime,course\n2026-01-01 10:00:00,Full\n\ntimestamp,rpm,tps\n1778320801000,1,2\n1778320802000,1,2',
    ],
  ])('the start follows from %s', async (_name, text) => {
    expect(await readLog(text)).toMatchObject({ startEpochMs: Date.UTC(2026, 4, 9, 10, 0, 1), durationMs: 1000 });
  });
});

describe('channels', () => {
  test('a channel that is always 0 is absent', async () => {
    const { channels } = await readLog(
      'Time,RPM,Coolant (F),Gear,Brake,Brake Pressure (kPa)\n0,0,0,N,0,0\n1,0,0,1,0.5,1200\n',
    );
    expect(Object.entries(channels).map(([name, values]) => [name, ...values])).toEqual([
      ['gear', 0, 1],
      ['brakePct', 0, 50],
      ['brakePressureBar', 0, 12],
    ]);
  });

  test.each(['Lateral Acc,Longitudinal Acc', 'Accel X,Accel Y'])('%s get our directions and signs', async (header) => {
    const lateralG = ROWS.map(({ leanDeg }) => Math.tan((leanDeg * Math.PI) / 180));
    const longitudinalG = ROWS.map(
      ({ speedKmh }, index) => ((ROWS[index + 1]?.speedKmh ?? speedKmh) - speedKmh) / 7.06,
    );
    const text = formatTable(`Time,${header}`, ROWS, ({ timeMs }, index) => [
      timeMs / 1000,
      -lateralG[index],
      -longitudinalG[index],
    ]);
    const { channels } = await readLog(text);
    expect(
      findMaxDifference(channels.lateralG, lateralG) + findMaxDifference(channels.longitudinalG, longitudinalG),
    ).toBe(0);
  });
});

test('a file over the value limit is downsampled, and keeps its laps, start and duration', async () => {
  const text = formatRaceBoxCsv(RIDE);
  const { laps, startEpochMs, durationMs, timeMs } = await readLog(text);
  for (const content of [text, formatLog(await readLog(text), 'srt')]) {
    const { log, missingParts } = await readTelemetryText(content, 8000);
    expect(log).toMatchObject({ laps, startEpochMs, durationMs: expect.closeTo(durationMs, -3) });
    expect(log.fixes.timeMs.length).toBeLessThan(timeMs.length);
    expect(
      findMaxDifference(
        log.fixes.latitudeDeg,
        log.fixes.timeMs.map((fixMs) => ROWS[fixMs / 200].latitudeDeg),
      ),
    ).toBeLessThan(1e-6);
    expect(missingParts).toMatchObject([{ kind: 'rate', sampleCount: (await readLog(content)).timeMs.length }]);
  }
});

test('parseDecimal agrees with Number', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[+-]?\d{0,12}\.?\d{0,9}(e-?\d)?\r?$/), (text) => {
      expect(parseDecimal(text)).toBe(text.trim() === '' ? NaN : Number(text));
    }),
    { numRuns: 1000 },
  );
});

test('positions that RaceChrono interpolated between the fixes of a 1 Hz receiver are not fixes', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => [
    index / 20,
    Math.floor(index / 20),
    1,
    45 + index / 1e5,
    9,
    22,
    20,
  ]);
  const head = [
    'timestamp,bearing,device_update_rate,latitude,longitude,speed,device_update_rate',
    's,deg,Hz,deg,deg,m/s,Hz',
    ',100: gps,100: gps,100: gps,100: gps,100: gps,calc',
  ];
  const { timeMs, fixes } = await readLog([...head, ...lines].join('\n'));
  expect([timeMs.length, [...fixes.timeMs]]).toEqual([200, Array.from({ length: 10 }, (_, index) => 1000 * index)]);
});

import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { formatFixed, roundFixed } from '../../../src/core/formats/numberText';
import { defineField, TextBuffer } from '../../../src/core/formats/textBuffer';
import { createChannelInterpolator } from '../../../src/core/telemetry/logInterpolation';
import { findMaxValue, listChannelNames } from '../../../src/core/telemetry/telemetryLog';
import { formatRaceChronoCsv, logRide } from '../../support/loggerFiles';
import { findMaxDifference, formatLog, getLoggedRide, readLog, readTelemetryText } from '../../support/telemetryFiles';
import { getShortRide } from '../../support/testApp';

const FIX_TOLERANCES = {
  timeMs: 0,
  latitudeDeg: 6e-7,
  longitudeDeg: 6e-7,
  speedKmh: 0.06,
  headingDeg: 0.06,
  altitudeM: 0.06,
  accuracyM: 0,
};

/** As a phone records it: 10 Hz samples, and 1 Hz fixes between them, the first from before REC. */
function buildPhoneLog(sampleCount = 600) {
  const { rows, gate, startEpochMs } = getLoggedRide();
  const fixRows = rows.filter(({ timeMs }) => timeMs % 1000 === 0 && timeMs < sampleCount * 100);
  const buildFixColumn = (getValue) => Float64Array.from(fixRows, getValue);
  const buildSampleColumn = (getValue) => Float64Array.from({ length: sampleCount }, (_, index) => getValue(index));
  return {
    format: 'srt',
    startEpochMs: startEpochMs + 123,
    utcOffsetMin: -210,
    durationMs: sampleCount * 100,
    timeMs: buildSampleColumn((index) => index * 100),
    channels: {
      speedKmh: buildSampleColumn((index) => fixRows[Math.floor(index / 10)].speedKmh),
      leanDeg: buildSampleColumn((index) => Math.round(500 * Math.sin(index / 20)) / 10),
      rpm: buildSampleColumn((index) => (index > 200 && index < 300 ? NaN : 4000 + index)),
      throttlePct: buildSampleColumn(() => 87),
      speedObdKmh: buildSampleColumn(() => 0),
      coolantC: buildSampleColumn(() => 92),
      intakeC: buildSampleColumn(() => -3),
    },
    fixes: {
      timeMs: buildFixColumn(({ timeMs }) => timeMs - 730),
      latitudeDeg: buildFixColumn(({ latitudeDeg }) => latitudeDeg),
      longitudeDeg: buildFixColumn(({ longitudeDeg }) => longitudeDeg),
      speedKmh: buildFixColumn(({ speedKmh }) => speedKmh),
      headingDeg: buildFixColumn(({ headingDeg }, index) => (index < 3 ? NaN : Math.floor(headingDeg))),
      altitudeM: buildFixColumn(({ altitudeM }) => altitudeM),
      accuracyM: buildFixColumn(() => 3.5),
    },
    laps: [
      { index: 1, startMs: -4000, durationMs: 24_321, uncertaintyMs: null, kind: 'pit', source: 'manual' },
      { index: 2, startMs: 20_321, durationMs: 30_007, uncertaintyMs: null, kind: 'timed', source: 'automatic' },
    ],
    flashTimesMs: [5012, 35_049],
    gate: {
      latitudeDeg: Number(gate.latitudeDeg.toFixed(6)),
      longitudeDeg: Number(gate.longitudeDeg.toFixed(6)),
      headingDeg: Math.round(gate.headingDeg),
      halfWidthM: 9.5,
    },
  };
}

describe.each(['srt', 'csv', 'gpx', 'vbo'])('%s export', (format) => {
  const log = buildPhoneLog();

  test('reads back with the same start, duration, laps, flashes, gate and fixes', async () => {
    const result = await readLog(formatLog(log, format));
    const { startEpochMs, utcOffsetMin, durationMs, laps, flashTimesMs, gate } = log;
    expect(result).toMatchObject({ format, startEpochMs, utcOffsetMin, durationMs, laps, flashTimesMs, gate });
    for (const [column, tolerance] of Object.entries(FIX_TOLERANCES)) {
      expect(findMaxDifference(result.fixes[column], log.fixes[column]), column).toBeLessThanOrEqual(tolerance);
    }
  });

  test('reads back with the same channel values', async () => {
    const result = await readLog(formatLog(log, format));
    expect(listChannelNames(result)).toEqual(listChannelNames(log));
    expect(result.timeMs.length).toBeGreaterThanOrEqual(format === 'gpx' ? 60 : 580);
    for (const channel of Object.keys(log.channels).filter((name) => name !== 'speedKmh')) {
      const interpolate = createChannelInterpolator(log, channel);
      const expectedValues = result.timeMs.map((timeMs) => interpolate(timeMs) ?? NaN);
      expect(findMaxDifference(result.channels[channel], expectedValues), channel).toBeLessThan(
        channel === 'rpm' ? 0.51 : 0.051,
      );
    }
  });

  test('keeps the laps of a log without a date', async () => {
    const result = await readLog(formatLog({ ...log, startEpochMs: null, utcOffsetMin: null }, format));
    expect([result.laps, result.startEpochMs]).toEqual([log.laps, null]);
  });
});

test('an SRT file of a 25 Hz log has measured fixes only, among them the first and the fastest', async () => {
  const ride = logRide(getShortRide());
  const log = await readLog(formatRaceChronoCsv({ ...ride, rows: ride.rows.slice(0, 2500) }, 3));
  const { fixes, channels } = await readLog(formatLog(log, 'srt'));
  const expectedLatitudesDeg = fixes.timeMs.map((timeMs) => log.fixes.latitudeDeg[timeMs / 40]);
  expect([fixes.timeMs[0], fixes.timeMs.length]).toEqual([0, 1000]);
  expect(findMaxDifference(fixes.latitudeDeg, expectedLatitudesDeg)).toBeLessThan(6e-7);
  expect(findMaxValue(channels.speedKmh)).toBeCloseTo(findMaxValue(log.channels.speedKmh), 1);
});

test('other readers get the gate from the [laptiming] section of our VBO', async () => {
  const log = buildPhoneLog(1500);
  const { gate } = await readLog(formatLog(log, 'vbo').replace('Recording duration', ''));
  expect(gate.latitudeDeg).toBeCloseTo(log.gate.latitudeDeg, 7);
  expect(gate.headingDeg).toBeCloseTo(log.gate.headingDeg, 1);
});

test('our CSV without its last rows has neither their time nor their laps', async () => {
  const text = formatLog(buildPhoneLog(), 'csv');
  const log = await readLog(text.slice(0, text.indexOf('\n30.100,')));
  expect([log.durationMs, log.laps.length, log.flashTimesMs]).toEqual([30_000, 1, [5012]]);
});

test('a log without positions exports as CSV, and not as GPX or VBO', async () => {
  const log = await readLog('Time,RPM\n0,1400\n0.1,1500\n');
  expect([...(await readLog(formatLog(log, 'csv'))).channels.rpm]).toEqual([1400, 1500]);
  for (const format of ['gpx', 'vbo']) expect(() => formatLog(log, format)).toThrow('needs GPS positions');
});

describe.each(['=1+1', 'a,=1+1;@b\t+c', '"</name> & ]]> <gpx >', 'x\n[data]\n00:00:00,000 --> \x07', 'Zażółć 🏍'])(
  'the name %j',
  (name) => {
    const log = buildPhoneLog(20);

    test.each(['csv', 'gpx', 'vbo'])('stays text in %s', async (format) => {
      const file = await readTelemetryText(formatLog(log, format, name));
      expect([file.name, file.log.format]).toEqual([name.replace(/\p{Cc}/gu, ' ').trim(), format]);
    });

    test('starts no formula in a spreadsheet with any delimiter', () => {
      for (const delimiter of [',', ';', '\t']) {
        const [cells] = Papa.parse(formatLog(log, 'csv', name), { delimiter }).data;
        expect(cells).toEqual([expect.stringMatching(/^# Session: /)]);
      }
    });
  },
);

test('appendField is within half a unit of the value, with the requested decimals and no negative zero', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e6, max: 1e6, noNaN: true }), fc.nat(7), (value, decimalCount) => {
      const buffer = new TextBuffer();
      buffer.appendField(defineField('', decimalCount), value);
      const text = buffer.takeText();
      expect(text).toBe(formatFixed(value, decimalCount));
      expect(roundFixed(value, decimalCount)).toBe(Number(text));
      expect(Math.abs(Number(text) - value)).toBeLessThan(0.51 * 10 ** -decimalCount);
    }),
  );
});

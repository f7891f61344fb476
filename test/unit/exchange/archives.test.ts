import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { measureDistanceM } from '../../../src/core/telemetry/geodesy';
import { createChannelInterpolator } from '../../../src/core/telemetry/logInterpolation';
import { formatRaceBoxCsv } from '../../support/loggerFiles';
import { buildRczEntries, formatRcz, listSplitRows } from '../../support/rczFiles';
import { findMaxDifference, getLoggedRide, readLog, readTelemetryText } from '../../support/telemetryFiles';

const RIDE = getLoggedRide();

describe('a RaceChrono archive', () => {
  test('gives its fixes, engine channels, laps, line, splits and track name', async () => {
    const { log, trackName, splitGates, missingParts } = await readTelemetryText(formatRcz(RIDE));
    expect([log.format, log.startEpochMs, trackName, missingParts]).toEqual([
      'rcz',
      RIDE.startEpochMs,
      'Test Ring',
      [],
    ]);
    for (const [field, tolerance] of Object.entries({
      timeMs: 1e-9,
      latitudeDeg: 1e-7,
      longitudeDeg: 1e-7,
      speedKmh: 0.01,
      altitudeM: 0.001,
    })) {
      expect(
        findMaxDifference(
          log.fixes[field],
          RIDE.rows.map((row) => row[field]),
        ),
        field,
      ).toBeLessThan(tolerance);
    }
    expect(createChannelInterpolator(log, 'rpm')(RIDE.rows[300].timeMs + 50)).toBe(RIDE.rows[300].rpm);
    expect(log.laps.map(({ startMs, kind }) => [startMs, kind])).toEqual(
      ['timed', 'timed', 'excluded'].map((kind, index) => [Math.round(RIDE.crossingTimesMs[index]), kind]),
    );
    const expectedPoints = [RIDE.gate, ...listSplitRows(RIDE)];
    expect([log.gate, ...splitGates].map((gate, index) => measureDistanceM(gate, expectedPoints[index]) < 0.1)).toEqual(
      [true, true, true],
    );
  });

  const buildCanEntries = (channelId, timesMs, getValue) => ({
    [`channel2_12_200_${channelId}_${channelId}_3`]: new Uint8Array(Float64Array.from(timesMs, getValue).buffer),
    [`channel_12_200_${channelId}_1_1`]: new Uint8Array(
      BigInt64Array.from(timesMs.map((timeMs) => BigInt(RIDE.startEpochMs + timeMs))).buffer,
    ),
  });

  test.each([
    ['gear', { 1004: 3 }, 3],
    ['brakePct', { 1002: 40 }, 40],
    ['brakePressureBar', { 1033: 1200 }, 12],
    ['throttlePct', { 10071: 70 }, 70],
    ['throttlePct', { 10025: 60, 10071: 70 }, 60],
  ])('gives %s from the channels %o', async (channel, valueById, expectedValue) => {
    const canEntries = Object.entries(valueById).map(([id, value]) => buildCanEntries(id, [0, 1000], () => value));
    const log = await readLog(zipSync(Object.assign(buildRczEntries(RIDE), ...canEntries)));
    expect(createChannelInterpolator(log, channel)(500)).toBe(expectedValue);
  });

  test.each([0, 1])('downsamples a long CAN channel with its times, at compression level %i', async (level) => {
    const timesMs = Array.from({ length: 110_000 }, (_, index) => index);
    const canEntries = buildCanEntries(1002, timesMs, (timeMs) => timeMs % 100);
    const { timeMs, channels } = await readLog(zipSync({ ...buildRczEntries(RIDE), ...canEntries }, { level }));
    const keptTimesMs = timeMs.filter((sampleMs, index) => channels.brakePct[index] === sampleMs % 100);
    expect([keptTimesMs.length, channels.brakePct.filter(Number.isFinite).length]).toEqual([36_667, 36_667]);
  });

  test('of one lap gives that lap, and is complete although it lists the others', async () => {
    const [, startMs, endMs] = RIDE.crossingTimesMs.map(Math.round);
    const rows = RIDE.rows.filter(({ timeMs }) => timeMs > startMs - 4000 && timeMs < endMs + 4000);
    const entries = Object.entries(buildRczEntries({ ...RIDE, rows })).reverse();
    const { log, missingParts } = await readTelemetryText(zipSync(Object.fromEntries(entries)));
    expect([log.laps.map(({ durationMs }) => durationMs), missingParts]).toEqual([[endMs - startMs], []]);
  });

  test('is read from its primary receiver only', async () => {
    const entries = buildRczEntries(RIDE);
    const phoneEntries = {
      channel_1_7_0_1_1: entries.channel_5_200_10024_1_1,
      channel_1_7_0_3_1: entries.channel_1_100_0_3_1,
    };
    expect(await readLog(zipSync({ ...phoneEntries, ...entries }))).toEqual(await readLog(formatRcz(RIDE)));
  });

  test.each([
    ['states more than the limit', 4e9, 'tooLarge'],
    ['would not fit in memory', 4e8, 'tooLarge'],
    ['expands past its stated size', 8, 'invalidContent'],
  ])('is refused when an entry %s', async (_name, sizeBytes, code) => {
    const bytes = Buffer.from(formatRcz(RIDE));
    bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf('PK\x01\x02', bytes.lastIndexOf('channel_1_100_0_3_1')) + 24);
    await expect(readLog(bytes)).rejects.toMatchObject({ code });
  });
});

describe('a gzipped file', () => {
  const text = formatRaceBoxCsv(RIDE);

  test('gives the same log, also in several members', async () => {
    const members = [text.slice(0, 50_000), text.slice(50_000)].map((part) => gzipSync(part));
    for (const bytes of [gzipSync(text), Buffer.concat(members)])
      expect(await readTelemetryText(bytes)).toEqual(await readTelemetryText(text));
  });

  test('continues after a member that ends exactly with a chunk', async () => {
    const splitIndex = 4096 - gzipSync('', { level: 0 }).length;
    const members = [text.slice(0, splitIndex), text.slice(splitIndex)].map((part) => gzipSync(part, { level: 0 }));
    expect(members[0]).toHaveLength(4096);
    expect(await readTelemetryText(Buffer.concat(members))).toEqual(await readTelemetryText(text));
  });

  test('that is truncated gives its whole rows, and is incomplete', async () => {
    const { log, missingParts } = await readTelemetryText(gzipSync(text).subarray(0, 12_000));
    expect(log.fixes.speedKmh).toEqual((await readLog(text)).fixes.speedKmh.subarray(0, log.timeMs.length));
    expect(missingParts).toEqual([{ kind: 'end', startMs: log.durationMs, endMs: null, lapCount: 0 }]);
  });

  test('with a changed digit is refused', async () => {
    const bytes = gzipSync(text, { level: 0 });
    bytes[bytes.indexOf('1.027')]++;
    await expect(readLog(bytes)).rejects.toThrow('the gzip data is damaged: incorrect data check');
  });
});

test.each([
  ['LapTimer as CSV', '<?xml version="1.0"?>\n<LapTimerDB><lap/></LapTimerDB>'],
  ['Race Studio as CSV', '<hCNF\0\0'],
  ['Save it as CSV', zipSync({ 'xl/workbook.xml': new Uint8Array(1) })],
  ['Unpack it', zipSync({ 'ride.csv': new Uint8Array(1) })],
  ['CSV UTF-8', Buffer.from('\ufeffTime,RPM\n0,1\n', 'utf16le')],
])('a file in another native format is refused with the advice "%s"', async (advice, content) => {
  await expect(readLog(content)).rejects.toMatchObject({
    code: 'nativeFormat',
    advice: expect.stringContaining(advice),
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatAimCsv, formatGpx, formatNmea, formatRaceBoxCsv, formatVbo } from '../../support/loggerFiles';
import { findMaxDifference, formatLog, getLoggedRide, readLog, readTelemetryText } from '../../support/telemetryFiles';

const RIDE = { ...getLoggedRide(), rows: getLoggedRide().rows.filter(({ timeMs }) => timeMs % 1000 === 0) };
const DURATION_MS = RIDE.rows.at(-1).timeMs;
const AIM_TEXT = `Duration,${DURATION_MS / 1000}\n${formatAimCsv(RIDE, 2)}`;
const LOG = await readLog(AIM_TEXT);
const TEXTS_WITH_DURATION = {
  'AiM CSV': AIM_TEXT,
  ...Object.fromEntries(['srt', 'csv', 'gpx', 'vbo'].map((format) => [`our ${format}`, formatLog(LOG, format)])),
};
const TEXTS = {
  ...TEXTS_WITH_DURATION,
  CSV: formatRaceBoxCsv(RIDE),
  GPX: formatGpx(RIDE),
  VBO: formatVbo(RIDE, 'racebox'),
  NMEA: formatNmea(RIDE),
};

function expectOriginalFixes({ fixes }) {
  for (const field of ['latitudeDeg', 'longitudeDeg']) {
    expect(
      findMaxDifference(
        fixes[field],
        fixes.timeMs.map((timeMs) => RIDE.rows[timeMs / 1000][field]),
      ),
    ).toBeLessThan(1e-6);
  }
}

test.each(Object.entries(TEXTS_WITH_DURATION))(
  '%s that is truncated anywhere states its missing end',
  async (_name, text) => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: text.length >> 3, max: text.length >> 1 }),
        fc.boolean(),
        async (length, isAtLineEnd) => {
          const { log, missingParts } = await readTelemetryText(
            text.slice(0, isAtLineEnd ? text.indexOf('\n', length) + 1 : length),
          );
          expect(missingParts).toMatchObject([
            { kind: 'end', startMs: log.durationMs, endMs: expect.closeTo(DURATION_MS, -3) },
          ]);
          expectOriginalFixes(log);
        },
      ),
      { numRuns: 8 },
    );
  },
);

test('the laps that the header lists after the last row are counted', async () => {
  const { log, missingParts } = await readTelemetryText(AIM_TEXT.slice(0, AIM_TEXT.length / 2));
  expect([log.laps, missingParts[0].lapCount]).toEqual([LOG.laps.slice(0, 1), 2]);
});

test('a total row does not make a file incomplete', async () => {
  expect((await readTelemetryText('Time,RPM\n0,1\n1,2\nTotal,3\n')).missingParts).toEqual([
    { kind: 'values', count: 1 },
  ]);
});

describe.each(Object.entries(TEXTS))('%s', (_name, text) => {
  test('that is whole has no missing part', async () => {
    expect((await readTelemetryText(text)).missingParts).toEqual([]);
  });

  test.each(['\0', '\ufffd#<$'])('with a middle of %j keeps both ends, and states the gap', async (filler) => {
    const [startOffset, endOffset] = [0.4, 0.6].map((fraction) => Math.round(fraction * text.length));
    const { log, missingParts } = await readTelemetryText(
      text.slice(0, startOffset) + filler.repeat(5000) + text.slice(endOffset),
    );
    expect(missingParts[0]).toMatchObject({ kind: 'gap', endMs: expect.closeTo(0.6 * DURATION_MS, -4.5) });
    expect(log.durationMs).toBeCloseTo(DURATION_MS, -3);
    expectOriginalFixes(log);
  });
});

test.each([
  ['CSV', /,-0\.027,/, ',#VALUE!,'],
  ['CSV', /T09:04:10/, 'T09:82:10'],
  ['GPX', /T09:04:10/, 'T09:82:10'],
  ['GPX', /(?<=09:04:10[^]*?)<ele>/, '<<ele>'],
  ['VBO', /(?<=090410\.00 )\S+/, 'x'],
  ['NMEA', /GNRMC,090410/, 'GNRMC,090411'],
])('one invalid value in %s drops at most its row', async (name, pattern, replacement) => {
  const { log, missingParts } = await readTelemetryText(TEXTS[name].replace(pattern, replacement));
  expect(log.timeMs.length).toBeGreaterThanOrEqual(RIDE.rows.length - 1);
  expect(missingParts).toEqual([{ kind: 'values', count: 1 }]);
});

import DJISRTParser from 'dji_srt_parser';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createSrtReader } from '../../../src/core/formats/srt/srtReader';
import { createSrtFormatter } from '../../support/srtBlocks';
import { parseSrt } from '../../support/testApp';

const START = { startEpochMs: Date.UTC(2026, 5, 14, 12, 3, 27), utcOffsetMin: 120 };
const NO_VALUES = {
  fix: null,
  speedKmh: null,
  leanDeg: null,
  rpm: null,
  speedObdKmh: null,
  throttlePct: null,
  coolantC: null,
  intakeC: null,
};

function formatFile(blocks) {
  const formatBlock = createSrtFormatter(START);
  const defaults = { fixAgeMs: null, runningLap: null, closedLap: null, flashMs: null };
  return blocks
    .map((block, index) => formatBlock({ ...defaults, index, ...block, values: { ...NO_VALUES, ...block.values } }))
    .join('');
}

function splitAtOffsets(bytes, offsets) {
  const bounds = [0, ...offsets.map((offset) => offset % (bytes.length + 1)).sort((a, b) => a - b), bytes.length];
  return bounds.slice(1).map((endOffset, index) => bytes.subarray(bounds[index], endOffset));
}

const createDecimalArbitrary = (min, max, scale) =>
  fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
const createCoordinateArbitrary = (limit) => createDecimalArbitrary(-limit, limit, 1e6).filter((value) => value !== 0);
const blocksArbitrary = fc.array(
  fc
    .record({
      fix: fc.option(
        fc.record({
          latitudeDeg: createCoordinateArbitrary(90),
          longitudeDeg: createCoordinateArbitrary(180),
          altitudeM: fc.option(createDecimalArbitrary(-400, 5000, 10)),
          headingDeg: fc.option(createDecimalArbitrary(0, 359, 10)),
          accuracyM: fc.option(createDecimalArbitrary(0, 100, 10)),
        }),
      ),
      speedKmh: fc.option(createDecimalArbitrary(0, 400, 10)),
      leanDeg: fc.option(createDecimalArbitrary(-70, 70, 10)),
      rpm: fc.option(fc.nat(16_383)),
      speedObdKmh: fc.option(fc.nat(255)),
      throttlePct: fc.option(fc.nat(100)),
      coolantC: fc.option(createDecimalArbitrary(-40, 215, 1)),
      intakeC: fc.option(createDecimalArbitrary(-40, 215, 1)),
    })
    .map((values) => ({ values, fixAgeMs: values.fix && 40 })),
  { minLength: 1, maxLength: 8 },
);

const FIX = { latitudeDeg: 48.1251, longitudeDeg: 2.346515, altitudeM: 112.4, headingDeg: 203.4, accuracyM: 3 };
const FULL_BLOCK = {
  values: {
    fix: FIX,
    speedKmh: 142.3,
    rpm: 9850,
    leanDeg: -41.2,
    throttlePct: 87,
    coolantC: 92,
    intakeC: 31,
    speedObdKmh: 140,
  },
  fixAgeMs: 340,
  runningLap: { index: 3, startMs: -72_400 },
  closedLap: { index: 1, startMs: -150_000, durationMs: 77_600, kind: 'pit', source: 'automatic' },
  flashMs: 12,
};

describe('SRT writer', () => {
  test('writes the documented block layout', () => {
    expect(formatFile([FULL_BLOCK])).toBe(
      '1\n00:00:00,000 --> 00:00:00,100\n<font size="28">FrameCnt: 1, DiffTime: 100ms\n2026-06-14 14:03:27.000\n' +
        '[latitude: 48.125100] [longitude: 2.346515] [rel_alt: 0.0 abs_alt: 112.4] [speed: 142.3] [rpm: 9850] ' +
        '[lean: -41.2] [lap: 3] [laptime: 00:01:12.400] [laptime_ms: 72400] [last_lap_start_ms: -150000] ' +
        '[last_lap_ms: 77600] [last_lap_kind: 3] [last_lap_source: 1] [throttle: 87] [coolant: 92] [intake: 31] ' +
        '[speed_obd: 140] [speed_twod: 142.3] [utc_offset_min: 120] [heading: 203.4] [fix_age_ms: 340] ' +
        '[fix_accuracy: 3.0] [flash: 1] [flash_ms: 12] </font>\n\n',
    );
  });

  test('writes neither a zero coordinate nor a negative zero', () => {
    const text = formatFile([{ values: { fix: { ...FIX, longitudeDeg: -0.0000003 }, leanDeg: -0.04 } }]);
    expect(text).toContain('[longitude: 0.000001]');
    expect(text).toContain('[lean: 0.0]');
  });

  test('dji_srt_parser reads every numeric key, also around blocks without values', () => {
    const parser = DJISRTParser(formatFile([FULL_BLOCK, FULL_BLOCK, {}, FULL_BLOCK, FULL_BLOCK]), 'test.SRT');
    expect(parser.rawMetadata()).toHaveLength(5);
    expect(parser.rawMetadata()[4]).toMatchObject({
      latitude: 48.1251,
      longitude: 2.346515,
      speed: 142.3,
      lean: -41.2,
      laptime_ms: 72_800,
    });
    expect(parser.metadata().packets.at(-1).SPEED.TWOD).toBeCloseTo(142.3);
  });
});

describe('SRT reader', () => {
  test('returns the values that were written', () => {
    fc.assert(
      fc.property(blocksArbitrary, (blocks) => {
        const log = parseSrt(formatFile(blocks));
        expect(log).toMatchObject({ ...START, durationMs: blocks.length * 100 });
        for (const channel of Object.keys(NO_VALUES).slice(1)) {
          const actualValues = blocks.map((_, index) => log.channels[channel]?.[index] ?? NaN);
          expect(actualValues).toEqual(blocks.map(({ values }) => values[channel] ?? NaN));
        }
        const fixes = blocks.flatMap(({ values }, index) =>
          values.fix ? [{ ...values.fix, timeMs: index * 100 - 40 }] : [],
        );
        for (const field of [...Object.keys(FIX), 'timeMs']) {
          expect([...log.fixes[field]]).toEqual(fixes.map((fix) => fix[field] ?? NaN));
        }
      }),
    );
  });

  test('reads lap records and exact flash times', () => {
    expect(parseSrt(formatFile([FULL_BLOCK]))).toMatchObject({ laps: [FULL_BLOCK.closedLap], flashTimesMs: [12] });
  });

  test('gives the same log for any split into chunks', () => {
    fc.assert(
      fc.property(blocksArbitrary, fc.array(fc.nat(), { maxLength: 30 }), (blocks, offsets) => {
        const bytes = new TextEncoder().encode(formatFile(blocks));
        const reader = createSrtReader();
        splitAtOffsets(bytes, offsets).forEach((chunk) => reader.pushChunk(chunk));
        expect(reader.finishLog()).toEqual(parseSrt(bytes));
      }),
    );
  });

  test('a file truncated at any byte gives every complete block and no partial one', () => {
    const text = formatFile([FULL_BLOCK, {}, FULL_BLOCK]);
    for (let length = 0; length <= text.length; length++) {
      const wholeBlockCount = text.slice(0, length).split('</font>').length - 1;
      const log = parseSrt(text.slice(0, length));
      expect(log.timeMs).toHaveLength(wholeBlockCount);
      expect([...log.fixes.longitudeDeg]).toEqual(Array(Math.ceil(wholeBlockCount / 2)).fill(FIX.longitudeDeg));
    }
  });

  test('corrupted bytes give no exception and strictly increasing times', () => {
    fc.assert(
      fc.property(blocksArbitrary, fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 60 }), (blocks, edits) => {
        const bytes = new TextEncoder().encode(formatFile(blocks));
        for (const [offset, byte] of edits) bytes[offset % bytes.length] = byte;
        const log = parseSrt(bytes);
        for (const times of [log.timeMs, log.fixes.timeMs]) {
          expect(times.every((timeMs, index) => index === 0 || timeMs > times[index - 1])).toBe(true);
        }
      }),
    );
  });

  const buildDjiFile = (...pairLines) =>
    pairLines
      .map(
        (pairs, index) =>
          `${index + 1}\n00:00:0${index},000 --> 00:00:0${index + 1},000\n<font size="36">SrtCnt : 1, DiffTime : 33ms\n2022-08-07 13:40:40,774,808\n${pairs}\n`,
      )
      .join('\n');
  const POSITION_PAIRS = '[shutter : 1/80.0] [color_md : default] [latitude: 31.5] [longitude: -74.25] ';

  test.each([
    ['no blank line after the last block', buildDjiFile(`${POSITION_PAIRS}</font>`)],
    ['a BOM and CRLF', `\uFEFF${buildDjiFile(`${POSITION_PAIRS}</font>`).replaceAll('\n', '\r\n')}`],
    ['the closing tag on its own line', buildDjiFile(`${POSITION_PAIRS}\n</font>`)],
    ['"longtitude" and spaces before colons', buildDjiFile('[Latitude : 31.5] [longtitude : -74.25] </font>')],
    [
      'zero coordinates before the first fix',
      buildDjiFile('[latitude: 0.0] [longitude: 0.0] </font>', `${POSITION_PAIRS}</font>`),
    ],
  ])('reads a DJI file with %s', (_description, text) => {
    const { fixes } = parseSrt(text);
    expect([...fixes.latitudeDeg, ...fixes.longitudeDeg]).toEqual([31.5, -74.25]);
  });

  test('refuses the GPS(...) dialect by name', () => {
    expect(() => parseSrt(buildDjiFile('GPS(149.0251,-20.2533,16) BAROMETER:1.9'))).toThrow('"GPS(...)"');
  });
});

describe('lap keys', () => {
  const RUNNING_LAPS = [
    null,
    ...Array(3).fill({ index: 1, startMs: 40 }),
    ...Array(2).fill({ index: 2, startMs: 375 }),
  ];
  const TEXT = formatFile(RUNNING_LAPS.map((runningLap) => ({ runningLap })));

  test('give the running laps, and without a record no complete lap', () => {
    expect(parseSrt(TEXT)).toMatchObject({
      laps: [],
      runningLaps: [
        { index: 1, startMs: 40, endMs: 400 },
        { index: 2, startMs: 375, endMs: 600 },
      ],
    });
  });

  test('give complete laps in a file with only lap and laptime', () => {
    const { laps } = parseSrt(TEXT.replace(/\[laptime_ms: \d+\] /g, ''));
    expect(laps).toEqual([
      { index: 1, startMs: 40, durationMs: 335, uncertaintyMs: null, kind: 'timed', source: 'manual' },
    ]);
  });
});

test.each([0, 3])('an invalid future time in block %i drops only that block', (blockIndex) => {
  const text = formatFile(Array(8).fill({ values: { fix: FIX }, fixAgeMs: 0 }));
  const log = parseSrt(text.replace(`00:00:00,${blockIndex}00 --> 00`, `09:00:00,${blockIndex}00 --> 09`));
  expect([log.timeMs.length, log.fixes.timeMs.length, log.durationMs]).toEqual([7, 7, 800]);
});

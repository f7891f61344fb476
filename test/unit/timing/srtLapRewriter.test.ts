import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSrtLapRewriter } from '../../../src/core/formats/srt/srtLapRewriter';
import { createSrtFormatter } from '../../../src/core/formats/srt/srtWriter';
import { parseSrt } from '../../support/testApp';

const BLOCK_TIMES_MS = Array.from({ length: 20 }, (_, index) => index * 100);
const GATE = { latitudeDeg: 47.5, longitudeDeg: -2.25, headingDeg: 90.5, halfWidthM: 12 };
const NO_LAPS = { gate: null, laps: [], replacedLaps: [], runningLap: null, keepRunningLapFromMs: Infinity };

function formatFile(runningLap = null) {
  const formatBlock = createSrtFormatter({ startEpochMs: 0, utcOffsetMin: 0 });
  const fix = { ...GATE, altitudeM: 100, accuracyM: 3 };
  const values = {
    fix,
    speedKmh: 99,
    leanDeg: -20,
    rpm: 9000,
    throttlePct: 50,
    coolantC: 90,
    intakeC: null,
    speedObdKmh: 98,
  };
  return BLOCK_TIMES_MS.map((_, index) =>
    formatBlock({ index, values, fixAgeMs: 0, flashMs: null, runningLap, closedLap: null }),
  ).join('');
}

function rewriteLaps(text, fileLaps, chunkSize = text.length) {
  let output = '';
  const rewriter = createSrtLapRewriter(BLOCK_TIMES_MS, { ...NO_LAPS, ...fileLaps }, (part) => (output += part));
  for (let offset = 0; offset < text.length; offset += chunkSize)
    rewriter.pushChunk(new TextEncoder().encode(text.slice(offset, offset + chunkSize)));
  rewriter.finishRewrite();
  return output;
}

function buildLaps(durationsMs, source) {
  let endMs = -150;
  return durationsMs.map((durationMs, index) => ({
    index: index + 1,
    startMs: (endMs += durationMs) - durationMs,
    durationMs,
    kind: 'timed',
    source,
  }));
}

test('for any laps and chunk size, the laps read back, and removing them restores every byte', () => {
  const original = formatFile();
  const durationsArbitrary = fc.array(fc.nat(700), { maxLength: 6 });
  fc.assert(
    fc.property(
      durationsArbitrary,
      durationsArbitrary,
      fc.integer({ min: 5, max: 2000 }),
      (durationsMs, replacedMs, chunkSize) => {
        const expected = {
          gate: GATE,
          laps: buildLaps(durationsMs, 'automatic'),
          replacedLaps: buildLaps(replacedMs, 'replaced'),
        };
        const text = rewriteLaps(original, expected, chunkSize);
        expect(parseSrt(text)).toMatchObject(expected);
        expect(rewriteLaps(text, {}, chunkSize)).toBe(original);
      },
    ),
  );
});

test('the running lap is written where the recorder writes it, or kept', () => {
  const runningLap = { index: 4, startMs: -30 };
  expect(rewriteLaps(formatFile(), { runningLap })).toBe(formatFile(runningLap));
  expect(rewriteLaps(formatFile(runningLap), { keepRunningLapFromMs: 0 })).toBe(formatFile(runningLap));
});

test('a cut last block is dropped, and a missing one is an error', () => {
  expect(rewriteLaps(`${formatFile()}21\n00:00:02,000 --> 00:0`, {})).toBe(formatFile());
  expect(() => rewriteLaps(formatFile().slice(0, -500), {})).toThrow(/expected 20/);
});

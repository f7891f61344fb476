import { expect, test } from 'vitest';

import { createGaugeValueReader } from '../../../companion/gauges/gaugeValues';
import { parseMessage, serializeMessage } from '../../../companion/replay/protocol';
import { createSrtFormatter } from '../../support/srtBlocks';
import { parseSrt } from '../../support/testApp';

const LAPS = [
  { index: 1, startMs: 0, durationMs: 60_000, kind: 'timed', source: 'manual' },
  { index: 2, startMs: 60_000, durationMs: 66_000, kind: 'timed', source: 'manual' },
];

/** A fix a second, at a constant speed within each lap. */
function generateCircleLog() {
  const formatBlock = createSrtFormatter({ startEpochMs: 0, utcOffsetMin: 0 });
  const absentKeys = 'speedKmh rpm leanDeg throttlePct coolantC intakeC speedObdKmh altitudeM headingDeg accuracyM';
  const absentValues = Object.fromEntries(absentKeys.split(' ').map((key) => [key, null]));
  const blocks = Array.from({ length: 127 }, (_, timeS) => {
    const angleRad = 2 * Math.PI * (timeS < 60 ? timeS / 60 : (timeS - 60) / 66);
    const fix = {
      ...absentValues,
      latitudeDeg: 1 + 0.003 * Math.sin(angleRad),
      longitudeDeg: 1 + 0.003 * Math.cos(angleRad),
    };
    const events = { flashMs: null, runningLap: null, closedLap: null };
    return formatBlock({ index: 10 * timeS, values: { ...absentValues, fix }, fixAgeMs: 0, ...events });
  });
  return { ...parseSrt(blocks.join('')), laps: LAPS };
}

test('the lap values refer to the laps that are complete at that time', () => {
  const readValues = createGaugeValueReader(generateCircleLog());
  expect(readValues(5000)).toMatchObject({ lapIndex: 1, lapElapsedMs: 5000, bestLapMs: null, deltaMs: null });
  expect(readValues(76_500)).toMatchObject({ lapIndex: 2, lapElapsedMs: 16_500, lastLapMs: 60_000, bestLapMs: 60_000 });
  expect(readValues(76_500).deltaMs).toBeCloseTo(1500, -2);
  expect(readValues(130_000)).toMatchObject({ position: null, lapIndex: null, lastLapMs: 66_000, deltaMs: null });
});

test('the page receives the same log, absent values included', () => {
  const log = generateCircleLog();
  expect(parseMessage(serializeMessage(log))).toEqual(log);
});

test('a lap that was still running at STOP shows the time that the file has', () => {
  const log = parseSrt(
    '1\n00:00:05,000 --> 00:00:05,100\n<font size="28">FrameCnt: 1, DiffTime: 100ms\n[lap: 3] [laptime: 00:01:12.400] </font>\n\n',
  );
  expect(createGaugeValueReader(log)(5040)).toMatchObject({ lapIndex: 3, lapElapsedMs: 72_440 });
});

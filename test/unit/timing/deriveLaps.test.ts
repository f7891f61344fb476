import { describe, expect, test } from 'vitest';

import { timeSession } from '../../../bench/harness/timeSession';
import { numberLaps } from '../../../src/core/formats/lapRecord';
import { runToCompletion } from '../../../src/core/runtime/computation';
import { NO_LAP_EDITS } from '../../../src/core/telemetry/lapEdits';
import { deriveLaps } from '../../../src/core/timing/deriveLaps';
import { buildLog, generateFixes, LAP_MS, placeGate, SPEED_MPS } from './syntheticRide';

const FIRST_PASS_MS = 100_000 / SPEED_MPS;
const { log: LOG, track: TRACK } = timeSession(buildLog(generateFixes()), [], { gate: placeGate(), finishGate: null });
const listKinds = ({ laps }) => laps.map(({ kind }) => kind);
const getTimeMs = (lapCount) => Math.round(FIRST_PASS_MS + lapCount * LAP_MS);
const buildLaps = (...intervalsMs) =>
  numberLaps(
    intervalsMs.map(([startMs, endMs]) => ({
      startMs,
      durationMs: endMs - startMs,
      kind: 'timed',
      source: 'automatic',
    })),
  );
/** Laps between consecutive positions, which are in laps from the first pass. */
const buildLoggerLaps = (...positions) =>
  buildLaps(...positions.slice(1).map((end, index) => [positions[index], end].map(getTimeMs)));

describe('presses', () => {
  function derivePressedLaps(...presses) {
    const edits = {
      ...NO_LAP_EDITS,
      presses: presses.map(([button, position]) => ({ button, timeMs: getTimeMs(position) })),
    };
    return runToCompletion(deriveLaps(LOG, TRACK, edits));
  }

  test('FINISH in the middle of a lap gives no best lap', () => {
    const timing = derivePressedLaps(['start', 0], ['lap', 1], ['finish', 1.4]);
    expect([timing.method, ...listKinds(timing)]).toEqual(['pressed', 'timed', 'partial']);
    expect(timing.lapsByMethod.gps).toHaveLength(3);
  });

  test('a second START continues the numbering, and its short lap is not the best', () => {
    const { laps, bestLap } = derivePressedLaps(['start', 0], ['finish', 1], ['start', 1.2], ['lap', 2]);
    expect([laps[1].index, laps[1].kind, bestLap.index]).toEqual([2, 'partial', 1]);
  });

  test('stray presses leave the GPS laps', () => {
    expect(derivePressedLaps(['start', 0.5], ['lap', 0.9])).toMatchObject({ method: 'gps', laps: { length: 3 } });
  });
});

describe('a logger’s file', () => {
  test('has its gate centered, if its owner set it from the pit lane', () => {
    const gate = { ...placeGate(0, -18), halfWidthM: 10 };
    expect(listKinds(timeSession(buildLog(generateFixes(), { gate })))).toEqual(['timed', 'timed', 'timed']);
  });

  test('keeps its laps, and those of a false trigger are never the best', () => {
    const timing = timeSession(buildLog(generateFixes(), { laps: buildLoggerLaps(0, 0.1, 1, 2, 3) }));
    expect([timing.method, ...listKinds(timing)]).toEqual(['file', 'partial', 'partial', 'timed', 'timed']);
  });

  test('is timed from its positions when its laps are rounded to its rows at 1 Hz', () => {
    const rowTimesMs = [0, 1, 2, 3].map((lapCount) => 1000 * Math.ceil(getTimeMs(lapCount) / 1000));
    const laps = buildLaps(...[1, 2, 3].map((index) => rowTimesMs.slice(index - 1)));
    const { method, bestLap, lapsByMethod } = timeSession(buildLog(generateFixes(), { laps }));
    expect([method, lapsByMethod.file[0].uncertaintyMs]).toEqual(['gps', 1000]);
    expect(bestLap.durationMs).toBeCloseTo(LAP_MS, -1);
  });

  test('has its lap from the pit lane marked as an out lap', () => {
    const fixes = generateFixes({ startM: -30, getSpeedMps: (distanceM) => Math.min(30, Math.max(8, distanceM / 5)) });
    const { laps } = timeSession(buildLog(fixes), [], { gate: placeGate(), finishGate: null });
    const timing = timeSession(buildLog(fixes, { laps: laps.map((lap) => ({ ...lap, kind: 'timed' })) }));
    expect(listKinds(timing)).toEqual(['out', 'timed', 'timed']);
  });

  test('of one lap keeps that lap at any gate', () => {
    const laps = buildLoggerLaps(0, 1);
    const log = buildLog(generateFixes({ lapCount: 1 }), { laps });
    expect(timeSession(log, [], { gate: placeGate(0, 100, 270), finishGate: null }).laps).toEqual(laps);
  });

  test('with runs gives an open track, at whose gates GPS timing agrees', () => {
    const laps = buildLaps(...[0, 1, 2].map((start) => [start, start + 0.5].map(getTimeMs)));
    const { track, lapsByMethod } = timeSession(buildLog(generateFixes(), { laps }));
    expect([track.finishGate.headingDeg, lapsByMethod.file]).toEqual([expect.closeTo(270, 0), laps]);
    expect(lapsByMethod.gps.map(({ durationMs }) => durationMs)).toEqual(Array(3).fill(expect.closeTo(LAP_MS / 2, -2)));
  });
});

describe('a lap keeps the number that it had on the Console', () => {
  const fixes = generateFixes({ getSpeedMps: (distanceM) => (distanceM < 50 ? 10 : SPEED_MPS) });
  const { log, laps } = timeSession(buildLog(fixes), [], TRACK);
  const deriveAfter = (liveLaps, estimatedLog) =>
    runToCompletion(deriveLaps({ ...estimatedLog, liveLaps: numberLaps(liveLaps) }, TRACK, NO_LAP_EDITS));

  test('when only the trajectory has the out lap', () => {
    expect(deriveAfter(laps.slice(1), log)).toMatchObject({
      laps: [
        { ...laps[1], index: 1 },
        { ...laps[2], index: 2 },
      ],
      runningLap: { index: 3 },
    });
  });

  test('when only the Console had the out lap', () => {
    const laterLog = timeSession(buildLog(fixes.filter(({ distanceM }) => distanceM > 20))).log;
    const timing = deriveAfter(laps, laterLog);
    expect(timing.laps.map(({ index, kind }) => `${index} ${kind}`)).toEqual(['1 out', '2 timed', '3 timed']);
  });

  test('and its launch, when only the Console had one and the line has not moved', () => {
    const [first] = deriveAfter([], LOG).laps;
    const standingLap = {
      ...first,
      startMs: first.startMs - 3000,
      durationMs: first.durationMs + 3000,
      kind: 'standing',
    };
    expect(deriveAfter([standingLap], LOG).laps[0]).toEqual(standingLap);
    expect(deriveAfter([{ ...standingLap, durationMs: first.durationMs }], LOG).laps[0]).toEqual(first);
  });

  test('unless that would remove a whole lap', () => {
    expect(listKinds(deriveAfter(buildLoggerLaps(1, 2, 3), LOG))).toEqual(['timed', 'timed', 'timed']);
  });
});

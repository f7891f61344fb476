import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFixTimeMapper } from '../../../src/core/gnss/fixTimeMapper';

const EPOCH_MS = Date.UTC(2026, 5, 14);
const STEP_TIME_MS = 10_100;
const latenciesArbitrary = fc.array(fc.integer({ min: 200, max: 450 }), { minLength: 30, maxLength: 30 });
const stepArbitrary = fc.oneof(fc.integer({ min: 1000, max: 1e9 }), fc.integer({ min: -1e9, max: -1000 }));

/** Maps one fix per second, and returns the intervals between the mapped times. */
function mapIntervals(latenciesMs, { wallErrorMs = 0, wallStepMs = 0, sourceStepMs = 0 }) {
  const mapper = createFixTimeMapper('phone');
  const timesMs = latenciesMs.map((latencyMs, index) => {
    const measuredMs = index * 1000;
    const monotonicMs = measuredMs + latencyMs;
    const epochMs = EPOCH_MS + wallErrorMs + monotonicMs + (monotonicMs > STEP_TIME_MS ? wallStepMs : 0);
    if (index === 20) mapper.requestEstimate('resume');
    return mapper.mapFixTime(EPOCH_MS + measuredMs + (measuredMs > STEP_TIME_MS ? sourceStepMs : 0), {
      monotonicMs,
      epochMs,
    });
  });
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

test('jitter, a wrong wall clock and a wall-clock step leave every interval exact', () => {
  fc.assert(
    fc.property(
      latenciesArbitrary,
      fc.integer({ min: -5000, max: 5000 }),
      stepArbitrary,
      fc.boolean(),
      (latenciesMs, wallErrorMs, wallStepMs, isSourceStepped) => {
        const intervalsMs = mapIntervals(latenciesMs, {
          wallErrorMs,
          wallStepMs,
          sourceStepMs: isSourceStepped ? wallStepMs : 0,
        });
        expect(new Set(intervalsMs)).toEqual(new Set([1000]));
      },
    ),
  );
});

test('a batch that a stalled thread delivers late keeps its intervals', () => {
  const latenciesMs = Array.from({ length: 30 }, (_, index) =>
    index >= 5 && index < 15 ? 15_000 - index * 1000 : 300,
  );
  expect(new Set(mapIntervals(latenciesMs, {}))).toEqual(new Set([1000]));
});

test.each([3_600_000, -3_600_000])(
  'after its own clock steps by %i ms, a source returns to real time',
  (sourceStepMs) => {
    const intervalsMs = mapIntervals(Array(30).fill(300), { sourceStepMs });
    expect(Math.abs(intervalsMs.reduce((sumMs, intervalMs) => sumMs + intervalMs) - 29_000)).toBeLessThanOrEqual(300);
  },
);

test('at 25 Hz, delivery in bursts, a wall-clock step and a leap-second correction leave every interval exact', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 300 }),
      stepArbitrary,
      fc.nat(3),
      (burstIntervalMs, wallStepMs, leapSecondCount) => {
        const mapper = createFixTimeMapper('external');
        const errorsMs = Array.from({ length: 500 }, (_, index) => {
          const measuredMs = index * 40;
          const monotonicMs = Math.ceil((measuredMs + 20) / burstIntervalMs) * burstIntervalMs;
          const epochMs = EPOCH_MS + monotonicMs + (monotonicMs > STEP_TIME_MS ? wallStepMs : 0);
          const fixEpochMs = EPOCH_MS + measuredMs + (index < 100 ? leapSecondCount * 1000 : 0);
          return mapper.mapFixTime(fixEpochMs, { monotonicMs, epochMs }) - measuredMs;
        });
        expect(new Set(errorsMs).size).toBe(1);
      },
    ),
  );
});

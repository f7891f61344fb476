import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findBestLap } from '../../../src/core/telemetry/lap';
import { applyButtonPress, IDLE_LAP_TIMER_STATE } from '../../../src/core/timing/lapTimerState';

const MIN_LAP_MS = 10_000;

test('after any presses, laps are numbered, contiguous, and the best is never below the minimum', () => {
  const pressArbitrary = fc.tuple(fc.constantFrom('start', 'lap', 'lap', 'lap', 'finish'), fc.nat(25_000));
  fc.assert(
    fc.property(fc.array(pressArbitrary, { maxLength: 40, size: 'max' }), (presses) => {
      let state = IDLE_LAP_TIMER_STATE;
      let nowMs = 0;
      for (const [button, delayMs] of presses) {
        nowMs += delayMs;
        state = applyButtonPress(state, button, nowMs, MIN_LAP_MS);
        const { laps, runningLap } = state;
        laps.forEach((lap, index) => {
          expect(lap.index).toBe(index + 1);
          const nextLap = laps[index + 1] ?? runningLap;
          if (nextLap !== null) expect(nextLap.startMs).toBe(lap.startMs + lap.durationMs);
        });
        expect(findBestLap(laps)?.durationMs ?? MIN_LAP_MS).toBeGreaterThanOrEqual(MIN_LAP_MS);
      }
    }),
  );
});

import type { Clock } from '../runtime/clock';
import { runIsolated, type Logger } from '../runtime/logger';

/** A timer that is this late is taken to be stopped. */
const MAX_TIMER_DELAY_MS = 200;

/** A clock whose timers also fire from input events, because Android stops timers in the background. */
export interface BackgroundClock extends Clock {
  fireOverdueTimers: () => void;
}

export function createBackgroundClock(clock: Clock, logger: Logger): BackgroundClock {
  const pendingTimers = new Set<{ dueMs: number; fire: () => void }>();
  let lastCheckMs = -Infinity;
  return {
    ...clock,
    setTimer(callback, delayMs) {
      const timer = { dueMs: clock.getMonotonicMs() + delayMs, fire };
      const cancelClockTimer = clock.setTimer(fire, delayMs);
      pendingTimers.add(timer);
      function cancelTimer(): void {
        if (pendingTimers.delete(timer)) cancelClockTimer();
      }
      function fire(): void {
        cancelTimer();
        runIsolated(logger, 'A device timer', callback);
      }
      return cancelTimer;
    },
    fireOverdueTimers() {
      const nowMs = clock.getMonotonicMs();
      if (nowMs - lastCheckMs < MAX_TIMER_DELAY_MS) return;
      lastCheckMs = nowMs;
      pendingTimers.forEach(({ dueMs, fire }) => {
        if (nowMs - dueMs > MAX_TIMER_DELAY_MS) fire();
      });
    },
  };
}

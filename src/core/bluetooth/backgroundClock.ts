import type { Clock } from '../runtime/clock';
import { runIsolated, type Logger } from '../runtime/logger';
import type { Unsubscribe } from '../runtime/subscription';

/** A timer that is this late is treated as stopped. */
const MAX_TIMER_DELAY_MS = 200;

/** A clock whose timers also fire from input events, because Android stops timers in the background. */
export interface BackgroundClock extends Clock {
  fireOverdueTimers: () => void;
}

interface Timer {
  dueMs: number;
  callback: () => void;
  cancelClockTimer: Unsubscribe;
}

export function createBackgroundClock(clock: Clock, logger: Logger): BackgroundClock {
  const pendingTimers = new Set<Timer>();
  let lastCheckMs = -Infinity;

  function cancelTimer(timer: Timer): void {
    if (pendingTimers.delete(timer)) timer.cancelClockTimer();
  }

  function fireTimer(timer: Timer): void {
    cancelTimer(timer);
    runIsolated(logger, 'A device timer', timer.callback);
  }

  return {
    ...clock,
    setTimer(callback, delayMs) {
      const cancelClockTimer = clock.setTimer(() => fireTimer(timer), delayMs);
      const timer: Timer = { dueMs: clock.getMonotonicMs() + delayMs, callback, cancelClockTimer };
      pendingTimers.add(timer);
      return () => cancelTimer(timer);
    },
    fireOverdueTimers() {
      const nowMs = clock.getMonotonicMs();
      if (nowMs - lastCheckMs < MAX_TIMER_DELAY_MS) return;
      lastCheckMs = nowMs;
      pendingTimers.forEach((timer) => {
        if (nowMs - timer.dueMs > MAX_TIMER_DELAY_MS) fireTimer(timer);
      });
    },
  };
}

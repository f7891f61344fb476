import { SystemCalls } from '../../modules/system-calls';
import type { Clock } from '../core/runtime/clock';

export interface PhoneClock extends Clock {
  /** The time since boot at which `getMonotonicMs` is 0. */
  originSinceBootMs: number;
}

export function createClock(): PhoneClock {
  const originSinceBootMs = SystemCalls.getMonotonicMs();
  return {
    originSinceBootMs,
    getMonotonicMs: () => SystemCalls.getMonotonicMs() - originSinceBootMs,
    getEpochMs: () => Date.now(),
    getUtcOffsetMin: (epochMs = Date.now()) => -new Date(epochMs).getTimezoneOffset(),
    setTimer(callback, delayMs) {
      const timerId = setTimeout(callback, Math.max(0, Math.ceil(delayMs)));
      return () => clearTimeout(timerId);
    },
    // setImmediate is a microtask in React Native, and setTimeout stops in Android's background. An idle callback is
    // a task of the C++ scheduler, which depends on neither timers nor frames.
    yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  };
}

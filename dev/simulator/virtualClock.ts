import type { Clock } from '../../src/core/runtime/clock';
import type { Unsubscribe } from '../../src/core/runtime/subscription';

/** Promises settle between steps of this length in `runFor` and in real time. */
const STEP_MS = 50;
/** When the host cannot keep up with the playback speed, virtual time slows down instead of blocking it. */
const MAX_REAL_STEP_MS = 2 * STEP_MS;

export interface VirtualClock extends Clock {
  /** Fires every timer that becomes due, in order, without letting a promise settle. */
  advanceBy: (durationMs: number) => void;
  /** Like `advanceBy`, and lets promises and I/O settle every 50 ms. */
  runFor: (durationMs: number) => Promise<void>;
  /** Until `work` resolves, `runFor` waits and fast playback slows to real time. `work` must not depend on this clock. */
  suspendUntil: (work: Promise<void>) => void;
  isSuspended: () => boolean;
  stepWallClock: (stepMs: number) => void;
  setUtcOffsetMin: (utcOffsetMin: number) => void;
}

export interface VirtualClockOptions {
  startEpochMs: number;
  /** A function for a zone with daylight saving time. */
  utcOffsetMin: number | ((epochMs: number) => number);
  yieldToEventLoop: Clock['yieldToEventLoop'];
}

interface Timer {
  dueMs: number;
  callback: () => void;
}

export function createVirtualClock(options: VirtualClockOptions): VirtualClock {
  const { yieldToEventLoop } = options;
  let { startEpochMs, utcOffsetMin } = options;
  /** Latest first, so that the next timer is popped. */
  const timers: Timer[] = [];
  const pendingWork = new Set<Promise<void>>();
  let nowMs = 0;

  function advanceBy(durationMs: number): void {
    const endMs = nowMs + durationMs;
    while (timers.length > 0 && timers[timers.length - 1].dueMs <= endMs) {
      const timer = timers.pop() as Timer;
      nowMs = timer.dueMs;
      timer.callback();
    }
    nowMs = endMs;
  }

  return {
    getMonotonicMs: () => nowMs,
    getEpochMs: () => startEpochMs + nowMs,
    getUtcOffsetMin: (epochMs = startEpochMs + nowMs) =>
      typeof utcOffsetMin === 'number' ? utcOffsetMin : utcOffsetMin(epochMs),
    setTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + Math.max(0, delayMs), callback };
      let index = timers.length;
      for (; index > 0 && timers[index - 1].dueMs <= timer.dueMs; index--) timers[index] = timers[index - 1];
      timers[index] = timer;
      return () => {
        const timerIndex = timers.indexOf(timer);
        if (timerIndex >= 0) timers.splice(timerIndex, 1);
      };
    },
    yieldToEventLoop,
    advanceBy,
    async runFor(durationMs) {
      await yieldToEventLoop();
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
        advanceBy(Math.min(STEP_MS, remainingMs));
        await yieldToEventLoop();
        if (pendingWork.size > 0) await Promise.all(pendingWork);
      }
    },
    suspendUntil(work) {
      pendingWork.add(work);
      void work.then(() => pendingWork.delete(work));
    },
    isSuspended: () => pendingWork.size > 0,
    stepWallClock(stepMs) {
      startEpochMs += stepMs;
    },
    setUtcOffsetMin(newOffsetMin) {
      utcOffsetMin = newOffsetMin;
    },
  };
}

/** Advances `clock` with real time, multiplied by the playback speed. `synchronizeClock` does so immediately. */
export function followRealTime(
  clock: VirtualClock,
  getSpeed: () => number = () => 1,
): { synchronizeClock: () => void; stop: Unsubscribe } {
  let previousRealMs = Math.round(performance.now());
  function synchronizeClock(): void {
    const elapsedMs = Math.round(performance.now()) - previousRealMs;
    previousRealMs += elapsedMs;
    const speed = Math.min(getSpeed(), clock.isSuspended() ? 1 : Infinity);
    clock.advanceBy(speed === 1 ? elapsedMs : Math.min(elapsedMs, MAX_REAL_STEP_MS) * speed);
  }
  const interval = setInterval(synchronizeClock, STEP_MS);
  return { synchronizeClock, stop: () => clearInterval(interval) };
}

import type { Unsubscribe } from './subscription';

/** The only source of time in the core. */
export interface Clock {
  /** Never decreases, and is unaffected by changes to the wall clock. */
  getMonotonicMs: () => number;
  /** The wall clock. It can step in either direction. */
  getEpochMs: () => number;
  /** Local time minus UTC, for example 120 in a French summer. `epochMs` is now by default. */
  getUtcOffsetMin: (epochMs?: number) => number;
  /** Calls `callback` once. A timer can fire late, and in the background only during a recording or a stream. */
  setTimer: (callback: () => void, delayMs: number) => Unsubscribe;
  /** Lets input and rendering run between the steps of a long computation. Does not depend on timers. */
  yieldToEventLoop: () => Promise<void>;
}

export function setRepeatingTimer(clock: Clock, callback: () => void, intervalMs: number): Unsubscribe {
  let cancelTimer = clock.setTimer(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = clock.setTimer(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}

export function rejectAfterTimeout<Result>(clock: Clock, promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(() => reject(new Error(`No result within timeoutMs=${timeoutMs}`)), timeoutMs);
    promise.finally(cancelTimer).then(resolve, reject);
  });
}

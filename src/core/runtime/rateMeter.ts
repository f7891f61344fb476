const WINDOW_SIZE = 32;

/** The mean rate of the latest events. */
export interface RateMeter {
  /** Ignores a repetition of the previous time. */
  pushEvent: (timeMs: number) => void;
  /** Null until two events have followed each other within `maxGapMs`. */
  getRateHz: () => number | null;
}

/** An interval above `maxGapMs` is an interruption, and starts a new measurement. */
export function createRateMeter(maxGapMs: number): RateMeter {
  const timesMs = new Float64Array(WINDOW_SIZE);
  let eventCount = 0;
  let lastTimeMs = -Infinity;
  return {
    pushEvent(timeMs) {
      if (timeMs === lastTimeMs) return;
      if (Math.abs(timeMs - lastTimeMs) > maxGapMs) eventCount = 0;
      timesMs[eventCount++ % WINDOW_SIZE] = lastTimeMs = timeMs;
    },
    getRateHz() {
      const windowCount = Math.min(eventCount, WINDOW_SIZE);
      const spanMs = lastTimeMs - timesMs[(eventCount - windowCount) % WINDOW_SIZE];
      return spanMs > 0 ? (1000 * (windowCount - 1)) / spanMs : null;
    },
  };
}

/** An interval of footage time, which is 0 at the first video frame. */
export interface TimeRange {
  startMs: number;
  durationMs: number;
}

/** The part of the interval that is in the footage, or null. */
export function clipRange(footage: { durationMs: number }, startMs: number, endMs: number): TimeRange | null {
  const clippedStartMs = Math.max(0, startMs);
  const durationMs = Math.min(endMs, footage.durationMs) - clippedStartMs;
  return durationMs > 0 ? { startMs: clippedStartMs, durationMs } : null;
}

/** The time of the first frame at or after `timeMs`, at a constant frame rate. */
export function roundUpToFrame(timeMs: number, frameRateHz: number): number {
  return (Math.ceil((timeMs * frameRateHz) / 1000 - 1e-6) * 1000) / frameRateHz;
}

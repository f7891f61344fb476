import { MAX_FIX_GAP_MS } from '../../telemetry/sample';

export interface CompletedSector {
  /** Starts at 1. */
  index: number;
  durationMs: number;
  /** `durationMs` minus the reference lap's time in this sector. */
  gapMs: number;
  endMs: number;
  isLast: boolean;
}

/**
 * Returns a function that takes each delta of the lap that began at `startMs`, up to the one at its finish, and returns
 * the sector that it completes. `referenceEndsMs` holds the reference lap's elapsed time at the end of each sector.
 * A sector that begins or ends while there is no delta is not timed.
 */
export function createSectorTimer(
  referenceEndsMs: readonly number[],
  startMs: number,
): (timeMs: number, deltaMs: number) => CompletedSector | null {
  let previous = { timeMs: startMs, referenceMs: 0 };
  let sectorStartMs = startMs;
  let sectorCount = 0;
  return (timeMs, deltaMs) => {
    const referenceMs = timeMs - startMs - deltaMs;
    let sector: CompletedSector | null = null;
    for (; referenceMs >= referenceEndsMs[sectorCount]; sectorCount++) {
      const referenceEndMs = referenceEndsMs[sectorCount];
      const fraction = (referenceEndMs - previous.referenceMs) / (referenceMs - previous.referenceMs);
      const stepMs = timeMs - previous.timeMs;
      const endMs = stepMs > MAX_FIX_GAP_MS ? NaN : Math.round(previous.timeMs + fraction * stepMs);
      const durationMs = endMs - sectorStartMs;
      const gapMs = Math.round(durationMs - referenceEndMs + (referenceEndsMs[sectorCount - 1] ?? 0));
      const index = sectorCount + 1;
      sector = durationMs > 0 ? { index, durationMs, gapMs, endMs, isLast: index === referenceEndsMs.length } : null;
      sectorStartMs = endMs;
    }
    previous = { timeMs, referenceMs };
    return sector;
  };
}

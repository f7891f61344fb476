import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import { findFloorIndex, type TelemetryLog } from '../telemetry/telemetryLog';

/** Lean is clamped here. No tire holds this angle, so the bike has fallen or the phone has left its mount. */
export const MAX_LEAN_DEG = 70;

/** A peak is the smallest lean within this long, so a bump's spike is not one. */
const MIN_HOLD_MS = 200;
/** A peak counts once the bike has ridden on for this long, which is longer than a fall takes. */
const CONFIRMATION_DELAY_MS = 2000;
/** A fallen bike can slide on its footpeg at this lean, so it counts only once the bike rides upright again. */
const MIN_FALLEN_LEAN_DEG = 60;
/** Slower than this, lean comes from a side stand, a push through the paddock or a phone in the hand. */
const MIN_SPEED_KMH = 18;
/** After a clamped reading, peaks count again once lean has stayed under this for CONFIRMATION_DELAY_MS. */
const MAX_UPRIGHT_LEAN_DEG = 15;
/** A fall this long before or after a time range can disqualify lean inside it. */
const RANGE_MARGIN_MS = 10_000;

/** Magnitudes. Null when the bike did not lean to that side. */
export interface PeakLean {
  leftDeg: number | null;
  rightDeg: number | null;
}

export const NO_PEAK_LEAN: PeakLean = { leftDeg: null, rightDeg: null };

interface TimedLean {
  timeMs: number;
  leanDeg: number;
}

function exceedsPeak(peak: PeakLean, leanDeg: number): boolean {
  return -leanDeg > (peak.leftDeg ?? 0) || leanDeg > (peak.rightDeg ?? 0);
}

/** Returns `peak` itself unless `leanDeg` exceeds it. */
function extendPeakLean(peak: PeakLean, leanDeg: number): PeakLean {
  if (!exceedsPeak(peak, leanDeg)) return peak;
  return leanDeg < 0 ? { ...peak, leftDeg: -leanDeg } : { ...peak, rightDeg: leanDeg };
}

/** The value nearest to upright, or 0 when the values are on both sides. */
function findHeldLeanDeg(window: readonly TimedLean[]): number {
  let heldDeg = window[0].leanDeg;
  for (const { leanDeg } of window) {
    if (leanDeg * heldDeg <= 0) return 0;
    if (Math.abs(leanDeg) < Math.abs(heldDeg)) heldDeg = leanDeg;
  }
  return heldDeg;
}

/**
 * Returns a function that takes samples in time order, with NaN for an absent value, and returns the confirmed peaks
 * between `startMs` and `endMs`. It returns the same object until a peak changes.
 */
export function createPeakTracker(
  startMs = -Infinity,
  endMs = Infinity,
): (timeMs: number, leanDeg: number, speedKmh: number) => PeakLean {
  let peak = NO_PEAK_LEAN;
  const holdWindow: TimedLean[] = [];
  const candidates: TimedLean[] = [];
  let lastSlowMs = -Infinity;
  let suspendedUntilMs = -Infinity;
  let mayHaveFallen = false;

  return (timeMs, leanDeg, speedKmh) => {
    if (!Number.isNaN(speedKmh)) lastSlowMs = speedKmh < MIN_SPEED_KMH ? timeMs : -Infinity;
    const limitDeg = timeMs < suspendedUntilMs ? MAX_UPRIGHT_LEAN_DEG : MAX_LEAN_DEG;
    if (Math.abs(leanDeg) >= limitDeg) suspendedUntilMs = timeMs + CONFIRMATION_DELAY_MS;
    if (Number.isNaN(leanDeg) || timeMs < suspendedUntilMs || timeMs - lastSlowMs <= MAX_FIX_GAP_MS) {
      holdWindow.length = candidates.length = 0;
      return peak;
    }
    holdWindow.push({ timeMs, leanDeg });
    while (holdWindow.length > 1 && timeMs - holdWindow[1].timeMs >= MIN_HOLD_MS) holdWindow.shift();
    if (timeMs - holdWindow[0].timeMs >= MIN_HOLD_MS && exceedsPeak(peak, leanDeg)) {
      const middleMs = (holdWindow[0].timeMs + timeMs) / 2;
      if (middleMs >= startMs && middleMs < endMs)
        candidates.push({ timeMs: middleMs, leanDeg: findHeldLeanDeg(holdWindow) });
    }
    mayHaveFallen = Math.abs(leanDeg) >= (mayHaveFallen ? MAX_UPRIGHT_LEAN_DEG : MIN_FALLEN_LEAN_DEG);
    while (!mayHaveFallen && candidates.length > 0 && timeMs - candidates[0].timeMs >= CONFIRMATION_DELAY_MS) {
      peak = extendPeakLean(peak, candidates[0].leanDeg);
      candidates.shift();
    }
    return peak;
  };
}

/** The peaks of a lap, a corner or any other time range, by the same rule as the dial's. */
export function findPeakLean(
  { timeMs, channels: { leanDeg, speedKmh } }: Pick<TelemetryLog, 'timeMs' | 'channels'>,
  startMs: number,
  endMs: number,
): PeakLean {
  let peak = NO_PEAK_LEAN;
  if (leanDeg === undefined) return peak;
  const pushSample = createPeakTracker(startMs, endMs);
  const firstIndex = Math.max(0, findFloorIndex(timeMs, startMs - RANGE_MARGIN_MS));
  const lastIndex = findFloorIndex(timeMs, endMs + RANGE_MARGIN_MS);
  for (let index = firstIndex; index <= lastIndex; index++) {
    peak = pushSample(timeMs[index], leanDeg[index], speedKmh?.[index] ?? NaN);
  }
  return peak;
}

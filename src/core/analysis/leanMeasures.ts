import { findPeakLean } from '../lean/peakLean';
import { createChannelInterpolator } from '../telemetry/logInterpolation';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { Turn } from './trackGrid';
import type { PassMeasures } from './turnPasses';

/** The time to full lean is the rise time between these fractions of the peak. */
const RISE_FRACTIONS = { start: 0.2, end: 0.9 } as const;
/** In a longer rise, the bike was already leaning from the previous turn. */
const MAX_RISE_MS = 8000;

/** Angles are toward the inside of the turn. */
export interface LeanMeasures {
  peakDeg: number;
  atBrakeReleaseDeg: number | null;
  riseMs: number | null;
}

/**
 * Trackside measures the chassis angle. Another logger's lean is often the balance angle, which is about a tenth less,
 * and its file does not say which it is.
 */
export function isLeanComparable(log: TelemetryLog, otherLog: TelemetryLog): boolean {
  return log === otherLog || (log.format === 'srt' && otherLog.format === 'srt');
}

export function measureLean(
  log: TelemetryLog,
  { direction }: Turn,
  { timesMs, braking }: PassMeasures,
): LeanMeasures | null {
  const peakDeg = findPeakLean(log, timesMs.entry, timesMs.exit)[direction === 'left' ? 'leftDeg' : 'rightDeg'];
  if (peakDeg === null) return null;
  const interpolateLean = createChannelInterpolator(log, 'leanDeg');
  const getLeanDeg = (timeMs: number): number => (interpolateLean(timeMs) ?? NaN) * (direction === 'left' ? -1 : 1);
  let endMs = timesMs.entry;
  while (endMs < timesMs.exit && !(getLeanDeg(endMs) >= RISE_FRACTIONS.end * peakDeg)) endMs += SAMPLE_INTERVAL_MS;
  let riseMs = 0;
  while (riseMs < MAX_RISE_MS && getLeanDeg(endMs - riseMs) > RISE_FRACTIONS.start * peakDeg)
    riseMs += SAMPLE_INTERVAL_MS;
  const atReleaseDeg = braking === null ? NaN : getLeanDeg(braking.releaseMs);
  return {
    peakDeg,
    atBrakeReleaseDeg: Number.isNaN(atReleaseDeg) ? null : Math.max(0, atReleaseDeg),
    riseMs: getLeanDeg(endMs - riseMs) <= RISE_FRACTIONS.start * peakDeg ? riseMs : null,
  };
}

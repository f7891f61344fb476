import type { PeakLean } from '../../core/lean/peakLean';
import type { ZeroOutcome } from '../../core/lean/zeroHold';
import { ABSENT_TEXT } from '../../core/telemetry/formatting';

export const ZERO_HINT = 'Hold for 1 s to set zero. Keep the bike upright.';

export const ZERO_OUTCOME_TEXTS: Record<ZeroOutcome, string> = {
  set: 'Zero set',
  moving: 'Hold still',
  noSensorData: 'No data from the motion sensors',
  notSaved: 'Could not save the zero. Free some storage.',
};

export function roundLean(leanDeg: number): number {
  return Math.round(leanDeg * 10) / 10;
}

/** Signed, to 0.1°. A value that rounds to 0 has no sign. */
export function formatLean(leanDeg: number | null): string {
  if (leanDeg === null) return ABSENT_TEXT;
  const roundedDeg = roundLean(leanDeg);
  return `${roundedDeg > 0 ? '+' : ''}${roundedDeg.toFixed(1)}°`;
}

export function formatPeak(peakDeg: number | null): string {
  return peakDeg === null ? ABSENT_TEXT : `${Math.round(peakDeg)}°`;
}

export function describePeak({ leftDeg, rightDeg }: PeakLean): string {
  return `Peak lean: left ${formatPeak(leftDeg)}, right ${formatPeak(rightDeg)}`;
}

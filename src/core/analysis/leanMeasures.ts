import { findPeakLean } from '../lean/peakLean';
import { createChannelInterpolator } from '../telemetry/logInterpolation';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import { RAD_PER_DEG } from '../telemetry/units';
import { sliceLap } from './lapSamples';
import type { LapTrace } from './lapTrace';
import type { Turn } from './trackGrid';
import type { PassMeasures } from './turnPasses';

/** The time to full lean is the rise time between these fractions of the peak. */
const RISE_FRACTIONS = { start: 0.2, end: 0.9 } as const;
/** In a longer rise, the bike was already leaning from the previous turn. */
const MAX_RISE_MS = 8000;
const MAX_RATIO_DIFFERENCE = 0.07;

/** Angles are toward the inside of the turn. */
export interface LeanMeasures {
  peakDeg: number;
  atBrakeReleaseDeg: number | null;
  riseMs: number | null;
}

/** The lap's lean over its balance angle, by least squares. NaN without either. */
function computeLeanRatio({ log: { timeMs, channels }, lap }: LapTrace): number {
  const [leansDeg, lateralsG] = [channels.leanDeg, channels.lateralG].map((column) =>
    column ? sliceLap(timeMs, column, lap) : [],
  );
  let [productSum, squareSum] = [0, 0];
  for (let index = 0; index < leansDeg.length; index++) {
    const balanceDeg = Math.atan(lateralsG[index]) / RAD_PER_DEG;
    if (Number.isNaN(balanceDeg + leansDeg[index])) continue;
    productSum += balanceDeg * leansDeg[index];
    squareSum += balanceDeg * balanceDeg;
  }
  return productSum / squareSum;
}

/**
 * Trackside measures the chassis angle. Another logger's lean is often the balance angle, which is about a tenth less,
 * and no file specifies which it is. The ratio also detects a logger's lean in a file that was converted.
 */
export function isLeanComparable(trace: LapTrace, other: LapTrace): boolean {
  if (trace.log === other.log) return true;
  return (
    trace.log.format === other.log.format &&
    !(Math.abs(computeLeanRatio(trace) - computeLeanRatio(other)) > MAX_RATIO_DIFFERENCE)
  );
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

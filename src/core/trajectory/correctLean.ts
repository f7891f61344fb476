import { LEAN_FLAGS } from '../lean/leanEstimator';
import { CHASSIS_ROLL_FACTOR } from '../lean/leanModel';
import { findFloorIndex, type TelemetryLog } from '../telemetry/telemetryLog';
import { RAD_PER_DEG } from '../telemetry/units';

/** A slip shows only in corners, so it is detected up to this late, and the new axes take a few more to settle. */
const SLIP_WINDOW_MS = { before: 60_000, after: 20_000 } as const;
/** Beyond the difference that tires and the rider's position make, after a low-pass filter with this weight per sample. */
const DISAGREEMENT = { minDeg: 5, weight: 0.1 } as const;
/** Wrong axes matter little while the bike goes nearly straight, so this much lean is kept without a trajectory. */
const MAX_UNCONFIRMED_DEG = 10;
/** In a longer dropout, the trajectory's corners are not an independent measurement. */
const MAX_FIX_INTERVAL_MS = 5000;
/** The low-pass filter delays a disagreement by up to this many samples. */
const MARGIN_SAMPLE_COUNT = 20;

/**
 * Corrects the lean that the live estimator flagged, by the lean that balances the trajectory's lateral acceleration.
 * That replaces lean from before the forward axis was found. Around a slip of the mount, lean is removed wherever
 * it disagrees with the balance.
 */
export function correctLean(
  { timeMs, fixes }: Pick<TelemetryLog, 'timeMs' | 'fixes'>,
  { leanDeg, leanFlag, lateralG }: TelemetryLog['channels'],
): Float64Array | undefined {
  if (leanDeg === undefined || leanFlag === undefined) return leanDeg;
  function getBalancedDeg(index: number): number {
    const fixIndex = findFloorIndex(fixes.timeMs, timeMs[index]);
    if (fixes.timeMs[fixIndex + 1] - fixes.timeMs[fixIndex] > MAX_FIX_INTERVAL_MS) return NaN;
    return (CHASSIS_ROLL_FACTOR * Math.atan(lateralG?.[index] ?? NaN)) / RAD_PER_DEG;
  }
  const correctedDeg = leanDeg.slice();
  const windows: { startMs: number; endMs: number }[] = [];
  for (let index = 0; index < leanFlag.length; index++) {
    if (leanFlag[index] === LEAN_FLAGS.noForwardAxis) {
      const balancedDeg = getBalancedDeg(index);
      if (!Number.isNaN(balancedDeg) || Math.abs(leanDeg[index]) > MAX_UNCONFIRMED_DEG)
        correctedDeg[index] = balancedDeg;
    }
    if (leanFlag[index] !== LEAN_FLAGS.mountMoved) continue;
    const startMs = timeMs[index] - SLIP_WINDOW_MS.before;
    if (startMs > (windows.at(-1)?.endMs ?? -Infinity)) windows.push({ startMs, endMs: NaN });
    windows[windows.length - 1].endMs = timeMs[index] + SLIP_WINDOW_MS.after;
  }

  for (const { startMs, endMs } of windows) {
    let meanErrorDeg = 0;
    for (let index = findFloorIndex(timeMs, startMs) + 1; timeMs[index] <= endMs; index++) {
      const errorDeg = leanDeg[index] - getBalancedDeg(index);
      meanErrorDeg += DISAGREEMENT.weight * ((errorDeg || 0) - meanErrorDeg);
      const isUnconfirmed =
        Number.isNaN(errorDeg) &&
        leanFlag[index] === LEAN_FLAGS.mountMoved &&
        Math.abs(leanDeg[index]) > MAX_UNCONFIRMED_DEG;
      if (isUnconfirmed || Math.abs(meanErrorDeg) > DISAGREEMENT.minDeg)
        correctedDeg.fill(NaN, Math.max(0, index - MARGIN_SAMPLE_COUNT), index + MARGIN_SAMPLE_COUNT / 2);
    }
  }
  return correctedDeg;
}

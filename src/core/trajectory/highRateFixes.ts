import type { Computation } from '../runtime/computation';
import { MAX_SPEED_KMH } from '../telemetry/fixRanges';
import { computeHeadingDeg, createLocalProjection, wrapAngleDeg } from '../telemetry/geodesy';
import type { FixColumns } from '../telemetry/telemetryLog';
import type { Trajectory } from '../telemetry/trajectory';
import { KMH_PER_MPS } from '../telemetry/units';
import { MAX_HIGH_RATE_INTERVAL_MS } from './observations';

/** The radius that holds 68 % of a two-dimensional error, which is how phones state their accuracy. */
export const ACCURACY_PER_SIGMA = 1.51;

const FIXES_PER_STEP = 2000;
/** A fix that is further than this from the extrapolation of the two before it is a jump. */
const MIN_JUMP_M = 4;
/** A missing speed or heading is that of the positions within this time. */
const HALF_SPAN_MS = 260;
/**
 * Some loggers interpolate headings across the wrap in the wrong direction, so one that is this far from the positions'
 * is replaced.
 */
const MAX_HEADING_ERROR_DEG = 25;
const MIN_MOVING_SPEED_KMH = 15;
/** The position sigma is a multiple of the mean difference per second between the path and the integrated speed. */
const SIGMA = { perLengthError: 2.5, minM: 0.3, timeConstantS: 60, speedKmhPerM: 1 } as const;

export interface HighRateFixes {
  /** One row per fix. Only those of a high-rate receiver are meaningful. */
  trajectory: Trajectory;
  jumpIndexes: Set<number>;
  /** True when every fix is a high-rate receiver's, and none is missing or jumps. */
  isUninterrupted: boolean;
}

/**
 * No filter improves a high-rate receiver, so its fixes are kept, and only completed. With `isAccuracyKnown`, their
 * stated accuracy is used: a file that Trackside smoothed has no residuals left.
 */
export function* completeHighRateFixes(fixes: FixColumns, isAccuracyKnown: boolean): Computation<HighRateFixes> {
  const { timeMs, latitudeDeg, longitudeDeg } = fixes;
  const count = timeMs.length;
  const [eastM, northM, positionSigmaM, accuracyM, speedSigmaKmh] = Array.from(
    { length: 5 },
    () => new Float64Array(count),
  );
  const [speedKmh, headingDeg] = [fixes.speedKmh.slice(), fixes.headingDeg.slice()];
  const jumpIndexes = new Set<number>();
  let [hasGap, lengthErrorM, errorDurationMs, meanErrorM, secondCount] = [false, 0, 0, 0, 0];

  for (let startIndex = 0; startIndex < count; startIndex += FIXES_PER_STEP) {
    // Each block has its own origin, so that distances stay true on a long road ride.
    const originIndex = Math.max(0, startIndex - 1);
    const { getEastM, getNorthM } = createLocalProjection({
      latitudeDeg: latitudeDeg[originIndex],
      longitudeDeg: longitudeDeg[originIndex],
    });
    for (let index = startIndex; index < Math.min(count, startIndex + FIXES_PER_STEP); index++) {
      const stepEastM = (eastM[index] = eastM[originIndex] + getEastM(longitudeDeg[index])) - eastM[index - 1];
      const stepNorthM = (northM[index] = northM[originIndex] + getNorthM(latitudeDeg[index])) - northM[index - 1];
      const intervalMs = timeMs[index] - timeMs[index - 1];
      const ratio = intervalMs / (timeMs[index - 1] - timeMs[index - 2]);
      const jumpEastM = stepEastM - ratio * (eastM[index - 1] - eastM[index - 2]);
      const jumpNorthM = stepNorthM - ratio * (northM[index - 1] - northM[index - 2]);
      const meanKmh = (speedKmh[index] + speedKmh[index - 1]) / 2;
      hasGap ||= intervalMs > MAX_HIGH_RATE_INTERVAL_MS;
      if (jumpEastM * jumpEastM + jumpNorthM * jumpNorthM > MIN_JUMP_M * MIN_JUMP_M) {
        jumpIndexes.add(index);
      } else if (intervalMs <= MAX_HIGH_RATE_INTERVAL_MS && meanKmh > MIN_MOVING_SPEED_KMH) {
        lengthErrorM +=
          Math.sqrt(stepEastM * stepEastM + stepNorthM * stepNorthM) - (meanKmh * intervalMs) / KMH_PER_MPS / 1000;
        errorDurationMs += intervalMs;
      }
      if (errorDurationMs >= 1000) {
        meanErrorM += (Math.abs(lengthErrorM) - meanErrorM) / Math.min(++secondCount + 2, SIGMA.timeConstantS);
        lengthErrorM = errorDurationMs = 0;
      }
      const statedSigmaM = isAccuracyKnown ? fixes.accuracyM[index] / ACCURACY_PER_SIGMA : NaN;
      const sigmaM = (positionSigmaM[index] = statedSigmaM || Math.max(SIGMA.perLengthError * meanErrorM, SIGMA.minM));
      accuracyM[index] = sigmaM * ACCURACY_PER_SIGMA;
      speedSigmaKmh[index] = sigmaM * SIGMA.speedKmhPerM;
    }
    yield startIndex / count / 2;
  }

  for (let index = 0, before = 0, after = 0; index < count; index++) {
    if (index % FIXES_PER_STEP === 0) yield (1 + index / count) / 2;
    while (timeMs[index] - timeMs[before] > HALF_SPAN_MS) before++;
    if (jumpIndexes.has(index)) before = after = index;
    while (timeMs[after + 1] - timeMs[index] <= HALF_SPAN_MS && !jumpIndexes.has(after + 1)) after++;
    const chordEastM = eastM[after] - eastM[before];
    const chordNorthM = northM[after] - northM[before];
    if (Number.isNaN(speedKmh[index])) {
      const chordKmh = (Math.hypot(chordEastM, chordNorthM) * 1000 * KMH_PER_MPS) / (timeMs[after] - timeMs[before]);
      speedKmh[index] = chordKmh <= MAX_SPEED_KMH ? chordKmh : NaN;
    }
    if (!(speedKmh[index] > MIN_MOVING_SPEED_KMH) || (chordEastM === 0 && chordNorthM === 0)) continue;
    const chordDeg = computeHeadingDeg(chordEastM, chordNorthM);
    if (!(Math.abs(wrapAngleDeg(headingDeg[index] - chordDeg)) <= MAX_HEADING_ERROR_DEG)) headingDeg[index] = chordDeg;
  }
  return {
    trajectory: { ...fixes, speedKmh, headingDeg, accuracyM, positionSigmaM, speedSigmaKmh },
    jumpIndexes,
    isUninterrupted: !hasGap && jumpIndexes.size === 0,
  };
}

import { getLapEndMs, type Lap } from '../telemetry/lap';
import { findFloorIndex } from '../telemetry/telemetryLog';
import { computeLapUncertaintyMs, type EstimatedLog } from '../telemetry/trajectory';
import { KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';
import { createGateLine } from './gates/gateLine';
import { isGpsPoor } from './gates/lapClassifier';
import { getTimingFix } from './gates/timingPoint';
import { isLapUncertain } from './lapText';

const MAX_TIMED_UNCERTAINTY_MS = 3000;
/** An offset lasts at most this long on either side of a pass. */
const WINDOW_HALF_WIDTH_MS = 22_000;
const FIX_INTERVAL_MS = 900;
/** A poor phone's noise alone gives steps of about this size, and the estimator's sigma already covers it. */
const NOISE_STEP_M = 10;
const MIN_PASS_SPEED_MPS = 5;
/** A lap's times are integers, and a row's need not be. */
const MAX_ROUNDING_ERROR_MS = 1;

/** How far each fix around a pass leads the integral of the estimated velocity, in the direction of the pass. */
function listLeads({ fixes, trajectory }: EstimatedLog, passIndex: number): { timeMs: number; leadM: number }[] {
  const { timeMs, speedKmh, headingDeg } = trajectory;
  const line = createGateLine(getTimingFix(trajectory, passIndex));
  const getSpeedMps = (index: number): number =>
    (speedKmh[index] / KMH_PER_MPS) * Math.cos((headingDeg[index] - line.headingDeg) * RAD_PER_DEG) || 0;
  const leads = [];
  let index = Math.max(0, findFloorIndex(timeMs, timeMs[passIndex] - WINDOW_HALF_WIDTH_MS));
  let [fixIndex, integralM] = [findFloorIndex(fixes.timeMs, timeMs[index]) + 1, 0];
  let speedMps = getSpeedMps(index);
  while (fixes.timeMs[fixIndex] <= timeMs[passIndex] + WINDOW_HALF_WIDTH_MS) {
    const fix = getTimingFix(fixes, fixIndex);
    for (; timeMs[index + 1] <= fix.timeMs; index++) {
      const nextSpeedMps = getSpeedMps(index + 1);
      integralM += ((speedMps + nextSpeedMps) * (timeMs[index + 1] - timeMs[index])) / 2000;
      speedMps = nextSpeedMps;
    }
    const leadM = line.getAlongM(fix) - integralM - (speedMps * (fix.timeMs - timeMs[index])) / 1000;
    leads.push({ timeMs: fix.timeMs, leadM });
    fixIndex = findFloorIndex(fixes.timeMs, fix.timeMs + FIX_INTERVAL_MS) + 1;
  }
  return leads;
}

/**
 * The error that a position offset across a pass can cause, or 0 without one. In a poor receiver's noise, the estimator
 * cannot reject a single step; a step before the pass together with the opposite one after it is still distinct.
 */
function measureOffsetErrorMs(log: EstimatedLog, passMs: number): number {
  const passIndex = findFloorIndex(log.trajectory.timeMs, passMs);
  const speedMps = log.trajectory.speedKmh[passIndex] / KMH_PER_MPS;
  if (!(speedMps >= MIN_PASS_SPEED_MPS)) return 0;
  const leads = listLeads(log, passIndex);
  const steps = leads.slice(3).map(({ leadM }, index) => ({
    isBefore: leads[index + 1].timeMs < passMs,
    isAfter: leads[index + 2].timeMs > passMs,
    stepM: (leadM + leads[index + 2].leadM - leads[index + 1].leadM - leads[index].leadM) / 2,
  }));
  const findMaxStepM = (side: 'isBefore' | 'isAfter', sign: number): number =>
    Math.max(0, ...steps.filter((step) => step[side]).map(({ stepM }) => sign * stepM));
  const offsetM = Math.max(
    ...[-1, 1].map((sign) => Math.sqrt(findMaxStepM('isBefore', sign) * findMaxStepM('isAfter', -sign))),
  );
  // An offset that the estimator rejected leaves the fixes that far from the trajectory.
  const fix = getTimingFix(log.fixes, findFloorIndex(log.fixes.timeMs, passMs));
  const estimate = getTimingFix(log.trajectory, findFloorIndex(log.trajectory.timeMs, fix.timeMs));
  const rejectedM = Math.abs(createGateLine(estimate).getAlongM(fix)) || 0;
  return (1000 * Math.sqrt(Math.max(0, offsetM ** 2 - rejectedM ** 2 - NOISE_STEP_M ** 2))) / speedMps;
}

/**
 * True for a poor stated accuracy that `uncertaintyMs` does not cover. A stated accuracy is too optimistic to give an
 * uncertainty, but a poor one is reliable.
 */
function hasPoorFix({ fixes }: EstimatedLog, passMs: number, uncertaintyMs: number): boolean {
  const index = findFloorIndex(fixes.timeMs, passMs);
  const [accuracyM, speedMps] = [fixes.accuracyM[index], fixes.speedKmh[index] / KMH_PER_MPS];
  return (
    speedMps >= MIN_PASS_SPEED_MPS && isGpsPoor(accuracyM, speedMps) && (1000 * accuracyM) / speedMps > uncertaintyMs
  );
}

/** Sets a GPS lap's uncertainty, and marks a lap that is too uncertain to be the best. */
export function applyUncertainty(lap: Lap, log: EstimatedLog): Lap {
  const passesMs = [lap.startMs, getLapEndMs(lap)] as const;
  const estimatedMs = computeLapUncertaintyMs(log.trajectory, ...passesMs);
  const offsetErrorsMs = passesMs.map((passMs) => measureOffsetErrorMs(log, passMs));
  const uncertaintyMs = estimatedMs && Math.ceil(Math.hypot(estimatedMs, ...offsetErrorsMs));
  const isPoor =
    passesMs.some((passMs) => hasPoorFix(log, passMs, uncertaintyMs ?? 0)) ||
    (uncertaintyMs ?? 0) > MAX_TIMED_UNCERTAINTY_MS;
  return { ...lap, uncertaintyMs, kind: isPoor && lap.kind === 'timed' ? 'poorGps' : lap.kind };
}

/** A lap number column changes at a row, so in a sparse file each of its laps is uncertain by the time between rows. */
export function applyResolution(laps: readonly Lap[], rowTimesMs: Float64Array): readonly Lap[] {
  function getRowIntervalMs(timeMs: number): number {
    const row = findFloorIndex(rowTimesMs, timeMs + MAX_ROUNDING_ERROR_MS);
    return timeMs - rowTimesMs[row] <= MAX_ROUNDING_ERROR_MS ? rowTimesMs[row] - rowTimesMs[row - 1] : NaN;
  }
  const intervalsMs = laps.map((lap) => getRowIntervalMs(getLapEndMs(lap)));
  if (!intervalsMs.every((uncertaintyMs) => isLapUncertain({ uncertaintyMs }))) return laps;
  return laps.map((lap, index) => ({ ...lap, uncertaintyMs: Math.ceil(intervalsMs[index]) }));
}

import type { Lap } from './lap';
import { MAX_FIX_GAP_MS, type GnssFix } from './sample';
import { findFloorIndex, type FixColumns, type TelemetryLog } from './telemetryLog';
import { KMH_PER_MPS } from './units';

const SIGMAS_PER_95_PERCENT = 1.96;
/** Errors this close in time are correlated, and partly cancel in a lap time. */
const ERROR_TIME_CONSTANT_MS = 60_000;
/** A lap that starts more slowly starts with a launch. */
const MIN_CROSSING_SPEED_MPS = 2;
/** A launch's time is extrapolated from its first speeds, which multiplies their error. Its acceleration is not constant. */
const LAUNCH = { windowMs: 1500, speedErrorFactor: 3, minSigmaMs: 50 } as const;

/**
 * The estimated motion: every 100 ms, or at every fix of a high-rate receiver. It continues through a dropout that can be
 * bridged. Between rows that are more than MAX_FIX_GAP_MS apart it is unknown, and an unknown value is NaN.
 * `accuracyM` is the 68 % radius that follows from `positionSigmaM`.
 */
export interface Trajectory extends FixColumns {
  /**
   * One standard deviation along the direction of travel, from the residuals and not from the receiver's stated
   * accuracy. It excludes an error that all laps share.
   */
  positionSigmaM: Float64Array;
  speedSigmaKmh: Float64Array;
}

/**
 * Everything that follows from the measurements alone. `fixes` stay as measured, and `channels` hold the final values.
 * It is cached as a file, so it may contain only JSON values and typed arrays.
 */
export interface EstimatedLog extends TelemetryLog {
  trajectory: Trajectory;
  /** In rpm per km/h, from first gear on. Empty when they are unknown. */
  gearRatios?: readonly number[];
  /** The GPS laps that the Console listed, when `laps` are to be derived again. */
  liveLaps?: readonly Lap[];
}

function computeCrossingSigmaMs({ timeMs, positionSigmaM, speedKmh }: Trajectory, crossingMs: number): number {
  const index = findFloorIndex(timeMs, crossingMs);
  if (timeMs[index] !== crossingMs && !(timeMs[index + 1] - timeMs[index] <= MAX_FIX_GAP_MS)) return NaN;
  return (1000 * positionSigmaM[index]) / Math.max(MIN_CROSSING_SPEED_MPS, speedKmh[index] / KMH_PER_MPS);
}

/** The speeds give a launch's time, so no position error affects it. NaN when the lap does not start with one. */
function computeLaunchSigmaMs({ timeMs, speedKmh, speedSigmaKmh }: Trajectory, startMs: number): number {
  const [first, middle, last] = [0, 0.5, 1].map((fraction) =>
    findFloorIndex(timeMs, startMs + fraction * LAUNCH.windowMs),
  );
  const minSpeedKmh = MIN_CROSSING_SPEED_MPS * KMH_PER_MPS;
  if (!(speedKmh[first] < minSpeedKmh && speedKmh[last] > minSpeedKmh)) return NaN;
  const sigmaMs = (LAUNCH.speedErrorFactor * speedSigmaKmh[middle] * LAUNCH.windowMs) / speedKmh[last];
  return Math.hypot(sigmaMs, LAUNCH.minSigmaMs);
}

/** The 95 % bound on the error of the time from a launch or a crossing to a crossing. Null where the trajectory is unknown. */
export function computeLapUncertaintyMs(trajectory: Trajectory, startMs: number, endMs: number): number | null {
  const launchSigmaMs = computeLaunchSigmaMs(trajectory, startMs);
  const startSigmaMs = launchSigmaMs || computeCrossingSigmaMs(trajectory, startMs);
  const endSigmaMs = computeCrossingSigmaMs(trajectory, endMs);
  const correlation = launchSigmaMs ? 0 : Math.exp((startMs - endMs) / ERROR_TIME_CONSTANT_MS);
  const varianceMs2 = startSigmaMs ** 2 + endSigmaMs ** 2 - 2 * correlation * startSigmaMs * endSigmaMs;
  return Number.isNaN(varianceMs2) ? null : Math.ceil(SIGMAS_PER_95_PERCENT * Math.sqrt(varianceMs2));
}

/** An approximate bound for a live lap between two filtered fixes like this one, whose errors are independent. */
export function computeLiveUncertaintyMs({ positionSigmaM, speedKmh }: GnssFix): number | null {
  if (positionSigmaM === undefined || speedKmh === null) return null;
  const sigmaMs = (1000 * positionSigmaM) / Math.max(MIN_CROSSING_SPEED_MPS, speedKmh / KMH_PER_MPS);
  return Math.ceil(SIGMAS_PER_95_PERCENT * sigmaMs * Math.SQRT2);
}

import { clampValue } from '../../src/core/runtime/clampValue';
import { computeHeadingDeg, createLocalProjection, wrapAngleDeg } from '../../src/core/telemetry/geodesy';
import {
  createChannelInterpolator,
  interpolatePosition,
  type Interpolator,
} from '../../src/core/telemetry/logInterpolation';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../src/core/telemetry/units';

export const SIGNAL_INTERVAL_MS = 100;
/** Samples in half a second. */
const HALF_WINDOW = 500 / SIGNAL_INTERVAL_MS;
/** Below this speed, the course between two positions is noise. */
const MIN_COURSE_SPEED_MPS = 1.5;
/** A phone is about this far ahead of the rear wheel. */
const LEVER_ARM_M = 1;
const TIRE_SLIP_RAD_PER_MPS2 = 0.008;
const MAX_COURSE_LEAD_S = 0.25;
const SEARCH_SAMPLE_COUNT = 200;
const SEARCH_LAG_STEP = 3;
/** Closer correlation peaks are one match. */
const MIN_PEAK_SEPARATION = 5000 / SIGNAL_INTERVAL_MS;
const MAX_PEAK_COUNT = 12;

/** Sample n is at n × SIGNAL_INTERVAL_MS. An unknown value is NaN. */
export type Signal = Float64Array;

/** Rates are per second, and right is positive. */
export interface SessionMotion {
  speedMps: Signal;
  /** Smoothed twice by `smoothSignal`'s window. */
  yawRateRad: Signal;
  /** The part of the yaw rate about the vertical axis of a leaning bike. */
  leanedYawRateRad: Signal;
  /** Smoothed three times. */
  rollRateRad: Signal;
}

export function sampleSignal(durationMs: number, interpolate: Interpolator<number>): Signal {
  const length = Math.floor(durationMs / SIGNAL_INTERVAL_MS) + 1;
  return Float64Array.from({ length }, (_, index) => interpolate(index * SIGNAL_INTERVAL_MS) ?? NaN);
}

export function interpolateSignal(signal: Signal, fractionalIndex: number): number {
  const index = Math.floor(fractionalIndex);
  if (index < 0 || index + 1 >= signal.length) return NaN;
  return signal[index] + (fractionalIndex - index) * (signal[index + 1] - signal[index]);
}

/** The centered mean over one second. */
export function smoothSignal(signal: Signal): Signal {
  return signal.map((_, center) => {
    let sum = (signal[center - HALF_WINDOW] + signal[center + HALF_WINDOW]) / 2;
    for (let index = center - HALF_WINDOW + 1; index < center + HALF_WINDOW; index++) sum += signal[index];
    return sum / (2 * HALF_WINDOW);
  });
}

export function listKnownIndexes(signal: Signal): number[] {
  return [...signal.keys()].filter((index) => !Number.isNaN(signal[index]));
}

/** Without a measured lean, the lean is the balance angle. */
export function buildSessionMotion(log: EstimatedLog): SessionMotion {
  const speedMps = sampleSignal(log.durationMs, () => null);
  const positions = Array.from(speedMps, (_, index) => interpolatePosition(log.trajectory, index * SIGNAL_INTERVAL_MS));
  const courseDeg = speedMps.map((_, index) => {
    const [from, to] = [positions[index - HALF_WINDOW], positions[index + HALF_WINDOW]];
    if (!from || !to) return NaN;
    const { getEastM, getNorthM } = createLocalProjection(from);
    const [eastM, northM] = [getEastM(to.longitudeDeg), getNorthM(to.latitudeDeg)];
    speedMps[index] = Math.hypot(eastM, northM);
    return computeHeadingDeg(eastM, northM);
  });
  const courseRateRad = courseDeg.map((_, index) => {
    const [before, after] = [index - HALF_WINDOW, index + HALF_WINDOW];
    if (Math.min(speedMps[before], speedMps[after]) < MIN_COURSE_SPEED_MPS) return 0;
    return wrapAngleDeg(courseDeg[after] - courseDeg[before]) * RAD_PER_DEG;
  });
  // In a slow turn, the course of a point ahead of the rear wheel leads the heading. At speed, tire slip cancels that.
  const yawRateRad = speedMps.map((speed, index) => {
    const leadS = clampValue(LEVER_ARM_M / speed - TIRE_SLIP_RAD_PER_MPS2 * speed, 0, MAX_COURSE_LEAD_S);
    return interpolateSignal(courseRateRad, index - (1000 * leadS) / SIGNAL_INTERVAL_MS);
  });
  const measuredDeg = smoothSignal(
    smoothSignal(sampleSignal(log.durationMs, createChannelInterpolator(log, 'leanDeg'))),
  );
  const leanRad = yawRateRad.map(
    (rate, index) => measuredDeg[index] * RAD_PER_DEG || Math.atan((speedMps[index] * rate) / GRAVITY_MPS2),
  );
  return {
    speedMps,
    yawRateRad,
    leanedYawRateRad: yawRateRad.map((rate, index) => rate * Math.cos(leanRad[index])),
    rollRateRad: leanRad.map((_, index) => leanRad[index + HALF_WINDOW] - leanRad[index - HALF_WINDOW]),
  };
}

/** Pearson's r of `video[n]` and `session[n + lag]` over `indexes`. NaN with fewer than `minCount` pairs. */
export function correlateSignals(
  video: Signal,
  session: Signal,
  indexes: readonly number[],
  lag: number,
  minCount = 2,
): number {
  let [count, sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0, 0];
  for (const index of indexes) {
    const x = video[index];
    const y = interpolateSignal(session, index + lag);
    if (Number.isNaN(y)) continue;
    count++;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  if (count < minCount) return NaN;
  return (count * sumXY - sumX * sumY) / Math.sqrt((count * sumXX - sumX ** 2) * (count * sumYY - sumY ** 2));
}

/** The signals must overlap by a minute, or by most of the shorter one. */
function listCorrelations([video, session]: Signal[], minCorrelation: number): { lag: number; correlation: number }[] {
  const knownIndexes = listKnownIndexes(video);
  const minOverlap = Math.min(60_000 / SIGNAL_INTERVAL_MS, 0.8 * knownIndexes.length, 0.8 * session.length);
  const stride = Math.min(2 * HALF_WINDOW, Math.ceil(knownIndexes.length / SEARCH_SAMPLE_COUNT));
  const indexes = knownIndexes.filter((_, index) => index % stride === 0);
  const scores: { lag: number; correlation: number }[] = [];
  for (let lag = -video.length; lag < session.length; lag += SEARCH_LAG_STEP) {
    const correlation = correlateSignals(video, session, indexes, lag, minOverlap / stride);
    if (correlation >= minCorrelation) scores.push({ lag, correlation });
  }
  return scores;
}

/** The lags, in samples, of the highest peaks of any pair of a video's signal and a session's. */
export function findCorrelationPeaks(signalPairs: Signal[][], minCorrelation: number): number[] {
  const scores = signalPairs.flatMap((pair) => listCorrelations(pair, minCorrelation));
  const lags: number[] = [];
  for (const { lag } of scores.sort((a, b) => b.correlation - a.correlation)) {
    if (lags.length < MAX_PEAK_COUNT && lags.every((other) => Math.abs(other - lag) > MIN_PEAK_SEPARATION))
      lags.push(lag);
  }
  return lags;
}

/** Descends from `initialLag`, by at most 1.6 s, to the minimum of `computeCost` within a millisecond. */
export function refineLag(initialLag: number, computeCost: (lag: number) => number): number {
  let best = { lag: initialLag, cost: computeCost(initialLag) };
  for (let step = 8; step * SIGNAL_INTERVAL_MS > 0.5; step /= 2) {
    for (const lag of [best.lag - step, best.lag + step]) {
      const cost = computeCost(lag);
      if (cost < best.cost) best = { lag, cost };
    }
  }
  return best.lag;
}

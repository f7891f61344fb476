/** A gear ratio is in rpm per km/h. A list of them starts with first gear, and has no gear missing. */
import type { Computation } from '../runtime/computation';
import { findFloorIndex, type TelemetryLog } from '../telemetry/telemetryLog';

const MIN_SPEED_KMH = 10;
const MIN_RPM = 1100;
/** A ratio matches a gear to within this. The closest gears of a sport bike are 7 % apart. */
const TOLERANCE = 0.045;
/** The rolling radius shrinks toward a motorcycle tire's edge, by about this per g² of cornering. */
const RADIUS_LOSS_PER_G2 = 0.035;
/** Ratios are learned while the engine drives the upright vehicle, and they stay this constant for this long. */
const LEARNING = {
  minLongitudinalG: 0.01,
  maxLateralG: 0.6,
  spanMs: 700,
  maxChange: 0.03,
  minSpeedChange: 0.01,
} as const;
/** A histogram's bins are 1 % wide. A gear is a peak within this many bins, with this many samples, one per 100 ms. */
const BINS_PER_UNIT = 100;
const PEAK = { halfWidthBins: 2, minSeparationBins: 5, minSampleCount: 8, minFractionOfNeighbor: 0.15 } as const;
/** Without this fraction of the samples in some gear, the transmission is continuously variable. */
const MIN_MATCHED_FRACTION = 0.75;
/** First gear is in use this soon after a standstill. */
const LAUNCH = { maxDurationMs: 8000, maxSpeedKmh: 35 } as const;
/**
 * Steps between gears shrink, so a step that exceeds the previous one by this factor skips a gear that was not used.
 */
const STEP_LIMITS = { minFirst: Math.log(1.17), maxFirst: Math.log(2.05), growth: 1.5 } as const;
const SAMPLES_PER_STEP = 5000;

function computeRatio(rpm: number, speedKmh: number, lateralG: number): number {
  const radiusLoss = RADIUS_LOSS_PER_G2 * Math.min(1, lateralG * lateralG || 0);
  return rpm >= MIN_RPM && speedKmh >= MIN_SPEED_KMH ? (rpm / speedKmh) * (1 - radiusLoss) : NaN;
}

function findGearIndex(gearRatios: readonly number[], ratio: number): number {
  let bestIndex = -1;
  for (let index = 0, minError = TOLERANCE; index < gearRatios.length; index++) {
    const error = Math.abs(ratio / gearRatios[index] - 1);
    if (!(error < minError)) continue;
    minError = error;
    bestIndex = index;
  }
  return bestIndex;
}

/** Null during a gear change, with the clutch open, and for a vehicle with one gear. */
export function findGear(
  gearRatios: readonly number[],
  rpm: number,
  speedKmh: number,
  lateralG: number,
): number | null {
  return (gearRatios.length > 1 && findGearIndex(gearRatios, computeRatio(rpm, speedKmh, lateralG)) + 1) || null;
}

export function* deriveGears(
  { rpm, speedKmh, lateralG }: TelemetryLog['channels'],
  gearRatios: readonly number[],
): Computation<Float64Array | undefined> {
  if (rpm === undefined || speedKmh === undefined || gearRatios.length < 2) return undefined;
  const gears = new Float64Array(rpm.length);
  for (let index = 0; index < gears.length; index++) {
    if (index % SAMPLES_PER_STEP === 0) yield index / gears.length;
    gears[index] = findGear(gearRatios, rpm[index], speedKmh[index], lateralG?.[index] ?? 0) ?? NaN;
  }
  return gears;
}

/** The ratios at the peaks of a histogram of logarithms, highest first. */
function findPeakRatios(counts: ReadonlyMap<number, number>): number[] {
  const offsets = Array.from({ length: 2 * PEAK.halfWidthBins + 1 }, (_, index) => index - PEAK.halfWidthBins);
  const sumAround = (bin: number, getWeight: (offset: number) => number): number =>
    offsets.reduce((sum, offset) => sum + (counts.get(bin + offset) ?? 0) * getWeight(offset), 0);
  const peaks: { bin: number; count: number }[] = [];
  const candidates = [...counts.keys()].map((bin) => ({ bin, count: sumAround(bin, () => 1) }));
  for (const { bin, count } of candidates.sort(
    (first, second) => second.count - first.count || first.bin - second.bin,
  )) {
    const meanBin = bin + sumAround(bin, (offset) => offset) / count;
    const isFlank = peaks.some(
      (peak) =>
        Math.abs(peak.bin - meanBin) <
        PEAK.minSeparationBins * (count < PEAK.minFractionOfNeighbor * peak.count ? 2 : 1),
    );
    if (count >= PEAK.minSampleCount && !isFlank) peaks.push({ bin: meanBin, count });
  }
  return peaks
    .map(({ bin }) => Math.round(100 * Math.exp(bin / BINS_PER_UNIT)) / 100)
    .sort((first, second) => second - first);
}

function truncateAtMissingGear(ratios: number[]): number[] {
  const getStep = (index: number): number => Math.log(ratios[index - 1] / ratios[index]);
  const endIndex = ratios.findIndex((_, index) =>
    index === 1
      ? getStep(1) < STEP_LIMITS.minFirst || getStep(1) > STEP_LIMITS.maxFirst
      : getStep(index) > STEP_LIMITS.growth * getStep(index - 1),
  );
  return endIndex < 0 ? ratios : ratios.slice(0, endIndex);
}

/**
 * Adds the log's gears to the vehicle's `knownRatios`, or replaces those when they no longer match, as after a change
 * of sprockets. A gear whose number is not certain is omitted.
 */
export function* learnGearRatios(
  timeMs: Float64Array,
  channels: TelemetryLog['channels'],
  knownRatios: readonly number[],
): Computation<readonly number[]> {
  const { rpm, speedKmh, longitudinalG, lateralG } = channels;
  if (rpm === undefined || speedKmh === undefined || longitudinalG === undefined || lateralG === undefined)
    return knownRatios;
  const counts = new Map<number, number>();
  const launchRatios: number[] = [];
  let [standstillMs, sampledMs, maxSteadyLaunchRatio] = [-Infinity, -Infinity, 0];
  for (let index = 0; index < timeMs.length; index++) {
    if (index % SAMPLES_PER_STEP === 0) yield index / timeMs.length;
    if (speedKmh[index] < MIN_SPEED_KMH / 2) standstillMs = timeMs[index];
    const isDriven =
      longitudinalG[index] > LEARNING.minLongitudinalG && Math.abs(lateralG[index]) < LEARNING.maxLateralG;
    if (!isDriven || timeMs[index] - sampledMs < 100 || Number.isNaN(rpm[index])) continue;
    sampledMs = timeMs[index];
    let before = findFloorIndex(timeMs, sampledMs - LEARNING.spanMs);
    while (Number.isNaN(rpm[before]) && sampledMs - timeMs[before] < 2 * LEARNING.spanMs) before--;
    const ratio = computeRatio(rpm[index], speedKmh[index], lateralG[index]);
    const isLaunch = sampledMs - standstillMs < LAUNCH.maxDurationMs && speedKmh[index] < LAUNCH.maxSpeedKmh;
    if (isLaunch) launchRatios.push(ratio);
    const change = Math.abs(ratio / computeRatio(rpm[before], speedKmh[before], lateralG[before]) - 1);
    if (!(
      change < LEARNING.maxChange && speedKmh[index] / speedKmh[before] - 1 > Math.max(change, LEARNING.minSpeedChange)
    ))
      continue;
    const bin = Math.round(Math.log(ratio) * BINS_PER_UNIT);
    counts.set(bin, (counts.get(bin) ?? 0) + 1);
    if (isLaunch) maxSteadyLaunchRatio = Math.max(maxSteadyLaunchRatio, ratio);
  }

  const countMatches = (ratios: readonly number[] | null): number =>
    [...counts].reduce(
      (sum, [bin, count]) =>
        sum + (ratios === null || findGearIndex(ratios, Math.exp(bin / BINS_PER_UNIT)) >= 0 ? count : 0),
      0,
    );
  const ratios = findPeakRatios(counts);
  if (ratios.length === 0) return knownRatios;
  if (countMatches(ratios) < MIN_MATCHED_FRACTION * countMatches(null)) return [];
  const lastKnownRatio = knownRatios.at(-1) ?? NaN;
  const newRatios = ratios.filter((ratio) => findGearIndex(knownRatios, ratio) < 0);
  if (newRatios.length < ratios.length && newRatios.every((ratio) => ratio < lastKnownRatio))
    return truncateAtMissingGear([...knownRatios, ...newRatios]);
  const hasFirstGear =
    launchRatios.some((ratio) => findGearIndex(ratios, ratio) === 0) &&
    Math.log(maxSteadyLaunchRatio / ratios[0]) < STEP_LIMITS.minFirst;
  return hasFirstGear ? truncateAtMissingGear(ratios) : [];
}

import { findExtent, interpolateAtIndex, type PointRange } from '../graphics/pointRange';
import { createChannelInterpolator } from '../telemetry/logInterpolation';
import { getSampleTimeMs, sliceLap, type LapSamples } from './lapSamples';
import type { LapTrace } from './lapTrace';

/** A turn with a lower peak was taken without braking. */
const MIN_BRAKING_G = 0.2;
/** Fractions of the peak deceleration. The distance between the outer two is how ill-defined the onset is. */
const ONSET_FRACTIONS = { earliest: 0.3, nominal: 0.5, latest: 0.65 } as const;
const RELEASE_FRACTION = 0.4;
const MIN_DRIVE_G = 0.08;
/** Of the lap's throttle range, because a closed throttle reads up to 20 % over OBD. */
const OPEN_THROTTLE_FRACTION = 0.15;
/** Longer than a blip on a downshift. */
const MIN_DRIVE_MS = 800;
/** A throttle that is open at a higher deceleration is the engine's own, as in a series of downshifts. */
const MAX_PICKUP_DECELERATION_G = 0.3;

/** One continuous deceleration. Indexes are fractional sample indexes. */
export interface BrakingEvent {
  peakG: number;
  onsetIndex: number;
  /** The onsets that a lower and a higher threshold give. */
  onsetRange: PointRange;
  releaseIndex: number;
}

/** Where the deceleration falls below `thresholdG`, from `peakIndex` in `direction`. NaN at a gap. */
function findThresholdIndex(
  accelerationG: Float64Array,
  peakIndex: number,
  direction: 1 | -1,
  thresholdG: number,
): number {
  let index = peakIndex;
  while (accelerationG[index + direction] <= -thresholdG) index += direction;
  const fraction = (-thresholdG - accelerationG[index]) / (accelerationG[index + direction] - accelerationG[index]);
  return index + direction * fraction;
}

/** The hardest braking in `range`. Null without one, and when it starts before the range. */
export function findBrakingEvent({ accelerationG }: LapSamples, range: PointRange): BrakingEvent | null {
  let peakIndex = -1;
  let peakG = MIN_BRAKING_G;
  for (let index = range.startIndex; index <= range.endIndex; index++) {
    if (!(-accelerationG[index] > peakG)) continue;
    peakIndex = index;
    peakG = -accelerationG[index];
  }
  if (peakIndex < 0) return null;
  const findOnset = (fraction: number): number => findThresholdIndex(accelerationG, peakIndex, -1, fraction * peakG);
  const onsetIndex = findOnset(ONSET_FRACTIONS.nominal);
  const onsetRange = { startIndex: findOnset(ONSET_FRACTIONS.earliest), endIndex: findOnset(ONSET_FRACTIONS.latest) };
  const releaseIndex = findThresholdIndex(accelerationG, peakIndex, 1, RELEASE_FRACTION * peakG);
  const isComplete = onsetIndex >= range.startIndex && !Number.isNaN(onsetRange.startIndex + releaseIndex);
  return isComplete ? { peakG, onsetIndex, onsetRange, releaseIndex } : null;
}

/** The first fractional index in `range` at which the value rises past `threshold` and stays there for MIN_DRIVE_MS. */
function findSustainedRise(
  getValue: (index: number) => number,
  threshold: number,
  { startIndex, endIndex }: PointRange,
  intervalMs: number,
): number | null {
  let riseIndex: number | null = null;
  let previousValue = NaN;
  for (let index = startIndex; index <= endIndex || riseIndex !== null; index++) {
    const value = getValue(index);
    if (!(value > threshold)) riseIndex = null;
    else if (previousValue <= threshold) riseIndex = index - (value - threshold) / (value - previousValue);
    if (riseIndex !== null && (index - riseIndex) * intervalMs >= MIN_DRIVE_MS) return riseIndex;
    previousValue = value;
  }
  return null;
}

/** Where the speed starts to rise, and the range of that point for a lower and a higher threshold. */
export function findDriveStart(
  { accelerationG, intervalMs }: LapSamples,
  range: PointRange,
): { index: number; range: PointRange } | null {
  const [startIndex, index, endIndex] = [0.5, 1, 1.5].map((factor) =>
    findSustainedRise((sampleIndex) => accelerationG[sampleIndex], factor * MIN_DRIVE_G, range, intervalMs),
  );
  if (index === null) return null;
  return { index, range: { startIndex: startIndex ?? range.startIndex, endIndex: endIndex ?? range.endIndex } };
}

/** The returned function gives the fractional sample index in a range at which a closed throttle opens and stays open. */
export function createPickupFinder({ log, lap, samples }: LapTrace): (range: PointRange) => number | null {
  const { throttlePct } = log.channels;
  if (throttlePct === undefined) return () => null;
  const { minValue, maxValue } = findExtent([sliceLap(log.timeMs, throttlePct, lap)]);
  const thresholdPct = minValue + OPEN_THROTTLE_FRACTION * (maxValue - minValue);
  const interpolateThrottle = createChannelInterpolator(log, 'throttlePct');
  const getThrottlePct = (index: number): number => interpolateThrottle(getSampleTimeMs(samples, index)) ?? NaN;
  return (range) => {
    const index = findSustainedRise(getThrottlePct, thresholdPct, range, samples.intervalMs);
    if (index === null) return null;
    const accelerationG = interpolateAtIndex(samples.accelerationG, index + MIN_DRIVE_MS / 2 / samples.intervalMs);
    return accelerationG < -MAX_PICKUP_DECELERATION_G ? null : index;
  };
}

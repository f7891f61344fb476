import { findExtent, type PointRange } from '../graphics/pointRange';
import { createChannelInterpolator } from '../telemetry/logInterpolation';
import { KMH_PER_MPS } from '../telemetry/units';
import { getSampleTimeMs, sliceLap, type LapSamples } from './lapSamples';
import type { LapTrace } from './lapTrace';

/** One interval of a phone's GPS, so that every fix rate measures the same deceleration. */
const DECELERATION_WINDOW_MS = 1000;
/** A corner with a lower peak was taken without braking. */
const MIN_BRAKING_MPS2 = 2;
/** Braking starts where the deceleration rises through this fraction of its peak. */
const BRAKING_ONSET_FRACTION = 0.5;
/** Of the lap's throttle range, because a closed throttle reads up to 20 % over OBD. */
const OPEN_THROTTLE_FRACTION = 0.15;
/** Longer than a blip on a downshift. */
const MIN_OPEN_THROTTLE_MS = 800;

/** Returns the fractional sample index at which the hardest braking in `range` starts, if it starts in it. */
export function findBrakingOnset(
  { speedKmh, intervalMs }: LapSamples,
  { startIndex, endIndex }: PointRange,
): number | null {
  const windowCount = Math.round(DECELERATION_WINDOW_MS / intervalMs);
  const getDecelerationMps2 = (index: number): number =>
    ((speedKmh[index] - speedKmh[index + windowCount]) * 1000) / (KMH_PER_MPS * windowCount * intervalMs);
  let [peakIndex, peakMps2] = [-1, MIN_BRAKING_MPS2];
  for (let index = startIndex; index + windowCount / 2 <= endIndex; index++) {
    if (!(getDecelerationMps2(index) > peakMps2)) continue;
    peakIndex = index;
    peakMps2 = getDecelerationMps2(index);
  }
  const onsetMps2 = BRAKING_ONSET_FRACTION * peakMps2;
  for (let index = peakIndex - 1; index >= startIndex; index--) {
    const beforeMps2 = getDecelerationMps2(index);
    if (Number.isNaN(beforeMps2)) break;
    if (beforeMps2 < onsetMps2)
      return index + windowCount / 2 + (onsetMps2 - beforeMps2) / (getDecelerationMps2(index + 1) - beforeMps2);
  }
  return null;
}

/** The returned function gives the fractional sample index in a range at which a closed throttle opens and stays open. */
export function createPickupFinder({ log, lap, samples }: LapTrace): (range: PointRange) => number | null {
  const { throttlePct } = log.channels;
  if (throttlePct === undefined) return () => null;
  const { minValue, maxValue } = findExtent([sliceLap(log.timeMs, throttlePct, lap)]);
  const thresholdPct = minValue + OPEN_THROTTLE_FRACTION * (maxValue - minValue);
  const getThrottlePct = createChannelInterpolator(log, 'throttlePct');
  const minOpenCount = MIN_OPEN_THROTTLE_MS / samples.intervalMs;

  return ({ startIndex, endIndex }) => {
    let pickupIndex: number | null = null;
    let previousPct = NaN;
    for (let index = startIndex; index <= endIndex || pickupIndex !== null; index++) {
      const currentPct = getThrottlePct(getSampleTimeMs(samples, index)) ?? NaN;
      if (!(currentPct > thresholdPct)) pickupIndex = null;
      else if (previousPct <= thresholdPct)
        pickupIndex = index - (currentPct - thresholdPct) / (currentPct - previousPct);
      if (pickupIndex !== null && index - pickupIndex >= minOpenCount) return pickupIndex;
      previousPct = currentPct;
    }
    return null;
  };
}

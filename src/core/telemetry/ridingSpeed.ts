import type { Sampler } from './sampler';

/** Faster than rolling through the paddock, pushing the bike or running with the phone. */
export const MIN_RIDING_SPEED_KMH = 25;
/** Walking pace counts as rest. */
export const MAX_RESTING_SPEED_KMH = 8;
/** A rest of this duration ends a ride. */
export const REST_TIMEOUT_MS = 3 * 60_000;

export function isRiding(sampler: Sampler): boolean {
  return (sampler.displayStore.getState().values.speedKmh ?? 0) >= MIN_RIDING_SPEED_KMH;
}

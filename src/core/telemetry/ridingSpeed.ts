import type { Sampler } from './sampler';

/** Faster than rolling through the paddock, pushing the bike or running with the phone. */
export const MIN_RIDING_SPEED_KMH = 25;

export function isRiding(sampler: Sampler): boolean {
  return (sampler.displayStore.getState().values.speedKmh ?? 0) >= MIN_RIDING_SPEED_KMH;
}

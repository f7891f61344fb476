import { createStore } from 'zustand/vanilla';

import { setRepeatingTimer, type Clock } from '../../runtime/clock';
import { subscribeWhile, type ReadonlyStore } from '../../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../../runtime/subscription';
import { MAX_RESTING_SPEED_KMH, MIN_RIDING_SPEED_KMH } from '../../telemetry/ridingSpeed';
import type { Sample, Sampler } from '../../telemetry/sampler';

/** Longer than a hairpin or a tunnel. */
const SLOW_TIMEOUT_MS = 15_000;
/** Longer than one fix of a phone, which can report a speed of 0 by mistake. */
const MIN_REST_MS = 1500;

/** True from MIN_RIDING_SPEED_KMH until rest, or until the speed has been lower or absent for SLOW_TIMEOUT_MS. */
export function watchAtSpeed(clock: Clock, sampler: Sampler): { store: ReadonlyStore<boolean>; dispose: Unsubscribe } {
  const store = createStore<boolean>(() => false);
  let lastRidingMs = -Infinity;
  let lastMovingMs = -Infinity;

  function updateStore(timeMs: number): void {
    store.setState(timeMs - lastRidingMs < SLOW_TIMEOUT_MS);
  }

  function handleSample({ timeMs, values: { speedKmh } }: Sample): void {
    if (speedKmh === null || speedKmh >= MAX_RESTING_SPEED_KMH) lastMovingMs = timeMs;
    if (speedKmh !== null && speedKmh >= MIN_RIDING_SPEED_KMH) lastRidingMs = timeMs;
    if (timeMs - lastMovingMs >= MIN_REST_MS) lastRidingMs = -Infinity;
    updateStore(timeMs);
  }

  // The timer covers a sampler that has stopped.
  const startTimer = (): Unsubscribe => setRepeatingTimer(clock, () => updateStore(clock.getMonotonicMs()), 1000);
  return {
    store,
    dispose: combineSubscriptions(
      sampler.displayStore.subscribe(handleSample),
      subscribeWhile(store, Boolean, startTimer),
    ),
  };
}

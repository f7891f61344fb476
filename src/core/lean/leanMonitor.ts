import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../runtime/store';
import type { Unsubscribe } from '../runtime/subscription';
import type { Vehicles } from '../vehicles/vehicles';

export interface LeanStatus {
  /** True when the active vehicle is a motorcycle without a zero. */
  isZeroMissing: boolean;
}

export interface LeanMonitor {
  store: ReadonlyStore<LeanStatus>;
  dispose: Unsubscribe;
}

export function createLeanMonitor({ vehicles }: { vehicles: Vehicles }): LeanMonitor {
  function readStatus(): LeanStatus {
    const { kind, leanZero } = vehicles.getActiveVehicle();
    return { isZeroMissing: kind === 'motorcycle' && leanZero === null };
  }
  const store = createStore<LeanStatus>(readStatus);
  return { store, dispose: vehicles.store.subscribe(() => store.setState(readStatus())) };
}

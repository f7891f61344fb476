import { createStore } from 'zustand/vanilla';

import { createReferenceCounter, subscribeWhile, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import type { BleCentral, BluetoothState } from './ports';

export interface Bluetooth extends Pick<BleCentral, 'requestPermission' | 'openSystemSettings'> {
  /** `unknown` while nothing uses Bluetooth: reading the state would make iOS prompt a rider who has no device. */
  stateStore: ReadonlyStore<BluetoothState>;
  /** Keeps `start`'s subscription open exactly while the radio is on and permitted. */
  subscribeWhileOn: (start: () => Unsubscribe) => Unsubscribe;
}

export function createBluetooth(bleCentral: BleCentral): Bluetooth {
  const stateStore = createStore<BluetoothState>(() => 'unknown');
  const stateReferences = createReferenceCounter();
  stateReferences.subscribeWhileAcquired(() =>
    combineSubscriptions(
      bleCentral.watchState((state) => stateStore.setState(state)),
      () => stateStore.setState('unknown'),
    ),
  );
  return {
    stateStore,
    requestPermission: bleCentral.requestPermission,
    openSystemSettings: bleCentral.openSystemSettings,
    subscribeWhileOn: (start) =>
      combineSubscriptions(
        subscribeWhile(stateStore, (state) => state === 'on', start),
        stateReferences.acquire(),
      ),
  };
}

import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { subscribeWhile, type ReadonlyStore } from '../../core/runtime/store';
import type { Sample } from '../../core/telemetry/sampler';
import { useServices } from '../servicesContext';

/**
 * Like zustand's `useStore`, for stores that change many times a second: it subscribes only while its screen is
 * focused and the app is in the foreground. `select` must return a primitive or a stable reference.
 */
export function useLiveStore<State, Value>(store: ReadonlyStore<State>, select: (state: State) => Value): Value {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) =>
      subscribeWhile(
        lifecycle,
        ({ isForeground }) => isForeground && isFocused,
        () => {
          onChange();
          return store.subscribe(onChange);
        },
      ),
    [store, lifecycle, isFocused],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** Selects one value from each 100 ms tick. Select the displayed text, so that an unchanged text does not render. */
export function useLiveSample<Value>(select: (sample: Sample) => Value): Value {
  return useLiveStore(useServices().sampler.displayStore, select);
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from './subscription';

/** What a service exposes. Components read it with zustand's `useStore(store, selector)`. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Keeps `start`'s subscription open exactly while `isRequired` is true of the store's state. */
export function subscribeWhile<State>(
  store: ReadonlyStore<State>,
  isRequired: (state: State) => boolean,
  start: () => Unsubscribe,
): Unsubscribe {
  let isStarted = false;
  let stop: Unsubscribe | undefined;
  function setStarted(shouldStart: boolean): void {
    if (shouldStart === isStarted) return;
    isStarted = shouldStart;
    if (shouldStart) stop = start();
    else stop?.();
  }
  const unsubscribe = store.subscribe((state) => setStarted(isRequired(state)));
  setStarted(isRequired(store.getState()));
  return () => {
    unsubscribe();
    setStarted(false);
  };
}

/** A reference count for a resource that several consumers share. */
export interface ReferenceCounter {
  acquire: () => Unsubscribe;
  /** Keeps `start`'s subscription open exactly while the count is above zero. */
  subscribeWhileAcquired: (start: () => Unsubscribe) => Unsubscribe;
}

export function createReferenceCounter(): ReferenceCounter {
  const referenceCount = createStore<number>(() => 0);
  return {
    acquire() {
      let isReleased = false;
      referenceCount.setState((count) => count + 1);
      return () => {
        if (isReleased) return;
        isReleased = true;
        referenceCount.setState((count) => count - 1);
      };
    },
    subscribeWhileAcquired: (start) => subscribeWhile(referenceCount, (count) => count > 0, start),
  };
}

/** Ends a subscription, cancels a timer or releases a resource. */
export type Unsubscribe = () => void;

export type Subscribe<Event> = (listener: (event: Event) => void) => Unsubscribe;

export interface Emitter<Event> {
  emit: (event: Event) => void;
  subscribe: Subscribe<Event>;
  getListenerCount: () => number;
}

/** Listeners run in subscription order. */
export function createEmitter<Event = void>(): Emitter<Event> {
  // Copied on write, so a listener can subscribe or unsubscribe during emit.
  let listeners: readonly ((event: Event) => void)[] = [];
  return {
    emit(event) {
      const currentListeners = listeners;
      for (let index = 0; index < currentListeners.length; index++) currentListeners[index](event);
    },
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((candidate) => candidate !== listener);
      };
    },
    getListenerCount: () => listeners.length,
  };
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Passes an exception from `start`, or from the function that it returns, to `onError`. */
export function startIsolated(start: () => Unsubscribe | void, onError: (error: unknown) => void): Unsubscribe {
  try {
    const unsubscribe = start();
    if (unsubscribe) return () => void startIsolated(() => void unsubscribe(), onError);
  } catch (error) {
    onError(error);
  }
  return () => {};
}

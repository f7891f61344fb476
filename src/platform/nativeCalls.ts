import { createEmitter, type Subscribe, type Unsubscribe } from '../core/runtime/subscription';

/** For a native call whose failure is unrecoverable, such as a window change while Android has no activity. */
export function ignoreRejection(call: Promise<unknown>): void {
  call.catch(() => {});
}

export function combineNativeSubscriptions(...subscriptions: { remove: () => void }[]): Unsubscribe {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Shares a native source that cannot be started twice. `start` runs for the first listener, and may throw. */
export function shareNativeSource<Event>(start: Subscribe<Event>): Subscribe<Event> {
  const events = createEmitter<Event>();
  let stop: Unsubscribe | null = null;
  return (listener) => {
    stop ??= start(events.emit);
    const removeListener = events.subscribe(listener);
    return () => {
      removeListener();
      if (events.getListenerCount() > 0) return;
      stop?.();
      stop = null;
    };
  };
}

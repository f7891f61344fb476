import type { Unsubscribe } from '../core/runtime/subscription';

/** For a native call that has no remedy when it fails, such as a window change while Android has no activity. */
export function ignoreRejection(call: Promise<unknown>): void {
  call.catch(() => {});
}

export function combineNativeSubscriptions(...subscriptions: { remove: () => void }[]): Unsubscribe {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

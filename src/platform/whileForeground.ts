import type { AppLifecycle } from '../core/runtime/devicePorts';
import { subscribeWhile } from '../core/runtime/store';
import type { Unsubscribe } from '../core/runtime/subscription';

/** Calls `start` again at each return to the foreground, where Android may have a new activity. */
export function subscribeWhileForeground(lifecycle: AppLifecycle, start: () => Unsubscribe): Unsubscribe {
  return subscribeWhile(lifecycle, ({ isForeground }) => isForeground, start);
}

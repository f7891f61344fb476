import type { AppLifecycle } from './devicePorts';
import { subscribeWhile } from './store';
import type { Unsubscribe } from './subscription';

/** Calls `start` again at each return to the foreground, where Android may have a new activity. */
export function subscribeWhileForeground(lifecycle: AppLifecycle, start: () => Unsubscribe): Unsubscribe {
  return subscribeWhile(lifecycle, ({ isForeground }) => isForeground, start);
}

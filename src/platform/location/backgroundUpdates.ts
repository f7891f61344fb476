import type { LocationSource } from '../../core/gnss/ports';
import type { AppLifecycle } from '../../core/runtime/devicePorts';
import { createTaskQueue } from '../../core/runtime/taskQueue';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';

export type FixDelivery = Pick<LocationSource, 'watchFixes' | 'enableBackgroundUpdates'>;

interface BackgroundTask {
  /** Idempotent. On Android it rejects in the background. */
  startUpdates: () => Promise<void>;
  /** Does nothing when the task is not running. */
  stopUpdates: () => Promise<void>;
}

/** Serializes the native calls, so that STOP then REC leaves the task running. Each resume applies new permissions. */
export function createBackgroundUpdates(
  task: BackgroundTask,
  lifecycle: AppLifecycle,
): LocationSource['enableBackgroundUpdates'] {
  const enqueueTask = createTaskQueue();
  return (onError) => {
    const enqueueCall = (call: () => Promise<void>): void => void enqueueTask('location', call).catch(onError);
    const stopRetrying = subscribeWhileForeground(lifecycle, () => {
      enqueueCall(task.startUpdates);
      return () => {};
    });
    return () => {
      stopRetrying();
      enqueueCall(task.stopUpdates);
    };
  };
}

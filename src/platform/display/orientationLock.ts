import type { AppLifecycle, Display } from '../../core/runtime/devicePorts';
import { createTaskQueue } from '../../core/runtime/taskQueue';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';
import { ignoreRejection } from '../nativeCalls';

interface OrientationControl<Lock> {
  readCurrentLock: () => Promise<Lock>;
  applyLock: (lock: Lock) => Promise<void>;
  removeLock: () => Promise<void>;
}

/** Applies the same lock on each resume: Android may have a new activity, and the lock screen is in portrait. */
export function createOrientationLock<Lock>(
  { readCurrentLock, applyLock, removeLock }: OrientationControl<Lock>,
  lifecycle: AppLifecycle,
): Display['lockOrientation'] {
  const enqueueTask = createTaskQueue();
  const enqueueCall = (call: () => Promise<void>): void => ignoreRejection(enqueueTask('orientation', call));
  return () => {
    let lock: Lock | undefined;
    const stopApplying = subscribeWhileForeground(lifecycle, () => {
      enqueueCall(async () => applyLock((lock ??= await readCurrentLock())));
      return () => {};
    });
    return () => {
      stopApplying();
      enqueueCall(removeLock);
    };
  };
}

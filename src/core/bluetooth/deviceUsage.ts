import { createStore } from 'zustand/vanilla';

import type { Clock } from '../runtime/clock';
import type { AppLifecycle } from '../runtime/devicePorts';
import { subscribeWhile, type ReferenceCounter, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';

/** Exceeds the duration of a pairing dialog or a share sheet, which put an Android app in the background. */
const IDLE_DELAY_MS = 30_000;

/** The app's current use of its Bluetooth devices. */
export interface DeviceUsage {
  /** A screen or a recording consumes live values. */
  isSampling: boolean;
  /** The rider is recording, timing or streaming. */
  isInSession: boolean;
  /** The app has stayed in the background without sampling, so the devices are released. */
  isIdle: boolean;
}

interface DeviceUsageDependencies {
  clock: Clock;
  lifecycle: AppLifecycle;
  sensorReferences: ReferenceCounter;
  sessionModeReferences: ReferenceCounter;
}

export function watchDeviceUsage({
  clock,
  lifecycle,
  sensorReferences,
  sessionModeReferences,
}: DeviceUsageDependencies): {
  store: ReadonlyStore<DeviceUsage>;
  dispose: Unsubscribe;
} {
  const store = createStore<DeviceUsage>(() => ({ isSampling: false, isInSession: false, isIdle: false }));

  function setFlag(flagName: keyof DeviceUsage): Unsubscribe {
    store.setState({ [flagName]: true });
    return () => store.setState({ [flagName]: false });
  }

  function startIdleTimer(): Unsubscribe {
    const cancelTimer = clock.setTimer(() => store.setState({ isIdle: true }), IDLE_DELAY_MS);
    return combineSubscriptions(cancelTimer, () => store.setState({ isIdle: false }));
  }

  const dispose = combineSubscriptions(
    subscribeWhile(
      lifecycle,
      ({ isForeground }) => !isForeground,
      () => subscribeWhile(store, ({ isSampling }) => !isSampling, startIdleTimer),
    ),
    sensorReferences.subscribeWhileAcquired(() => setFlag('isSampling')),
    sessionModeReferences.subscribeWhileAcquired(() => setFlag('isInSession')),
  );
  return { store, dispose };
}

import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../runtime/devicePorts';
import type { Logger } from '../runtime/logger';
import { createReferenceCounter, subscribeWhile, type ReferenceCounter, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import type { FixFeed } from './fixFeed';
import type { LocationPermission, LocationSource } from './ports';

/** Runs the phone's receiver while the sensor reference count is above 0 and precise location is granted. */
export interface PhoneGps {
  permissionStore: ReadonlyStore<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  openSystemSettings: () => void;
  /** Keeps fixes, motion samples and Bluetooth data arriving while the app is in the background. */
  acquireBackgroundUpdates: () => Unsubscribe;
  dispose: Unsubscribe;
}

interface PhoneGpsDependencies {
  location: LocationSource;
  lifecycle: AppLifecycle;
  fixFeed: FixFeed;
  sensorReferences: ReferenceCounter;
  logger: Logger;
}

export function createPhoneGps({
  location,
  lifecycle,
  fixFeed,
  sensorReferences,
  logger,
}: PhoneGpsDependencies): PhoneGps {
  const permissionStore = createStore<LocationPermission>(() => 'undetermined');
  const backgroundReferences = createReferenceCounter();

  async function updatePermission(query: Promise<LocationPermission>): Promise<LocationPermission> {
    try {
      permissionStore.setState(await query);
    } catch (error) {
      logger.error('Location permission query failed', error);
    }
    return permissionStore.getState();
  }

  function handleLocationError(error: unknown): void {
    logger.error('Location updates failed', error);
    void updatePermission(location.getPermission());
  }

  const dispose = combineSubscriptions(
    // An approximate position is kilometers off, so it is never recorded.
    subscribeWhile(
      permissionStore,
      (permission) => permission === 'granted',
      () =>
        sensorReferences.subscribeWhileAcquired(() =>
          location.watchFixes((rawFix) => fixFeed.pushRawFix('phone', rawFix), handleLocationError),
        ),
    ),
    backgroundReferences.subscribeWhileAcquired(() => location.enableBackgroundUpdates(handleLocationError)),
    lifecycle.subscribe(({ isForeground }) => {
      if (!isForeground) return;
      fixFeed.requestClockEstimate('resume');
      void updatePermission(location.getPermission());
    }),
  );
  void updatePermission(location.getPermission());

  return {
    permissionStore,
    requestPermission: () => updatePermission(location.requestPermission()),
    openSystemSettings: location.openSystemSettings,
    acquireBackgroundUpdates: backgroundReferences.acquire,
    dispose,
  };
}

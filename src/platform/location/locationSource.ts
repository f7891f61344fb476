import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationPermission, LocationSource, RawFix } from '../../core/gnss/ports';
import type { AppLifecycle } from '../../core/runtime/devicePorts';
import { combineSubscriptions, type Unsubscribe } from '../../core/runtime/subscription';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';
import { ignoreRejection } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { createBackgroundUpdates } from './backgroundUpdates';
import { convertLocation, convertLocationPermission } from './locationConversion';
import { LOCATION_OPTIONS, locationTask, onTaskLocation } from './locationTask';

async function getPermission(): Promise<LocationPermission> {
  const response = await Location.getForegroundPermissionsAsync();
  return convertLocationPermission(response, await Location.hasServicesEnabledAsync());
}

async function openLocationSettings(os: PhoneOs): Promise<void> {
  const needsDeviceSettings = os === 'android' && (await getPermission()) === 'servicesOff';
  if (needsDeviceSettings) await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  else await Linking.openSettings();
}

function watchPosition(listener: Location.LocationCallback, onError: (error: unknown) => void): Unsubscribe {
  let isWatching = true;
  const subscription = Location.watchPositionAsync(
    LOCATION_OPTIONS,
    (location) => {
      if (isWatching) listener(location);
    },
    onError,
  );
  subscription.catch(onError);
  return () => {
    isWatching = false;
    ignoreRejection(subscription.then((startedSubscription) => startedSubscription.remove()));
  };
}

export function createLocationSource(os: PhoneOs, lifecycle: AppLifecycle): LocationSource {
  return {
    getPermission,
    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getPermission();
    },
    openSystemSettings: () => ignoreRejection(openLocationSettings(os)),
    watchFixes(listener, onError) {
      let previousFix: RawFix | null = null;
      function handleLocation(location: Location.LocationObject): void {
        if (location.timestamp === previousFix?.epochMs) return;
        const fix = convertLocation(location, { os, nowEpochMs: Date.now(), previousFix });
        if (fix === null) return;
        previousFix = fix;
        listener(fix);
      }
      // With background updates both run in the foreground, so no fix is lost when the app leaves it. The watcher is
      // still needed there, because Android delivers the task's fixes through JobScheduler, with more latency.
      return combineSubscriptions(
        subscribeWhileForeground(lifecycle, () => watchPosition(handleLocation, onError)),
        onTaskLocation(handleLocation),
      );
    },
    enableBackgroundUpdates: createBackgroundUpdates(locationTask, lifecycle),
  };
}

import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationPermission, LocationSource } from '../../core/gnss/ports';
import type { AppLifecycle } from '../../core/runtime/devicePorts';
import type { PhoneClock } from '../clock';
import { ignoreRejection } from '../nativeCalls';
import { requestNotificationPermission } from '../notificationPermission';
import type { PhoneOs } from '../phoneOs';
import { createAndroidFixDelivery, registerRecordingTask } from './androidLocation';
import { createIosFixDelivery, defineLocationTask } from './iosLocation';
import { convertLocationPermission } from './locationConversion';

async function getPermission(): Promise<LocationPermission> {
  const response = await Location.getForegroundPermissionsAsync();
  return convertLocationPermission(response, await Location.hasServicesEnabledAsync());
}

async function openLocationSettings(os: PhoneOs): Promise<void> {
  const needsDeviceSettings = os === 'android' && (await getPermission()) === 'servicesOff';
  if (needsDeviceSettings) await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  else await Linking.openSettings();
}

/** Call at the top level of the entry point. Each system ignores the other's task. */
export function defineBackgroundTasks(): void {
  defineLocationTask();
  registerRecordingTask();
}

export function createLocationSource(os: PhoneOs, clock: PhoneClock, lifecycle: AppLifecycle): LocationSource {
  const checkLocationGranted = async (): Promise<boolean> => (await getPermission()) === 'granted';
  return {
    getPermission,
    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
      await requestNotificationPermission();
      return getPermission();
    },
    openSystemSettings: () => ignoreRejection(openLocationSettings(os)),
    ...(os === 'android'
      ? createAndroidFixDelivery(clock, lifecycle, checkLocationGranted)
      : createIosFixDelivery(lifecycle, checkLocationGranted)),
  };
}

import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';

import { getRideSensors, HEADLESS_TASK_NAME } from '../../../modules/ride-sensors';
import type { AppLifecycle } from '../../core/runtime/devicePorts';
import { combineSubscriptions } from '../../core/runtime/subscription';
import type { PhoneClock } from '../clock';
import { combineNativeSubscriptions, shareNativeSource } from '../nativeCalls';
import { createBackgroundUpdates, type FixDelivery } from './backgroundUpdates';
import { convertAndroidFix, selectServiceTypes } from './locationConversion';

const MIN_FIX_INTERVAL_MS = 100;
/** Earlier versions grant Bluetooth at installation. */
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

/** The module finishes the task when the service stops. */
export function registerRecordingTask(): void {
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => () => new Promise(() => {}));
}

/** Not expo-location, whose background fixes pass through JobScheduler and lack the monotonic timestamp. */
export function createAndroidFixDelivery(
  clock: PhoneClock,
  lifecycle: AppLifecycle,
  checkLocationGranted: () => Promise<boolean>,
): FixDelivery {
  async function startUpdates(): Promise<void> {
    const isBluetoothGranted =
      Number(Platform.Version) < BLUETOOTH_PERMISSION_API_LEVEL ||
      (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT));
    const isLocationGranted = await checkLocationGranted();
    await getRideSensors().startService(selectServiceTypes({ isLocationGranted, isBluetoothGranted }));
  }

  return {
    watchFixes: shareNativeSource((listener) => {
      const sensors = getRideSensors();
      sensors.startFixes(MIN_FIX_INTERVAL_MS);
      const subscription = sensors.addListener('onFix', (nativeFix) => {
        const fix = convertAndroidFix(nativeFix, clock.originSinceBootMs, clock.getMonotonicMs());
        if (fix !== null) listener(fix);
      });
      return combineSubscriptions(combineNativeSubscriptions(subscription), () => sensors.stopFixes());
    }),
    enableBackgroundUpdates: createBackgroundUpdates(
      { startUpdates, stopUpdates: () => getRideSensors().stopService() },
      lifecycle,
    ),
  };
}

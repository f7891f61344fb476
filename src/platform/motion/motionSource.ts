import { Accelerometer, Gyroscope } from 'expo-sensors';

import type { AppLifecycle } from '../../core/runtime/devicePorts';
import type { Unsubscribe } from '../../core/runtime/subscription';
import type { MotionSample, MotionSource } from '../../core/telemetry/motion';
import { combineNativeSubscriptions } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { subscribeWhileForeground } from '../whileForeground';
import { convertMotionReadings, type SensorReading } from './motionConversion';
import { createScreenRotationReader } from './screenRotation';

/** Both give at most 100 Hz: Android passes an event only after more whole milliseconds than the interval. */
const UPDATE_INTERVAL_MS: Record<PhoneOs, number> = { android: 9, ios: 10 };

function watchSensors(os: PhoneOs, listener: (sample: MotionSample) => void): Unsubscribe {
  let accel: SensorReading | null = null;
  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS[os]);
  Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS[os]);
  return combineNativeSubscriptions(
    Accelerometer.addListener((reading) => (accel = reading)),
    Gyroscope.addListener((gyro) => {
      const sample = accel && convertMotionReadings(os, accel, gyro);
      if (sample !== null) listener(sample);
    }),
  );
}

/** expo-sensors accepts a listener for a sensor that the device lacks, and never calls it. */
async function assertSensorsAvailable(): Promise<void> {
  if (!(await Accelerometer.isAvailableAsync())) throw new Error('The device has no accelerometer');
  if (!(await Gyroscope.isAvailableAsync())) throw new Error('The device has no gyroscope');
}

export function createMotionSource(os: PhoneOs, lifecycle: AppLifecycle): MotionSource {
  return {
    watchMotion(listener, onError) {
      assertSensorsAvailable().catch(onError);
      if (os === 'ios') return watchSensors(os, listener);
      // expo-sensors drops its subscriptions when Android destroys the activity.
      return subscribeWhileForeground(lifecycle, () => watchSensors(os, listener));
    },
    getScreenRotationDeg: createScreenRotationReader(os),
  };
}

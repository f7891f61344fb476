import { Accelerometer, Gyroscope } from 'expo-sensors';

import { getRideSensors } from '../../../modules/ride-sensors';
import { SystemCalls } from '../../../modules/system-calls';
import type { Clock } from '../../core/runtime/clock';
import { combineSubscriptions, type Unsubscribe } from '../../core/runtime/subscription';
import { MOTION_DELIVERY, type MotionBatch, type MotionSource } from '../../core/telemetry/motion';
import type { PhoneClock } from '../clock';
import { combineNativeSubscriptions, shareNativeSource } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { convertAndroidBatch, convertIosReadings, type SensorReading } from './motionConversion';
import { createScreenRotationReader } from './screenRotation';

/** A slower sensor runs at its own maximum. At 400 Hz, an engine's second order would alias to 0 Hz at 12,000 rpm. */
const ANDROID_EVENT_INTERVAL_MS = 1.25;
/** Core Motion's maximum rate, of which expo-sensors delivers every event. */
const IOS_EVENT_INTERVAL_MS = 10;

type BatchListener = (batch: MotionBatch) => void;

/** Not expo-sensors, which on Android drops events without filtering, and stops with the activity. */
function watchAndroidSensors({ originSinceBootMs }: PhoneClock, listener: BatchListener): Unsubscribe {
  const sensors = getRideSensors();
  sensors.startMotion(
    ANDROID_EVENT_INTERVAL_MS,
    MOTION_DELIVERY.minSampleIntervalMs,
    MOTION_DELIVERY.minBatchIntervalMs,
  );
  const subscription = sensors.addListener('onMotionBatch', (batch) =>
    listener(convertAndroidBatch(batch, originSinceBootMs)),
  );
  return combineSubscriptions(combineNativeSubscriptions(subscription), () => sensors.stopMotion());
}

function watchIosSensors(clock: Clock, listener: BatchListener): Unsubscribe {
  let accel: SensorReading | null = null;
  Accelerometer.setUpdateInterval(IOS_EVENT_INTERVAL_MS);
  Gyroscope.setUpdateInterval(IOS_EVENT_INTERVAL_MS);
  return combineNativeSubscriptions(
    Accelerometer.addListener((reading) => (accel = reading)),
    Gyroscope.addListener((gyro) => {
      const batch = accel && convertIosReadings(accel, gyro, clock.getMonotonicMs() - SystemCalls.getUptimeMs());
      if (batch !== null) listener(batch);
    }),
  );
}

/** expo-sensors accepts a listener for a sensor that the device lacks, and never calls it. */
async function assertIosSensorsAvailable(): Promise<void> {
  if (!(await Accelerometer.isAvailableAsync())) throw new Error('The device has no accelerometer');
  if (!(await Gyroscope.isAvailableAsync())) throw new Error('The device has no gyroscope');
}

export function createMotionSource(os: PhoneOs, clock: PhoneClock): MotionSource {
  const watchSensors = os === 'android' ? watchAndroidSensors : watchIosSensors;
  const subscribe = shareNativeSource<MotionBatch>((listener) => watchSensors(clock, listener));
  return {
    watchMotion(listener, onError) {
      if (os === 'ios') assertIosSensorsAvailable().catch(onError);
      return subscribe(listener);
    },
    getScreenRotationDeg: createScreenRotationReader(os),
  };
}

import { Accelerometer, Gyroscope } from 'expo-sensors';

import type { Clock } from '../../core/runtime/clock';
import type { AppLifecycle } from '../../core/runtime/devicePorts';
import { combineSubscriptions, type Unsubscribe } from '../../core/runtime/subscription';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';
import type { MotionBatch, MotionSource } from '../../core/telemetry/motion';
import type { PhoneOs } from '../phoneOs';
import { convertMotionReadings, type SensorReading } from './motionConversion';
import { createScreenRotationReader } from './screenRotation';
import { watchSensor } from './watchSensor';

function watchSensors(os: PhoneOs, clock: Clock, listener: (batch: MotionBatch) => void): Unsubscribe {
  let accel: SensorReading | null = null;
  return combineSubscriptions(
    watchSensor(Accelerometer, { os, clock }, (reading) => (accel = reading)),
    watchSensor(Gyroscope, { os, clock }, (gyro) => {
      const sample = accel && convertMotionReadings(os, accel, gyro);
      if (sample !== null)
        listener({ samples: [sample], eventCount: 1, accelSquareSum: Math.hypot(...sample.accelMps2) ** 2 });
    }),
  );
}

/** expo-sensors accepts a listener for a sensor that the device lacks, and never calls it. */
async function assertSensorsAvailable(): Promise<void> {
  if (!(await Accelerometer.isAvailableAsync())) throw new Error('The device has no accelerometer');
  if (!(await Gyroscope.isAvailableAsync())) throw new Error('The device has no gyroscope');
}

export function createMotionSource(os: PhoneOs, clock: Clock, lifecycle: AppLifecycle): MotionSource {
  return {
    watchMotion(listener, onError) {
      assertSensorsAvailable().catch(onError);
      if (os === 'ios') return watchSensors(os, clock, listener);
      // expo-sensors drops its subscriptions when Android destroys the activity.
      return subscribeWhileForeground(lifecycle, () => watchSensors(os, clock, listener));
    },
    getScreenRotationDeg: createScreenRotationReader(os),
  };
}

import { setRepeatingTimer, type Clock } from '../../core/runtime/clock';
import { combineSubscriptions, type Unsubscribe } from '../../core/runtime/subscription';
import { combineNativeSubscriptions } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import type { SensorReading } from './motionConversion';

type ReadingListener = (reading: SensorReading) => void;

interface Sensor {
  setUpdateInterval: (intervalMs: number) => void;
  addListener: (listener: ReadingListener) => { remove: () => void };
}

/** Both give at most 100 Hz: Android passes an event only after more whole milliseconds than the interval. */
const UPDATE_INTERVAL_MS: Record<PhoneOs, number> = { android: 9, ios: 10 };
const UNTHROTTLED_INTERVAL_MS = -(2 ** 31);
const STALL_CHECK_INTERVAL_MS = 250;

/**
 * expo-sensors throttles by the wall clock on Android, so a step backwards blocks every event for the length of the
 * step. After a stall, one unthrottled event resets its reference time.
 */
function watchAcrossClockSteps(sensor: Sensor, clock: Clock, listener: ReadingListener): Unsubscribe {
  let status: 'delivering' | 'silent' | 'unthrottled' = 'delivering';
  function handleReading(reading: SensorReading): void {
    if (status === 'unthrottled') sensor.setUpdateInterval(UPDATE_INTERVAL_MS.android);
    status = 'delivering';
    listener(reading);
  }
  function checkForStall(): void {
    if (status === 'silent') sensor.setUpdateInterval(UNTHROTTLED_INTERVAL_MS);
    status = status === 'delivering' ? 'silent' : 'unthrottled';
  }
  return combineSubscriptions(
    combineNativeSubscriptions(sensor.addListener(handleReading)),
    setRepeatingTimer(clock, checkForStall, STALL_CHECK_INTERVAL_MS),
  );
}

export function watchSensor(
  sensor: Sensor,
  { os, clock }: { os: PhoneOs; clock: Clock },
  listener: ReadingListener,
): Unsubscribe {
  sensor.setUpdateInterval(UPDATE_INTERVAL_MS[os]);
  if (os === 'android') return watchAcrossClockSteps(sensor, clock, listener);
  return combineNativeSubscriptions(sensor.addListener(listener));
}

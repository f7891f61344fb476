import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../../core/runtime/devicePorts';
import { subscribeWhile } from '../../core/runtime/store';
import { combineSubscriptions, createEmitter, type Unsubscribe } from '../../core/runtime/subscription';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';
import { ignoreRejection } from '../nativeCalls';
import { createBackgroundUpdates, type FixDelivery } from './backgroundUpdates';
import { convertIosLocation } from './locationConversion';

const TASK_NAME = 'trackside-location';
const WATCHER_OPTIONS = { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0 };
const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCHER_OPTIONS,
  // The other types can snap positions to public roads. The watcher has no such option.
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const taskLocations = createEmitter<Location.LocationObject>();
const taskStatus = createStore<'stopped' | 'requested' | 'delivering'>(() => 'stopped');

async function startTask(): Promise<void> {
  if (taskStatus.getState() !== 'stopped' && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;
  taskStatus.setState('requested');
  await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
}

async function stopTask(): Promise<void> {
  taskStatus.setState('stopped');
  const isRegistered = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
  if (isRegistered && taskStatus.getState() === 'stopped') await Location.stopLocationUpdatesAsync(TASK_NAME);
}

/**
 * iOS keeps the task registered when the process is killed during a recording, and can launch the bundle for a later
 * fix: that launch only unregisters the task.
 */
export function defineLocationTask(): void {
  // iOS also runs the task without locations, to report that it has no fix yet.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    if (taskStatus.getState() === 'stopped') return stopTask();
    if (data?.locations === undefined) return;
    taskStatus.setState('delivering');
    data.locations.forEach((location) => taskLocations.emit(location));
  });
}

function watchPosition(listener: Location.LocationCallback, onError: (error: unknown) => void): Unsubscribe {
  let isWatching = true;
  const subscription = Location.watchPositionAsync(
    WATCHER_OPTIONS,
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

export function createIosFixDelivery(
  lifecycle: AppLifecycle,
  checkLocationGranted: () => Promise<boolean>,
): FixDelivery {
  async function startUpdates(): Promise<void> {
    if (await checkLocationGranted()) await startTask();
  }

  return {
    watchFixes(listener, onError) {
      function handleLocation(location: Location.LocationObject): void {
        const fix = convertIosLocation(location, Date.now());
        if (fix !== null) listener(fix);
      }
      // The watcher stops at the task's first fix, so the two neither interleave nor leave a gap.
      return combineSubscriptions(
        taskLocations.subscribe(handleLocation),
        subscribeWhile(
          taskStatus,
          (status) => status !== 'delivering',
          () => subscribeWhileForeground(lifecycle, () => watchPosition(handleLocation, onError)),
        ),
      );
    },
    enableBackgroundUpdates: createBackgroundUpdates({ startUpdates, stopUpdates: stopTask }, lifecycle),
  };
}

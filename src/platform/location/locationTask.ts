import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createEmitter } from '../../core/runtime/subscription';
import type { BackgroundTask } from './backgroundUpdates';

const TASK_NAME = 'trackside-location';

export const LOCATION_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 100,
  // That dialog asks for network location, which a satellite fix does not need.
  mayShowUserSettingsDialog: false,
} satisfies Location.LocationOptions;

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...LOCATION_OPTIONS,
  // On Android each fix is a persisted job, and an app that schedules over 250 a minute is restricted.
  timeInterval: 500,
  // AutomotiveNavigation can snap positions to public roads.
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Trackside is using GPS',
    notificationBody: 'It stays on while you record or stream.',
  },
};

const taskLocations = createEmitter<Location.LocationObject>();
let isRequested = false;

export const onTaskLocation = taskLocations.subscribe;

export const locationTask: BackgroundTask = {
  async startUpdates() {
    const isRunning = isRequested && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME));
    isRequested = true;
    if (!isRunning) await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  },
  async stopUpdates() {
    isRequested = false;
    const isRegistered = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (isRegistered && !isRequested) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};

/**
 * Call at the top level of the entry point. The OS keeps the task registered when the process is killed during a
 * recording, and launches the bundle without a screen for the next fix: that launch only unregisters the task.
 */
export function defineLocationTask(): void {
  // iOS also runs the task without locations, to report that it has no fix yet.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    if (isRequested) data?.locations?.forEach((location) => taskLocations.emit(location));
    else await locationTask.stopUpdates();
  });
}

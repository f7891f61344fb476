import { createRecorder, type Recorder } from '../core/recording/recorder';
import { createSyncFlasher, type SyncFlasher } from '../core/recording/syncFlasher';
import { combineSubscriptions } from '../core/runtime/subscription';
import { recordPresses } from '../core/timing/pressRecorder';
import type { BasePorts, BaseServices } from './baseServices';
import type { LapTimerServices } from './lapTimerServices';
import type { SessionServices } from './sessionServices';

export interface RecordingServices {
  recorder: Recorder;
  syncFlasher: SyncFlasher;
}

/** The services that exist before any feature's. */
export type SharedServices = BaseServices & LapTimerServices & SessionServices & RecordingServices;

type Dependencies = Pick<
  SharedServices,
  | 'sampler'
  | 'fixFeed'
  | 'sensorReferences'
  | 'sessionStore'
  | 'lapTimer'
  | 'timingSettings'
  | 'logger'
  | 'sessionLibrary'
  | 'vehicles'
  | 'phoneGps'
  | 'sessionModeReferences'
  | 'addDisposers'
>;

export function createRecordingServices(
  { clock, createId, fileStore, display, lifecycle }: BasePorts,
  services: Dependencies,
): RecordingServices {
  const { sampler, fixFeed, sensorReferences, sessionStore, lapTimer, timingSettings, logger } = services;
  const recorder = createRecorder({
    clock,
    createId,
    fileStore,
    sampler,
    fixFeed,
    sensorReferences,
    sessionStore,
    logger,
    lapFeed: lapTimer,
    indexSession: services.sessionLibrary.loadSession,
    getVehicleId: () => services.vehicles.getActiveVehicle().id,
  });
  recorder.addHook(() => {
    fixFeed.requestClockEstimate('recordingStart');
    return combineSubscriptions(services.phoneGps.acquireBackgroundUpdates(), services.sessionModeReferences.acquire());
  });
  recorder.addHook((recording) => recordPresses(lapTimer, timingSettings.store.getState().minLapMs, recording));
  services.addDisposers(recorder.dispose);
  return { recorder, syncFlasher: createSyncFlasher({ clock, display, lifecycle, recorder }) };
}

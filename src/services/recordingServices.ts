import { createRecorder, type Recorder } from '../core/recording/recorder';
import type { SessionRepository } from '../core/recording/session';
import { createSessionIndexer, type SessionIndexer } from '../core/recording/sessionIndexer';
import { createSessionLibrary, type SessionLibrary } from '../core/recording/sessionLibrary';
import { createSessionLogReader, type ReadSessionLog } from '../core/recording/sessionLogReader';
import { indexStatusSchema, recoverSessions } from '../core/recording/sessionRecovery';
import { createSyncFlasher, type SyncFlasher } from '../core/recording/syncFlasher';
import { combineSubscriptions } from '../core/runtime/subscription';
import { createTaskQueue, type EnqueueTask } from '../core/runtime/taskQueue';
import { createSessionRepository } from '../storage/sessionRepository';
import type { BasePorts, BaseServices } from './baseServices';
import type { LapTimerServices } from './lapTimerServices';

export interface RecordingServices {
  sessions: SessionRepository;
  /** Serializes the operations that change or copy one session's files. The key is the session's id. */
  enqueueSessionTask: EnqueueTask;
  readSessionLog: ReadSessionLog;
  sessionIndexer: SessionIndexer;
  sessionLibrary: SessionLibrary;
  recorder: Recorder;
  syncFlasher: SyncFlasher;
  recoverSessions: () => Promise<string[]>;
}

/** The services that exist before any feature's. */
export type SharedServices = BaseServices & LapTimerServices & RecordingServices;

export function createRecordingServices(
  ports: BasePorts,
  services: BaseServices & LapTimerServices,
): RecordingServices {
  const sessions = createSessionRepository(ports.database);
  const enqueueSessionTask = createTaskQueue();
  const readSessionLog = createSessionLogReader(ports);
  const sessionIndexer = createSessionIndexer({ ...ports, ...services, sessions, enqueueSessionTask });
  const dependencies = { ...ports, ...services, sessions, enqueueSessionTask, readSessionLog, sessionIndexer };

  const recorder = createRecorder({
    ...dependencies,
    lapFeed: services.lapTimer,
    getVehicleId: () => services.vehicles.getActiveVehicle().id,
  });
  recorder.addHook(() => {
    services.fixFeed.requestClockEstimate('recordingStart');
    return combineSubscriptions(services.phoneGps.acquireBackgroundUpdates(), services.sessionModeReferences.acquire());
  });
  services.addDisposers(recorder.dispose);

  return {
    sessions,
    enqueueSessionTask,
    readSessionLog,
    sessionIndexer,
    sessionLibrary: createSessionLibrary({
      ...dependencies,
      getRecordingSessionId: () => recorder.store.getState().recording?.session.id,
    }),
    recorder,
    syncFlasher: createSyncFlasher({ ...ports, recorder }),
    recoverSessions: () =>
      recoverSessions({ ...dependencies, indexStatus: services.openSettings('indexStatus', indexStatusSchema) }),
  };
}

import { subscribeWhile, type ReadonlyStore } from '../core/runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../core/runtime/subscription';
import { subscribeWhileForeground } from '../core/runtime/whileForeground';
import type { TrackRepository } from '../core/timing/tracks/track';
import { createTrackEditor, type TrackEditor } from '../core/timing/tracks/trackEditor';
import { loadPersonalBestPath } from '../core/timing/tracks/personalBestPath';
import { createSessionTiming, type SessionTiming } from '../core/timing/tracks/sessionTiming';
import { recordAutomatically } from '../core/timing/live/automaticRecording';
import { createAutomaticTiming, type AutomaticTiming } from '../core/timing/live/automaticTiming';
import { announceLaps, type Speech } from '../core/timing/live/lapAnnouncer';
import type { LiveDeltaState } from '../core/timing/live/liveDeltaState';
import { createTrackRepository } from '../storage/trackRepository';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface TimingPorts {
  speech: Speech;
}

export interface TimingServices extends TimingPorts {
  tracks: TrackRepository;
  trackEditor: TrackEditor;
  sessionTiming: SessionTiming;
  automaticTiming: AutomaticTiming;
  liveDeltaStore: ReadonlyStore<LiveDeltaState>;
  getFreeBytes: () => number | null;
  /** Dims the screen, and keeps it and the sensors on. */
  startBlackout: () => Unsubscribe;
}

export function createTimingServices(ports: BasePorts & TimingPorts, services: SharedServices): TimingServices {
  const tracks = createTrackRepository(ports.database);
  const settings = services.timingSettings.store;
  const dependencies = { ...ports, ...services, tracks, settings };
  const automaticTiming = createAutomaticTiming({
    ...dependencies,
    onFix: services.fixFeed.onFix,
    loadPersonalBestPath: (trackId) =>
      loadPersonalBestPath(dependencies, trackId, services.vehicles.getActiveVehicle().id),
  });
  const sessionTiming = createSessionTiming({ ...dependencies, takeLiveResult: automaticTiming.takeLiveResult });
  const trackEditor = createTrackEditor({ ...dependencies, sessionTiming });
  const keepSensorsRunning = (): Unsubscribe =>
    combineSubscriptions(services.sensorReferences.acquire(), services.sessionModeReferences.acquire());

  services.recorder.addHook(services.lapTimer.followRecording);
  services.recorder.addHook(automaticTiming.timeRecording);
  services.sessionIndexer.addProcessor(sessionTiming.processSession);
  services.addDisposers(
    announceLaps(dependencies),
    subscribeWhile(
      settings,
      ({ isAutomaticRecordingEnabled }) => isAutomaticRecordingEnabled,
      () =>
        combineSubscriptions(
          recordAutomatically(dependencies),
          subscribeWhileForeground(services.lifecycle, keepSensorsRunning),
        ),
    ),
  );
  void trackEditor.resumeRetiming();

  return {
    speech: ports.speech,
    tracks,
    trackEditor,
    sessionTiming,
    automaticTiming,
    liveDeltaStore: automaticTiming.deltaStore,
    getFreeBytes: ports.fileStore.getFreeBytes,
    startBlackout: () => combineSubscriptions(keepSensorsRunning(), ports.display.overrideBrightness(0)),
  };
}

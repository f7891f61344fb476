import { subscribeWhile, type ReadonlyStore } from '../core/runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../core/runtime/subscription';
import { subscribeWhileForeground } from '../core/runtime/whileForeground';
import { createTrackEditor, type TrackEditor } from '../core/timing/tracks/trackEditor';
import { loadPersonalBestPath } from '../core/timing/tracks/personalBestPath';
import { recordAutomatically } from '../core/timing/live/automaticRecording';
import { createAutomaticTiming, type AutomaticTiming } from '../core/timing/live/automaticTiming';
import { announceLaps, type Speech } from '../core/timing/live/lapAnnouncer';
import type { LiveDeltaState } from '../core/timing/live/liveDeltaState';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface TimingPorts {
  speech: Speech;
}

export interface TimingServices extends TimingPorts {
  trackEditor: TrackEditor;
  automaticTiming: AutomaticTiming;
  liveDeltaStore: ReadonlyStore<LiveDeltaState>;
  getFreeBytes: () => number | null;
  /** Dims the screen, and keeps it and the sensors on. */
  startBlackout: () => Unsubscribe;
}

export function createTimingServices(ports: BasePorts & TimingPorts, services: SharedServices): TimingServices {
  const settings = services.timingSettings.store;
  const { sampler, lapTimer, recorder, tracks, sessions, sessionLibrary, logger } = services;
  const { loadSession, editSession } = sessionLibrary;
  const automaticTiming = createAutomaticTiming({
    sampler,
    lapTimer,
    settings,
    tracks,
    logger,
    onFix: services.fixFeed.onFix,
    loadPersonalBestPath: (trackId) =>
      loadPersonalBestPath({ sessions, loadSession, logger }, trackId, services.vehicles.getActiveVehicle().id),
  });
  const trackEditor = createTrackEditor({ clock: ports.clock, tracks, loadSession, editSession });
  const keepSensorsRunning = (): Unsubscribe =>
    combineSubscriptions(services.sensorReferences.acquire(), services.sessionModeReferences.acquire());

  services.recorder.addHook(services.lapTimer.followRecording);
  services.recorder.addHook(automaticTiming.timeRecording);
  services.addDisposers(
    announceLaps({ speech: ports.speech, lapTimer, settings, logger }),
    subscribeWhile(
      settings,
      ({ isAutomaticRecordingEnabled }) => isAutomaticRecordingEnabled,
      () =>
        combineSubscriptions(
          recordAutomatically({ sampler, recorder, logger }),
          subscribeWhileForeground(services.lifecycle, keepSensorsRunning),
        ),
    ),
  );

  return {
    speech: ports.speech,
    trackEditor,
    automaticTiming,
    liveDeltaStore: automaticTiming.deltaStore,
    getFreeBytes: ports.fileStore.getFreeBytes,
    startBlackout: () => combineSubscriptions(keepSensorsRunning(), ports.display.overrideBrightness(0)),
  };
}

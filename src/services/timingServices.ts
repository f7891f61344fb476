import { createStore } from 'zustand/vanilla';

import { subscribeWhile, type ReadonlyStore } from '../core/runtime/store';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../core/runtime/subscription';
import { subscribeWhileForeground } from '../core/runtime/whileForeground';
import type { LapInterval } from '../core/telemetry/lap';
import type { GnssFix } from '../core/telemetry/sample';
import { createTrackEditor, type TrackEditor } from '../core/timing/tracks/trackEditor';
import { createTrackExchange, type TrackExchange } from '../core/timing/tracks/trackExchange';
import { recordAutomatically } from '../core/timing/live/automaticRecording';
import { createAutomaticTiming, type AutomaticTiming } from '../core/timing/live/automaticTiming';
import { announceLaps, type Speech } from '../core/timing/live/lapAnnouncer';
import type { LiveDeltaState } from '../core/timing/live/liveDelta';
import { createReferencePathLoader } from '../core/timing/live/referencePaths';
import { followStoredLaps } from '../core/timing/live/storedLaps';
import { selectActiveVehicle } from '../core/vehicles/vehicles';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface TimingPorts {
  speech: Speech;
}

export interface TimingServices extends TimingPorts {
  trackEditor: TrackEditor;
  trackExchange: TrackExchange;
  automaticTiming: AutomaticTiming;
  liveDeltaStore: ReadonlyStore<LiveDeltaState>;
  /** Makes a stored lap the delta's reference at its track. Throws when that cannot be saved. */
  selectDeltaLap: (selection: { sessionId: string; lap: LapInterval; name: string }) => void;
  isAutomaticRecordingArmedStore: ReadonlyStore<boolean>;
  getFreeBytes: () => number | null;
  /** Dims the screen, and keeps it and the sensors on. */
  startBlackout: () => Unsubscribe;
}

type Dependencies = Pick<
  SharedServices,
  | 'sampler'
  | 'lapTimer'
  | 'recorder'
  | 'tracks'
  | 'sessions'
  | 'sessionLibrary'
  | 'atSpeedStore'
  | 'vehicles'
  | 'logger'
  | 'timingSettings'
  | 'sensorReferences'
  | 'sessionModeReferences'
  | 'addDisposers'
  | 'lifecycle'
>;

export function createTimingServices(
  ports: BasePorts & TimingPorts,
  services: Dependencies,
  onFix: Subscribe<GnssFix>,
): TimingServices {
  const settings = services.timingSettings.store;
  const { sampler, lapTimer, recorder, tracks, sessions, sessionLibrary, atSpeedStore, vehicles, logger } = services;
  const getVehicleId = (): string => vehicles.getActiveVehicle().id;
  const { loadSession, editSession } = sessionLibrary;
  const automaticTiming = createAutomaticTiming({
    sampler,
    lapTimer,
    settings,
    tracks,
    logger,
    onFix,
    atSpeedStore,
    loadReferencePaths: createReferencePathLoader({ clock: ports.clock, sessions, loadSession, getVehicleId, logger }),
  });
  const listSessionIds = (trackId: string): string[] =>
    sessions.listInputVersions().flatMap((session) => (session.trackId === trackId ? session.id : []));
  const trackEditor = createTrackEditor({ clock: ports.clock, tracks, listSessionIds, loadSession, editSession });
  const isArmedStore = createStore<boolean>(() => false);
  /** True from a full disk at speed until rest, so that the rider keeps the lap times. */
  const isUnrecordedRideStore = createStore<boolean>(() => false);
  const onVehicleChange: Subscribe<void> = (listener) =>
    vehicles.store.subscribe((_, previous) => selectActiveVehicle(previous).id !== getVehicleId() && listener());
  const keepSensorsRunning = (): Unsubscribe =>
    combineSubscriptions(services.sensorReferences.acquire(), services.sessionModeReferences.acquire());

  services.recorder.addHook(services.lapTimer.followRecording);
  services.recorder.addHook(automaticTiming.timeRecording);
  services.addDisposers(
    followStoredLaps({ recorder, sessions, lapTimer, automaticTiming, onVehicleChange, logger }),
    recorder.onFailure(() => isUnrecordedRideStore.setState(atSpeedStore.getState())),
    atSpeedStore.subscribe(() => isUnrecordedRideStore.setState(false)),
    subscribeWhile(isUnrecordedRideStore, Boolean, () =>
      combineSubscriptions(automaticTiming.acquire(), keepSensorsRunning()),
    ),
    // The OS detects braking and cornering as a rotation.
    subscribeWhile(atSpeedStore, Boolean, () =>
      subscribeWhileForeground(services.lifecycle, ports.display.lockOrientation),
    ),
    announceLaps({ speech: ports.speech, lapTimer, settings, logger }),
    subscribeWhile(
      settings,
      ({ isAutomaticRecordingEnabled }) => isAutomaticRecordingEnabled,
      () =>
        combineSubscriptions(
          recordAutomatically({ sampler, recorder, isArmedStore, logger }),
          subscribeWhileForeground(services.lifecycle, keepSensorsRunning),
        ),
    ),
  );

  return {
    speech: ports.speech,
    trackEditor,
    trackExchange: createTrackExchange({ tracks, fileStore: ports.fileStore, shareSheet: ports.shareSheet }),
    automaticTiming,
    liveDeltaStore: automaticTiming.deltaStore,
    selectDeltaLap: ({ sessionId, lap, name }) =>
      services.timingSettings.updateValues({
        deltaReference: 'selected',
        selectedLap: { sessionId, timeMs: lap.startMs + lap.durationMs / 2, name },
      }),
    isAutomaticRecordingArmedStore: isArmedStore,
    getFreeBytes: ports.fileStore.getFreeBytes,
    startBlackout: () => combineSubscriptions(keepSensorsRunning(), ports.display.overrideBrightness(0)),
  };
}

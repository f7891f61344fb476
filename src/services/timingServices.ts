import { subscribeWhile, type ReadonlyStore } from '../core/runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../core/runtime/subscription';
import { subscribeWhileForeground } from '../core/runtime/whileForeground';
import type { CircuitRepository } from '../core/timing/circuits/circuit';
import { createCircuitEditor, type CircuitEditor } from '../core/timing/circuits/circuitEditor';
import { loadPersonalBestPath } from '../core/timing/circuits/personalBestPath';
import { createSessionTiming, type SessionTiming } from '../core/timing/circuits/sessionTiming';
import { recordAutomatically } from '../core/timing/live/automaticRecording';
import { createAutomaticTiming, type AutomaticTiming } from '../core/timing/live/automaticTiming';
import { announceLaps, type Speech } from '../core/timing/live/lapAnnouncer';
import type { LiveDeltaState } from '../core/timing/live/liveDeltaState';
import { createCircuitRepository } from '../storage/circuitRepository';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface TimingPorts {
  speech: Speech;
}

export interface TimingServices extends TimingPorts {
  circuits: CircuitRepository;
  circuitEditor: CircuitEditor;
  sessionTiming: SessionTiming;
  automaticTiming: AutomaticTiming;
  liveDeltaStore: ReadonlyStore<LiveDeltaState>;
  getFreeBytes: () => number | null;
  /** Dims the screen, and keeps it and the sensors on. */
  startBlackout: () => Unsubscribe;
}

export function createTimingServices(ports: BasePorts & TimingPorts, services: SharedServices): TimingServices {
  const circuits = createCircuitRepository(ports.database);
  const settings = services.timingSettings.store;
  const dependencies = { ...ports, ...services, circuits, settings };
  const automaticTiming = createAutomaticTiming({
    ...dependencies,
    onFix: services.fixFeed.onFix,
    loadPersonalBestPath: (circuitId, vehicleId) => loadPersonalBestPath(dependencies, circuitId, vehicleId),
  });
  const sessionTiming = createSessionTiming({ ...dependencies, takeLiveResult: automaticTiming.takeLiveResult });
  const circuitEditor = createCircuitEditor({ ...dependencies, sessionTiming });
  const keepSensorsRunning = (): Unsubscribe =>
    combineSubscriptions(services.sensorReferences.acquire(), services.sessionModeReferences.acquire());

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
  void circuitEditor.resumeRetiming();

  return {
    speech: ports.speech,
    circuits,
    circuitEditor,
    sessionTiming,
    automaticTiming,
    liveDeltaStore: automaticTiming.deltaStore,
    getFreeBytes: ports.fileStore.getFreeBytes,
    startBlackout: () => combineSubscriptions(keepSensorsRunning(), ports.display.overrideBrightness(0)),
  };
}

import { createStore } from 'zustand/vanilla';

import type { ActiveRecording } from '../../recording/recorder';
import { runIsolated, type Logger } from '../../runtime/logger';
import { createReferenceCounter, type ReadonlyStore } from '../../runtime/store';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../../runtime/subscription';
import type { GnssFix } from '../../telemetry/sample';
import type { Sample, Sampler } from '../../telemetry/sampler';
import { KMH_PER_MPS } from '../../telemetry/units';
import { createLapTracker } from '../gates/lapTracker';
import type { LapTimer } from '../lapTimer';
import { NO_GPS_LAPS } from '../lapTimerState';
import type { TimingSettings } from '../timingSettings';
import type { Track, TrackGates, TrackRepository } from '../tracks/track';
import { createGpsLapFeed } from './gpsLaps';
import { createLaunchOnsets } from './launchOnsets';
import { createLiveDelta, NO_DELTA, type LiveDeltaState, type LoadReferencePaths } from './liveDelta';
import { selectLiveGates } from './liveGates';
import { createPassPredictor, type PassPredictor } from './passPredictor';

/** Times laps from the fixes, on the monotonic clock, and passes them to the lap timer. No press affects it. */
export interface AutomaticTiming {
  deltaStore: ReadonlyStore<LiveDeltaState>;
  /** Whether any reference is held. */
  isActiveStore: ReadonlyStore<boolean>;
  /** Timing runs while a reference is held. The holder must also keep the sensors running. */
  acquire: () => Unsubscribe;
  /**
   * A recording hook that holds a reference, and stores the gates in use. While another reference is held, REC and STOP
   * clear the laps only at rest.
   */
  timeRecording: (recording: ActiveRecording) => Unsubscribe;
  getPredictedLap: PassPredictor['getLap'];
  clearLaps: () => void;
  /** Later recordings are timed at these gates alone. */
  setFixedGates: (gates: TrackGates) => void;
}

interface AutomaticTimingDependencies {
  onFix: Subscribe<GnssFix>;
  sampler: Sampler;
  lapTimer: LapTimer;
  atSpeedStore: ReadonlyStore<boolean>;
  settings: ReadonlyStore<TimingSettings>;
  tracks: Pick<TrackRepository, 'listNearbyTracks'>;
  loadReferencePaths: LoadReferencePaths;
  logger: Logger;
}

export function createAutomaticTiming(dependencies: AutomaticTimingDependencies): AutomaticTiming {
  const { onFix, sampler, lapTimer, atSpeedStore, settings, tracks, loadReferencePaths, logger } = dependencies;
  const deltaStore = createStore<LiveDeltaState>(() => NO_DELTA);
  const isActiveStore = createStore<boolean>(() => false);
  const gatesStore = createStore<TrackGates | null>(() => null);
  const references = createReferenceCounter();
  let getPredictedLap: PassPredictor['getLap'] | undefined;
  let fixedGates: TrackGates | undefined;
  let stopTracker: Unsubscribe | undefined;

  const clearDelta = (): void => deltaStore.setState(NO_DELTA, true);

  function startTracker(): Unsubscribe {
    let nearbyTracks: Track[] = [];
    const tracker = createLapTracker({
      ...fixedGates,
      listNearbyTracks(point, rangeM) {
        runIsolated(logger, 'Listing nearby tracks', () => (nearbyTracks = tracks.listNearbyTracks(point, rangeM)));
        return nearbyTracks;
      },
    });
    const launchOnsets = createLaunchOnsets();
    const lapFeed = createGpsLapFeed(tracker, launchOnsets.findOnsetMs);
    const { getTiming } = lapFeed;
    const computeDelta = createLiveDelta({
      tracker: { ...tracker, getTiming },
      getSettings: settings.getState,
      loadReferencePaths,
    });
    const passPredictor = createPassPredictor(lapFeed, () => {
      const timing = getTiming();
      if (timing === null) return nearbyTracks;
      return [
        { gate: timing.gate, finishGate: timing.finishGate, isStandingStart: tracker.getGates()?.isStandingStart },
      ];
    });
    /** The live filter's speeds since the tracker's latest point. */
    const recentSpeeds: { timeMs: number; speedMps: number }[] = [];

    function publishLaps(): void {
      lapTimer.setGpsLaps(lapFeed.getLaps());
      gatesStore.setState(selectLiveGates(tracker), true);
    }

    function handleFix(fix: GnssFix): void {
      if (lapFeed.pushFix(fix)) publishLaps();
    }

    function handleSample({ timeMs, values: { fix, speedKmh } }: Sample): void {
      const point = lapFeed.getLatestPoint();
      passPredictor.pushEstimate(fix, point?.timeMs ?? timeMs);
      if (fix === null || point === null || lapFeed.isLapAbandoned()) return clearDelta();
      recentSpeeds.push({ timeMs, speedMps: (speedKmh ?? NaN) / KMH_PER_MPS });
      while (recentSpeeds.length > 1 && recentSpeeds[0].timeMs < point.timeMs) recentSpeeds.shift();
      const meanSpeedMps = recentSpeeds.reduce((sum, { speedMps }) => sum + speedMps, 0) / recentSpeeds.length;
      deltaStore.setState(computeDelta(point, { durationMs: timeMs - point.timeMs, meanSpeedMps }), true);
    }

    getPredictedLap = passPredictor.getLap;
    publishLaps();
    return combineSubscriptions(
      onFix((fix) => runIsolated(logger, 'Timing a fix', () => handleFix(fix))),
      sampler.displayStore.subscribe((sample) => runIsolated(logger, 'Updating the delta', () => handleSample(sample))),
      sampler.onSample(launchOnsets.pushSample),
      () => (getPredictedLap = undefined),
      () => lapTimer.setGpsLaps({ ...lapFeed.getLaps(), runningLap: null }),
      clearDelta,
    );
  }

  function setActive(isActive: boolean): void {
    stopTracker?.();
    stopTracker = isActive ? startTracker() : undefined;
    isActiveStore.setState(isActive);
  }

  function restartAtRest(): void {
    if (isActiveStore.getState() && !atSpeedStore.getState()) setActive(true);
  }

  references.subscribeWhileAcquired(() => {
    setActive(true);
    return () => setActive(false);
  });

  return {
    deltaStore,
    isActiveStore,
    acquire: references.acquire,
    timeRecording({ updateDocument }) {
      restartAtRest();
      const release = references.acquire();
      const saveGates = (gates: TrackGates | null): void =>
        updateDocument({ liveGates: gates && { gate: gates.gate, finishGate: gates.finishGate } });
      saveGates(gatesStore.getState());
      return combineSubscriptions(gatesStore.subscribe(saveGates), release, restartAtRest);
    },
    getPredictedLap: () => getPredictedLap?.() ?? null,
    clearLaps: () => (isActiveStore.getState() ? setActive(true) : lapTimer.setGpsLaps(NO_GPS_LAPS)),
    setFixedGates: (gates) => (fixedGates = gates),
  };
}

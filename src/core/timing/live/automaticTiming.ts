import { createStore } from 'zustand/vanilla';

import { runIsolated, type Logger } from '../../runtime/logger';
import { createReferenceCounter, type ReadonlyStore } from '../../runtime/store';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../../runtime/subscription';
import { getLapEndMs, type Lap } from '../../telemetry/lap';
import type { GnssFix } from '../../telemetry/sample';
import type { Sample, Sampler } from '../../telemetry/sampler';
import { KMH_PER_MPS } from '../../telemetry/units';
import { computeLiveUncertaintyMs } from '../../telemetry/trajectory';
import { createLapTracker } from '../gates/lapTracker';
import type { TimingFix, TimingPoint } from '../gates/timingPoint';
import type { LapTimer } from '../lapTimer';
import { NO_GPS_LAPS } from '../lapTimerState';
import type { LapPath } from '../paths/lapPath';
import type { TimingSettings } from '../timingSettings';
import type { Track, TrackGates, TrackRepository } from '../tracks/track';
import { createLiveDelta, NO_DELTA, type LiveDeltaState, type LoadReferencePaths } from './liveDelta';

/** Times laps from the fixes, on the monotonic clock, and passes them to the lap timer. No press affects it. */
export interface AutomaticTiming {
  deltaStore: ReadonlyStore<LiveDeltaState>;
  /** Whether any reference is held. */
  isActiveStore: ReadonlyStore<boolean>;
  /** Timing runs while a reference is held. The holder must also keep the sensors running. */
  acquire: () => Unsubscribe;
  /** A recording hook that holds a reference. While another is held, REC and STOP clear the laps only at rest. */
  timeRecording: () => Unsubscribe;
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

function convertFix({ timeMs, latitudeDeg, longitudeDeg, speedKmh, headingDeg, accuracyM }: GnssFix): TimingFix {
  return {
    timeMs,
    latitudeDeg,
    longitudeDeg,
    speedKmh: speedKmh ?? NaN,
    headingDeg: headingDeg ?? NaN,
    accuracyM: accuracyM ?? NaN,
  };
}

export function createAutomaticTiming(dependencies: AutomaticTimingDependencies): AutomaticTiming {
  const { onFix, sampler, lapTimer, atSpeedStore, settings, tracks, loadReferencePaths, logger } = dependencies;
  const deltaStore = createStore<LiveDeltaState>(() => NO_DELTA);
  const isActiveStore = createStore<boolean>(() => false);
  const references = createReferenceCounter();
  let fixedGates: TrackGates | undefined;
  let stopTracker: Unsubscribe | undefined;

  const clearDelta = (): void => deltaStore.setState(NO_DELTA, true);

  const listNearbyTracks: TrackRepository['listNearbyTracks'] = (point, rangeM) => {
    let nearbyTracks: Track[] = [];
    runIsolated(logger, 'Listing nearby tracks', () => (nearbyTracks = tracks.listNearbyTracks(point, rangeM)));
    return nearbyTracks;
  };

  function startTracker(): Unsubscribe {
    const tracker = createLapTracker({ ...fixedGates, listNearbyTracks });
    const computeDelta = createLiveDelta({ tracker, getSettings: settings.getState, loadReferencePaths });
    // The tracker's history is shorter than a session, and a pressed lap must keep its classification.
    const paths = new Map<string, LapPath | null>();
    let latestPoint: TimingPoint | null = null;
    /** The live filter's speeds since `latestPoint`. */
    const recentSpeeds: { timeMs: number; speedMps: number }[] = [];
    let pendingPathEndMs = Infinity;

    function buildPath(lap: Lap): LapPath | null {
      const key = `${lap.startMs} ${lap.durationMs}`;
      if (latestPoint === null || getLapEndMs(lap) > latestPoint.timeMs) pendingPathEndMs = getLapEndMs(lap);
      else if (!paths.has(key)) paths.set(key, tracker.history.buildPath(lap));
      return paths.get(key) ?? null;
    }

    const uncertaintiesMs = new Map<number, number | null>();
    /** A lap keeps the uncertainty from `fix`, the one that closed it. */
    function addUncertainties(laps: readonly Lap[] = [], fix?: GnssFix): Lap[] {
      return laps.map((lap) => {
        if (fix !== undefined && !uncertaintiesMs.has(lap.index))
          uncertaintiesMs.set(lap.index, computeLiveUncertaintyMs(fix));
        return { ...lap, uncertaintyMs: uncertaintiesMs.get(lap.index) ?? null };
      });
    }

    function handleFix(fix: GnssFix): void {
      const previousTiming = tracker.getTiming();
      latestPoint = tracker.pushFix(convertFix(fix)) ?? latestPoint;
      const timing = tracker.getTiming();
      if (timing !== previousTiming || (latestPoint !== null && latestPoint.timeMs >= pendingPathEndMs)) {
        pendingPathEndMs = Infinity;
        lapTimer.setGpsLaps({ ...NO_GPS_LAPS, ...timing, laps: addUncertainties(timing?.laps, fix), buildPath });
      }
    }

    function handleSample({ timeMs, values: { fix, speedKmh } }: Sample): void {
      const point = latestPoint;
      if (fix === null || point === null) return clearDelta();
      recentSpeeds.push({ timeMs, speedMps: (speedKmh ?? NaN) / KMH_PER_MPS });
      while (recentSpeeds.length > 1 && recentSpeeds[0].timeMs < point.timeMs) recentSpeeds.shift();
      const meanSpeedMps = recentSpeeds.reduce((sum, { speedMps }) => sum + speedMps, 0) / recentSpeeds.length;
      deltaStore.setState(computeDelta(point, { durationMs: timeMs - point.timeMs, meanSpeedMps }), true);
    }

    lapTimer.setGpsLaps({ ...NO_GPS_LAPS, buildPath });
    return combineSubscriptions(
      onFix((fix) => runIsolated(logger, 'Timing a fix', () => handleFix(fix))),
      sampler.displayStore.subscribe((sample) => runIsolated(logger, 'Updating the delta', () => handleSample(sample))),
      () => lapTimer.setGpsLaps({ laps: addUncertainties(tracker.getTiming()?.laps), runningLap: null, buildPath }),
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
    timeRecording() {
      restartAtRest();
      return combineSubscriptions(references.acquire(), restartAtRest);
    },
    clearLaps: () => (isActiveStore.getState() ? setActive(true) : lapTimer.setGpsLaps(NO_GPS_LAPS)),
    setFixedGates: (gates) => (fixedGates = gates),
  };
}

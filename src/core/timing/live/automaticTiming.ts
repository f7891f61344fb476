import { createStore } from 'zustand/vanilla';

import { roundCoordinate, roundMeasurement } from '../../formats/srt/srtRounding';
import type { ActiveRecording, RecordingHook } from '../../recording/recorder';
import { runIsolated, type Logger } from '../../runtime/logger';
import type { ReadonlyStore } from '../../runtime/store';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../../runtime/subscription';
import type { GatePlacement } from '../../telemetry/lap';
import { SAMPLE_INTERVAL_MS, type GnssFix } from '../../telemetry/sample';
import type { Sampler } from '../../telemetry/sampler';
import type { Track, TrackRepository } from '../tracks/track';
import type { GateTiming } from '../gates/gateTimer';
import { createLapTracker } from '../gates/lapTracker';
import type { TimingFix } from '../gates/timingPoint';
import type { LapTimer } from '../lapTimer';
import { IDLE_LAP_TIMER_STATE, isManualLapRunning } from '../lapTimerState';
import type { LapPath } from '../paths/lapPath';
import type { TimingSettings } from '../timingSettings';
import { createLiveDelta } from './liveDelta';
import { NO_DELTA, type LiveDeltaState } from './liveDeltaState';

/** What live timing found during a recording, in recording time. */
export interface LiveResult {
  timing: GateTiming | null;
  /** The first START, or Infinity. */
  manualStartMs: number;
}

/** Times laps from the fixes while a recording runs, and shows them in the lap timer until START is pressed. */
export interface AutomaticTiming {
  deltaStore: ReadonlyStore<LiveDeltaState>;
  timeRecording: RecordingHook;
  /** Later recordings are timed at this gate alone. */
  setFixedGate: (gate: GatePlacement) => void;
  /** Returns the result of a recording that has ended, once. */
  takeLiveResult: (sessionId: string) => LiveResult | undefined;
}

interface AutomaticTimingDependencies {
  onFix: Subscribe<GnssFix>;
  sampler: Sampler;
  lapTimer: LapTimer;
  settings: ReadonlyStore<TimingSettings>;
  tracks: TrackRepository;
  loadPersonalBestPath: (trackId: string, vehicleId: string | null) => Promise<LapPath | null>;
  logger: Logger;
}

/**
 * Fixes that are further apart than the blocks all reach the file. Rounding them as it does makes timing the file
 * reproduce the live laps exactly. A faster receiver's fixes keep their precision.
 */
function convertFix(fix: GnssFix, originMs: number, intervalMs: number): TimingFix {
  const isRounded = intervalMs > SAMPLE_INTERVAL_MS;
  return {
    timeMs: fix.timeMs - originMs,
    latitudeDeg: isRounded ? roundCoordinate(fix.latitudeDeg) : fix.latitudeDeg,
    longitudeDeg: isRounded ? roundCoordinate(fix.longitudeDeg) : fix.longitudeDeg,
    speedKmh: isRounded ? roundMeasurement(fix.speedKmh) : (fix.speedKmh ?? NaN),
    headingDeg: isRounded ? roundMeasurement(fix.headingDeg) : (fix.headingDeg ?? NaN),
    accuracyM: fix.accuracyM ?? NaN,
  };
}

export function createAutomaticTiming(dependencies: AutomaticTimingDependencies): AutomaticTiming {
  const { onFix, sampler, lapTimer, settings, tracks, loadPersonalBestPath, logger } = dependencies;
  const deltaStore = createStore<LiveDeltaState>(() => NO_DELTA);
  const results = new Map<string, LiveResult>();
  let fixedGate: GatePlacement | undefined;

  const clearDelta = (): void => deltaStore.setState(NO_DELTA, true);

  const listNearbyTracks: TrackRepository['listNearbyTracks'] = (point, rangeM) => {
    let nearbyTracks: Track[] = [];
    runIsolated(logger, 'Listing nearby tracks', () => (nearbyTracks = tracks.listNearbyTracks(point, rangeM)));
    return nearbyTracks;
  };

  function showTiming({ laps, runningLap }: GateTiming, originMs: number): void {
    lapTimer.setAutomaticLaps({
      laps: laps.map((lap) => ({ ...lap, startMs: originMs + lap.startMs })),
      runningLap: runningLap && { ...runningLap, startMs: originMs + runningLap.startMs },
    });
  }

  function timeRecording({ session, originMs }: ActiveRecording): Unsubscribe {
    const result: LiveResult = {
      timing: null,
      manualStartMs: isManualLapRunning(lapTimer.store.getState()) ? -Infinity : Infinity,
    };
    const isAutomatic = (): boolean => result.manualStartMs === Infinity;
    const tracker = createLapTracker({ gate: fixedGate, listNearbyTracks });
    const computeDelta = createLiveDelta({
      tracker,
      getPreferredReference: () => settings.getState().deltaReference,
      loadPersonalBestPath: (trackId) => loadPersonalBestPath(trackId, session.vehicleId),
    });
    let previousFixMs = -Infinity;

    // The tracker also runs in manual mode, to find the session's track.
    function handleFix(fix: GnssFix): void {
      const point = tracker.pushFix(convertFix(fix, originMs, fix.timeMs - previousFixMs));
      previousFixMs = fix.timeMs;
      const previousTiming = result.timing;
      result.timing = tracker.getTiming();
      if (!isAutomatic()) return;
      if (result.timing !== null && result.timing !== previousTiming) showTiming(result.timing, originMs);
      if (point !== null) deltaStore.setState(computeDelta(point), true);
    }

    if (isAutomatic()) lapTimer.setAutomaticLaps(IDLE_LAP_TIMER_STATE);
    return combineSubscriptions(
      onFix((fix) => runIsolated(logger, 'Timing a fix', () => handleFix(fix))),
      sampler.displayStore.subscribe(({ values }) => values.fix === null && clearDelta()),
      lapTimer.store.subscribe(({ mode, runningLap }) => {
        if (mode === 'automatic' || runningLap === null || !isAutomatic()) return;
        result.manualStartMs = runningLap.startMs - originMs;
        clearDelta();
      }),
      () => {
        results.set(session.id, result);
        if (isAutomatic()) lapTimer.setAutomaticLaps({ runningLap: null, laps: lapTimer.store.getState().laps });
        clearDelta();
      },
    );
  }

  return {
    deltaStore,
    timeRecording,
    setFixedGate: (gate) => (fixedGate = gate),
    takeLiveResult(sessionId) {
      const result = results.get(sessionId);
      results.delete(sessionId);
      return result;
    },
  };
}

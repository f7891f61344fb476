import { findBestLap, type Gate, type Lap } from '../../telemetry/lap';
import { startsAtGate } from '../gates/gateLine';
import type { GateTiming } from '../gates/gateTimer';
import type { LapTracker } from '../gates/lapTracker';
import type { TimingPoint } from '../gates/timingPoint';
import type { LapPath } from '../paths/lapPath';
import { createDeltaFollower } from './deltaFollower';
import { NO_DELTA, type DeltaReference, type LiveDeltaState } from './liveDeltaState';

/** Centering the gate moves a lap's start by a few milliseconds. */
const SAME_LAP_TOLERANCE_MS = 500;

interface TrackBest {
  trackId: string;
  /** Null while it loads, and when there is none. */
  path: LapPath | null;
}

interface LiveDeltaDependencies {
  tracker: LapTracker;
  getPreferredReference: () => DeltaReference;
  /** Never rejects. */
  loadPersonalBestPath: (trackId: string) => Promise<LapPath | null>;
}

/** Returns a function that takes each point that `tracker` returns during one recording. */
export function createLiveDelta(dependencies: LiveDeltaDependencies): (point: TimingPoint) => LiveDeltaState {
  const { tracker, getPreferredReference, loadPersonalBestPath } = dependencies;
  let timing: GateTiming | null = null;
  let sessionBest: { lap: Lap; path: LapPath | null } | null = null;
  let personalBest: TrackBest | null = null;
  let comparison: { path: LapPath; startMs: number; followPoint: ReturnType<typeof createDeltaFollower> } | null = null;

  function updateBestLaps(): void {
    const lap = findBestLap(timing?.laps ?? []);
    if (
      lap === null ||
      sessionBest === null ||
      Math.abs(lap.startMs - sessionBest.lap.startMs) > SAME_LAP_TOLERANCE_MS
    ) {
      sessionBest = lap && { lap, path: tracker.history.buildPath(lap) };
    }
    const trackId = tracker.getTrack()?.id;
    if (trackId === personalBest?.trackId) return;
    personalBest = trackId === undefined ? null : { trackId, path: null };
    if (personalBest !== null && timing !== null) void loadPersonalBest(personalBest, timing.gate);
  }

  async function loadPersonalBest(best: TrackBest, gate: Gate): Promise<void> {
    const path = await loadPersonalBestPath(best.trackId);
    // A session that still awaits retiming has its laps at an earlier gate.
    if (path !== null && startsAtGate(path, gate)) best.path = path;
  }

  function selectPath(preferredReference: DeltaReference): LapPath | null {
    const sessionPath = sessionBest?.path ?? null;
    const personalPath = personalBest?.path ?? null;
    if (sessionPath === null || personalPath === null) return sessionPath ?? personalPath;
    return preferredReference === 'allTime' && personalPath.durationMs <= sessionPath.durationMs
      ? personalPath
      : sessionPath;
  }

  return (point) => {
    if (tracker.getTiming() !== timing) {
      timing = tracker.getTiming();
      updateBestLaps();
    }
    const preferredReference = getPreferredReference();
    const path = selectPath(preferredReference);
    const startMs = timing?.runningLap?.startMs;
    if (path === null || startMs === undefined) return NO_DELTA;
    if (comparison?.path !== path || comparison.startMs !== startMs) {
      comparison = { path, startMs, followPoint: createDeltaFollower(path, startMs) };
      tracker.history.listPoints(startMs).slice(0, -1).forEach(comparison.followPoint);
    }
    const deltaMs = comparison.followPoint(point);
    return {
      deltaMs,
      predictedLapMs: deltaMs === null ? null : path.durationMs + deltaMs,
      reference: path === personalBest?.path ? 'allTime' : 'session',
    };
  };
}

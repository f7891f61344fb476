import { isWholeLap, type GatePlacement } from '../../telemetry/lap';
import type { Track, TrackGates, TrackRepository } from '../tracks/track';
import { buildTrackRoute, isRouteOfTrack } from '../tracks/trackRecognition';
import { chooseGatePlacement } from './chooseGatePlacement';
import { createGateTimer, type GateTimer, type GateTiming } from './gateTimer';
import type { ClassifierOptions } from './lapClassifier';
import { createLaunchDetector, LAUNCH_SPEED_MPS, type Launch } from './launchDetector';
import { createLoopDetector } from './loopDetector';
import { createOutlierFilter } from './outlierFilter';
import { createPointHistory, type PointHistory } from './pointHistory';
import { detectRunGates } from './runDetection';
import { computeSeparationM, type TimingFix, type TimingPoint } from './timingPoint';
import { isTrackPace } from './trackPace';

/** Saved tracks are looked up within this range, and again after moving half of it. */
const TRACK_SEARCH_RANGE_M = 2000;
/** Another candidate becomes active when its score is this much higher, so that two on one lap do not alternate. */
const TAKEOVER_FACTOR = 1.4;
/** Gives a recognized track's own gate precedence over any other on the same laps. */
const RECOGNIZED_TRACK_WEIGHT = 3;
/** Live, the third lap after a change of route makes it the session's. */
const LIVE_ROUTE_DECAY = 0.75;
/** A loop with a longer stop went through the pits, or is a run and its return. */
const MAX_LOOP_STOP_MS = 8000;
const MAX_LAUNCH_COUNT = 16;

/** With `gate`, the tracker times only there. Without it, it recognizes a saved track, or detects a loop or runs. */
export interface LapTrackerOptions extends Partial<TrackGates>, ClassifierOptions {
  listNearbyTracks?: TrackRepository['listNearbyTracks'];
}

/** Times laps from fixes, live or from a file. */
export interface LapTracker {
  /** Times must strictly increase. Returns the newest point that the outlier filter released, if any. */
  pushFix: (fix: TimingFix) => TimingPoint | null;
  /** Null until there is a gate. The same object until the timing changes. */
  getTiming: () => GateTiming | null;
  /** The saved track whose gate is in use, unless the laps so far take another route. */
  getTrack: () => Track | null;
  /** As they were placed, before centering. Only a detected loop has `fastestGate`, which is at its fastest point. */
  getGates: () => (TrackGates & { fastestGate?: GatePlacement | null }) | null;
  getRoute: GateTimer['getRoute'];
  history: PointHistory;
}

/** Gates that may be the session's: a saved track's, or detected ones. */
interface Candidate {
  timer: GateTimer;
  track: Track | null;
  /** Whether the laps take the track's route. Null before the first whole lap. */
  isRecognized: boolean | null;
}

/** The distance of the whole laps, weighted by their speed. */
function computeScore({ timer, isRecognized }: Candidate): number {
  const lengthM = timer.getRoute()?.lengthM ?? 0;
  const wholeLaps = timer.getTiming().laps.filter(isWholeLap);
  return (
    wholeLaps.reduce((sum, { durationMs }) => sum + lengthM ** 2 / durationMs, 0) *
    (isRecognized ? RECOGNIZED_TRACK_WEIGHT : 1)
  );
}

export function createLapTracker(options: LapTrackerOptions = {}): LapTracker {
  const { gate, finishGate = null, isStandingStart, listNearbyTracks, routeDecay = LIVE_ROUTE_DECAY } = options;
  const history = createPointHistory();
  const loopDetector = createLoopDetector();
  const launchDetector = createLaunchDetector(LAUNCH_SPEED_MPS.run);
  let launches: Launch[] = [];
  let active = gate === undefined ? null : createCandidate({ gate, finishGate, isStandingStart });
  let candidates = active === null ? [] : [active];
  let latestPoint: TimingPoint | null = null;
  let searchPoint: TimingPoint | null = null;

  function createCandidate(gates: TrackGates, track: Track | null = null): Candidate {
    const trackRoute = track === null ? options.trackRoute : buildTrackRoute(track);
    return { timer: createGateTimer(gates, history, { trackRoute, routeDecay }), track, isRecognized: null };
  }

  function updateNearbyTracks(point: TimingPoint): void {
    if (searchPoint !== null && computeSeparationM(searchPoint, point) < TRACK_SEARCH_RANGE_M / 2) return;
    searchPoint = point;
    candidates = candidates.filter(({ timer }) => timer.hasPass());
    for (const track of listNearbyTracks?.(point, TRACK_SEARCH_RANGE_M) ?? []) {
      if (!candidates.some((candidate) => candidate.track?.id === track.id))
        candidates.push(createCandidate(track, track));
    }
  }

  function handleTimingChange(candidate: Candidate, previous: GateTiming): void {
    const { laps, runningLap } = candidate.timer.getTiming();
    if (runningLap?.startMs === previous.runningLap?.startMs && laps.length === previous.laps.length) return;
    // Only a loop that goes through no known gate needs a new one.
    loopDetector.clearPath();
    const route = candidate.timer.getRoute();
    if (candidate.track !== null && route !== null && laps.some(isWholeLap))
      candidate.isRecognized = isRouteOfTrack(route, candidate.track);
    if (active === null || (candidate !== active && computeScore(candidate) > TAKEOVER_FACTOR * computeScore(active)))
      active = candidate;
  }

  function addDetectedGates(gates: ReturnType<LapTracker['getGates']>): void {
    if (gates === null) return;
    loopDetector.clearPath();
    const candidate = createCandidate(gates);
    const points = history.listPoints(-Infinity);
    for (let index = 0; index < points.length; index++)
      candidate.timer.pushStep(points[index - 1] ?? points[0], points[index]);
    // Each return from the pits detects the loop again, so only the newest inactive candidate is retained.
    const scoredCandidates = candidates.filter((other) => other.track !== null || computeScore(other) > 0);
    const newest = scoredCandidates.findLast((other) => other.track === null && other !== active);
    const isRetained = (other: Candidate): boolean => other.track !== null || other === active || other === newest;
    candidates = [...scoredCandidates.filter(isRetained), candidate];
    if (active === null || computeScore(active) === 0) active = candidate;
  }

  function handleLoop(startMs: number, end: TimingPoint): void {
    const points = history.listPoints(startMs);
    if (end.totalStoppedMs - points[0].totalStoppedMs > MAX_LOOP_STOP_MS || !isTrackPace(points)) return;
    const placement = chooseGatePlacement(points, { pointsBefore: history.listPoints(-Infinity, startMs), launches });
    addDetectedGates(placement && { gate: placement, finishGate: null, fastestGate: chooseGatePlacement(points) });
  }

  function handleLaunch(launch: Launch): void {
    const isTimed = active !== null && (computeScore(active) > 0 || active.timer.gates.finishGate !== null);
    if (!isTimed) addDetectedGates(detectRunGates(launch, launches, history));
    launches = [...launches.slice(1 - MAX_LAUNCH_COUNT), launch];
  }

  function pushStep(before: TimingPoint, after: TimingPoint): void {
    if (gate === undefined) updateNearbyTracks(after);
    for (let index = 0; index < candidates.length; index++) {
      const previous = candidates[index].timer.getTiming();
      if (candidates[index].timer.pushStep(before, after)) handleTimingChange(candidates[index], previous);
    }
    if (gate !== undefined) return;
    const launch = launchDetector.pushPoint(after);
    if (launch !== null) handleLaunch(launch);
    const loopStartMs = loopDetector.pushStep(before, after);
    if (loopStartMs !== null) handleLoop(loopStartMs, after);
  }

  const filterFix = createOutlierFilter((point) => {
    history.pushPoint(point);
    pushStep(latestPoint ?? point, point);
    latestPoint = point;
  });

  return {
    pushFix(fix) {
      const previousPoint = latestPoint;
      filterFix(fix);
      return latestPoint === previousPoint ? null : latestPoint;
    },
    getTiming: () => active?.timer.getTiming() ?? null,
    getTrack: () => (active === null || active.isRecognized === false ? null : active.track),
    getGates: () => active?.timer.gates ?? null,
    getRoute: () => active?.timer.getRoute() ?? null,
    history,
  };
}

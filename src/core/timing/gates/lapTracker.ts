import { isWholeLap, type GatePlacement } from '../../telemetry/lap';
import { isLapOfTrack, type Track, type TrackRepository } from '../tracks/track';
import { chooseGatePlacement } from './chooseGatePlacement';
import { createGateTimer, type GateTimer, type GateTiming } from './gateTimer';
import { createLoopDetector } from './loopDetector';
import { createOutlierFilter } from './outlierFilter';
import { createPointHistory, type PointHistory } from './pointHistory';
import { computeSeparationM, type TimingFix, type TimingPoint } from './timingPoint';

/** Saved tracks are looked up within this range, and again after moving half of it. */
const TRACK_SEARCH_RANGE_M = 2000;
/** Another gate takes over when its score is this much higher, so that two on one lap do not alternate. */
const TAKEOVER_FACTOR = 1.4;
/** Makes a recognized track's own gate take over from any other on the same laps. */
const RECOGNIZED_TRACK_WEIGHT = 3;

export interface LapTrackerOptions {
  /** The only gate to time at. Without it, the tracker recognizes a saved track or detects a loop. */
  gate?: GatePlacement;
  listNearbyTracks?: TrackRepository['listNearbyTracks'];
}

/** Times laps from fixes, live or from a file. */
export interface LapTracker {
  /** Times must strictly increase. Returns the newest point that the outlier filter released, if any. */
  pushFix: (fix: TimingFix) => TimingPoint | null;
  /** Null until there is a gate. The same object until the timing changes. */
  getTiming: () => GateTiming | null;
  /** The saved track whose gate is in use, unless the laps so far have another shape. */
  getTrack: () => Track | null;
  history: PointHistory;
}

/** A gate that may be the session's: a saved track's, or that of a loop, which can be one around the paddock. */
interface Candidate {
  timer: GateTimer;
  track: Track | null;
  /** Whether a lap has matched the track's shape. Null before the first whole lap. */
  isRecognized: boolean | null;
}

/** The distance of the whole laps, weighted by their speed, so that the track outweighs a loop in the paddock. */
function computeScore({ timer, isRecognized }: Candidate): number {
  const wholeLaps = timer.getTiming().laps.filter(isWholeLap);
  const score = wholeLaps.reduce((sum, { durationMs }) => sum + timer.getLapLengthM() ** 2 / durationMs, 0);
  return score * (isRecognized ? RECOGNIZED_TRACK_WEIGHT : 1);
}

export function createLapTracker({ gate, listNearbyTracks }: LapTrackerOptions = {}): LapTracker {
  const history = createPointHistory();
  const loopDetector = createLoopDetector();
  let active = gate === undefined ? null : createCandidate(gate);
  let candidates = active === null ? [] : [active];
  let latestPoint: TimingPoint | null = null;
  let searchPoint: TimingPoint | null = null;

  function createCandidate(placement: GatePlacement, track: Track | null = null): Candidate {
    return { timer: createGateTimer(placement, history), track, isRecognized: null };
  }

  function updateNearbyTracks(point: TimingPoint): void {
    if (searchPoint !== null && computeSeparationM(searchPoint, point) < TRACK_SEARCH_RANGE_M / 2) return;
    searchPoint = point;
    candidates = candidates.filter(({ timer }) => timer.hasPass());
    for (const track of listNearbyTracks?.(point, TRACK_SEARCH_RANGE_M) ?? []) {
      if (!candidates.some((candidate) => candidate.track?.id === track.id))
        candidates.push(createCandidate(track.gate, track));
    }
  }

  function handlePass(candidate: Candidate, before: TimingPoint): void {
    const { laps, runningLap } = candidate.timer.getTiming();
    if (runningLap === null || runningLap.startMs < Math.floor(before.timeMs)) return;
    // Only a loop that goes through no known gate needs a new one.
    loopDetector.clearPath();
    const lastLap = laps[laps.length - 1];
    if (candidate.track !== null && !candidate.isRecognized && laps.length > 0 && isWholeLap(lastLap)) {
      const path = history.buildPath(lastLap);
      candidate.isRecognized = path !== null && isLapOfTrack(path, candidate.track);
    }
    if (active === null || (candidate !== active && computeScore(candidate) > TAKEOVER_FACTOR * computeScore(active)))
      active = candidate;
  }

  function addDetectedGate(loopStartMs: number): void {
    loopDetector.clearPath();
    const placement = chooseGatePlacement(history.listPoints(loopStartMs));
    if (placement === null) return;
    const candidate = createCandidate(placement);
    const points = history.listPoints(-Infinity);
    for (let index = 1; index < points.length; index++) candidate.timer.pushStep(points[index - 1], points[index]);
    candidates = [...candidates.filter((other) => other.track !== null || computeScore(other) > 0), candidate];
    if (active === null || computeScore(active) === 0) active = candidate;
  }

  function pushStep(before: TimingPoint, after: TimingPoint): void {
    if (gate === undefined) updateNearbyTracks(after);
    for (let index = 0; index < candidates.length; index++) {
      if (candidates[index].timer.pushStep(before, after)) handlePass(candidates[index], before);
    }
    const loopStartMs = gate === undefined ? loopDetector.pushStep(before, after) : null;
    if (loopStartMs !== null) addDetectedGate(loopStartMs);
  }

  const filterFix = createOutlierFilter((point) => {
    history.pushPoint(point);
    if (latestPoint !== null) pushStep(latestPoint, point);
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
    history,
  };
}

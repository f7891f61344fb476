import { wrapAngleDeg } from '../../telemetry/geodesy';
import type { Gate, Lap, LapInterval, RunningLap } from '../../telemetry/lap';
import { MAX_PIT_LANE_SPEED_MPS, TRACK_HALF_WIDTH_M, type RoutePath } from '../paths/routeComparison';
import type { TrackGates } from '../tracks/track';
import { createGateLine } from './gateLine';
import { createLapClassifier, MIN_PIT_STOP_MS, type ClassifierOptions, type LapBoundary } from './lapClassifier';
import { createLaunchDetector, LAUNCH_SPEED_MPS, type Launch } from './launchDetector';
import { createPassDetector, MAX_HEADING_ERROR_DEG } from './passDetector';
import type { PointHistory } from './pointHistory';
import { computeSeparationM, type TimingPoint } from './timingPoint';

/** Two passes make a lap only with this much riding between them, which also went this far from the first. */
const MIN_LAP_LENGTH_M = 100;
const MIN_DEPARTURE_M = 20;
/** Of the route's length. An earlier scattered pass beside the last one is on a neighboring part of the track. */
const MIN_SCATTERED_LAP_FRACTION = 0.25;
/** A race's grid lies within this distance of the line. */
const MAX_GRID_DISTANCE_M = 300;
/** Of the distance ridden. A race starts on a straight, unlike most restarts after a spin. */
const MIN_LAUNCH_STRAIGHTNESS = 0.6;
/** After a longer gap, racing speed does not show a launch. */
const MAX_LAUNCH_GAP_MS = 5000;
/** A run's standing start lies within this distance of its gate, which includes the position error. */
export const MAX_START_DISTANCE_M = 25;
/** After a launch, a slower pass of the start gate is timed from the launch: its time is too sensitive to drift. */
const MIN_FLYING_START_MPS = 7;
/** Bounds the work when the gate is approached repeatedly without a lap. */
const MAX_PENDING_EVENT_COUNT = 32;

export interface GateTiming {
  gate: Gate;
  /** Null for a loop. */
  finishGate: Gate | null;
  laps: readonly Lap[];
  runningLap: RunningLap | null;
}

/** Times laps at one gate, or runs between two. A listed lap keeps its number and its time; only its kind can change. */
export interface GateTimer {
  gates: TrackGates;
  /** Takes each pair of consecutive points. Returns true when the timing has changed. */
  pushStep: (before: TimingPoint, after: TimingPoint) => boolean;
  /** True once the vehicle has passed through the gate or beside it. */
  hasPass: () => boolean;
  getTiming: () => GateTiming;
  /** The route of the laps that count. It is `trackRoute` itself unless they took another. */
  getRoute: () => RoutePath | null;
}

interface GateEvent extends LapBoundary {
  isFinish: boolean;
  /** How many times the vehicle had left an event's surroundings before this one. */
  departureCount: number;
  /** From a launch to the line. */
  runUpM: number;
}

/** `history` must already hold each point that is pushed. */
export function createGateTimer(gates: TrackGates, history: PointHistory, options: ClassifierOptions): GateTimer {
  const line = createGateLine(gates.gate);
  const startDetector = createPassDetector(gates.gate);
  const finishDetector = gates.finishGate && createPassDetector(gates.finishGate);
  const isRun = finishDetector !== null;
  const launchDetector = createLaunchDetector(LAUNCH_SPEED_MPS[isRun ? 'run' : 'race']);
  const classifier = createLapClassifier(isRun, options);
  const intervals: LapInterval[] = [];
  /** Since the end of the last lap. They are paired again after each pass, which can move a gate. */
  let events: GateEvent[] = [];
  let start: GateEvent | null = null;
  let hasNewEvent = false;
  let departureCount = 0;
  let departureOrigin: TimingPoint | null = null;
  let route: RoutePath | null = null;
  let timing = buildTiming();

  function addEvent(boundary: LapBoundary, isFinish: boolean, runUpM = 0): void {
    events = [...events.slice(-MAX_PENDING_EVENT_COUNT), { isFinish, departureCount, runUpM, ...boundary }];
    events.sort((first, second) => first.timeMs - second.timeMs);
    departureOrigin ??= boundary.after;
    hasNewEvent = true;
  }

  function addLaunch(launch: Launch): void {
    const { before, after, timeMs } = launch;
    const alongM = line.getAlongM(launch);
    const isAligned = Math.abs(wrapAngleDeg(launch.headingDeg - line.headingDeg)) <= MAX_HEADING_ERROR_DEG;
    if (!isAligned || Math.abs(alongM) > (isRun ? MAX_START_DISTANCE_M : MAX_GRID_DISTANCE_M)) return;
    const { totalDistanceM } = before;
    if (!isRun && computeSeparationM(before, after) < MIN_LAUNCH_STRAIGHTNESS * (after.totalDistanceM - totalDistanceM))
      return;
    const isInGap = after.totalGapMs > before.totalGapMs;
    addEvent(
      { before, after, timeMs, offsetM: line.getOffsetM(launch), speedMps: 0, totalDistanceM, isInGap, isLaunch: true },
      false,
      Math.max(0, -alongM),
    );
  }

  function isAccepted(event: GateEvent): boolean {
    if (isRun && event.isLaunch) return Math.abs(event.offsetM) <= (gates.gate.halfWidthM ?? MAX_START_DISTANCE_M);
    if (event.isLaunch && event.after.totalGapMs - event.before.totalGapMs > MAX_LAUNCH_GAP_MS) return false;
    return ((event.isFinish && finishDetector) || startDetector).isThroughGate(event);
  }

  function closeLap(lapStart: GateEvent, end: GateEvent): void {
    const interval = { startMs: lapStart.timeMs, durationMs: end.timeMs - lapStart.timeMs };
    intervals.push(interval);
    classifier.pushLap({ start: lapStart, end }, history.buildPath(interval));
    events = events.slice(events.indexOf(end));
  }

  function getMinLapLengthM(lapStart: GateEvent, end: GateEvent): number {
    const isAmbiguous = end.after.isScattered && Math.abs(end.offsetM - lapStart.offsetM) > TRACK_HALF_WIDTH_M;
    return Math.max(MIN_LAP_LENGTH_M, isAmbiguous ? MIN_SCATTERED_LAP_FRACTION * (route?.lengthM ?? 0) : 0);
  }

  function applyLoopEvent(event: GateEvent): void {
    if (start !== null && !event.isLaunch) {
      const lengthM = event.totalDistanceM - start.totalDistanceM - start.runUpM;
      if (event.departureCount <= start.departureCount || lengthM < getMinLapLengthM(start, event)) return;
      closeLap(start, event);
    }
    start = event;
  }

  function applyRunEvent(event: GateEvent): void {
    if (event.isFinish) {
      if (start === null || event.totalDistanceM - start.totalDistanceM < (start.isLaunch ? 2 : 1) * MIN_DEPARTURE_M)
        return;
      closeLap(start, event);
      start = null;
    } else if (
      event.isLaunch ||
      !(gates.isStandingStart || (start?.isLaunch && event.speedMps < MIN_FLYING_START_MPS))
    ) {
      start = event;
    }
  }

  /** With no lap to compare it to, a slow pass well beside the placement is most likely the pit exit. */
  function isLeavingPits({ speedMps, offsetM }: GateEvent): boolean {
    const isBeside = Math.abs(offsetM) > (gates.gate.halfWidthM ?? TRACK_HALF_WIDTH_M);
    return !isRun && intervals.length === 0 && speedMps < MAX_PIT_LANE_SPEED_MPS && isBeside;
  }

  function buildTiming(): GateTiming {
    const result = classifier.classifyLaps();
    route = result.route;
    return {
      gate: startDetector.getGate(),
      finishGate: finishDetector?.getGate() ?? null,
      laps: intervals.map((interval, index) => ({
        index: index + 1,
        ...interval,
        uncertaintyMs: null,
        kind: result.kinds[index],
        source: 'automatic',
      })),
      runningLap:
        start === null || isLeavingPits(start) ? null : { index: intervals.length + 1, startMs: start.timeMs },
    };
  }

  return {
    gates,
    pushStep(before, after) {
      if (departureOrigin !== null && computeSeparationM(departureOrigin, after) > MIN_DEPARTURE_M) {
        departureOrigin = null;
        departureCount++;
      }
      const finishPass = finishDetector?.pushStep(before, after);
      if (finishPass) addEvent(finishPass, true);
      const startPass = startDetector.pushStep(before, after);
      if (startPass !== null) addEvent(startPass, false);
      const launch = launchDetector.pushPoint(after);
      if (launch !== null) addLaunch(launch);
      const isAbandoned =
        isRun && start !== null && after.totalStoppedMs - start.after.totalStoppedMs >= MIN_PIT_STOP_MS;
      if (isAbandoned) events = [];
      // A pass just after a standstill ends no lap if a launch precedes it.
      else if (!hasNewEvent || launchDetector.isPending()) return false;
      hasNewEvent = false;
      start = null;
      events.filter(isAccepted).forEach(isRun ? applyRunEvent : applyLoopEvent);
      timing = buildTiming();
      return true;
    },
    hasPass: () => events.length + intervals.length > 0,
    getTiming: () => timing,
    getRoute: () => route,
  };
}

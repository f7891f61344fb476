import { runToCompletion, scaleComputation, type Computation } from '../../runtime/computation';
import { getLapEndMs, isWholeLap, type GatePlacement } from '../../telemetry/lap';
import type { EstimatedLog } from '../../telemetry/trajectory';
import type { GateTiming } from './gateTimer';
import { createLapTracker, type LapTracker, type LapTrackerOptions } from './lapTracker';
import { getTimingFix, type TimingColumns } from './timingPoint';

const FIXES_PER_STEP = 500;

/** Replays fixes through the live tracker. The route with the most laps is the session's. */
export function* replayFixes(fixes: TimingColumns, options: LapTrackerOptions): Computation<LapTracker> {
  const tracker = createLapTracker({ ...options, routeDecay: 1 });
  const fixCount = fixes.timeMs.length;
  for (let startIndex = 0; startIndex < fixCount;) {
    startIndex = pushFixes(tracker, fixes, startIndex);
    // Only detection reads the points of closed laps, and retaining them is most of the garbage collector's work.
    const lastLap = options.gate && tracker.getTiming()?.laps.at(-1);
    if (lastLap) tracker.history.discardPoints(getLapEndMs(lastLap));
    yield startIndex / fixCount;
  }
  return tracker;
}

/** Pushes one step's fixes, which close at most one lap. Returns the next index. */
function pushFixes(tracker: LapTracker, fixes: TimingColumns, startIndex: number): number {
  const endIndex = Math.min(fixes.timeMs.length, startIndex + FIXES_PER_STEP);
  const timing = tracker.getTiming();
  let index = startIndex;
  while (index < endIndex && tracker.getTiming() === timing) tracker.pushFix(getTimingFix(fixes, index++));
  return index;
}

/** Returns null when no gate was given and none was found. */
export function timeLaps(fixes: TimingColumns, options: LapTrackerOptions = {}): GateTiming | null {
  return runToCompletion(replayFixes(fixes, options)).getTiming();
}

/** Ranks by the count of whole laps, and then by the fewest others. */
function computeLapScore(tracker: LapTracker): number {
  const laps = tracker.getTiming()?.laps ?? [];
  const wholeLapCount = laps.filter(isWholeLap).length;
  return wholeLapCount + wholeLapCount / (laps.length + 1);
}

/** Centers the file's gate, unless it gives better laps as it is stated. */
function* replayAtFileGate({ trajectory }: EstimatedLog, gate: GatePlacement): Computation<LapTracker> {
  const stated = yield* scaleComputation(replayFixes(trajectory, { gate }), 0, 0.5);
  const centered = yield* scaleComputation(
    replayFixes(trajectory, { gate: { ...gate, halfWidthM: undefined } }),
    0.5,
    1,
  );
  return computeLapScore(stated) > computeLapScore(centered) ? stated : centered;
}

/** Times at the file's own gate, else at detected gates. */
export function* replayLog(log: EstimatedLog): Computation<LapTracker> {
  if (log.gate === null) return yield* replayFixes(log.trajectory, {});
  const tracker = yield* scaleComputation(replayAtFileGate(log, log.gate), 0, 0.7);
  if (tracker.getTiming()?.laps.length) return tracker;
  // Another logger's gate can be far from the line that was ridden.
  const detected = yield* scaleComputation(replayFixes(log.trajectory, {}), 0.7, 1);
  return detected.getTiming() === null ? tracker : detected;
}

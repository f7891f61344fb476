import { isWholeLap, type GatePlacement } from '../../telemetry/lap';
import type { FixColumns, TelemetryLog } from '../../telemetry/telemetryLog';
import type { GateTiming } from './gateTimer';
import { createLapTracker, type LapTrackerOptions } from './lapTracker';
import { getTimingFix } from './timingPoint';

/** Replays fixes through the live tracker. Returns null when no gate was given and none was found. */
export function timeLaps(fixes: FixColumns, options: LapTrackerOptions = {}): GateTiming | null {
  const tracker = createLapTracker(options);
  for (let index = 0; index < fixes.timeMs.length; index++) tracker.pushFix(getTimingFix(fixes, index));
  return tracker.getTiming();
}

/** Whole laps decide, and then the fewest others. */
function computeLapScore(timing: GateTiming | null): number {
  const laps = timing?.laps ?? [];
  const wholeLapCount = laps.filter(isWholeLap).length;
  return wholeLapCount + wholeLapCount / (laps.length + 1);
}

/** Centers the file's gate, unless Trackside timed the file's laps at it, or it gives better laps as it is stated. */
function timeAtFileGate({ fixes, format, laps }: TelemetryLog, gate: GatePlacement): GateTiming | null {
  const statedTiming = timeLaps(fixes, { gate });
  if (format === 'srt' && laps.length > 0) return statedTiming;
  const centeredTiming = timeLaps(fixes, { gate: { ...gate, halfWidthM: undefined } });
  return computeLapScore(statedTiming) > computeLapScore(centeredTiming) ? statedTiming : centeredTiming;
}

/** Times at `options.gate`, else at the file's own gate, else at a recognized or detected one. */
export function timeLogLaps(log: TelemetryLog, options: LapTrackerOptions = {}): GateTiming | null {
  if (options.gate !== undefined || log.gate === null) return timeLaps(log.fixes, options);
  const timing = timeAtFileGate(log, log.gate);
  // Another logger's gate can be nowhere near the line that was ridden.
  return timing !== null && timing.laps.length > 0 ? timing : (timeLaps(log.fixes, options) ?? timing);
}

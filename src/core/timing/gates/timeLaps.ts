import type { GatePlacement } from '../../telemetry/lap';
import type { FixColumns, TelemetryLog } from '../../telemetry/telemetryLog';
import type { GateTiming } from './gateTimer';
import { createLapTracker, type LapTrackerOptions } from './lapTracker';

/** Replays fixes through the live tracker. Returns null when no gate was given and none was found. */
export function timeLaps(fixes: FixColumns, options: LapTrackerOptions = {}): GateTiming | null {
  const tracker = createLapTracker(options);
  for (let index = 0; index < fixes.timeMs.length; index++) {
    tracker.pushFix({
      timeMs: fixes.timeMs[index],
      latitudeDeg: fixes.latitudeDeg[index],
      longitudeDeg: fixes.longitudeDeg[index],
      speedKmh: fixes.speedKmh[index],
      headingDeg: fixes.headingDeg[index],
      accuracyM: fixes.accuracyM[index],
    });
  }
  return tracker.getTiming();
}

/** A file's own gate. It keeps its width only when Trackside timed the file's laps at it; any other gets centered. */
export function getFileGate({ gate, format, laps }: TelemetryLog): GatePlacement | undefined {
  if (gate === null) return undefined;
  return format === 'srt' && laps.length > 0 ? gate : { ...gate, halfWidthM: undefined };
}

/** Times at `options.gate`, else at the file's own gate, else at a recognized or detected one. */
export function timeLogLaps(log: TelemetryLog, options: LapTrackerOptions = {}): GateTiming | null {
  if (options.gate !== undefined || log.gate === null) return timeLaps(log.fixes, options);
  const timing = timeLaps(log.fixes, { gate: getFileGate(log) });
  // Another logger's gate can be nowhere near the line that was ridden.
  return timing !== null && timing.laps.length > 0 ? timing : (timeLaps(log.fixes, options) ?? timing);
}

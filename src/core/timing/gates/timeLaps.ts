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

/** Times at `options.gate`, else at the file's own gate, else at a recognized or detected one. */
export function timeLogLaps(
  { fixes, gate, format, laps }: TelemetryLog,
  options: LapTrackerOptions = {},
): GateTiming | null {
  if (options.gate !== undefined || gate === null) return timeLaps(fixes, options);
  if (format === 'srt' && laps.length > 0) return timeLaps(fixes, { gate });
  // Another logger's gate can lie in the pit lane, or nowhere near the line that was ridden.
  const timing = timeLaps(fixes, { gate: { ...gate, halfWidthM: undefined } });
  return timing !== null && timing.laps.length > 0 ? timing : (timeLaps(fixes, options) ?? timing);
}

import type { LapInterval } from '../telemetry/lap';

const LAP_LEAD_IN_MS = 3000;
/** How long a video shows a lap's time after the lap ends. */
export const FINISHED_LAP_HOLD_MS = 4000;

/** What a lap's own video shows: the approach to the line, the lap, and its finished time. Can start before 0. */
export function getLapClipInterval({ startMs, durationMs }: LapInterval): LapInterval {
  return { startMs: startMs - LAP_LEAD_IN_MS, durationMs: LAP_LEAD_IN_MS + durationMs + FINISHED_LAP_HOLD_MS };
}

/** Relates footage time, which is 0 at the first video frame, to telemetry time. */
export interface TimeMapping {
  /** The telemetry time of the first video frame. */
  offsetMs: number;
  /** Positive when the telemetry's clock runs faster than the camera's. */
  driftPpm: number;
}

export function getTelemetryMs({ offsetMs, driftPpm }: TimeMapping, videoMs: number): number {
  return offsetMs + videoMs * (1 + driftPpm / 1e6);
}

export function getVideoMs({ offsetMs, driftPpm }: TimeMapping, telemetryMs: number): number {
  return (telemetryMs - offsetMs) / (1 + driftPpm / 1e6);
}

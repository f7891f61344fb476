import { z } from 'zod';

/** Relates footage time, which is 0 at the first video frame, to telemetry time. */
export const timeMappingSchema = z.object({
  /** The telemetry time of the first video frame. */
  offsetMs: z.number(),
  /** Positive when the telemetry's clock runs faster than the camera's. */
  driftPpm: z.number(),
});
export type TimeMapping = z.infer<typeof timeMappingSchema>;

export function getTelemetryMs({ offsetMs, driftPpm }: TimeMapping, videoMs: number): number {
  return offsetMs + videoMs * (1 + driftPpm / 1e6);
}

export function getVideoMs({ offsetMs, driftPpm }: TimeMapping, telemetryMs: number): number {
  return (telemetryMs - offsetMs) / (1 + driftPpm / 1e6);
}

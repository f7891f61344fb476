import { z } from 'zod';

/** `gps`: timed at the track's gate. `pressed`: from the buttons. `file`: as another logger or a released file has them. */
export const TIMING_METHODS = ['gps', 'pressed', 'file'] as const;
export type TimingMethod = (typeof TIMING_METHODS)[number];

/** What the rider did that affects a session's laps. Times are recording times. */
export const lapEditsSchema = z.object({
  /** The accepted presses, in order. A lap that was running at REC begins with a `start` at a negative time. */
  presses: z.array(z.object({ button: z.enum(['start', 'lap', 'finish']), timeMs: z.number() })).default([]),
  /** An interval excludes the lap that contains its middle, wherever the gate is. */
  excludedIntervals: z.array(z.object({ startMs: z.number(), durationMs: z.number() })).default([]),
  /** The minimum lap time that applied to the presses. */
  minLapMs: z.number().default(0),
  /** Null until the rider selects one of several. */
  timingMethod: z.enum(TIMING_METHODS).nullable().default(null),
});

export type LapEdits = z.infer<typeof lapEditsSchema>;
export type LapPress = LapEdits['presses'][number];

export const NO_LAP_EDITS: LapEdits = lapEditsSchema.parse({});

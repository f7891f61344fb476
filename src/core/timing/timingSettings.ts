import { z } from 'zod';

export const timingSettingsSchema = z.object({
  /** A LAP press sooner than this after the previous press is a double tap. */
  minLapMs: z.int().min(1000).max(300_000).default(10_000),
  deltaReference: z.enum(['session', 'today', 'allTime', 'selected']).default('session'),
  /** The lap of that session that contains the recording time `timeMs`, wherever the gate is. */
  selectedLap: z.object({ sessionId: z.string(), timeMs: z.number(), name: z.string() }).nullable().default(null),
  isVoiceEnabled: z.boolean().default(false),
  isAutomaticRecordingEnabled: z.boolean().default(false),
});

export type TimingSettings = z.infer<typeof timingSettingsSchema>;
export type DeltaReference = TimingSettings['deltaReference'];

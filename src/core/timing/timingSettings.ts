import { z } from 'zod';

export const timingSettingsSchema = z.object({
  /** A LAP press sooner than this after the previous press is a double tap. */
  minLapMs: z.int().min(1000).max(300_000).default(10_000),
  deltaReference: z.enum(['session', 'allTime']).default('session'),
  isVoiceEnabled: z.boolean().default(false),
  isAutomaticRecordingEnabled: z.boolean().default(false),
});

export type TimingSettings = z.infer<typeof timingSettingsSchema>;

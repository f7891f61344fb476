import { z } from 'zod';

import { captureSettingsSchema } from '../capture/captureSettings';

/** Stored in the database, so no field may contain the stream key. */
export const streamSettingsSchema = captureSettingsSchema.extend({
  ingestUrl: z.string().default(''),
  watchLink: z.string().default(''),
  /** Reconnects without a time limit. */
  isRetryUnlimited: z.boolean().default(false),
});

export type StreamSettings = z.infer<typeof streamSettingsSchema>;

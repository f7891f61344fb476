import { z } from 'zod';

import { GAUGE_IDS } from '../graphics/gauges/gauge';
import { AUDIO_SOURCES, VIDEO_SOURCES, type EncoderSettings } from './ports';

export const RESOLUTIONS = ['480p', '720p', '1080p'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

const COMMON_SETTINGS = { framesPerSecond: 30, keyframeIntervalS: 2, audioBitrateBps: 128_000 };

export const ENCODER_PRESETS: Record<Resolution, EncoderSettings> = {
  '480p': { ...COMMON_SETTINGS, width: 854, height: 480, videoBitrateBps: 1_500_000 },
  '720p': { ...COMMON_SETTINGS, width: 1280, height: 720, videoBitrateBps: 3_000_000 },
  '1080p': { ...COMMON_SETTINGS, width: 1920, height: 1080, videoBitrateBps: 6_000_000 },
};

/** Stored in the database, so no field may contain the stream key. */
export const streamSettingsSchema = z.object({
  ingestUrl: z.string().default(''),
  watchLink: z.string().default(''),
  resolution: z.enum(RESOLUTIONS).default('720p'),
  videoSource: z.enum(VIDEO_SOURCES).default('back'),
  audioSource: z.enum(AUDIO_SOURCES).default('phone'),
  overlayGauges: z.array(z.enum(GAUGE_IDS)).default([...GAUGE_IDS]),
  /** Reconnects without a time limit. */
  isRetryUnlimited: z.boolean().default(false),
});

export type StreamSettings = z.infer<typeof streamSettingsSchema>;

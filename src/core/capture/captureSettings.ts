import { z } from 'zod';

import { GAUGE_IDS } from '../graphics/gauges/gauge';
import { AUDIO_SOURCES, VIDEO_SOURCES, type EncoderSettings } from './ports';

export const RESOLUTIONS = ['480p', '720p', '1080p'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

const COMMON_SETTINGS = {
  framesPerSecond: 30,
  keyframeIntervalS: 2,
  fileKeyframeIntervalS: 1,
  audioBitrateBps: 128_000,
};

export const ENCODER_PRESETS: Record<Resolution, EncoderSettings> = {
  '480p': { ...COMMON_SETTINGS, width: 854, height: 480, videoBitrateBps: 1_500_000, fileBitrateBps: 3_000_000 },
  '720p': { ...COMMON_SETTINGS, width: 1280, height: 720, videoBitrateBps: 3_000_000, fileBitrateBps: 6_000_000 },
  '1080p': { ...COMMON_SETTINGS, width: 1920, height: 1080, videoBitrateBps: 6_000_000, fileBitrateBps: 12_000_000 },
};

export const captureSettingsSchema = z.object({
  resolution: z.enum(RESOLUTIONS).default('720p'),
  videoSource: z.enum(VIDEO_SOURCES).default('back'),
  audioSource: z.enum(AUDIO_SOURCES).default('phone'),
  overlayGauges: z.array(z.enum(GAUGE_IDS)).default([...GAUGE_IDS]),
});

export type CaptureSettings = z.infer<typeof captureSettingsSchema>;

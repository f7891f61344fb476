import type { GeoPoint } from './geodesy';

export const SAMPLE_INTERVAL_MS = 100;

/** The file omits a value that arrived longer ago than this. */
export const MAX_RECORDED_AGE_MS = 1000;

/** Displays and readers bridge a GPS gap up to this long. */
export const MAX_FIX_GAP_MS = 2500;

export type GnssSource = 'phone' | 'external';

export interface GnssMeasurement extends GeoPoint {
  altitudeM: number | null;
  speedKmh: number | null;
  /** Direction of travel, clockwise from north. */
  headingDeg: number | null;
  /** Horizontal accuracy as the receiver estimates it. */
  accuracyM: number | null;
}

export interface GnssFix extends GnssMeasurement {
  /** When the fix was measured, as an integer on the monotonic clock. It arrives later. */
  timeMs: number;
  source: GnssSource;
}

/** How long displays and readers hold each channel. Temperatures are polled rarely on a slow OBD link. */
export const MAX_DISPLAYED_AGE_MS = {
  leanDeg: MAX_RECORDED_AGE_MS,
  rpm: MAX_RECORDED_AGE_MS,
  speedObdKmh: MAX_FIX_GAP_MS,
  throttlePct: MAX_FIX_GAP_MS,
  coolantC: 10_000,
  intakeC: 10_000,
} as const;

export type SensorChannel = keyof typeof MAX_DISPLAYED_AGE_MS;

/** The latest value of each channel. Null is absent; 0 is a measurement. */
export interface ChannelValues extends Record<SensorChannel, number | null> {
  fix: GnssFix | null;
  /** GPS speed, or OBD speed after MAX_FIX_GAP_MS without one. */
  speedKmh: number | null;
}

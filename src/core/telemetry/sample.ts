import type { LogChannel } from './channels';
import type { GeoPoint } from './geodesy';

export { MAX_FIX_GAP_MS } from './channels';

export const SAMPLE_INTERVAL_MS = 100;

/** The file omits a value that arrived longer ago than this. */
export const MAX_RECORDED_AGE_MS = 1000;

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
  /** Standard deviations. Only a fix that the trajectory filter estimated has them. */
  positionSigmaM?: number;
  speedSigmaMps?: number;
  /** True for a fix on a spline across a dropout. */
  isInterpolated?: boolean;
}

/** The latest value of each channel. Null is absent; 0 is a measurement. */
export interface ChannelValues extends Record<LogChannel, number | null> {
  fix: GnssFix | null;
}

import type { Unsubscribe } from '../runtime/subscription';

/** Device frame: x right, y up the screen in its natural orientation, z out of the screen. */
export type Vector3 = readonly [x: number, y: number, z: number];

export interface MotionSample {
  /** When it was measured, on the monotonic clock. A sample is the mean of the interval that ends then. */
  sensorTimeMs: number;
  /** Specific force: at rest, the upward axis reads +9.81. */
  accelMps2: Vector3;
  /** Right-handed, possibly with bias. */
  gyroRadPerSec: Vector3;
}

/** At a sensor rate of 100, 200, 400 or 500 Hz, these give 100 samples and 50 batches per second despite jitter. */
export const MOTION_DELIVERY = { minSampleIntervalMs: 9, minBatchIntervalMs: 18 } as const;

export interface MotionBatch {
  samples: MotionSample[];
  /** The accelerometer events that `samples` average. */
  eventCount: number;
  /** The sum of those events' squared norms, in (m/s²)². It retains the vibration that averaging removes. */
  accelSquareSum: number;
}

/** Counterclockwise rotation of the device, seen from the front, that the UI currently compensates for. */
export type ScreenRotationDeg = 0 | 90 | 180 | 270;

export interface MotionSource {
  /** Delivers about 100 samples per second. In the background it needs `LocationSource.enableBackgroundUpdates`. */
  watchMotion: (listener: (batch: MotionBatch) => void, onError: (error: unknown) => void) => Unsubscribe;
  getScreenRotationDeg: () => ScreenRotationDeg;
}

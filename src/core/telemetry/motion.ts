import type { Unsubscribe } from '../runtime/subscription';

/** Device frame: x right, y up the screen in its natural orientation, z out of the screen. */
export type Vector3 = readonly [x: number, y: number, z: number];

export interface MotionSample {
  /** On the sensor's own clock: only differences are meaningful. */
  sensorTimeMs: number;
  /** Specific force: at rest, the upward axis reads +9.81. */
  accelMps2: Vector3;
  /** Right-handed, possibly with bias. */
  gyroRadPerSec: Vector3;
}

/** Counterclockwise rotation of the device, seen from the front, that the UI currently compensates for. */
export type ScreenRotationDeg = 0 | 90 | 180 | 270;

export interface MotionSource {
  /** Delivers up to 100 samples a second, at irregular intervals. Stops in the background. */
  watchMotion: (listener: (sample: MotionSample) => void, onError: (error: unknown) => void) => Unsubscribe;
  getScreenRotationDeg: () => ScreenRotationDeg;
}

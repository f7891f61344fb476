import type { NativeMotionBatch } from '../../../modules/ride-sensors';
import type { MotionBatch, MotionSample, ScreenRotationDeg, Vector3 } from '../../core/telemetry/motion';
import { GRAVITY_MPS2 } from '../../core/telemetry/units';

/** An event of expo-sensors' Accelerometer (g) or Gyroscope (rad/s). `timestamp` is in seconds since boot. */
export interface SensorReading {
  x: number;
  y: number;
  z: number;
  timestamp: number;
}

const VALUES_PER_SAMPLE = 7;
const MAX_READING_SKEW_SEC = 0.1;

/**
 * Indexed by expo-screen-orientation's `Orientation`: UNKNOWN, PORTRAIT_UP, PORTRAIT_DOWN, LANDSCAPE_LEFT and
 * LANDSCAPE_RIGHT. These are interface orientations: in LANDSCAPE_RIGHT, the top of the device points left.
 */
const ROTATIONS_DEG: readonly ScreenRotationDeg[] = [0, 0, 180, 270, 90];

export function convertAndroidBatch(
  { values, ...eventSums }: NativeMotionBatch,
  originSinceBootMs: number,
): MotionBatch {
  const samples: MotionSample[] = [];
  for (let index = 0; index < values.length; index += VALUES_PER_SAMPLE) {
    samples.push({
      sensorTimeMs: values[index] - originSinceBootMs,
      accelMps2: [values[index + 1], values[index + 2], values[index + 3]],
      gyroRadPerSec: [values[index + 4], values[index + 5], values[index + 6]],
    });
  }
  return { samples, ...eventSums };
}

/**
 * `uptimeOffsetMs` is monotonic time minus the readings' time. Returns null when the two readings are too far apart to
 * describe one instant.
 */
export function convertIosReadings(
  accel: SensorReading,
  gyro: SensorReading,
  uptimeOffsetMs: number,
): MotionBatch | null {
  if (Math.abs(gyro.timestamp - accel.timestamp) > MAX_READING_SKEW_SEC) return null;
  // At rest, Core Motion's upward axis reads -1 g.
  const accelMps2: Vector3 = [-accel.x * GRAVITY_MPS2, -accel.y * GRAVITY_MPS2, -accel.z * GRAVITY_MPS2];
  return {
    samples: [
      { sensorTimeMs: gyro.timestamp * 1000 + uptimeOffsetMs, accelMps2, gyroRadPerSec: [gyro.x, gyro.y, gyro.z] },
    ],
    eventCount: 1,
    accelSquareSum: Math.hypot(...accelMps2) ** 2,
  };
}

export function convertIosOrientation(orientation: number): ScreenRotationDeg {
  return ROTATIONS_DEG[orientation];
}

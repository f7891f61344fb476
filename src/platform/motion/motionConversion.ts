import type { MotionSample, ScreenRotationDeg } from '../../core/telemetry/motion';
import { GRAVITY_MPS2 } from '../../core/telemetry/units';
import type { PhoneOs } from '../phoneOs';

/** An event of expo-sensors' Accelerometer (g) or Gyroscope (rad/s). `timestamp` is in seconds since boot. */
export interface SensorReading {
  x: number;
  y: number;
  z: number;
  timestamp: number;
}

/** At rest, the upward axis reads +1 g on Android and -1 g on iOS. */
const MPS2_PER_ACCELEROMETER_UNIT: Record<PhoneOs, number> = { android: GRAVITY_MPS2, ios: -GRAVITY_MPS2 };
const MAX_READING_SKEW_SEC = 0.1;

/**
 * Indexed by expo-screen-orientation's `Orientation`: UNKNOWN, PORTRAIT_UP, PORTRAIT_DOWN, LANDSCAPE_LEFT and
 * LANDSCAPE_RIGHT. These are interface orientations: in LANDSCAPE_RIGHT, the top of the device points left.
 */
const ROTATIONS_DEG: readonly ScreenRotationDeg[] = [0, 0, 180, 270, 90];

/** Returns null when the two readings are too far apart to describe one instant. */
export function convertMotionReadings(os: PhoneOs, accel: SensorReading, gyro: SensorReading): MotionSample | null {
  if (Math.abs(gyro.timestamp - accel.timestamp) > MAX_READING_SKEW_SEC) return null;
  const scale = MPS2_PER_ACCELEROMETER_UNIT[os];
  return {
    sensorTimeMs: gyro.timestamp * 1000,
    accelMps2: [accel.x * scale, accel.y * scale, accel.z * scale],
    gyroRadPerSec: [gyro.x, gyro.y, gyro.z],
  };
}

export function convertIosOrientation(orientation: number): ScreenRotationDeg {
  return ROTATIONS_DEG[orientation];
}

import type { Ride } from '../../src/core/formats/ride';
import type { MotionSample, Vector3 } from '../../src/core/telemetry/motion';

/** Null for a row without all six motion cells. */
export function readMotionSample(ride: Ride, row: number, sensorTimeMs = ride.t_ms[row]): MotionSample | null {
  const accelMps2: Vector3 = [ride.accel_x_mps2[row], ride.accel_y_mps2[row], ride.accel_z_mps2[row]];
  const gyroRadPerSec: Vector3 = [ride.gyro_x_rad_s[row], ride.gyro_y_rad_s[row], ride.gyro_z_rad_s[row]];
  const sum = accelMps2[0] + accelMps2[1] + accelMps2[2] + gyroRadPerSec[0] + gyroRadPerSec[1] + gyroRadPerSec[2];
  return Number.isNaN(sum) ? null : { sensorTimeMs, accelMps2, gyroRadPerSec };
}

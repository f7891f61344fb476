/** The ride CSV's columns, in the order that Trackside writes them. */
export const RIDE_COLUMNS = [
  't_ms',
  'accel_x_mps2',
  'accel_y_mps2',
  'accel_z_mps2',
  'gyro_x_rad_s',
  'gyro_y_rad_s',
  'gyro_z_rad_s',
  'latitude_deg',
  'longitude_deg',
  'speed_mps',
  'heading_deg',
  'altitude_m',
  'accuracy_m',
  'rpm',
  'throttle_pct',
  'reference_lean_deg',
] as const;

export type RideColumn = (typeof RIDE_COLUMNS)[number];

/** A raw sensor log: parallel columns, ordered by `t_ms`. NaN means that the row has no new value. */
export type Ride = Record<RideColumn, Float64Array>;

export function createEmptyRide(rowCount: number): Ride {
  return Object.fromEntries(RIDE_COLUMNS.map((column) => [column, new Float64Array(rowCount).fill(NaN)])) as Ride;
}

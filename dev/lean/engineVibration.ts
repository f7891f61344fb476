import { createEmptyRide, type Ride } from '../../src/core/formats/ride';
import { ACCEL_COLUMNS, GYRO_COLUMNS } from './rideFaults';

const RIDE_RATE_HZ = 100;
const AMPLITUDES = [
  { columns: GYRO_COLUMNS, amplitude: 0.5 },
  { columns: ACCEL_COLUMNS, amplitude: 10 },
];

/**
 * Resamples a generated 100 Hz ride to `rateHz`, and adds the engine's first and second orders to every axis, each with
 * 0.5 rad/s and 10 m/s². A null `steadyRpm` follows the ride's own rpm. With `isFiltered`, an event is the mean over
 * its interval, as a model of the sensor's anti-aliasing filter; otherwise it is an instantaneous value.
 */
export function addEngineVibration(
  ride: Ride,
  steadyRpm: number | null,
  { isFiltered = false, rateHz = 400 } = {},
): Ride {
  const eventsPerRow = rateHz / RIDE_RATE_HZ;
  const result = createEmptyRide((ride.t_ms.length - 1) * eventsPerRow);
  const intervalMs = (ride.t_ms[1] - ride.t_ms[0]) / eventsPerRow;
  for (const column of Object.keys(ride) as (keyof Ride)[]) {
    ride[column].subarray(0, -1).forEach((value, row) => (result[column][row * eventsPerRow] = value));
  }
  let rpm = 0;
  let crankRad = 0;
  for (let row = 0; row < result.t_ms.length; row++) {
    result.t_ms[row] = row * intervalMs;
    rpm = steadyRpm ?? (result.rpm[row] || rpm);
    const stepRad = (2 * Math.PI * rpm * intervalMs) / 60_000;
    const [firstGain, secondGain] = [stepRad / 2, stepRad].map((angleRad) =>
      isFiltered ? Math.sin(angleRad) / angleRad : 1,
    );
    crankRad += stepRad;
    for (const { columns, amplitude } of AMPLITUDES) {
      columns.forEach((column, axis) => {
        const vibration = firstGain * Math.sin(crankRad + axis) + secondGain * Math.sin(2 * crankRad + 2 * axis + 1);
        // A generated row is the mean of the interval that ends at it.
        result[column][row] = ride[column][Math.ceil(row / eventsPerRow)] + amplitude * vibration;
      });
    }
  }
  return result;
}

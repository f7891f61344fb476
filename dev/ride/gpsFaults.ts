import type { Ride } from '../../src/core/formats/ride';
import { createLocalProjection } from '../../src/core/telemetry/geodesy';
import type { LapInterval } from '../../src/core/telemetry/lap';
import { findFloorIndex } from '../../src/core/telemetry/telemetryLog';

const GPS_COLUMNS = ['latitude_deg', 'longitude_deg', 'speed_mps', 'heading_deg', 'altitude_m', 'accuracy_m'] as const;

function findRows({ t_ms: timeMs }: Ride, { startMs, durationMs }: LapInterval): [startRow: number, endRow: number] {
  return [findFloorIndex(timeMs, startMs) + 1, findFloorIndex(timeMs, startMs + durationMs) + 1];
}

/** A copy whose positions are displaced during `interval`, as by a reflected signal. */
export function offsetPositions(ride: Ride, interval: LapInterval, eastM: number, northM: number): Ride {
  const [latitudeDeg, longitudeDeg] = [ride.latitude_deg.slice(), ride.longitude_deg.slice()];
  const [startRow, endRow] = findRows(ride, interval);
  for (let row = startRow; row < endRow; row++) {
    const { getGeoPoint } = createLocalProjection({ latitudeDeg: latitudeDeg[row], longitudeDeg: longitudeDeg[row] });
    ({ latitudeDeg: latitudeDeg[row], longitudeDeg: longitudeDeg[row] } = getGeoPoint(eastM, northM));
  }
  return { ...ride, latitude_deg: latitudeDeg, longitude_deg: longitudeDeg };
}

/** A copy without fixes during `intervals`. */
export function removeFixes(ride: Ride, intervals: readonly LapInterval[]): Ride {
  const result = { ...ride };
  for (const column of GPS_COLUMNS) {
    result[column] = ride[column].slice();
    for (const interval of intervals) result[column].fill(NaN, ...findRows(ride, interval));
  }
  return result;
}

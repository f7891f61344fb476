/** Appends three minutes due north at 72 km/h. */
export function addTripHome(ride) {
  const lastRow = ride.rows.at(-1);
  const tripRows = Array.from({ length: 180 }, (_, index) => ({
    ...lastRow,
    timeMs: lastRow.timeMs + (index + 1) * 1000,
    latitudeDeg: lastRow.latitudeDeg + ((index + 1) * 20) / 111_200,
    speedKmh: 72,
  }));
  return { ...ride, rows: [...ride.rows, ...tripRows] };
}

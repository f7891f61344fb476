import { zipSync } from 'fflate';

import type { GeoPoint } from '../../src/core/telemetry/geodesy';
import type { LoggedRide } from './loggerFiles';

const encodeJson = (value: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(value));
const encodeInt32 = (values: number[]): Uint8Array => new Uint8Array(Int32Array.from(values, Math.round).buffer);

function buildTrap(type: number, point: GeoPoint & { headingDeg: number }): object {
  const [centerLatitude, centerLongitude] = [point.latitudeDeg, point.longitudeDeg].map((value) =>
    Math.round(value * 6e6),
  );
  return { type, centerLatitude, centerLongitude, bearing: Math.round(point.headingDeg * 1000), width: 30_000 };
}

/** The rows at which the first lap crosses the archive's two splits. */
export function listSplitRows({ rows }: LoggedRide): LoggedRide['rows'] {
  const lapRows = rows.filter(({ lapNumber }) => lapNumber === 1);
  return [0.2, 0.5].map((fraction) => lapRows[Math.floor(fraction * lapRows.length)]);
}

/** The entries of a RaceChrono archive. The rpm has its own times, 50 ms after each fix but the last. */
export function buildRczEntries(ride: LoggedRide): Record<string, Uint8Array> {
  const { rows, startEpochMs, gate } = ride;
  const crossingsMs = ride.crossingTimesMs.map((timeMs) => startEpochMs + Math.round(timeMs));
  const encodeTimes = (timesMs: number[]): Uint8Array =>
    new Uint8Array(BigInt64Array.from(timesMs, (timeMs) => BigInt(startEpochMs + timeMs)).buffer);
  return {
    'session.json': encodeJson({
      trackName: 'Test Ring',
      laps: crossingsMs.map((startTimestamp, index) => ({
        startTimestamp,
        finishTimestamp: crossingsMs[index + 1],
        isInvalid: index === 2,
      })),
    }),
    'trackId.json': encodeJson({
      track: { traps: [buildTrap(3, gate), ...listSplitRows(ride).map((row) => buildTrap(4, row))] },
    }),
    'sessionfragment.json': encodeJson({ primaryGpsDeviceIndex: 100 }),
    channel_1_100_0_1_1: encodeTimes(rows.map(({ timeMs }) => timeMs)),
    channel_1_100_0_3_1: encodeInt32(rows.flatMap((row) => [row.latitudeDeg * 6e6, row.longitudeDeg * 6e6])),
    channel_1_100_0_4_0: encodeInt32(rows.map(({ speedKmh }) => speedKmh / 0.0036)),
    channel_1_100_0_5_0: encodeInt32(rows.map(({ altitudeM }) => altitudeM * 1000)),
    channel_1_100_0_6_0: encodeInt32(rows.map(({ headingDeg }) => headingDeg * 1000)),
    channel2_5_200_10024_10024_3: new Uint8Array(Float64Array.from(rows.slice(0, -1), ({ rpm }) => rpm).buffer),
    channel_5_200_10024_1_1: encodeTimes(rows.slice(0, -1).map(({ timeMs }) => timeMs + 50)),
  };
}

export function formatRcz(ride: LoggedRide): Uint8Array {
  return zipSync(buildRczEntries(ride));
}

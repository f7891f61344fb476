import type { Ride } from '../../src/core/formats/ride';
import { createLocalProjection } from '../../src/core/telemetry/geodesy';
import { createRandom } from './random';

/** Standard deviations; positions are per axis. */
const PHONE_NOISE = { driftM: 2, jitterM: 0.5, speedMps: 0.2 } as const;
const DRIFT_CORRELATION_MS = 60_000;

/** A copy of `ride` with the errors of a phone's receiver, which are several times those of a logger's. */
export function addPhoneGpsNoise(ride: Ride, seed: number): Ride {
  const { drawNormal } = createRandom(seed);
  const noisyRide = {
    ...ride,
    latitude_deg: ride.latitude_deg.slice(),
    longitude_deg: ride.longitude_deg.slice(),
    speed_mps: ride.speed_mps.slice(),
  };
  let [driftsM, previousMs] = [[0, 0], -Infinity];
  ride.t_ms.forEach((timeMs, row) => {
    if (Number.isNaN(ride.latitude_deg[row])) return;
    const decay = Math.exp((previousMs - timeMs) / DRIFT_CORRELATION_MS);
    previousMs = timeMs;
    driftsM = driftsM.map((driftM) => driftM * decay + drawNormal(PHONE_NOISE.driftM * Math.sqrt(1 - decay ** 2)));
    const [eastM, northM] = driftsM.map((driftM) => driftM + drawNormal(PHONE_NOISE.jitterM));
    const origin = { latitudeDeg: ride.latitude_deg[row], longitudeDeg: ride.longitude_deg[row] };
    const { latitudeDeg, longitudeDeg } = createLocalProjection(origin).getGeoPoint(eastM, northM);
    noisyRide.latitude_deg[row] = latitudeDeg;
    noisyRide.longitude_deg[row] = longitudeDeg;
    noisyRide.speed_mps[row] = Math.abs(ride.speed_mps[row] + drawNormal(PHONE_NOISE.speedMps));
  });
  return noisyRide;
}

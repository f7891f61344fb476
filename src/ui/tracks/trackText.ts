import { KMH_PER_MPH, type SpeedUnit } from '../../core/telemetry/units';
import type { Track } from '../../core/timing/tracks/track';
import { buildTrackGeometry } from '../../core/timing/tracks/trackGeometry';

/** Such as "4.52 km a lap". */
export function formatTrackLength(track: Track, speedUnit: SpeedUnit): string {
  const isLoop = track.finishGate === null;
  const lengthKm = (isLoop ? track : buildTrackGeometry(track).path).lengthM / 1000;
  const lengthText = speedUnit === 'mph' ? `${(lengthKm / KMH_PER_MPH).toFixed(2)} mi` : `${lengthKm.toFixed(2)} km`;
  return `${lengthText} a ${isLoop ? 'lap' : 'run'}`;
}

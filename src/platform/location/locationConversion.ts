import type { LocationObject, LocationPermissionResponse } from 'expo-location';

import type { NativeFix, ServiceType } from '../../../modules/ride-sensors';
import type { LocationPermission, PhoneFix } from '../../core/gnss/ports';
import { KMH_PER_MPS } from '../../core/telemetry/units';

/** A less accurate position comes from cell towers, Wi-Fi or too few satellites. */
const MAX_ACCURACY_M = 100;
/** When updates start, iOS first delivers its cached position, which can be hours old. */
const MAX_IOS_FIX_AGE_MS = 10_000;

/** Returns null for a location that is not a current satellite fix. iOS marks an invalid value as negative. */
export function convertIosLocation({ coords, timestamp }: LocationObject, nowEpochMs: number): PhoneFix | null {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy, speed, heading } = coords;
  if (accuracy !== null && (accuracy < 0 || accuracy > MAX_ACCURACY_M)) return null;
  if (nowEpochMs - timestamp > MAX_IOS_FIX_AGE_MS) return null;
  return {
    epochMs: timestamp,
    latitudeDeg: latitude,
    longitudeDeg: longitude,
    accuracyM: accuracy === 0 ? null : accuracy,
    altitudeM: altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null,
    speedKmh: speed !== null && speed >= 0 ? speed * KMH_PER_MPS : null,
    headingDeg: heading !== null && heading >= 0 ? heading : null,
  };
}

/** Returns null for an inaccurate fix. Omits a monotonic timestamp that is outside the life of this process. */
export function convertAndroidFix(fix: NativeFix, originSinceBootMs: number, nowMs: number): PhoneFix | null {
  const { sinceBootMs, speedMps, altitudeM = null, headingDeg = null, accuracyM = null, ...unchangedValues } = fix;
  if (accuracyM !== null && accuracyM > MAX_ACCURACY_M) return null;
  const monotonicMs = sinceBootMs - originSinceBootMs;
  return {
    ...unchangedValues,
    monotonicMs: monotonicMs >= 0 && monotonicMs <= nowMs ? monotonicMs : undefined,
    altitudeM,
    speedKmh: speedMps === undefined ? null : speedMps * KMH_PER_MPS,
    headingDeg,
    accuracyM,
  };
}

/** From Android 14 a service needs a type whose permission is granted. `health`, for sports, needs no prompt. */
export function selectServiceTypes(grants: { isLocationGranted: boolean; isBluetoothGranted: boolean }): ServiceType[] {
  const types: ServiceType[] = [];
  if (grants.isLocationGranted) types.push('location');
  if (grants.isBluetoothGranted) types.push('connectedDevice');
  return types.length > 0 ? types : ['health'];
}

export function convertLocationPermission(
  { granted, status, android, ios }: LocationPermissionResponse,
  areServicesEnabled: boolean,
): LocationPermission {
  if (`${status}` === 'undetermined') return 'undetermined';
  // iOS reports every app as denied while location is off device-wide.
  if (!areServicesEnabled && (granted || ios !== undefined)) return 'servicesOff';
  if (!granted) return 'denied';
  return android?.accuracy === 'fine' || ios?.accuracy === 'full' ? 'granted' : 'approximate';
}

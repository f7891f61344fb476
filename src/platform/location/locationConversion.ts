import type { LocationObject, LocationObjectCoords, LocationPermissionResponse } from 'expo-location';

import type { LocationPermission, RawFix } from '../../core/gnss/ports';
import { measureDistanceM } from '../../core/telemetry/geodesy';
import { KMH_PER_MPS } from '../../core/telemetry/units';
import type { PhoneOs } from '../phoneOs';

/** A less accurate position comes from cell towers or Wi-Fi, not from satellites. */
const MAX_ACCURACY_M = 100;
/** When updates start, iOS first delivers its cached position, which can be hours old. */
const MAX_IOS_FIX_AGE_MS = 10_000;

type OptionalValues = Pick<RawFix, 'altitudeM' | 'speedKmh' | 'headingDeg'>;

interface FixContext {
  os: PhoneOs;
  nowEpochMs: number;
  previousFix: RawFix | null;
}

/** iOS marks an invalid value with a negative value or accuracy. */
function readIosValues({ altitude, altitudeAccuracy, speed, heading }: LocationObjectCoords): OptionalValues {
  return {
    altitudeM: altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null,
    speedKmh: speed !== null && speed >= 0 ? speed * KMH_PER_MPS : null,
    headingDeg: heading !== null && heading >= 0 ? heading : null,
  };
}

function hasMovedSince(previousFix: RawFix | null, { latitude, longitude, accuracy }: LocationObjectCoords): boolean {
  if (previousFix === null) return false;
  const distanceM = measureDistanceM(previousFix, { latitudeDeg: latitude, longitudeDeg: longitude });
  return distanceM > (accuracy ?? 0) + (previousFix.accuracyM ?? 0);
}

/** expo-location reports a missing value as exactly 0 on Android. For speed, that is also a valid value. */
function readAndroidValues(coords: LocationObjectCoords, previousFix: RawFix | null): OptionalValues {
  const { altitude, altitudeAccuracy, speed, heading } = coords;
  const isSpeedMissing = speed === null || (speed === 0 && hasMovedSince(previousFix, coords));
  return {
    altitudeM: altitude === 0 && !altitudeAccuracy ? null : altitude,
    speedKmh: isSpeedMissing ? null : speed * KMH_PER_MPS,
    headingDeg: heading === 0 ? null : heading,
  };
}

/** Returns null for a location that is not a current satellite fix. */
export function convertLocation(
  { coords, timestamp }: LocationObject,
  { os, nowEpochMs, previousFix }: FixContext,
): RawFix | null {
  const accuracyM = coords.accuracy === 0 ? null : coords.accuracy;
  if (accuracyM !== null && (accuracyM < 0 || accuracyM > MAX_ACCURACY_M)) return null;
  if (os === 'ios' && nowEpochMs - timestamp > MAX_IOS_FIX_AGE_MS) return null;
  return {
    epochMs: timestamp,
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    accuracyM,
    ...(os === 'ios' ? readIosValues(coords) : readAndroidValues(coords, previousFix)),
  };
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

import type { GattCharacteristic } from './ports';

/** The characteristics that carry a serial byte stream. */
export interface SerialProfile {
  serviceUuid: string;
  notifyCharUuid: string;
  /** Null for a device that only transmits. */
  writeCharUuid: string | null;
}

const KNOWN_PROFILES: readonly SerialProfile[] = [
  // OBDLink CX, Veepeak
  { serviceUuid: 'fff0', notifyCharUuid: 'fff1', writeCharUuid: 'fff2' },
  // LELink, HM-10 modules
  { serviceUuid: 'ffe0', notifyCharUuid: 'ffe1', writeCharUuid: 'ffe1' },
  // Vgate's two services
  { serviceUuid: '18f0', notifyCharUuid: '2af0', writeCharUuid: '2af1' },
  {
    serviceUuid: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    notifyCharUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    writeCharUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  // Nordic UART: RaceBox and most NMEA receivers
  {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    notifyCharUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    writeCharUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  },
];

/** The Bluetooth SIG's own services, and the firmware update services of Nordic and Texas Instruments. */
const NON_SERIAL_SERVICE_PATTERN = /^(18[0-9a-e].$|fe59$|00001530-1212-|f000ffc0-)/;
/** Each wrong candidate costs a connection and a protocol timeout. */
const MAX_CANDIDATE_COUNT = 6;

/** Lower case, and four digits for a UUID in the Bluetooth base range. */
export function normalizeUuid(uuid: string): string {
  return uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');
}

export function isKnownSerialService(uuid: string): boolean {
  return KNOWN_PROFILES.some(({ serviceUuid }) => serviceUuid === uuid);
}

export function isSameProfile(first: SerialProfile, second: SerialProfile): boolean {
  return (
    first.serviceUuid === second.serviceUuid &&
    first.notifyCharUuid === second.notifyCharUuid &&
    first.writeCharUuid === second.writeCharUuid
  );
}

function rankProfile(profile: SerialProfile): number {
  const knownIndex = KNOWN_PROFILES.findIndex((knownProfile) => isSameProfile(knownProfile, profile));
  if (knownIndex >= 0) return knownIndex - KNOWN_PROFILES.length;
  return [isKnownSerialService(profile.serviceUuid), profile.writeCharUuid !== null, true].indexOf(true);
}

/** Every way in which a device could carry a serial stream, likeliest first. Only the protocol can confirm one. */
export function listSerialProfiles(characteristics: GattCharacteristic[], isWriteRequired: boolean): SerialProfile[] {
  return characteristics
    .filter(({ serviceUuid, canNotify }) => canNotify && !NON_SERIAL_SERVICE_PATTERN.test(serviceUuid))
    .flatMap(({ serviceUuid, uuid: notifyCharUuid }): SerialProfile[] => {
      const writable = characteristics.filter((other) => other.serviceUuid === serviceUuid && other.writeType !== null);
      if (writable.length === 0 && !isWriteRequired) return [{ serviceUuid, notifyCharUuid, writeCharUuid: null }];
      return writable.map(({ uuid }) => ({ serviceUuid, notifyCharUuid, writeCharUuid: uuid }));
    })
    .sort((first, second) => rankProfile(first) - rankProfile(second))
    .slice(0, MAX_CANDIDATE_COUNT);
}

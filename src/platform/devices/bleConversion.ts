import type { Characteristic, Peripheral } from 'react-native-ble-manager';

import { BleError, type Advertisement, type BluetoothState, type GattCharacteristic } from '../../core/bluetooth/ports';
import { normalizeUuid } from '../../core/bluetooth/serialProfiles';

/** What iOS and Android report when they have no measurement. */
const UNAVAILABLE_RSSI = 127;
const MIN_RSSI_DBM = -100;
/** Insufficient authentication, authorization and encryption, and a bond that the device has deleted. */
const IOS_PAIRING_ERRORS = ['CBATTErrorDomain 5', 'CBATTErrorDomain 8', 'CBATTErrorDomain 15', 'CBErrorDomain 14'];
/** The same ATT errors, and GATT_AUTH_FAIL. */
const ANDROID_PAIRING_ERROR_PATTERN = /status=(5|8|15|137)$/;

const BLUETOOTH_STATES: Partial<Record<string, BluetoothState>> = {
  on: 'on',
  off: 'off',
  turning_on: 'off',
  turning_off: 'off',
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

export function convertBluetoothState(state: string): BluetoothState {
  return BLUETOOTH_STATES[state] ?? 'unknown';
}

/** Returns null for a beacon. */
export function convertAdvertisement({ id, name, rssi, advertising }: Peripheral): Advertisement | null {
  if (advertising.isConnectable === false) return null;
  return {
    id,
    name: advertising.localName?.trim() || name?.trim() || null,
    rssiDbm: rssi === UNAVAILABLE_RSSI ? MIN_RSSI_DBM : rssi,
    serviceUuids: (advertising.serviceUUIDs ?? []).map(normalizeUuid),
  };
}

export function convertCharacteristic({ service, characteristic, properties }: Characteristic): GattCharacteristic {
  const acknowledgedWriteType = properties.Write ? 'withResponse' : null;
  return {
    serviceUuid: normalizeUuid(service),
    uuid: normalizeUuid(characteristic),
    canNotify: Boolean(properties.Notify ?? properties.Indicate),
    writeType: properties.WriteWithoutResponse ? 'withoutResponse' : acknowledgedWriteType,
  };
}

/** The library rejects with a string, or on iOS with an NSError's domain, code and message. */
export function convertBleError(rejection: unknown): BleError {
  const { domain, code, message } = Object(rejection) as { domain?: string; code?: number; message?: string };
  const text = message ?? String(rejection);
  const isPairingError = IOS_PAIRING_ERRORS.includes(`${domain} ${code}`) || ANDROID_PAIRING_ERROR_PATTERN.test(text);
  return new BleError(
    isPairingError ? 'pairingRequired' : 'disconnected',
    domain ? `${text} (${domain} ${code})` : text,
  );
}

import { CodedError } from '../runtime/errors';
import type { Unsubscribe } from '../runtime/subscription';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

/** `unresponsive`: the connection opened, but the device does not implement the expected protocol on it. */
export class BleError extends CodedError<'disconnected' | 'pairingRequired' | 'unresponsive'> {}

export interface DeviceIdentity {
  id: string;
  name: string;
}

/** Every UUID in this port is in the form that `normalizeUuid` returns. */
export interface Advertisement {
  id: string;
  name: string | null;
  rssiDbm: number;
  serviceUuids: string[];
}

export interface GattCharacteristic {
  serviceUuid: string;
  uuid: string;
  canNotify: boolean;
  /** The fastest type that the characteristic supports, or null when it is not writable. */
  writeType: 'withoutResponse' | 'withResponse' | null;
}

/** No method is called from within a call to the port, or after `close`. */
export interface GattListener {
  onConnected: (characteristics: GattCharacteristic[]) => void;
  onSubscribed: () => void;
  onBytes: (bytes: Uint8Array) => void;
  /** A failed operation or a disconnection. The connection must still be closed. */
  onError: (error: BleError) => void;
}

export interface GattConnection {
  subscribe: (characteristic: GattCharacteristic) => void;
  writeBytes: (characteristic: GattCharacteristic, bytes: Uint8Array) => void;
  close: Unsubscribe;
}

/** The phone's Bluetooth Low Energy radio. */
export interface BleCentral {
  /** Reports the current state, possibly asynchronously, and then each change. On iOS the first call can prompt. */
  watchState: (listener: (state: BluetoothState) => void) => Unsubscribe;
  /** The outcome arrives through `watchState`. */
  requestPermission: () => Promise<void>;
  /** Opens the OS settings page where the rider can change the permission. */
  openSystemSettings: () => void;
  /** Requires the state `on`. Reports each device repeatedly. */
  scan: (listener: (advertisement: Advertisement) => void, onError: (error: unknown) => void) => Unsubscribe;
  /** Requires the state `on`. Can stay pending indefinitely. */
  connect: (deviceId: string, listener: GattListener) => GattConnection;
}

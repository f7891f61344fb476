import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  BleError,
  type BleCentral,
  type BluetoothState,
  type DeviceIdentity,
  type GattCharacteristic,
  type GattConnection,
  type GattListener,
} from '../../src/core/bluetooth/ports';
import type { ProtocolSession } from '../../src/core/bluetooth/serialConnection';
import type { SerialProfile } from '../../src/core/bluetooth/serialProfiles';
import { setRepeatingTimer, type Clock } from '../../src/core/runtime/clock';
import type { ReadonlyStore } from '../../src/core/runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../../src/core/runtime/subscription';

const GATT_OPERATION_MS = 30;
const ADVERTISING_INTERVAL_MS = 500;

/** The peripheral's end of a connection. */
export interface PeripheralLink {
  sendBytes: (bytes: Uint8Array) => void;
  disconnect: (error: BleError) => void;
}

export interface SimulatedPeripheral extends DeviceIdentity {
  rssiDbm: number;
  profile: SerialProfile;
  /** Characteristics that carry no serial data. */
  otherCharacteristics?: GattCharacteristic[];
  maxNotificationBytes: number;
  powerStore: ReadonlyStore<boolean>;
  /** Called when the phone subscribes. The session must not use `link` from within this call or `pushBytes`. */
  openSession: (link: PeripheralLink) => ProtocolSession;
}

export interface FakeBle {
  port: BleCentral;
  stateStore: StoreApi<BluetoothState>;
  /** State watchers, scans and connections that are still open. */
  getOpenResourceCount: () => number;
}

function listCharacteristics({ profile, otherCharacteristics = [] }: SimulatedPeripheral): GattCharacteristic[] {
  const { serviceUuid, notifyCharUuid, writeCharUuid } = profile;
  const serialCharacteristics = [...new Set([notifyCharUuid, writeCharUuid ?? notifyCharUuid])].map(
    (uuid): GattCharacteristic => ({
      serviceUuid,
      uuid,
      canNotify: uuid === notifyCharUuid,
      writeType: uuid === writeCharUuid ? 'withoutResponse' : null,
    }),
  );
  return [...otherCharacteristics, ...serialCharacteristics];
}

function connectPeripheral(
  clock: Clock,
  peripheral: SimulatedPeripheral | undefined,
  listener: GattListener,
): GattConnection {
  const subscriptions: Unsubscribe[] = [];
  let session: ProtocolSession | undefined;
  const reportPowerOff = (): void =>
    listener.onError(new BleError('disconnected', 'The device is off or out of range'));

  function scheduleOperation(runOperation: (poweredPeripheral: SimulatedPeripheral) => void): void {
    const handleTimer = (): void => (peripheral?.powerStore.getState() ? runOperation(peripheral) : reportPowerOff());
    subscriptions.push(clock.setTimer(handleTimer, GATT_OPERATION_MS));
  }

  function sendNotifications(bytes: Uint8Array, maxByteCount: number): void {
    for (let offset = 0; offset < bytes.length && session !== undefined; offset += maxByteCount) {
      listener.onBytes(bytes.length <= maxByteCount ? bytes : bytes.subarray(offset, offset + maxByteCount));
    }
  }

  scheduleOperation((poweredPeripheral) => {
    subscriptions.push(poweredPeripheral.powerStore.subscribe(reportPowerOff));
    listener.onConnected(listCharacteristics(poweredPeripheral));
  });
  return {
    subscribe: ({ uuid }) =>
      scheduleOperation(({ profile, openSession, maxNotificationBytes }) => {
        const sendBytes = (bytes: Uint8Array): void => sendNotifications(bytes, maxNotificationBytes);
        if (uuid === profile.notifyCharUuid) session = openSession({ sendBytes, disconnect: listener.onError });
        listener.onSubscribed();
      }),
    writeBytes({ uuid }, bytes) {
      if (uuid === peripheral?.profile.writeCharUuid) session?.pushBytes(bytes);
    },
    close() {
      combineSubscriptions(...subscriptions.splice(0))();
      session?.stop();
      session = undefined;
    },
  };
}

/** The phone's radio, with `peripherals` in range. They advertise in the order given. */
export function createFakeBle(clock: Clock, peripherals: SimulatedPeripheral[]): FakeBle {
  const stateStore = createStore<BluetoothState>(() => 'on');
  const openResources = new Set<Unsubscribe>();

  function trackResource(release: Unsubscribe): Unsubscribe {
    openResources.add(release);
    return () => openResources.delete(release) && release();
  }

  const port: BleCentral = {
    watchState(listener) {
      listener(stateStore.getState());
      return trackResource(stateStore.subscribe(listener));
    },
    requestPermission: () => Promise.resolve(),
    openSystemSettings: () => stateStore.setState('on'),
    scan(listener) {
      function advertisePeripherals(): void {
        for (const { id, name, rssiDbm, profile, powerStore } of peripherals) {
          if (powerStore.getState()) listener({ id, name, rssiDbm, serviceUuids: [profile.serviceUuid] });
        }
      }
      advertisePeripherals();
      return trackResource(setRepeatingTimer(clock, advertisePeripherals, ADVERTISING_INTERVAL_MS));
    },
    connect(deviceId, listener) {
      const peripheral = peripherals.find(({ id }) => id === deviceId);
      const connection = connectPeripheral(clock, peripheral, listener);
      return { ...connection, close: trackResource(connection.close) };
    },
  };
  return { port, stateStore, getOpenResourceCount: () => openResources.size };
}

import BleManager, { ConnectionPriority } from 'react-native-ble-manager';

import type { GattConnection, GattListener } from '../../core/bluetooth/ports';
import { normalizeUuid } from '../../core/bluetooth/serialProfiles';
import { ignoreRejection } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { convertBleError, convertCharacteristic } from './bleConversion';

/** Fills one link-layer packet, and holds a whole RaceBox frame. iOS negotiates the MTU automatically. */
const ANDROID_MTU_BYTES = 247;

export function openGattConnection(os: PhoneOs, deviceId: string, listener: GattListener): GattConnection {
  const subscriptions: { remove: () => void }[] = [];
  let isOpen = true;

  function reportError(rejection: unknown): void {
    if (isOpen) listener.onError(convertBleError(rejection));
  }

  async function connectDevice(): Promise<void> {
    // On Android, a scan that starts just after `connect` discards the peripheral, and its connection could never be
    // closed. Both start when Bluetooth turns on, so the scan is started first.
    await Promise.resolve();
    if (isOpen) await BleManager.connect(deviceId);
    if (!isOpen) return;
    // An earlier disconnection event would belong to the previous connection.
    subscriptions.push(
      BleManager.onDisconnectPeripheral((event) => {
        if (event.peripheral === deviceId) reportError({ ...event, message: 'The device disconnected' });
      }),
    );
    const { characteristics = [] } = await BleManager.retrieveServices(deviceId);
    if (os === 'android') {
      // A device can refuse either request, and then works at a lower rate.
      await Promise.allSettled([
        BleManager.requestMTU(deviceId, ANDROID_MTU_BYTES),
        BleManager.requestConnectionPriority(deviceId, ConnectionPriority.high),
      ]);
    }
    if (isOpen) listener.onConnected(characteristics.map(convertCharacteristic));
  }

  connectDevice().catch(reportError);
  return {
    subscribe({ serviceUuid, uuid }) {
      subscriptions.push(
        BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
          if (isOpen && peripheral === deviceId && normalizeUuid(characteristic) === uuid) {
            listener.onBytes(new Uint8Array(value));
          }
        }),
        // On iOS, only this event carries the code of a refused subscription. It precedes the rejection.
        BleManager.onDidUpdateNotificationStateFor((event) => {
          if (event.peripheral === deviceId && event.domain) reportError({ ...event, message: 'Subscribing failed' });
        }),
      );
      BleManager.startNotification(deviceId, serviceUuid, uuid)
        .then(() => isOpen && listener.onSubscribed())
        .catch(reportError);
    },
    writeBytes({ serviceUuid, uuid, writeType }, bytes) {
      const methodName = writeType === 'withResponse' ? 'write' : 'writeWithoutResponse';
      BleManager[methodName](deviceId, serviceUuid, uuid, Array.from(bytes)).catch(reportError);
    },
    close() {
      isOpen = false;
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      // This also cancels a pending connection.
      ignoreRejection(BleManager.disconnect(deviceId));
    },
  };
}

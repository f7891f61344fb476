import { AppState, Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import BleManager, { BleScanMode } from 'react-native-ble-manager';

import type { BleCentral, BluetoothState } from '../../core/bluetooth/ports';
import { combineSubscriptions, createEmitter } from '../../core/runtime/subscription';
import { combineNativeSubscriptions, ignoreRejection } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { convertAdvertisement, convertBluetoothState } from './bleConversion';
import { openGattConnection } from './gattConnection';

const ANDROID_12_API_LEVEL = 31;

/** iOS has none to request: it prompts when the manager starts, and reports a refusal as a state. */
function listRuntimePermissions(os: PhoneOs): Permission[] {
  if (os === 'ios') return [];
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

const scan: BleCentral['scan'] = (listener, onError) => {
  const unsubscribe = combineNativeSubscriptions(
    BleManager.onDiscoverPeripheral((peripheral) => {
      const advertisement = convertAdvertisement(peripheral);
      if (advertisement !== null) listener(advertisement);
    }),
    BleManager.onStopScan(({ status }) => {
      if (status) onError(new Error(`The scan stopped with status=${status}`));
    }),
  );
  BleManager.scan({ allowDuplicates: true, scanMode: BleScanMode.LowLatency }).catch(onError);
  return combineSubscriptions(unsubscribe, () => ignoreRejection(BleManager.stopScan()));
};

export function createBleCentral(os: PhoneOs): BleCentral {
  const permissions = listRuntimePermissions(os);
  const states = createEmitter<BluetoothState>();
  let managerStart: Promise<void> | undefined;
  let isPermitted = false;
  let isRequestingPermission = false;

  async function readState(): Promise<BluetoothState> {
    const grants = await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)));
    isPermitted = grants.every(Boolean);
    if (!isPermitted) return isRequestingPermission ? 'unknown' : 'denied';
    // Each call of `start` would create another CBCentralManager. It rejects on a phone without Bluetooth.
    await (managerStart ??= BleManager.start({ showAlert: false }));
    return convertBluetoothState(await BleManager.checkState());
  }

  async function refreshState(): Promise<void> {
    states.emit(await readState().catch(() => 'unsupported' as const));
  }

  return {
    watchState(listener) {
      void refreshState();
      return combineSubscriptions(
        states.subscribe(listener),
        combineNativeSubscriptions(
          BleManager.onDidUpdateState(({ state }) => {
            if (isPermitted) listener(convertBluetoothState(state));
          }),
          // Android sends no event when the rider grants the permission in the settings app.
          AppState.addEventListener('change', (status) => {
            if (status === 'active') void refreshState();
          }),
        ),
      );
    },
    async requestPermission() {
      isRequestingPermission = true;
      try {
        if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
      } finally {
        isRequestingPermission = false;
      }
      await refreshState();
    },
    openSystemSettings: () => ignoreRejection(Linking.openSettings()),
    scan,
    connect: (deviceId, listener) => openGattConnection(os, deviceId, listener),
  };
}

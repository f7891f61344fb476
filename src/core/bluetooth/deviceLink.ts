import { createStore } from 'zustand/vanilla';

import { runIsolated, type Logger } from '../runtime/logger';
import { subscribeWhile, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import type { BackgroundClock } from './backgroundClock';
import type { Bluetooth } from './bluetooth';
import type { DeviceUsage } from './deviceUsage';
import type { BleCentral, BleError, DeviceIdentity } from './ports';
import { maintainConnection, type SerialProtocol } from './reconnection';
import type { DeviceKind, DeviceRepository, SavedDevice } from './savedDevices';
import type { SerialProfile } from './serialProfiles';

/** `lost` follows `connected`. `notFound` and `unresponsive` describe a device that has not connected yet. */
export type LinkStatus = 'none' | 'connecting' | 'connected' | 'lost' | 'notFound' | 'unresponsive' | 'pairingRequired';

interface LinkState {
  /** Null exactly when `status` is `none`. */
  device: DeviceIdentity | null;
  status: LinkStatus;
  isSaved: boolean;
}

/** Keeps one device connected. A device is saved once it has answered, and then reconnects at launch. */
export interface DeviceLink {
  store: ReadonlyStore<LinkState>;
  /** Replaces the current device, or tries it again. */
  connectDevice: (device: DeviceIdentity) => void;
  /** Returns to the saved device, or to none. */
  restoreSavedDevice: () => void;
  /** Throws when the change cannot be saved. */
  forgetDevice: () => void;
  dispose: Unsubscribe;
}

export interface DeviceLinkDependencies {
  bleCentral: BleCentral;
  bluetooth: Bluetooth;
  clock: BackgroundClock;
  deviceRepository: DeviceRepository;
  usageStore: ReadonlyStore<DeviceUsage>;
  logger: Logger;
}

interface DeviceRole {
  kind: DeviceKind;
  protocol: SerialProtocol;
  readSavedDevice: () => SavedDevice | null;
  writeSavedDevice: (device: SavedDevice | null) => void;
}

function selectFailureStatus({ code }: BleError, previousStatus: LinkStatus): LinkStatus {
  if (code === 'pairingRequired') return code;
  if (previousStatus === 'connected' || previousStatus === 'lost') return 'lost';
  return code === 'unresponsive' ? code : 'notFound';
}

export function createDeviceLink(dependencies: DeviceLinkDependencies, role: DeviceRole): DeviceLink {
  const { bleCentral, bluetooth, clock, usageStore, logger } = dependencies;
  const store = createStore<LinkState>(() => ({ device: null, status: 'none', isSaved: false }));
  let savedDevice: SavedDevice | null = null;
  let confirmedProfile: SerialProfile | null = null;
  let releaseDevice: Unsubscribe | undefined;

  function handleConfirmation(
    device: DeviceIdentity,
    { serviceUuid, notifyCharUuid, writeCharUuid }: SerialProfile,
  ): void {
    confirmedProfile = { serviceUuid, notifyCharUuid, writeCharUuid };
    const record = { ...device, ...confirmedProfile, lastConnectedAt: new Date(clock.getEpochMs()).toISOString() };
    logger.info(`The ${role.kind} device connected on service ${serviceUuid}`);
    runIsolated(logger, `Saving the ${role.kind} device`, () => {
      role.writeSavedDevice(record);
      savedDevice = record;
    });
    store.setState({ status: 'connected', isSaved: savedDevice?.id === device.id });
  }

  function handleFailure(error: BleError): void {
    const previousStatus = store.getState().status;
    const status = selectFailureStatus(error, previousStatus);
    if (status === previousStatus) return;
    logger.warn(`The ${role.kind} device has status=${status}`, error);
    store.setState({ status });
  }

  function handleSuspension(): void {
    if (store.getState().status !== 'connected') return;
    store.setState({ status: bluetooth.stateStore.getState() === 'on' ? 'connecting' : 'lost' });
  }

  function connectWhileOn(device: DeviceIdentity): Unsubscribe {
    return bluetooth.subscribeWhileOn(() =>
      combineSubscriptions(
        maintainConnection({
          bleCentral,
          clock,
          protocol: role.protocol,
          deviceId: device.id,
          getConfirmedProfile: () => confirmedProfile,
          onConfirmed: (profile) => handleConfirmation(device, profile),
          onFailure: handleFailure,
        }),
        handleSuspension,
      ),
    );
  }

  function disconnectDevice(): void {
    releaseDevice?.();
    releaseDevice = undefined;
    store.setState(store.getInitialState());
  }

  function connectDevice({ id, name }: DeviceIdentity): void {
    const { device: currentDevice, status } = store.getState();
    if (currentDevice?.id === id && (status === 'connected' || status === 'connecting')) return;
    disconnectDevice();
    const device = { id, name };
    const isSaved = savedDevice?.id === id;
    confirmedProfile = isSaved ? savedDevice : null;
    store.setState({ device, status: 'connecting', isSaved });
    releaseDevice = subscribeWhile(
      usageStore,
      ({ isIdle }) => !isIdle,
      () => connectWhileOn(device),
    );
  }

  function restoreSavedDevice(): void {
    savedDevice = null;
    runIsolated(logger, `Reading the saved ${role.kind} device`, () => {
      savedDevice = role.readSavedDevice();
    });
    if (savedDevice === null) disconnectDevice();
    else connectDevice(savedDevice);
  }

  restoreSavedDevice();
  return {
    store,
    connectDevice,
    restoreSavedDevice,
    forgetDevice() {
      role.writeSavedDevice(null);
      restoreSavedDevice();
    },
    dispose: disconnectDevice,
  };
}

import { createStore } from 'zustand/vanilla';

import { setRepeatingTimer, type Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';
import type { ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import type { Bluetooth } from './bluetooth';
import type { Advertisement, BleCentral, DeviceIdentity } from './ports';
import type { DeviceKind } from './savedDevices';
import { isKnownSerialService } from './serialProfiles';

const REFRESH_INTERVAL_MS = 1000;
const MAX_ADVERTISEMENT_AGE_MS = 10_000;
const UNNAMED_DEVICE_NAME = 'Unnamed device';
const OBD_NAME_PATTERN = /obd|elm.?327|v-?link|vgate|\bicar|veepeak|viecar|lelink|konnwei|carista|wican/i;
const GNSS_NAME_PATTERN = /racebox|gps|gnss|nmea/i;

export interface NearbyDevice extends DeviceIdentity {
  rssiDbm: number;
  /** Null when the name matches no pattern. A service does not identify the kind: printers use the adapters' UUIDs. */
  kind: DeviceKind | null;
  hasSerialService: boolean;
  lastSeenMs: number;
}

interface ScanState {
  /** Likely adapters first. Equally likely devices stay in order of discovery, so a signal change moves no row. */
  devices: NearbyDevice[];
  hasFailed: boolean;
}

export interface DeviceScanner {
  store: ReadonlyStore<ScanState>;
  /** Scans whenever Bluetooth is on. */
  startScan: () => Unsubscribe;
}

interface DeviceScannerDependencies {
  bleCentral: BleCentral;
  bluetooth: Bluetooth;
  clock: Clock;
  logger: Logger;
}

function inferDeviceKind(name: string): DeviceKind | null {
  if (OBD_NAME_PATTERN.test(name)) return 'obd';
  return GNSS_NAME_PATTERN.test(name) ? 'gnss' : null;
}

function rankDevice({ kind, hasSerialService }: NearbyDevice): number {
  return [kind === 'obd', kind === 'gnss', hasSerialService, true].indexOf(true);
}

export function createDeviceScanner({
  bleCentral,
  bluetooth,
  clock,
  logger,
}: DeviceScannerDependencies): DeviceScanner {
  const store = createStore<ScanState>(() => ({ devices: [], hasFailed: false }));
  const devicesById = new Map<string, NearbyDevice>();

  function publishDevices(): void {
    devicesById.forEach(({ id, lastSeenMs }) => {
      if (clock.getMonotonicMs() - lastSeenMs > MAX_ADVERTISEMENT_AGE_MS) devicesById.delete(id);
    });
    store.setState({
      devices: [...devicesById.values()].sort((first, second) => rankDevice(first) - rankDevice(second)),
    });
  }

  function handleAdvertisement({ id, name: advertisedName, rssiDbm, serviceUuids }: Advertisement): void {
    // The name and the services can arrive in separate packets.
    const previous = devicesById.get(id);
    const hasSerialService = previous?.hasSerialService === true || serviceUuids.some(isKnownSerialService);
    const name = advertisedName ?? previous?.name ?? (hasSerialService ? UNNAMED_DEVICE_NAME : null);
    if (name === null) return;
    const lastSeenMs = clock.getMonotonicMs();
    devicesById.set(id, { id, name, rssiDbm, kind: inferDeviceKind(name), hasSerialService, lastSeenMs });
    if (previous === undefined) publishDevices();
  }

  function handleError(error: unknown): void {
    logger.error('Bluetooth scan failed', error);
    store.setState({ hasFailed: true });
  }

  function clearResults(): void {
    devicesById.clear();
    store.setState(store.getInitialState());
  }

  return {
    store,
    startScan: () =>
      bluetooth.subscribeWhileOn(() =>
        combineSubscriptions(
          bleCentral.scan(handleAdvertisement, handleError),
          setRepeatingTimer(clock, publishDevices, REFRESH_INTERVAL_MS),
          clearResults,
        ),
      ),
  };
}

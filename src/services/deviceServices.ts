import { createBackgroundClock } from '../core/bluetooth/backgroundClock';
import { createBluetooth, type Bluetooth } from '../core/bluetooth/bluetooth';
import type { DeviceLink } from '../core/bluetooth/deviceLink';
import { createDeviceScanner, type DeviceScanner } from '../core/bluetooth/deviceScanner';
import { watchDeviceUsage } from '../core/bluetooth/deviceUsage';
import type { BleCentral } from '../core/bluetooth/ports';
import { createExternalReceiver } from '../core/gnss/externalReceiver';
import { createObdAdapter, type ObdAdapter } from '../core/obd/obdAdapter';
import { createDeviceRepository } from '../storage/deviceRepository';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface DevicePorts {
  bleCentral: BleCentral;
}

export interface DeviceServices {
  bluetooth: Bluetooth;
  deviceScanner: DeviceScanner;
  obdAdapter: ObdAdapter;
  externalReceiver: DeviceLink;
}

type Dependencies = Pick<
  SharedServices,
  | 'lifecycle'
  | 'logger'
  | 'sampler'
  | 'fixFeed'
  | 'vehicles'
  | 'recorder'
  | 'sensorReferences'
  | 'sessionModeReferences'
  | 'clock'
  | 'addDisposers'
>;

export function createDeviceServices(
  { bleCentral, database }: BasePorts & DevicePorts,
  services: Dependencies,
): DeviceServices {
  const { lifecycle, logger, sampler, fixFeed, vehicles, recorder, sensorReferences, sessionModeReferences } = services;
  const clock = createBackgroundClock(services.clock, logger);
  const bluetooth = createBluetooth(bleCentral);
  const usage = watchDeviceUsage({ clock, lifecycle, sensorReferences, sessionModeReferences });
  const deviceRepository = createDeviceRepository(database);
  const linkDependencies = { clock, logger, bleCentral, bluetooth, deviceRepository, usageStore: usage.store };
  const obdAdapter = createObdAdapter({ ...linkDependencies, sampler, vehicles, recorder });
  const externalReceiver = createExternalReceiver({ ...linkDependencies, fixFeed });
  const deviceScanner = createDeviceScanner({ bleCentral, bluetooth, clock, logger });
  services.addDisposers(
    sampler.displayStore.subscribe(clock.fireOverdueTimers),
    usage.dispose,
    obdAdapter.dispose,
    externalReceiver.dispose,
  );
  return { bluetooth, deviceScanner, obdAdapter, externalReceiver };
}

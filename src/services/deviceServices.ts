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

export function createDeviceServices(
  { bleCentral, database }: BasePorts & DevicePorts,
  services: SharedServices,
): DeviceServices {
  const clock = createBackgroundClock(services.clock, services.logger);
  const bluetooth = createBluetooth(bleCentral);
  const usage = watchDeviceUsage({ ...services, clock });
  const deviceRepository = createDeviceRepository(database);
  const dependencies = { ...services, clock, bleCentral, bluetooth, deviceRepository, usageStore: usage.store };
  const obdAdapter = createObdAdapter(dependencies);
  const externalReceiver = createExternalReceiver(dependencies);
  services.addDisposers(
    services.sampler.displayStore.subscribe(clock.fireOverdueTimers),
    usage.dispose,
    obdAdapter.dispose,
    externalReceiver.dispose,
  );
  return { bluetooth, deviceScanner: createDeviceScanner(dependencies), obdAdapter, externalReceiver };
}

import { createDeviceLink, type DeviceLink, type DeviceLinkDependencies } from '../bluetooth/deviceLink';
import type { SavedDevice } from '../bluetooth/savedDevices';
import type { Recorder } from '../recording/recorder';
import { combineSubscriptions } from '../runtime/subscription';
import type { Sampler } from '../telemetry/sampler';
import { selectActiveVehicle, type Vehicles } from '../vehicles/vehicles';
import { startElm327Client } from './elm327Client';
import { createEngineChannels, type EngineChannels } from './engineChannels';

/** The link to the active vehicle's adapter. */
export interface ObdAdapter extends DeviceLink {
  /** Meaningful while the link's status is `connected`. */
  engineStore: EngineChannels['store'];
  getRateHz: EngineChannels['getRateHz'];
}

interface ObdAdapterDependencies extends DeviceLinkDependencies {
  sampler: Sampler;
  vehicles: Vehicles;
  recorder: Recorder;
}

export function createObdAdapter(dependencies: ObdAdapterDependencies): ObdAdapter {
  const { deviceRepository, vehicles, recorder } = dependencies;
  const engineChannels = createEngineChannels(dependencies.sampler);

  function readSavedDevice(): SavedDevice | null {
    const { obdAdapterId } = vehicles.getActiveVehicle();
    return deviceRepository.listDevices('obd').find(({ id }) => id === obdAdapterId) ?? null;
  }

  function writeSavedDevice(device: SavedDevice | null): void {
    if (device !== null) deviceRepository.saveDevice('obd', device);
    const vehicle = vehicles.getActiveVehicle();
    const obdAdapterId = device?.id ?? null;
    if (vehicle.obdAdapterId !== obdAdapterId) vehicles.updateVehicle(vehicle.id, { obdAdapterId });
    const usedIds = vehicles.store.getState().vehicles.flatMap((other) => other.obdAdapterId ?? []);
    deviceRepository.deleteDevicesExcept('obd', usedIds);
  }

  const link = createDeviceLink(dependencies, {
    kind: 'obd',
    protocol: {
      isWriteRequired: true,
      start: (serialPort) => startElm327Client(serialPort, { ...dependencies, engineChannels }),
    },
    readSavedDevice,
    writeSavedDevice,
  });

  const unsubscribeFromVehicles = vehicles.store.subscribe((settings, previousSettings) => {
    if (selectActiveVehicle(settings).id !== selectActiveVehicle(previousSettings).id) link.restoreSavedDevice();
  });

  recorder.addHook(({ updateDocument }) => {
    function saveAdapterId(): void {
      const { device, status } = link.store.getState();
      if (device !== null && status === 'connected') updateDocument({ obdAdapterId: device.id });
    }
    saveAdapterId();
    return link.store.subscribe(saveAdapterId);
  });

  return {
    ...link,
    engineStore: engineChannels.store,
    getRateHz: engineChannels.getRateHz,
    dispose: combineSubscriptions(unsubscribeFromVehicles, link.dispose),
  };
}

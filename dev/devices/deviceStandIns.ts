import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../../src/core/runtime/subscription';
import type { DevicePorts, DeviceServices } from '../../src/services/deviceServices';
import type { SimulatedWorld } from '../simulator/world';
import { CLONE_ADAPTER, FAST_ADAPTER, FIXED_ADAPTER } from './adapterModels';
import { createBleStandIn, type BleStandIn, type SimulatedPeripheral } from './bleStandIn';
import { createAdapterPeripheral, type DiagnosticConnector } from './elm327StandIn';
import { createReceiverPeripheral, NMEA_RECEIVER, RACEBOX_RECEIVER } from './receiverStandIn';

export interface DeviceStandIns {
  ports: DevicePorts;
  ble: BleStandIn;
  /** The devices in range. One that is added is in range too. */
  peripherals: SimulatedPeripheral[];
  connector: DiagnosticConnector;
  adapterPower: StoreApi<boolean>;
  ignition: StoreApi<boolean>;
  receiverPower: StoreApi<boolean>;
  crankEngine: () => void;
}

export function createDeviceStandIns(world: SimulatedWorld): DeviceStandIns {
  const adapterPower = createStore<boolean>(() => true);
  const ignition = createStore<boolean>(() => true);
  const receiverPower = createStore<boolean>(() => true);
  const cranks = createEmitter();
  const connector = {
    powerStore: adapterPower,
    ignitionStore: ignition,
    onCrank: cranks.subscribe,
    getEngineState: world.player.getEngineState,
  };
  const peripherals = [
    ...[FIXED_ADAPTER, FAST_ADAPTER, CLONE_ADAPTER].map((model) =>
      createAdapterPeripheral(world.clock, model, connector),
    ),
    ...[RACEBOX_RECEIVER, NMEA_RECEIVER].map((model) => createReceiverPeripheral(world, model, receiverPower)),
  ];
  const ble = createBleStandIn(world.clock, peripherals);
  return {
    ports: { bleCentral: ble.port },
    ble,
    peripherals,
    connector,
    adapterPower,
    ignition,
    receiverPower,
    crankEngine: () => cranks.emit(),
  };
}

/** Values arrive about 1.3 s later. */
export function connectFastAdapter({ obdAdapter }: DeviceServices): void {
  obdAdapter.connectDevice(FAST_ADAPTER);
}

/** Fixes arrive at 25 Hz, about 0.2 s later. */
export function connectGpsReceiver({ externalReceiver }: DeviceServices): void {
  externalReceiver.connectDevice(RACEBOX_RECEIVER);
}

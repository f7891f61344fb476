import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../../src/core/runtime/subscription';
import type { DevicePorts, DeviceServices } from '../../src/services/deviceServices';
import type { SimulationContext } from '../simulator/simulationContext';
import { CLONE_ADAPTER, FAST_ADAPTER, FIXED_ADAPTER } from './adapterModels';
import { createFakeBle, type FakeBle, type SimulatedPeripheral } from './fakeBle';
import { createAdapterPeripheral, type DiagnosticConnector } from './fakeElm327';
import { createReceiverPeripheral, NMEA_RECEIVER, RACEBOX_RECEIVER } from './fakeReceiver';

export interface DeviceFakes {
  ports: DevicePorts;
  ble: FakeBle;
  /** The devices in range. One that is added is in range too. */
  peripherals: SimulatedPeripheral[];
  connector: DiagnosticConnector;
  adapterPower: StoreApi<boolean>;
  ignition: StoreApi<boolean>;
  receiverPower: StoreApi<boolean>;
  crankEngine: () => void;
}

export function createDeviceFakes(context: SimulationContext): DeviceFakes {
  const adapterPower = createStore<boolean>(() => true);
  const ignition = createStore<boolean>(() => true);
  const receiverPower = createStore<boolean>(() => true);
  const cranks = createEmitter();
  const connector = {
    powerStore: adapterPower,
    ignitionStore: ignition,
    onCrank: cranks.subscribe,
    getEngineState: context.player.getEngineState,
  };
  const peripherals = [
    ...[FIXED_ADAPTER, FAST_ADAPTER, CLONE_ADAPTER].map((model) =>
      createAdapterPeripheral(context.clock, model, connector),
    ),
    ...[RACEBOX_RECEIVER, NMEA_RECEIVER].map((model) => createReceiverPeripheral(context, model, receiverPower)),
  ];
  const ble = createFakeBle(context.clock, peripherals);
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

import type { Platform, Services } from '../../src/services/createServices';
import type { SqlDatabase } from '../../src/storage/sqlDatabase';
import { createBroadcastFakes, type BroadcastFakes } from '../broadcast/broadcastFakes';
import { createDeviceFakes, type DeviceFakes } from '../devices/deviceFakes';
import { createExchangeFakes, type ExchangeFakes } from '../exchange/exchangeFakes';
import { createFakeMotion, type FakeMotion } from '../lean/fakeMotion';
import { createTimingFakes, type TimingFakes } from '../timing/timingFakes';
import { createSimulationContext, type SimulationContext, type SimulationOptions } from './simulationContext';

/** A fake for every port, with its controls. It runs in Node and in the browser. */
export interface Simulator extends SimulationContext {
  platform: Platform;
  motion: FakeMotion;
  devices: DeviceFakes;
  timing: TimingFakes;
  broadcast: BroadcastFakes;
  exchange: ExchangeFakes;
}

/** The app's own services, running on a simulator. */
export interface SimulatedApp {
  services: Services;
  simulator: Simulator;
}

/** Hermes has no `crypto`. */
function createRandomId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

export function createSimulator(options: SimulationOptions & { database: SqlDatabase }): Simulator {
  const context = createSimulationContext(options);
  const motion = createFakeMotion(context);
  const devices = createDeviceFakes(context);
  const timing = createTimingFakes();
  const broadcast = createBroadcastFakes(context);
  const exchange = createExchangeFakes();
  const platform: Platform = {
    clock: context.clock,
    createId: createRandomId,
    deviceDescription: 'Simulated phone',
    database: options.database,
    fileStore: context.storage.fileStore,
    location: context.location.port,
    motion: motion.port,
    ...context.phone.ports,
    ...devices.ports,
    ...timing.ports,
    ...broadcast.ports,
    ...exchange.ports,
  };
  return { ...context, platform, motion, devices, timing, broadcast, exchange };
}

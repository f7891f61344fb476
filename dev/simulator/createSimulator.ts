import type { Platform, Services } from '../../src/services/createServices';
import type { SqlDatabase } from '../../src/storage/sqlDatabase';
import { createBroadcastStandIns, type BroadcastStandIns } from '../broadcast/broadcastStandIns';
import { createDeviceStandIns, type DeviceStandIns } from '../devices/deviceStandIns';
import { createExchangeStandIns, type ExchangeStandIns } from '../exchange/exchangeStandIns';
import { createMotionStandIn, type MotionStandIn } from '../lean/motionStandIn';
import { createTimingStandIns, type TimingStandIns } from '../timing/timingStandIns';
import { createWorld, type SimulatedWorld, type WorldOptions } from './world';

/** A stand-in for every port, with its controls. It runs in Node and in the browser. */
export interface Simulator extends SimulatedWorld {
  platform: Platform;
  motion: MotionStandIn;
  devices: DeviceStandIns;
  timing: TimingStandIns;
  broadcast: BroadcastStandIns;
  exchange: ExchangeStandIns;
}

/** The app's own services, running on a simulator. */
export interface SimulatedApp {
  services: Services;
  simulator: Simulator;
}

export function createSimulator(options: WorldOptions & { database: SqlDatabase }): Simulator {
  const world = createWorld(options);
  const motion = createMotionStandIn(world);
  const devices = createDeviceStandIns(world);
  const timing = createTimingStandIns();
  const broadcast = createBroadcastStandIns(world);
  const exchange = createExchangeStandIns();
  const platform: Platform = {
    clock: world.clock,
    database: options.database,
    fileStore: world.storage.fileStore,
    location: world.location.port,
    motion: motion.port,
    ...world.phone.ports,
    ...devices.ports,
    ...timing.ports,
    ...broadcast.ports,
    ...exchange.ports,
  };
  return { ...world, platform, motion, devices, timing, broadcast, exchange };
}

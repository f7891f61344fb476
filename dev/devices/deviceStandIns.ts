import type { DevicePorts } from '../../src/services/deviceServices';
import type { SimulatedWorld } from '../simulator/world';

export interface DeviceStandIns {
  ports: DevicePorts;
}

export function createDeviceStandIns(_world: SimulatedWorld): DeviceStandIns {
  return { ports: {} };
}

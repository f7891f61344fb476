import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface DevicePorts {}

export interface DeviceServices {}

export function createDeviceServices(_ports: BasePorts & DevicePorts, _services: SharedServices): DeviceServices {
  return {};
}

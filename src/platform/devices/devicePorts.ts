import type { DevicePorts } from '../../services/deviceServices';

export function createDevicePorts(): DevicePorts {
  return {};
}

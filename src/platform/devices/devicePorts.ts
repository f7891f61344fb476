import type { DevicePorts } from '../../services/deviceServices';
import type { PhoneOs } from '../phoneOs';
import { createBleCentral } from './bleCentral';

export function createDevicePorts(os: PhoneOs): DevicePorts {
  return { bleCentral: createBleCentral(os) };
}

import { Platform } from 'react-native';

import type { DevicePorts } from '../../services/deviceServices';
import { createBleCentral } from './bleCentral';

export function createDevicePorts(): DevicePorts {
  return { bleCentral: createBleCentral(Platform.OS === 'ios' ? 'ios' : 'android') };
}

import type { DeviceIdentity } from './ports';
import type { SerialProfile } from './serialProfiles';

export type DeviceKind = 'obd' | 'gnss';

export interface SavedDevice extends DeviceIdentity, SerialProfile {
  /** ISO 8601. */
  lastConnectedAt: string;
}

export interface DeviceRepository {
  /** The most recently connected first. */
  listDevices: (kind: DeviceKind) => SavedDevice[];
  saveDevice: (kind: DeviceKind, device: SavedDevice) => void;
  deleteDevicesExcept: (kind: DeviceKind, keptIds: string[]) => void;
}

import type { CapturePermissions, OverlayRasterizer, SecureStorage, StreamPublisher } from '../core/broadcast/ports';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface BroadcastPorts {
  streamPublisher?: StreamPublisher;
  secureStorage?: SecureStorage;
  capturePermissions?: CapturePermissions;
  loadOverlayRasterizer?: () => Promise<OverlayRasterizer>;
}

export interface BroadcastServices {}

export function createBroadcastServices(
  _ports: BasePorts & BroadcastPorts,
  _services: SharedServices,
): BroadcastServices {
  return {};
}

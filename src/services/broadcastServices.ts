import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface BroadcastPorts {}

export interface BroadcastServices {}

export function createBroadcastServices(
  _ports: BasePorts & BroadcastPorts,
  _services: SharedServices,
): BroadcastServices {
  return {};
}

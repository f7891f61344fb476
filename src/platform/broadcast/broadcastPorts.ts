import type { BroadcastPorts } from '../../services/broadcastServices';

export function createBroadcastPorts(): BroadcastPorts {
  return {};
}

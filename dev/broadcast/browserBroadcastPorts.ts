import type { BroadcastPorts } from '../../src/services/broadcastServices';
import type { Simulator } from '../simulator/createSimulator';

export function createBrowserBroadcastPorts(_simulator: Simulator): Partial<BroadcastPorts> {
  return {};
}

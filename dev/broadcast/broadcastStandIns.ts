import type { BroadcastPorts } from '../../src/services/broadcastServices';
import type { SimulatedWorld } from '../simulator/world';

export interface BroadcastStandIns {
  ports: BroadcastPorts;
}

export function createBroadcastStandIns(_world: SimulatedWorld): BroadcastStandIns {
  return { ports: {} };
}

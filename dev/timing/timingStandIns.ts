import type { TimingPorts } from '../../src/services/timingServices';
import type { SimulatedWorld } from '../simulator/world';

export interface TimingStandIns {
  ports: TimingPorts;
}

export function createTimingStandIns(_world: SimulatedWorld): TimingStandIns {
  return { ports: {} };
}

import type { TimingPorts } from '../../src/services/timingServices';
import type { Simulator } from '../simulator/createSimulator';

export function createBrowserTimingPorts(_simulator: Simulator): Partial<TimingPorts> {
  return {};
}

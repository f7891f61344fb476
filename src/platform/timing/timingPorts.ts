import type { TimingPorts } from '../../services/timingServices';

export function createTimingPorts(): TimingPorts {
  return {};
}

import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface TimingPorts {}

export interface TimingServices {}

export function createTimingServices(_ports: BasePorts & TimingPorts, _services: SharedServices): TimingServices {
  return {};
}

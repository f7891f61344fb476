import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface LeanServices {}

export function createLeanServices(_ports: BasePorts, _services: SharedServices): LeanServices {
  return {};
}

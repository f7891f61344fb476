import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface AnalysisServices {}

export function createAnalysisServices(_ports: BasePorts, _services: SharedServices): AnalysisServices {
  return {};
}

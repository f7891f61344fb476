import { createLeanMonitor, type LeanMonitor } from '../core/lean/leanMonitor';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface LeanServices {
  leanMonitor: LeanMonitor;
}

export function createLeanServices(_ports: BasePorts, services: SharedServices): LeanServices {
  const leanMonitor = createLeanMonitor(services);
  services.addDisposers(leanMonitor.dispose);
  return { leanMonitor };
}

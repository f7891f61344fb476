import { useStore } from 'zustand';

import type { UnitSettings } from '../../core/telemetry/units';
import { useServices } from '../servicesContext';

export function useUnits(): UnitSettings {
  return useStore(useServices().unitSettings.store);
}

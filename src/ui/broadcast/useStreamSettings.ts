import { useStore } from 'zustand';

import type { StreamSettings } from '../../core/broadcast/streamSettings';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

export function useStreamSettings(): [settings: StreamSettings, save: (patch: Partial<StreamSettings>) => unknown] {
  const { streamSettings } = useServices();
  const runAction = useRunAction();
  return [useStore(streamSettings.store), (patch) => runAction(() => streamSettings.updateValues(patch))];
}

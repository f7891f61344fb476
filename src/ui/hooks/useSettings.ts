import { useStore } from 'zustand';

import type { SettingsGroup } from '../../core/runtime/settings';
import { useRunAction } from './useRunAction';

/** `saveValues` shows a failure, and resolves to whether it saved. */
export function useSettings<Values>(
  group: SettingsGroup<Values>,
): [values: Values, saveValues: (patch: Partial<Values>) => Promise<boolean>] {
  const runAction = useRunAction();
  return [useStore(group.store), (patch) => runAction(() => group.updateValues(patch))];
}

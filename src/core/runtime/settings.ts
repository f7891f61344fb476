import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './store';

/** Stores one JSON document per settings group. */
export interface SettingsRepository {
  /** Returns undefined for a group that was never saved. */
  readGroup: (groupName: string) => unknown;
  writeGroup: (groupName: string, values: object) => void;
}

export interface SettingsGroup<Values> {
  store: ReadonlyStore<Values>;
  /** Throws, and changes nothing, when the result is invalid or cannot be saved. */
  updateValues: (patch: Partial<Values>) => void;
}

/** Every field of `schema` needs a default, which applies until the rider changes that field. */
export function openSettingsGroup<Values extends object>(
  repository: SettingsRepository,
  groupName: string,
  schema: ZodType<Values>,
): SettingsGroup<Values> {
  const store = createStore<Values>(() => schema.parse(repository.readGroup(groupName) ?? {}));
  return {
    store,
    updateValues(patch) {
      const values = schema.parse({ ...store.getState(), ...patch });
      repository.writeGroup(groupName, values);
      store.setState(values, true);
    },
  };
}

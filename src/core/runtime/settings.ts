import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './store';
import type { Subscribe } from './subscription';

/** Stores one JSON document per settings group. */
export interface SettingsRepository {
  /** Returns undefined for a group that was never saved, or is not valid JSON. */
  readGroup: (groupName: string) => unknown;
  writeGroup: (groupName: string, values: object) => void;
  /** Fires after each write. */
  onChange: Subscribe<{ groupName: string; values: object }>;
}

export interface SettingsGroup<Values> {
  store: ReadonlyStore<Values>;
  /** Throws, and changes nothing, when the result is invalid or cannot be saved. */
  updateValues: (patch: Partial<Values>) => void;
}

/** Removes the deepest existing value on `path`. Returns false when there is none. */
function removeValue(container: unknown, [key, ...remainingPath]: readonly PropertyKey[]): boolean {
  if (key === undefined || typeof container !== 'object' || container === null || !(key in container)) return false;
  const fields = container as Record<PropertyKey, unknown>;
  if (removeValue(fields[key], remainingPath)) return true;
  return Array.isArray(container) ? container.splice(Number(key), 1).length > 0 : delete fields[key];
}

/** A stored value that `schema` rejects gets its default, and an array loses only its invalid items. */
export function parseStoredValues<Values>(schema: ZodType<Values>, storedValues: unknown): Values {
  const result = schema.safeParse(storedValues);
  if (result.success) return result.data;
  return removeValue(storedValues, result.error.issues[0].path)
    ? parseStoredValues(schema, storedValues)
    : schema.parse({});
}

/** Every field of `schema` needs a default, which applies until the rider changes that field. */
export function openSettingsGroup<Values extends object>(
  repository: SettingsRepository,
  groupName: string,
  schema: ZodType<Values>,
): SettingsGroup<Values> {
  const store = createStore<Values>(() => parseStoredValues(schema, repository.readGroup(groupName)));
  repository.onChange(
    (change) => change.groupName === groupName && store.setState(parseStoredValues(schema, change.values), true),
  );
  return {
    store,
    updateValues: (patch) => repository.writeGroup(groupName, schema.parse({ ...store.getState(), ...patch })),
  };
}

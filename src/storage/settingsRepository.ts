import type { SettingsRepository } from '../core/runtime/settings';
import { createEmitter } from '../core/runtime/subscription';
import type { SqlDatabase } from './sqlDatabase';

export function createSettingsRepository({ executeSql }: SqlDatabase): SettingsRepository {
  const changes = createEmitter<{ groupName: string; values: object }>();
  return {
    readGroup(groupName) {
      const rows = executeSql<{ valuesJson: string }>(
        'SELECT valuesJson FROM settings WHERE groupName = ? AND json_valid(valuesJson)',
        [groupName],
      );
      return rows.length === 0 ? undefined : (JSON.parse(rows[0].valuesJson) as unknown);
    },
    writeGroup(groupName, values) {
      executeSql('INSERT OR REPLACE INTO settings VALUES (?, ?)', [groupName, JSON.stringify(values)]);
      changes.emit({ groupName, values });
    },
    onChange: changes.subscribe,
  };
}

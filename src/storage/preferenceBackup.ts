import type { PreferenceBackup } from '../core/backup/backupFormat';
import type { SettingsRepository } from '../core/runtime/settings';
import type { SqlDatabase } from './sqlDatabase';

/** It describes this phone's database, and is not a setting. */
const INDEX_STATUS_GROUP = 'indexStatus';
const DEVICE_COLUMNS = ['kind', 'id', 'name', 'serviceUuid', 'notifyCharUuid', 'writeCharUuid', 'lastConnectedAt'];

export function createPreferenceBackup(
  { executeSql }: SqlDatabase,
  settingsRepository: SettingsRepository,
): PreferenceBackup {
  return {
    readPreferences() {
      const groups = executeSql<{ groupName: string; valuesJson: string }>(
        `SELECT * FROM settings WHERE groupName != ? AND json_valid(valuesJson) AND valuesJson LIKE '{%'`,
        [INDEX_STATUS_GROUP],
      );
      return {
        settings: Object.fromEntries(groups.map(({ groupName, valuesJson }) => [groupName, JSON.parse(valuesJson)])),
        devices: executeSql(`SELECT ${DEVICE_COLUMNS.join()} FROM devices`),
      };
    },
    mergePreferences({ settings, devices }) {
      for (const device of devices) {
        executeSql(
          `INSERT OR IGNORE INTO devices (${DEVICE_COLUMNS.join()}) VALUES (${DEVICE_COLUMNS.map(() => '?').join()})`,
          DEVICE_COLUMNS.map((column) => device[column] ?? null),
        );
      }
      for (const [groupName, values] of Object.entries(settings)) {
        if (groupName !== INDEX_STATUS_GROUP && settingsRepository.readGroup(groupName) === undefined)
          settingsRepository.writeGroup(groupName, values);
      }
    },
  };
}

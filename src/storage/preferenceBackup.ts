import type { PreferenceBackup } from '../core/backup/backupFormat';
import type { SettingsRepository } from '../core/runtime/settings';
import type { SqlDatabase } from './sqlDatabase';

/** They describe this phone's database, and are not settings. */
const LOCAL_GROUP_NAMES = ['indexStatus', 'selfTest'];
const DEVICE_COLUMNS = ['kind', 'id', 'name', 'serviceUuid', 'notifyCharUuid', 'writeCharUuid', 'lastConnectedAt'];

export function createPreferenceBackup(
  { executeSql }: SqlDatabase,
  settingsRepository: SettingsRepository,
): PreferenceBackup {
  return {
    readPreferences() {
      const groups = executeSql<{ groupName: string; valuesJson: string }>(
        `SELECT * FROM settings WHERE json_valid(valuesJson) AND valuesJson LIKE '{%'`,
      ).filter(({ groupName }) => !LOCAL_GROUP_NAMES.includes(groupName));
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
        if (!LOCAL_GROUP_NAMES.includes(groupName) && settingsRepository.readGroup(groupName) === undefined)
          settingsRepository.writeGroup(groupName, values);
      }
    },
  };
}

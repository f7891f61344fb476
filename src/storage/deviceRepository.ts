import type { DeviceRepository, SavedDevice } from '../core/bluetooth/savedDevices';
import type { SqlDatabase } from './sqlDatabase';

const COLUMNS = 'id, name, serviceUuid, notifyCharUuid, writeCharUuid, lastConnectedAt';

export function createDeviceRepository({ executeSql }: SqlDatabase): DeviceRepository {
  return {
    listDevices: (kind) =>
      executeSql<SavedDevice>(`SELECT ${COLUMNS} FROM devices WHERE kind = ? ORDER BY lastConnectedAt DESC`, [kind]),
    saveDevice(kind, { id, name, serviceUuid, notifyCharUuid, writeCharUuid, lastConnectedAt }) {
      const values = [kind, id, name, serviceUuid, notifyCharUuid, writeCharUuid, lastConnectedAt];
      executeSql(`INSERT OR REPLACE INTO devices (kind, ${COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?)`, values);
    },
    deleteDevicesExcept(kind, keptIds) {
      const placeholders = keptIds.map(() => '?').join(', ');
      executeSql(`DELETE FROM devices WHERE kind = ? AND id NOT IN (${placeholders})`, [kind, ...keptIds]);
    },
  };
}

import { CIRCUIT_TABLES } from './schema/circuitTables';
import { CORNER_TABLES } from './schema/cornerTables';
import { DEVICE_TABLES } from './schema/deviceTables';
import { SESSION_TABLES } from './schema/sessionTables';
import { SETTINGS_TABLES } from './schema/settingsTables';
import { runTransaction, type SqlDatabase } from './sqlDatabase';

type Migration = readonly string[];

/** Entry n takes the schema from version n to n + 1. Never edit a released entry: append one. */
export const MIGRATIONS: readonly Migration[] = [
  [...SESSION_TABLES, ...SETTINGS_TABLES, ...DEVICE_TABLES, ...CIRCUIT_TABLES, ...CORNER_TABLES],
  [
    `UPDATE settings SET valuesJson = replace(valuesJson, '"shouldKeepTrying":', '"isRetryUnlimited":')`,
    'ALTER TABLE circuits RENAME TO tracks',
    'ALTER TABLE circuitCorners RENAME TO trackCorners',
    'ALTER TABLE trackCorners RENAME COLUMN circuitId TO trackId',
    'ALTER TABLE sessions RENAME COLUMN circuitId TO trackId',
    'CREATE INDEX tracksByPosition ON tracks (latitudeDeg, longitudeDeg)',
  ],
];

/** Each migration commits together with its version, so an interrupted one runs again from its start. */
export function migrateDatabase(database: SqlDatabase, migrations: readonly Migration[] = MIGRATIONS): void {
  const [{ user_version: schemaVersion }] = database.executeSql<{ user_version: number }>('PRAGMA user_version');
  if (schemaVersion > migrations.length) {
    throw new Error(`The database has schema version ${schemaVersion}, expected at most ${migrations.length}`);
  }
  migrations.slice(schemaVersion).forEach((statements, index) => {
    runTransaction(database, () => {
      for (const statement of statements) database.executeSql(statement);
      database.executeSql(`PRAGMA user_version = ${schemaVersion + index + 1}`);
    });
  });
  database.executeSql('PRAGMA foreign_keys = ON');
}

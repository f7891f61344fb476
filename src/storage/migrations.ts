import { NewerFormatError } from '../core/runtime/errors';
import { exportFormat1Documents, ID_SUFFIX_SQL, type MigrationPorts } from './format1Export';
import { FORMAT_1_SCHEMA } from './format1Schema';
import { runTransaction, type SqlDatabase } from './sqlDatabase';

type Migration = readonly string[];

/** Sessions, tracks and vehicles are now documents. The rows stay until the indexer has derived them again. */
const FORMAT_2_CHANGES: Migration = [
  'ALTER TABLE sessions RENAME COLUMN circuitId TO trackId',
  'ALTER TABLE sessions ADD COLUMN riderName TEXT',
  'ALTER TABLE sessions ADD COLUMN timingMethod TEXT',
  'ALTER TABLE sessions ADD COLUMN damage TEXT',
  `ALTER TABLE sessions ADD COLUMN inputVersion TEXT NOT NULL DEFAULT ''`,
  'ALTER TABLE laps ADD COLUMN uncertaintyMs REAL',
  `UPDATE sessions SET trackId = trackId || ${ID_SUFFIX_SQL}, vehicleId = vehicleId || ${ID_SUFFIX_SQL},
    riderName = IIF(origin = 'imported', 'Friend', NULL)`,
  `UPDATE settings SET valuesJson = json_object('activeVehicleId', json_extract(valuesJson, '$.activeVehicleId') || ${ID_SUFFIX_SQL})
    WHERE groupName = 'vehicles' AND json_valid(valuesJson)`,
  `UPDATE settings SET valuesJson = replace(valuesJson, '"shouldKeepTrying":', '"isRetryUnlimited":')`,
  `DELETE FROM settings WHERE groupName IN ('migration', 'indexStatus')`,
  'DROP INDEX sessionsByCircuit',
  'CREATE INDEX sessionsByTrack ON sessions (trackId, bestLapMs)',
  'DROP TABLE retimingQueue',
  'DROP TABLE circuitCorners',
  'DROP TABLE circuits',
];

/** Entry n takes the schema from format n to n + 1. Never edit a released entry: append one. */
export const MIGRATIONS: readonly Migration[] = [FORMAT_1_SCHEMA, FORMAT_2_CHANGES];

function readSchemaVersion(database: SqlDatabase): number {
  return database.executeSql<{ user_version: number }>('PRAGMA user_version')[0].user_version;
}

/** Each migration commits together with its version, so an interrupted one runs again from its start. */
export function migrateDatabase(database: SqlDatabase, migrations: readonly Migration[] = MIGRATIONS): void {
  const schemaVersion = readSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerFormatError(
      'newerFormat',
      `The database has schema version ${schemaVersion}, expected at most ${migrations.length}`,
    );
  }
  migrations.slice(schemaVersion).forEach((statements, index) => {
    runTransaction(database, () => {
      for (const statement of statements) database.executeSql(statement);
      database.executeSql(`PRAGMA user_version = ${schemaVersion + index + 1}`);
    });
  });
  database.executeSql('PRAGMA foreign_keys = ON');
}

/** Brings the files and the database to the current format. The database changes last, so a kill repeats it all. */
export function migrateStorage(ports: MigrationPorts): void {
  if (readSchemaVersion(ports.database) === 1) exportFormat1Documents(ports);
  migrateDatabase(ports.database);
}

import type { PersonalBest, Session, SessionRepository } from '../core/recording/session';
import { createEmitter } from '../core/runtime/subscription';
import { findBestLap, type Lap } from '../core/telemetry/lap';
import { runTransaction, type SqlDatabase, type SqlValue } from './sqlDatabase';

const LAP_FIELDS = ['index', 'startMs', 'durationMs', 'uncertaintyMs', 'kind', 'source'] satisfies (keyof Lap)[];
const LAP_COLUMNS_SQL = LAP_FIELDS.map((field) => `laps."${field}" AS "${field}"`).join(', ');

/** The laps that count for a personal best. Parameters: trackId, vehicleId. */
const PERSONAL_LAPS_SQL = `FROM sessions JOIN laps ON sessionId = id
  WHERE trackId = ? AND (vehicleId IS NULL OR vehicleId = ?)
    AND riderName IS NULL AND kind = 'timed' AND source = 'automatic'`;

export function createSessionRepository(database: SqlDatabase): SessionRepository {
  const { executeSql } = database;
  const changes = createEmitter<string>();

  /** Columns have the names of the row's fields. Only those names enter the SQL text; every value is a parameter. */
  function insertRow(tableName: string, row: Record<string, SqlValue>): void {
    const columns = Object.keys(row).map((field) => `"${field}"`);
    executeSql(
      `INSERT INTO ${tableName} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
      Object.values(row),
    );
  }

  const deleteRow = (sessionId: string): void => void executeSql('DELETE FROM sessions WHERE id = ?', [sessionId]);

  return {
    saveSession(session, laps) {
      const bestLap = findBestLap(laps);
      runTransaction(database, () => {
        deleteRow(session.id);
        insertRow('sessions', { ...session });
        for (const lap of laps) {
          const fields = Object.fromEntries(LAP_FIELDS.map((field) => [field, lap[field]]));
          insertRow('laps', { ...fields, sessionId: session.id, isBest: Number(lap === bestLap) });
        }
      });
      changes.emit(session.id);
    },
    deleteSession(sessionId) {
      deleteRow(sessionId);
      changes.emit(sessionId);
    },
    findSession: (sessionId) => executeSql<Session>('SELECT * FROM sessions WHERE id = ?', [sessionId])[0] ?? null,
    listSessions: (maxCount) =>
      executeSql<Session>('SELECT * FROM sessions ORDER BY startedAt DESC, id DESC LIMIT ?', [maxCount]),
    listSessionsStartedAt: (startedAt) => executeSql('SELECT * FROM sessions WHERE startedAt = ?', [startedAt]),
    listInputVersions: () =>
      executeSql('SELECT id, trackId, inputVersion FROM sessions ORDER BY startedAt DESC, id DESC'),
    listLaps: (sessionId) =>
      executeSql<Lap>(`SELECT ${LAP_COLUMNS_SQL} FROM laps WHERE sessionId = ? ORDER BY startMs, "index"`, [sessionId]),
    findPersonalBest: (trackId, vehicleId, minStartedAt = '') =>
      executeSql<PersonalBest>(
        `SELECT sessionId, ${LAP_COLUMNS_SQL} ${PERSONAL_LAPS_SQL} AND startedAt >= ?
          ORDER BY laps.durationMs, startedAt, "index" LIMIT 1`,
        [trackId, vehicleId, minStartedAt],
      )[0] ?? null,
    onChange: changes.subscribe,
  };
}

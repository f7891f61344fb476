import type { PersonalBest, Session, SessionRepository } from '../core/recording/session';
import { createEmitter } from '../core/runtime/subscription';
import { findBestLap, type Lap } from '../core/telemetry/lap';
import { runTransaction, type SqlDatabase, type SqlValue } from './sqlDatabase';

const LAP_FIELDS = ['index', 'startMs', 'durationMs', 'uncertaintyMs', 'kind', 'source'] satisfies (keyof Lap)[];
const LAP_COLUMNS_SQL = LAP_FIELDS.map((field) => `laps."${field}" AS "${field}"`).join(', ');
/** Keeps a statement's parameter count below SQLite's limit. */
const ROWS_PER_STATEMENT = 100;

/** The laps that count for a personal best. Parameters: trackId, vehicleId. */
const PERSONAL_LAPS_SQL = `FROM sessions JOIN laps ON sessionId = id
  WHERE trackId = ? AND (vehicleId IS NULL OR vehicleId = ?)
    AND riderName IS NULL AND kind = 'timed' AND source = 'automatic'`;

export function createSessionRepository(database: SqlDatabase): SessionRepository {
  const { executeSql } = database;
  const changes = createEmitter<string>();

  /** Columns have the names of the rows' fields. Only those names enter the SQL text; every value is a parameter. */
  function insertRows(tableName: string, rows: Record<string, SqlValue>[]): void {
    for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
      const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
      const columns = Object.keys(batch[0]).map((field) => `"${field}"`);
      const rowSql = `(${columns.map(() => '?').join()})`;
      executeSql(
        `INSERT INTO ${tableName} (${columns.join()}) VALUES ${batch.map(() => rowSql).join()}`,
        batch.flatMap((row) => Object.values(row)),
      );
    }
  }

  const deleteRow = (sessionId: string): void => void executeSql('DELETE FROM sessions WHERE id = ?', [sessionId]);

  return {
    saveSession(session, laps) {
      const bestLap = findBestLap(laps);
      const lapRows = laps.map((lap) => ({
        ...Object.fromEntries(LAP_FIELDS.map((field) => [field, lap[field]])),
        sessionId: session.id,
        isBest: Number(lap === bestLap),
      }));
      runTransaction(database, () => {
        deleteRow(session.id);
        insertRows('sessions', [{ ...session }]);
        insertRows('laps', lapRows);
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

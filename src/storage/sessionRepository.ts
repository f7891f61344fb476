import type { Session, SessionRepository } from '../core/recording/session';
import { createEmitter } from '../core/runtime/subscription';
import { findBestLap, type Lap } from '../core/telemetry/lap';
import { runTransaction, type SqlDatabase, type SqlValue } from './sqlDatabase';

/** Columns have the names of Session's fields. Only those names enter the SQL text; every value is a parameter. */
export function createSessionRepository(database: SqlDatabase): SessionRepository {
  const { executeSql } = database;
  const changes = createEmitter();

  function updateColumns(sessionId: string, patch: Partial<Session>): void {
    const assignments = Object.keys(patch).map((column) => `${column} = ?`);
    executeSql(`UPDATE sessions SET ${assignments.join(', ')} WHERE id = ?`, [...Object.values(patch), sessionId]);
  }

  return {
    insertSession(session) {
      const columns = Object.keys(session);
      executeSql(
        `INSERT INTO sessions (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
        Object.values(session) as SqlValue[],
      );
      changes.emit();
    },
    updateSession(sessionId, patch) {
      updateColumns(sessionId, patch);
      changes.emit();
    },
    replaceLaps(sessionId, laps, patch) {
      const bestLap = findBestLap(laps);
      runTransaction(database, () => {
        executeSql('DELETE FROM laps WHERE sessionId = ?', [sessionId]);
        for (const lap of laps) {
          executeSql(
            'INSERT INTO laps (sessionId, "index", startMs, durationMs, kind, source, isBest) VALUES (?, ?, ?, ?, ?, ?, ?)',
            [sessionId, lap.index, lap.startMs, lap.durationMs, lap.kind, lap.source, Number(lap === bestLap)],
          );
        }
        updateColumns(sessionId, { ...patch, lapCount: laps.length, bestLapMs: bestLap?.durationMs ?? null });
      });
      changes.emit();
    },
    deleteSession(sessionId) {
      executeSql('DELETE FROM sessions WHERE id = ?', [sessionId]);
      changes.emit();
    },
    findSession: (sessionId) => executeSql<Session>('SELECT * FROM sessions WHERE id = ?', [sessionId])[0] ?? null,
    listSessions: (maxCount) =>
      executeSql<Session>('SELECT * FROM sessions ORDER BY startedAt DESC, id DESC LIMIT ?', [maxCount]),
    listLaps: (sessionId) =>
      executeSql<Lap>(
        'SELECT "index", startMs, durationMs, NULL AS uncertaintyMs, kind, source FROM laps WHERE sessionId = ? ORDER BY "index"',
        [sessionId],
      ),
    onChange: changes.subscribe,
  };
}

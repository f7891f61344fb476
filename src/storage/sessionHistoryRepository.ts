import type { HistoryEntry, SessionHistory } from '../core/analysis/sessionHistory';
import type { Session } from '../core/recording/session';
import { PERSONAL_LAPS_SQL } from './sessionRepository';
import type { SqlDatabase } from './sqlDatabase';

export function createSessionHistoryRepository({ executeSql }: SqlDatabase): SessionHistory {
  return {
    listTrackHistory: (trackId, vehicleId, maxCount) =>
      executeSql<HistoryEntry>(
        `SELECT sessions.*, MIN(laps.durationMs) AS countedBestLapMs
         ${PERSONAL_LAPS_SQL}
         GROUP BY id ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [trackId, vehicleId, maxCount],
      ),
    listOtherSessions: ({ id, trackId }, maxCount) =>
      executeSql<Session>(
        `SELECT * FROM sessions WHERE id != ? AND lapCount > 0 AND state != 'recording'
         ORDER BY IFNULL(trackId = ?, 0) DESC, startedAt DESC, id DESC LIMIT ?`,
        [id, trackId, maxCount],
      ),
  };
}

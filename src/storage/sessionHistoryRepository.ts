import type { SessionHistory } from '../core/season/trackHistory';
import type { SqlDatabase } from './sqlDatabase';

export function createSessionHistoryRepository({ executeSql }: SqlDatabase): SessionHistory {
  return {
    listTrackSessions: (trackId) =>
      executeSql('SELECT * FROM sessions WHERE trackId = ? ORDER BY startedAt DESC, id DESC', [trackId]),
    listPersonalResults: (trackId) =>
      executeSql(
        `SELECT id, note, startedAt, utcOffsetMin, trackId, vehicleId, bestLapMs, medianLapMs FROM sessions JOIN (
          SELECT sessionId, laps.durationMs AS medianLapMs, COUNT(*) OVER (PARTITION BY sessionId) AS timedCount,
            ROW_NUMBER() OVER (PARTITION BY sessionId ORDER BY laps.durationMs) AS lapRank
          FROM sessions JOIN laps ON sessionId = id
          WHERE trackId = ? AND riderName IS NULL AND kind = 'timed' AND source = 'automatic'
        ) ON sessionId = id AND lapRank = (timedCount + 1) / 2 ORDER BY startedAt DESC, id DESC`,
        [trackId],
      ),
  };
}

import { createEmitter } from '../core/runtime/subscription';
import { createLocalProjection } from '../core/telemetry/geodesy';
import type { GatePlacement } from '../core/telemetry/lap';
import { trackSchema, type Track, type TrackRepository, type PersonalBest } from '../core/timing/tracks/track';
import { runTransaction, type SqlDatabase } from './sqlDatabase';

/** The laps that count for a personal best. Parameters: trackId, vehicleId. */
export const PERSONAL_LAPS_SQL = `FROM sessions JOIN laps ON sessionId = id
  WHERE trackId = ? AND (vehicleId IS NULL OR vehicleId = ?)
    AND origin = 'recorded' AND kind = 'timed' AND source = 'automatic'`;

type TrackRow = Pick<Track, 'id' | 'name' | 'lengthM'> & GatePlacement & { checkpointsJson: string };

function parseTrackRow({ id, name, lengthM, checkpointsJson, ...gate }: TrackRow): Track {
  return trackSchema.parse({ id, name, gate, lengthM, centerline: JSON.parse(checkpointsJson) as unknown });
}

export function createTrackRepository(database: SqlDatabase): TrackRepository {
  const { executeSql } = database;
  const changes = createEmitter();

  return {
    insertTrack({ latitudeDeg, longitudeDeg, headingDeg }, { lengthM, centerline }) {
      const [{ rowId }] = executeSql<{ rowId: number }>('SELECT IFNULL(MAX(rowid), 0) + 1 AS rowId FROM tracks');
      const [id, name] = [`track-${rowId}`, `Track ${rowId}`];
      const values = [id, name, latitudeDeg, longitudeDeg, headingDeg, lengthM, JSON.stringify(centerline)];
      executeSql('INSERT INTO tracks VALUES (?, ?, ?, ?, ?, ?, ?)', values);
      changes.emit();
      return trackSchema.parse({ id, name, gate: { latitudeDeg, longitudeDeg, headingDeg }, lengthM, centerline });
    },
    renameTrack(trackId, name) {
      executeSql('UPDATE tracks SET name = ? WHERE id = ?', [name, trackId]);
      changes.emit();
    },
    updateGate(trackId, { latitudeDeg, longitudeDeg, headingDeg }) {
      runTransaction(database, () => {
        const values = [latitudeDeg, longitudeDeg, headingDeg, trackId];
        executeSql('UPDATE tracks SET latitudeDeg = ?, longitudeDeg = ?, headingDeg = ? WHERE id = ?', values);
        executeSql('INSERT OR IGNORE INTO retimingQueue SELECT id FROM sessions WHERE trackId = ?', [trackId]);
      });
      changes.emit();
    },
    listRetimingQueue: () =>
      executeSql<{ sessionId: string }>('SELECT sessionId FROM retimingQueue ORDER BY sessionId DESC').map(
        ({ sessionId }) => sessionId,
      ),
    removeFromRetimingQueue: (sessionId) =>
      void executeSql('DELETE FROM retimingQueue WHERE sessionId = ?', [sessionId]),
    findTrack: (trackId) =>
      executeSql<TrackRow>('SELECT * FROM tracks WHERE id = ?', [trackId]).map(parseTrackRow)[0] ?? null,
    listNearbyTracks(point, rangeM) {
      const { getGeoPoint } = createLocalProjection(point);
      const [southWest, northEast] = [getGeoPoint(-rangeM, -rangeM), getGeoPoint(rangeM, rangeM)];
      // Across the antimeridian, the western bound is the greater one.
      const operator = southWest.longitudeDeg <= northEast.longitudeDeg ? 'AND' : 'OR';
      return executeSql<TrackRow>(
        `SELECT * FROM tracks INDEXED BY tracksByPosition
         WHERE latitudeDeg BETWEEN ? AND ? AND (longitudeDeg >= ? ${operator} longitudeDeg <= ?) ORDER BY rowid`,
        [southWest.latitudeDeg, northEast.latitudeDeg, southWest.longitudeDeg, northEast.longitudeDeg],
      ).map(parseTrackRow);
    },
    findPersonalBest: (trackId, vehicleId) =>
      executeSql<PersonalBest>(
        `SELECT sessionId, "index", startMs, laps.durationMs AS durationMs, kind, source ${PERSONAL_LAPS_SQL}
         ORDER BY laps.durationMs, startedAt, "index" LIMIT 1`,
        [trackId, vehicleId],
      )[0] ?? null,
    onChange: changes.subscribe,
  };
}

import { createEmitter } from '../core/runtime/subscription';
import { createLocalProjection } from '../core/telemetry/geodesy';
import type { GatePlacement } from '../core/telemetry/lap';
import type { Circuit, CircuitRepository, PersonalBest } from '../core/timing/circuits/circuit';
import { runTransaction, type SqlDatabase } from './sqlDatabase';

/** The laps that count for a personal best. Parameters: circuitId, vehicleId. */
export const PERSONAL_LAPS_SQL = `FROM sessions JOIN laps ON sessionId = id
  WHERE circuitId = ? AND (vehicleId IS NULL OR vehicleId = ?)
    AND origin = 'recorded' AND kind = 'timed' AND source = 'automatic'`;

type CircuitRow = Pick<Circuit, 'id' | 'name' | 'lengthM'> & GatePlacement & { checkpointsJson: string };

function parseCircuitRow({ id, name, lengthM, checkpointsJson, ...gate }: CircuitRow): Circuit {
  return { id, name, gate, lengthM, checkpoints: JSON.parse(checkpointsJson) as GatePlacement[] };
}

export function createCircuitRepository(database: SqlDatabase): CircuitRepository {
  const { executeSql } = database;
  const changes = createEmitter();

  return {
    insertCircuit({ latitudeDeg, longitudeDeg, headingDeg }, { lengthM, checkpoints }) {
      const [{ rowId }] = executeSql<{ rowId: number }>('SELECT IFNULL(MAX(rowid), 0) + 1 AS rowId FROM circuits');
      const [id, name] = [`circuit-${rowId}`, `Circuit ${rowId}`];
      const values = [id, name, latitudeDeg, longitudeDeg, headingDeg, lengthM, JSON.stringify(checkpoints)];
      executeSql('INSERT INTO circuits VALUES (?, ?, ?, ?, ?, ?, ?)', values);
      changes.emit();
      return { id, name, gate: { latitudeDeg, longitudeDeg, headingDeg }, lengthM, checkpoints };
    },
    renameCircuit(circuitId, name) {
      executeSql('UPDATE circuits SET name = ? WHERE id = ?', [name, circuitId]);
      changes.emit();
    },
    updateGate(circuitId, { latitudeDeg, longitudeDeg, headingDeg }) {
      runTransaction(database, () => {
        const values = [latitudeDeg, longitudeDeg, headingDeg, circuitId];
        executeSql('UPDATE circuits SET latitudeDeg = ?, longitudeDeg = ?, headingDeg = ? WHERE id = ?', values);
        executeSql('INSERT OR IGNORE INTO retimingQueue SELECT id FROM sessions WHERE circuitId = ?', [circuitId]);
      });
      changes.emit();
    },
    listRetimingQueue: () =>
      executeSql<{ sessionId: string }>('SELECT sessionId FROM retimingQueue ORDER BY sessionId DESC').map(
        ({ sessionId }) => sessionId,
      ),
    removeFromRetimingQueue: (sessionId) =>
      void executeSql('DELETE FROM retimingQueue WHERE sessionId = ?', [sessionId]),
    findCircuit: (circuitId) =>
      executeSql<CircuitRow>('SELECT * FROM circuits WHERE id = ?', [circuitId]).map(parseCircuitRow)[0] ?? null,
    listNearbyCircuits(point, rangeM) {
      const { getGeoPoint } = createLocalProjection(point);
      const [southWest, northEast] = [getGeoPoint(-rangeM, -rangeM), getGeoPoint(rangeM, rangeM)];
      // Across the antimeridian, the western bound is the greater one.
      const operator = southWest.longitudeDeg <= northEast.longitudeDeg ? 'AND' : 'OR';
      return executeSql<CircuitRow>(
        `SELECT * FROM circuits INDEXED BY circuitsByPosition
         WHERE latitudeDeg BETWEEN ? AND ? AND (longitudeDeg >= ? ${operator} longitudeDeg <= ?) ORDER BY rowid`,
        [southWest.latitudeDeg, northEast.latitudeDeg, southWest.longitudeDeg, northEast.longitudeDeg],
      ).map(parseCircuitRow);
    },
    findPersonalBest: (circuitId, vehicleId) =>
      executeSql<PersonalBest>(
        `SELECT sessionId, "index", startMs, laps.durationMs AS durationMs, kind, source ${PERSONAL_LAPS_SQL}
         ORDER BY laps.durationMs, startedAt, "index" LIMIT 1`,
        [circuitId, vehicleId],
      )[0] ?? null,
    onChange: changes.subscribe,
  };
}

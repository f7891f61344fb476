import { z } from 'zod';

import { sessionDocumentSchema, UNNAMED_RIDER } from '../core/recording/sessionDocument';
import { getSessionFilePath, SESSION_DOCUMENT_NAME } from '../core/recording/sessionFiles';
import { getDocumentPath, writeJsonDocument } from '../core/runtime/documents';
import type { FileStore } from '../core/runtime/fileStore';
import { parseStoredValues } from '../core/runtime/settings';
import { getTrackVersion } from '../core/sessions/fileLaps';
import type { GatePlacement } from '../core/telemetry/lap';
import { trackSchema, type Track } from '../core/timing/tracks/track';
import { TRACKS_DIRECTORY } from '../core/timing/tracks/trackRepository';
import { DEFAULT_PROFILE, VEHICLES_DIRECTORY, vehicleSchema, type Vehicle } from '../core/vehicles/vehicles';
import { createSettingsRepository } from './settingsRepository';
import type { SqlDatabase } from './sqlDatabase';

/** Format 1 numbered tracks and vehicles on each phone. This suffix makes their ids unique across phones. */
export const ID_SUFFIX_SQL = `(SELECT valuesJson FROM settings WHERE groupName = 'migration')`;

export interface MigrationPorts {
  database: SqlDatabase;
  fileStore: FileStore;
  createId: () => string;
}

interface CircuitRow extends GatePlacement {
  id: string;
  checkpointsJson: string;
  cornersJson: string | null;
}

interface SessionRow {
  id: string;
  state: string;
  origin: string;
  filePath: string;
  durationMs: number;
  vehicleId: string | null;
  circuitId: string | null;
  isRetimingQueued: number;
}

const storedVehiclesSchema = z.object({
  vehicles: z
    .array(vehicleSchema)
    .min(1)
    .prefault([{ ...DEFAULT_PROFILE, id: 'default' }]),
});

function listVehicles(database: SqlDatabase, idSuffix: string): Vehicle[] {
  const { vehicles } = parseStoredValues(
    storedVehiclesSchema,
    createSettingsRepository(database).readGroup('vehicles'),
  );
  return vehicles.map((vehicle, sortIndex) => ({ ...vehicle, id: vehicle.id + idSuffix, sortIndex }));
}

function listTracks({ executeSql }: SqlDatabase, idSuffix: string): Track[] {
  return executeSql<CircuitRow>('SELECT * FROM circuits LEFT JOIN circuitCorners ON circuitId = id').map((row) =>
    trackSchema.parse({
      ...row,
      id: row.id + idSuffix,
      gate: row,
      centerline: JSON.parse(row.checkpointsJson) as unknown,
      turns: JSON.parse(row.cornersJson ?? 'null') as unknown,
      isConfirmed: true,
    }),
  );
}

/** Writes a document for everything that format 1 kept only in the database. It is idempotent. */
export function exportFormat1Documents({ database, fileStore, createId }: MigrationPorts): void {
  const { executeSql } = database;
  executeSql(`INSERT OR IGNORE INTO settings VALUES ('migration', ?)`, [`-${createId()}`]);
  const [{ idSuffix }] = executeSql<{ idSuffix: string }>(`SELECT ${ID_SUFFIX_SQL} AS idSuffix`);
  const tracks = listTracks(database, idSuffix);

  function writeOnce(filePath: string, document: unknown): void {
    if (fileStore.getFileSize(filePath) === null) writeJsonDocument(fileStore, filePath, document);
  }

  for (const vehicle of listVehicles(database, idSuffix))
    writeOnce(getDocumentPath(VEHICLES_DIRECTORY, vehicle.id), vehicle);
  for (const track of tracks) writeOnce(getDocumentPath(TRACKS_DIRECTORY, track.id), track);
  for (const row of executeSql<SessionRow>('SELECT *, id IN retimingQueue AS isRetimingQueued FROM sessions')) {
    // A row without a file remains from an interrupted deletion or import.
    if (fileStore.getFileSize(row.filePath) === null) continue;
    const track = tracks.find(({ id }) => id === row.circuitId + idSuffix) ?? null;
    const isClosed = row.state !== 'recording';
    const document = sessionDocumentSchema.parse({
      ...row,
      fileName: row.filePath.split('/').pop(),
      riderName: row.origin === 'imported' ? UNNAMED_RIDER : null,
      vehicleId: row.vehicleId && row.vehicleId + idSuffix,
      trackId: track?.id,
      expectedDurationMs: isClosed ? row.durationMs : null,
      fileLapsVersion: isClosed && !row.isRetimingQueued ? getTrackVersion(track) : null,
    });
    writeOnce(getSessionFilePath(row.id, SESSION_DOCUMENT_NAME), document);
  }
}

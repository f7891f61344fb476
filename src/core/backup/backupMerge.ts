import type { ZodType } from 'zod';

import type { SessionRepository } from '../recording/session';
import { sessionDocumentSchema, type SessionDocument } from '../recording/sessionDocument';
import {
  FIX_LOG_FILE_NAME,
  getSessionDirectory,
  getSessionFilePath,
  SESSION_DOCUMENT_NAME,
  SESSIONS_DIRECTORY,
} from '../recording/sessionFiles';
import type { SessionStore } from '../recording/sessionStore';
import type { Clock } from '../runtime/clock';
import {
  DocumentError,
  openDocumentCollection,
  readJsonDocument,
  writeJsonDocument,
  type DocumentCollection,
} from '../runtime/documents';
import { areFilesEqual, type FileStore } from '../runtime/fileStore';
import type { Logger } from '../runtime/logger';
import { readMeasurements } from '../sessions/measurements';
import { isSameTrack } from '../timing/tracks/trackRecognition';
import { trackSchema, type TrackRepository } from '../timing/tracks/track';
import { TRACKS_DIRECTORY } from '../timing/tracks/trackRepository';
import { VEHICLES_DIRECTORY, vehicleSchema, type Vehicle } from '../vehicles/vehicles';
import { getStagedPath } from './backupStaging';

export interface MergeDependencies {
  clock: Clock;
  fileStore: FileStore;
  sessionStore: SessionStore;
  sessions: SessionRepository;
  tracks: TrackRepository;
  vehicleDocuments: DocumentCollection<Vehicle>;
  logger: Logger;
}

export interface RestoreResult {
  addedCount: number;
  /** Sessions whose damaged measurements were replaced. */
  repairedCount: number;
  /** Sessions that this phone already had. They keep this phone's edits. */
  existingCount: number;
}

function listStagedItems<Item extends { id: string }>(
  dependencies: MergeDependencies,
  directoryPath: string,
  schema: ZodType<Item>,
): Item[] {
  return openDocumentCollection(dependencies, getStagedPath(directoryPath), schema).listItems();
}

/** Returns the local id of each of the backup's vehicles and tracks that this phone has under another id. */
function mergeVehiclesAndTracks(dependencies: MergeDependencies): Map<string | null, string> {
  const { vehicleDocuments, tracks } = dependencies;
  const localIds = new Map<string | null, string>();
  const stagedVehicles = listStagedItems(dependencies, VEHICLES_DIRECTORY, vehicleSchema);
  const stagedTracks = listStagedItems(dependencies, TRACKS_DIRECTORY, trackSchema);
  const stagedIds = new Set([...stagedVehicles, ...stagedTracks].map(({ id }) => id));
  const isLocalOnly = ({ id }: { id: string }): boolean => !stagedIds.has(id);

  for (const vehicle of stagedVehicles.filter(({ id }) => vehicleDocuments.findItem(id) === null)) {
    const local = vehicleDocuments
      .listItems()
      .filter(isLocalOnly)
      .find(({ name, kind }) => name === vehicle.name && kind === vehicle.kind);
    if (local === undefined) vehicleDocuments.saveItem(vehicle);
    else localIds.set(vehicle.id, local.id);
  }
  for (const track of stagedTracks.filter(({ id }) => tracks.findTrack(id) === null)) {
    const local = tracks
      .listTracks()
      .filter(isLocalOnly)
      .find((candidate) => isSameTrack(candidate, track));
    // The name and the line that the rider chose replace detected ones.
    if (local === undefined || (track.isConfirmed && !local.isConfirmed))
      tracks.saveTrack({ ...track, id: local?.id ?? track.id });
    if (local !== undefined) localIds.set(track.id, local.id);
  }
  return localIds;
}

/** Null for a document that was already damaged on the other phone. */
function readStagedDocument(fileStore: FileStore, sessionId: string): SessionDocument | null {
  try {
    return readJsonDocument(
      fileStore,
      getStagedPath(getSessionFilePath(sessionId, SESSION_DOCUMENT_NAME)),
      sessionDocumentSchema,
    );
  } catch (error) {
    if (error instanceof DocumentError) return null;
    throw error;
  }
}

/** Two phones can import one file under different ids. Two sessions of the backup itself are never merged. */
async function hasIdenticalSession(
  { clock, fileStore, sessions }: MergeDependencies,
  { id, fileName, startedAt }: SessionDocument,
  backupSessionIds: readonly string[],
): Promise<boolean> {
  const filePath = getSessionFilePath(id, fileName);
  const candidates = sessions
    .listSessionsStartedAt(startedAt)
    .filter((session) => !backupSessionIds.includes(session.id));
  for (const localPath of [filePath, ...candidates.map((session) => session.filePath)]) {
    if (await areFilesEqual(fileStore, clock, getStagedPath(filePath), localPath)) return true;
  }
  return false;
}

/** Of two different copies of one session's measurements, keeps the one with more readable data. */
async function repairSession(
  { clock, fileStore, sessionStore }: MergeDependencies,
  { id, fileName }: SessionDocument,
): Promise<boolean> {
  async function countValues(directoryPath: string): Promise<number> {
    const { log } = await readMeasurements(directoryPath, fileName, { clock, fileStore });
    const columns = [log.timeMs, log.fixes.timeMs, ...Object.values(log.channels)];
    return columns.reduce((count, column) => count + column.filter((value) => !Number.isNaN(value)).length, 0);
  }
  if ((await countValues(getStagedPath(getSessionDirectory(id)))) <= (await countValues(getSessionDirectory(id))))
    return false;
  sessionStore.createMarker(id);
  for (const filePath of [FIX_LOG_FILE_NAME, fileName].map((name) => getSessionFilePath(id, name))) {
    if (fileStore.getFileSize(getStagedPath(filePath)) !== null)
      fileStore.renameFile(getStagedPath(filePath), filePath);
  }
  return true;
}

async function mergeSession(
  dependencies: MergeDependencies,
  sessionId: string,
  localIds: Map<string | null, string>,
  backupSessionIds: readonly string[],
): Promise<keyof RestoreResult> {
  const { fileStore, sessionStore, sessions } = dependencies;
  const stagedDocument = readStagedDocument(fileStore, sessionId);
  const isIdUsed = (id: string): boolean => fileStore.listDirectory(getSessionDirectory(id)).length > 0;
  let localId = sessionId;
  if (stagedDocument === null) {
    if (isIdUsed(sessionId)) return 'existingCount';
  } else {
    const document = { ...stagedDocument, id: sessionId };
    if (await hasIdenticalSession(dependencies, document, backupSessionIds)) return 'existingCount';
    if (isIdUsed(sessionId) && sessions.findSession(sessionId)?.startedAt === document.startedAt)
      return (await repairSession(dependencies, document)) ? 'repairedCount' : 'existingCount';
    // In format 1, an id was the start time alone.
    for (let suffix = 2; isIdUsed(localId); suffix++) localId = `${sessionId}-${suffix}`;
    const [vehicleId, trackId] = [document.vehicleId, document.trackId].map((id) => localIds.get(id) ?? id);
    writeJsonDocument(fileStore, getStagedPath(getSessionFilePath(sessionId, SESSION_DOCUMENT_NAME)), {
      ...document,
      id: localId,
      vehicleId,
      trackId,
    });
  }
  sessionStore.createMarker(localId);
  fileStore.renameFile(getStagedPath(getSessionDirectory(sessionId)), getSessionDirectory(localId));
  return 'addedCount';
}

/** Adds what the staged backup has and this phone lacks. After an interruption, running it again completes it. */
export async function mergeStagedBackup(
  dependencies: MergeDependencies,
  backupSessionIds: readonly string[],
): Promise<RestoreResult> {
  const { fileStore, sessionStore } = dependencies;
  const localIds = mergeVehiclesAndTracks(dependencies);
  const result = { addedCount: 0, repairedCount: 0, existingCount: 0 };
  for (const sessionId of fileStore.listDirectory(getStagedPath(SESSIONS_DIRECTORY))) {
    result[
      await sessionStore.enqueueTask(sessionId, () => mergeSession(dependencies, sessionId, localIds, backupSessionIds))
    ]++;
    await dependencies.clock.yieldToEventLoop();
  }
  return result;
}

import { readJsonDocument, writeJsonDocument } from '../runtime/documents';
import type { FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import { createTaskQueue, type EnqueueTask } from '../runtime/taskQueue';
import type { Vehicles } from '../vehicles/vehicles';
import { buildUnindexedSession, type Session, type SessionRepository } from './session';
import { sessionDocumentSchema, type SessionDocument } from './sessionDocument';
import {
  getMarkerPath,
  getSessionCacheDirectory,
  getSessionDirectory,
  getSessionFilePath,
  SESSION_DOCUMENT_NAME,
  UNINDEXED_DIRECTORY,
} from './sessionFiles';

/** A session's document gets this name first when it is deleted, because deleting a directory is not atomic. */
const TOMBSTONE_NAME = 'deleted.json';

/** The sessions' documents and directories. Each change first creates a marker, which the indexer deletes. */
export interface SessionStore {
  /** Call before writing the measurements. A database error does not prevent the recording. */
  openSession: (document: SessionDocument) => Session;
  /** Call once the measurements are no longer written. */
  closeSession: (sessionId: string) => void;
  /** The sessions whose measurements this process is writing. */
  openSessionIds: ReadonlySet<string>;
  /** Returns null when there is none. Throws for a damaged one. */
  readDocument: (sessionId: string) => SessionDocument | null;
  writeDocument: (document: SessionDocument) => void;
  /** Deletes the session's files, its cache and its row. */
  removeSession: (sessionId: string) => void;
  isRemovalPending: (sessionId: string) => boolean;
  createMarker: (sessionId: string) => void;
  deleteMarker: (sessionId: string) => void;
  listMarkedIds: () => string[];
  /** Serializes the operations on one closed session. The key is the session's id. */
  enqueueTask: EnqueueTask;
}

interface SessionStoreDependencies {
  fileStore: FileStore;
  sessions: SessionRepository;
  vehicles: Pick<Vehicles, 'ensureSaved'>;
  logger: Logger;
}

export function createSessionStore({ fileStore, sessions, vehicles, logger }: SessionStoreDependencies): SessionStore {
  const openSessionIds = new Set<string>();
  const getDocumentPath = (sessionId: string): string => getSessionFilePath(sessionId, SESSION_DOCUMENT_NAME);
  const deleteMarker = (sessionId: string): void => fileStore.deletePath(getMarkerPath(sessionId));

  function createMarker(sessionId: string): void {
    fileStore.openWriter(getMarkerPath(sessionId)).close();
    fileStore.syncFile(getMarkerPath(sessionId));
  }

  function writeDocument(document: SessionDocument): void {
    if (!openSessionIds.has(document.id)) createMarker(document.id);
    if (document.vehicleId !== null) vehicles.ensureSaved(document.vehicleId);
    writeJsonDocument(fileStore, getDocumentPath(document.id), sessionDocumentSchema.parse(document));
  }

  return {
    openSession(document) {
      writeDocument(document);
      openSessionIds.add(document.id);
      const session = buildUnindexedSession(document);
      runIsolated(logger, `Inserting session ${session.id}`, () => sessions.saveSession(session, []));
      return session;
    },
    closeSession: (sessionId) => openSessionIds.delete(sessionId),
    openSessionIds,
    readDocument(id) {
      const document = readJsonDocument(fileStore, getDocumentPath(id), sessionDocumentSchema);
      return document && { ...document, id };
    },
    writeDocument,
    removeSession(sessionId) {
      openSessionIds.delete(sessionId);
      // On a full disk, nothing can be written until the files are gone.
      runIsolated(logger, `Marking session ${sessionId} as deleted`, () => {
        createMarker(sessionId);
        if (fileStore.getFileSize(getDocumentPath(sessionId)) !== null)
          fileStore.renameFile(getDocumentPath(sessionId), getSessionFilePath(sessionId, TOMBSTONE_NAME));
      });
      fileStore.deletePath(getSessionCacheDirectory(sessionId));
      for (const fileName of fileStore.listDirectory(getSessionDirectory(sessionId))) {
        if (fileName !== TOMBSTONE_NAME) fileStore.deletePath(getSessionFilePath(sessionId, fileName));
      }
      fileStore.deletePath(getSessionDirectory(sessionId));
      sessions.deleteSession(sessionId);
      deleteMarker(sessionId);
    },
    isRemovalPending: (sessionId) => fileStore.getFileSize(getSessionFilePath(sessionId, TOMBSTONE_NAME)) !== null,
    createMarker,
    deleteMarker,
    listMarkedIds: () => fileStore.listDirectory(UNINDEXED_DIRECTORY),
    enqueueTask: createTaskQueue(),
  };
}

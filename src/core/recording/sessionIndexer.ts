import type { FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import type { EnqueueTask } from '../runtime/taskQueue';
import type { Lap } from '../telemetry/lap';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { Session, SessionRepository } from './session';
import { getMarkerPath, getSessionCacheDirectory, getSessionDirectory } from './sessionFiles';

/** What the database holds of a file's content. */
export interface FileSummary {
  durationMs: number;
  sampleCount: number;
  flashCount: number;
  laps: readonly Lap[];
}

/** Derives data from a closed file. It runs inside the session's task queue, and again after an interruption. */
export type SessionProcessor = (session: Session) => Promise<void>;

/** Keeps the rows in agreement with the files. A marker file outlives any step that a kill or an error interrupts. */
export interface SessionIndexer {
  /** Call before creating the session's file. A database error does not prevent the recording. */
  openSession: (session: Session) => void;
  /** Stores the summary, runs the processors, and sets the final state. */
  closeSession: (session: Session, summary: FileSummary, state: 'finished' | 'failed') => Promise<void>;
  /** Runs `changeFile`, which also updates the row, in the session's task queue, unless the session is open or gone. */
  changeSessionFile: (sessionId: string, changeFile: (session: Session) => Promise<void>) => Promise<void>;
  /** Deletes the session's files, its cached copies and its row. */
  removeSession: (sessionId: string) => void;
  addProcessor: (processor: SessionProcessor) => void;
}

interface SessionIndexerDependencies {
  fileStore: FileStore;
  sessions: SessionRepository;
  enqueueSessionTask: EnqueueTask;
  logger: Logger;
}

export function summarizeLog(log: TelemetryLog): FileSummary {
  return {
    durationMs: log.durationMs,
    sampleCount: log.timeMs.length,
    flashCount: log.flashTimesMs.length,
    laps: log.laps,
  };
}

export function createSessionIndexer({
  fileStore,
  sessions,
  enqueueSessionTask,
  logger,
}: SessionIndexerDependencies): SessionIndexer {
  const processors: SessionProcessor[] = [];
  const createMarker = (sessionId: string): void => fileStore.openWriter(getMarkerPath(sessionId)).close();
  const deleteMarker = (sessionId: string): void => fileStore.deletePath(getMarkerPath(sessionId));

  return {
    openSession(session) {
      createMarker(session.id);
      runIsolated(logger, `Inserting session ${session.id}`, () => sessions.insertSession(session));
    },
    closeSession: (session, { laps, ...counts }, state) =>
      enqueueSessionTask(session.id, async () => {
        const fileSizeBytes = fileStore.getFileSize(session.filePath);
        if (fileSizeBytes === null) return;
        if (sessions.findSession(session.id) === null) sessions.insertSession(session);
        const endedAt = new Date(Date.parse(session.startedAt) + counts.durationMs).toISOString();
        sessions.replaceLaps(session.id, laps, { ...counts, fileSizeBytes, endedAt });
        let hasFailed = false;
        for (const processSession of processors) {
          await processSession(sessions.findSession(session.id) ?? session).catch((error: unknown) => {
            hasFailed = true;
            logger.error(`Processing session ${session.id} failed; the next launch repeats it`, error);
          });
        }
        // A session that is being rebuilt after the loss of the database has no marker yet.
        if (hasFailed) createMarker(session.id);
        sessions.updateSession(session.id, { state });
        if (!hasFailed) deleteMarker(session.id);
      }),
    changeSessionFile: (sessionId, changeFile) =>
      enqueueSessionTask(sessionId, async () => {
        const session = sessions.findSession(sessionId);
        if (session === null || session.state === 'recording') return;
        // An earlier failure's marker stays until recovery has read the file.
        const wasMarked = fileStore.getFileSize(getMarkerPath(sessionId)) !== null;
        createMarker(sessionId);
        await changeFile(session);
        if (!wasMarked) deleteMarker(sessionId);
      }),
    removeSession(sessionId) {
      // On a full disk, neither the marker nor the database can be written until the files are gone.
      runIsolated(logger, `Marking session ${sessionId}`, () => createMarker(sessionId));
      fileStore.deletePath(getSessionCacheDirectory(sessionId));
      fileStore.deletePath(getSessionDirectory(sessionId));
      sessions.deleteSession(sessionId);
      deleteMarker(sessionId);
    },
    addProcessor: (processor) => processors.push(processor),
  };
}

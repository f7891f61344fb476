import type { RecordingStart } from '../formats/srt/srtWriter';
import { assertSpaceForFile } from '../recording/freeSpace';
import {
  buildSessionDocument,
  buildSessionId,
  type SessionDocument,
  type SessionPatch,
} from '../recording/sessionDocument';
import type { SessionStore } from '../recording/sessionStore';
import type { Clock } from '../runtime/clock';
import { scaleProgress, type ReportProgress } from '../runtime/computation';
import { readChunks, replaceFile, type FileStore, type ReadableFile } from '../runtime/fileStore';
import { containsMidpoint, type LapInterval } from '../telemetry/lap';
import type { LapEdits, TimingMethod } from '../telemetry/lapEdits';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { LoadEstimate } from './estimateCache';
import type { IndexSession, LoadedSession } from './sessionIndexer';

interface SessionImport {
  original: ReadableFile & { fileName: string };
  /** What `readTelemetry` returned for `original`, so that it is not read twice. */
  log: TelemetryLog;
  start: RecordingStart;
  /** By default, the session has a name from its start, and belongs to an unnamed friend. */
  details: SessionPatch;
}

/** The rider's actions on closed sessions. An edit resolves once the session's row is current. */
export interface SessionLibrary {
  loadSession: IndexSession;
  editSession: (sessionId: string, patch: SessionPatch) => Promise<LoadedSession>;
  setLapExclusion: (sessionId: string, lap: LapInterval, isExcluded: boolean) => Promise<LoadedSession>;
  setTimingMethod: (sessionId: string, timingMethod: TimingMethod) => Promise<LoadedSession>;
  /** Stores the original's bytes. After an error, also one that `onProgress` throws, nothing of it is stored. */
  addImportedSession: (sessionImport: SessionImport, onProgress?: ReportProgress) => Promise<LoadedSession>;
  /** Deletes the row, the files, and every cached copy and export. */
  deleteSession: (sessionId: string) => Promise<void>;
}

interface SessionLibraryDependencies {
  clock: Clock;
  createId: () => string;
  fileStore: FileStore;
  sessionStore: SessionStore;
  loadEstimate: LoadEstimate;
  indexSession: IndexSession;
}

export function createSessionLibrary(dependencies: SessionLibraryDependencies): SessionLibrary {
  const { clock, createId, fileStore, sessionStore, loadEstimate, indexSession } = dependencies;

  function changeClosedSession(sessionId: string, applyChange: () => void): Promise<void> {
    return sessionStore.enqueueTask(sessionId, () => {
      if (sessionStore.openSessionIds.has(sessionId)) throw new Error(`Session ${sessionId} is still being written`);
      applyChange();
    });
  }

  async function editDocument(
    sessionId: string,
    buildPatch: (document: SessionDocument) => SessionPatch,
  ): Promise<LoadedSession> {
    await changeClosedSession(sessionId, () => {
      const document = sessionStore.readDocument(sessionId);
      if (document !== null) sessionStore.writeDocument({ ...document, ...buildPatch(document) });
    });
    return indexSession(sessionId);
  }

  async function editLaps(
    sessionId: string,
    buildPatch: (edits: LapEdits) => Partial<LapEdits>,
  ): Promise<LoadedSession> {
    const loaded = await indexSession(sessionId);
    return editDocument(sessionId, (document) => {
      const edits = document.lapEdits ?? loaded.lapEdits;
      return { lapEdits: { ...edits, ...buildPatch(edits) } };
    });
  }

  return {
    loadSession: indexSession,
    editSession: (sessionId, patch) => editDocument(sessionId, () => patch),
    setLapExclusion: (sessionId, lap, isExcluded) =>
      editLaps(sessionId, ({ excludedIntervals }) => ({
        excludedIntervals: [
          ...excludedIntervals.filter((interval) => !containsMidpoint(lap, interval)),
          ...(isExcluded ? [lap] : []),
        ],
      })),
    setTimingMethod: (sessionId, timingMethod) => editLaps(sessionId, () => ({ timingMethod })),
    async addImportedSession({ original, log, start, details }, onProgress) {
      assertSpaceForFile(fileStore, original.sizeBytes);
      const extension = /\.(?!tmp$)\w{1,8}$/.exec(original.fileName.toLowerCase())?.[0] ?? '.dat';
      const document = {
        ...buildSessionDocument(buildSessionId(start, createId()), start, `original${extension}`),
        ...details,
      };
      try {
        const { filePath } = sessionStore.openSession(document);
        await replaceFile(fileStore, filePath, (writer) => readChunks(original.openReader(), clock, writer.writeBytes));
        await loadEstimate(document, scaleProgress(onProgress, 0, 0.9), log);
        onProgress?.(0.9);
        sessionStore.writeDocument({ ...document, state: 'finished' });
      } catch (error) {
        sessionStore.removeSession(document.id);
        throw error;
      }
      sessionStore.closeSession(document.id);
      return indexSession(document.id);
    },
    deleteSession: (sessionId) => changeClosedSession(sessionId, () => sessionStore.removeSession(sessionId)),
  };
}

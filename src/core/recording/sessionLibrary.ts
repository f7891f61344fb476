import { SRT_MIME_TYPE } from '../formats/srt/srtWriter';
import { createWholeBlockCopier } from '../formats/srt/wholeBlockCopier';
import type { Clock } from '../runtime/clock';
import type { ShareSheet } from '../runtime/devicePorts';
import { readChunks, replaceFile, type FileStore, type FileWriter } from '../runtime/fileStore';
import type { EnqueueTask } from '../runtime/taskQueue';
import { assertFreeSpace, MIN_FREE_BYTES_TO_START } from './recorder';
import type { Session, SessionRepository } from './session';
import { buildSharedFileName, getSessionCacheDirectory, sessionNameSchema } from './sessionFiles';
import type { SessionIndexer } from './sessionIndexer';

export interface SharedCopy {
  /** Includes its dot. */
  extension: string;
  mimeType: string;
  writeContent: (writer: FileWriter) => Promise<void>;
}

/** The rider's actions on a stored session. */
export interface SessionLibrary {
  renameSession: (sessionId: string, name: string) => void;
  /** Deletes the row, the files, and every cached copy and export. */
  deleteSession: (sessionId: string) => Promise<void>;
  shareRecording: (session: Session) => Promise<void>;
  /** Writes a file named after the session into its cache directory, and opens the share sheet. */
  shareCopy: (session: Session, copy: SharedCopy) => Promise<void>;
}

interface SessionLibraryDependencies {
  clock: Clock;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  sessions: SessionRepository;
  sessionIndexer: SessionIndexer;
  enqueueSessionTask: EnqueueTask;
  getRecordingSessionId: () => string | undefined;
}

/** Throws when a file of `sizeBytes` would leave too little space to record. */
export function assertSpaceForFile(fileStore: FileStore, sizeBytes: number): void {
  assertFreeSpace(fileStore, sizeBytes + MIN_FREE_BYTES_TO_START);
}

export function createSessionLibrary(dependencies: SessionLibraryDependencies): SessionLibrary {
  const { clock, fileStore, shareSheet, sessions, sessionIndexer, enqueueSessionTask } = dependencies;

  async function shareCopy(session: Session, { extension, mimeType, writeContent }: SharedCopy): Promise<void> {
    // A copy is at most about as large as the recording.
    if (dependencies.getRecordingSessionId() !== undefined) assertSpaceForFile(fileStore, session.fileSizeBytes);
    const copyPath = `${getSessionCacheDirectory(session.id)}/${buildSharedFileName(session.name, extension)}`;
    await enqueueSessionTask(session.id, () => replaceFile(fileStore, copyPath, writeContent));
    await shareSheet.shareFile(copyPath, mimeType);
  }

  return {
    renameSession: (sessionId, name) => sessions.updateSession(sessionId, { name: sessionNameSchema.parse(name) }),
    deleteSession: (sessionId) =>
      enqueueSessionTask(sessionId, () => {
        if (sessionId === dependencies.getRecordingSessionId())
          throw new Error(`Session ${sessionId} is being recorded`);
        sessionIndexer.removeSession(sessionId);
      }),
    shareRecording: (session) =>
      shareCopy(session, {
        extension: '.SRT',
        mimeType: SRT_MIME_TYPE,
        async writeContent(writer) {
          const copier = createWholeBlockCopier(writer.writeBytes);
          await readChunks(fileStore.openReader(session.filePath), clock, copier.pushChunk);
          copier.finishCopy();
        },
      }),
    shareCopy,
  };
}

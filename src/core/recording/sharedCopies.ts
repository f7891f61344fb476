import type { ShareSheet } from '../runtime/devicePorts';
import { replaceFile, type FileStore, type FileWriter } from '../runtime/fileStore';
import { assertSpaceForFile } from './freeSpace';
import type { Session } from './session';
import { buildSharedFileName, getSessionCacheDirectory } from './sessionFiles';
import type { SessionStore } from './sessionStore';

interface SharedCopy {
  /** Includes its dot. */
  extension: string;
  mimeType: string;
  writeContent: (writer: FileWriter) => Promise<void>;
}

/** Writes a file named after the session into its cache directory, and opens the share sheet. */
export type ShareCopy = (session: Session, copy: SharedCopy) => Promise<void>;

export interface CopySharer {
  shareCopy: ShareCopy;
  /** Only writes the file. Resolves to its path. */
  writeCopy: (session: Session, copy: SharedCopy) => Promise<string>;
}

interface SharedCopyDependencies {
  fileStore: FileStore;
  shareSheet: ShareSheet;
  sessionStore: SessionStore;
  getSharedName: (session: Session) => string;
}

export function createCopySharer({
  fileStore,
  shareSheet,
  sessionStore,
  getSharedName,
}: SharedCopyDependencies): CopySharer {
  async function writeCopy(session: Session, { extension, writeContent }: SharedCopy): Promise<string> {
    // A copy is at most about as large as the recording.
    if (sessionStore.openSessionIds.size > 0) assertSpaceForFile(fileStore, session.fileSizeBytes);
    const copyPath = `${getSessionCacheDirectory(session.id)}/${buildSharedFileName(getSharedName(session), extension)}`;
    await sessionStore.enqueueTask(session.id, () => {
      if (sessionStore.readDocument(session.id) === null) throw new Error(`Session ${session.id} does not exist`);
      return replaceFile(fileStore, copyPath, writeContent);
    });
    return copyPath;
  }
  return {
    writeCopy,
    async shareCopy(session, copy) {
      await shareSheet.shareFile(await writeCopy(session, copy), copy.mimeType);
    },
  };
}

import type { FileStore, FileWriter } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import { FIX_LOG_FILE_NAME, getSessionFilePath, RECORDING_FILE_NAME } from './sessionFiles';

/** The two files that a recording appends to. No method throws or rejects. */
export interface RecordingFiles {
  /** Returns false from the first failed write on, and then writes nothing, so only a file's end can be truncated. */
  appendBytes: (blockBytes: Uint8Array, fixBytes: Uint8Array) => boolean;
  syncFiles: () => Promise<void>;
  closeFiles: () => void;
}

export function openRecordingFiles(fileStore: FileStore, logger: Logger, sessionId: string): RecordingFiles {
  const filePaths = [RECORDING_FILE_NAME, FIX_LOG_FILE_NAME].map((fileName) => getSessionFilePath(sessionId, fileName));
  const writers: FileWriter[] = [];
  let isIntact = true;

  function closeFiles(): void {
    for (const { close } of writers) runIsolated(logger, `Closing a file of session ${sessionId}`, close);
  }

  try {
    for (const filePath of filePaths) writers.push(fileStore.openWriter(filePath));
  } catch (error) {
    closeFiles();
    throw error;
  }
  return {
    appendBytes(...chunks) {
      try {
        if (isIntact) chunks.forEach((bytes, index) => bytes.length > 0 && writers[index].writeBytes(bytes));
      } catch (error) {
        isIntact = false;
        logger.error(`Writing session ${sessionId} failed`, error);
      }
      return isIntact;
    },
    async syncFiles() {
      try {
        await Promise.all(filePaths.map(async (filePath) => fileStore.syncFileAsync(filePath)));
      } catch (error) {
        logger.warn(`Syncing session ${sessionId} failed`, error);
      }
    },
    closeFiles,
  };
}

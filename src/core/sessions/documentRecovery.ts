import { buildSessionDocument, type SessionDocument } from '../recording/sessionDocument';
import {
  FIX_LOG_FILE_NAME,
  getSessionDirectory,
  getSessionFilePath,
  MEASUREMENT_FILE_PATTERN,
  RECORDING_FILE_NAME,
  SESSION_DOCUMENT_NAME,
} from '../recording/sessionFiles';
import type { SessionStore } from '../recording/sessionStore';
import type { Clock } from '../runtime/clock';
import { DocumentError } from '../runtime/documents';
import { isTemporaryPath, type FileStore } from '../runtime/fileStore';
import type { Logger } from '../runtime/logger';
import { readMeasurements } from './measurements';

interface RecoveryDependencies {
  clock: Clock;
  fileStore: FileStore;
  sessionStore: SessionStore;
  logger: Logger;
}

/** A damaged document is renamed, not deleted. */
function readIntactDocument(
  { fileStore, sessionStore, logger }: RecoveryDependencies,
  sessionId: string,
): SessionDocument | null {
  try {
    return sessionStore.readDocument(sessionId);
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    logger.error(`The document of session ${sessionId} is damaged`, error);
    const documentPath = getSessionFilePath(sessionId, SESSION_DOCUMENT_NAME);
    fileStore.renameFile(documentPath, `${documentPath}.damaged`);
    return null;
  }
}

async function rebuildDocument(
  { clock, fileStore }: RecoveryDependencies,
  sessionId: string,
  fileNames: string[],
): Promise<SessionDocument> {
  const fileName = fileNames.find((name) => MEASUREMENT_FILE_PATTERN.test(name)) ?? RECORDING_FILE_NAME;
  const { log } = await readMeasurements(getSessionDirectory(sessionId), fileName, { clock, fileStore });
  const start = { startEpochMs: log.startEpochMs ?? clock.getEpochMs(), utcOffsetMin: log.utcOffsetMin ?? 0 };
  const fileLapsVersion = fileNames.includes(FIX_LOG_FILE_NAME) ? null : '';
  return { ...buildSessionDocument(sessionId, start, fileName), state: 'finished', fileLapsVersion };
}

/**
 * Finishes what a kill interrupted in a closed session's directory, and returns its document. Returns null after
 * removing a session that was being deleted, that has no file, or whose import did not complete.
 */
export async function recoverDocument(
  dependencies: RecoveryDependencies,
  sessionId: string,
): Promise<{ document: SessionDocument; isSaved: boolean } | null> {
  const { fileStore, sessionStore } = dependencies;
  const allNames = fileStore.listDirectory(getSessionDirectory(sessionId));
  for (const name of allNames.filter(isTemporaryPath)) fileStore.deletePath(getSessionFilePath(sessionId, name));
  const fileNames = allNames.filter((name) => !isTemporaryPath(name));
  const stored = readIntactDocument(dependencies, sessionId);
  if (stored !== null && stored.state !== 'recording') return { document: stored, isSaved: true };
  // An import's original appears only once it is whole.
  const isImportIncomplete = stored?.origin === 'imported' && !fileNames.includes(stored.fileName);
  if (fileNames.length === 0 || isImportIncomplete || sessionStore.isRemovalPending(sessionId)) {
    sessionStore.removeSession(sessionId);
    return null;
  }
  for (const name of [RECORDING_FILE_NAME, FIX_LOG_FILE_NAME].filter((fileName) => fileNames.includes(fileName)))
    await fileStore.syncFileAsync(getSessionFilePath(sessionId, name));
  const document: SessionDocument =
    stored === null
      ? await rebuildDocument(dependencies, sessionId, fileNames)
      : { ...stored, state: stored.origin === 'recorded' ? 'failed' : 'finished' };
  return { document, isSaved: false };
}

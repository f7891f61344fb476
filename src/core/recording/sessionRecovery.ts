import { z } from 'zod';

import type { Clock } from '../runtime/clock';
import { getTemporaryPath, type FileStore } from '../runtime/fileStore';
import type { Logger } from '../runtime/logger';
import type { SettingsGroup } from '../runtime/settings';
import type { EnqueueTask } from '../runtime/taskQueue';
import type { SessionRepository } from './session';
import { buildNewSession, getRecordingPath, SESSIONS_DIRECTORY, UNINDEXED_DIRECTORY } from './sessionFiles';
import { summarizeLog, type SessionIndexer } from './sessionIndexer';
import type { ReadSessionLog } from './sessionLogReader';

/** A new database has no such group, which is how its loss is detected without listing the sessions at each launch. */
export const indexStatusSchema = z.object({ isComplete: z.boolean().default(false) });

/** Every block is shorter than this, so a larger file without a whole block is damaged, and is kept. */
const MAX_EMPTY_RECORDING_BYTES = 1024;

interface RecoveryDependencies {
  clock: Clock;
  fileStore: FileStore;
  sessions: SessionRepository;
  sessionIndexer: SessionIndexer;
  indexStatus: SettingsGroup<z.infer<typeof indexStatusSchema>>;
  enqueueSessionTask: EnqueueTask;
  readSessionLog: ReadSessionLog;
  logger: Logger;
}

/** Returns true for a recording that a kill cut short. A session that holds nothing is removed. */
async function indexSessionFile(
  { clock, fileStore, sessions, sessionIndexer, enqueueSessionTask, readSessionLog }: RecoveryDependencies,
  sessionId: string,
  wasInterrupted: boolean,
): Promise<boolean> {
  const storedSession = sessions.findSession(sessionId);
  const origin = fileStore.getFileSize(getRecordingPath(sessionId, 'imported')) === null ? 'recorded' : 'imported';
  const filePath = storedSession?.filePath ?? getRecordingPath(sessionId, origin);
  await enqueueSessionTask(sessionId, () => fileStore.deletePath(getTemporaryPath(filePath)));
  const fileSizeBytes = fileStore.getFileSize(filePath) ?? 0;
  const log = fileSizeBytes === 0 ? null : await readSessionLog(filePath);
  if (log === null || (log.timeMs.length === 0 && fileSizeBytes <= MAX_EMPTY_RECORDING_BYTES)) {
    sessionIndexer.removeSession(sessionId);
    return false;
  }
  const start = { startEpochMs: log.startEpochMs ?? clock.getEpochMs(), utcOffsetMin: log.utcOffsetMin ?? 0 };
  const session = storedSession ?? buildNewSession(sessionId, start, origin);
  // An import's file appears only once it is whole.
  const isTruncated = session.state === 'recording' && wasInterrupted && origin === 'recorded';
  const state = isTruncated || session.state === 'failed' ? 'failed' : 'finished';
  await sessionIndexer.closeSession(session, summarizeLog(log), state);
  return isTruncated;
}

/**
 * Indexes the recordings that a kill interrupted, and every session if the database is new. Call at launch, before
 * a recording can start. Returns the ids of the interrupted recordings; a failure is retried at the next launch.
 */
export async function recoverSessions(dependencies: RecoveryDependencies): Promise<string[]> {
  const { fileStore, sessions, indexStatus, logger } = dependencies;
  const recoveredIds: string[] = [];
  try {
    const { isComplete } = indexStatus.store.getState();
    const interruptedIds = fileStore.listDirectory(UNINDEXED_DIRECTORY);
    const isUnindexed = (sessionId: string): boolean =>
      (sessions.findSession(sessionId)?.state ?? 'recording') === 'recording';
    const unlistedIds = isComplete ? [] : fileStore.listDirectory(SESSIONS_DIRECTORY).filter(isUnindexed);
    let hasFailed = false;
    for (const sessionId of new Set([...interruptedIds, ...unlistedIds])) {
      try {
        const isTruncated = await indexSessionFile(dependencies, sessionId, interruptedIds.includes(sessionId));
        if (isTruncated) recoveredIds.push(sessionId);
      } catch (error) {
        hasFailed = true;
        logger.error(`Recovering session ${sessionId} failed`, error);
      }
    }
    if (!isComplete && !hasFailed) indexStatus.updateValues({ isComplete: true });
  } catch (error) {
    logger.error('Session recovery failed', error);
  }
  return recoveredIds;
}

import { z } from 'zod';

import type { SessionRepository } from '../recording/session';
import { getSessionCacheDirectory, getSessionDirectory, SESSIONS_DIRECTORY } from '../recording/sessionFiles';
import type { SessionStore } from '../recording/sessionStore';
import type { Clock } from '../runtime/clock';
import type { ReportProgress } from '../runtime/computation';
import { ID_PATTERN } from '../runtime/documents';
import type { FileStore } from '../runtime/fileStore';
import type { Logger } from '../runtime/logger';
import type { SettingsGroup } from '../runtime/settings';
import type { Unsubscribe } from '../runtime/subscription';
import type { TrackRepository } from '../timing/tracks/track';
import { hasZeroBytes } from './measurements';
import { getInputVersion, MissingSessionError, type IndexSession } from './sessionIndexer';

/** A new database has no such group, which is how its loss is detected without listing the sessions at each launch. */
export const indexStatusSchema = z.object({ isComplete: z.boolean().default(false) });

/** Keeps the rows current in the background. A failure is logged, and the next launch repeats that work. */
export interface IndexUpdater {
  /** Indexes a session that the rider waits for. The background work pauses meanwhile. */
  loadSession: IndexSession;
  /** Call at launch. Resolves to the ids of the recordings that a kill interrupted, once those are indexed. */
  recoverSessions: () => Promise<string[]>;
  /** Indexes each session whose row is missing or outdated. It runs automatically after a change to a track. */
  updateIndex: (onProgress?: ReportProgress) => Promise<void>;
  /** Reads every recording, and indexes those again that were damaged after their row was written. */
  verifySessions: () => Promise<void>;
  dispose: Unsubscribe;
}

interface IndexUpdaterDependencies {
  clock: Clock;
  fileStore: FileStore;
  sessionStore: SessionStore;
  sessions: SessionRepository;
  tracks: TrackRepository;
  indexSession: IndexSession;
  indexStatus: SettingsGroup<z.infer<typeof indexStatusSchema>>;
  logger: Logger;
}

export function createIndexUpdater(dependencies: IndexUpdaterDependencies): IndexUpdater {
  const { clock, fileStore, sessionStore, sessions, tracks, indexSession, indexStatus, logger } = dependencies;
  const pendingLoads = new Set<Promise<unknown>>();
  let lastUpdate = Promise.resolve();
  let isDisposed = false;

  async function indexSessions(sessionIds: string[], onProgress?: ReportProgress): Promise<void> {
    for (const [index, sessionId] of sessionIds.entries()) {
      while (pendingLoads.size > 0) await Promise.all(pendingLoads);
      if (isDisposed) return;
      await indexSession(sessionId, (fraction) => onProgress?.((index + fraction) / sessionIds.length)).catch(
        (error: unknown) => {
          if (!(error instanceof MissingSessionError)) logger.error(`Indexing session ${sessionId} failed`, error);
        },
      );
      await clock.yieldToEventLoop();
    }
  }

  function listIdsWithoutRow(): string[] {
    if (indexStatus.store.getState().isComplete) return [];
    const sessionIds = fileStore.listDirectory(SESSIONS_DIRECTORY).filter((id) => ID_PATTERN.test(id));
    return sessionIds
      .filter((id) => sessions.findSession(id) === null)
      .sort()
      .reverse();
  }

  async function indexOutdatedSessions(onProgress?: ReportProgress): Promise<void> {
    await clock.yieldToEventLoop();
    if (isDisposed) return;
    const outdatedIds = sessions
      .listInputVersions()
      .filter(({ trackId, inputVersion }) => inputVersion !== getInputVersion(tracks, trackId))
      .map(({ id }) => id);
    await indexSessions(
      [...new Set([...sessionStore.listMarkedIds(), ...listIdsWithoutRow(), ...outdatedIds])],
      onProgress,
    );
    if (!indexStatus.store.getState().isComplete && listIdsWithoutRow().length === 0)
      indexStatus.updateValues({ isComplete: true });
  }

  async function indexDamagedSessions(): Promise<void> {
    for (const { id, filePath, fileSizeBytes, damage } of sessions.listSessions(Number.MAX_SAFE_INTEGER)) {
      if (isDisposed) return;
      if (damage !== null || sessionStore.openSessionIds.has(id)) continue;
      await sessionStore.enqueueTask(id, async () => {
        const hasOtherSize = fileStore.getFileSize(filePath) !== fileSizeBytes;
        if (!hasOtherSize && !(await hasZeroBytes(getSessionDirectory(id), { clock, fileStore }))) return;
        sessionStore.createMarker(id);
        fileStore.deletePath(getSessionCacheDirectory(id));
      });
    }
    await indexOutdatedSessions();
  }

  const enqueueUpdate = (runUpdate: () => Promise<void>): Promise<void> =>
    (lastUpdate = lastUpdate
      .then(runUpdate)
      .catch((error: unknown) => logger.error('Updating the index failed', error)));
  const updateIndex: IndexUpdater['updateIndex'] = (onProgress) =>
    enqueueUpdate(() => indexOutdatedSessions(onProgress));

  function isInterruptedRecording(sessionId: string): boolean {
    try {
      const document = sessionStore.readDocument(sessionId);
      return document?.state === 'recording' && document.origin === 'recorded';
    } catch {
      return false;
    }
  }

  const unsubscribe = tracks.onChange(() => void updateIndex());
  return {
    loadSession(sessionId, onProgress) {
      const load = indexSession(sessionId, onProgress);
      const settledLoad: Promise<unknown> = load.catch(() => undefined).then(() => pendingLoads.delete(settledLoad));
      pendingLoads.add(settledLoad);
      return load;
    },
    async recoverSessions() {
      const interruptedIds = sessionStore.listMarkedIds().filter(isInterruptedRecording);
      await indexSessions(interruptedIds);
      void updateIndex();
      return interruptedIds;
    },
    updateIndex,
    verifySessions: () => enqueueUpdate(indexDamagedSessions),
    dispose() {
      isDisposed = true;
      unsubscribe();
    },
  };
}

import { createSessionAnalyzer, type SessionAnalyzer } from '../core/analysis/sessionAnalyzer';
import type { SessionRepository } from '../core/recording/session';
import { createSessionStore, type SessionStore } from '../core/recording/sessionStore';
import { createCopySharer, type CopySharer } from '../core/recording/sharedCopies';
import { openDocumentCollection } from '../core/runtime/documents';
import { buildSharedName } from '../core/season/sessionDays';
import { findSessionTitle, type SessionHistory } from '../core/season/trackHistory';
import { createEstimateLoader } from '../core/sessions/estimateCache';
import { createIndexUpdater, indexStatusSchema, type IndexUpdater } from '../core/sessions/indexUpdater';
import { createSessionIndexer } from '../core/sessions/sessionIndexer';
import { createSessionLibrary, type SessionLibrary } from '../core/sessions/sessionLibrary';
import { trackSchema, type TrackRepository } from '../core/timing/tracks/track';
import { createTrackRepository, TRACKS_DIRECTORY } from '../core/timing/tracks/trackRepository';
import { createSessionHistoryRepository } from '../storage/sessionHistoryRepository';
import { createSessionRepository } from '../storage/sessionRepository';
import type { BasePorts, BaseServices } from './baseServices';

export interface SessionServices extends CopySharer {
  sessions: SessionRepository;
  tracks: TrackRepository;
  sessionStore: SessionStore;
  sessionLibrary: SessionLibrary;
  indexUpdater: IndexUpdater;
  sessionHistory: SessionHistory;
  sessionAnalyzer: SessionAnalyzer;
}

type Dependencies = Pick<BaseServices, 'logger' | 'vehicles' | 'openSettings' | 'addDisposers'>;

export function createSessionServices(
  { clock, createId, database, fileStore, shareSheet }: BasePorts,
  { logger, vehicles, openSettings, addDisposers }: Dependencies,
): SessionServices {
  const sessions = createSessionRepository(database);
  const sessionHistory = createSessionHistoryRepository(database);
  const tracks = createTrackRepository(
    openDocumentCollection({ fileStore, logger }, TRACKS_DIRECTORY, trackSchema),
    createId,
  );
  const sessionStore = createSessionStore({ fileStore, sessions, vehicles, logger });
  const loadEstimate = createEstimateLoader({ clock, fileStore, vehicles, logger });
  const indexSession = createSessionIndexer({ clock, fileStore, sessionStore, sessions, tracks, loadEstimate, logger });
  const indexStatus = openSettings('indexStatus', indexStatusSchema);
  const indexUpdater = createIndexUpdater({
    clock,
    fileStore,
    sessionStore,
    sessions,
    tracks,
    indexSession,
    indexStatus,
    logger,
  });
  addDisposers(indexUpdater.dispose);
  return {
    sessions,
    tracks,
    sessionStore,
    sessionLibrary: createSessionLibrary({
      clock,
      createId,
      fileStore,
      sessionStore,
      loadEstimate,
      indexSession: indexUpdater.loadSession,
    }),
    indexUpdater,
    sessionHistory,
    sessionAnalyzer: createSessionAnalyzer({ clock, loadSession: indexSession }),
    ...createCopySharer({
      fileStore,
      shareSheet,
      sessionStore,
      getSharedName: (session) => buildSharedName(session, findSessionTitle({ tracks, sessionHistory }, session)),
    }),
  };
}

import { shallow } from 'zustand/vanilla/shallow';

import { isIncomplete } from '../formats/missingParts';
import { buildUnindexedSession, type Session, type SessionRepository } from '../recording/session';
import type { SessionDocument } from '../recording/sessionDocument';
import type { SessionStore } from '../recording/sessionStore';
import type { Clock } from '../runtime/clock';
import { runInSteps, scaleProgress, type ReportProgress } from '../runtime/computation';
import { CodedError } from '../runtime/errors';
import type { FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import { createTaskQueue } from '../runtime/taskQueue';
import type { LapEdits } from '../telemetry/lapEdits';
import type { EstimatedLog } from '../telemetry/trajectory';
import { applyTiming, deriveLaps, type SessionLaps } from '../timing/deriveLaps';
import { adoptLiveGates } from '../timing/live/liveGates';
import { findOrDetectTrack } from '../timing/tracks/findOrDetectTrack';
import type { Track, TrackRepository } from '../timing/tracks/track';
import { recoverDocument } from './documentRecovery';
import { DERIVATION_VERSION, type Estimate, type LoadEstimate } from './estimateCache';
import { getTrackVersion, selectLapInputs } from './fileLaps';

/** A session with everything that is derived from it. */
export interface LoadedSession {
  session: Session;
  /** Its `laps` and `gate` are those of `timing`, so it can be exported as it is. */
  log: EstimatedLog;
  track: Track | null;
  timing: SessionLaps;
  lapEdits: LapEdits;
}

export class MissingSessionError extends CodedError<'missingSession'> {}

/**
 * Derives a closed session from its current files and track, and stores its row. It also succeeds when nothing can be
 * stored, and the next launch then repeats it. Rejects with a MissingSessionError for an open or a deleted session.
 */
export type IndexSession = (sessionId: string, onProgress?: ReportProgress) => Promise<LoadedSession>;

interface SessionIndexerDependencies {
  clock: Clock;
  fileStore: FileStore;
  sessionStore: SessionStore;
  sessions: SessionRepository;
  tracks: TrackRepository;
  loadEstimate: LoadEstimate;
  logger: Logger;
}

/** A session without a track depends on every saved track, because it can match any of them. */
export function getInputVersion(tracks: TrackRepository, trackId: string | null): string {
  const track = tracks.findTrack(trackId);
  const sumGates = (sum: number, { gate }: Track): number =>
    sum + Math.round(1e6 * (gate.latitudeDeg + gate.longitudeDeg));
  return `${DERIVATION_VERSION}:${track === null ? tracks.listTracks().reduce(sumGates, 0) : getTrackVersion(track)}`;
}

function findDamage(
  { log, isDamaged }: Estimate,
  { expectedDurationMs, missingParts }: SessionDocument,
): Session['damage'] {
  if (log.timeMs.length === 0) return 'unreadable';
  return isDamaged || isIncomplete(missingParts) || log.durationMs < (expectedDurationMs ?? 0) ? 'incomplete' : null;
}

export function createSessionIndexer(dependencies: SessionIndexerDependencies): IndexSession {
  const { clock, fileStore, sessionStore, sessions, tracks, loadEstimate, logger } = dependencies;
  /** One search at a time, so that two sessions at a new track save it once. */
  const enqueueSearch = createTaskQueue();
  const timings = new WeakMap<Estimate, { key: string } & Pick<LoadedSession, 'log' | 'timing' | 'lapEdits'>>();

  async function findTrackOf(document: SessionDocument, estimate: Estimate): Promise<Track | null> {
    const { log } = selectLapInputs(estimate.log, document, null);
    const savedTracks = tracks.listTracks();
    const result = await runInSteps(findOrDetectTrack(log, savedTracks), clock);
    if (!shallow(savedTracks, tracks.listTracks())) return findTrackOf(document, estimate);
    if (result === null) return null;
    if ('draft' in result)
      return document.trackId === null ? tracks.insertTrack(adoptLiveGates(result.draft, document.liveGates)) : null;
    if (result.track !== tracks.findTrack(result.track.id)) tracks.saveTrack(result.track);
    return result.track;
  }

  /** Returns `document` itself when no track is found. */
  async function assignTrack(document: SessionDocument, estimate: Estimate): Promise<SessionDocument> {
    const track = await enqueueSearch('tracks', () => findTrackOf(document, estimate));
    if (track === null) return document;
    const fileLapsVersion = document.fileLapsVersion === '' ? getTrackVersion(track) : document.fileLapsVersion;
    return { ...document, trackId: track.id, fileLapsVersion };
  }

  async function deriveSession(
    document: SessionDocument,
    estimate: Estimate,
    onProgress: ReportProgress,
  ): Promise<LoadedSession> {
    const track = tracks.findTrack(document.trackId);
    const key = JSON.stringify([track, document.lapEdits]);
    let derived = timings.get(estimate);
    if (derived?.key !== key) {
      const { log, edits } = selectLapInputs(estimate.log, document, track);
      const timing = await runInSteps(deriveLaps(log, track, edits), clock, onProgress);
      derived = { key, timing, log: applyTiming(log, timing), lapEdits: edits };
      timings.set(estimate, derived);
    }
    if (tracks.findTrack(document.trackId) !== track) return deriveSession(document, estimate, onProgress);
    const { log, timing, lapEdits } = derived;
    const row = buildUnindexedSession(document);
    const damage = findDamage(estimate, document);
    const session: Session = {
      ...row,
      state: damage === null ? row.state : 'failed',
      trackId: track?.id ?? null,
      endedAt: new Date(Date.parse(row.startedAt) + log.durationMs).toISOString(),
      fileSizeBytes: fileStore.getFileSize(row.filePath) ?? 0,
      durationMs: log.durationMs,
      sampleCount: log.timeMs.length,
      flashCount: log.flashTimesMs.length,
      lapCount: timing.laps.length,
      bestLapMs: timing.bestLap?.durationMs ?? null,
      timingMethod: timing.method,
      damage,
      inputVersion: getInputVersion(tracks, document.trackId),
    };
    return { session, log, track, timing, lapEdits };
  }

  /** An unchanged row is not written, so that opening a session notifies no list. */
  function saveRow({ session, timing }: LoadedSession): void {
    const isCurrent =
      shallow(sessions.findSession(session.id), session) &&
      sessions.listLaps(session.id).every((lap, index) => shallow(lap, timing.laps[index]));
    if (!isCurrent) sessions.saveSession(session, timing.laps);
  }

  async function indexSession(sessionId: string, onProgress?: ReportProgress): Promise<LoadedSession> {
    const recovered = sessionStore.openSessionIds.has(sessionId)
      ? null
      : await recoverDocument(dependencies, sessionId);
    if (recovered === null) throw new MissingSessionError('missingSession', `Session ${sessionId} is open or deleted`);
    let { document } = recovered;
    let isComplete = true;
    const estimate = await loadEstimate(document, scaleProgress(onProgress, 0, 0.85));
    try {
      if (tracks.findTrack(document.trackId) === null) document = await assignTrack(document, estimate);
    } catch (error) {
      isComplete = false;
      logger.error(`Saving the track of session ${sessionId} failed`, error);
    }
    const loaded = await deriveSession(document, estimate, scaleProgress(onProgress, 0.85, 1));
    const isRowSaved = runIsolated(logger, `Saving the row of session ${sessionId}`, () => saveRow(loaded));
    runIsolated(logger, `Saving the document of session ${sessionId}`, () => {
      if (!recovered.isSaved || document !== recovered.document) sessionStore.writeDocument(document);
      if (isComplete && isRowSaved) sessionStore.deleteMarker(sessionId);
      else sessionStore.createMarker(sessionId);
    });
    return loaded;
  }

  return (sessionId, onProgress) => sessionStore.enqueueTask(sessionId, () => indexSession(sessionId, onProgress));
}

import sanitizeFileName from 'sanitize-filename';
import { z } from 'zod';

import type { RecordingStart } from '../formats/srt/srtWriter';
import { CACHE_DIRECTORY, type FileStore } from '../runtime/fileStore';
import { formatLocalIsoTime } from '../telemetry/formatting';
import type { Session } from './session';

/** Holds one directory per session, named by its id. */
export const SESSIONS_DIRECTORY = 'sessions';

/** Holds one empty file per session whose row may disagree with its files. */
export const UNINDEXED_DIRECTORY = 'unindexed';

/** In UTF-16 units, so that a file named after the session stays well under 255 bytes. */
export const MAX_NAME_LENGTH = 60;

export const sessionNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export function getMarkerPath(sessionId: string): string {
  return `${UNINDEXED_DIRECTORY}/${sessionId}`;
}

export function getSessionDirectory(sessionId: string): string {
  return `${SESSIONS_DIRECTORY}/${sessionId}`;
}

/** The name holds the origin, so that a rebuilt database still tells a friend's session from the rider's own. */
export function getRecordingPath(sessionId: string, origin: Session['origin'] = 'recorded'): string {
  return `${getSessionDirectory(sessionId)}/${origin === 'imported' ? 'imported' : 'recording'}.SRT`;
}

/** Holds the copies and exports that were made for the share sheet. */
export function getSessionCacheDirectory(sessionId: string): string {
  return `${CACHE_DIRECTORY}/${SESSIONS_DIRECTORY}/${sessionId}`;
}

/** Returns a name that every file system accepts. `extension` includes its dot. */
export function buildSharedFileName(sessionName: string, extension: string): string {
  // "%" and "#" are legal in names, but a share target can decode them as part of a URI.
  const visibleName = sessionName.replace(/[%#]/g, '_').replace(/^[.\s-]+/, '');
  return `${sanitizeFileName(visibleName, { replacement: '_' }) || 'Session'}${extension}`;
}

/** A marker without files stands for a row that could not be deleted yet. */
function isSessionIdUsed(fileStore: FileStore, sessionId: string): boolean {
  return (
    fileStore.listDirectory(getSessionDirectory(sessionId)).length > 0 ||
    fileStore.getFileSize(getMarkerPath(sessionId)) !== null
  );
}

/** The local start time, with a suffix when a session already has that id. */
export function allocateSessionId(fileStore: FileStore, start: RecordingStart): string {
  const timestamp = formatLocalIsoTime(start.startEpochMs, start.utcOffsetMin).slice(0, 19).replace(/[-:]/g, '');
  let sessionId = timestamp;
  for (let suffix = 2; isSessionIdUsed(fileStore, sessionId); suffix++) {
    sessionId = `${timestamp}-${suffix}`;
  }
  return sessionId;
}

export function buildNewSession(
  sessionId: string,
  start: RecordingStart,
  origin: Session['origin'] = 'recorded',
): Session {
  const localTime = formatLocalIsoTime(start.startEpochMs, start.utcOffsetMin);
  return {
    id: sessionId,
    name: `Session ${localTime.slice(0, 10)} ${localTime.slice(11, 13)}.${localTime.slice(14, 16)}`,
    startedAt: new Date(start.startEpochMs).toISOString(),
    endedAt: null,
    utcOffsetMin: start.utcOffsetMin,
    state: 'recording',
    origin,
    filePath: getRecordingPath(sessionId, origin),
    fileSizeBytes: 0,
    durationMs: 0,
    sampleCount: 0,
    flashCount: 0,
    lapCount: 0,
    bestLapMs: null,
    leanZeroOffsetDeg: null,
    obdAdapterId: null,
    vehicleId: null,
    trackId: null,
    note: '',
  };
}

import sanitizeFileName from 'sanitize-filename';
import { z } from 'zod';

import { CACHE_DIRECTORY } from '../runtime/fileStore';

/** Holds one directory per session, named by its id. */
export const SESSIONS_DIRECTORY = 'sessions';

/** Holds one empty file per session whose row may disagree with its files. */
export const UNINDEXED_DIRECTORY = 'unindexed';

export const SESSION_DOCUMENT_NAME = 'session.json';
export const RECORDING_FILE_NAME = 'recording.SRT';
export const FIX_LOG_FILE_NAME = 'fixes.csv';
/** A recording, an import's original, or an import of format 1, which was converted to SRT. */
export const MEASUREMENT_FILE_PATTERN = /^(recording\.SRT|original\.\w+|imported\.SRT)$/;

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

export function getSessionFilePath(sessionId: string, fileName: string): string {
  return `${getSessionDirectory(sessionId)}/${fileName}`;
}

/** Holds the estimated log, and the copies that were made for the share sheet. */
export function getSessionCacheDirectory(sessionId: string): string {
  return `${CACHE_DIRECTORY}/${SESSIONS_DIRECTORY}/${sessionId}`;
}

/** Returns a name that every file system accepts. `extension` includes its dot. */
export function buildSharedFileName(sessionName: string, extension: string): string {
  // "%" and "#" are legal in names, but a share target can decode them as part of a URI.
  const visibleName = sessionName.replace(/[%#]/g, '_').replace(/^[.\s-]+/, '');
  return `${sanitizeFileName(visibleName, { replacement: '_' }) || 'Session'}${extension}`;
}

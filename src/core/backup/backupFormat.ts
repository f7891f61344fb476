import { z } from 'zod';

import { SESSIONS_DIRECTORY } from '../recording/sessionFiles';
import { CodedError } from '../runtime/errors';
import { isTemporaryPath, type FileStore } from '../runtime/fileStore';
import { TRACKS_DIRECTORY } from '../timing/tracks/trackRepository';
import { VEHICLES_DIRECTORY } from '../vehicles/vehicles';

export const MANIFEST_PATH = 'trackside-backup.json';
/** The format of the stored files, which a backup holds unchanged. */
export const FORMAT_VERSION = 2;
/** In the sessions' task queue, it serializes backups and restores. No session has this id. */
export const BACKUP_TASK_KEY = '.backup';

const preferencesSchema = z.object({
  settings: z.record(z.string(), z.record(z.string(), z.unknown())).default({}),
  devices: z.array(z.record(z.string(), z.string().nullable())).default([]),
});
export const manifestSchema = preferencesSchema.extend({
  formatVersion: z.int(),
  fileCount: z.int(),
  sessionIds: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;
type Preferences = z.infer<typeof preferencesSchema>;

/** The settings and the saved devices, which only the database holds. */
export interface PreferenceBackup {
  readPreferences: () => Preferences;
  /** Adds the groups and devices that this phone has never saved. */
  mergePreferences: (preferences: Preferences) => void;
}

export class BackupError extends CodedError<'notBackup' | 'unsafePath'> {}

const ID = '\\w[\\w-]{0,63}';
const FILE_NAME = '\\w[\\w.-]{0,127}';
const BACKUP_PATH_PATTERN = new RegExp(
  `^((${VEHICLES_DIRECTORY}|${TRACKS_DIRECTORY})/${ID}\\.json|${SESSIONS_DIRECTORY}/${ID}/${FILE_NAME})$`,
);

/** True for a path that a backup can hold. A session's videos are in a subdirectory, and so are not included. */
export function isBackupPath(path: string): boolean {
  return BACKUP_PATH_PATTERN.test(path) && !isTemporaryPath(path);
}

/** The paths and sizes of the stored files that a backup holds. */
export function listBackupFiles(
  fileStore: FileStore,
  sessionIds: readonly string[],
): { path: string; sizeBytes: number }[] {
  return [VEHICLES_DIRECTORY, TRACKS_DIRECTORY, ...sessionIds.map((id) => `${SESSIONS_DIRECTORY}/${id}`)]
    .flatMap((directoryPath) => fileStore.listDirectory(directoryPath).map((name) => `${directoryPath}/${name}`))
    .flatMap((path) => {
      const sizeBytes = isBackupPath(path) ? fileStore.getFileSize(path) : null;
      return sizeBytes === null ? [] : [{ path, sizeBytes }];
    });
}

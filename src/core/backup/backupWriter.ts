import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { assertSpaceForFile } from '../recording/freeSpace';
import { SESSIONS_DIRECTORY } from '../recording/sessionFiles';
import type { SessionStore } from '../recording/sessionStore';
import type { Clock } from '../runtime/clock';
import type { ReportProgress } from '../runtime/computation';
import type { ShareSheet } from '../runtime/devicePorts';
import { readJsonDocument, writeJsonDocument } from '../runtime/documents';
import { CACHE_DIRECTORY, createByteReader, replaceFile, type FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import type { ReadonlyStore } from '../runtime/store';
import { writeZipArchive } from '../runtime/zipArchive';
import type { IndexUpdater } from '../sessions/indexUpdater';
import { formatLocalIsoTime } from '../telemetry/formatting';
import {
  BACKUP_TASK_KEY,
  FORMAT_VERSION,
  listBackupFiles,
  MANIFEST_PATH,
  type Manifest,
  type PreferenceBackup,
} from './backupFormat';

const STATUS_PATH = 'last-backup.json';
const ARCHIVE_DIRECTORY = `${CACHE_DIRECTORY}/backup`;
const FREE_SPACE_CHECK_INTERVAL_BYTES = 5_000_000;

const backupStatusSchema = z.object({ sessionIds: z.array(z.string()) });

/** The sessions of the last backup that reached a share target, and those restored since. */
type BackupStatus = z.infer<typeof backupStatusSchema>;

export interface BackupWriter {
  statusStore: ReadonlyStore<BackupStatus | null>;
  /** Adds the sessions of a restored archive to the status. Never throws. */
  markBackedUp: (sessionIds: string[]) => void;
  /** Writes the archive and opens the share sheet. Resolves to false when the rider closes the sheet instead. */
  shareBackup: (onProgress?: ReportProgress) => Promise<boolean>;
}

interface BackupWriterDependencies {
  clock: Clock;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  sessionStore: SessionStore;
  preferences: Pick<PreferenceBackup, 'readPreferences'>;
  verifySessions: IndexUpdater['verifySessions'];
  logger: Logger;
}

export function createBackupWriter(dependencies: BackupWriterDependencies): BackupWriter {
  const { clock, fileStore, shareSheet, sessionStore, preferences, verifySessions, logger } = dependencies;
  const statusStore = createStore<BackupStatus | null>(() => null);
  runIsolated(logger, 'Reading the backup status', () =>
    statusStore.setState(readJsonDocument(fileStore, STATUS_PATH, backupStatusSchema), true),
  );

  function saveStatus(status: BackupStatus): void {
    writeJsonDocument(fileStore, STATUS_PATH, status);
    statusStore.setState(status, true);
  }

  function writeArchive(archivePath: string, sessionIds: string[], onProgress?: ReportProgress): Promise<void> {
    const files = listBackupFiles(fileStore, sessionIds);
    const manifest: Manifest = {
      formatVersion: FORMAT_VERSION,
      fileCount: files.length,
      sessionIds,
      ...preferences.readPreferences(),
    };
    const entries = [
      { path: MANIFEST_PATH, openReader: () => createByteReader(new TextEncoder().encode(JSON.stringify(manifest))) },
      ...files.map(({ path }) => ({ path, openReader: () => fileStore.openReader(path) })),
    ];
    const totalBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 1);
    let [readBytes, nextCheckBytes] = [0, 0];
    function handleBytes(byteCount: number): void {
      if ((readBytes += byteCount) >= nextCheckBytes) {
        assertSpaceForFile(fileStore, FREE_SPACE_CHECK_INTERVAL_BYTES);
        nextCheckBytes += FREE_SPACE_CHECK_INTERVAL_BYTES;
      }
      onProgress?.(Math.min(1, readBytes / totalBytes));
    }
    const options = { clock, onBytes: handleBytes, modifiedEpochMs: clock.getEpochMs() };
    return replaceFile(fileStore, archivePath, (writer) => writeZipArchive(writer, entries, options));
  }

  return {
    statusStore,
    markBackedUp: (sessionIds) =>
      runIsolated(logger, 'Saving the backup status', () =>
        saveStatus({ sessionIds: [...new Set([...(statusStore.getState()?.sessionIds ?? []), ...sessionIds])] }),
      ),
    async shareBackup(onProgress) {
      const sessionIds = fileStore
        .listDirectory(SESSIONS_DIRECTORY)
        .filter((id) => !sessionStore.openSessionIds.has(id));
      const date = formatLocalIsoTime(clock.getEpochMs(), clock.getUtcOffsetMin()).slice(0, 10);
      const archivePath = `${ARCHIVE_DIRECTORY}/Trackside backup ${date}.zip`;
      await sessionStore.enqueueTask(BACKUP_TASK_KEY, () => {
        fileStore.deletePath(ARCHIVE_DIRECTORY);
        return writeArchive(archivePath, sessionIds, onProgress);
      });
      // The rider must learn of damage while an earlier backup can still repair it.
      void verifySessions();
      if (!(await shareSheet.shareFile(archivePath, 'application/zip'))) return false;
      saveStatus({ sessionIds });
      return true;
    },
  };
}

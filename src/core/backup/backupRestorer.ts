import { scaleProgress, type ReportProgress } from '../runtime/computation';
import { writeJsonDocument } from '../runtime/documents';
import type { ReadableFile } from '../runtime/fileStore';
import type { IndexUpdater } from '../sessions/indexUpdater';
import { BACKUP_TASK_KEY, type PreferenceBackup } from './backupFormat';
import { mergeStagedBackup, type MergeDependencies, type RestoreResult } from './backupMerge';
import { getStagedPath, readStagedManifest, stageBackup, STAGING_DIRECTORY } from './backupStaging';
import type { BackupWriter } from './backupWriter';

/** Exists once the staged backup is verified. From then on, an interrupted restore is completed at the next launch. */
const VERIFIED_PATH = getStagedPath('verified.json');

interface RestoreOptions {
  onProgress?: ReportProgress;
  /** Has no effect once the merge has begun. */
  signal?: Pick<AbortSignal, 'aborted'>;
}

export interface BackupRestorer {
  /** Resolves to null when it was cancelled. Changes nothing then, nor when the archive is invalid. */
  restoreBackup: (archive: ReadableFile, options?: RestoreOptions) => Promise<RestoreResult | null>;
  /** Call at launch. Never rejects. */
  resumeRestore: () => Promise<void>;
}

interface BackupRestorerDependencies extends MergeDependencies {
  preferences: PreferenceBackup;
  updateIndex: IndexUpdater['updateIndex'];
  markBackedUp: BackupWriter['markBackedUp'];
}

export function createBackupRestorer(dependencies: BackupRestorerDependencies): BackupRestorer {
  const { fileStore, sessionStore, preferences, updateIndex, markBackedUp, logger } = dependencies;

  /** Merges a verified backup, and deletes any other. */
  async function finishRestore(): Promise<RestoreResult | null> {
    const manifest = fileStore.getFileSize(VERIFIED_PATH) === null ? null : readStagedManifest(fileStore);
    if (manifest !== null) preferences.mergePreferences(manifest);
    const result = manifest && (await mergeStagedBackup(dependencies, manifest.sessionIds));
    if (manifest !== null) markBackedUp(manifest.sessionIds);
    fileStore.deletePath(VERIFIED_PATH);
    fileStore.deletePath(STAGING_DIRECTORY);
    return result;
  }

  async function restoreBackup(
    archive: ReadableFile,
    { onProgress, signal }: RestoreOptions = {},
  ): Promise<RestoreResult | null> {
    await finishRestore();
    try {
      await stageBackup(dependencies, archive, (fraction) => {
        if (signal?.aborted) throw new Error('The restore was cancelled');
        onProgress?.(fraction / 3);
      });
      // Duplicates are found through the rows.
      await updateIndex();
      writeJsonDocument(fileStore, VERIFIED_PATH, {});
    } catch (error) {
      fileStore.deletePath(STAGING_DIRECTORY);
      if (signal?.aborted) return null;
      throw error;
    }
    const result = await finishRestore();
    await updateIndex(scaleProgress(onProgress, 1 / 3, 1));
    return result;
  }

  return {
    restoreBackup: (archive, options) =>
      sessionStore.enqueueTask(BACKUP_TASK_KEY, () => restoreBackup(archive, options)),
    async resumeRestore() {
      try {
        if ((await sessionStore.enqueueTask(BACKUP_TASK_KEY, finishRestore)) !== null) void updateIndex();
      } catch (error) {
        logger.error('Completing an interrupted restore failed', error);
      }
    },
  };
}

import { useRef, useState, type ReactNode } from 'react';

import { formatCount } from '../../core/analysis/analysisText';
import type { RestoreResult } from '../../core/backup/backupMerge';
import type { ReportProgress } from '../../core/runtime/computation';
import { CodedError } from '../../core/runtime/errors';
import type { ReadableFile } from '../../core/runtime/fileStore';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { MessageDialog } from '../components/MessageDialog';
import { ProgressBar } from '../components/ProgressBar';
import { useServices } from '../servicesContext';

const FAILURE_TEXTS: Partial<Record<string, string>> = {
  damaged: 'This file is not a whole backup. Copy it to the phone again, or choose another.',
  notBackup: 'This file is not a Trackside backup. Choose the ZIP file that “Back up” made.',
  unsafePath: 'This archive holds files that do not belong in a backup. Choose the ZIP file that “Back up” made.',
  tooLarge: 'It is larger than a backup can be.',
  newerFormat: 'A newer version of Trackside made this backup. Update the app, then restore it.',
  insufficientStorage: 'The phone has too little free storage. Free some space and try again.',
};

interface Message {
  title: string;
  text: string;
}

type Task = (options: { onProgress: ReportProgress; signal: AbortSignal }) => Promise<Message | null>;

interface BackupTasks {
  shareBackup: () => Promise<void>;
  restoreBackup: (archive: ReadableFile) => Promise<void>;
  /** The caller renders it. */
  taskDialog: ReactNode;
}

function describeRestore({ addedCount, repairedCount, existingCount }: RestoreResult): Message {
  const sentences = [`${formatCount(addedCount, 'session')} added.`];
  if (repairedCount > 0) sentences.push(`${formatCount(repairedCount, 'session')} repaired.`);
  if (existingCount > 0) sentences.push(`This phone already had ${formatCount(existingCount, 'session')}.`);
  return { title: 'Backup restored', text: sentences.join(' ') };
}

/** Runs one backup or restore at a time, with its progress and its result in a dialog. */
export function useBackupTasks(): BackupTasks {
  const { backupWriter, backupRestorer, logger } = useServices();
  const [state, setState] = useState<Message | { title: string; fraction: number } | null>(null);
  const controller = useRef<AbortController | null>(null);

  async function runTask(title: string, failureTitle: string, task: Task): Promise<void> {
    if (controller.current !== null) return;
    const { signal } = (controller.current = new AbortController());
    let shownPercent = NaN;
    function showProgress(fraction: number): void {
      if (Math.floor(100 * fraction) !== shownPercent) setState({ title, fraction });
      shownPercent = Math.floor(100 * fraction);
    }
    showProgress(0);
    try {
      setState(await task({ signal, onProgress: showProgress }));
    } catch (error) {
      logger.warn(`${title} failed`, error);
      const text =
        FAILURE_TEXTS[error instanceof CodedError ? String(error.code) : ''] ?? 'Free some storage and try again.';
      setState(signal.aborted ? null : { title: failureTitle, text });
    }
    controller.current = null;
  }

  const cancelTask = (): void => controller.current?.abort();
  return {
    shareBackup: () =>
      runTask('Backing up', 'No backup was made', async ({ signal, onProgress }) => {
        await backupWriter.shareBackup((fraction) => {
          if (signal.aborted) throw new Error('The backup was cancelled');
          onProgress(fraction);
        });
        return null;
      }),
    restoreBackup: (archive) =>
      runTask('Restoring', 'The backup was not restored', async (options) => {
        const result = await backupRestorer.restoreBackup(archive, options);
        return result && describeRestore(result);
      }),
    taskDialog:
      state !== null &&
      ('text' in state ? (
        <MessageDialog {...state} onClose={() => setState(null)} />
      ) : (
        <Dialog title={state.title} onDismiss={cancelTask} buttons={<Button label="Cancel" onPress={cancelTask} />}>
          <ProgressBar label="Sessions, tracks, vehicles and settings" fraction={state.fraction} />
        </Dialog>
      )),
  };
}

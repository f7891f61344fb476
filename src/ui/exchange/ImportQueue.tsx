import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { groupDocuments, type DocumentGroup } from '../../core/exchange/documentGroups';
import type { PickedDocument } from '../../core/exchange/ports';
import { useBackupTasks } from '../backup/useBackupTasks';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import { SessionImport } from './SessionImport';

export const OPEN_FAILURE_TEXT = 'Could not open the file.';
const CONFIRMATION_TEXTS = {
  backup: {
    title: 'Restore this backup?',
    label: 'Restore',
    text: 'Its sessions, tracks and vehicles are added to those on this phone.',
  },
  track: {
    title: 'Import this track?',
    label: 'Import track',
    text: 'It comes with its start/finish line, sectors and turn names.',
  },
};

/** `firstGroupKey` counts the finished groups, so that each gets its own dialog state. */
const queueStore = createStore(() => ({ groups: [] as DocumentGroup[], firstGroupKey: 0 }));

export function enqueueDocuments(documents: PickedDocument[]): void {
  queueStore.setState(({ groups }) => ({ groups: [...groups, ...groupDocuments(documents)] }));
}

function dequeueGroup(): void {
  queueStore.setState(({ groups, firstGroupKey }) => ({ groups: groups.slice(1), firstGroupKey: firstGroupKey + 1 }));
}

/** Handles the picked files, and those that another app opens with this one, on whichever screen is open. */
export function ImportQueue(): ReactNode {
  const { incomingDocuments, trackExchange } = useServices();
  const { groups, firstGroupKey } = useStore(queueStore);
  const { restoreBackup, taskDialog } = useBackupTasks();
  const runAction = useRunAction();
  useEffect(
    () =>
      incomingDocuments.watchDocuments(
        (document) => void runAction(() => enqueueDocuments([document]), OPEN_FAILURE_TEXT),
        (error) => void runAction(() => Promise.reject(error as Error), OPEN_FAILURE_TEXT),
      ),
    [incomingDocuments, runAction],
  );
  if (taskDialog || groups.length === 0) return taskDialog;
  const [{ kind, documents }] = groups;
  if (kind === 'sessions') return <SessionImport key={firstGroupKey} documents={documents} onClose={dequeueGroup} />;

  const [document] = documents;
  const { title, label, text } = CONFIRMATION_TEXTS[kind];
  function addTrack(file: PickedDocument): void {
    router.navigate(`/tracks/${trackExchange.importTrackFile(file).id}`);
  }
  async function finishDocument(action?: (file: PickedDocument) => unknown): Promise<void> {
    dequeueGroup();
    await runAction(() => action?.(document), OPEN_FAILURE_TEXT);
    document.release();
  }
  return (
    <Dialog
      title={title}
      onDismiss={() => void finishDocument()}
      buttons={
        <ButtonRow>
          <Button label="Cancel" onPress={() => finishDocument()} />
          <Button
            variant="filled"
            label={label}
            onPress={() => finishDocument(kind === 'backup' ? restoreBackup : addTrack)}
          />
        </ButtonRow>
      }
    >
      <AppText variant="strong" numberOfLines={2}>
        {document.fileName}
      </AppText>
      <AppText>{text}</AppText>
    </Dialog>
  );
}

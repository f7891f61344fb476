import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';

import type { PickedDocument } from '../../core/exchange/ports';
import type { ImportResult, SessionOwner } from '../../core/exchange/sessionImporter';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { ProgressBar } from '../components/ProgressBar';
import { useServices } from '../servicesContext';
import { ImportSummary } from './ImportSummary';
import { OwnerDialog } from './OwnerDialog';

/** Prompts for the files' rider, imports them with progress, and ends in one summary or in the only session. */
export function SessionImport({ documents, onClose }: { documents: PickedDocument[]; onClose: () => void }): ReactNode {
  const { sessionImporter } = useServices();
  const controller = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const [documentIndex, setDocumentIndex] = useState(0);
  const [results, setResults] = useState<ImportResult[] | null>(null);

  function finishImport([result, ...otherResults]: ImportResult[]): void {
    onClose();
    if (otherResults.length > 0) router.navigate('/sessions');
    else if ('sessionId' in result) router.navigate(`/sessions/${result.sessionId}`);
  }

  async function importDocuments(owner: SessionOwner): Promise<void> {
    if (controller.current !== null) return;
    const { signal } = (controller.current = new AbortController());
    const newResults = await sessionImporter.importDocuments(documents, {
      owner,
      signal,
      onProgress(fraction, index) {
        setPercent(Math.floor(100 * fraction));
        setDocumentIndex(index);
      },
    });
    const [result] = newResults;
    const needsNoSummary =
      result.status === 'cancelled' || (result.status === 'imported' && result.missingParts.length === 0);
    if (documents.length === 1 && needsNoSummary) finishImport(newResults);
    else setResults(newResults);
  }

  /** The form also closes after it has started the import. */
  function closeOwnerDialog(): void {
    if (controller.current !== null) return;
    onClose();
    for (const { release } of documents) release();
  }

  if (results !== null) return <ImportSummary results={results} onClose={() => finishImport(results)} />;
  if (percent === null) {
    const importText = documents.length === 1 ? documents[0].fileName : `${documents.length} files`;
    return (
      <OwnerDialog importText={importText} onSave={(owner) => void importDocuments(owner)} onClose={closeOwnerDialog} />
    );
  }
  const cancelImport = (): void => controller.current?.abort();
  const label =
    documents.length === 1
      ? 'Reading the file and timing its laps'
      : `File ${documentIndex + 1} of ${documents.length}`;
  return (
    <Dialog title="Importing" onDismiss={cancelImport} buttons={<Button label="Cancel" onPress={cancelImport} />}>
      <ProgressBar label={label} fraction={percent / 100} />
    </Dialog>
  );
}

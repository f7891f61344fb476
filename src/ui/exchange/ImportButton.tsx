import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { useServices } from '../servicesContext';
import { ImportDialog, type ImportProgress } from './ImportDialog';

export function ImportButton(): ReactNode {
  const { sessionImporter } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function importSession(): Promise<void> {
    const controller = new AbortController();
    setIsBusy(true);
    try {
      const sessionId = await sessionImporter.importSession({
        signal: controller.signal,
        onProgress: (fraction) => setProgress({ status: 'importing', fraction, cancel: () => controller.abort() }),
      });
      setProgress(null);
      if (sessionId !== null) router.navigate(`/sessions/${sessionId}`);
    } catch (error) {
      setProgress({ status: 'failed', error });
    }
    setIsBusy(false);
  }

  return (
    <>
      <Button icon="file-download" label="Import" isDisabled={isBusy} onPress={importSession} />
      {progress !== null && <ImportDialog progress={progress} onClose={() => setProgress(null)} />}
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { MIN_FREE_BYTES_TO_START, RecordingError } from '../../core/recording/freeSpace';
import { MessageDialog } from '../components/MessageDialog';
import { useServices } from '../servicesContext';
import { LocationDialog, type MissingPermission } from './LocationDialog';

const REFUSALS: Record<RecordingError['code'], { title: string; text: string }> = {
  insufficientStorage: {
    title: 'Not enough storage',
    text: `Recording needs ${MIN_FREE_BYTES_TO_START / 1e6} MB of free space. Delete old sessions or other files, then press REC again.`,
  },
  fileNotCreated: {
    title: 'Could not start recording',
    text: 'The session file could not be created. Check the phone’s storage, then press REC again.',
  },
};

interface RecordingStart {
  /** Starts a recording, or opens a dialog about the location permission or the storage. */
  requestRecording: () => Promise<void>;
  /** The caller renders it. */
  startDialog: ReactNode;
}

export function useRecordingStart(): RecordingStart {
  const { recorder, phoneGps, sampler, haptics, logger } = useServices();
  const [missingPermission, setMissingPermission] = useState<MissingPermission | null>(null);
  const [refusalCode, setRefusalCode] = useState<RecordingError['code'] | null>(null);

  function startRecording(): void {
    setMissingPermission(null);
    try {
      recorder.startRecording();
      haptics.playImpact();
    } catch (error) {
      logger.error('REC was refused', error);
      setRefusalCode(error instanceof RecordingError ? error.code : 'fileNotCreated');
    }
  }

  async function requestRecording(): Promise<void> {
    const hasExternalFix = sampler.displayStore.getState().values.fix?.source === 'external';
    const isPositionAvailable = hasExternalFix || phoneGps.permissionStore.getState() === 'granted';
    const permission = isPositionAvailable ? 'granted' : await phoneGps.requestPermission();
    if (permission === 'granted') startRecording();
    else setMissingPermission(permission);
  }

  return {
    requestRecording,
    startDialog: (
      <>
        {missingPermission !== null && (
          <LocationDialog
            permission={missingPermission}
            onRecordAnyway={startRecording}
            onDismiss={() => setMissingPermission(null)}
          />
        )}
        {refusalCode !== null && <MessageDialog {...REFUSALS[refusalCode]} onClose={() => setRefusalCode(null)} />}
      </>
    ),
  };
}

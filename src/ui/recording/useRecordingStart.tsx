import { useState, type ReactNode } from 'react';

import { MIN_FREE_BYTES_TO_START, RecordingError } from '../../core/recording/freeSpace';
import { MessageDialog } from '../components/MessageDialog';
import { showErrorToast } from '../components/toasts';
import type { SecondTap } from '../components/useSecondTap';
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
  /** Starts a recording, or explains what is missing: in a dialog, unless that would cover a running timer. */
  requestRecording: () => Promise<void>;
  /** The caller renders it. */
  startDialog: ReactNode;
}

export function useRecordingStart({ requestSecondTap }: SecondTap): RecordingStart {
  const { recorder, phoneGps, sampler, lapTimer, haptics, logger } = useServices();
  const [missingPermission, setMissingPermission] = useState<MissingPermission | null>(null);
  const [refusalCode, setRefusalCode] = useState<RecordingError['code'] | null>(null);
  const isLapRunning = (): boolean => lapTimer.store.getState().runningLap !== null;

  function startRecording(): void {
    setMissingPermission(null);
    try {
      recorder.startRecording();
      haptics.playImpact();
    } catch (error) {
      logger.error('REC was refused', error);
      const code = error instanceof RecordingError ? error.code : 'fileNotCreated';
      if (isLapRunning()) showErrorToast(REFUSALS[code].title);
      else setRefusalCode(code);
    }
  }

  async function requestRecording(): Promise<void> {
    const hasExternalFix = sampler.displayStore.getState().values.fix?.source === 'external';
    const isPositionAvailable = hasExternalFix || phoneGps.permissionStore.getState() === 'granted';
    const permission = isPositionAvailable ? 'granted' : await phoneGps.requestPermission();
    if (permission === 'granted') startRecording();
    else if (isLapRunning())
      requestSecondTap({ prompt: 'No location access', label: 'Record without GPS', onConfirm: startRecording });
    else setMissingPermission(permission);
  }

  return {
    requestRecording,
    startDialog: (
      <>
        {missingPermission !== null && (
          <LocationDialog
            permission={missingPermission}
            onRecordWithoutGps={startRecording}
            onDismiss={() => setMissingPermission(null)}
          />
        )}
        {refusalCode !== null && <MessageDialog {...REFUSALS[refusalCode]} onClose={() => setRefusalCode(null)} />}
      </>
    ),
  };
}

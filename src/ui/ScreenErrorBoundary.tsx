import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from './components/Button';
import { EmptyState } from './components/EmptyState';
import { Screen } from './components/Screen';
import { useSecondTap } from './components/useSecondTap';
import { useIsRecording } from './hooks/useIsRecording';
import { STOP_CONFIRMATION } from './recording/RecordButton';
import { useServices } from './servicesContext';

/** Replaces a screen that threw. The services are outside React, so a recording continues. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger, recorder } = useServices();
  const isRecording = useIsRecording();
  const secondTap = useSecondTap();
  const requestStop = (): void =>
    secondTap.confirmWhileRiding({ ...STOP_CONFIRMATION, onConfirm: recorder.stopRecording });
  useEffect(() => logger.error('A screen failed to render', error), [logger, error]);
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon="error-outline"
        text={`This screen stopped working. ${isRecording ? 'Your recording is still running.' : 'Your sessions are safe.'}`}
      >
        <Button variant="filled" label="Try again" onPress={retry} />
        {isRecording && <Button color="recording" label="STOP" onPress={requestStop} />}
      </EmptyState>
      {secondTap.control}
    </Screen>
  );
}

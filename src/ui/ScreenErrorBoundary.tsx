import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from './components/Button';
import { EmptyState } from './components/EmptyState';
import { Screen } from './components/Screen';
import { useIsRecording } from './hooks/useIsRecording';
import { useGuardedStop } from './recording/useGuardedStop';
import { useSecondTap } from './recording/useSecondTap';
import { useServices } from './servicesContext';

/** Replaces a screen that threw. The services are outside React, so a recording continues. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger, recorder } = useServices();
  const isRecording = useIsRecording();
  const { requestSecondTap, secondTapControl } = useSecondTap();
  const requestStop = useGuardedStop(recorder.stopRecording, requestSecondTap);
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
      {secondTapControl}
    </Screen>
  );
}

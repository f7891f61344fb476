import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import type { SessionViewProps } from '../sessions/sessionView';
import { useSessionShare } from './useSessionShare';

export function ShareFileButton({ session }: SessionViewProps): ReactNode {
  const { shareSession, progressFraction, trimDialog } = useSessionShare();
  return (
    <>
      <Button
        icon="share"
        label="Share file"
        isDisabled={session.damage === 'unreadable' || progressFraction !== null}
        onPress={() => shareSession(session, 'srt')}
      />
      {progressFraction !== null && progressFraction > 0 && (
        <ProgressBar label="Preparing the file" fraction={progressFraction} />
      )}
      {trimDialog}
    </>
  );
}

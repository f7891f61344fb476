import type { ReactNode } from 'react';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { ProgressBar } from '../components/ProgressBar';

interface TrimDialogProps {
  removedMs: number;
  /** Null until the rider has chosen. */
  progressFraction: number | null;
  onShareTrimmed: () => unknown;
  onShareWhole: () => unknown;
  onDismiss: () => void;
}

function formatTimeAway(durationMs: number): string {
  return durationMs < 90_000
    ? `${Math.round(durationMs / 1000)} seconds`
    : `${Math.round(durationMs / 60_000)} minutes`;
}

export function TrimDialog(props: TrimDialogProps): ReactNode {
  const { removedMs, progressFraction, onShareTrimmed, onShareWhole, onDismiss } = props;
  const choices = (
    <>
      <ButtonRow>
        <Button label="Cancel" onPress={onDismiss} />
        <Button label="Whole recording" onPress={onShareWhole} />
      </ButtonRow>
      <Button variant="filled" icon="content-cut" label="Track only" onPress={onShareTrimmed} />
    </>
  );
  return (
    <Dialog
      title="Share only the track?"
      onDismiss={onDismiss}
      buttons={
        progressFraction === null ? choices : <ProgressBar label="Preparing the file" fraction={progressFraction} />
      }
    >
      <AppText>
        {formatTimeAway(removedMs)} of this recording are away from the track, and show where you went and how fast.
        Your own copy stays whole.
      </AppText>
    </Dialog>
  );
}

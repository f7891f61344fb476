import type { ReactNode } from 'react';

import { FormatError } from '../../core/formats/formatError';
import { MAX_DURATION_H, MAX_FILE_BYTES } from '../../core/formats/limits';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { MessageDialog } from '../components/MessageDialog';
import { ProgressBar } from '../components/ProgressBar';

export type ImportProgress =
  { status: 'importing'; fraction: number; cancel: () => void } | { status: 'failed'; error: unknown };

function describeFailure(error: unknown): string {
  if (!(error instanceof FormatError)) return 'The file could not be read or saved. Free some storage and try again.';
  const cause = `${error.message[0].toUpperCase()}${error.message.slice(1)}.`;
  switch (error.code) {
    case 'unknownFormat':
      return 'Trackside cannot read this file. Choose an SRT, GPX, VBO or NMEA file, or a CSV export from RaceChrono, RaceBox, TrackAddict or AiM.';
    case 'tooLarge':
      return `${cause} Export one session of up to ${MAX_FILE_BYTES / 1e6} MB and ${MAX_DURATION_H} hours.`;
    case 'invalidContent':
      return `${cause} Export it again from the app that recorded it.`;
    default:
      return cause;
  }
}

export function ImportDialog({ progress, onClose }: { progress: ImportProgress; onClose: () => void }): ReactNode {
  if (progress.status === 'importing') {
    return (
      <Dialog
        title="Importing"
        onDismiss={progress.cancel}
        buttons={<Button label="Cancel" onPress={progress.cancel} />}
      >
        <ProgressBar label="Reading the file and timing its laps" fraction={progress.fraction} />
      </Dialog>
    );
  }
  return <MessageDialog title="Nothing was imported" text={describeFailure(progress.error)} onClose={onClose} />;
}

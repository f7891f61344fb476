import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface MessageDialogProps {
  title: string;
  text: string;
  onClose: () => void;
  /** A button before OK. */
  children?: ReactNode;
}

export function MessageDialog({ title, text, onClose, children }: MessageDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      buttons={
        <ButtonRow>
          {children}
          <Button variant="filled" label="OK" onPress={onClose} />
        </ButtonRow>
      }
    >
      <AppText role="alert">{text}</AppText>
    </Dialog>
  );
}

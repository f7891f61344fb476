import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog, type DialogProps } from './Dialog';

interface MessageDialogProps extends Pick<DialogProps, 'title' | 'isNotice'> {
  text: string;
  onClose: () => void;
  /** A button before OK. */
  children?: ReactNode;
}

export function MessageDialog({ text, onClose, children, ...dialogProps }: MessageDialogProps): ReactNode {
  return (
    <Dialog
      {...dialogProps}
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

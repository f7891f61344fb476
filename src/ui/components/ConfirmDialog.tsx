import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  /** Called after `onClose`. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Requests confirmation before an action that loses data. */
export function ConfirmDialog({ title, text, confirmLabel, onConfirm, onClose }: ConfirmDialogProps): ReactNode {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      buttons={
        <ButtonRow>
          <Button label="Cancel" onPress={onClose} />
          <Button variant="filled" color="warning" label={confirmLabel} onPress={confirmAction} />
        </ButtonRow>
      }
    >
      <AppText>{text}</AppText>
    </Dialog>
  );
}

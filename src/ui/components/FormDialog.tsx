import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useRunAction } from '../hooks/useRunAction';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  saveLabel?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** When it throws, the dialog stays open with the typed values. */
  onSave: (values: Output) => unknown;
  onClose: () => void;
  children: ReactNode | ((saveValues: () => void) => ReactNode);
}

export function FormDialog<Values extends FieldValues, Output>({
  title,
  saveLabel = 'Save',
  form,
  onSave,
  onClose,
  children,
}: FormDialogProps<Values, Output>): ReactNode {
  const runAction = useRunAction();
  const { isDirty } = form.formState;
  const saveValues = form.handleSubmit(async (values) => {
    if (await runAction(() => onSave(values))) onClose();
  });
  // Android's back button saves, because it is also how the keyboard is closed.
  return (
    <Dialog
      title={title}
      onDismiss={isDirty ? () => void saveValues() : onClose}
      buttons={
        <ButtonRow>
          <Button label={isDirty ? 'Discard' : 'Cancel'} onPress={onClose} />
          <Button variant="filled" label={saveLabel} onPress={saveValues} />
        </ButtonRow>
      }
    >
      {typeof children === 'function' ? children(() => void saveValues()) : children}
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRunAction } from '../hooks/useRunAction';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  initialName: string;
  nameSchema: z.ZodString;
  /** When it throws, the dialog stays open with the typed name. */
  onSave: (name: string) => unknown;
  onClose: () => void;
}

export function NameDialog({ title, initialName, nameSchema, onSave, onClose }: NameDialogProps): ReactNode {
  const runAction = useRunAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(async ({ name }) => {
    if (await runAction(() => onSave(name))) onClose();
  });
  return (
    <Dialog title={title} onDismiss={onClose}>
      <TextField
        label="Name"
        control={control}
        name="name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
      />
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button variant="filled" label="Save" onPress={submitName} />
      </ButtonRow>
    </Dialog>
  );
}

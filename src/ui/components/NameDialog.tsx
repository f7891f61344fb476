import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  label?: string;
  initialName: string;
  nameSchema: z.ZodString;
  onSave: (name: string) => unknown;
  onClose: () => void;
}

export function NameDialog({
  title,
  label = 'Name',
  initialName,
  nameSchema,
  onSave,
  onClose,
}: NameDialogProps): ReactNode {
  const form = useForm({ resolver: zodResolver(z.object({ name: nameSchema })), defaultValues: { name: initialName } });
  return (
    <FormDialog title={title} form={form} onSave={({ name }) => onSave(name)} onClose={onClose}>
      {(saveValues) => (
        <TextField
          label={label}
          control={form.control}
          name="name"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={saveValues}
        />
      )}
    </FormDialog>
  );
}

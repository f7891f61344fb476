import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';

import type { Session } from '../../core/recording/session';
import { FormDialog } from '../components/FormDialog';
import { TextField } from '../components/TextField';
import { useServices } from '../servicesContext';

const MAX_NOTE_LENGTH = 2000;
const sessionNoteSchema = z.string().trim().max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);

export function NoteDialog({ session, onClose }: { session: Session; onClose: () => void }): ReactNode {
  const { sessionLibrary } = useServices();
  const form = useForm({
    resolver: zodResolver(z.object({ note: sessionNoteSchema })),
    defaultValues: { note: session.note },
  });
  return (
    <FormDialog
      title="Session note"
      form={form}
      onSave={({ note }) => sessionLibrary.editSession(session.id, { note })}
      onClose={onClose}
    >
      <TextField
        label="Tires, pressures and settings"
        control={form.control}
        name="note"
        multiline
        autoFocus
        style={styles.input}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ input: { height: 110, textAlignVertical: 'top' } });

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';

import { sessionNoteSchema } from '../../core/analysis/sessionHistory';
import type { Session } from '../../core/recording/session';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { TextField } from '../components/TextField';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

export function NoteDialog({ session, onClose }: { session: Session; onClose: () => void }): ReactNode {
  const { sessions } = useServices();
  const runAction = useRunAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ note: sessionNoteSchema })),
    defaultValues: { note: session.note },
  });
  const saveNote = handleSubmit(async ({ note }) => {
    if (await runAction(() => sessions.updateSession(session.id, { note }))) onClose();
  });
  // Android's back button saves, because it is also how the keyboard is closed.
  return (
    <Dialog title="Session note" onDismiss={formState.isDirty ? () => void saveNote() : onClose}>
      <TextField
        label="Tires, pressures and settings"
        control={control}
        name="note"
        multiline
        autoFocus
        style={styles.input}
      />
      <ButtonRow>
        <Button label={formState.isDirty ? 'Discard' : 'Cancel'} onPress={onClose} />
        <Button variant="filled" label="Save" onPress={saveNote} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({ input: { height: 110, textAlignVertical: 'top' } });

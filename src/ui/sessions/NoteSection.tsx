import type { ReactNode } from 'react';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Section } from '../components/Section';
import type { SessionViewProps } from './sessionView';

export function NoteSection({ session: { note }, onOpenDialog }: SessionViewProps): ReactNode {
  return (
    <Section title="Note">
      {note !== '' && <AppText>{note}</AppText>}
      <Button
        icon="edit-note"
        label={note === '' ? 'Add tires and settings' : 'Edit note'}
        onPress={() => onOpenDialog('note')}
      />
    </Section>
  );
}

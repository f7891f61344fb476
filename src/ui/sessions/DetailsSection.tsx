import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionRow } from '../components/ActionRow';
import { Section } from '../components/Section';
import { OwnerRows } from '../exchange/ImportDetails';
import { TrackRow } from '../tracks/SessionTrack';
import type { SessionViewProps } from './sessionView';

export function DetailsSection(view: SessionViewProps): ReactNode {
  const { session, onOpenDialog } = view;
  return (
    <View>
      <Section title="Details" />
      <ActionRow
        icon="edit-note"
        label={session.note === '' ? 'Add a note' : 'Edit note'}
        caption={session.note || 'Tires, pressures and settings'}
        onPress={() => onOpenDialog('note')}
      />
      {view.laps.length > 0 && <TrackRow {...view} />}
      <OwnerRows session={session} />
      <ActionRow icon="edit" label="Rename" onPress={() => onOpenDialog('rename')} />
    </View>
  );
}

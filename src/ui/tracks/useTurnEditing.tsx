import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { GatePlacement } from '../../core/telemetry/lap';
import type { SavedTurn, Track } from '../../core/timing/tracks/track';
import { buildTurnAt, replaceTurn, snapToPath } from '../../core/timing/tracks/trackEdits';
import { buildTrackGeometry, type Turn } from '../../core/timing/tracks/trackGeometry';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FormDialog } from '../components/FormDialog';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';
import { TextField } from '../components/TextField';
import type { Editing } from './useLineEditing';

const MAX_NAME_LENGTH = 30;
const turnFormSchema = z.object({
  number: z
    .string()
    .trim()
    .regex(/^[1-9]\d{0,2}$/, 'Enter a number from 1 to 999.')
    .transform(Number),
  name: z.string().trim().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
});

interface TurnDialogProps {
  turn: Turn;
  /** Null removes the turn. */
  onChange: (turn: SavedTurn | null) => void;
  onClose: () => void;
}

function TurnDialog({ turn, onChange, onClose }: TurnDialogProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(turnFormSchema),
    defaultValues: { number: String(turn.number), name: turn.name },
  });

  function removeTurn(): void {
    onChange(null);
    onClose();
  }

  return (
    <FormDialog
      title={`Turn ${turn.number}`}
      form={form}
      onSave={({ number, name }) => onChange({ ...turn.saved, name, ...(number !== turn.number && { number }) })}
      onClose={onClose}
    >
      <TextField label="Name" control={form.control} name="name" />
      <TextField
        label="Number (later turns count on from it)"
        control={form.control}
        name="number"
        inputMode="numeric"
      />
      <Button label="Remove this turn" onPress={removeTurn} />
    </FormDialog>
  );
}

export function useTurnEditing(track: Track, onChange: (patch: Partial<Track>) => void): Editing {
  const { path, turns } = buildTrackGeometry(track);
  const [newApex, setNewApex] = useState<GatePlacement | null>(null);
  const [editedTurn, setEditedTurn] = useState<Turn | null>(null);

  function addTurn(apex: GatePlacement): void {
    onChange({ turns: replaceTurn(track, null, buildTurnAt(path, apex)) });
    setNewApex(null);
  }

  return {
    markers: [
      ...turns.map(({ saved, number }) => ({ placement: saved.apex, kind: 'label', text: String(number) }) as const),
      ...(newApex === null ? [] : [{ placement: newApex, kind: 'label', text: '+', isSelected: true } as const]),
    ],
    handleTouch: (point) => setNewApex(snapToPath(path, point)),
    controls: (
      <>
        {newApex === null ? (
          <AppText variant="caption">Choose a turn to name or number it. Tap the track to add one.</AppText>
        ) : (
          <Button icon="add" label="Add a turn here" onPress={() => addTurn(newApex)} />
        )}
        {turns.map((turn, index) => (
          <ListRow key={index} onPress={() => setEditedTurn(turn)}>
            <RowLabel title={`Turn ${turn.number}, ${turn.direction}`} caption={turn.name || undefined} />
            <Icon name="edit" />
          </ListRow>
        ))}
        {editedTurn !== null && (
          <TurnDialog
            turn={editedTurn}
            onChange={(turn) => onChange({ turns: replaceTurn(track, editedTurn.saved, turn) })}
            onClose={() => setEditedTurn(null)}
          />
        )}
      </>
    ),
  };
}

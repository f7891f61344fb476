import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import type { SessionOwner } from '../../core/exchange/sessionImporter';
import { sessionNameSchema } from '../../core/recording/sessionFiles';
import type { Services } from '../../services/createServices';
import { AppText } from '../components/AppText';
import { FormDialog } from '../components/FormDialog';
import { SegmentedControl } from '../components/SegmentedControl';
import { TextField } from '../components/TextField';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useServices } from '../servicesContext';

const ownerFormSchema = z.discriminatedUnion('rider', [
  z.object({ rider: z.literal('me'), friendName: z.string(), vehicleId: z.string() }),
  z.object({ rider: z.literal('friend'), friendName: sessionNameSchema, vehicleId: z.string() }),
]);

const MAX_FRIEND_COUNT = 3;
const RECENT_SESSION_COUNT = 200;

/** The riders of the newest sessions that are not the owner's. */
function listRecentFriends({ sessions }: Services): string[] {
  const names = sessions.listSessions(RECENT_SESSION_COUNT).flatMap(({ riderName }) => riderName ?? []);
  return [...new Set(names)].slice(0, MAX_FRIEND_COUNT);
}

interface OwnerDialogProps {
  /** Names the files to import. Without it, the dialog edits a stored session. */
  importText?: string;
  initialOwner?: SessionOwner;
  onSave: (owner: SessionOwner) => unknown;
  onClose: () => void;
}

export function OwnerDialog({ importText, initialOwner, onSave, onClose }: OwnerDialogProps): ReactNode {
  const { vehicles } = useServices();
  const vehicleList = useStore(vehicles.store, (state) => state.vehicles);
  const form = useForm<z.infer<typeof ownerFormSchema>>({
    resolver: zodResolver(ownerFormSchema),
    defaultValues: {
      rider: initialOwner?.riderName ? 'friend' : 'me',
      friendName: initialOwner?.riderName ?? '',
      vehicleId: (vehicleList.find(({ id }) => id === initialOwner?.vehicleId) ?? vehicles.getActiveVehicle()).id,
    },
  });
  const { field: rider } = useController({ control: form.control, name: 'rider' });
  const { field: vehicle } = useController({ control: form.control, name: 'vehicleId' });
  const { field: friend } = useController({ control: form.control, name: 'friendName' });
  const friendNames = useSessionQuery(listRecentFriends);

  function saveOwner(values: z.infer<typeof ownerFormSchema>): unknown {
    if (values.rider === 'friend') return onSave({ riderName: values.friendName, vehicleId: null });
    vehicles.ensureSaved(values.vehicleId);
    return onSave({ riderName: null, vehicleId: values.vehicleId });
  }

  return (
    <FormDialog
      title="Who was riding?"
      saveLabel={importText && 'Start import'}
      form={form}
      onSave={saveOwner}
      onClose={onClose}
    >
      {importText !== undefined && <AppText numberOfLines={2}>{importText}</AppText>}
      <SegmentedControl
        label="Rider"
        isLabelHidden
        options={{ me: 'Me', friend: 'A friend' }}
        value={rider.value}
        onChange={rider.onChange}
      />
      {rider.value === 'me' && vehicleList.length > 1 && (
        <SegmentedControl
          label="Vehicle"
          isVertical={vehicleList.length > 2}
          options={Object.fromEntries(vehicleList.map(({ id, name }) => [id, name]))}
          value={vehicle.value}
          onChange={vehicle.onChange}
        />
      )}
      {rider.value === 'friend' && (
        <TextField label="Friend’s name" control={form.control} name="friendName" autoCapitalize="words" />
      )}
      {rider.value === 'friend' && friendNames.length > 0 && (
        <SegmentedControl
          label="Or choose a name"
          options={Object.fromEntries(friendNames.map((name) => [name, name]))}
          value={friend.value}
          onChange={friend.onChange}
        />
      )}
      <AppText variant="caption">Only your own laps count toward your history and personal bests.</AppText>
    </FormDialog>
  );
}

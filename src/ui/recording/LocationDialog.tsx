import type { ReactNode } from 'react';

import type { LocationPermission } from '../../core/gnss/ports';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { useServices } from '../servicesContext';

export type MissingPermission = Exclude<LocationPermission, 'granted'>;

const DENIED_EXPLANATION = {
  title: 'Location is not allowed',
  text: 'Trackside needs your location to record position, speed and automatic laps. Allow it in the phone’s settings.',
};

const EXPLANATIONS: Record<MissingPermission, { title: string; text: string }> = {
  undetermined: DENIED_EXPLANATION,
  denied: DENIED_EXPLANATION,
  approximate: {
    title: 'Precise location is off',
    text: 'An approximate location can be kilometers from the track, so it gives no line, speed or laps. Turn on precise location for Trackside in the phone’s settings.',
  },
  servicesOff: {
    title: 'Location is off',
    text: 'Location is switched off on this phone. Turn it on to record position, speed and automatic laps.',
  },
};

interface LocationDialogProps {
  permission: MissingPermission;
  onRecordWithoutGps: () => void;
  onDismiss: () => void;
}

export function LocationDialog({ permission, onRecordWithoutGps, onDismiss }: LocationDialogProps): ReactNode {
  const { phoneGps } = useServices();
  const openSettings = (): void => {
    onDismiss();
    phoneGps.openSystemSettings();
  };
  return (
    <Dialog
      title={EXPLANATIONS[permission].title}
      onDismiss={onDismiss}
      buttons={
        <ButtonRow>
          <Button label="Cancel" onPress={onDismiss} />
          <Button label="Record without GPS" onPress={onRecordWithoutGps} />
          <Button variant="filled" label="Open phone settings" onPress={openSettings} />
        </ButtonRow>
      }
    >
      <AppText>{EXPLANATIONS[permission].text}</AppText>
      <AppText>Without it, only lean and OBD are recorded.</AppText>
    </Dialog>
  );
}

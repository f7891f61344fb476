import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { vehicleFormSchema } from '../../core/vehicles/vehicleForm';
import { DEFAULT_RPM_RANGES, type VehicleProfile } from '../../core/vehicles/vehicles';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { SegmentedControl } from '../components/SegmentedControl';
import { TextField } from '../components/TextField';
import { useRunAction } from '../hooks/useRunAction';
import { VEHICLE_KIND_LABELS } from './vehicleText';

const RPM_FIELDS = [
  { name: 'redlineRpm', label: 'Redline rpm' },
  { name: 'maxRpm', label: 'Maximum rpm' },
] as const;

interface VehicleDialogProps {
  title: string;
  initialProfile: VehicleProfile;
  /** When it throws, the dialog stays open with the typed values. */
  onSave: (profile: VehicleProfile) => unknown;
  onClose: () => void;
}

export function VehicleDialog({ title, initialProfile, onSave, onClose }: VehicleDialogProps): ReactNode {
  const runAction = useRunAction();
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: {
      name: initialProfile.name,
      kind: initialProfile.kind,
      maxRpm: String(initialProfile.maxRpm),
      redlineRpm: String(initialProfile.redlineRpm),
    },
  });
  const kindField = useController({ control, name: 'kind' }).field;

  function changeKind(kind: VehicleProfile['kind']): void {
    const hasDefaultRange = RPM_FIELDS.every(
      ({ name }) => getValues(name) === String(DEFAULT_RPM_RANGES[kindField.value][name]),
    );
    if (hasDefaultRange) for (const { name } of RPM_FIELDS) setValue(name, String(DEFAULT_RPM_RANGES[kind][name]));
    kindField.onChange(kind);
  }

  const submitProfile = handleSubmit(async (profile) => {
    if (await runAction(() => onSave(profile))) onClose();
  });

  return (
    <Dialog title={title} onDismiss={onClose}>
      <TextField label="Name" control={control} name="name" returnKeyType="done" />
      <SegmentedControl label="Type" options={VEHICLE_KIND_LABELS} value={kindField.value} onChange={changeKind} />
      <View style={styles.rpmFields}>
        {RPM_FIELDS.map(({ name, label }) => (
          <View key={name} style={styles.rpmField}>
            <TextField label={label} control={control} name={name} inputMode="numeric" selectTextOnFocus />
          </View>
        ))}
      </View>
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button variant="filled" label="Save" onPress={submitProfile} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  rpmFields: { flexDirection: 'row', gap: space.md },
  rpmField: { flex: 1 },
}));

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { vehicleFormSchema } from '../../core/vehicles/vehicleForm';
import { DEFAULT_RPM_RANGES, type VehicleProfile } from '../../core/vehicles/vehicles';
import { Button } from '../components/Button';
import { FormDialog } from '../components/FormDialog';
import { SegmentedControl } from '../components/SegmentedControl';
import { TextField } from '../components/TextField';
import { useIsRecording } from '../hooks/useIsRecording';
import { VEHICLE_KIND_LABELS } from './vehicleText';

const RPM_FIELDS = [
  { name: 'redlineRpm', label: 'Redline rpm' },
  { name: 'maxRpm', label: 'Maximum rpm' },
] as const;

interface VehicleDialogProps {
  title: string;
  initialProfile: VehicleProfile;
  onSave: (profile: VehicleProfile) => unknown;
  onDelete?: () => void;
  onClose: () => void;
}

export function VehicleDialog({ title, initialProfile, onSave, onDelete, onClose }: VehicleDialogProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: {
      name: initialProfile.name,
      kind: initialProfile.kind,
      maxRpm: String(initialProfile.maxRpm),
      redlineRpm: String(initialProfile.redlineRpm),
    },
  });
  const { control, getValues, setValue } = form;
  const kindField = useController({ control, name: 'kind' }).field;

  function changeKind(kind: VehicleProfile['kind']): void {
    const hasDefaultRange = RPM_FIELDS.every(
      ({ name }) => getValues(name) === String(DEFAULT_RPM_RANGES[kindField.value][name]),
    );
    if (hasDefaultRange) for (const { name } of RPM_FIELDS) setValue(name, String(DEFAULT_RPM_RANGES[kind][name]));
    kindField.onChange(kind);
  }

  // A session belongs to one vehicle, and automatic recording can begin one while this is open. The form keeps its text.
  if (useIsRecording()) return null;
  return (
    <FormDialog title={title} form={form} onSave={onSave} onClose={onClose}>
      <TextField label="Name" control={control} name="name" returnKeyType="done" />
      <SegmentedControl label="Type" options={VEHICLE_KIND_LABELS} value={kindField.value} onChange={changeKind} />
      <View style={styles.rpmFields}>
        {RPM_FIELDS.map(({ name, label }) => (
          <View key={name} style={styles.rpmField}>
            <TextField label={label} control={control} name={name} inputMode="numeric" selectTextOnFocus />
          </View>
        ))}
      </View>
      {onDelete && <Button icon="delete-outline" label="Delete vehicle" onPress={onDelete} />}
    </FormDialog>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  rpmFields: { flexDirection: 'row', gap: space.md },
  rpmField: { flex: 1 },
}));

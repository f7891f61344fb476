import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Vehicle } from '../../core/vehicles/vehicles';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import { VehicleDialog } from './VehicleDialog';
import { describeVehicle } from './vehicleText';

interface VehicleRowProps {
  vehicle: Vehicle;
  isActive: boolean;
  isDeletable: boolean;
  isLocked: boolean;
}

function DeleteDialog({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }): ReactNode {
  const { vehicles } = useServices();
  const runAction = useRunAction();
  const deleteVehicle = (): Promise<boolean> => runAction(() => vehicles.deleteVehicle(vehicle.id));
  return (
    <Dialog title="Delete this vehicle?" onDismiss={onClose}>
      <AppText>“{vehicle.name}” and its settings will be removed. Its sessions stay on this phone.</AppText>
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button variant="filled" color="warning" icon="delete" label="Delete" onPress={deleteVehicle} />
      </ButtonRow>
    </Dialog>
  );
}

export function VehicleRow({ vehicle, isActive, isDeletable, isLocked }: VehicleRowProps): ReactNode {
  const { vehicles } = useServices();
  const runAction = useRunAction();
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <View style={styles.row}>
      <Pressable
        role="radio"
        aria-label={vehicle.name}
        aria-checked={isActive}
        accessibilityHint={describeVehicle(vehicle)}
        disabled={isLocked}
        onPress={() => void runAction(() => vehicles.activateVehicle(vehicle.id))}
        style={({ pressed }) => styles.option(pressed)}
      >
        <Icon
          name={isActive ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isActive ? 'text' : 'secondaryText'}
        />
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={2}>
            {vehicle.name}
          </AppText>
          <AppText variant="caption">{describeVehicle(vehicle)}</AppText>
        </View>
      </Pressable>
      {isDeletable && !isLocked && (
        <Button
          variant="icon"
          icon="delete-outline"
          label={`Delete ${vehicle.name}`}
          onPress={() => setOpenDialog('delete')}
        />
      )}
      {!isLocked && (
        <Button variant="icon" icon="edit" label={`Edit ${vehicle.name}`} onPress={() => setOpenDialog('edit')} />
      )}
      {openDialog === 'edit' && (
        <VehicleDialog
          title="Edit vehicle"
          initialProfile={vehicle}
          onSave={(profile) => vehicles.updateVehicle(vehicle.id, profile)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && <DeleteDialog vehicle={vehicle} onClose={closeDialog} />}
    </View>
  );
}

const styles = StyleSheet.create(({ space, minTouchSize, pressedOpacity }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: (isPressed: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: minTouchSize,
    opacity: isPressed ? pressedOpacity : 1,
  }),
  texts: { flex: 1 },
}));

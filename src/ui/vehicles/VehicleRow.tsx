import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Vehicle } from '../../core/vehicles/vehicles';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Icon } from '../components/Icon';
import { RowLabel } from '../components/RowLabel';
import { Touchable } from '../components/Touchable';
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

export function VehicleRow({ vehicle, isActive, isDeletable, isLocked }: VehicleRowProps): ReactNode {
  const { vehicles } = useServices();
  const runAction = useRunAction();
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-label={vehicle.name}
        aria-checked={isActive}
        accessibilityHint={describeVehicle(vehicle)}
        disabled={isLocked}
        onPress={() => runAction(() => vehicles.activateVehicle(vehicle.id))}
        style={styles.option}
      >
        <Icon
          name={isActive ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isActive ? 'text' : 'secondaryText'}
        />
        <RowLabel title={vehicle.name} caption={describeVehicle(vehicle)} />
      </Touchable>
      {!isLocked && (
        <Button variant="icon" icon="edit" label={`Edit ${vehicle.name}`} onPress={() => setOpenDialog('edit')} />
      )}
      {openDialog === 'edit' && (
        <VehicleDialog
          title="Edit vehicle"
          initialProfile={vehicle}
          onSave={(profile) => vehicles.updateVehicle(vehicle.id, profile)}
          onDelete={isDeletable ? () => setOpenDialog('delete') : undefined}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && !isLocked && (
        <ConfirmDialog
          title="Delete this vehicle?"
          text={`“${vehicle.name}” and its settings will be removed. Its sessions stay on this phone.`}
          confirmLabel="Delete"
          onConfirm={() => runAction(() => vehicles.deleteVehicle(vehicle.id))}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ space, minTouchSize }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: minTouchSize },
}));

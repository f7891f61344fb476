import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { DEFAULT_RPM_RANGES, selectActiveVehicle, type VehicleProfile } from '../../core/vehicles/vehicles';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Section } from '../components/Section';
import { useIsRecording } from '../hooks/useIsRecording';
import { useServices } from '../servicesContext';
import { VehicleDialog } from './VehicleDialog';
import { VehicleRow } from './VehicleRow';

const NEW_PROFILE: VehicleProfile = { name: '', kind: 'motorcycle', ...DEFAULT_RPM_RANGES.motorcycle };

export function VehicleSettings(): ReactNode {
  const { vehicles } = useServices();
  const settings = useStore(vehicles.store);
  // A session belongs to one vehicle.
  const isRecording = useIsRecording();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title="Vehicles">
      <View role="radiogroup" aria-label="Vehicle" style={styles.list}>
        {settings.vehicles.map((vehicle) => (
          <VehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            isActive={vehicle === selectActiveVehicle(settings)}
            isDeletable={settings.vehicles.length > 1}
            isLocked={isRecording}
          />
        ))}
      </View>
      <Button icon="add" label="Add vehicle" isDisabled={isRecording} onPress={() => setIsAdding(true)} />
      {isRecording && <AppText variant="caption">Stop the recording to change vehicles.</AppText>}
      {isAdding && (
        <VehicleDialog
          title="Add vehicle"
          initialProfile={NEW_PROFILE}
          onSave={(profile) => vehicles.activateVehicle(vehicles.addVehicle(profile))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create(({ space }) => ({ list: { gap: space.sm } }));

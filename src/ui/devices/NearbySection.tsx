import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { NearbyDevice } from '../../core/bluetooth/deviceScanner';
import type { DeviceKind } from '../../core/bluetooth/savedDevices';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { Section } from '../components/Section';
import { useServices } from '../servicesContext';
import { NearbyDeviceRow } from './NearbyDeviceRow';
import { DEVICE_KIND_LABELS } from './statusText';

const SCANNING_TEXT =
  'Scanning… If your device is missing, check that it has power and that no other app is using it. Wi-Fi and classic Bluetooth adapters do not appear.';
const SCAN_FAILED_TEXT = 'Could not scan. Turn Bluetooth off and on again.';

export function NearbySection(): ReactNode {
  const { deviceScanner, obdAdapter, externalReceiver } = useServices();
  const { devices, hasFailed } = useStore(deviceScanner.store);
  const adapterId = useStore(obdAdapter.store, ({ device }) => device?.id);
  const receiverId = useStore(externalReceiver.store, ({ device }) => device?.id);
  const [unidentifiedDevice, setUnidentifiedDevice] = useState<NearbyDevice | null>(null);
  const closeDialog = (): void => setUnidentifiedDevice(null);

  function connectDevice(device: NearbyDevice, kind: DeviceKind | null): void {
    setUnidentifiedDevice(kind === null ? device : null);
    if (kind !== null) (kind === 'obd' ? obdAdapter : externalReceiver).connectDevice(device);
  }

  return (
    <Section title="Nearby">
      <View>
        {devices
          .filter(({ id }) => id !== adapterId && id !== receiverId)
          .map((device) => (
            <NearbyDeviceRow key={device.id} device={device} onPress={() => connectDevice(device, device.kind)} />
          ))}
      </View>
      <AppText variant="caption" color={hasFailed ? 'warning' : undefined}>
        {hasFailed ? SCAN_FAILED_TEXT : SCANNING_TEXT}
      </AppText>
      {unidentifiedDevice !== null && (
        <Dialog
          title="What is this device?"
          onDismiss={closeDialog}
          buttons={
            <ButtonRow>
              <Button label={DEVICE_KIND_LABELS.obd} onPress={() => connectDevice(unidentifiedDevice, 'obd')} />
              <Button label={DEVICE_KIND_LABELS.gnss} onPress={() => connectDevice(unidentifiedDevice, 'gnss')} />
              <Button label="Cancel" onPress={closeDialog} />
            </ButtonRow>
          }
        >
          <AppText>{unidentifiedDevice.name}</AppText>
        </Dialog>
      )}
    </Section>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { NearbyDevice } from '../../core/bluetooth/deviceScanner';
import type { DeviceKind } from '../../core/bluetooth/savedDevices';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Dialog } from '../components/Dialog';
import { Section } from '../components/Section';
import { useIsRecording } from '../hooks/useIsRecording';
import { useServices } from '../servicesContext';
import { NearbyDeviceRow } from './NearbyDeviceRow';
import { DEVICE_KIND_LABELS } from './statusText';

const SCANNING_TEXT =
  'Scanning… If your device is missing, check that it has power and that no other app is using it. Wi-Fi and classic Bluetooth adapters do not appear.';
const SCAN_FAILED_TEXT = 'Could not scan. Turn Bluetooth off and on again.';

export function NearbySection(): ReactNode {
  const { deviceScanner, obdAdapter, externalReceiver } = useServices();
  const { devices, hasFailed } = useStore(deviceScanner.store);
  const links = { obd: obdAdapter, gnss: externalReceiver };
  const linkStates = { obd: useStore(obdAdapter.store), gnss: useStore(externalReceiver.store) };
  // These determine the height of the sections above.
  const statusKey = [linkStates.obd.status, linkStates.gnss.status, useStore(obdAdapter.engineStore).ecuStatus].join();
  const isRecording = useIsRecording();
  const [replacement, setReplacement] = useState<{ device: NearbyDevice; kind: DeviceKind } | null>(null);
  const [unidentifiedDevice, setUnidentifiedDevice] = useState<NearbyDevice | null>(null);
  const closeDialog = (): void => setUnidentifiedDevice(null);

  function connectDevice(device: NearbyDevice, kind: DeviceKind | null): void {
    setUnidentifiedDevice(kind === null ? device : null);
    if (kind === null) return;
    if (isRecording && linkStates[kind].device !== null) setReplacement({ device, kind });
    else links[kind].connectDevice(device);
  }

  return (
    <Section title="Nearby">
      <View>
        {devices
          .filter(({ id }) => id !== linkStates.obd.device?.id && id !== linkStates.gnss.device?.id)
          .map((device, index) => (
            <NearbyDeviceRow
              key={device.id}
              device={device}
              positionKey={`${index} ${statusKey}`}
              onPress={() => connectDevice(device, device.kind)}
            />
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
      {replacement !== null && (
        <ConfirmDialog
          title={`Replace ${linkStates[replacement.kind].device?.name ?? 'this device'}?`}
          text={`You are recording. The session has none of its data until ${replacement.device.name} connects.`}
          confirmLabel="Replace"
          onConfirm={() => links[replacement.kind].connectDevice(replacement.device)}
          onClose={() => setReplacement(null)}
        />
      )}
    </Section>
  );
}

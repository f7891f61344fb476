import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { DeviceLink } from '../../core/bluetooth/deviceLink';
import type { DeviceKind } from '../../core/bluetooth/savedDevices';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Section } from '../components/Section';
import { useIsRecording } from '../hooks/useIsRecording';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import { LINK_STATUS_TEXTS, type StatusText } from './statusText';

const WAITING_TEXT: StatusText = { title: 'Waiting for Bluetooth', color: 'secondaryText' };

interface DeviceSectionProps {
  title: string;
  kind: DeviceKind;
  link: DeviceLink;
  emptyText: string;
  connectedText: StatusText;
  /** The live readings, shown while the device is connected. */
  children: ReactNode;
}

/** Requests confirmation only during a recording, which would lose the device's channels. */
function ForgetButton({ link }: { link: DeviceLink }): ReactNode {
  const isRecording = useIsRecording();
  const [isConfirming, setIsConfirming] = useState(false);
  const runAction = useRunAction();
  const forgetDevice = (): Promise<boolean> => runAction(link.forgetDevice);
  return (
    <>
      <Button label="Forget" onPress={isRecording ? () => setIsConfirming(true) : forgetDevice} />
      {isConfirming && (
        <ConfirmDialog
          title="Forget this device?"
          text="You are recording. The rest of this session will not have its data."
          confirmLabel="Forget"
          onConfirm={forgetDevice}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The device of one kind: its name, its state, and what to do about that state. */
export function DeviceSection({
  title,
  kind,
  link,
  emptyText,
  connectedText,
  children,
}: DeviceSectionProps): ReactNode {
  const { device, status, isSaved } = useStore(link.store);
  const isBluetoothOn = useStore(useServices().bluetooth.stateStore) === 'on';
  if (device === null || status === 'none') {
    return (
      <Section title={title}>
        <AppText variant="caption">{emptyText}</AppText>
      </Section>
    );
  }

  const isConnected = status === 'connected';
  const linkText = isConnected ? connectedText : LINK_STATUS_TEXTS[kind][status];
  const statusText = isBluetoothOn ? linkText : WAITING_TEXT;
  return (
    <Section title={title}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <AppText variant="strong" numberOfLines={2}>
            {device.name}
          </AppText>
          <AppText aria-live="polite" color={statusText.color}>
            {statusText.title}
          </AppText>
        </View>
        {isSaved ? (
          <ForgetButton link={link} />
        ) : (
          <Button label={isConnected ? 'Disconnect' : 'Cancel'} onPress={link.restoreSavedDevice} />
        )}
      </View>
      {statusText.advice !== undefined && <AppText variant="caption">{statusText.advice}</AppText>}
      {isBluetoothOn && (status === 'pairingRequired' || status === 'unresponsive') && (
        <Button variant="filled" label="Try again" onPress={() => link.connectDevice(device)} />
      )}
      {isConnected && !isSaved && (
        <AppText variant="caption" color="warning">
          Could not save this device for next time. Free some storage and connect it again.
        </AppText>
      )}
      {isConnected && children}
    </Section>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  identity: { flex: 1, gap: 2 },
}));

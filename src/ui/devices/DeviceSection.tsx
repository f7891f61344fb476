import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { DeviceLink } from '../../core/bluetooth/deviceLink';
import type { DeviceKind } from '../../core/bluetooth/savedDevices';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Section } from '../components/Section';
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
  const runAction = useRunAction();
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
          <Button label="Forget" onPress={() => runAction(link.forgetDevice)} />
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

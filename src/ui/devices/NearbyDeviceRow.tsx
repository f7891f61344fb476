import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { NearbyDevice } from '../../core/bluetooth/deviceScanner';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';
import { DEVICE_KIND_LABELS } from './statusText';

const KIND_ICONS = { obd: 'speed', gnss: 'satellite-alt' } as const;
/** Each bar is lit at or above its signal strength. */
const BAR_THRESHOLDS_DBM = [-Infinity, -80, -70, -60];

function SignalBars({ rssiDbm }: { rssiDbm: number }): ReactNode {
  return (
    <View style={styles.bars}>
      {BAR_THRESHOLDS_DBM.map((thresholdDbm, index) => (
        <View key={thresholdDbm} style={styles.bar(index, rssiDbm >= thresholdDbm)} />
      ))}
    </View>
  );
}

interface NearbyDeviceRowProps {
  device: NearbyDevice;
  /** Changes whenever the row moves, so that it ignores a touch that was aimed at another. */
  positionKey: string;
  onPress: () => void;
}

export function NearbyDeviceRow({ device, positionKey, onPress }: NearbyDeviceRowProps): ReactNode {
  const { name, kind, rssiDbm } = device;
  const kindLabel = kind === null ? 'Other device' : DEVICE_KIND_LABELS[kind];
  const signalText = `${String(rssiDbm).replace('-', '−')} dBm`;
  return (
    <ListRow
      aria-label={`Connect ${name}`}
      accessibilityHint={`${kindLabel}, signal ${signalText}`}
      meaning={positionKey}
      onPress={onPress}
    >
      <Icon name={kind === null ? 'bluetooth' : KIND_ICONS[kind]} color={kind === null ? 'secondaryText' : 'text'} />
      <RowLabel title={name} caption={`${kindLabel} · Tap to connect`} maxLineCount={2} />
      <View style={styles.signal}>
        <SignalBars rssiDbm={rssiDbm} />
        <AppText variant="label">{signalText}</AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  signal: { alignItems: 'flex-end', gap: space.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: (index: number, isLit: boolean) => ({
    width: 5,
    height: 6 + 4 * index,
    backgroundColor: isLit ? colors.text : colors.rule,
  }),
}));

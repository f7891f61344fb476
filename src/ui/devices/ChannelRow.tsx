import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ObdChannel } from '../../core/obd/pids';
import { AppText } from '../components/AppText';
import { useLiveSample } from '../hooks/useLiveStore';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';
import { formatChannelValue, formatRate, getChannelUnitLabel, OBD_CHANNEL_LABELS } from './readingText';

/** One engine channel: its live value and how often it updates. */
export function ChannelRow({ channel, isSupported }: { channel: ObdChannel; isSupported: boolean }): ReactNode {
  const { obdAdapter } = useServices();
  const units = useUnits();
  const valueText = useLiveSample(({ values }) => formatChannelValue(channel, values[channel], units));
  const rateText = useLiveSample(({ values }) =>
    formatRate(values[channel] === null ? null : obdAdapter.getRateHz(channel)),
  );
  const unitLabel = getChannelUnitLabel(channel, units);
  const label = OBD_CHANNEL_LABELS[channel];
  const spokenText = isSupported ? `${valueText} ${unitLabel} ${rateText ?? ''}` : 'Not supported';
  return (
    <View accessible role="group" aria-label={label} aria-valuetext={spokenText} style={styles.row}>
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      {isSupported ? (
        <>
          <AppText variant="value">{valueText}</AppText>
          <AppText variant="caption" style={styles.unit}>
            {unitLabel}
          </AppText>
          <AppText variant="caption" style={styles.rate}>
            {rateText}
          </AppText>
        </>
      ) : (
        <AppText variant="caption">{spokenText}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.xs,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  label: { flex: 1 },
  unit: { minWidth: 40 },
  rate: { minWidth: 64, textAlign: 'right' },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import { AppText } from './AppText';

export interface StatisticProps {
  label: string;
  value: string;
  color?: PaletteColor;
  /** Keeps the columns of a list aligned. */
  minWidth?: number;
}

export function Statistic({ label, value, color, minWidth }: StatisticProps): ReactNode {
  return (
    <View accessible role="group" aria-label={label} aria-valuetext={value} style={{ minWidth }}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="value" color={value === ABSENT_TEXT ? 'secondaryText' : color}>
        {value}
      </AppText>
    </View>
  );
}

export function StatisticRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
}));

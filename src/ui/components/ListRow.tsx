import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable, type TouchableProps } from './Touchable';

/** A pressable row with a rule below it. */
export function ListRow({ style, ...touchableProps }: TouchableProps & { style?: ViewStyle }): ReactNode {
  return <Touchable {...touchableProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create(({ colors, space, minTouchSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: minTouchSize,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));

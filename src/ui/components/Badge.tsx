import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { AppText } from './AppText';

/** A state in one or two words, so that its color is never the only signal. */
export function Badge({ text, color }: { text: string; color: PaletteColor }): ReactNode {
  return (
    <View style={styles.badge(color)}>
      <AppText variant="label" color="background" numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, cornerRadius }) => ({
  badge: (color: PaletteColor) => ({
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: cornerRadius,
    backgroundColor: colors[color],
  }),
}));

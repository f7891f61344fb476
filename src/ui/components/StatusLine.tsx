import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** One line of the Console's status area. */
export function StatusLine({ icon, text, color }: { icon: IconName; text: string; color: PaletteColor }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} allowFontScaling={false} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  line: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs, height: 20 },
  text: { flexShrink: 1, fontSize: 15, letterSpacing: 0 },
}));

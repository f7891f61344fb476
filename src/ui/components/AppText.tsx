import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';

interface AppTextProps extends TextProps {
  variant?: 'title' | 'value' | 'strong' | 'body' | 'caption' | 'label';
  color?: PaletteColor;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactNode {
  const defaultColor = variant === 'caption' || variant === 'label' ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[styles[variant], styles.color(color ?? defaultColor), style]}
    />
  );
}

const styles = StyleSheet.create(({ colors, fonts }) => ({
  color: (color: PaletteColor) => ({ color: colors[color], includeFontPadding: false }),
  title: { fontFamily: fonts.display, fontSize: 26 },
  value: { fontFamily: fonts.bold, fontSize: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 19 },
  body: { fontFamily: fonts.body, fontSize: 18 },
  caption: { fontFamily: fonts.body, fontSize: 16 },
  label: { fontFamily: fonts.bold, fontSize: 14, letterSpacing: 0.4 },
}));

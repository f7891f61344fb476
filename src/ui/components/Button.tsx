import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** `filled` marks a screen's main action. `icon` shows only the icon, with `label` as its accessible name. */
  variant?: 'outlined' | 'filled' | 'icon';
  color?: PaletteColor;
  icon?: IconName;
  isDisabled?: boolean;
  style?: ViewStyle;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  color = 'text',
  icon,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const isFilled = variant === 'filled' && !isDisabled;
  const enabledContentColor = isFilled ? 'background' : color;
  const contentColor = isDisabled ? 'secondaryText' : enabledContentColor;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant !== 'icon' && styles.outline(isDisabled ? 'rule' : color, isFilled), style]}
    >
      {icon !== undefined && <Icon name={icon} color={contentColor} size={variant === 'icon' ? 28 : 22} />}
      {variant !== 'icon' && (
        <AppText variant="strong" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    minWidth: theme.minTouchSize,
    minHeight: theme.minTouchSize,
  },
  outline: (color: PaletteColor, isFilled: boolean) => ({
    paddingHorizontal: theme.space.md,
    borderWidth: theme.borderWidth,
    borderRadius: theme.cornerRadius,
    borderColor: theme.colors[color],
    backgroundColor: theme.colors[isFilled ? color : 'background'],
  }),
  label: { flexShrink: 1, textAlign: 'center' },
}));

import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** `filled` marks a screen's main action. `icon` shows only the icon, with `label` as its accessible name. */
  variant?: 'outlined' | 'filled' | 'icon';
  color?: PaletteColor;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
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
    <Pressable role="button" aria-label={label} disabled={isDisabled} onPress={() => void onPress()} style={style}>
      {({ pressed }) => (
        <View
          style={[styles.face(pressed), variant !== 'icon' && styles.outline(isDisabled ? 'rule' : color, isFilled)]}
        >
          {icon !== undefined && <Icon name={icon} color={contentColor} size={variant === 'icon' ? 28 : 22} />}
          {variant !== 'icon' && (
            <AppText variant="strong" color={contentColor} style={styles.label}>
              {label}
            </AppText>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  face: (isPressed: boolean) => ({
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    minWidth: theme.minTouchSize,
    minHeight: theme.minTouchSize,
    opacity: isPressed ? theme.pressedOpacity : 1,
  }),
  outline: (color: PaletteColor, isFilled: boolean) => ({
    paddingHorizontal: theme.space.md,
    borderWidth: theme.borderWidth,
    borderRadius: theme.cornerRadius,
    borderColor: theme.colors[color],
    backgroundColor: theme.colors[isFilled ? color : 'background'],
  }),
  label: { flexShrink: 1, textAlign: 'center' },
}));

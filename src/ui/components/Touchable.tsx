import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useGuardedPress } from '../hooks/useGuardedPress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  onPress?: () => unknown;
  /** What a press does. A touch that was aimed at the previous meaning is ignored. The default is `aria-label`. */
  meaning?: string;
  /** Unistyles binds no deeper than this on a phone. */
  style?: ViewStyle | (ViewStyle | false | undefined)[];
}

/** The base of every control: it dims while pressed, and ignores an accidental touch. */
export function Touchable({ onPress, meaning, style, ...pressableProps }: TouchableProps): ReactNode {
  const pressHandlers = useGuardedPress(meaning ?? pressableProps['aria-label'] ?? '', onPress);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      {...pressHandlers}
      style={({ pressed }) => [style, styles.feedback(pressed)]}
    />
  );
}

const styles = StyleSheet.create(({ pressedOpacity }) => ({
  feedback: (isPressed: boolean) => ({ opacity: isPressed ? pressedOpacity : 1 }),
}));

import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable row with a rule above it. */
export function ListRow({ style, children, ...pressableProps }: ListRowProps): ReactNode {
  return (
    <Pressable role="button" {...pressableProps}>
      {({ pressed }) => <View style={[styles.row(pressed), style]}>{children}</View>}
    </Pressable>
  );
}

const styles = StyleSheet.create(({ colors, space, minTouchSize, pressedOpacity }) => ({
  row: (isPressed: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: minTouchSize,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
    opacity: isPressed ? pressedOpacity : 1,
  }),
}));

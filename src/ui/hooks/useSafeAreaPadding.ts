import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Not Unistyles' `insets`: with Android's status bar hidden, those omit the camera cutout at the top. */
export function useSafeAreaPadding(minPadding = 0): ViewStyle {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: Math.max(top, minPadding),
    paddingRight: Math.max(right, minPadding),
    paddingBottom: Math.max(bottom, minPadding),
    paddingLeft: Math.max(left, minPadding),
  };
}

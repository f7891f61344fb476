import { StyleSheet } from 'react-native-unistyles';

import { PALETTE } from '../core/graphics/palette';

export const THEME = {
  colors: PALETTE,
  fonts: {
    body: 'RobotoCondensed_500Medium',
    bold: 'RobotoCondensed_700Bold',
    display: 'RobotoCondensed_800ExtraBold_Italic',
  },
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  cornerRadius: 3,
  borderWidth: 2,
  minTouchSize: 48,
  maxContentWidth: 760,
  pressedOpacity: 0.55,
} as const;

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    dash: typeof THEME;
  }
}

StyleSheet.configure({ themes: { dash: THEME }, settings: { initialTheme: 'dash' } });

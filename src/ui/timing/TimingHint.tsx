import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../components/AppText';

/** Says what happens next, where the Console otherwise shows the delta. */
export function TimingHint({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" allowFontScaling={false} numberOfLines={2} style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });

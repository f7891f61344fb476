import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';

interface RowLabelProps {
  title: string;
  caption?: string;
  /** `strong` names an item, and `body` a setting. */
  variant?: 'strong' | 'body';
  /** Limits each of the two texts. */
  maxLineCount?: number;
}

/** The texts of a row, which take the width that its icons and controls leave. */
export function RowLabel({ title, caption, variant = 'strong', maxLineCount }: RowLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <AppText variant={variant} numberOfLines={maxLineCount}>
        {title}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" numberOfLines={maxLineCount}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });

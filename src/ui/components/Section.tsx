import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Shown at the end of the rule. */
  note?: string;
  children?: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.rule} />
        {note !== undefined && <AppText variant="label">{note}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  section: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 1.2 },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
}));

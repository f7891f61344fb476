import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.rule} />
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

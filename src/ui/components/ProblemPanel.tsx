import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';

interface ProblemPanelProps {
  title: string;
  advice?: string;
  /** The buttons that resolve it. */
  children?: ReactNode;
}

/** An error that blocks a screen, with the actions that resolve it. */
export function ProblemPanel({ title, advice, children }: ProblemPanelProps): ReactNode {
  return (
    <View style={styles.panel}>
      <View role="alert" style={styles.texts}>
        <AppText variant="value" color="warning">
          {title}
        </AppText>
        <AppText>{advice}</AppText>
      </View>
      {Boolean(children) && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  panel: { gap: space.md, padding: space.md, backgroundColor: colors.surface },
  texts: { gap: space.xs },
}));

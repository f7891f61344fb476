import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLandscape } from '../hooks/useIsLandscape';
import { useSafeAreaPadding } from '../hooks/useSafeAreaPadding';
import { navigateBack } from '../navigation';
import { ActivityBadge } from './ActivityBadge';
import { AppText } from './AppText';
import { Button } from './Button';

const MAX_ONE_LINE_TITLE_LENGTH = 24;

interface ScreenProps {
  title: string;
  /** Shown at the end of the header. */
  headerAction?: ReactNode;
  /** False when the children have their own scroll view or fill the screen. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen but the Console: safe area, header with Back, and keyboard avoidance. */
export function Screen({ title, headerAction, isScrollable = true, children }: ScreenProps): ReactNode {
  // In portrait, the activity badge would leave no width for the title.
  const isLandscape = useIsLandscape();
  const isTitleLong = title.length > MAX_ONE_LINE_TITLE_LENGTH;
  return (
    <View style={[styles.screen, useSafeAreaPadding()]}>
      {!isLandscape && (
        <View style={styles.activity}>
          <ActivityBadge />
        </View>
      )}
      <View style={styles.header}>
        <Button variant="icon" icon="arrow-back" label="Back" onPress={navigateBack} />
        <AppText
          variant="title"
          role="heading"
          numberOfLines={isTitleLong ? 2 : 1}
          style={[styles.fill, isTitleLong && styles.longTitle]}
        >
          {title}
        </AppText>
        {isLandscape && <ActivityBadge />}
        {headerAction}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            <ScreenContent>{children}</ScreenContent>
          </ScrollView>
        ) : (
          children
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A padded, centered column of sections. */
export function ScreenContent({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create(({ colors, space, maxContentWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  activity: { flexDirection: 'row', justifyContent: 'center' },
  fill: { flex: 1 },
  longTitle: { fontSize: 20 },
  content: { width: '100%', maxWidth: maxContentWidth, marginHorizontal: 'auto', gap: space.xl, padding: space.lg },
}));

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { useServices } from '../servicesContext';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Button } from './Button';

interface ScreenProps {
  title: string;
  /** Shown at the end of the header. */
  headerAction?: ReactNode;
  /** False when the children scroll by themselves or fill the screen. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame of every screen but the Console: safe area, header with Back, and keyboard avoidance. */
export function Screen({ title, headerAction, isScrollable = true, children }: ScreenProps): ReactNode {
  const isRecording = useStore(useServices().recorder.store, ({ recording }) => recording !== null);
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <Button variant="icon" icon="arrow-back" label="Back" onPress={navigateBack} />
        <AppText variant="title" role="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </AppText>
        {isRecording && <Badge text="Recording" color="recording" />}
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

const styles = StyleSheet.create(({ colors, space, maxContentWidth }, { insets }) => ({
  screen: {
    flex: 1,
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  fill: { flex: 1 },
  content: { width: '100%', maxWidth: maxContentWidth, marginHorizontal: 'auto', gap: space.xl, padding: space.lg },
}));

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../components/AppText';
import { useIsLandscape } from '../hooks/useIsLandscape';

/** A drag across the map must not dismiss the screen. */
const SCREEN_OPTIONS = { gestureEnabled: false };

interface EditorLayoutProps {
  map: ReactNode;
  problemText: string | null;
  saveButton: ReactNode;
  children: ReactNode;
}

/** The map keeps its size whatever the controls show, and the save button stays in view. */
export function EditorLayout({ map, problemText, saveButton, children }: EditorLayoutProps): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <View style={styles.editor(isLandscape)}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {map}
      <View style={styles.controls(isLandscape)}>
        <ScrollView>
          <View style={styles.column}>{children}</View>
        </ScrollView>
        <View style={[styles.column, styles.footer]}>
          {problemText !== null && (
            <AppText variant="caption" color="warning" role="alert">
              {problemText}
            </AppText>
          )}
          {saveButton}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  editor: (isLandscape: boolean) => ({ flex: 1, flexDirection: isLandscape ? 'row' : 'column', userSelect: 'none' }),
  controls: (isLandscape: boolean) => ({ flex: isLandscape ? 0.9 : 1.5 }),
  column: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { borderTopWidth: 1, borderColor: colors.rule },
}));

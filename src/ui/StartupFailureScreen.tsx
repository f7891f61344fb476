import './theme';

import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { getErrorMessage, NewerFormatError } from '../core/runtime/errors';
import { AppText } from './components/AppText';
import { Button } from './components/Button';
import { EmptyState } from './components/EmptyState';
import { FONT_ASSETS } from './fonts';

/** Replaces the app when the services cannot be created, so it uses none of them. */
export function StartupFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && fontError === null) return null;
  return (
    <EmptyState
      icon="error-outline"
      text={
        error instanceof NewerFormatError
          ? 'A newer version of Trackside saved your sessions. They are still on this phone. Update the app to open them.'
          : 'Trackside could not start. Your sessions are still on this phone. If its storage is full, free some space and try again.'
      }
    >
      <Button variant="filled" label="Try again" onPress={onRetry} />
      <AppText variant="caption" numberOfLines={4} selectable style={styles.detail}>
        {getErrorMessage(error)}
      </AppText>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ detail: { maxWidth: 420, textAlign: 'center' } });

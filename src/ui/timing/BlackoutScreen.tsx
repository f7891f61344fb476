import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useIsRecording } from '../hooks/useIsRecording';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { navigateBack } from '../navigation';
import { useServices } from '../servicesContext';

const UNLOCK_HOLD_MS = 2000;
const SCREEN_OPTIONS = { gestureEnabled: false, animation: 'none' } as const;

function RecordingState(): ReactNode {
  const { timingSettings } = useServices();
  const isRecording = useIsRecording();
  const startsAutomatically = useStore(timingSettings.store, (settings) => settings.isAutomaticRecordingEnabled);
  if (isRecording) return <AppText color="recording">● REC</AppText>;
  if (startsAutomatically) return <AppText color="secondaryText">Recording starts when you ride off</AppText>;
  return <AppText color="warning">Not recording. Unlock and press REC.</AppText>;
}

export function BlackoutScreen(): ReactNode {
  const { startBlackout, haptics } = useServices();
  const [isLocked, setIsLocked] = useState(true);
  useWhileVisible(startBlackout);
  usePreventRemove(isLocked, () => undefined);
  useEffect(() => {
    if (!isLocked) navigateBack();
  }, [isLocked]);
  const unlockScreen = (): void => {
    haptics.playImpact();
    setIsLocked(false);
  };
  return (
    <View style={styles.screen}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <RecordingState />
      <Pressable
        role="button"
        aria-label="Hold to unlock"
        delayLongPress={UNLOCK_HOLD_MS}
        onLongPress={unlockScreen}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={unlockScreen}
        style={styles.target}
      >
        {({ pressed }) => (
          <>
            <Icon name={pressed ? 'lock-open' : 'lock-outline'} size={32} color={pressed ? 'text' : 'secondaryText'} />
            <AppText variant="caption">
              {pressed ? 'Keep holding' : `Hold ${UNLOCK_HOLD_MS / 1000} s to unlock`}
            </AppText>
          </>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    userSelect: 'none',
  },
  target: { alignItems: 'center', gap: space.sm, minWidth: 160, padding: space.lg },
}));

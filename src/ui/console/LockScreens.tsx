import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { selectIdleHint } from '../../core/timing/live/readiness';
import { ActivityBadge } from '../components/ActivityBadge';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useIsRecording } from '../hooks/useIsRecording';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { navigateBack } from '../navigation';
import { useServices } from '../servicesContext';
import { useReadinessProblems } from '../timing/useReadinessProblems';
import { ConsoleFrame, Instruments } from './Instruments';

const UNLOCK_HOLD_MS = 2000;
/** A glove on a running bike drifts, so the hold continues as long as the finger is on the screen. */
const MAX_DRIFT_PX = 2000;
const SCREEN_OPTIONS = { gestureEnabled: false, animation: 'none' } as const;

/** The only way to leave the screen that renders it. */
function UnlockButton(): ReactNode {
  const { haptics } = useServices();
  const [isLocked, setIsLocked] = useState(true);
  const [isHeld, setIsHeld] = useState(false);
  usePreventRemove(isLocked, () => undefined);
  useEffect(() => {
    if (!isLocked) navigateBack();
  }, [isLocked]);
  const unlockScreen = (): void => {
    haptics.playImpact();
    setIsLocked(false);
  };
  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(UNLOCK_HOLD_MS)
    .maxDistance(MAX_DRIFT_PX)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsHeld(true))
    .onStart(() => unlockScreen())
    .onFinalize(() => setIsHeld(false));
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label="Hold to unlock"
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={unlockScreen}
          style={styles.unlockButton(isHeld)}
        >
          <Icon name={isHeld ? 'lock-open' : 'lock-outline'} color={isHeld ? 'background' : 'secondaryText'} />
          <AppText color={isHeld ? 'background' : 'secondaryText'} allowFontScaling={false}>
            {isHeld ? 'Keep holding' : `Hold ${UNLOCK_HOLD_MS / 1000} s to unlock`}
          </AppText>
        </View>
      </GestureDetector>
    </>
  );
}

function RecordingState(): ReactNode {
  const isRecording = useIsRecording();
  const isArmed = useStore(useServices().isAutomaticRecordingArmedStore);
  const willRecord =
    selectIdleHint({ problems: useReadinessProblems(), isTiming: false, isArmed }) === 'recordingStarts';
  return (
    <View style={styles.state}>
      <ActivityBadge />
      {!isRecording && (
        <AppText
          variant="caption"
          color={willRecord ? 'secondaryText' : 'warning'}
          allowFontScaling={false}
          style={styles.stateText}
        >
          {willRecord ? 'Recording starts when you ride off' : 'Not recording. Unlock and press REC.'}
        </AppText>
      )}
    </View>
  );
}

export function BlackoutScreen(): ReactNode {
  useWhileVisible(useServices().startBlackout);
  return (
    <View style={styles.blackout}>
      <RecordingState />
      <UnlockButton />
    </View>
  );
}

/** The Console's readings without its controls, for rain. */
export function LockScreen(): ReactNode {
  const { sensorReferences, sessionModeReferences } = useServices();
  useWhileVisible(sensorReferences.acquire);
  useWhileVisible(sessionModeReferences.acquire);
  return (
    <ConsoleFrame>
      <View style={styles.header}>
        <RecordingState />
        <UnlockButton />
      </View>
      <View style={styles.readings}>
        <Instruments hasLargeTimes />
      </View>
    </ConsoleFrame>
  );
}

const styles = StyleSheet.create(({ colors, space, minTouchSize, borderWidth, cornerRadius }) => ({
  blackout: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    backgroundColor: colors.background,
    userSelect: 'none',
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  readings: { flex: 1, gap: space.xs, pointerEvents: 'none' },
  state: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.sm },
  stateText: { flexShrink: 1 },
  unlockButton: (isHeld: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    width: 184,
    height: minTouchSize + space.sm,
    borderWidth,
    borderRadius: cornerRadius,
    borderColor: isHeld ? colors.text : colors.rule,
    backgroundColor: isHeld ? colors.text : colors.background,
  }),
}));

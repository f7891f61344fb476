import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, type ManualGesture } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { isManualLapRunning, type LapButton } from '../../core/timing/lapTimerState';
import { AppText } from '../components/AppText';
import { isMisdirectedDoubleTap, REACTION_TIME_MS } from '../hooks/touchGuard';
import { lastReleaseStore } from '../hooks/useGuardedPress';
import { useServices } from '../servicesContext';

const MIN_HEIGHT_FRACTION = 0.2;
/** A longer delay between the two threads is a step of the wall clock. */
const MAX_TOUCH_AGE_MS = 2000;

type Emphasis = 'primary' | 'available' | 'disabled';

const TEXT_COLORS = { primary: 'background', available: 'text', disabled: 'secondaryText' } as const;

interface TimerButtonProps {
  button: LapButton;
  emphasis: Emphasis;
  /** `touchEpochMs` is read on the UI thread, so a busy JavaScript thread does not delay it. */
  onTouch: (button: LapButton, x: number, y: number, touchEpochMs: number) => void;
}

/** Acts on touch-down. Android's own touch events send every finger to the first one's view; a gesture gets its own. */
function createTouchGesture(
  { button, onTouch }: Omit<TimerButtonProps, 'emphasis'>,
  setIsPressed: (isPressed: boolean) => void,
): ManualGesture {
  return Gesture.Manual()
    .onTouchesDown(({ changedTouches: [touch] }) => {
      scheduleOnRN(onTouch, button, touch.absoluteX, touch.absoluteY, Date.now());
      scheduleOnRN(setIsPressed, true);
    })
    .onTouchesUp(({ numberOfTouches }, stateManager) => {
      if (numberOfTouches === 0) stateManager.fail();
    })
    .onFinalize(() => scheduleOnRN(setIsPressed, false));
}

function TimerButton({ button, emphasis, onTouch }: TimerButtonProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const { width, height } = useWindowDimensions();
  const label = button.toUpperCase();
  return (
    <GestureDetector gesture={createTouchGesture({ button, onTouch }, setIsPressed)}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={emphasis === 'disabled'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onTouch(button, NaN, NaN, Date.now())}
        style={[styles.target(button === 'lap'), styles.button(emphasis, isPressed && emphasis !== 'disabled')]}
      >
        <AppText
          variant="title"
          color={TEXT_COLORS[emphasis]}
          allowFontScaling={false}
          style={{ fontSize: Math.min(width, height) * (button === 'lap' ? 0.12 : 0.072) }}
        >
          {label}
        </AppText>
      </View>
    </GestureDetector>
  );
}

export function LapButtons({ isHidden }: { isHidden: boolean }): ReactNode {
  const { lapTimer, haptics, clock } = useServices();
  const isRunning = useStore(lapTimer.store, isManualLapRunning);
  const appearedAtMs = useRef(-Infinity);
  useEffect(() => {
    if (!isHidden) return undefined;
    return () => {
      appearedAtMs.current = clock.getMonotonicMs();
    };
  }, [isHidden, clock]);

  function handleTouch(button: LapButton, x: number, y: number, touchEpochMs: number): void {
    const delayMs = Date.now() - touchEpochMs;
    const ageMs = delayMs >= 0 && delayMs <= MAX_TOUCH_AGE_MS ? delayMs : 0;
    const touch = { x, y, timeMs: clock.getMonotonicMs() - ageMs, control: lapTimer, meaning: button };
    const release = lastReleaseStore.getState();
    const isMisdirected =
      touch.timeMs - appearedAtMs.current < REACTION_TIME_MS ||
      isMisdirectedDoubleTap(release.touch && { ...release.touch, timeMs: release.handledAtMs }, touch);
    if (!isMisdirected && lapTimer.pressButton(button, ageMs)) haptics.playImpact();
  }

  if (isHidden) return null;
  return (
    <View style={styles.row}>
      <TimerButton button="start" emphasis={isRunning ? 'disabled' : 'available'} onTouch={handleTouch} />
      <TimerButton button="lap" emphasis={isRunning ? 'primary' : 'disabled'} onTouch={handleTouch} />
      <TimerButton button="finish" emphasis={isRunning ? 'available' : 'disabled'} onTouch={handleTouch} />
    </View>
  );
}

const styles = StyleSheet.create((theme, { screen }) => ({
  row: { flexDirection: 'row', gap: 6, height: Math.ceil(screen.height * MIN_HEIGHT_FRACTION) },
  target: (isWide: boolean) => ({ flex: isWide ? 1.6 : 1 }),
  button: (emphasis: Emphasis, isPressed: boolean) => ({
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: theme.borderWidth,
    borderRadius: theme.cornerRadius,
    borderColor: emphasis === 'disabled' ? theme.colors.rule : theme.colors.text,
    backgroundColor: emphasis === 'primary' ? theme.colors.text : theme.colors.background,
    opacity: isPressed ? theme.pressedOpacity : 1,
  }),
}));

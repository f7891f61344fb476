import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { isManualLapRunning, type LapButton } from '../../core/timing/lapTimerState';
import { AppText } from '../components/AppText';
import { useServices } from '../servicesContext';

const MIN_HEIGHT_FRACTION = 0.2;

type Emphasis = 'primary' | 'available' | 'disabled';

const TEXT_COLORS = { primary: 'background', available: 'text', disabled: 'secondaryText' } as const;

function TimerButton({ button, emphasis }: { button: LapButton; emphasis: Emphasis }): ReactNode {
  const { lapTimer, haptics } = useServices();
  const label = button.toUpperCase();
  const pressButton = (): void => {
    if (lapTimer.pressButton(button)) haptics.playImpact();
  };
  const [isPressed, setIsPressed] = useState(false);
  const handleDown = (): void => {
    pressButton();
    setIsPressed(true);
  };
  const handleUp = (): void => setIsPressed(false);
  return (
    // A Pressable gets no press while another finger holds the responder; on iOS, raw events do. A phone sends touch
    // events and a mouse sends pointer events. Where both arrive, the timer ignores the second press.
    <View
      accessible
      role="button"
      aria-label={label}
      aria-disabled={emphasis === 'disabled'}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={pressButton}
      onTouchStart={handleDown}
      onPointerDown={handleDown}
      onTouchEnd={handleUp}
      onTouchCancel={handleUp}
      onPointerUp={handleUp}
      onPointerLeave={handleUp}
      style={[styles.target(button === 'lap'), styles.button(emphasis, isPressed && emphasis !== 'disabled')]}
    >
      <AppText
        variant="title"
        color={TEXT_COLORS[emphasis]}
        allowFontScaling={false}
        style={styles.label(button === 'lap')}
      >
        {label}
      </AppText>
    </View>
  );
}

export function LapButtons(): ReactNode {
  const isRunning = useStore(useServices().lapTimer.store, isManualLapRunning);
  return (
    <View style={styles.row}>
      <TimerButton button="start" emphasis={isRunning ? 'disabled' : 'available'} />
      <TimerButton button="lap" emphasis={isRunning ? 'primary' : 'disabled'} />
      <TimerButton button="finish" emphasis={isRunning ? 'available' : 'disabled'} />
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
  label: (isWide: boolean) => ({ fontSize: Math.min(screen.width, screen.height) * (isWide ? 0.12 : 0.072) }),
}));

import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { ServicesContext } from '../servicesContext';
import { isHoldOrSwipe, isMisdirectedDoubleTap, REACTION_TIME_MS, type ControlTouch } from './touchGuard';

/** The end of the latest touch on any control. `touch.timeMs` is the event's; `handledAtMs` is monotonic. */
export const lastReleaseStore = createStore<{ touch: ControlTouch | null; handledAtMs: number }>(() => ({
  touch: null,
  handledAtMs: -Infinity,
}));

/** The monotonic time at which the controls below appeared without the rider's request. */
export const AppearanceTimeContext = createContext(-Infinity);

/**
 * Calls `onPress` only for a deliberate press. It ignores a touch that was aimed at another control or `meaning`, and
 * at speed a hold, which is the rider's body, and a swipe, which is a wipe.
 */
export function useGuardedPress(
  meaning: string,
  onPress?: () => unknown,
): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  // Null on the startup failure screen.
  const services = useContext(ServicesContext);
  const appearedAtMs = useContext(AppearanceTimeContext);
  const control = useRef({ meaning, changedAtMs: -Infinity });
  const pendingCount = useRef(0);
  const start = useRef<{ touch: ControlTouch; isMisdirected: boolean } | null>(null);

  useLayoutEffect(() => {
    if (control.current.meaning === meaning || services === null) return;
    const nowMs = services.clock.getMonotonicMs();
    // The rider expects the result of a press, so only the double tap rule applies to it.
    const isExpected = nowMs - lastReleaseStore.getState().handledAtMs < REACTION_TIME_MS;
    control.current = { meaning, changedAtMs: isExpected ? -Infinity : nowMs };
  }, [meaning, services]);

  if (services === null) return { onPress };
  const { clock, atSpeedStore } = services;

  function readTouch({ nativeEvent, timeStamp }: GestureResponderEvent): ControlTouch {
    // A click, unlike a touch, has no `timestamp`.
    return {
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      timeMs: nativeEvent.timestamp ?? timeStamp,
      control,
      meaning,
      isPending: pendingCount.current > 0,
    };
  }

  function runPress(): void {
    const result = onPress?.();
    pendingCount.current++;
    void Promise.resolve(result).finally(() => pendingCount.current--);
  }

  return {
    onPressIn(event) {
      const touch = readTouch(event);
      const isNew = clock.getMonotonicMs() - Math.max(appearedAtMs, control.current.changedAtMs) < REACTION_TIME_MS;
      start.current = {
        touch,
        isMisdirected: isNew || isMisdirectedDoubleTap(lastReleaseStore.getState().touch, touch),
      };
    },
    onPress(event) {
      const touch = readTouch(event);
      // A screen reader's activation has no start.
      const isAccidental =
        start.current !== null &&
        (start.current.isMisdirected ||
          start.current.touch.meaning !== meaning ||
          (atSpeedStore.getState() && isHoldOrSwipe(start.current.touch, touch)));
      start.current = null;
      lastReleaseStore.setState({ touch, handledAtMs: clock.getMonotonicMs() });
      if (!isAccidental) runPress();
    },
  };
}

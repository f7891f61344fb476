import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

import { UNINTERRUPTED_PATHS } from '../navigation';
import { useServices } from '../servicesContext';

const RETURN_TIMEOUT_MS = 10_000;

/** Closes a screen that was opened at speed and gets no touch. Returns the props of a view around all screens. */
export function useReturnToConsole(): Pick<ViewProps, 'onStartShouldSetResponderCapture'> {
  const { clock, atSpeedStore, recorder, lapTimer } = useServices();
  const pathname = usePathname();
  const handleTouch = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (pathname === '/' || UNINTERRUPTED_PATHS.includes(pathname) || !atSpeedStore.getState()) return undefined;
    const closeScreen = (): void => {
      if (atSpeedStore.getState()) router.dismissTo('/');
    };
    let cancelTimer = clock.setTimer(closeScreen, RETURN_TIMEOUT_MS);
    handleTouch.current = () => {
      cancelTimer();
      // Without a recording or a lap, a second touch is a passenger's.
      const isInSession = recorder.store.getState().recording !== null || lapTimer.store.getState().runningLap !== null;
      if (isInSession) cancelTimer = clock.setTimer(closeScreen, RETURN_TIMEOUT_MS);
    };
    return () => {
      cancelTimer();
      handleTouch.current = null;
    };
  }, [pathname, clock, atSpeedStore, recorder, lapTimer]);

  return {
    onStartShouldSetResponderCapture() {
      handleTouch.current?.();
      return false;
    },
  };
}

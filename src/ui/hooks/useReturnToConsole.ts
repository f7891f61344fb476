import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

import { UNINTERRUPTED_PATHS } from '../navigation';
import { useServices } from '../servicesContext';
import { useIsRecording } from './useIsRecording';

const RETURN_TIMEOUT_MS = 10_000;

/**
 * Closes a screen that gets no touch after it was opened at speed, or after a recording started automatically. Returns
 * the props of a view around all screens.
 */
export function useReturnToConsole(): Pick<ViewProps, 'onStartShouldSetResponderCapture'> {
  const { clock, atSpeedStore, lapTimer } = useServices();
  const isRecording = useIsRecording();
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
      const isInSession = isRecording || lapTimer.store.getState().runningLap !== null;
      if (isInSession) cancelTimer = clock.setTimer(closeScreen, RETURN_TIMEOUT_MS);
    };
    return () => {
      cancelTimer();
      handleTouch.current = null;
    };
  }, [pathname, isRecording, clock, atSpeedStore, lapTimer]);

  return {
    onStartShouldSetResponderCapture() {
      handleTouch.current?.();
      return false;
    },
  };
}

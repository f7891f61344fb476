import { useContext, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

import { isRiding } from '../../core/telemetry/ridingSpeed';
import { ServicesContext } from '../servicesContext';

const MAX_PRESS_DURATION_MS = 1000;
const MAX_PRESS_TRAVEL_PX = 30;

interface TouchPoint {
  x: number;
  y: number;
  timeMs: number;
}

function readTouchPoint({ nativeEvent, timeStamp }: GestureResponderEvent): TouchPoint {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp };
}

function isHoldOrSwipe(start: TouchPoint, end: TouchPoint): boolean {
  return (
    end.timeMs - start.timeMs > MAX_PRESS_DURATION_MS ||
    Math.hypot(end.x - start.x, end.y - start.y) > MAX_PRESS_TRAVEL_PX
  );
}

/** While riding, a hold is the rider's body on the screen and a swipe is a wipe, so neither calls `onPress`. */
export function useGuardedPress(onPress?: () => unknown): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  // Null on the startup failure screen.
  const services = useContext(ServicesContext);
  const startPoint = useRef<TouchPoint | null>(null);
  return {
    onPressIn(event) {
      startPoint.current = services !== null && isRiding(services.sampler) ? readTouchPoint(event) : null;
    },
    onPress(event) {
      const isAccidental = startPoint.current !== null && isHoldOrSwipe(startPoint.current, readTouchPoint(event));
      startPoint.current = null;
      if (!isAccidental) onPress?.();
    },
  };
}

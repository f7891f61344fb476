import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';

/** Props that make a view report where it is touched, in its own coordinates, from the first contact on. */
export function useDragHandlers(onDrag: (point: { x: number; y: number }) => void): GestureResponderHandlers {
  // On Android, locationX and locationY refer to another view once the finger leaves this one.
  const viewOrigin = useRef({ x: 0, y: 0 });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      viewOrigin.current = { x: pageX - locationX, y: pageY - locationY };
      onDrag({ x: locationX, y: locationY });
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY } }) =>
      onDrag({ x: pageX - viewOrigin.current.x, y: pageY - viewOrigin.current.y }),
  };
}

import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import type { Unsubscribe } from '../../core/runtime/subscription';
import { useIsLandscape } from './useIsLandscape';

function subscribeToKeyboard(onChange: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** In landscape, the keyboard leaves space only for the field that is being edited. */
export function useHasSpaceForFooter(): boolean {
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return !isLandscape || !isKeyboardVisible;
}

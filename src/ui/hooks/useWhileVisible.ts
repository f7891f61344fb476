import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Unsubscribe } from '../../core/runtime/subscription';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';
import { useServices } from '../servicesContext';

/** Keeps `start`'s subscription open while the screen is focused and the app is in the foreground. */
export function useWhileVisible(start: () => Unsubscribe): void {
  const { lifecycle } = useServices();
  useFocusEffect(useCallback(() => subscribeWhileForeground(lifecycle, start), [lifecycle, start]));
}

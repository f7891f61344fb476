import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../core/runtime/devicePorts';

/** iOS reports `inactive` while the app is visible under a call banner, a permission prompt or the app switcher. */
export function createLifecycle(backgroundStatuses: AppStateStatus[]): AppLifecycle {
  const store = createStore(() => ({ isForeground: !backgroundStatuses.includes(AppState.currentState) }));
  AppState.addEventListener('change', (status) => {
    const isForeground = !backgroundStatuses.includes(status);
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground });
  });
  return store;
}

import { useStore } from 'zustand';

import { useServices } from '../servicesContext';

export function useIsAtSpeed(): boolean {
  return useStore(useServices().atSpeedStore);
}

export function useIsLapRunning(): boolean {
  return useStore(useServices().lapTimer.store, ({ runningLap }) => runningLap !== null);
}

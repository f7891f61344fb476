import { useServices } from '../servicesContext';
import type { RequestSecondTap } from './useSecondTap';

/** At a new track, no lap runs until the first loop is complete. A ride this long is worth as much. */
const MIN_PROTECTED_DURATION_MS = 90_000;

/** Returns the handler of STOP, which calls `stopRecording` only after a second tap while that would end a ride. */
export function useGuardedStop(stopRecording: () => unknown, requestSecondTap: RequestSecondTap): () => void {
  const { clock, recorder, lapTimer, atSpeedStore } = useServices();
  return () => {
    const durationMs = clock.getMonotonicMs() - (recorder.store.getState().recording?.originMs ?? Infinity);
    const isProtected = lapTimer.store.getState().runningLap !== null || durationMs >= MIN_PROTECTED_DURATION_MS;
    if (isProtected && atSpeedStore.getState())
      requestSecondTap({ prompt: 'Stop recording?', label: 'Confirm STOP', onConfirm: stopRecording });
    else stopRecording();
  };
}

import { useStore } from 'zustand';

import { useServices } from '../servicesContext';

/** Whether the session `sessionId`, or without it any session, is being recorded. */
export function useIsRecording(sessionId?: string): boolean {
  return useStore(
    useServices().recorder.store,
    ({ recording }) => recording !== null && (sessionId === undefined || recording.session.id === sessionId),
  );
}

import { useCallback } from 'react';

import type { ReportProgress } from '../../core/runtime/computation';
import { combineSubscriptions } from '../../core/runtime/subscription';
import type { LoadedSession } from '../../core/sessions/sessionIndexer';
import { useServices } from '../servicesContext';
import { useLoadedValue } from './useLoadedValue';

export type SessionLoadState =
  | { status: 'loading'; fraction: number }
  | ({ status: 'loaded' } & Omit<LoadedSession, 'session'>)
  | { status: 'failed' };

/** Loads a session, and again after a change to it or to a track. An unchanged result keeps its identity. */
export function useLoadedSession(sessionId: string): SessionLoadState {
  const { sessionLibrary, sessions, tracks } = useServices();
  const loadSession = useCallback(
    async (onProgress: ReportProgress): Promise<SessionLoadState> => {
      const { log, track, timing, lapEdits } = await sessionLibrary.loadSession(sessionId, onProgress);
      return { status: 'loaded', log, track, timing, lapEdits };
    },
    [sessionId, sessionLibrary],
  );
  const onInvalidate = useCallback(
    (listener: () => void) =>
      combineSubscriptions(
        sessions.onChange((id) => id === sessionId && sessions.findSession(sessionId) !== null && listener()),
        tracks.onChange(listener),
      ),
    [sessionId, sessions, tracks],
  );
  const state = useLoadedValue(loadSession, sessionId, onInvalidate);
  return state.status === 'loaded' ? state.value : state;
}

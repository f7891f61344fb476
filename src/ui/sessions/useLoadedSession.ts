import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { combineSubscriptions } from '../../core/runtime/subscription';
import type { LoadedSession } from '../../core/sessions/sessionIndexer';
import { useServices } from '../servicesContext';

export type SessionLoadState =
  | { status: 'loading'; fraction: number }
  | ({ status: 'loaded' } & Omit<LoadedSession, 'session'>)
  | { status: 'failed' };

const INITIAL_STATE: SessionLoadState = { status: 'loading', fraction: 0 };

/**
 * Loads a session, and again after a change to it or its track, while the earlier result stays. An unchanged result
 * keeps its identity. Stays `loading` while `sessionId` is null.
 */
export function useLoadedSession(sessionId: string | null): SessionLoadState {
  const { sessionLibrary, sessions, tracks, logger } = useServices();
  const [result, setResult] = useState({ sessionId, state: INITIAL_STATE });
  useEffect(() => {
    if (sessionId === null) return undefined;
    let isCancelled = false;
    let currentState = INITIAL_STATE;
    const setState = (state: SessionLoadState): void => {
      const isReload = state.status === 'loading' && currentState.status === 'loaded';
      if (!isCancelled && !isReload && !shallow(state, currentState))
        setResult({ sessionId, state: (currentState = state) });
    };
    const loadSession = (): void =>
      void sessionLibrary
        .loadSession(sessionId, (fraction) => setState({ status: 'loading', fraction }))
        .then(
          ({ log, track, timing, lapEdits }) => setState({ status: 'loaded', log, track, timing, lapEdits }),
          (error: unknown) => {
            logger.warn(`Loading session ${sessionId} failed`, error);
            setState({ status: 'failed' });
          },
        );
    loadSession();
    return combineSubscriptions(
      sessions.onChange(
        (changedId) => changedId === sessionId && sessions.findSession(sessionId) !== null && loadSession(),
      ),
      tracks.onChange(loadSession),
      () => (isCancelled = true),
    );
  }, [sessionId, sessionLibrary, sessions, tracks, logger]);
  return result.sessionId === sessionId ? result.state : INITIAL_STATE;
}

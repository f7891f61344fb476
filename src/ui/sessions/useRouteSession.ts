import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import type { Session } from '../../core/recording/session';
import { findSessionTitle } from '../../core/season/trackHistory';
import type { Lap } from '../../core/telemetry/lap';
import { useSessionQuery } from '../hooks/useSessionQuery';

/** The session that the route's `id` parameter names, or null. */
export function useRouteSession(): Session | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSessionQuery(useCallback(({ sessions }) => sessions.findSession(id), [id]));
}

export function useSessionTitle(session: Session | null): string {
  return useSessionQuery(
    useCallback((services) => (session ? findSessionTitle(services, session) : 'Session'), [session]),
  );
}

export function useSessionLaps(sessionId: string): Lap[] {
  return useSessionQuery(useCallback(({ sessions }) => sessions.listLaps(sessionId), [sessionId]));
}

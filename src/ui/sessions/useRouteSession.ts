import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import type { Session } from '../../core/recording/session';
import { useSessionQuery } from '../hooks/useSessionQuery';

/** The session that the route's `id` parameter names, or null. */
export function useRouteSession(): Session | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSessionQuery(useCallback(({ sessions }) => sessions.findSession(id), [id]));
}

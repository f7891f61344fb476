import { useCallback } from 'react';

import type { Track } from '../../core/timing/tracks/track';
import { useSessionQuery } from '../hooks/useSessionQuery';

export function useTrack(trackId: string | null): Track | null {
  return useSessionQuery(useCallback(({ tracks }) => tracks.findTrack(trackId), [trackId]));
}

import { useCallback } from 'react';

import type { Session } from '../../core/recording/session';
import type { Lap } from '../../core/telemetry/lap';
import { useSessionQuery } from '../hooks/useSessionQuery';

export interface SessionLap {
  session: Session;
  lap: Lap;
}

/** The personal best on the session's track with the session's vehicle. */
export function usePersonalBest({ trackId, vehicleId }: Session): SessionLap | null {
  return useSessionQuery(
    useCallback(
      ({ sessions, vehicles }) => {
        if (trackId === null) return null;
        const lap = sessions.findPersonalBest(trackId, vehicleId ?? vehicles.getActiveVehicle().id);
        const session = lap && sessions.findSession(lap.sessionId);
        return lap && session && { session, lap };
      },
      [trackId, vehicleId],
    ),
  );
}

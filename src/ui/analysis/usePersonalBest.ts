import { useCallback } from 'react';

import type { Session } from '../../core/recording/session';
import type { Lap } from '../../core/telemetry/lap';
import { useSessionQuery } from '../hooks/useSessionQuery';

export interface SessionLap {
  session: Session;
  lap: Lap;
}

/** The personal best on the session's circuit with the session's vehicle. */
export function usePersonalBest({ circuitId, vehicleId }: Session): SessionLap | null {
  return useSessionQuery(
    useCallback(
      ({ circuits, sessions, vehicles }) => {
        if (circuitId === null) return null;
        const lap = circuits.findPersonalBest(circuitId, vehicleId ?? vehicles.getActiveVehicle().id);
        const session = lap && sessions.findSession(lap.sessionId);
        return lap && session && { session, lap };
      },
      [circuitId, vehicleId],
    ),
  );
}

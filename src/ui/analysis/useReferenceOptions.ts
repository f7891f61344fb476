import { useCallback } from 'react';

import { formatCount } from '../../core/analysis/analysisText';
import type { Session } from '../../core/recording/session';
import { formatSessionDate, getLocalDay, hasSameRiderAndVehicle } from '../../core/season/sessionDays';
import { findBestLap, type Lap } from '../../core/telemetry/lap';
import type { Services } from '../../services/createServices';
import { useSessionQuery } from '../hooks/useSessionQuery';
import type { ReferenceChoice } from './useLapSelection';

interface ReferenceOption extends ReferenceChoice {
  caption: string;
  lap?: Lap;
}

export interface ReferenceOptions {
  day: ReferenceOption | null;
  personalBest: ReferenceOption | null;
  /** The best lap of each other rider. */
  friends: ReferenceOption[];
  /** The other sessions with laps at the track, newest first. */
  otherSessions: Session[];
  /** The session before this one, by the same rider on the same vehicle. */
  previousSession: Session | null;
}

function buildLapOption(name: string, session: Session | null, lap: Lap | null): ReferenceOption | null {
  return (
    session &&
    lap && {
      name,
      caption: formatSessionDate(session),
      sessionIds: [session.id],
      lapIndex: lap.index,
      lap,
    }
  );
}

function listReferenceOptions(
  { sessions, sessionHistory, vehicles }: Services,
  session: Session,
  trackId: string,
): ReferenceOptions {
  const otherSessions = sessionHistory
    .listTrackSessions(trackId)
    .filter(({ id, bestLapMs }) => id !== session.id && bestLapMs !== null);
  const ownSessions = otherSessions.filter((other) => hasSameRiderAndVehicle(session, other));
  const dayIds = [session, ...ownSessions.filter((other) => getLocalDay(other) === getLocalDay(session))].map(
    ({ id }) => id,
  );
  const personalBest = sessions.findPersonalBest(trackId, session.vehicleId ?? vehicles.getActiveVehicle().id);
  const bestByRider = new Map<string, Session>();
  for (const other of [...otherSessions].sort((first, second) => Number(first.bestLapMs) - Number(second.bestLapMs))) {
    const { riderName } = other;
    if (riderName !== null && riderName !== session.riderName && !bestByRider.has(riderName))
      bestByRider.set(riderName, other);
  }
  return {
    day:
      dayIds.length < 2
        ? null
        : {
            name: 'This day',
            caption: `The best turns of ${formatCount(dayIds.length, 'session')}`,
            sessionIds: dayIds,
            lapIndex: null,
          },
    personalBest: buildLapOption(
      'Personal best',
      personalBest && sessions.findSession(personalBest.sessionId),
      personalBest,
    ),
    friends: [...bestByRider].flatMap(
      ([riderName, best]) => buildLapOption(riderName, best, findBestLap(sessions.listLaps(best.id))) ?? [],
    ),
    otherSessions,
    previousSession: ownSessions.find(({ startedAt }) => startedAt < session.startedAt) ?? null,
  };
}

export function useReferenceOptions(session: Session, trackId: string): ReferenceOptions {
  return useSessionQuery(
    useCallback((services) => listReferenceOptions(services, session, trackId), [session, trackId]),
  );
}

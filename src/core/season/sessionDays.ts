import { format } from 'date-fns/format';

import type { Session } from '../recording/session';
import { formatLocalIsoTime } from '../telemetry/formatting';

const MS_PER_DAY = 86_400_000;
/** A recording's own name, or the one that an import takes from a file that `buildSharedName` named. */
const DEFAULT_NAME_PATTERN = /^(Session \d{4}-\d\d-\d\d \d\d\.\d\d|\d{4}-\d\d-\d\d .+, session \d+)$/;

type SessionStart = Pick<Session, 'startedAt' | 'utcOffsetMin'>;

/** Days since 1970 at the track, whatever zone the phone is in now. */
export function getLocalDay({ startedAt, utcOffsetMin }: SessionStart): number {
  return Math.floor((Date.parse(startedAt) + utcOffsetMin * 60_000) / MS_PER_DAY);
}

/** At the track, whatever zone the phone is in now. `pattern` is a date-fns format. */
export function formatSessionDate(
  { startedAt, utcOffsetMin }: SessionStart,
  pattern = 'EEE d MMM yyyy, HH:mm',
): string {
  return format(new Date(formatLocalIsoTime(Date.parse(startedAt), utcOffsetMin)), pattern);
}

/** The sessions of one day at one track. The groups and their sessions keep the order of `sessions`. */
export function groupByDay<Row extends SessionStart & Pick<Session, 'trackId'>>(sessions: readonly Row[]): Row[][] {
  const groups = new Map<string, Row[]>();
  for (const session of sessions) {
    const key = `${getLocalDay(session)} ${session.trackId}`;
    groups.set(key, [...(groups.get(key) ?? []), session]);
  }
  return [...groups.values()];
}

export function hasDefaultName({ name }: Pick<Session, 'name'>): boolean {
  return DEFAULT_NAME_PATTERN.test(name);
}

/** The name that the rider gave, else one such as "Slovakia Ring, session 3". `sessions` are at its track. */
export function buildSessionTitle(
  session: Session,
  sessions: readonly Session[],
  trackName: string | undefined,
): string {
  // A logger's file is often named for its track alone.
  if (trackName === undefined || !(hasDefaultName(session) || session.name === trackName)) return session.name;
  const earlierSessions = sessions.filter(
    (other) =>
      other.startedAt < session.startedAt &&
      other.riderName === session.riderName &&
      getLocalDay(other) === getLocalDay(session),
  );
  return `${trackName}, session ${earlierSessions.length + 1}`;
}

/** Names a shared file. A generated `title` repeats on each day, so it follows the date. */
export function buildSharedName(session: Session, title: string): string {
  return title === session.name ? title : `${formatSessionDate(session, 'yyyy-MM-dd')} ${title}`;
}

/** True for the same rider on the same vehicle. A session without a vehicle matches each. */
export function hasSameRiderAndVehicle(session: Session, other: Session): boolean {
  const isSameVehicle = session.vehicleId === other.vehicleId || session.vehicleId === null || other.vehicleId === null;
  return isSameVehicle && session.riderName === other.riderName;
}

import { format } from 'date-fns/format';

import type { Session } from '../../core/recording/session';

/** The date and time of day at the track, whatever zone the phone is in now. */
export function formatSessionDate({ startedAt, utcOffsetMin }: Pick<Session, 'startedAt' | 'utcOffsetMin'>): string {
  const localIsoTime = new Date(Date.parse(startedAt) + utcOffsetMin * 60_000).toISOString().slice(0, -1);
  return format(new Date(localIsoTime), 'EEE d MMM yyyy, HH:mm');
}

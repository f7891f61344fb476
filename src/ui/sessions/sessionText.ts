import { format } from 'date-fns/format';

import type { Session } from '../../core/recording/session';
import { formatLocalIsoTime } from '../../core/telemetry/formatting';

/** The date and time of day at the track, whatever zone the phone is in now. */
export function formatSessionDate({ startedAt, utcOffsetMin }: Pick<Session, 'startedAt' | 'utcOffsetMin'>): string {
  const localIsoTime = formatLocalIsoTime(Date.parse(startedAt), utcOffsetMin);
  return format(new Date(localIsoTime), 'EEE d MMM yyyy, HH:mm');
}

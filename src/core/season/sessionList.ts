import type { Session, SessionRepository } from '../recording/session';
import type { Track, TrackRepository } from '../timing/tracks/track';
import type { Vehicle } from '../vehicles/vehicles';
import { buildSessionTitle, formatSessionDate, getLocalDay, groupByDay } from './sessionDays';

/** The sessions of one track day, so that one query usually reaches the end of the last day. */
const LOOKAHEAD_COUNT = 6;

export const FILTER_FIELDS = ['trackId', 'vehicleId', 'riderName'] as const;
export type FilterField = (typeof FILTER_FIELDS)[number];

/** An absent field accepts every value. */
export interface SessionFilter extends Partial<Pick<Session, FilterField>> {
  searchText: string;
}

export type SessionListItem =
  | { kind: 'day'; key: string; track: Track | null; sessions: Session[] }
  | { kind: 'session'; key: string; session: Session; title: string };

interface SessionListSources {
  sessions: Pick<SessionRepository, 'listSessions'>;
  tracks: Pick<TrackRepository, 'findTrack'>;
  vehicles: readonly Pick<Vehicle, 'id' | 'name'>[];
}

/** Ignores letter case and diacritics. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function isFilterActive(filter: SessionFilter): boolean {
  return filter.searchText.trim() !== '' || FILTER_FIELDS.some((field) => filter[field] !== undefined);
}

/** At least `minCount` sessions, in whole days, because a title counts the earlier sessions of its day. */
function listWholeDays(sessions: SessionListSources['sessions'], minCount: number): Session[] {
  for (let maxCount = minCount + LOOKAHEAD_COUNT; ; maxCount *= 2) {
    const rows = sessions.listSessions(maxCount);
    if (rows.length < maxCount) return rows;
    const lastDay = getLocalDay(rows[maxCount - 1]);
    if (getLocalDay(rows[minCount - 1]) > lastDay) return rows.filter((session) => getLocalDay(session) > lastDay);
  }
}

/** A heading for each day at a track, and its sessions, newest first. Reads the index and no recording. */
export function listSessionItems(
  { sessions, tracks, vehicles }: SessionListSources,
  filter: SessionFilter,
  minCount: number,
): SessionListItem[] {
  const searchTerms = normalizeText(filter.searchText).match(/\S+/g) ?? [];
  const rows = isFilterActive(filter)
    ? sessions.listSessions(Number.MAX_SAFE_INTEGER)
    : listWholeDays(sessions, minCount);
  return groupByDay(rows).flatMap((daySessions): SessionListItem[] => {
    const track = tracks.findTrack(daySessions[0].trackId);
    const dayText = searchTerms.length > 0 && formatSessionDate(daySessions[0], 'EEEE d MMMM yyyy-MM-dd');
    const items = daySessions
      .filter((session) =>
        FILTER_FIELDS.every((field) => filter[field] === undefined || filter[field] === session[field]),
      )
      .map((session) => ({
        kind: 'session' as const,
        key: session.id,
        session,
        title: buildSessionTitle(session, daySessions, track?.name),
      }))
      .filter(({ session: { note, riderName, vehicleId }, title }) => {
        if (searchTerms.length === 0) return true;
        const text = normalizeText(
          [title, track?.name, dayText, note, riderName, vehicles.find(({ id }) => id === vehicleId)?.name].join(' '),
        );
        return searchTerms.every((term) => text.includes(term));
      });
    if (items.length === 0) return [];
    return [
      {
        kind: 'day',
        key: `day ${daySessions[daySessions.length - 1].id}`,
        track,
        sessions: items.map(({ session }) => session),
      },
      ...items,
    ];
  });
}

import { z } from 'zod';

import type { Session } from '../recording/session';

const MAX_NOTE_LENGTH = 2000;

export const sessionNoteSchema = z.string().trim().max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);

/** A session with the best of its laps that count for the personal best. */
export interface HistoryEntry extends Session {
  countedBestLapMs: number;
}

/** Every method throws on a database error. */
export interface SessionHistory {
  /** The sessions that have a lap that counts for the personal best, newest first. */
  listTrackHistory: (trackId: string | null, vehicleId: string, maxCount: number) => HistoryEntry[];
  /** The other sessions that have laps: those on `session`'s track first, each group newest first. */
  listOtherSessions: (session: Session, maxCount: number) => Session[];
}

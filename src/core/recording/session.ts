import type { Subscribe } from '../runtime/subscription';
import type { Lap } from '../telemetry/lap';
import type { TimingMethod } from '../telemetry/lapEdits';
import { sessionDetailsSchema, type SessionDetails, type SessionDocument } from './sessionDocument';
import { getSessionFilePath } from './sessionFiles';

/** A session's row: its details, and what is derived from its measurements. A damaged session has the state `failed`. */
export interface Session extends SessionDetails {
  /** Null until the measurements are indexed. */
  endedAt: string | null;
  /** The FileStore path of the recording, or of an import's original. */
  filePath: string;
  fileSizeBytes: number;
  durationMs: number;
  sampleCount: number;
  flashCount: number;
  lapCount: number;
  bestLapMs: number | null;
  /** Null without laps. */
  timingMethod: TimingMethod | null;
  /** `incomplete`: a part of the stored measurements cannot be read. `unreadable`: none can. */
  damage: 'incomplete' | 'unreadable' | null;
  /** Identifies the code and the track from which the row was derived. */
  inputVersion: string;
}

export interface PersonalBest extends Lap {
  sessionId: string;
}

/** The derived rows. Only the indexer and the session store write them. Every method throws on a database error. */
export interface SessionRepository {
  /** Inserts or replaces the row and its laps in one transaction. */
  saveSession: (session: Session, laps: readonly Lap[]) => void;
  deleteSession: (sessionId: string) => void;
  findSession: (sessionId: string) => Session | null;
  /** Newest first. */
  listSessions: (maxCount: number) => Session[];
  listSessionsStartedAt: (startedAt: string) => Session[];
  /** Every session, newest first. */
  listInputVersions: () => Pick<Session, 'id' | 'trackId' | 'inputVersion'>[];
  listLaps: (sessionId: string) => Lap[];
  /**
   * The shortest `timed` gate-to-gate lap of the phone's owner with the vehicle. Pressed laps do not count. A session
   * without a vehicle counts for each.
   */
  findPersonalBest: (trackId: string, vehicleId: string | null, minStartedAt?: string) => PersonalBest | null;
  /** Fires with the session's id after each write. */
  onChange: Subscribe<string>;
}

/** The row of a session whose measurements are not indexed yet. */
export function buildUnindexedSession(document: SessionDocument): Session {
  return {
    ...sessionDetailsSchema.parse(document),
    endedAt: null,
    filePath: getSessionFilePath(document.id, document.fileName),
    fileSizeBytes: 0,
    durationMs: 0,
    sampleCount: 0,
    flashCount: 0,
    lapCount: 0,
    bestLapMs: null,
    timingMethod: null,
    damage: null,
    inputVersion: '',
  };
}

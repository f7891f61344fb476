import type { Subscribe } from '../runtime/subscription';
import type { Lap } from '../telemetry/lap';

export interface Session {
  id: string;
  name: string;
  /** ISO 8601, UTC. */
  startedAt: string;
  endedAt: string | null;
  /** The zone in which it was recorded, so that a session keeps its time of day when the rider travels. */
  utcOffsetMin: number;
  /** `recording` until the file is closed and indexed. `failed` after a kill or a full disk; the file is kept. */
  state: 'recording' | 'finished' | 'failed';
  origin: 'recorded' | 'imported';
  /** A FileStore path. */
  filePath: string;
  fileSizeBytes: number;
  durationMs: number;
  sampleCount: number;
  flashCount: number;
  lapCount: number;
  bestLapMs: number | null;
  leanZeroOffsetDeg: number | null;
  obdAdapterId: string | null;
  vehicleId: string | null;
  trackId: string | null;
  note: string;
}

/** The fields that follow from the laps change only through `replaceLaps`. */
export type SessionPatch = Partial<Omit<Session, 'id' | 'lapCount' | 'bestLapMs'>>;

/** The index of the session files. Every method throws on a database error. */
export interface SessionRepository {
  insertSession: (session: Session) => void;
  updateSession: (sessionId: string, patch: SessionPatch) => void;
  /** Replaces the laps, `lapCount` and `bestLapMs`, and applies `patch`, in one transaction. */
  replaceLaps: (sessionId: string, laps: readonly Lap[], patch?: SessionPatch) => void;
  deleteSession: (sessionId: string) => void;
  findSession: (sessionId: string) => Session | null;
  /** Newest first. */
  listSessions: (maxCount: number) => Session[];
  listLaps: (sessionId: string) => Lap[];
  /** Fires after each write. */
  onChange: Subscribe<void>;
}

import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Session } from '../../core/recording/session';
import type { Lap } from '../../core/telemetry/lap';
import type { EstimatedLog } from '../../core/telemetry/trajectory';
import type { SessionLaps } from '../../core/timing/deriveLaps';

export type SessionDialog = 'rename' | 'delete' | 'note' | { lap: Lap };

/** What each part of Session detail receives. */
export interface SessionViewProps {
  session: Session;
  laps: readonly Lap[];
  /** Null while the file is being read, and when it cannot be read. */
  log: EstimatedLog | null;
  timing: SessionLaps | null;
  /** Null until it is computed, and for a session without a lap of a track. */
  analysis: SessionAnalysis | null;
  onOpenDialog: (dialog: SessionDialog) => void;
}

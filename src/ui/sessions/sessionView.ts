import type { Session } from '../../core/recording/session';
import type { Lap } from '../../core/telemetry/lap';
import type { TelemetryLog } from '../../core/telemetry/telemetryLog';

export type SessionDialog = 'rename' | 'delete' | 'note' | 'trackName' | { lap: Lap };

/** What each part of Session detail receives. `laps` is current; `log.laps` is as the file was when it was read. */
export interface SessionViewProps {
  session: Session;
  laps: readonly Lap[];
  /** Null while the file is being read, and when it cannot be read. */
  log: TelemetryLog | null;
  onOpenDialog: (dialog: SessionDialog) => void;
}

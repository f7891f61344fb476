import { LOG_WRITERS, type OutputFormat } from '../formats/logWriters';
import { writeDocument } from '../formats/textDocument';
import type { Session } from '../recording/session';
import type { ShareCopy } from '../recording/sharedCopies';
import type { Clock } from '../runtime/clock';
import { scaleProgress, type ReportProgress } from '../runtime/computation';
import type { SessionLibrary } from '../sessions/sessionLibrary';
import type { EstimatedLog } from '../telemetry/trajectory';
import type { TrackRepository } from '../timing/tracks/track';
import { trimToTrack } from './trackTrim';

/** Each function writes a file and opens the share sheet. */
export interface PreparedShare {
  shareWhole: () => Promise<void>;
  /** Null unless the recording continues away from its track. */
  trimmed: { removedMs: number; share: () => Promise<void> } | null;
}

export interface SessionExporter {
  /** `onProgress` covers the preparation and the share that follows it. Rejects for an unreadable session. */
  prepareShare: (
    session: Pick<Session, 'id'>,
    format: OutputFormat,
    onProgress?: ReportProgress,
  ) => Promise<PreparedShare>;
}

interface SessionExporterDependencies {
  clock: Clock;
  sessionLibrary: SessionLibrary;
  tracks: TrackRepository;
  shareCopy: ShareCopy;
}

export function createSessionExporter({
  clock,
  sessionLibrary,
  tracks,
  shareCopy,
}: SessionExporterDependencies): SessionExporter {
  return {
    async prepareShare({ id }, format, onProgress) {
      const { session, log, track } = await sessionLibrary.loadSession(id, scaleProgress(onProgress, 0, 0.5));
      if (session.damage === 'unreadable') throw new Error(`Session ${id} has no readable sample`);
      const trimmed = trimToTrack(log, track === null ? tracks.listTracks() : [track]);
      const { buildDocument, ...fileType } = LOG_WRITERS[format];
      const shareLog = (sharedLog: EstimatedLog): Promise<void> =>
        shareCopy(session, {
          ...fileType,
          writeContent: (writer) =>
            writeDocument(writer, buildDocument(sharedLog, session.name), {
              clock,
              onProgress: scaleProgress(onProgress, 0.5, 1),
            }),
        });
      return {
        shareWhole: () => shareLog(log),
        trimmed: trimmed && { removedMs: trimmed.removedMs, share: () => shareLog(trimmed.log) },
      };
    },
  };
}

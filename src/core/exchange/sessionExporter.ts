import { LOG_WRITERS, type OutputFormat } from '../formats/logWriters';
import { writeDocument } from '../formats/textDocument';
import type { Session } from '../recording/session';
import type { SessionLibrary } from '../recording/sessionLibrary';
import type { ReadSessionLog } from '../recording/sessionLogReader';
import type { Clock } from '../runtime/clock';
import type { EnqueueTask } from '../runtime/taskQueue';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import { trimToTrack } from './trackTrim';

/** A share that is ready to go. Each function writes a file and opens the share sheet. */
export interface PreparedShare {
  shareWhole: () => Promise<void>;
  /** Null unless the recording continues away from its track. */
  trimmed: { removedMs: number; share: () => Promise<void> } | null;
}

interface ShareOptions {
  /** Receives a fraction from 0 to 1, over the preparation and the share that follows it. */
  onProgress?: (fraction: number) => void;
  /** The session's log with its current laps. With it, a whole SRT file is shared without being parsed again. */
  loadedLog?: TelemetryLog | null;
}

export interface SessionExporter {
  prepareShare: (session: Session, format: OutputFormat, options?: ShareOptions) => Promise<PreparedShare>;
}

interface SessionExporterDependencies {
  clock: Clock;
  sessionLibrary: SessionLibrary;
  readSessionLog: ReadSessionLog;
  enqueueSessionTask: EnqueueTask;
}

export function createSessionExporter(dependencies: SessionExporterDependencies): SessionExporter {
  const { clock, sessionLibrary, readSessionLog, enqueueSessionTask } = dependencies;
  return {
    async prepareShare(session, format, { onProgress, loadedLog } = {}) {
      const shareRecording = (): Promise<void> => sessionLibrary.shareRecording(session);
      if (format === 'srt' && loadedLog && trimToTrack(loadedLog) === null)
        return { shareWhole: shareRecording, trimmed: null };
      // The file, not a screen's copy of it, has the current gate and lap keys.
      const log = await enqueueSessionTask(session.id, () =>
        readSessionLog(session.filePath, (fraction) => onProgress?.(fraction / 2)),
      );
      const trimmed = trimToTrack(log);
      const { buildDocument, ...fileType } = LOG_WRITERS[format];
      const shareLog = (sharedLog: TelemetryLog): Promise<void> =>
        sessionLibrary.shareCopy(session, {
          ...fileType,
          writeContent: (writer) =>
            writeDocument(writer, buildDocument(sharedLog, session.name), {
              clock,
              onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
            }),
        });
      return {
        shareWhole: format === 'srt' ? shareRecording : () => shareLog(log),
        trimmed: trimmed && { removedMs: trimmed.removedMs, share: () => shareLog(trimmed.log) },
      };
    },
  };
}

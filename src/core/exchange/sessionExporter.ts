import { replaceFixesWithTrajectory } from '../formats/estimatedFixes';
import { LOG_WRITERS, type OutputFormat } from '../formats/logWriters';
import { writeDocument } from '../formats/textDocument';
import type { Session } from '../recording/session';
import type { CopySharer } from '../recording/sharedCopies';
import type { Clock } from '../runtime/clock';
import { runInSteps, scaleProgress, type ReportProgress } from '../runtime/computation';
import type { ShareSheet } from '../runtime/devicePorts';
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
  /** Opens one share sheet with the SRT file of each session, trimmed to its track. */
  shareSessions: (sessions: readonly Pick<Session, 'id'>[], onProgress?: ReportProgress) => Promise<void>;
}

interface SessionExporterDependencies {
  clock: Clock;
  sessionLibrary: SessionLibrary;
  tracks: TrackRepository;
  shareSheet: ShareSheet;
  writeCopy: CopySharer['writeCopy'];
}

interface LoadedExport {
  log: EstimatedLog;
  trimmed: ReturnType<typeof trimToTrack>;
  /** Resolves to the file's path. */
  writeLog: (sharedLog: EstimatedLog) => Promise<string>;
}

export function createSessionExporter({
  clock,
  sessionLibrary,
  tracks,
  shareSheet,
  writeCopy,
}: SessionExporterDependencies): SessionExporter {
  async function loadExport(
    sessionId: string,
    format: OutputFormat,
    onProgress?: ReportProgress,
  ): Promise<LoadedExport> {
    const { session, log, track } = await sessionLibrary.loadSession(sessionId, scaleProgress(onProgress, 0, 0.5));
    if (session.damage === 'unreadable') throw new Error(`Session ${sessionId} has no readable sample`);
    await clock.yieldToEventLoop();
    const { listFixTimesMs, buildDocument, ...fileType } = LOG_WRITERS[format];
    return {
      log,
      trimmed: trimToTrack(log, track === null ? tracks.listTracks() : [track]),
      writeLog: (sharedLog) =>
        writeCopy(session, {
          ...fileType,
          async writeContent(writer) {
            const exportedLog = await runInSteps(
              replaceFixesWithTrajectory(sharedLog, listFixTimesMs(sharedLog)),
              clock,
            );
            const document = buildDocument(exportedLog, session.name);
            await writeDocument(writer, document, { clock, onProgress: scaleProgress(onProgress, 0.5, 1) });
          },
        }),
    };
  }

  return {
    async prepareShare({ id }, format, onProgress) {
      const { log, trimmed, writeLog } = await loadExport(id, format, onProgress);
      async function shareLog(sharedLog: EstimatedLog): Promise<void> {
        await shareSheet.shareFile(await writeLog(sharedLog), LOG_WRITERS[format].mimeType);
      }
      return {
        shareWhole: () => shareLog(log),
        trimmed: trimmed && { removedMs: trimmed.removedMs, share: () => shareLog(trimmed.log) },
      };
    },
    async shareSessions(sessions, onProgress) {
      const filePaths: string[] = [];
      for (const [index, { id }] of sessions.entries()) {
        const reportProgress = scaleProgress(onProgress, index / sessions.length, (index + 1) / sessions.length);
        const { log, trimmed, writeLog } = await loadExport(id, 'srt', reportProgress);
        filePaths.push(await writeLog(trimmed?.log ?? log));
      }
      await shareSheet.shareFiles(filePaths, LOG_WRITERS.srt.mimeType);
    },
  };
}

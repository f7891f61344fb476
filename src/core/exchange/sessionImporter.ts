import { FormatError } from '../formats/formatError';
import type { TelemetryFile } from '../formats/logReader';
import { createLogReader } from '../formats/logReaders';
import { readTelemetry } from '../formats/readTelemetry';
import { buildSrtDocument } from '../formats/srt/srtLogWriter';
import type { RecordingStart } from '../formats/srt/srtWriter';
import { flattenName } from '../formats/table/metadata';
import { writeDocument } from '../formats/textDocument';
import type { Session } from '../recording/session';
import { allocateSessionId, buildNewSession, MAX_NAME_LENGTH } from '../recording/sessionFiles';
import type { SessionIndexer } from '../recording/sessionIndexer';
import { assertSpaceForFile, type SessionLibrary } from '../recording/sessionLibrary';
import type { Clock } from '../runtime/clock';
import { replaceFile, type FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import { listChannelNames, type TelemetryLog } from '../telemetry/telemetryLog';
import type { DocumentPicker, PickedDocument } from './ports';

const MAX_BLOCK_BYTES = 600;
/** Of the progress, reading and writing take this much each, and timing the laps takes the rest. */
const STEP_FRACTION = 0.45;

type ReportProgress = (fraction: number) => void;

interface ImportOptions {
  /** Receives a fraction from 0 to 1, first when a file has been picked. */
  onProgress?: ReportProgress;
  signal?: Pick<AbortSignal, 'aborted'>;
}

export interface SessionImporter {
  /**
   * Opens the document picker, and stores the file as a session in our SRT format. Resolves to the session's id, or to
   * null after a cancellation. After a cancellation or an error, such as a FormatError, nothing of it is stored.
   */
  importSession: (options?: ImportOptions) => Promise<string | null>;
}

interface SessionImporterDependencies {
  clock: Clock;
  fileStore: FileStore;
  documentPicker: DocumentPicker;
  sessionIndexer: SessionIndexer;
  sessionLibrary: SessionLibrary;
  logger: Logger;
}

/** A file without a zone gets the phone's, and a file without a date gets the time of the import. */
function resolveStart({ log, isStartLocal }: TelemetryFile, clock: Clock): RecordingStart {
  const utcOffsetMin = log.utcOffsetMin ?? clock.getUtcOffsetMin();
  if (log.startEpochMs === null)
    return { startEpochMs: Math.floor(clock.getEpochMs()), utcOffsetMin: clock.getUtcOffsetMin() };
  return { startEpochMs: log.startEpochMs - (isStartLocal ? utcOffsetMin * 60_000 : 0), utcOffsetMin };
}

/** Empty when neither has any text. */
function chooseName(statedName: string | null, fileName: string): string {
  const name = flattenName(statedName ?? fileName.replace(/\.[^.]*$/, ''));
  // The cut can separate the two halves of an emoji.
  return name
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function createSessionImporter(dependencies: SessionImporterDependencies): SessionImporter {
  const { clock, fileStore, documentPicker, sessionIndexer, sessionLibrary, logger } = dependencies;

  async function readDocument(document: PickedDocument, onProgress: ReportProgress): Promise<TelemetryFile> {
    const source = { reader: document.openReader(), sizeBytes: document.sizeBytes };
    const file = await readTelemetry(source, { clock, createLogReader, onProgress });
    if (listChannelNames(file.log).length + file.log.laps.length === 0) {
      throw new FormatError('invalidContent', 'the file has no position, speed, lean, engine data or lap');
    }
    return file;
  }

  /** The file appears whole or not at all. After a kill, recovery finishes the session or removes it accordingly. */
  async function storeSession(session: Session, log: TelemetryLog, onProgress: ReportProgress): Promise<void> {
    const document = buildSrtDocument(log);
    const sampleCount = document.recordCount;
    assertSpaceForFile(fileStore, sampleCount * MAX_BLOCK_BYTES);
    try {
      sessionIndexer.openSession(session);
      await replaceFile(fileStore, session.filePath, (writer) =>
        writeDocument(writer, document, { clock, onProgress }),
      );
      const counts = { sampleCount, durationMs: sampleCount * SAMPLE_INTERVAL_MS, flashCount: log.flashTimesMs.length };
      await sessionIndexer.closeSession(session, { ...counts, laps: log.laps }, 'finished');
      onProgress(1);
    } catch (error) {
      await sessionLibrary.deleteSession(session.id);
      throw error;
    }
  }

  async function importDocument(document: PickedDocument, reportProgress: ReportProgress): Promise<string> {
    reportProgress(0);
    const file = await readDocument(document, (fraction) => reportProgress(fraction * STEP_FRACTION));
    const start = resolveStart(file, clock);
    const session = buildNewSession(allocateSessionId(fileStore, start), start, 'imported');
    const name = chooseName(file.name, document.fileName) || session.name;
    await storeSession({ ...session, name }, { ...file.log, ...start }, (fraction) =>
      reportProgress((1 + fraction) * STEP_FRACTION),
    );
    logger.info(`Session ${session.id} imported from format=${file.log.format}, sizeBytes=${document.sizeBytes}`);
    return session.id;
  }

  return {
    async importSession({ onProgress, signal } = {}) {
      const document = await documentPicker.pickDocument();
      if (document === null) return null;
      try {
        return await importDocument(document, (fraction) => {
          if (signal?.aborted) throw new Error('The import was cancelled');
          onProgress?.(fraction);
        });
      } catch (error) {
        if (signal?.aborted) return null;
        // A FormatError's message quotes the file, and the log must hold no coordinates.
        logger.warn('Import failed', error instanceof FormatError ? error.code : error);
        throw error;
      } finally {
        runIsolated(logger, 'Deleting the picked copy', document.release);
      }
    },
  };
}

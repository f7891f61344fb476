import { FormatError } from '../formats/formatError';
import type { TelemetryFile } from '../formats/logReader';
import { createLogReader } from '../formats/logReaders';
import { readTelemetry } from '../formats/readTelemetry';
import type { RecordingStart } from '../formats/srt/srtWriter';
import { flattenName } from '../formats/table/metadata';
import { MAX_NAME_LENGTH } from '../recording/sessionFiles';
import type { Clock } from '../runtime/clock';
import { scaleProgress, type ReportProgress } from '../runtime/computation';
import { runIsolated, type Logger } from '../runtime/logger';
import type { SessionLibrary } from '../sessions/sessionLibrary';
import { listChannelNames } from '../telemetry/telemetryLog';
import type { DocumentPicker, PickedDocument } from './ports';

interface ImportOptions {
  /** Receives a fraction from 0 to 1, first when a file has been picked. */
  onProgress?: ReportProgress;
  signal?: Pick<AbortSignal, 'aborted'>;
}

export interface SessionImporter {
  /**
   * Opens the document picker, and stores the file as a session. Resolves to the session's id, or to
   * null after a cancellation. After a cancellation or an error, such as a FormatError, nothing of it is stored.
   */
  importSession: (options?: ImportOptions) => Promise<string | null>;
}

interface SessionImporterDependencies {
  clock: Clock;
  documentPicker: DocumentPicker;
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
  const { clock, documentPicker, sessionLibrary, logger } = dependencies;

  async function readDocument(document: PickedDocument, onProgress: ReportProgress): Promise<TelemetryFile> {
    const file = await readTelemetry(document, { clock, createLogReader, onProgress });
    if (listChannelNames(file.log).length + file.log.laps.length === 0) {
      throw new FormatError('invalidContent', 'the file has no position, speed, lean, engine data or lap');
    }
    return file;
  }

  async function importDocument(original: PickedDocument, reportProgress: ReportProgress): Promise<string> {
    reportProgress(0);
    const file = await readDocument(original, scaleProgress(reportProgress, 0, 0.5));
    const name = chooseName(file.name, original.fileName);
    const { session } = await sessionLibrary.addImportedSession(
      { original, log: file.log, start: resolveStart(file, clock), details: name === '' ? {} : { name } },
      scaleProgress(reportProgress, 0.5, 1),
    );
    logger.info(`Session ${session.id} imported from format=${file.log.format}, sizeBytes=${original.sizeBytes}`);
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

import { FormatError } from '../formats/formatError';
import type { TelemetryFile } from '../formats/logReader';
import { createLogReader } from '../formats/logReaders';
import type { MissingPart } from '../formats/missingParts';
import { readTelemetry } from '../formats/readTelemetry';
import type { RecordingStart } from '../formats/srt/srtWriter';
import { flattenName } from '../formats/table/metadata';
import type { Session, SessionRepository } from '../recording/session';
import { MAX_NAME_LENGTH } from '../recording/sessionFiles';
import type { Clock } from '../runtime/clock';
import { scaleProgress, type ReportProgress } from '../runtime/computation';
import { runIsolated, type Logger } from '../runtime/logger';
import { MissingSessionError, type LoadedSession } from '../sessions/sessionIndexer';
import type { SessionLibrary } from '../sessions/sessionLibrary';
import { listChannelNames, type TelemetryLog } from '../telemetry/telemetryLog';
import type { TrackExchange } from '../timing/tracks/trackExchange';
import { isPartOfRide, listCandidateOffsetsMs } from './duplicateRides';
import type { PickedDocument } from './ports';

export type SessionOwner = Pick<Session, 'riderName' | 'vehicleId'>;

export type ImportResult = { fileName: string } & (
  | { status: 'imported'; sessionId: string; missingParts: MissingPart[] }
  | { status: 'duplicate'; sessionId: string }
  | { status: 'failed'; error: unknown }
  | { status: 'cancelled' }
);

interface ImportOptions {
  /** By default, an unnamed friend. */
  owner?: SessionOwner;
  /** `fraction`, from 0 to 1, covers all of the documents. */
  onProgress?: (fraction: number, documentIndex: number) => void;
  signal?: Pick<AbortSignal, 'aborted'>;
}

export interface SessionImporter {
  /** Stores each document whole or not at all, and releases it. A cancellation keeps the finished ones. Never rejects. */
  importDocuments: (documents: readonly PickedDocument[], options?: ImportOptions) => Promise<ImportResult[]>;
}

interface SessionImporterDependencies {
  clock: Clock;
  sessions: SessionRepository;
  sessionLibrary: SessionLibrary;
  offerFileTrack: TrackExchange['offerFileTrack'];
  logger: Logger;
}

/** `localEpochMs` is a local time read as UTC. It gets the offset that the phone's zone had at that time. */
export function resolveLocalStart(localEpochMs: number, clock: Pick<Clock, 'getUtcOffsetMin'>): RecordingStart {
  const utcOffsetMin = clock.getUtcOffsetMin(localEpochMs - clock.getUtcOffsetMin(localEpochMs) * 60_000);
  return { startEpochMs: localEpochMs - utcOffsetMin * 60_000, utcOffsetMin };
}

/** A file without a date gets the time of the import. */
function resolveStart({ log, isStartLocal }: TelemetryFile, clock: Clock): RecordingStart {
  if (log.startEpochMs === null)
    return { startEpochMs: Math.floor(clock.getEpochMs()), utcOffsetMin: clock.getUtcOffsetMin() };
  if (isStartLocal) return resolveLocalStart(log.startEpochMs, clock);
  return { startEpochMs: log.startEpochMs, utcOffsetMin: log.utcOffsetMin ?? clock.getUtcOffsetMin(log.startEpochMs) };
}

function shortenName(name: string): string {
  // Truncation can split a surrogate pair.
  return flattenName(name)
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** A FormatError's message can quote a coordinate, which the log must not hold. */
function redactError(error: unknown): unknown {
  return error instanceof FormatError
    ? `${error.code}: ${error.message.replace(/"[^"]*\d[^"]*"|\d+[.,]\d+|\d{8,}/g, '…')}`
    : error;
}

export function createSessionImporter({
  clock,
  sessions,
  sessionLibrary,
  offerFileTrack,
  logger,
}: SessionImporterDependencies): SessionImporter {
  async function findDuplicate(log: TelemetryLog, { startEpochMs }: RecordingStart): Promise<Session | null> {
    for (const session of sessions.listSessions(Number.MAX_SAFE_INTEGER)) {
      const offsetsMs = session.endedAt === null ? [] : listCandidateOffsetsMs(log, startEpochMs, session);
      if (offsetsMs.length === 0) continue;
      const stored = await sessionLibrary.loadSession(session.id).catch((error: unknown) => {
        if (!(error instanceof MissingSessionError)) throw error;
      });
      if (stored && offsetsMs.some((offsetMs) => isPartOfRide(log, stored.log, offsetMs))) return session;
    }
    return null;
  }

  /** An earlier import of a truncated or damaged copy of the same file. */
  async function findIncompleteCopy(
    log: TelemetryLog,
    { startEpochMs }: RecordingStart,
  ): Promise<LoadedSession | null> {
    for (const { id, origin, damage, sampleCount } of sessions.listSessionsStartedAt(
      new Date(startEpochMs).toISOString(),
    )) {
      if (origin !== 'imported' || damage !== 'incomplete' || sampleCount >= log.timeMs.length) continue;
      const stored = await sessionLibrary.loadSession(id);
      if (stored.log.format === log.format && isPartOfRide(stored.log, log, 0)) return stored;
    }
    return null;
  }

  async function importDocument(
    original: PickedDocument,
    owner: SessionOwner | undefined,
    reportProgress: ReportProgress,
  ): Promise<ImportResult> {
    const { fileName } = original;
    reportProgress(0);
    const file = await readTelemetry(original, {
      clock,
      createLogReader,
      onProgress: scaleProgress(reportProgress, 0, 0.5),
    });
    const { log } = file;
    if (listChannelNames(log).length + log.laps.length === 0) {
      throw new FormatError('noSamples', 'the file has no position, speed, lean, engine data or lap');
    }
    const start = resolveStart(file, clock);
    const replaced = await findIncompleteCopy(log, start);
    const duplicate = replaced === null ? await findDuplicate(log, start) : null;
    if (duplicate !== null) return { fileName, status: 'duplicate', sessionId: duplicate.id };

    const name = shortenName(file.name ?? fileName.replace(/\.[^.]*(\.gz)?$/i, '').replaceAll('_', ' '));
    const missingParts: MissingPart[] = [
      ...file.missingParts,
      ...(log.startEpochMs === null ? [{ kind: 'date' as const }] : []),
    ];
    const edits = replaced && { name: replaced.session.name, note: replaced.session.note, lapEdits: replaced.lapEdits };
    const details = { ...(name === '' ? {} : { name }), ...edits, ...owner, missingParts };
    const { session, track } = await sessionLibrary.addImportedSession(
      { original, log, start, details },
      scaleProgress(reportProgress, 0.5, 1),
    );
    if (track !== null) runIsolated(logger, 'Offering the track of the file', () => offerFileTrack(track, file));
    if (replaced !== null) await sessionLibrary.deleteSession(replaced.session.id);
    logger.info(`Session ${session.id} imported from format=${log.format}, sizeBytes=${original.sizeBytes}`);
    return { fileName, status: 'imported', sessionId: session.id, missingParts };
  }

  return {
    async importDocuments(documents, { owner, onProgress, signal } = {}) {
      const results: ImportResult[] = [];
      for (const [index, document] of documents.entries()) {
        const { fileName } = document;
        try {
          results.push(
            await importDocument(document, owner, (fraction) => {
              if (signal?.aborted) throw new Error('The import was cancelled');
              onProgress?.((index + fraction) / documents.length, index);
            }),
          );
        } catch (error) {
          if (!signal?.aborted) logger.warn('Import failed', redactError(error));
          results.push(signal?.aborted ? { fileName, status: 'cancelled' } : { fileName, status: 'failed', error });
        }
        runIsolated(logger, 'Deleting the picked copy', document.release);
      }
      return results;
    },
  };
}

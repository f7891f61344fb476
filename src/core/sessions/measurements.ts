import { FormatError } from '../formats/formatError';
import { createLogReader } from '../formats/logReaders';
import { readTelemetry } from '../formats/readTelemetry';
import { createSrtReader } from '../formats/srt/srtReader';
import { createFixLogReader, fillFixGaps } from '../recording/fixLog';
import { FIX_LOG_FILE_NAME, RECORDING_FILE_NAME } from '../recording/sessionFiles';
import type { Clock } from '../runtime/clock';
import type { ReportProgress } from '../runtime/computation';
import { readChunks, type FileStore } from '../runtime/fileStore';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { TelemetryLog } from '../telemetry/telemetryLog';

export interface Measurements<Log extends TelemetryLog = TelemetryLog> {
  /** What is readable, which can be nothing. */
  log: Log;
  isDamaged: boolean;
}

interface ReadOptions {
  clock: Pick<Clock, 'yieldToEventLoop'>;
  fileStore: FileStore;
  onProgress?: ReportProgress;
}

type PushChunk = (chunk: Uint8Array) => void;

/** Adds an empty sample for each missing block, so that the fixes of that time can be used. */
function fillMissingSamples(log: TelemetryLog, durationMs: number): TelemetryLog {
  const timeMs = new Float64Array(Math.ceil(durationMs / SAMPLE_INTERVAL_MS)).map(
    (_, index) => index * SAMPLE_INTERVAL_MS,
  );
  function fillColumn(values: Float64Array): Float64Array {
    const column = new Float64Array(timeMs.length).fill(NaN);
    values.forEach((value, index) => (column[log.timeMs[index] / SAMPLE_INTERVAL_MS] = value));
    return column;
  }
  const channels = Object.fromEntries(Object.entries(log.channels).map(([name, values]) => [name, fillColumn(values)]));
  return { ...log, timeMs, channels, durationMs: timeMs.length * SAMPLE_INTERVAL_MS };
}

async function readRecordingFiles(
  directoryPath: string,
  pushSrtChunk: PushChunk,
  pushFixChunk: PushChunk,
  { clock, fileStore, onProgress }: ReadOptions,
): Promise<{ hasZeroBytes: boolean }> {
  const result = { hasZeroBytes: false };

  async function readFile(fileName: string, pushChunk: PushChunk, reportProgress?: ReportProgress): Promise<void> {
    const filePath = `${directoryPath}/${fileName}`;
    const sizeBytes = fileStore.getFileSize(filePath);
    if (sizeBytes === null) return;
    await readChunks(fileStore.openReader(filePath), clock, (chunk, offsetBytes) => {
      reportProgress?.(offsetBytes / sizeBytes);
      result.hasZeroBytes ||= chunk.includes(0);
      pushChunk(chunk);
    });
  }

  await readFile(RECORDING_FILE_NAME, pushSrtChunk, onProgress);
  await readFile(FIX_LOG_FILE_NAME, pushFixChunk);
  return result;
}

async function readRecording(directoryPath: string, options: ReadOptions): Promise<Measurements> {
  const [srtReader, fixReader] = [createSrtReader(), createFixLogReader()];
  const files = await readRecordingFiles(directoryPath, srtReader.pushChunk, fixReader.pushChunk, options);
  const [blockLog, loggedFixes] = [srtReader.finishLog(), fixReader.finishFixes()];
  await options.clock.yieldToEventLoop();
  const lastFixMs = loggedFixes.timeMs[loggedFixes.timeMs.length - 1] ?? 0;
  const log = { ...blockLog, fixes: fillFixGaps(loggedFixes, blockLog.fixes) };
  const hasMissingBlocks =
    log.timeMs.length * SAMPLE_INTERVAL_MS < log.durationMs || lastFixMs > log.durationMs + 2 * MAX_FIX_GAP_MS;
  if (!hasMissingBlocks) return { log, isDamaged: files.hasZeroBytes };
  return { log: fillMissingSamples(log, Math.max(log.durationMs, lastFixMs + 1)), isDamaged: true };
}

async function readOriginal(filePath: string, { clock, fileStore, onProgress }: ReadOptions): Promise<Measurements> {
  const sizeBytes = fileStore.getFileSize(filePath);
  try {
    if (sizeBytes !== null) {
      const source = { sizeBytes, openReader: () => fileStore.openReader(filePath) };
      return { log: (await readTelemetry(source, { clock, createLogReader, onProgress })).log, isDamaged: false };
    }
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
  }
  return { log: createSrtReader().finishLog(), isDamaged: true };
}

/** Finds what lost writes leave in a recording, without parsing it. */
export async function hasZeroBytes(directoryPath: string, options: ReadOptions): Promise<boolean> {
  const ignoreChunk = (): void => undefined;
  return (await readRecordingFiles(directoryPath, ignoreChunk, ignoreChunk, options)).hasZeroBytes;
}

/** Reads a session's stored measurements. Damage is reported, and only an I/O error throws. */
export function readMeasurements(directoryPath: string, fileName: string, options: ReadOptions): Promise<Measurements> {
  return fileName === RECORDING_FILE_NAME
    ? readRecording(directoryPath, options)
    : readOriginal(`${directoryPath}/${fileName}`, options);
}

import type { ReadableFile } from '../runtime/fileStore';
import { readContentChunks, TruncatedGzipError } from './contentChunks';
import { detectFormat, rejectEmptyFile } from './detectFormat';
import { assertDuration } from './limits';
import type { ArchiveReader, InputFormat, LogReader, ProgressOptions, TelemetryFile } from './logReader';
import { keepPlausibleEvents } from './plausibleEvents';

interface ReadOptions extends ProgressOptions {
  /** A parameter, so that a command can load only the libraries of the file's format. */
  createLogReader: (format: InputFormat) => LogReader | ArchiveReader | Promise<LogReader | ArchiveReader>;
}

/** A power loss leaves a run of zero bytes of any length. One that spans chunks could exceed the limit of a line. */
function collapseZeroRuns(chunk: Uint8Array): Uint8Array {
  return chunk[0] === 0 ? chunk.filter((byte, index) => byte !== 0 || chunk[index - 1] !== 0) : chunk;
}

async function parseFile(source: ReadableFile, options: ReadOptions): Promise<TelemetryFile> {
  const { clock, createLogReader, onProgress } = options;
  let logReader: LogReader | undefined;
  let isTruncated = false;
  try {
    for (const { chunk, fraction } of readContentChunks(source)) {
      const reader: LogReader | ArchiveReader = logReader ?? (await createLogReader(detectFormat(chunk)));
      if ('readArchive' in reader) return await reader.readArchive(source, options);
      logReader = reader;
      logReader.pushChunk(collapseZeroRuns(chunk));
      onProgress?.(fraction);
      await clock.yieldToEventLoop();
    }
  } catch (error) {
    if (!(error instanceof TruncatedGzipError) || logReader === undefined) throw error;
    isTruncated = true;
  }
  if (logReader === undefined) rejectEmptyFile();
  if (isTruncated) logReader.pushChunk(Uint8Array.of(0));
  return logReader.finishFile(clock.yieldToEventLoop);
}

/** Reads a file of any supported format, gzipped or not. Its content identifies the format. */
export async function readTelemetry(source: ReadableFile, options: ReadOptions): Promise<TelemetryFile> {
  const { log, ...file } = await parseFile(source, options);
  assertDuration(log.durationMs, log.timeMs.length);
  return { ...file, log: keepPlausibleEvents(log) };
}

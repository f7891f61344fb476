import type { Clock } from '../runtime/clock';
import { FormatError } from './formatError';
import { assertDuration } from './limits';
import type { InputFormat, LogReader, TelemetryFile } from './logReader';
import { keepPlausibleEvents } from './plausibleEvents';
import { readSourceChunks, type TelemetrySource } from './telemetrySource';

/** Any other text is tried as CSV. A "#" comment, such as a session's name, matches no signature. */
const SIGNATURES: readonly [InputFormat, RegExp][] = [
  ['gpx', /^\s*(?=<)[^]*<(\w+:)?gpx[\s>]/],
  ['vbo', /^[ \t]*\[(header|column names)\]/im],
  ['srt', /^[ \t]*\d\d:\d\d:\d\d[,.]\d{3} --> /m],
  ['nmea', /^[^#\r\n\u2028\u2029]*\$[A-Z]{2}(RMC|GGA),/m],
];

interface ReadOptions {
  clock: Pick<Clock, 'yieldToEventLoop'>;
  /** A parameter, so that a command can load only the libraries of the file's format. */
  createLogReader: (format: InputFormat) => LogReader | Promise<LogReader>;
  /** Receives a fraction from 0 to 1. Its exception ends the read. */
  onProgress?: (fraction: number) => void;
}

function rejectEmptyFile(): never {
  throw new FormatError('unknownFormat', 'the file is empty');
}

function detectFormat(headBytes: Uint8Array): InputFormat {
  const head = new TextDecoder().decode(headBytes);
  const format = SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0];
  if (format !== undefined) return format;
  if (head.trim() === '') rejectEmptyFile();
  if (head.includes('\0')) {
    throw new FormatError('unknownFormat', 'unknown format: the file is binary or UTF-16, expected UTF-8 text');
  }
  return 'csv';
}

/** Reads a file of any supported format, which its content identifies, and closes `source`. */
export async function readTelemetry(
  source: TelemetrySource,
  { clock, createLogReader, onProgress }: ReadOptions,
): Promise<TelemetryFile> {
  let logReader: LogReader | undefined;
  await readSourceChunks(source, async (chunk, fraction) => {
    logReader ??= await createLogReader(detectFormat(chunk));
    logReader.pushChunk(chunk);
    onProgress?.(fraction);
    await clock.yieldToEventLoop();
  });
  if (logReader === undefined) rejectEmptyFile();
  const { log, ...file } = await logReader.finishFile(clock.yieldToEventLoop);
  assertDuration(log.durationMs, log.timeMs.length);
  return { ...file, log: keepPlausibleEvents(log) };
}

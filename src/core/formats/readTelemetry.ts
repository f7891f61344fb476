import type { Clock } from '../runtime/clock';
import { readChunks, type FileReader } from '../runtime/fileStore';
import { FormatError } from './formatError';
import { assertDuration, assertFileSize } from './limits';
import type { InputFormat, LogReader, TelemetryFile } from './logReader';

const HEAD_BYTES = 64 * 1024;

/** Any other text is tried as CSV. A "#" comment, such as a session's name, matches no signature. */
const SIGNATURES: readonly [InputFormat, RegExp][] = [
  ['gpx', /^\s*(?=<)[^]*<(\w+:)?gpx[\s>]/],
  ['vbo', /^[ \t]*\[(header|column names)\]/im],
  ['srt', /^[ \t]*\d\d:\d\d:\d\d[,.]\d{3} --> /m],
  ['nmea', /^[^#\r\n]*\$[A-Z]{2}(RMC|GGA),/m],
];

export interface TelemetrySource {
  reader: FileReader;
  /** 0 when it is unknown. */
  sizeBytes: number;
}

interface ReadOptions {
  clock: Pick<Clock, 'yieldToEventLoop'>;
  /** A parameter, so that a command can load only the libraries of the file's format. */
  createLogReader: (format: InputFormat) => LogReader | Promise<LogReader>;
  /** Receives a fraction from 0 to 1. Its exception ends the read. */
  onProgress?: (fraction: number) => void;
}

function detectFormat(headBytes: Uint8Array): InputFormat {
  const head = new TextDecoder().decode(headBytes);
  const format = SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0];
  if (format !== undefined) return format;
  if (head.trim() === '') throw new FormatError('unknownFormat', 'the file is empty');
  if (head.includes('\0')) {
    throw new FormatError('unknownFormat', 'unknown format: the file is binary or UTF-16, expected UTF-8 text');
  }
  return 'csv';
}

/** Reads a file of any supported format, which its content identifies, and closes `reader`. */
export async function readTelemetry(
  { reader, sizeBytes }: TelemetrySource,
  { clock, createLogReader, onProgress }: ReadOptions,
): Promise<TelemetryFile> {
  try {
    assertFileSize(sizeBytes);
    const head = reader.readBytes(HEAD_BYTES);
    const logReader = await createLogReader(detectFormat(head));
    logReader.pushChunk(head);
    await readChunks({ readBytes: reader.readBytes, close: () => undefined }, clock, (chunk, offsetBytes) => {
      const endOffsetBytes = head.length + offsetBytes + chunk.length;
      assertFileSize(endOffsetBytes);
      logReader.pushChunk(chunk);
      onProgress?.(Math.min(1, endOffsetBytes / sizeBytes));
    });
    const file = logReader.finishFile();
    assertDuration(file.log.durationMs);
    return file;
  } finally {
    reader.close();
  }
}

import type { Clock } from '../runtime/clock';
import { writeText, type FileWriter } from '../runtime/fileStore';

const RECORDS_PER_CHUNK = 1000;

/** A file's text, in pieces that are formatted as they are written. */
export interface TextDocument {
  head: string;
  recordCount: number;
  /** Must be called once for each index, in order. */
  formatRecord: (recordIndex: number) => string;
  tail: string;
}

interface WriteOptions {
  clock: Pick<Clock, 'yieldToEventLoop'>;
  /** Receives a fraction from 0 to 1. Its exception ends the write. */
  onProgress?: (fraction: number) => void;
}

/** Yields to the event loop between chunks. */
export async function writeDocument(
  writer: FileWriter,
  { head, recordCount, formatRecord, tail }: TextDocument,
  { clock, onProgress }: WriteOptions,
): Promise<void> {
  let pieces = [head];
  for (let recordIndex = 0; recordIndex < recordCount; recordIndex++) {
    if (pieces.push(formatRecord(recordIndex)) < RECORDS_PER_CHUNK) continue;
    writeText(writer, pieces.join(''));
    pieces = [];
    onProgress?.(recordIndex / recordCount);
    await clock.yieldToEventLoop();
  }
  writeText(writer, pieces.join('') + tail);
}

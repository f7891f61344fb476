import { writeText, type FileWriter } from '../runtime/fileStore';
import type { ProgressOptions } from './logReader';
import { TextBuffer } from './textBuffer';

const RECORDS_PER_CHUNK = 500;

/** Every document shares it, which keeps its capacity, and on V8 the optimized code of its methods. */
const sharedBuffer = new TextBuffer();

/** A file's text, in chunks that are formatted as they are written. */
export interface TextDocument {
  head: string;
  recordCount: number;
  /** Must be called with consecutive ranges. The result is valid until the next call for any document. */
  encodeRecords: (startIndex: number, endIndex: number) => Uint8Array;
  tail: string;
}

type AppendRecord<Source> = (buffer: TextBuffer, source: Source, index: number) => void;

export function createRecordEncoder<Source>(
  appendRecord: AppendRecord<Source>,
  source: NoInfer<Source>,
): TextDocument['encodeRecords'] {
  return (startIndex, endIndex) => {
    sharedBuffer.clearContent();
    for (let index = startIndex; index < endIndex; index++) appendRecord(sharedBuffer, source, index);
    return sharedBuffer.getBytes();
  };
}

/** Yields to the event loop between chunks. */
export async function writeDocument(
  writer: FileWriter,
  { head, recordCount, encodeRecords, tail }: TextDocument,
  { clock, onProgress }: ProgressOptions,
): Promise<void> {
  writeText(writer, head);
  for (let startIndex = 0; startIndex < recordCount; startIndex += RECORDS_PER_CHUNK) {
    await clock.yieldToEventLoop();
    writer.writeBytes(encodeRecords(startIndex, Math.min(recordCount, startIndex + RECORDS_PER_CHUNK)));
    onProgress?.(startIndex / recordCount);
  }
  writeText(writer, tail);
}

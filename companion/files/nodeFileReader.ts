import { closeSync, openSync, readFileSync, readSync, statSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { assertFileSize, MAX_FILE_BYTES } from '../../src/core/formats/limits';
import type { TelemetrySource } from '../../src/core/formats/readTelemetry';
import type { FileReader } from '../../src/core/runtime/fileStore';
import { createByteReader } from '../../src/core/formats/bytes';

export function openFileReader(filePath: string): FileReader {
  const descriptor = openSync(filePath, 'r');
  return {
    readBytes(maxByteCount) {
      const bytes = new Uint8Array(maxByteCount);
      return bytes.subarray(0, readSync(descriptor, bytes));
    },
    close: () => closeSync(descriptor),
  };
}

function isGzipped(filePath: string): boolean {
  return filePath.toLowerCase().endsWith('.gz');
}

/** A file whose name ends in `.gz` is gunzipped. The size limit applies to the result. */
export function readWholeFile(filePath: string): Uint8Array {
  assertFileSize(statSync(filePath).size);
  const bytes = readFileSync(filePath);
  try {
    return isGzipped(filePath) ? gunzipSync(bytes, { maxOutputLength: MAX_FILE_BYTES }) : bytes;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE') assertFileSize(Infinity);
    throw new Error('the gzip data is damaged or incomplete', { cause: error });
  }
}

export function openTelemetrySource(filePath: string): TelemetrySource {
  if (!isGzipped(filePath)) return { sizeBytes: statSync(filePath).size, reader: openFileReader(filePath) };
  const bytes = readWholeFile(filePath);
  return { sizeBytes: bytes.length, reader: createByteReader(bytes) };
}

import { closeSync, openSync, readSync, statSync } from 'node:fs';

import type { FileReader, ReadableFile } from '../../src/core/runtime/fileStore';

export function openFileReader(filePath: string): FileReader {
  const descriptor = openSync(filePath, 'r');
  return {
    readBytes(maxByteCount, reusableBytes) {
      const bytes = reusableBytes?.length === maxByteCount ? reusableBytes : new Uint8Array(maxByteCount);
      return bytes.subarray(0, readSync(descriptor, bytes));
    },
    close: () => closeSync(descriptor),
  };
}

export function createReadableFile(filePath: string): ReadableFile {
  return { sizeBytes: statSync(filePath).size, openReader: () => openFileReader(filePath) };
}

import { closeSync, openSync, readSync } from 'node:fs';

import type { FileReader } from '../../src/core/runtime/fileStore';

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

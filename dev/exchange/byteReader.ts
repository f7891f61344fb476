import type { FileReader } from '../../src/core/runtime/fileStore';

/** Reads a file that is already in memory. */
export function createByteReader(bytes: Uint8Array): FileReader {
  let offset = 0;
  return {
    readBytes(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    },
    close: () => undefined,
  };
}

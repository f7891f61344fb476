import type { FileReader } from '../runtime/fileStore';

export function concatenateBytes(head: Uint8Array, tail: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(head.length + tail.length);
  bytes.set(head);
  bytes.set(tail, head.length);
  return bytes;
}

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

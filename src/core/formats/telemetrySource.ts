import { assertFileSize } from './limits';

/** A file from elsewhere. */
export interface TelemetrySource {
  /** A FileReader, or a decompressor, whose chunks are asynchronous. */
  reader: { readBytes: (preferredByteCount: number) => Uint8Array | Promise<Uint8Array>; close: () => void };
  /** 0 when it is unknown. */
  sizeBytes: number;
}

/** The cells of a larger chunk would outlive the engine's young generation. */
export const CHUNK_BYTES = 64 * 1024;

/** Enforces the size limit, and closes `reader`. `fraction` is the progress after the chunk, from 0 to 1. */
export async function readSourceChunks(
  { reader, sizeBytes }: TelemetrySource,
  consumeChunk: (chunk: Uint8Array, fraction: number) => void | Promise<void>,
): Promise<void> {
  try {
    assertFileSize(sizeBytes);
    let endOffsetBytes = 0;
    for (let chunk; (chunk = await reader.readBytes(CHUNK_BYTES)).length > 0;) {
      endOffsetBytes += chunk.length;
      assertFileSize(endOffsetBytes);
      await consumeChunk(chunk, Math.min(1, endOffsetBytes / sizeBytes));
    }
  } finally {
    reader.close();
  }
}

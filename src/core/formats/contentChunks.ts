import { Inflate, Z_BUF_ERROR } from 'pako';

import { CHUNK_BYTES, type ReadableFile } from '../runtime/fileStore';
import { FormatError } from './formatError';
import { assertFileSize } from './limits';

/** Deflate expands by at most 1,032 times, which bounds one step's output. */
const COMPRESSED_CHUNK_BYTES = 4 * 1024;
const GZIP_SIGNATURE = [0x1f, 0x8b];
/** From this much output, the compression ratio so far predicts the whole size to within the margin. */
const MIN_PREDICTING_BYTES = 32_000_000;
const PREDICTION_MARGIN = 1.1;

/** The content before it was whole. */
export class TruncatedGzipError extends FormatError {}

/** Returns a function from compressed chunks, the last of them empty, to content. */
function createGzipDecoder(): (chunk: Uint8Array) => Generator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let inflate: Inflate | undefined;
  return function* (chunk) {
    // pako continues with the next member only within a chunk.
    if (inflate === undefined || (inflate.ended && chunk[0] === GZIP_SIGNATURE[0])) {
      inflate = new Inflate({ chunkSize: CHUNK_BYTES });
      inflate.onData = (bytes) => outputChunks.push(bytes);
    }
    const isValid = inflate.push(chunk, chunk.length === 0);
    if (!isValid && inflate.err !== Z_BUF_ERROR)
      throw new FormatError('invalidContent', `the gzip data is damaged: ${inflate.msg}`);
    yield* outputChunks.splice(0);
    if (!isValid) throw new TruncatedGzipError('invalidContent', 'the gzip data is damaged or incomplete');
  };
}

/** Yields the file's content, decompressed if it is gzip, within the size limit. `fraction` is the progress after `chunk`. */
export function* readContentChunks({
  sizeBytes,
  openReader,
}: ReadableFile): Generator<{ chunk: Uint8Array; fraction: number }> {
  assertFileSize(sizeBytes);
  const reader = openReader();
  try {
    let bytes = reader.readBytes(CHUNK_BYTES);
    const decodeGzip = GZIP_SIGNATURE.every((byte, index) => bytes[index] === byte) ? createGzipDecoder() : null;
    const stepBytes = decodeGzip === null ? CHUNK_BYTES : COMPRESSED_CHUNK_BYTES;
    let [inputBytes, outputBytes] = [0, 0];
    for (; bytes.length > 0; bytes = reader.readBytes(CHUNK_BYTES, bytes)) {
      for (let offset = 0; offset < bytes.length; offset += stepBytes) {
        const input = bytes.subarray(offset, offset + stepBytes);
        const fraction = Math.min(1, (inputBytes += input.length) / sizeBytes);
        for (const chunk of decodeGzip?.(input) ?? [input]) {
          assertFileSize((outputBytes += chunk.length));
          if (outputBytes > MIN_PREDICTING_BYTES) assertFileSize(outputBytes / fraction / PREDICTION_MARGIN);
          yield { chunk, fraction };
        }
      }
    }
    for (const chunk of decodeGzip?.(bytes) ?? []) yield { chunk, fraction: 1 };
  } finally {
    reader.close();
  }
}

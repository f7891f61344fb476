import { FlateErrorCode, Gunzip, ZipPassThrough, type FlateError } from 'fflate';

import { concatenateBytes } from '../runtime/concatenateBytes';
import type { ReadableFile } from '../runtime/fileStore';
import { FormatError } from './formatError';
import { assertFileSize } from './limits';

/** The cells of a larger chunk would outlive the engine's young generation. */
export const CHUNK_BYTES = 64 * 1024;
/** Deflate expands by at most 1,032 times, which bounds one step's output. */
const COMPRESSED_CHUNK_BYTES = 8 * 1024;
const GZIP_TRAILER_BYTES = 8;
/** From this much output, the compression ratio so far predicts the whole size to within the margin. */
const MIN_PREDICTING_BYTES = 32_000_000;
const PREDICTION_MARGIN = 1.1;

/** The content before it was whole. */
export class TruncatedGzipError extends FormatError {}

/** Returns a function from compressed chunks, the last of them empty, to content. fflate itself verifies no CRC. */
function createGzipDecoder(): (chunk: Uint8Array) => Uint8Array[] {
  const createChecksum = (): ZipPassThrough => Object.assign(new ZipPassThrough(''), { ondata: () => undefined });
  const outputChunks: Uint8Array[] = [];
  let checksum = createChecksum();
  let trailer: Uint8Array = new Uint8Array(GZIP_TRAILER_BYTES);
  const gunzip = new Gunzip((bytes) => {
    checksum.push(bytes);
    outputChunks.push(bytes);
  });
  gunzip.onmember = () => (checksum = createChecksum());
  return (chunk) => {
    const isFinal = chunk.length === 0;
    trailer = concatenateBytes(trailer, chunk.subarray(-GZIP_TRAILER_BYTES)).slice(-GZIP_TRAILER_BYTES);
    try {
      gunzip.push(chunk, isFinal);
    } catch (error) {
      const isTruncated = isFinal && (error as FlateError).code === FlateErrorCode.UnexpectedEOF;
      throw new (isTruncated ? TruncatedGzipError : FormatError)(
        'invalidContent',
        'the gzip data is damaged or incomplete',
      );
    }
    if (isFinal) checksum.push(chunk, true);
    if (isFinal && checksum.crc !== new DataView(trailer.buffer).getInt32(0, true)) {
      throw new FormatError('invalidContent', 'the gzip data is damaged: it does not match its checksum');
    }
    return outputChunks.splice(0);
  };
}

function* splitBytes(bytes: Uint8Array, maxByteCount: number): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += maxByteCount)
    yield bytes.subarray(offset, offset + maxByteCount);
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
    const decodeGzip = bytes[0] === 0x1f && bytes[1] === 0x8b ? createGzipDecoder() : null;
    let [inputBytes, outputBytes] = [0, 0];
    for (; bytes.length > 0; bytes = reader.readBytes(CHUNK_BYTES)) {
      for (const input of splitBytes(bytes, decodeGzip === null ? CHUNK_BYTES : COMPRESSED_CHUNK_BYTES)) {
        const fraction = Math.min(1, (inputBytes += input.length) / sizeBytes);
        for (const output of decodeGzip?.(input) ?? [input]) {
          assertFileSize((outputBytes += output.length));
          if (outputBytes > MIN_PREDICTING_BYTES) assertFileSize(outputBytes / fraction / PREDICTION_MARGIN);
          for (const chunk of splitBytes(output, CHUNK_BYTES)) yield { chunk, fraction };
        }
      }
    }
    for (const chunk of decodeGzip?.(bytes) ?? []) if (chunk.length > 0) yield { chunk, fraction: 1 };
  } finally {
    reader.close();
  }
}

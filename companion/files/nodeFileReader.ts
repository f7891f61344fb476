import { closeSync, createReadStream, openSync, readSync, statSync } from 'node:fs';
import { createGunzip } from 'node:zlib';

import { CHUNK_BYTES, type TelemetrySource } from '../../src/core/formats/telemetrySource';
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

/** Decompresses only as much as is read, so a small file that expands enormously takes little memory. */
function openGunzipReader(filePath: string): TelemetrySource['reader'] {
  const gunzip = createGunzip({ chunkSize: CHUNK_BYTES });
  const input = createReadStream(filePath).on('error', (error) => gunzip.destroy(error));
  const chunks: AsyncIterator<Uint8Array, undefined> = input.pipe(gunzip).iterator();
  return {
    async readBytes() {
      try {
        return (await chunks.next()).value ?? new Uint8Array(0);
      } catch (error) {
        throw input.errored ?? new Error('the gzip data is damaged or incomplete', { cause: error });
      }
    },
    close: () => [input, gunzip].forEach((stream) => stream.destroy()),
  };
}

/** A file whose name ends in `.gz` is gunzipped. The size limit applies to the result. */
export function openTelemetrySource(filePath: string): TelemetrySource {
  if (/\.gz$/i.test(filePath)) return { sizeBytes: 0, reader: openGunzipReader(filePath) };
  return { sizeBytes: statSync(filePath).size, reader: openFileReader(filePath) };
}

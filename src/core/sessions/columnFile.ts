import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';

import type { FileReader } from '../runtime/fileStore';

/** A type's index is its code in the file. MessagePack has its own type for Uint8Array. */
const ARRAY_TYPES = [Float64Array, Float32Array, Int32Array];

function encodeSize({ length }: Uint8Array): Uint8Array {
  return new Uint8Array(Uint32Array.of(length).buffer);
}

function decodeSize(bytes: Uint8Array): number {
  return new Uint32Array(bytes.slice().buffer)[0];
}

/**
 * Returns the parts of a file: the size of a MessagePack document, that document, and the content of each of its typed
 * arrays. Those are views, so that a long log is never in memory twice.
 */
export function encodeColumnFile(value: unknown): Uint8Array[] {
  const columns: Uint8Array[] = [];
  const extensionCodec = new ExtensionCodec();
  ARRAY_TYPES.forEach((ArrayType, type) =>
    extensionCodec.register({
      type,
      encode(array) {
        if (!(array instanceof ArrayType)) return null;
        const bytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
        columns.push(bytes);
        return encodeSize(bytes);
      },
      decode: () => null,
    }),
  );
  const document = encode(value, { extensionCodec, ignoreUndefined: true });
  return [encodeSize(document), document, ...columns];
}

/** Throws for a file whose parts do not add up to `sizeBytes`. Closes `reader`. */
export function readColumnFile(reader: FileReader, sizeBytes: number): unknown {
  let remainingBytes = sizeBytes;
  function readPart(byteCount: number): Uint8Array<ArrayBuffer> {
    const bytes = reader.readBytes(Math.min(byteCount, remainingBytes));
    if (bytes.length < byteCount) throw new Error(`A part has ${bytes.length} of ${byteCount} bytes`);
    remainingBytes -= byteCount;
    return bytes.slice();
  }
  const extensionCodec = new ExtensionCodec();
  ARRAY_TYPES.forEach((ArrayType, type) =>
    extensionCodec.register({
      type,
      encode: () => null,
      decode: (size) => new ArrayType(readPart(decodeSize(size)).buffer),
    }),
  );
  try {
    const value = decode(readPart(decodeSize(readPart(Uint32Array.BYTES_PER_ELEMENT))), { extensionCodec });
    if (remainingBytes > 0) throw new Error(`${remainingBytes} bytes follow the last part`);
    return value;
  } finally {
    reader.close();
  }
}

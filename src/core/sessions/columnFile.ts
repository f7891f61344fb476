import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';

import type { Computation } from '../runtime/computation';
import type { FileReader, FileWriter } from '../runtime/fileStore';

/** A type's index is its code in the file. MessagePack has its own type for Uint8Array. */
const ARRAY_TYPES = [Float64Array, Float32Array, Int32Array];
const BYTES_PER_STEP = 2_000_000;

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

/** Visits the parts of a file in order, and yields after each BYTES_PER_STEP. */
function* forEachPart(sizesBytes: readonly number[], visitPart: (index: number) => void): Computation<void> {
  for (let index = 0, stepBytes = 0; index < sizesBytes.length; index++) {
    visitPart(index);
    if ((stepBytes += sizesBytes[index]) < BYTES_PER_STEP) continue;
    stepBytes = 0;
    yield index / sizesBytes.length;
  }
}

/** `parts` are from `encodeColumnFile`. */
export function writeColumnFile(writer: FileWriter, parts: readonly Uint8Array[]): Computation<void> {
  return forEachPart(
    parts.map(({ length }) => length),
    (index) => writer.writeBytes(parts[index]),
  );
}

/** Calls `decodeColumn` for each typed array, in file order. */
function decodeDocument(
  document: Uint8Array,
  decodeColumn: (ArrayType: (typeof ARRAY_TYPES)[number], sizeBytes: number) => unknown,
): unknown {
  const extensionCodec = new ExtensionCodec();
  ARRAY_TYPES.forEach((ArrayType, type) =>
    extensionCodec.register({ type, encode: () => null, decode: (size) => decodeColumn(ArrayType, decodeSize(size)) }),
  );
  return decode(document, { extensionCodec });
}

/** Throws for a file whose parts do not add up to `sizeBytes`. Closes `reader`. */
export function* readColumnFile(reader: FileReader, sizeBytes: number): Computation<unknown> {
  let remainingBytes = sizeBytes;
  /** The result covers its whole buffer. */
  function readPart(byteCount: number): Uint8Array {
    const bytes = reader.readBytes(Math.min(byteCount, remainingBytes));
    if (bytes.length < byteCount) throw new Error(`A part has ${bytes.length} of ${byteCount} bytes`);
    remainingBytes -= byteCount;
    return bytes.buffer.byteLength === byteCount ? bytes : new Uint8Array(bytes);
  }
  try {
    const document = readPart(decodeSize(readPart(Uint32Array.BYTES_PER_ELEMENT)));
    const sizesBytes: number[] = [];
    decodeDocument(document, (_ArrayType, columnBytes) => sizesBytes.push(columnBytes));
    const columns: Uint8Array[] = [];
    yield* forEachPart(sizesBytes, (index) => columns.push(readPart(sizesBytes[index])));
    if (remainingBytes > 0) throw new Error(`${remainingBytes} bytes follow the last part`);
    let columnIndex = 0;
    return decodeDocument(document, (ArrayType) => new ArrayType(columns[columnIndex++].buffer as ArrayBuffer));
  } finally {
    reader.close();
  }
}

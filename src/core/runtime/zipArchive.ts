import CRC32 from 'crc-32';
import { Deflate, Inflate, Z_FULL_FLUSH, Z_NO_FLUSH } from 'pako';

import type { Clock } from './clock';
import { concatenateBytes } from './concatenateBytes';
import { CodedError } from './errors';
import type { FileReader, FileWriter, ReadableFile } from './fileStore';

/** Without the ZIP64 extension. */
const MAX_ARCHIVE_BYTES = 0xffff_ffff;
const MAX_ENTRY_COUNT = 0xffff;
const MAX_DIRECTORY_BYTES = 16_000_000;
/** Each takes under three frames on a phone. Deflate expands a chunk at most 1,032 times. */
const CHUNK_BYTES = { deflate: 31 * 1024, inflate: 4 * 1024, skip: 1024 * 1024 } as const;
const DEFLATE_OPTIONS = { raw: true, level: 1 } as const;

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22, maxCommentBytes: 0xffff } as const;
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 } as const;
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 } as const;
const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
const FORMAT_VERSION = 20;
const FLAGS = { hasDataDescriptor: 1 << 3, hasUtf8Path: 1 << 11 } as const;
const METHODS = { stored: 0, deflate: 8 } as const;

export class ArchiveError extends CodedError<'damaged' | 'tooLarge'> {}

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  compressedBytes: number;
  offsetBytes: number;
  method: number;
  crc: number;
}

interface ArchiveOptions {
  clock: Pick<Clock, 'yieldToEventLoop'>;
  /** Receives the count of uncompressed bytes since its last call. It can throw to cancel. */
  onBytes: (byteCount: number) => void;
}

function encodeUint16s(...values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value, value >>> 8]));
}

function encodeUint32s(...values: number[]): Uint8Array {
  return encodeUint16s(...values.flatMap((value) => [value, value >>> 16]));
}

/** Sections 4.3.7 and 4.3.12 of PKWARE's APPNOTE.TXT. `modified` is stored as local time in MS-DOS format. */
function encodeHeaders(entry: ZipEntry, modified: Date): Record<'local' | 'directory', Uint8Array> {
  const path = new TextEncoder().encode(entry.path);
  const time = (modified.getHours() << 11) | (modified.getMinutes() << 5) | (modified.getSeconds() >> 1);
  const date =
    (Math.max(0, modified.getFullYear() - 1980) << 9) | ((modified.getMonth() + 1) << 5) | modified.getDate();
  const fields = concatenateBytes(
    encodeUint16s(FORMAT_VERSION, FLAGS.hasDataDescriptor | FLAGS.hasUtf8Path, entry.method, time, date),
    encodeUint32s(entry.crc, entry.compressedBytes, entry.sizeBytes),
    encodeUint16s(path.length, 0),
  );
  return {
    local: concatenateBytes(encodeUint32s(LOCAL_HEADER.signature), fields, path),
    directory: concatenateBytes(
      encodeUint32s(DIRECTORY_HEADER.signature),
      encodeUint16s(FORMAT_VERSION),
      fields,
      encodeUint16s(0, 0, 0),
      encodeUint32s(0, entry.offsetBytes),
      path,
    ),
  };
}

/**
 * Streams `files` into a ZIP archive, in constant memory. A ZIP library's own compressor would be too slow on Hermes,
 * where pako is 1.7 times as fast as fflate.
 */
export async function writeZipArchive(
  writer: FileWriter,
  files: Iterable<Pick<ReadableFile, 'openReader'> & { path: string }>,
  { clock, onBytes, modifiedEpochMs }: ArchiveOptions & { modifiedEpochMs: number },
): Promise<void> {
  const modified = new Date(modifiedEpochMs);
  const directoryHeaders: Uint8Array[] = [];
  let archiveBytes = 0;
  function writeBytes(bytes: Uint8Array): void {
    if ((archiveBytes += bytes.length) > MAX_ARCHIVE_BYTES || directoryHeaders.length > MAX_ENTRY_COUNT)
      throw new ArchiveError('tooLarge', `the archive exceeds ${MAX_ARCHIVE_BYTES} bytes or ${MAX_ENTRY_COUNT} files`);
    writer.writeBytes(bytes);
  }

  async function writeEntry(path: string, reader: FileReader): Promise<void> {
    const entry = {
      path,
      offsetBytes: archiveBytes,
      method: METHODS.deflate,
      sizeBytes: 0,
      compressedBytes: 0,
      crc: 0,
    };
    writeBytes(encodeHeaders(entry, modified).local);
    const deflate = new Deflate(DEFLATE_OPTIONS);
    deflate.onData = (bytes) => {
      entry.compressedBytes += bytes.length;
      writeBytes(bytes);
    };
    for (let index = 0, chunk; (chunk = reader.readBytes(CHUNK_BYTES.deflate)).length > 0; index++) {
      entry.sizeBytes += chunk.length;
      entry.crc = CRC32.buf(chunk, entry.crc);
      // Two chunks fill the window. A full flush restarts it, which takes a fraction of the time of sliding it.
      deflate.push(chunk, index % 2 === 1 ? Z_FULL_FLUSH : Z_NO_FLUSH);
      onBytes(chunk.length);
      await clock.yieldToEventLoop();
    }
    deflate.push(new Uint8Array(0), true);
    writeBytes(encodeUint32s(DATA_DESCRIPTOR_SIGNATURE, entry.crc, entry.compressedBytes, entry.sizeBytes));
    directoryHeaders.push(encodeHeaders(entry, modified).directory);
  }

  for (const { path, openReader } of files) {
    const reader = openReader();
    await writeEntry(path, reader).finally(reader.close);
  }
  const [directoryOffset, entryCount] = [archiveBytes, directoryHeaders.length];
  directoryHeaders.forEach(writeBytes);
  writeBytes(
    concatenateBytes(
      encodeUint32s(END_RECORD.signature),
      encodeUint16s(0, 0, entryCount, entryCount),
      encodeUint32s(archiveBytes - directoryOffset, directoryOffset),
      encodeUint16s(0),
    ),
  );
}

/** Returns a function that reads a range. The ranges must ascend, and lie within the file. */
function createRangeReader(reader: FileReader): (offsetBytes: number, byteCount: number) => Uint8Array {
  let positionBytes = 0;
  function readChunk(maxByteCount: number): Uint8Array {
    const chunk = reader.readBytes(maxByteCount);
    if (chunk.length === 0) throw new ArchiveError('damaged', `the archive ends early, at byte ${positionBytes}`);
    positionBytes += chunk.length;
    return chunk;
  }
  return (offsetBytes, byteCount) => {
    if (offsetBytes < positionBytes) throw new ArchiveError('damaged', `two entries overlap at byte ${offsetBytes}`);
    while (positionBytes < offsetBytes) readChunk(Math.min(CHUNK_BYTES.skip, offsetBytes - positionBytes));
    const bytes = new Uint8Array(byteCount);
    for (let index = 0; index < byteCount; index = positionBytes - offsetBytes)
      bytes.set(readChunk(byteCount - index), index);
    return bytes;
  };
}

function readRange({ openReader }: ReadableFile, offsetBytes: number, byteCount: number): DataView {
  const reader = openReader();
  try {
    return new DataView(createRangeReader(reader)(offsetBytes, byteCount).buffer);
  } finally {
    reader.close();
  }
}

function readCentralDirectory(file: ReadableFile): { directory: DataView; entryCount: number } {
  const tailBytes = Math.min(file.sizeBytes, END_RECORD.sizeBytes + END_RECORD.maxCommentBytes);
  const tail = readRange(file, file.sizeBytes - tailBytes, tailBytes);
  let offset = tailBytes - END_RECORD.sizeBytes;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD.signature) offset--;
  if (offset < 0) throw new ArchiveError('damaged', 'the file is not a ZIP archive, or is truncated');
  const directoryBytes = tail.getUint32(offset + 12, true);
  if (directoryBytes > MAX_DIRECTORY_BYTES)
    throw new ArchiveError('tooLarge', `the archive's directory exceeds ${MAX_DIRECTORY_BYTES} bytes`);
  const directory = readRange(file, tail.getUint32(offset + 16, true), directoryBytes);
  return { directory, entryCount: tail.getUint16(offset + 10, true) };
}

/** Lists the entries in file order, from the central directory: a local header need not state the entry's size. */
export function listZipEntries(file: ReadableFile): ZipEntry[] {
  const { directory, entryCount } = readCentralDirectory(file);
  const getUint16 = (offset: number): number => directory.getUint16(offset, true);
  const getUint32 = (offset: number): number => directory.getUint32(offset, true);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (
    offset + DIRECTORY_HEADER.sizeBytes <= directory.byteLength &&
    getUint32(offset) === DIRECTORY_HEADER.signature
  ) {
    const pathOffset = offset + DIRECTORY_HEADER.sizeBytes;
    const pathEndOffset = pathOffset + getUint16(offset + 28);
    entries.push({
      path: new TextDecoder().decode(new Uint8Array(directory.buffer).subarray(pathOffset, pathEndOffset)),
      method: getUint16(offset + 10),
      crc: getUint32(offset + 16),
      compressedBytes: getUint32(offset + 20),
      sizeBytes: getUint32(offset + 24),
      offsetBytes: getUint32(offset + 42),
    });
    offset = pathEndOffset + getUint16(offset + 30) + getUint16(offset + 32);
  }
  if (entries.length !== entryCount || offset !== directory.byteLength)
    throw new ArchiveError('damaged', `the archive's directory has ${entries.length} whole entries of ${entryCount}`);
  return entries.sort((first, second) => first.offsetBytes - second.offsetBytes);
}

/** Returns a function that takes an entry's compressed chunks, and returns their content. It verifies size and CRC. */
function createEntryDecoder(entry: ZipEntry): (chunk: Uint8Array, isFinal: boolean) => Uint8Array[] {
  const inflate = new Inflate({ raw: true });
  let outputChunks: Uint8Array[] = [];
  let [sizeBytes, crc] = [0, 0];
  function pushOutput(chunk: Uint8Array): void {
    sizeBytes += chunk.length;
    crc = CRC32.buf(chunk, crc);
    outputChunks.push(chunk);
  }
  inflate.onData = pushOutput;
  return (chunk, isFinal) => {
    outputChunks = [];
    if (entry.method === METHODS.stored) pushOutput(chunk);
    else if (!inflate.push(chunk, isFinal))
      throw new ArchiveError('damaged', `${entry.path} cannot be decompressed: ${inflate.msg}`);
    if (sizeBytes > entry.sizeBytes || (isFinal && crc >>> 0 !== entry.crc))
      throw new ArchiveError('damaged', `${entry.path} does not match its size and checksum`);
    return outputChunks;
  };
}

/** Streams each of `entries`, which are in file order, to its own writer. */
export async function extractZipEntries<Entry extends ZipEntry>(
  file: ReadableFile,
  entries: readonly Entry[],
  { clock, onBytes, openWriter }: ArchiveOptions & { openWriter: (entry: Entry) => FileWriter },
): Promise<void> {
  const reader = file.openReader();
  const readBytes = createRangeReader(reader);
  let writer: FileWriter | undefined;
  try {
    for (const entry of entries) {
      const header = new DataView(readBytes(entry.offsetBytes, LOCAL_HEADER.sizeBytes).buffer);
      const pathOffset = entry.offsetBytes + LOCAL_HEADER.sizeBytes;
      const pathBytes = readBytes(pathOffset, header.getUint16(26, true));
      if (header.getUint32(0, true) !== LOCAL_HEADER.signature || new TextDecoder().decode(pathBytes) !== entry.path)
        throw new ArchiveError('damaged', `the header of ${entry.path} does not match the archive's directory`);
      let offset = pathOffset + pathBytes.length + header.getUint16(28, true);
      const endOffset = offset + entry.compressedBytes;
      const decodeChunk = createEntryDecoder(entry);
      writer = openWriter(entry);
      do {
        const chunk = readBytes(offset, Math.min(CHUNK_BYTES.inflate, endOffset - offset));
        offset += chunk.length;
        for (const bytes of decodeChunk(chunk, offset === endOffset)) {
          writer.writeBytes(bytes);
          onBytes(bytes.length);
        }
        await clock.yieldToEventLoop();
      } while (offset < endOffset);
      writer.close();
      writer = undefined;
    }
  } finally {
    writer?.close();
    reader.close();
  }
}

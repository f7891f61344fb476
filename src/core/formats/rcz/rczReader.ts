import { z } from 'zod';

import { runInSteps } from '../../runtime/computation';
import { getErrorMessage } from '../../runtime/errors';
import type { FileWriter, ReadableFile } from '../../runtime/fileStore';
import { ArchiveError, extractZipEntries, listZipEntries } from '../../runtime/zipArchive';
import type { Gate } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { FormatError, NativeFormatError, quoteText } from '../formatError';
import { assertFileSize } from '../limits';
import type { ArchiveReader, ProgressOptions, TelemetryFile } from '../logReader';
import { isPlausibleGate } from '../plausibleEvents';
import { orientGate } from '../table/loggedGate';
import { flattenName } from '../table/metadata';
import { createRowBuffer } from '../table/rowBuffer';
import { buildTelemetryFile } from '../table/telemetryFile';
import { alignHeadingDeg } from '../vbo/vboGate';
import { COORDINATE_UNITS_PER_DEG, mergeChannels, selectChannelEntries, type SampledEntry } from './rczChannels';

/** The entries are held in memory. The channels' limit holds 4 hours of GPS at 25 Hz. */
const MAX_DOCUMENT_BYTES = 2_000_000;
const MAX_CHANNEL_BYTES = 14_000_000;
const MAX_ENTRY_COUNT = 1000;
const VALUE_BYTES = 8;
const TRAP_TYPES = { startFinish: 3, split: 4 };

const sessionSchema = z.object({
  title: z.string().nullish(),
  trackName: z.string().nullish(),
  laps: z
    .array(
      z.object({ startTimestamp: z.int(), finishTimestamp: z.number().nullish(), isInvalid: z.boolean().nullish() }),
    )
    .default([]),
});
const fragmentSchema = z.object({ primaryGpsDeviceIndex: z.number().optional() });
/** Angles and lengths are in thousandths. */
const trapSchema = z.object({
  type: z.number(),
  centerLatitude: z.number(),
  centerLongitude: z.number(),
  bearing: z.number().default(0),
  width: z.number().default(24_000),
});
/** A track from RaceChrono's library is stored without its traps. */
const trackSchema = z.object({ track: z.object({ traps: z.array(trapSchema).default([]) }).optional() });

function getKeptBytes({ sizeBytes, stride = 1 }: SampledEntry): number {
  return stride === 1 ? sizeBytes : VALUE_BYTES * Math.ceil(Math.floor(sizeBytes / VALUE_BYTES) / stride);
}

/** Each chunk but the last must hold whole values. */
function createSamplingWriter(content: Uint8Array, stride = 1): FileWriter {
  let [inputBytes, keptBytes] = [0, 0];
  function writeBytes(bytes: Uint8Array): void {
    const copiedBytes = stride === 1 ? bytes.length : VALUE_BYTES;
    for (; keptBytes < content.length && keptBytes * stride < inputBytes + bytes.length; keptBytes += copiedBytes) {
      const offset = keptBytes * stride - inputBytes;
      content.set(bytes.subarray(offset, offset + copiedBytes), keptBytes);
    }
    inputBytes += bytes.length;
  }
  return { writeBytes, close: () => undefined };
}

async function extractEntries(
  file: ReadableFile,
  entries: readonly SampledEntry[],
  maxBytes: number,
  { clock, onProgress }: ProgressOptions,
): Promise<Map<string, Uint8Array>> {
  const totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (entries.reduce((sum, entry) => sum + getKeptBytes(entry), 0) > maxBytes || entries.length > MAX_ENTRY_COUNT) {
    const limit = `${MAX_ENTRY_COUNT} entries and ${maxBytes / 1e6} MB`;
    throw new FormatError(
      'tooLarge',
      `${entries.length} entries of the archive expand to ${totalBytes} bytes, more than the limit of ${limit}`,
    );
  }
  const contentByPath = new Map<string, Uint8Array>();
  let extractedBytes = 0;
  await extractZipEntries(file, entries, {
    clock,
    onBytes(byteCount) {
      extractedBytes += byteCount;
      onProgress?.(extractedBytes / Math.max(1, totalBytes));
    },
    openWriter(entry) {
      const content = new Uint8Array(getKeptBytes(entry));
      contentByPath.set(entry.path, content);
      return createSamplingWriter(content, entry.stride);
    },
  });
  return contentByPath;
}

/** An absent document is read as an empty object. */
function parseDocument<Schema extends z.ZodType>(
  contentByPath: Map<string, Uint8Array>,
  path: string,
  schema: Schema,
): z.infer<Schema> {
  const content = contentByPath.get(path);
  try {
    return schema.parse(content === undefined ? {} : JSON.parse(new TextDecoder().decode(content)));
  } catch (error) {
    const cause = error instanceof z.ZodError ? error.issues[0].path.join('.') : getErrorMessage(error);
    throw new FormatError('invalidContent', `${path} of the archive is invalid: ${quoteText(cause)}`);
  }
}

function listGates(traps: readonly z.infer<typeof trapSchema>[], type: number): Gate[] {
  return traps
    .filter((trap) => trap.type === type)
    .map(({ centerLatitude, centerLongitude, bearing, width }) => ({
      latitudeDeg: centerLatitude / COORDINATE_UNITS_PER_DEG,
      longitudeDeg: centerLongitude / COORDINATE_UNITS_PER_DEG,
      headingDeg: bearing / 1000,
      halfWidthM: width / 2000,
    }))
    .filter(isPlausibleGate);
}

async function readSession(
  file: ReadableFile,
  options: ProgressOptions,
  maxValueCount: number,
): Promise<TelemetryFile> {
  const { clock } = options;
  const entries = listZipEntries(file);
  const paths = entries.map(({ path }) => path);
  assertFileSize(entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  if (!paths.includes('session.json')) {
    throw new NativeFormatError(
      paths.includes('xl/workbook.xml') || paths.includes('content.xml')
        ? 'This is a spreadsheet. Save it as CSV, and import that file.'
        : 'This archive is not one RaceChrono session. Unpack it and import its files, or export each session from RaceChrono as RCZ.',
    );
  }
  const documentEntries = entries.filter(({ path }) => /^(session|sessionfragment|trackId)\.json$/.test(path));
  const documents = await extractEntries(file, documentEntries, MAX_DOCUMENT_BYTES, { clock });
  const { title, trackName, laps } = parseDocument(documents, 'session.json', sessionSchema);
  const traps = parseDocument(documents, 'trackId.json', trackSchema).track?.traps ?? [];
  const { primaryGpsDeviceIndex } = parseDocument(documents, 'sessionfragment.json', fragmentSchema);
  const channelEntries = selectChannelEntries(entries, primaryGpsDeviceIndex);
  const channels = await extractEntries(file, channelEntries, MAX_CHANNEL_BYTES, options);
  const rows = createRowBuffer([], maxValueCount);
  const columns = await runInSteps(mergeChannels(channels, rows), clock, options.onProgress);
  channels.clear();
  const timesMs = columns.find(({ quantity }) => quantity === 'timeMs')?.values ?? [];
  // The export of one lap lists every lap of its session.
  const isInRows = (timeMs: number): boolean =>
    timeMs >= timesMs[0] - MAX_FIX_GAP_MS && timeMs <= timesMs[timesMs.length - 1] + MAX_FIX_GAP_MS;
  const gate = listGates(traps, TRAP_TYPES.startFinish).pop();
  const telemetryFile = await buildTelemetryFile(
    {
      format: 'rcz',
      columns,
      losses: rows.losses,
      entries: new Map(
        Object.entries({ session: title, track: trackName }).filter((entry): entry is [string, string] =>
          Boolean(entry[1]),
        ),
      ),
      statedLaps: laps.flatMap(({ startTimestamp: startMs, finishTimestamp: endMs, isInvalid }) =>
        endMs && Number.isSafeInteger(endMs) && isInRows(startMs) && isInRows(endMs)
          ? { startMs, durationMs: endMs - startMs, isExcluded: isInvalid === true }
          : [],
      ),
      // A trap that counts both directions can have the opposite bearing.
      findGate:
        gate &&
        ((fixes) => ({
          ...gate,
          headingDeg: alignHeadingDeg(gate.headingDeg, (orientGate(fixes, gate) ?? gate).headingDeg),
        })),
    },
    clock.yieldToEventLoop,
  );
  return { ...telemetryFile, splitGates: listGates(traps, TRAP_TYPES.split) };
}

/** Reads RaceChrono's archive of one session: a ZIP file with JSON documents and one binary file per channel. */
export function createRczReader(maxValueCount: number): ArchiveReader {
  return {
    readArchive: (file, options) =>
      readSession(file, options, maxValueCount).catch((error: unknown) => {
        if (!(error instanceof ArchiveError)) throw error;
        throw new FormatError(error.code === 'tooLarge' ? 'tooLarge' : 'invalidContent', flattenName(error.message));
      }),
  };
}

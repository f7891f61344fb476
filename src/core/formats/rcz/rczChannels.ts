import type { Computation } from '../../runtime/computation';
import type { ZipEntry } from '../../runtime/zipArchive';
import { KILOPASCALS, MILLISECONDS, MPS, OWN_UNIT, type Quantity, type Unit } from '../table/quantities';
import { addColumn, attachValues, commitRow, type RowBuffer } from '../table/rowBuffer';
import type { RawColumn } from '../table/sampleTable';

/** `DIRECTORY/channel_TYPE_DEVICE_STREAM_CHANNEL_ENCODING`. The channels of a stream share its times, which are channel 1. */
const CHANNEL_PATH_PATTERN = /^((?:[^/]+\/)?)channel2?_((\d+)_(\d+)_\d+)_(\d+)_(\d)$/;
const GPS_DEVICE_TYPE = '1';
const FLOAT64_ENCODING = '3';
const ROWS_PER_STEP = 2000;
/** A CAN device sends up to 100 values a second per channel. Downsampling to this size keeps 14 a second for an hour. */
const MAX_VEHICLE_FILE_BYTES = 400_000;
export const COORDINATE_UNITS_PER_DEG = 6_000_000;

interface ChannelLayout {
  quantity: Quantity;
  unit: Unit;
  valueBytes: number;
  readValue: (view: DataView, offset: number) => number;
}

function defineInt32(quantity: Quantity, scale: number, valueBytes = 4, fieldOffset = 0): ChannelLayout {
  return {
    quantity,
    unit: { names: [], scale },
    valueBytes,
    readValue: (view, offset) => view.getInt32(offset + fieldOffset, true),
  };
}

function defineFloat64(quantity: Quantity, unit = OWN_UNIT): ChannelLayout[] {
  return [{ quantity, unit, valueBytes: 8, readValue: (view, offset) => view.getFloat64(offset, true) }];
}

const TIME_LAYOUT: ChannelLayout = {
  quantity: 'timeMs',
  unit: MILLISECONDS,
  valueBytes: 8,
  readValue: (view, offset) => view.getUint32(offset, true) + view.getInt32(offset + 4, true) * 2 ** 32,
};

const GPS_LAYOUTS: Partial<Record<string, ChannelLayout[]>> = {
  3: [
    defineInt32('latitudeDeg', 1 / COORDINATE_UNITS_PER_DEG, 8),
    defineInt32('longitudeDeg', 1 / COORDINATE_UNITS_PER_DEG, 8, 4),
  ],
  4: [defineInt32('speedKmh', MPS.scale / 1000)],
  5: [defineInt32('altitudeM', 0.001)],
  6: [defineInt32('headingDeg', 0.001)],
  30007: [defineInt32('accuracyM', 0.001)],
};

const THROTTLE_LAYOUTS = defineFloat64('throttlePct');
/** Read only from an archive without the throttle. */
const ACCELERATOR_LAYOUTS = defineFloat64('throttlePct');

/** From an OBD or CAN device. */
const VEHICLE_LAYOUTS: Partial<Record<string, ChannelLayout[]>> = {
  4: defineFloat64('speedObdKmh', MPS),
  1002: defineFloat64('brakePct'),
  1004: defineFloat64('gear'),
  1033: defineFloat64('brakePressureBar', KILOPASCALS),
  10024: defineFloat64('rpm'),
  10025: THROTTLE_LAYOUTS,
  10026: defineFloat64('coolantC'),
  10029: defineFloat64('intakeC'),
  10071: ACCELERATOR_LAYOUTS,
};

interface ChannelFile {
  streamName: string;
  /** Null for another type of device. */
  gpsDeviceId: number | null;
  layouts: ChannelLayout[];
}

function parseChannelPath(path: string): ChannelFile | null {
  const match = CHANNEL_PATH_PATTERN.exec(path);
  if (match === null) return null;
  const [, directory, stream, deviceType, deviceId, channelId, encoding] = match;
  const isGps = deviceType === GPS_DEVICE_TYPE;
  let layouts = channelId === '1' ? [TIME_LAYOUT] : undefined;
  if (isGps !== (encoding === FLOAT64_ENCODING)) layouts ??= (isGps ? GPS_LAYOUTS : VEHICLE_LAYOUTS)[channelId];
  return layouts ? { streamName: directory + stream, gpsDeviceId: isGps ? Number(deviceId) : null, layouts } : null;
}

/** Only every `stride`th value of 8 bytes is kept. */
export type SampledEntry = ZipEntry & { stride?: number };

/** The files of the known channels and of their times. Of several GPS receivers, only the primary one is read. */
export function selectChannelEntries(entries: readonly ZipEntry[], primaryGpsId: number | undefined): SampledEntry[] {
  const knownFiles = entries.flatMap((entry) => {
    const file = parseChannelPath(entry.path);
    return file === null ? [] : { ...file, entry };
  });
  const gpsIds = knownFiles.flatMap(({ gpsDeviceId }) => gpsDeviceId ?? []);
  const gpsId = gpsIds.find((id) => id === primaryGpsId) ?? gpsIds[0];
  const hasThrottle = knownFiles.some(({ layouts }) => layouts === THROTTLE_LAYOUTS);
  const files = knownFiles.filter(
    ({ gpsDeviceId, layouts }) => (gpsDeviceId ?? gpsId) === gpsId && !(hasThrottle && layouts === ACCELERATOR_LAYOUTS),
  );
  const strideByStream = new Map(
    files
      .filter(({ layouts }) => layouts[0] !== TIME_LAYOUT)
      .map(({ streamName, gpsDeviceId, entry }) => [
        streamName,
        gpsDeviceId === null ? Math.max(1, Math.ceil(entry.sizeBytes / MAX_VEHICLE_FILE_BYTES)) : 1,
      ]),
  );
  return files
    .filter(({ streamName }) => strideByStream.has(streamName))
    .map(({ entry, streamName }) => ({ ...entry, stride: strideByStream.get(streamName) }));
}

interface Stream {
  /** The times are first. */
  channels: (ChannelLayout & { view: DataView; columnIndex: number })[];
  nextIndex: number;
}

/** NaN after the channel's last value. */
function readValueAt({ view, valueBytes, readValue }: Stream['channels'][number], index: number): number {
  return (index + 1) * valueBytes <= view.byteLength ? readValue(view, index * valueBytes) : NaN;
}

/** Merges the streams into `rows` by time. A row has the values of one stream. */
export function* mergeChannels(contentByPath: Map<string, Uint8Array>, rows: RowBuffer): Computation<RawColumn[]> {
  const layouts: ChannelLayout[] = [];
  const streamByName = new Map<string, Stream>();
  for (const [path, bytes] of contentByPath) {
    const file = parseChannelPath(path) as ChannelFile;
    const stream = streamByName.get(file.streamName) ?? { channels: [], nextIndex: 0 };
    streamByName.set(file.streamName, stream);
    for (const layout of file.layouts) {
      if (!layouts.includes(layout)) layouts[addColumn(rows, layout.quantity)] = layout;
      const channel = { ...layout, view: new DataView(bytes.buffer), columnIndex: layouts.indexOf(layout) };
      stream.channels.splice(layout === TIME_LAYOUT ? 0 : stream.channels.length, 0, channel);
    }
  }
  const streams = [...streamByName.values()].filter(({ channels }) => channels[0].quantity === 'timeMs');
  for (let rowCount = 1; ; rowCount++) {
    let earliestStream: Stream | undefined;
    let earliestMs = Infinity;
    for (const stream of streams) {
      const timeMs = readValueAt(stream.channels[0], stream.nextIndex);
      if (!(timeMs < earliestMs)) continue;
      earliestStream = stream;
      earliestMs = timeMs;
    }
    if (earliestStream === undefined) return attachValues(rows, layouts);
    rows.row.fill(NaN);
    for (const channel of earliestStream.channels)
      rows.row[channel.columnIndex] = readValueAt(channel, earliestStream.nextIndex);
    earliestStream.nextIndex++;
    commitRow(rows);
    if (rowCount % ROWS_PER_STEP === 0) yield 1;
  }
}

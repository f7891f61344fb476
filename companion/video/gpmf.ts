import { setImmediate } from 'node:timers/promises';

import goProTelemetry from 'gopro-telemetry';

import type { TelemetryFile } from '../../src/core/formats/logReader';
import { METERS, MILLISECONDS, MPS, OWN_UNIT } from '../../src/core/formats/table/quantities';
import { buildTelemetryFile } from '../../src/core/formats/table/telemetryFile';
import { findQuantile } from '../../src/core/runtime/statistics';
import type { TimeRange } from './timeRange';

/** A dilution of precision of 10. Until the receiver has converged, positions can be kilometers off. */
const MAX_PRECISION = 1000;
/** An entry's key, type, item size and item count. */
const HEADER_LENGTH = 8;

/** About a second of a GoPro's telemetry, in footage time. */
export interface GpmfPacket extends TimeRange {
  data: Buffer;
}

/** `value` is latitude, longitude, altitude and speed. Cameras from the HERO11 add their precision and fix type to it. */
interface GpsSample {
  cts: number;
  date: Date;
  value: number[];
  fix?: number;
  precision?: number;
  'altitude system'?: string;
}

function hasFix({ date, value, fix = value[8], precision = 100 * value[7] }: GpsSample): boolean {
  return fix >= 2 && precision <= MAX_PRECISION && date.getTime() > 0;
}

/** True when the lengths of the nested entries add up to `data`. The library prints stack traces when they do not. */
function isWellFormed(data: Buffer): boolean {
  let offset = 0;
  while (offset + HEADER_LENGTH <= data.length && data.readUInt32BE(offset) !== 0) {
    const isContainer = data[offset + 4] === 0;
    const startOffset = offset + HEADER_LENGTH;
    offset = startOffset + 4 * Math.ceil((data[offset + 5] * data.readUInt16BE(offset + 6)) / 4);
    if (!isContainer) continue;
    if (!isWellFormed(data.subarray(startOffset, offset))) return false;
    // Some cameras pad a container with zeros.
    while (offset + 4 <= data.length && data.readUInt32BE(offset) === 0) offset += 4;
  }
  return offset === data.length;
}

/** The library times packets by their order, so in a whole track, a damaged packet would shift all later ones. */
async function parsePacket({ data, startMs, durationMs }: GpmfPacket): Promise<GpsSample[]> {
  if (!isWellFormed(data)) return [];
  const timing = {
    samples: [{ cts: 0, duration: durationMs }],
    start: new Date(0),
    videoDuration: 0,
    frameDuration: 0,
  };
  const devices = await goProTelemetry(
    { rawData: data, timing },
    { stream: ['GPS'], repeatSticky: true, ellipsoid: true },
  );
  const { GPS9, GPS5 } = devices[1]?.streams ?? {};
  return ((GPS9 ?? GPS5)?.samples ?? [])
    .map((sample) => ({ ...sample, cts: startMs + sample.cts, value: sample.value.map(Number) }))
    .filter(hasFix);
}

/** The GPS log of the undamaged packets. Null when they have no fix. */
export async function parseGpmfPackets(packets: readonly GpmfPacket[]): Promise<TelemetryFile | null> {
  const samples = (await Promise.all(packets.map((packet) => parsePacket(packet).catch(() => [])))).flat();
  if (samples.length === 0) return null;
  const startEpochsMs = samples.map(({ date, cts }) => Math.round(date.getTime() - cts));
  const startEpochMs = findQuantile(startEpochsMs, 0.5);
  // The first row has only a time, so that the log starts with the footage and not with the first fix.
  const buildColumn = (getValue: (sample: GpsSample) => number, firstValue = NaN): Float64Array =>
    new Float64Array([firstValue].concat(samples.map(getValue)));
  const columns = [
    { quantity: 'timeMs', unit: MILLISECONDS, values: buildColumn(({ cts }) => startEpochMs + cts, startEpochMs) },
    { quantity: 'latitudeDeg', unit: OWN_UNIT, values: buildColumn(({ value }) => value[0]) },
    { quantity: 'longitudeDeg', unit: OWN_UNIT, values: buildColumn(({ value }) => value[1]) },
    // Older cameras give the height above the ellipsoid, which is up to 100 m from the altitude.
    {
      quantity: 'altitudeM',
      unit: METERS,
      values: buildColumn((sample) => (sample['altitude system'] ? sample.value[2] : NaN)),
    },
    { quantity: 'speedKmh', unit: MPS, values: buildColumn(({ value }) => value[3]) },
  ] as const;
  const file = await buildTelemetryFile({ format: 'csv', columns, entries: new Map() }, setImmediate);
  return { ...file, log: { ...file.log, format: 'gpmf' } };
}

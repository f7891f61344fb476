import { setImmediate } from 'node:timers/promises';

import goProTelemetry from 'gopro-telemetry';

import type { TelemetryFile } from '../../src/core/formats/logReader';
import { METERS, MILLISECONDS, MPS, OWN_UNIT } from '../../src/core/formats/table/quantities';
import { buildTelemetryFile } from '../../src/core/formats/table/telemetryFile';
import { findQuantile } from '../../src/core/runtime/statistics';
import { nameFileInErrors } from '../commandLine';
import { readFfmpegOutput } from './ffmpeg';
import { openWithChapters, type Chapter, type Footage } from './footage';
import { buildFileArgs, listPackets } from './probe';

/** A dilution of precision of 10. Until the receiver has converged, positions can be kilometers off. */
const MAX_PRECISION = 1000;

/** `value` is latitude, longitude, altitude and speed. Cameras from the HERO11 add their precision and fix type to it. */
interface GpsSample {
  cts: number;
  date: Date;
  value: number[];
  fix?: number;
  precision?: number;
  'altitude system'?: string;
}

function hasFix({ value, fix = value[8], precision = 100 * value[7] }: GpsSample): boolean {
  return fix >= 2 && precision <= MAX_PRECISION;
}

async function readChapterSamples({ filePath, gpmfStreamIndex, startMs }: Chapter): Promise<GpsSample[]> {
  if (gpmfStreamIndex === null) return [];
  const inputArgs = buildFileArgs(filePath);
  const [rawData, packets] = await Promise.all([
    readFfmpegOutput([...inputArgs, '-map', `0:${gpmfStreamIndex}`, '-c', 'copy', '-f', 'data', '-']),
    listPackets(inputArgs, gpmfStreamIndex),
  ]);
  const samples = packets.map((packet) => ({ cts: packet.startMs, duration: packet.durationMs }));
  const devices = await goProTelemetry(
    { rawData, timing: { samples, start: new Date(0), videoDuration: 0, frameDuration: 0 } },
    { stream: ['GPS'], repeatSticky: true, ellipsoid: true },
  );
  const { GPS9, GPS5 } = devices[1]?.streams ?? {};
  return ((GPS9 ?? GPS5)?.samples ?? []).map((sample) => ({ ...sample, cts: startMs + sample.cts })).filter(hasFix);
}

/** The camera's own GPS, in footage time. Null when the footage has no GPMF track, or no fix in it. */
export async function readGoProGps({ chapters }: Footage): Promise<TelemetryFile | null> {
  const samples = (await Promise.all(chapters.map(readChapterSamples))).flat();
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

/** Reads a GoPro's video, with its other chapters, as a session. */
export async function readGoProSession(filePath: string): Promise<TelemetryFile> {
  const footage = await openWithChapters(filePath);
  const file = await nameFileInErrors(filePath, () => readGoProGps(footage));
  if (file === null)
    throw new Error(`${filePath}: this video has no GPS fix; only a GoPro's original with GPS on is a session`);
  return file;
}

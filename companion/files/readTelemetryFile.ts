import { setImmediate } from 'node:timers/promises';

import { MAX_VALUE_COUNT } from '../../src/core/formats/limits';
import type { ArchiveReader, InputFormat, LogReader, TelemetryFile } from '../../src/core/formats/logReader';
import { describeMissingPart } from '../../src/core/formats/missingParts';
import { readTelemetry } from '../../src/core/formats/readTelemetry';
import { createSrtFileReader } from '../../src/core/formats/srt/srtFileReader';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { nameFileInErrors } from '../commandLine';
import { VIDEO_NAME_PATTERN } from './fileNames';
import { createReadableFile } from './nodeFileReader';

export const NODE_CLOCK = { yieldToEventLoop: (): Promise<void> => setImmediate() };

/** An SRT file does not wait for the CSV, XML and NMEA libraries to load. */
async function loadLogReader(format: InputFormat, maxValueCount: number): Promise<LogReader | ArchiveReader> {
  if (format === 'srt') return createSrtFileReader(maxValueCount);
  return (await import('../../src/core/formats/logReaders')).createLogReader(format, maxValueCount);
}

/** Reads any supported format, and prints what it lacks on stderr. An error's message names the file and the cause. */
async function readNamedTelemetryFile(filePath: string, maxValueCount = MAX_VALUE_COUNT): Promise<TelemetryFile> {
  if (VIDEO_NAME_PATTERN.test(filePath)) return (await import('../video/goProGps')).readGoProSession(filePath);
  const file = await nameFileInErrors(filePath, () =>
    readTelemetry(createReadableFile(filePath), {
      clock: NODE_CLOCK,
      createLogReader: (format) => loadLogReader(format, maxValueCount),
    }),
  );
  for (const part of file.missingParts) console.error(`${filePath}: ${describeMissingPart(part)}`);
  return file;
}

export async function readTelemetryFile(filePath: string): Promise<TelemetryLog> {
  return (await readNamedTelemetryFile(filePath)).log;
}

/** Also classifies another logger's laps as an import does, so that its out lap is not `timed`. */
export async function readClassifiedFile(filePath: string, maxValueCount?: number): Promise<TelemetryFile> {
  const file = await readNamedTelemetryFile(filePath, maxValueCount);
  const { log } = file;
  if (file.hasLapKinds || log.laps.length === 0) return file;
  const { adoptLoggerLaps } = await import('../../src/core/timing/tracks/loggerLaps');
  return { ...file, log: { ...log, laps: [...(adoptLoggerLaps(log) ?? log).laps] } };
}

import { setImmediate } from 'node:timers/promises';

import type { InputFormat, LogReader, TelemetryFile } from '../../src/core/formats/logReader';
import { readTelemetry } from '../../src/core/formats/readTelemetry';
import { createSrtFileReader } from '../../src/core/formats/srt/srtFileReader';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { nameFileInErrors } from '../commandLine';
import { VIDEO_NAME_PATTERN } from './fileNames';
import { openTelemetrySource } from './nodeFileReader';

export const NODE_CLOCK = { yieldToEventLoop: (): Promise<void> => setImmediate() };

/** An SRT file does not wait for the CSV, XML and NMEA libraries to load. */
async function loadLogReader(format: InputFormat): Promise<LogReader> {
  if (format === 'srt') return createSrtFileReader();
  return (await import('../../src/core/formats/logReaders')).createLogReader(format);
}

/** Reads any supported format, gzipped when the name ends in `.gz`. An error's message names the file and the cause. */
async function readNamedTelemetryFile(filePath: string): Promise<TelemetryFile> {
  if (VIDEO_NAME_PATTERN.test(filePath)) return (await import('../video/goProGps')).readGoProSession(filePath);
  return nameFileInErrors(filePath, () =>
    readTelemetry(openTelemetrySource(filePath), { clock: NODE_CLOCK, createLogReader: loadLogReader }),
  );
}

export async function readTelemetryFile(filePath: string): Promise<TelemetryLog> {
  return (await readNamedTelemetryFile(filePath)).log;
}

/** Also classifies another logger's laps as an import does, so that its out lap is not `timed`. */
export async function readClassifiedFile(filePath: string): Promise<TelemetryFile> {
  const file = await readNamedTelemetryFile(filePath);
  const { log } = file;
  if (file.hasLapKinds || log.laps.length === 0) return file;
  const { adoptLoggerLaps } = await import('../../src/core/timing/tracks/loggerLaps');
  return { ...file, log: { ...log, laps: [...(adoptLoggerLaps(log) ?? log).laps] } };
}

import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { timeLogLaps } from '../../src/core/timing/gates/timeLaps';
import { readClassifiedFile } from '../files/readTelemetryFile';

/** Reads a telemetry file. One that records no complete lap is timed from its positions. */
export async function readTimedLog(filePath: string): Promise<TelemetryLog> {
  const { log } = await readClassifiedFile(filePath);
  if (log.laps.length > 0) return log;
  const laps = timeLogLaps(log)?.laps ?? [];
  return laps.length === 0 ? log : { ...log, laps: [...laps], runningLaps: [] };
}

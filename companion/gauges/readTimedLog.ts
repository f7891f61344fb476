import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { adoptLoggerLaps } from '../../src/core/timing/circuits/loggerLaps';
import { timeLogLaps } from '../../src/core/timing/gates/timeLaps';
import { readTelemetryFile } from '../files/readTelemetryFile';

/** Another logger's laps are classified as on import. A file without a complete lap is timed from its positions. */
export async function readTimedLog(filePath: string): Promise<TelemetryLog> {
  const log = await readTelemetryFile(filePath);
  if (log.laps.length > 0)
    return log.format === 'srt' ? log : { ...log, laps: [...(adoptLoggerLaps(log) ?? log).laps] };
  const laps = timeLogLaps(log)?.laps ?? [];
  return laps.length === 0 ? log : { ...log, laps: [...laps], runningLaps: [] };
}

import { createChannelInterpolator } from '../../telemetry/logInterpolation';
import { hasAnyValue, listChannelNames, type TelemetryLog } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import { assertRowCount } from '../limits';
import type { LogReader, YieldToEventLoop } from '../logReader';
import { deriveMotion, projectPath } from '../table/path';
import { createSrtReader } from './srtReader';

/** Most DJI cameras write positions without a speed. */
async function addDerivedMotion(log: TelemetryLog, yieldToEventLoop: YieldToEventLoop): Promise<TelemetryLog> {
  if (log.channels.speedKmh !== undefined) return log;
  const path = await projectPath(log.fixes, yieldToEventLoop);
  const fixes = { ...log.fixes, ...(await deriveMotion(path, yieldToEventLoop)) };
  const interpolateSpeed = createChannelInterpolator({ ...log, fixes }, 'speedKmh');
  const speedKmh = log.timeMs.map((timeMs) => interpolateSpeed(timeMs) ?? NaN);
  return hasAnyValue(speedKmh) ? { ...log, fixes, channels: { speedKmh, ...log.channels } } : log;
}

/** For an external file, which can be too large, or ordinary subtitles. */
export function createSrtFileReader(maxValueCount: number): LogReader {
  const { pushChunk, getBlockCount, finishLog, listMissingParts } = createSrtReader(maxValueCount);
  return {
    pushChunk(chunk) {
      pushChunk(chunk);
      assertRowCount(getBlockCount());
    },
    async finishFile(yieldToEventLoop) {
      const log = finishLog();
      const contentCount = listChannelNames(log).length + log.laps.length + log.flashTimesMs.length;
      if (log.timeMs.length === 0 || (log.startEpochMs === null && contentCount === 0)) {
        throw new FormatError('unknownFormat', 'the SRT file has no telemetry blocks');
      }
      return {
        log: await addDerivedMotion(log, yieldToEventLoop),
        missingParts: listMissingParts(),
        name: null,
        isStartLocal: log.utcOffsetMin === null,
        hasLapKinds: true,
      };
    },
  };
}

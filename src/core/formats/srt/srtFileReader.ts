import { listChannelNames } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import { assertRowCount } from '../limits';
import type { LogReader } from '../logReader';
import { createSrtReader } from './srtReader';

/** For a file from elsewhere, which can be too large, or ordinary subtitles. */
export function createSrtFileReader(): LogReader {
  const { pushChunk, getBlockCount, finishLog } = createSrtReader();
  return {
    pushChunk(chunk) {
      pushChunk(chunk);
      assertRowCount(getBlockCount());
    },
    finishFile() {
      const log = finishLog();
      const contentCount = listChannelNames(log).length + log.laps.length + log.flashTimesMs.length;
      if (log.timeMs.length === 0 || (log.startEpochMs === null && contentCount === 0)) {
        throw new FormatError('unknownFormat', 'the SRT file has no telemetry blocks');
      }
      return { log, name: null, isStartLocal: log.utcOffsetMin === null, hasLapKinds: true };
    },
  };
}

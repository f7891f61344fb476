import { setImmediate } from 'node:timers/promises';

import { FormatError } from '../../src/core/formats/formatError';
import { createSrtReader } from '../../src/core/formats/srt/srtReader';
import { readChunks } from '../../src/core/runtime/fileStore';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { nameFileInErrors } from '../commandLine';
import { openFileReader } from './nodeFileReader';

/** An error's message names the file and the cause. */
export function readTelemetryFile(filePath: string): Promise<TelemetryLog> {
  return nameFileInErrors(filePath, async () => {
    const srtReader = createSrtReader();
    await readChunks(openFileReader(filePath), { yieldToEventLoop: () => setImmediate() }, srtReader.pushChunk);
    const log = srtReader.finishLog();
    if (log.timeMs.length === 0) throw new FormatError('unknownFormat', 'no telemetry blocks were found');
    return log;
  });
}

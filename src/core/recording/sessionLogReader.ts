import { createSrtReader } from '../formats/srt/srtReader';
import type { Clock } from '../runtime/clock';
import { readChunks, type FileStore } from '../runtime/fileStore';
import type { TelemetryLog } from '../telemetry/telemetryLog';

/** `onProgress` receives a fraction from 0 to 1. */
export type ReadSessionLog = (filePath: string, onProgress?: (fraction: number) => void) => Promise<TelemetryLog>;

export function createSessionLogReader({ fileStore, clock }: { fileStore: FileStore; clock: Clock }): ReadSessionLog {
  return async (filePath, onProgress) => {
    const fileSizeBytes = fileStore.getFileSize(filePath) ?? 0;
    const srtReader = createSrtReader();
    await readChunks(fileStore.openReader(filePath), clock, (chunk, offsetBytes) => {
      onProgress?.(offsetBytes / fileSizeBytes);
      srtReader.pushChunk(chunk);
    });
    return srtReader.finishLog();
  };
}

import type { SessionDocument } from '../recording/sessionDocument';
import { assertSpaceForFile } from '../recording/freeSpace';
import {
  FIX_LOG_FILE_NAME,
  getSessionCacheDirectory,
  getSessionDirectory,
  getSessionFilePath,
} from '../recording/sessionFiles';
import type { Clock } from '../runtime/clock';
import { runInSteps, scaleProgress, type ReportProgress } from '../runtime/computation';
import { replaceFile, type FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';
import { estimateLog } from '../trajectory/estimateLog';
import type { Vehicles } from '../vehicles/vehicles';
import { encodeColumnFile, readColumnFile, writeColumnFile } from './columnFile';
import { readMeasurements, type Measurements } from './measurements';

/** Increment it when a reader, the estimator or lap timing changes its result. Every session is then derived again. */
export const DERIVATION_VERSION = 2;

/** The open session, and the one that it is compared with. */
const MEMORY_ENTRY_COUNT = 2;

export type Estimate = Measurements<EstimatedLog>;
/** `parsedLog` replaces reading the measurements, for a caller that has just read them. */
export type LoadEstimate = (
  document: SessionDocument,
  onProgress?: ReportProgress,
  parsedLog?: TelemetryLog,
) => Promise<Estimate>;

interface CacheEntry extends Estimate {
  key: string;
}

interface EstimateCacheDependencies {
  clock: Clock;
  fileStore: FileStore;
  vehicles: Pick<Vehicles, 'store' | 'updateVehicle'>;
  logger: Logger;
}

/** Returns a function that takes a session's estimate from memory, else from the cache, else from its measurements. */
export function createEstimateLoader({ clock, fileStore, vehicles, logger }: EstimateCacheDependencies): LoadEstimate {
  let recentEntries: CacheEntry[] = [];

  async function readCacheFile(cachePath: string, key: string): Promise<CacheEntry | null> {
    try {
      const sizeBytes = fileStore.getFileSize(cachePath);
      if (sizeBytes === null) return null;
      const entry = (await runInSteps(readColumnFile(fileStore.openReader(cachePath), sizeBytes), clock)) as CacheEntry;
      return entry.key === key ? entry : null;
    } catch (error) {
      logger.warn(`Reading ${cachePath} failed`, error);
      return null;
    }
  }

  async function writeCacheFile(cachePath: string, entry: CacheEntry): Promise<void> {
    try {
      const parts = encodeColumnFile(entry);
      assertSpaceForFile(
        fileStore,
        parts.reduce((sum, { length }) => sum + length, 0),
      );
      await replaceFile(fileStore, cachePath, (writer) => runInSteps(writeColumnFile(writer, parts), clock));
    } catch (error) {
      logger.warn(`Writing ${cachePath} failed`, error);
    }
  }

  return async ({ id, fileName, startedAt, utcOffsetMin, vehicleId }, onProgress, parsedLog) => {
    const sizesBytes = [fileName, FIX_LOG_FILE_NAME].map((name) => fileStore.getFileSize(getSessionFilePath(id, name)));
    const key = [DERIVATION_VERSION, id, startedAt, utcOffsetMin, ...sizesBytes].join();
    const cachePath = `${getSessionCacheDirectory(id)}/estimate.bin`;
    let entry = recentEntries.find((recentEntry) => recentEntry.key === key) ?? (await readCacheFile(cachePath, key));
    if (entry === null) {
      const readOptions = { clock, fileStore, onProgress: scaleProgress(onProgress, 0, 0.4) };
      const { log, isDamaged } = parsedLog
        ? { log: parsedLog, isDamaged: false }
        : await readMeasurements(getSessionDirectory(id), fileName, readOptions);
      const vehicle = vehicles.store.getState().vehicles.find((candidate) => candidate.id === vehicleId);
      const estimation = estimateLog(
        { ...log, startEpochMs: Date.parse(startedAt), utcOffsetMin },
        vehicle?.gearRatios,
      );
      entry = { key, isDamaged, log: await runInSteps(estimation, clock, scaleProgress(onProgress, 0.4, 1)) };
      const { gearRatios = [] } = entry.log;
      if (vehicle !== undefined && gearRatios.length > 0 && gearRatios.join() !== vehicle.gearRatios.join())
        runIsolated(logger, `Storing the gear ratios of vehicle ${vehicle.id}`, () =>
          vehicles.updateVehicle(vehicle.id, { gearRatios }),
        );
      // A restore can repair the measurements without changing their size.
      if (isDamaged) return entry;
      await writeCacheFile(cachePath, entry);
    }
    recentEntries = [...new Set([entry, ...recentEntries])].slice(0, MEMORY_ENTRY_COUNT);
    return entry;
  };
}

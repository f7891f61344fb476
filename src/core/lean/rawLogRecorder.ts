import { z } from 'zod';

import type { FixFeed } from '../gnss/fixFeed';
import { assertFreeSpace } from '../recording/freeSpace';
import type { ActiveRecording } from '../recording/recorder';
import type { Clock } from '../runtime/clock';
import { writeText, type FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../runtime/subscription';
import type { MotionSample } from '../telemetry/motion';
import type { Sample, Sampler } from '../telemetry/sampler';
import { selectActiveLeanZero, type Vehicles } from '../vehicles/vehicles';
import { getRawLogPath } from './rawLogFiles';
import { createRideCsvEncoder, MAX_ROW_DELAY_MS, RIDE_CSV_HEADER } from './rideCsvEncoder';

/** The raw log ends here, which leaves space for a whole day of recording and for its shared copy. */
const MIN_FREE_BYTES_FOR_RAW_LOG = 250_000_000;
const FLUSH_INTERVAL_MS = 1000;
const FREE_SPACE_CHECK_INTERVAL_MS = 10_000;

export const rawLogSettingsSchema = z.object({ isEnabled: z.boolean().default(false) });
export type RawLogSettings = z.infer<typeof rawLogSettingsSchema>;

interface RawLogDependencies {
  clock: Clock;
  fileStore: FileStore;
  onMotion: Subscribe<MotionSample>;
  fixFeed: FixFeed;
  sampler: Sampler;
  vehicles: Vehicles;
  logger: Logger;
}

/** Writes the ride CSV beside a recording. Low storage or a write error ends the log, and keeps what it has. */
export function startRawLog(dependencies: RawLogDependencies, { session, originMs }: ActiveRecording): Unsubscribe {
  const { clock, fileStore, onMotion, fixFeed, sampler, vehicles, logger } = dependencies;
  assertFreeSpace(fileStore, MIN_FREE_BYTES_FOR_RAW_LOG);
  const getCurrentPath = (): string => getRawLogPath(session.id, selectActiveLeanZero(vehicles.store.getState()));
  const filePath = getCurrentPath();
  const writer = fileStore.openWriter(filePath);
  const encoder = createRideCsvEncoder(originMs);
  let unwrittenHeader = RIDE_CSV_HEADER;
  let isOpen = true;
  const unsubscribe = combineSubscriptions(
    onMotion((sample) => encoder.pushMotion(sample, clock.getMonotonicMs())),
    fixFeed.onFix(encoder.pushFix),
    sampler.onSample(handleTick),
  );

  function flushRows(untilMs: number): void {
    writeText(writer, unwrittenHeader + encoder.takeText(untilMs));
    unwrittenHeader = '';
  }

  function closeLog(): void {
    isOpen = false;
    unsubscribe();
    writer.close();
    // The rider may have set the zero after REC.
    if (getCurrentPath() !== filePath) fileStore.renameFile(filePath, getCurrentPath());
  }

  function handleTick(sample: Sample): void {
    const elapsedMs = sample.timeMs - originMs;
    encoder.pushEngineValues(sample);
    if (!isOpen || elapsedMs % FLUSH_INTERVAL_MS !== 0) return;
    try {
      if (elapsedMs % FREE_SPACE_CHECK_INTERVAL_MS === 0) assertFreeSpace(fileStore, MIN_FREE_BYTES_FOR_RAW_LOG);
      flushRows(sample.timeMs - MAX_ROW_DELAY_MS);
    } catch (error) {
      logger.warn(`The raw log of session ${session.id} ended at elapsedMs=${elapsedMs}`, error);
      runIsolated(logger, `Closing the raw log of session ${session.id}`, closeLog);
    }
  }

  return () => {
    if (!isOpen) return;
    try {
      flushRows(Infinity);
    } finally {
      closeLog();
    }
  };
}

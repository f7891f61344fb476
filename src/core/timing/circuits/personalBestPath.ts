import { getRecordingPath } from '../../recording/sessionFiles';
import type { ReadSessionLog } from '../../recording/sessionLogReader';
import type { Logger } from '../../runtime/logger';
import { buildLapPath, type LapPath } from '../paths/lapPath';
import type { CircuitRepository } from './circuit';

interface PersonalBestDependencies {
  circuits: CircuitRepository;
  readSessionLog: ReadSessionLog;
  logger: Logger;
}

/** Resolves to null when there is no personal best, or it cannot be read. */
export async function loadPersonalBestPath(
  { circuits, readSessionLog, logger }: PersonalBestDependencies,
  circuitId: string,
  vehicleId: string | null,
): Promise<LapPath | null> {
  try {
    const lap = circuits.findPersonalBest(circuitId, vehicleId);
    return lap && buildLapPath((await readSessionLog(getRecordingPath(lap.sessionId))).fixes, lap);
  } catch (error) {
    logger.error(`Loading the personal best of ${circuitId} failed`, error);
    return null;
  }
}

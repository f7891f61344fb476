import { getRecordingPath } from '../../recording/sessionFiles';
import type { ReadSessionLog } from '../../recording/sessionLogReader';
import type { Logger } from '../../runtime/logger';
import { buildLapPath, type LapPath } from '../paths/lapPath';
import type { TrackRepository } from './track';

interface PersonalBestDependencies {
  tracks: TrackRepository;
  readSessionLog: ReadSessionLog;
  logger: Logger;
}

/** Resolves to null when there is no personal best, or it cannot be read. */
export async function loadPersonalBestPath(
  { tracks, readSessionLog, logger }: PersonalBestDependencies,
  trackId: string,
  vehicleId: string | null,
): Promise<LapPath | null> {
  try {
    const lap = tracks.findPersonalBest(trackId, vehicleId);
    return lap && buildLapPath((await readSessionLog(getRecordingPath(lap.sessionId))).fixes, lap);
  } catch (error) {
    logger.error(`Loading the personal best of ${trackId} failed`, error);
    return null;
  }
}

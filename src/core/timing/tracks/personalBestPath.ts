import type { SessionRepository } from '../../recording/session';
import type { Logger } from '../../runtime/logger';
import type { EstimatedLog } from '../../telemetry/trajectory';
import { buildLapPath, type LapPath } from '../paths/lapPath';

interface PersonalBestDependencies {
  sessions: SessionRepository;
  loadSession: (sessionId: string) => Promise<{ log: EstimatedLog }>;
  logger: Logger;
}

/** Resolves to null when there is no personal best, or it cannot be read. */
export async function loadPersonalBestPath(
  { sessions, loadSession, logger }: PersonalBestDependencies,
  trackId: string,
  vehicleId: string | null,
): Promise<LapPath | null> {
  try {
    const lap = sessions.findPersonalBest(trackId, vehicleId);
    return lap && buildLapPath((await loadSession(lap.sessionId)).log.trajectory, lap);
  } catch (error) {
    logger.error(`Loading the personal best of ${trackId} failed`, error);
    return null;
  }
}

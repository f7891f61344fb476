import type { PersonalBest, SessionRepository } from '../../recording/session';
import type { Clock } from '../../runtime/clock';
import type { Logger } from '../../runtime/logger';
import { getLapEndMs, isWholeLap, type Lap } from '../../telemetry/lap';
import type { EstimatedLog } from '../../telemetry/trajectory';
import type { SessionLaps } from '../deriveLaps';
import { buildLapPath, type LapPath } from '../paths/lapPath';
import type { LoadReferencePaths } from './liveDelta';

const DAY_MS = 86_400_000;

interface ReferencePathDependencies {
  clock: Clock;
  sessions: SessionRepository;
  loadSession: (sessionId: string) => Promise<{ log: EstimatedLog; timing: SessionLaps }>;
  getVehicleId: () => string;
  logger: Logger;
}

export function createReferencePathLoader(dependencies: ReferencePathDependencies): LoadReferencePaths {
  const { clock, sessions, loadSession, getVehicleId, logger } = dependencies;

  /** Takes the GPS lap at `timeMs`, because a pressed lap or another logger's does not start at this gate. */
  async function loadPath(findLap: () => { sessionId: string; timeMs: number } | null): Promise<LapPath | null> {
    try {
      const target = findLap();
      if (target === null) return null;
      const { log, timing } = await loadSession(target.sessionId);
      const containsTarget = (lap: Lap): boolean => lap.startMs <= target.timeMs && target.timeMs < getLapEndMs(lap);
      const lap = timing.lapsByMethod.gps?.filter(isWholeLap).find(containsTarget) ?? timing.laps.find(containsTarget);
      return lap === undefined ? null : buildLapPath(log.trajectory, lap);
    } catch (error) {
      logger.error('Loading a reference lap failed', error);
      return null;
    }
  }

  function loadBestPath(findBest: () => PersonalBest | null): Promise<LapPath | null> {
    return loadPath(() => {
      const lap = findBest();
      return lap && { sessionId: lap.sessionId, timeMs: lap.startMs + lap.durationMs / 2 };
    });
  }

  return async (trackId, selectedLap) => {
    const nowMs = clock.getEpochMs();
    const midnight = new Date(nowMs - ((nowMs + clock.getUtcOffsetMin() * 60_000) % DAY_MS)).toISOString();
    return {
      today: await loadBestPath(() => sessions.findPersonalBest(trackId, getVehicleId(), midnight)),
      allTime: await loadBestPath(() => sessions.findPersonalBest(trackId, getVehicleId())),
      selected: await loadPath(() =>
        selectedLap !== null && sessions.findSession(selectedLap.sessionId)?.trackId === trackId ? selectedLap : null,
      ),
    };
  };
}

import type { Session } from '../recording/session';
import type { Clock } from '../runtime/clock';
import { runIsolated, type Logger } from '../runtime/logger';
import type { Lap } from '../telemetry/lap';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import { buildSavedCorner, type CornerRepository } from './savedCorners';
import { analyzeSession, type SessionAnalysis } from './sessionAnalysis';

/** The mean line of fewer laps is too noisy to fix a track's corners. */
const MIN_SAVED_LAP_COUNT = 3;

export type AnalyzeStoredSession = (
  input: Pick<Session, 'trackId'> & { log: TelemetryLog; laps: readonly Lap[] },
  onProgress?: (fraction: number) => void,
) => Promise<SessionAnalysis | null>;

interface SessionAnalyzerDependencies {
  clock: Clock;
  cornerRepository: CornerRepository;
  logger: Logger;
}

/** The first analysis of a track fixes its corners, so that a turn has the same number in every session. */
export function createSessionAnalyzer({
  clock,
  cornerRepository,
  logger,
}: SessionAnalyzerDependencies): AnalyzeStoredSession {
  return async ({ trackId, log, laps }, onProgress) => {
    const savedCorners = trackId === null ? null : cornerRepository.findCorners(trackId);
    const analysis = await analyzeSession(log, laps, { clock, savedCorners, onProgress });
    if (analysis === null || trackId === null || savedCorners !== null) return analysis;
    if (analysis.laps.filter(({ lap }) => lap.kind === 'timed').length >= MIN_SAVED_LAP_COUNT) {
      const corners = analysis.layout.corners.map((corner) => buildSavedCorner(analysis.layout, corner));
      runIsolated(logger, `Saving the corners of ${trackId}`, () => cornerRepository.insertCorners(trackId, corners));
    }
    return analysis;
  };
}

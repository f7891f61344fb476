import type { Session } from '../recording/session';
import type { Clock } from '../runtime/clock';
import { runIsolated, type Logger } from '../runtime/logger';
import type { Lap } from '../telemetry/lap';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { TrackRepository } from '../timing/tracks/track';
import { buildSavedCorner } from './savedCorners';
import { analyzeSession, type SessionAnalysis } from './sessionAnalysis';

/** The mean line of fewer laps is too noisy to fix a track's corners. */
const MIN_SAVED_LAP_COUNT = 3;

export type AnalyzeStoredSession = (
  input: Pick<Session, 'trackId'> & { log: TelemetryLog; laps: readonly Lap[] },
  onProgress?: (fraction: number) => void,
) => Promise<SessionAnalysis | null>;

interface SessionAnalyzerDependencies {
  clock: Clock;
  tracks: TrackRepository;
  logger: Logger;
}

/** The first analysis of a track fixes its corners, so that a turn has the same number in every session. */
export function createSessionAnalyzer({ clock, tracks, logger }: SessionAnalyzerDependencies): AnalyzeStoredSession {
  return async ({ trackId, log, laps }, onProgress) => {
    const savedCorners = tracks.findTrack(trackId)?.turns ?? null;
    const analysis = await analyzeSession(log, laps, { clock, savedCorners, onProgress });
    if (analysis === null || trackId === null || savedCorners !== null) return analysis;
    if (analysis.laps.filter(({ lap }) => lap.kind === 'timed').length >= MIN_SAVED_LAP_COUNT) {
      const corners = analysis.layout.corners.map((corner) => buildSavedCorner(analysis.layout, corner));
      runIsolated(logger, `Saving the corners of ${trackId}`, () =>
        tracks.updateTrack(trackId, { turns: corners.map((corner) => ({ ...corner, number: null, name: '' })) }),
      );
    }
    return analysis;
  };
}

import type { Clock } from '../runtime/clock';
import { runInSteps, scaleProgress, type ReportProgress } from '../runtime/computation';
import type { IndexSession, LoadedSession } from '../sessions/sessionIndexer';
import type { AnalyzedLap } from './findings';
import { analyzeLaps, analyzeSession, type SessionAnalysis } from './sessionAnalysis';
import type { SegmentedGrid } from './trackGrid';

export interface SessionAnalyzer {
  /** Null for a session without a lap of a track. Session detail and Analysis share one result. */
  analyzeLoadedSession: (
    loaded: Pick<LoadedSession, 'log' | 'track' | 'timing'>,
    onProgress?: ReportProgress,
  ) => Promise<SessionAnalysis | null>;
  /** Measures lap `lapIndex` of each stored session on `grid`. Null selects every `timed` lap. */
  loadLaps: (
    grid: SegmentedGrid,
    sessionIds: readonly string[],
    lapIndex: number | null,
    onProgress?: ReportProgress,
  ) => Promise<AnalyzedLap[]>;
}

export function createSessionAnalyzer({
  clock,
  loadSession,
}: {
  clock: Clock;
  loadSession: IndexSession;
}): SessionAnalyzer {
  // A loaded session has a new `timing` after each change to its laps or its track.
  const analyses = new WeakMap<LoadedSession['timing'], SessionAnalysis | null>();
  return {
    async analyzeLoadedSession({ log, track, timing }, onProgress) {
      if (!analyses.has(timing))
        analyses.set(timing, track && (await runInSteps(analyzeSession(log, track, timing.laps), clock, onProgress)));
      return analyses.get(timing) ?? null;
    },
    async loadLaps(grid, sessionIds, lapIndex, onProgress) {
      const laps: AnalyzedLap[] = [];
      for (const [index, sessionId] of sessionIds.entries()) {
        const { log, timing } = await loadSession(
          sessionId,
          scaleProgress(onProgress, index / sessionIds.length, (index + 1) / sessionIds.length),
        );
        const selectedLaps = timing.laps.filter((lap) =>
          lapIndex === null ? lap.kind === 'timed' : lap.index === lapIndex,
        );
        laps.push(...(await runInSteps(analyzeLaps(grid, log, selectedLaps), clock)));
      }
      return laps;
    },
  };
}

import { useCallback, useEffect, useState } from 'react';

import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Session } from '../../core/recording/session';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useServices } from '../servicesContext';
import { useLoadedSession } from '../sessions/useLoadedSession';

/** The part of the progress bar that reading the file takes. */
const READING_FRACTION = 0.7;

type AnalysisState =
  | { status: 'loading'; fraction: number }
  | { status: 'loaded'; analysis: SessionAnalysis | null }
  | { status: 'failed' };

/** Analyzes again when the laps change, and keeps the earlier result meanwhile. */
export function useSessionAnalysis({ id, trackId }: Session): AnalysisState {
  const { analyzeStoredSession, logger } = useServices();
  const laps = useSessionQuery(useCallback(({ sessions }) => sessions.listLaps(id), [id]));
  const logState = useLoadedSession(id);
  const log = logState.status === 'loaded' ? logState.log : null;
  const [state, setState] = useState<AnalysisState>({ status: 'loading', fraction: READING_FRACTION });

  useEffect(() => {
    if (log === null) return undefined;
    let isCancelled = false;
    function updateState(next: AnalysisState): void {
      if (!isCancelled)
        setState((previous) => (next.status === 'loading' && previous.status === 'loaded' ? previous : next));
    }
    const reportProgress = (fraction: number): void =>
      updateState({ status: 'loading', fraction: READING_FRACTION + (1 - READING_FRACTION) * fraction });
    analyzeStoredSession({ trackId, log, laps }, reportProgress).then(
      (analysis) => updateState({ status: 'loaded', analysis }),
      (error: unknown) => {
        logger.error(`Analyzing session ${id} failed`, error);
        updateState({ status: 'failed' });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [id, trackId, log, laps, analyzeStoredSession, logger]);

  if (logState.status === 'loading') return { status: 'loading', fraction: READING_FRACTION * logState.fraction };
  return logState.status === 'failed' ? logState : state;
}

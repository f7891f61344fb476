import { useMemo } from 'react';

import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import { scaleProgress, type ReportProgress } from '../../core/runtime/computation';
import { useServices } from '../servicesContext';
import type { SessionLoadState } from '../sessions/useLoadedSession';
import { useLoadedValue, type LoadState } from '../sessions/useLoadedValue';

/** The fraction of the progress that loading the session takes. */
const LOADING_FRACTION = 0.7;

/** Analyzes again when the laps or the track change, and keeps the earlier result meanwhile. */
export function useSessionAnalysis(sessionId: string, loadState: SessionLoadState): LoadState<SessionAnalysis | null> {
  const { sessionAnalyzer } = useServices();
  const analyzeSession = useMemo(() => {
    if (loadState.status !== 'loaded') return null;
    return (onProgress: ReportProgress) =>
      sessionAnalyzer.analyzeLoadedSession(loadState, scaleProgress(onProgress, LOADING_FRACTION, 1));
  }, [loadState, sessionAnalyzer]);
  const state = useLoadedValue(analyzeSession, sessionId);
  if (loadState.status === 'loading') return { status: 'loading', fraction: LOADING_FRACTION * loadState.fraction };
  return loadState.status === 'failed' ? loadState : state;
}

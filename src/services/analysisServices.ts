import { createSessionAnalyzer, type AnalyzeStoredSession } from '../core/analysis/sessionAnalyzer';
import type { SessionHistory } from '../core/analysis/sessionHistory';
import { createSessionHistoryRepository } from '../storage/sessionHistoryRepository';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface AnalysisServices {
  analyzeStoredSession: AnalyzeStoredSession;
  sessionHistory: SessionHistory;
}

export function createAnalysisServices(
  { database }: BasePorts,
  { clock, tracks, logger }: SharedServices,
): AnalysisServices {
  return {
    analyzeStoredSession: createSessionAnalyzer({ clock, logger, tracks }),
    sessionHistory: createSessionHistoryRepository(database),
  };
}

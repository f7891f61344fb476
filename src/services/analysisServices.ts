import { createSessionAnalyzer, type AnalyzeStoredSession } from '../core/analysis/sessionAnalyzer';
import type { SessionHistory } from '../core/analysis/sessionHistory';
import { createCornerRepository } from '../storage/cornerRepository';
import { createSessionHistoryRepository } from '../storage/sessionHistoryRepository';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface AnalysisServices {
  analyzeStoredSession: AnalyzeStoredSession;
  sessionHistory: SessionHistory;
}

export function createAnalysisServices({ database }: BasePorts, { clock, logger }: SharedServices): AnalysisServices {
  return {
    analyzeStoredSession: createSessionAnalyzer({ clock, logger, cornerRepository: createCornerRepository(database) }),
    sessionHistory: createSessionHistoryRepository(database),
  };
}

import { useMemo, useState } from 'react';

import type { AnalyzedLap, Finding } from '../../core/analysis/findings';
import { sortByRank, type SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { ReportProgress } from '../../core/runtime/computation';
import type { Lap } from '../../core/telemetry/lap';
import { useServices } from '../servicesContext';
import { useLoadedValue, type LoadState } from '../sessions/useLoadedValue';

/** The laps that a session is measured against. */
export interface ReferenceChoice {
  name: string;
  sessionIds: readonly string[];
  /** Null selects every `timed` lap of the sessions, of which each turn uses the fastest pass. */
  lapIndex: number | null;
}

export interface LapSelection {
  /** The lap that the rider chose. Null for all laps. */
  chosenLap: AnalyzedLap | null;
  /** The selected lap: that of the open finding, else the chosen one, else the best. */
  selected: AnalyzedLap;
  /** Null for the session's own best passes. */
  choice: ReferenceChoice | null;
  /** Null without a choice. */
  referenceLaps: LoadState<AnalyzedLap[]> | null;
  /** The reference lap: that of the open finding, else the fastest reference lap that is not the selected one. */
  reference: AnalyzedLap | null;
  selectLap: (lap: Lap | null) => void;
  selectReference: (choice: ReferenceChoice | null) => void;
  openFinding: (finding: Pick<Finding, 'lap' | 'referenceLap'> | null) => void;
}

export function useLapSelection(analysis: SessionAnalysis, initialChoice: ReferenceChoice | null): LapSelection {
  const { sessionAnalyzer } = useServices();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [choice, setChoice] = useState(initialChoice);
  const [openedFinding, openFinding] = useState<Parameters<LapSelection['openFinding']>[0]>(null);
  const loadLaps = useMemo(() => {
    if (choice === null) return null;
    return (onProgress: ReportProgress) =>
      sessionAnalyzer.loadLaps(analysis.grid, choice.sessionIds, choice.lapIndex, onProgress);
  }, [analysis, choice, sessionAnalyzer]);
  const referenceLaps = useLoadedValue(loadLaps);

  const finding = openedFinding && analysis.laps.includes(openedFinding.lap) ? openedFinding : null;
  const chosenLap = analysis.laps.find(({ lap }) => lap.index === chosenIndex) ?? null;
  const selected = finding?.lap ?? chosenLap ?? sortByRank(analysis.laps)[0];
  const candidates = choice === null ? analysis.laps : (referenceLaps.value ?? []);
  const isOtherLap = ({ lap }: AnalyzedLap): boolean =>
    lap.startMs !== selected.lap.startMs || lap.durationMs !== selected.lap.durationMs;
  return {
    chosenLap,
    selected,
    choice,
    referenceLaps: choice && referenceLaps,
    reference: finding?.referenceLap ?? sortByRank(candidates).find(isOtherLap) ?? null,
    selectLap(lap) {
      openFinding(null);
      setChosenIndex(lap?.index ?? null);
    },
    selectReference(newChoice) {
      if (finding !== null) setChosenIndex(finding.lap.lap.index);
      openFinding(null);
      setChoice(newChoice);
    },
    openFinding,
  };
}

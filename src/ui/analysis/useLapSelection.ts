import { useMemo, useState } from 'react';

import { analyzeLap, sortByRank, type AnalyzedLap, type SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Session } from '../../core/recording/session';
import type { Lap } from '../../core/telemetry/lap';
import { useLoadedSession, type SessionLoadState } from '../sessions/useLoadedSession';
import { usePersonalBest, type SessionLap } from './usePersonalBest';

export interface LapSelection {
  selected: AnalyzedLap;
  /** The lap to compare with. Null when there is no other lap to offer. */
  referenceChoice: SessionLap | null;
  /** Null until the chosen lap is read, and when it is not a lap of this track. */
  reference: AnalyzedLap | null;
  /** Null unless the chosen lap is from another session. */
  referenceLogState: SessionLoadState | null;
  selectLap: (lap: Lap) => void;
  selectReference: (choice: SessionLap) => void;
}

/** Starts with the best lap, against the next best or, for a session's only lap, against the personal best. */
export function useLapSelection(session: Session, analysis: SessionAnalysis): LapSelection {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [choice, selectReference] = useState<SessionLap | null>(null);
  const personalBest = usePersonalBest(session);

  const rankedLaps = useMemo(() => sortByRank(analysis.laps), [analysis]);
  const selected = rankedLaps.find(({ lap }) => lap.index === selectedIndex) ?? rankedLaps[0];
  const otherLaps = rankedLaps.filter((analyzedLap) => analyzedLap !== selected);
  const ownReference = otherLaps.find(({ lap }) => lap.index === choice?.lap.index) ?? otherLaps.at(0) ?? null;

  const effectiveChoice = choice ?? (ownReference === null ? personalBest : null);
  const externalChoice = effectiveChoice?.session.id === session.id ? null : effectiveChoice;
  const logState = useLoadedSession(externalChoice?.session.id ?? null);
  const externalReference = useMemo(
    () =>
      externalChoice && logState.status === 'loaded'
        ? analyzeLap(analysis.layout, logState.log, externalChoice.lap)
        : null,
    [analysis, externalChoice, logState],
  );

  return {
    selected,
    referenceChoice: externalChoice ?? (ownReference && { session, lap: ownReference.lap }),
    reference: externalChoice === null ? ownReference : externalReference,
    referenceLogState: externalChoice && logState,
    selectLap: ({ index }) => setSelectedIndex(index),
    selectReference,
  };
}

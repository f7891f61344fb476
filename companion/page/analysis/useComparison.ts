import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { AnalyzedLap, Finding } from '../../../src/core/analysis/findings';
import { sortByRank, type SessionAnalysis } from '../../../src/core/analysis/sessionAnalysis';
import { getLapEndMs } from '../../../src/core/telemetry/lap';
import { getTelemetryMs, type TimeMapping } from '../../align/timeMapping';
import { analyzeLap, analyzeSessionLaps, pairLaps, timeAtSameGate, type LapPair } from '../../compare/lapPair';
import type { Session } from '../../files/readSession';
import { findFilmedRange } from '../../render/renderRange';
import { getMapping, type ChosenFootage } from '../../replay/protocol';
import type { SourceProps } from '../panels/FilesPanel';
import type { PlaybackProps } from '../player/player';

export type LoadedSource = SourceProps & { session: Session | null };

export interface ShownPair {
  pair: LapPair;
  sessionNames: string[];
  reference: { sourceIndex: number; footage: ChosenFootage; mapping: TimeMapping };
}

export interface Comparison {
  analysis: SessionAnalysis | null;
  /** The lap under the playhead, or the next one. */
  selected: AnalyzedLap | null;
  /** Null for the session's own best passes. */
  chosenReference: AnalyzedLap | null;
  /** The chosen lap, else that of the open finding, else the fastest other lap. */
  reference: AnalyzedLap | null;
  /** The other session's laps on this track. */
  otherLaps: AnalyzedLap[];
  otherName: string;
  setReference: (lap?: AnalyzedLap) => void;
  openFinding: (finding?: Finding) => void;
  /** True when both laps have footage. */
  canShowPair: boolean;
  shownPair: ShownPair | null;
  setPairShown: (isShown: boolean) => void;
}

export function useComparison(
  { player, mapping }: PlaybackProps,
  own: LoadedSource & { session: Session },
  other: LoadedSource,
): Comparison {
  const [session, otherSession] = [own.session, other.session];
  const [chosenLap, setReference] = useState<AnalyzedLap>();
  const [finding, openFinding] = useState<Finding>();
  const [isPairShown, setPairShown] = useState(false);
  const analysis = useMemo(() => analyzeSessionLaps(session), [session]);
  const otherLaps = useMemo(() => {
    if (analysis === null || otherSession === null) return [];
    const { log } = timeAtSameGate(otherSession, session);
    return log.laps.flatMap((lap) => analyzeLap(analysis.grid, log, lap) ?? []);
  }, [analysis, session, otherSession]);
  const laps = analysis?.laps ?? [];
  const selected = useStore(player.store, ({ timeMs }) => {
    const telemetryMs = mapping === null ? 0 : getTelemetryMs(mapping, timeMs);
    return laps.find(({ lap }) => telemetryMs < getLapEndMs(lap)) ?? laps.at(-1) ?? null;
  });
  const chosenReference = [...laps, ...otherLaps].find((lap) => lap === chosenLap) ?? null;
  const reference =
    chosenReference ??
    (finding?.lap === selected ? finding.referenceLap : sortByRank(laps).find((lap) => lap !== selected)) ??
    null;
  const pair = useMemo(
    () => (analysis && selected !== reference ? pairLaps(analysis.grid, selected, reference) : null),
    [analysis, selected, reference],
  );
  const { source, sourceIndex } = reference !== null && otherLaps.includes(reference) ? other : own;
  const [footage, referenceMapping] = [source.footage, getMapping(source)];
  const isFilmed =
    pair &&
    mapping &&
    own.source.footage &&
    findFilmedRange(pair.selected.lap, player, mapping) &&
    footage &&
    referenceMapping &&
    findFilmedRange(pair.reference.lap, footage, referenceMapping);
  const sessionNames = [own.source, source].map(({ telemetry }) => telemetry?.name ?? '');
  return {
    ...{ analysis, selected, chosenReference, reference, otherLaps, setReference, openFinding, setPairShown },
    otherName: other.source.telemetry?.name ?? '',
    canShowPair: Boolean(isFilmed),
    shownPair:
      isPairShown && isFilmed
        ? { pair, sessionNames, reference: { sourceIndex, footage, mapping: referenceMapping } }
        : null,
  };
}

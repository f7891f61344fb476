import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { createComparisonCursor } from '../../core/analysis/comparisonCursor';
import { buildDebrief, listMainTurns } from '../../core/analysis/debrief';
import type { Finding } from '../../core/analysis/findings';
import { compareLaps } from '../../core/analysis/lapComparison';
import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Turn } from '../../core/analysis/trackGrid';
import type { Session } from '../../core/recording/session';
import { runInSteps } from '../../core/runtime/computation';
import { AppText } from '../components/AppText';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useServices } from '../servicesContext';
import { useLoadedValue } from '../sessions/useLoadedValue';
import { ComparisonVideo } from '../video/ComparisonVideo';
import { ComparisonCharts } from './ComparisonCharts';
import { ComparisonControls } from './ComparisonControls';
import { ComparisonMapPanel } from './ComparisonMapPanel';
import { DebriefList } from './DebriefList';
import { DeltaLapButton } from './DeltaLapButton';
import { LapSelectors } from './LapSelectors';
import { ReferenceNotice } from './ReferenceNotice';
import { SectorTable } from './SectorTable';
import { TurnTable } from './TurnTable';
import { useLapSelection } from './useLapSelection';
import { useReferenceOptions } from './useReferenceOptions';

const TAB_LABELS = { debrief: 'Debrief', laps: 'Laps', turns: 'Turns', compare: 'Compare' };
type Tab = keyof typeof TAB_LABELS;

interface AnalysisViewProps {
  session: Session;
  trackId: string;
  analysis: SessionAnalysis;
}

/** The two laps and the map are on every tab, and the tab changes what is beside or below them. */
export function AnalysisView({ session, trackId, analysis }: AnalysisViewProps): ReactNode {
  const { clock } = useServices();
  const isLandscape = useIsLandscape();
  const [tab, setTab] = useState<Tab>('debrief');
  const [turnOrder, setTurnOrder] = useState<number | null>(null);
  const options = useReferenceOptions(session, trackId);
  const hasEarlierBest = options.personalBest?.sessionIds.includes(session.id) === false;
  const selection = useLapSelection(
    analysis,
    analysis.laps.length === 1 && hasEarlierBest ? options.personalBest : null,
  );
  const { selected, reference, referenceLaps, chosenLap } = selection;
  const { grid } = analysis;

  const [isDebrief, isComparing] = [tab === 'debrief', tab === 'compare'];
  const turn = useMemo(
    () => grid.turns.find(({ order }) => tab === 'compare' && order === turnOrder),
    [grid, tab, turnOrder],
  );
  const otherLaps = referenceLaps?.value;
  const loadDebrief = useMemo(
    () => (otherLaps?.length ? () => runInSteps(buildDebrief(analysis, otherLaps), clock) : null),
    [analysis, clock, otherLaps],
  );
  const { value: otherDebrief } = useLoadedValue(loadDebrief);
  const debrief = referenceLaps === null ? analysis.debrief : otherDebrief;
  const mainTurns = useMemo(
    () => (debrief ? listMainTurns(debrief, selected, chosenLap === null) : []),
    [debrief, selected, chosenLap],
  );
  const comparison = useMemo(() => compareLaps(grid, selected, reference, turn), [grid, selected, reference, turn]);
  const cursor = useMemo(() => createComparisonCursor(clock, comparison), [clock, comparison]);

  const selectTurn = (newTurn: Turn | null): void => setTurnOrder(newTurn?.order ?? null);
  function selectTab(newTab: Tab): void {
    if (newTab === 'debrief') selection.openFinding(null);
    setTab(newTab);
  }
  function openTurn(newTurn: Turn | null, finding?: Finding): void {
    if (finding !== undefined) selection.openFinding(finding);
    selectTurn(newTurn);
    setTab('compare');
  }

  const tabs = (
    <View style={styles.tabs(isLandscape)}>
      <SegmentedControl label="View" isLabelHidden options={TAB_LABELS} value={tab} onChange={selectTab} />
    </View>
  );
  const controls = isComparing && (
    <ComparisonControls comparison={comparison} cursor={cursor} onSelectTurn={selectTurn} />
  );
  const deltaButton = tab === 'laps' && (
    <DeltaLapButton session={session} lap={selected.lap} style={styles.deltaButton} />
  );
  return (
    <Screen title="Analysis" isScrollable={false} headerAction={isLandscape && tabs}>
      <View style={styles.body(isLandscape)}>
        <View style={styles.overview(isLandscape, isComparing || tab === 'turns')}>
          <LapSelectors
            session={session}
            analysis={analysis}
            selection={selection}
            options={options}
            isDebrief={isDebrief}
          />
          <ComparisonVideo sessionId={session.id} comparison={comparison} cursor={cursor} isEnabled={isComparing}>
            <ComparisonMapPanel
              comparison={comparison}
              mainTurns={isDebrief ? mainTurns : null}
              cursor={cursor}
              isCursorShown={isComparing}
            />
          </ComparisonVideo>
          {isLandscape && (controls || deltaButton)}
        </View>
        <View style={styles.panel(isLandscape)}>
          <ReferenceNotice referenceLaps={referenceLaps} />
          {isDebrief && debrief && (
            <DebriefList
              analysis={analysis}
              debrief={debrief}
              selection={selection}
              previousSession={options.previousSession}
              onOpenTurn={openTurn}
            />
          )}
          {tab === 'laps' && (
            <SectorTable analysis={analysis} selectedLap={selected.lap} onSelectLap={selection.selectLap} />
          )}
          {tab === 'turns' && <TurnTable comparison={comparison} paceLaps={analysis.paceLaps} onOpenTurn={openTurn} />}
          {isComparing && <ComparisonCharts comparison={comparison} cursor={cursor} />}
          {(isComparing || tab === 'turns') && comparison.isReferenceLeanOmitted && (
            <AppText variant="label" style={styles.leanNote}>
              The blue lap’s lean is left out: it was measured in a different way.
            </AppText>
          )}
          {!isLandscape && (controls || deltaButton)}
        </View>
      </View>
      {!isLandscape && tabs}
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  body: (isLandscape: boolean) => ({ flex: 1, flexDirection: isLandscape ? 'row' : 'column' }),
  overview: (isLandscape: boolean, isCompact: boolean) => ({ flex: isLandscape ? 0.64 : isCompact ? 0.42 : 0.55 }),
  panel: (isLandscape: boolean) => ({
    flex: 1,
    borderColor: colors.rule,
    borderLeftWidth: isLandscape ? 1 : 0,
    borderTopWidth: isLandscape ? 0 : 1,
  }),
  deltaButton: { margin: space.xs },
  leanNote: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  tabs: (isLandscape: boolean) => ({
    width: isLandscape ? '58%' : '100%',
    padding: isLandscape ? 0 : space.xs,
  }),
}));

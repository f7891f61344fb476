import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { createComparisonCursor } from '../../core/analysis/comparisonCursor';
import type { Corner } from '../../core/analysis/corners';
import { buildDebrief, type Finding } from '../../core/analysis/debrief';
import { compareLaps } from '../../core/analysis/lapComparison';
import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Session } from '../../core/recording/session';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useServices } from '../servicesContext';
import { ComparisonCharts } from './ComparisonCharts';
import { ComparisonControls } from './ComparisonControls';
import { CornerTable } from './CornerTable';
import { CourseMapPanel } from './CourseMapPanel';
import { DebriefList } from './DebriefList';
import { LapSelectors } from './LapSelectors';
import { ReferenceNotice } from './ReferenceNotice';
import { SectorTable } from './SectorTable';
import { useLapSelection } from './useLapSelection';

const TAB_LABELS = { debrief: 'Debrief', laps: 'Laps', corners: 'Turns', compare: 'Compare' };
type Tab = keyof typeof TAB_LABELS;

/** The two laps and the map stay in place, and the tab changes what is beside or below them. */
export function AnalysisView({ session, analysis }: { session: Session; analysis: SessionAnalysis }): ReactNode {
  const { clock } = useServices();
  const isLandscape = useIsLandscape();
  const [tab, setTab] = useState<Tab>('debrief');
  const [cornerNumber, setCornerNumber] = useState<number | null>(null);
  const selection = useLapSelection(session, analysis);
  const { selected, reference } = selection;
  const { layout } = analysis;

  const isComparing = tab === 'compare';
  const corner = layout.corners.find(({ number }) => isComparing && number === cornerNumber);
  const debrief = useMemo(() => buildDebrief(analysis, selected), [analysis, selected]);
  const comparison = useMemo(
    () => compareLaps(layout, selected, reference, corner),
    [layout, selected, reference, corner],
  );
  const cursor = useMemo(() => createComparisonCursor(clock, comparison), [clock, comparison]);

  const selectCorner = (newCorner: Corner | null): void => setCornerNumber(newCorner?.number ?? null);
  function openCorner(newCorner: Corner | null): void {
    selectCorner(newCorner);
    setTab('compare');
  }
  function openFinding(finding: Finding): void {
    selection.selectReference({ session, lap: finding.bestLap.lap });
    openCorner(finding.corner);
  }

  const tabs = (
    <View style={styles.tabs(isLandscape)}>
      <SegmentedControl label="View" isLabelHidden options={TAB_LABELS} value={tab} onChange={setTab} />
    </View>
  );
  const controls = isComparing && (
    <ComparisonControls comparison={comparison} cursor={cursor} onSelectCorner={selectCorner} />
  );
  return (
    <Screen title="Analysis" isScrollable={false} headerAction={isLandscape && tabs}>
      <View style={styles.body(isLandscape)}>
        <View style={styles.overview(isLandscape, isComparing)}>
          <LapSelectors session={session} analysis={analysis} selection={selection} hasReference={tab !== 'debrief'} />
          <CourseMapPanel
            comparison={comparison}
            debrief={tab === 'debrief' ? debrief : null}
            cursor={cursor}
            isCursorShown={isComparing}
          />
          {isLandscape && controls}
        </View>
        <View style={styles.panel(isLandscape)}>
          {tab !== 'debrief' && <ReferenceNotice selection={selection} />}
          {tab === 'debrief' && <DebriefList debrief={debrief} onOpenFinding={openFinding} />}
          {tab === 'laps' && (
            <SectorTable lapTable={analysis.lapTable} selectedLap={selected.lap} onSelectLap={selection.selectLap} />
          )}
          {tab === 'corners' && <CornerTable comparison={comparison} onOpenCorner={openCorner} />}
          {isComparing && <ComparisonCharts comparison={comparison} cursor={cursor} />}
          {!isLandscape && controls}
        </View>
      </View>
      {!isLandscape && tabs}
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  body: (isLandscape: boolean) => ({ flex: 1, flexDirection: isLandscape ? 'row' : 'column' }),
  overview: (isLandscape: boolean, isComparing: boolean) => ({ flex: isComparing && !isLandscape ? 0.48 : 0.64 }),
  panel: (isLandscape: boolean) => ({
    flex: 1,
    borderColor: colors.rule,
    borderLeftWidth: isLandscape ? 1 : 0,
    borderTopWidth: isLandscape ? 0 : 1,
  }),
  tabs: (isLandscape: boolean) => ({
    width: isLandscape ? '58%' : '100%',
    padding: isLandscape ? 0 : space.xs,
  }),
}));

import { LegendList } from '@legendapp/list/react-native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '../../core/recording/session';
import { findBestLap } from '../../core/telemetry/lap';
import { AnalysisButton } from '../analysis/AnalysisButton';
import { SessionHistorySections } from '../analysis/SessionHistorySections';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { ProgressBar } from '../components/ProgressBar';
import { Screen, ScreenContent } from '../components/Screen';
import { Section } from '../components/Section';
import { ExportSection } from '../exchange/ExportSection';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { RawLogSection } from '../lean/RawLogSection';
import { CircuitSection } from '../timing/CircuitSection';
import { ChannelList } from './ChannelList';
import { LapTableRow } from './LapTableRow';
import { SessionActions } from './SessionActions';
import { SessionSummary, useIsBeingRecorded } from './SessionSummary';
import { TrackOutline } from './TrackOutline';
import { useRouteSession } from './useRouteSession';
import { useSessionLog, type SessionLogState, type SessionViewProps } from './useSessionLog';

const LIST_STYLE = { flex: 1 };

function Overview({ view, logState }: { view: SessionViewProps; logState: SessionLogState }): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <View style={styles.overview(isLandscape)}>
      <View style={[styles.column(isLandscape), styles.map]}>
        {logState.status === 'loading' && <ProgressBar label="Reading the session" fraction={logState.fraction} />}
        {logState.status === 'failed' && (
          <EmptyState icon="error-outline" text="This session’s file could not be read." />
        )}
        {logState.status === 'loaded' && <TrackOutline fixes={logState.log.fixes} />}
      </View>
      <View style={styles.column(isLandscape)}>
        <SessionSummary session={view.session} />
        <SessionActions {...view} />
        <AnalysisButton {...view} />
      </View>
    </View>
  );
}

function SessionDetail({ session }: { session: Session }): ReactNode {
  const laps = useSessionQuery(useCallback(({ sessions }) => sessions.listLaps(session.id), [session.id]));
  const logState = useSessionLog(session.filePath);
  const view = { session, laps, log: logState.status === 'loaded' ? logState.log : null };
  const bestLap = findBestLap(laps);
  return (
    <LegendList
      data={laps}
      extraData={view}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => <LapTableRow {...view} lap={item} bestLap={bestLap} />}
      estimatedItemSize={48}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      style={LIST_STYLE}
      ListHeaderComponent={
        <ScreenContent>
          <Overview view={view} logState={logState} />
          <Section title="Lap table">
            {laps.length === 0 && <AppText>No laps were timed in this session.</AppText>}
          </Section>
        </ScreenContent>
      }
      ListFooterComponent={
        <ScreenContent>
          {view.log !== null && <ChannelList log={view.log} />}
          <CircuitSection {...view} />
          <SessionHistorySections {...view} />
          <ExportSection {...view} />
          <RawLogSection {...view} />
        </ScreenContent>
      }
    />
  );
}

export function SessionDetailScreen(): ReactNode {
  const session = useRouteSession();
  const isBeingRecorded = useIsBeingRecorded(session?.id ?? '');
  return (
    <Screen title={session?.name ?? 'Session'} isScrollable={false}>
      {session === null && <EmptyState icon="search-off" text="This session is no longer on the phone." />}
      {isBeingRecorded && (
        <EmptyState icon="fiber-manual-record" text="Still recording. Press STOP on the Console to see this session." />
      )}
      {session !== null && !isBeingRecorded && <SessionDetail session={session} />}
    </Screen>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  overview: (isLandscape: boolean) => ({ flexDirection: isLandscape ? 'row' : 'column', gap: space.lg }),
  column: (isLandscape: boolean) => ({ flexGrow: 1, flexBasis: isLandscape ? 0 : 'auto', gap: space.md }),
  map: { minHeight: 200, justifyContent: 'center' },
}));

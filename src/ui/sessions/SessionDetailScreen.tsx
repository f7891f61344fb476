import { LegendList } from '@legendapp/list/react-native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { findBestLap } from '../../core/telemetry/lap';
import { FirstFinding } from '../analysis/DebriefList';
import { useSessionAnalysis } from '../analysis/useSessionAnalysis';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen, ScreenContent } from '../components/Screen';
import { Section } from '../components/Section';
import { ExportSection } from '../exchange/ExportSection';
import { MissingPartsNotice } from '../exchange/ImportDetails';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useIsRecording } from '../hooks/useIsRecording';
import { NewTrackPrompt, TrackRow } from '../tracks/SessionTrack';
import { SessionVideo } from '../video/SessionVideo';
import { ChannelList } from './ChannelList';
import { DetailsSection } from './DetailsSection';
import { LapTableRow } from './LapTableRow';
import { SessionActions } from './SessionActions';
import { SessionDialogs } from './SessionDialogs';
import { MissingSession, UnloadedSession } from './SessionStates';
import { SessionSummary } from './SessionSummary';
import type { SessionDialog, SessionViewProps } from './sessionView';
import { TimingSection } from './TimingSection';
import { TrackOutline } from './TrackOutline';
import { useRouteSession, useSessionLaps, useSessionTitle } from './useRouteSession';
import { useLoadedSession, type SessionLoadState } from './useLoadedSession';

const LIST_STYLE = { flex: 1 };

/** The result and the first finding come first, because the share sheet covers the lower half after STOP. */
function Overview({ view, logState }: { view: SessionViewProps; logState: SessionLoadState }): ReactNode {
  const isLandscape = useIsLandscape();
  const { session, analysis } = view;
  return (
    <View style={styles.overview(isLandscape)}>
      <View style={styles.column(isLandscape)}>
        <SessionSummary session={session}>
          {logState.status === 'loaded' && <TrackOutline {...logState} />}
        </SessionSummary>
      </View>
      <View style={styles.column(isLandscape)}>
        {logState.status !== 'loaded' && <UnloadedSession state={logState} />}
        <MissingPartsNotice session={session} />
        {analysis !== null && <FirstFinding sessionId={session.id} analysis={analysis} />}
        <SessionActions {...view} />
        <NewTrackPrompt session={session} />
      </View>
    </View>
  );
}

function SessionDetail({ session, onOpenDialog }: Pick<SessionViewProps, 'session' | 'onOpenDialog'>): ReactNode {
  const laps = useSessionLaps(session.id);
  const logState = useLoadedSession(session.id);
  const { log = null, timing = null } = logState.status === 'loaded' ? logState : {};
  const { value: analysis = null } = useSessionAnalysis(session.id, logState);
  const view = { session, laps, log, timing, analysis, onOpenDialog };
  const bestLap = findBestLap(laps);
  return (
    <LegendList
      data={laps}
      extraData={view}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => <LapTableRow {...view} lap={item} bestLap={bestLap} />}
      estimatedItemSize={48}
      recycleItems={false}
      style={LIST_STYLE}
      ListHeaderComponent={
        <ScreenContent>
          <Overview view={view} logState={logState} />
          <SessionVideo session={session} laps={laps} />
          <Section
            title="Laps"
            note={laps.length > 0 && view.log?.channels.leanDeg ? 'Peak lean, left and right' : undefined}
          >
            {laps.length === 0 && <AppText>No laps were timed in this session.</AppText>}
            {laps.length === 0 && <TrackRow {...view} />}
          </Section>
        </ScreenContent>
      }
      ListFooterComponent={
        <ScreenContent>
          <TimingSection {...view} />
          <DetailsSection {...view} />
          <ExportSection {...view} />
          {view.log !== null && <ChannelList log={view.log} />}
          <Button icon="delete-outline" label="Delete" onPress={() => onOpenDialog('delete')} />
        </ScreenContent>
      }
    />
  );
}

export function SessionDetailScreen(): ReactNode {
  const session = useRouteSession();
  const title = useSessionTitle(session);
  const isBeingRecorded = useIsRecording(session?.id ?? '');
  const [openDialog, setOpenDialog] = useState<SessionDialog | null>(null);
  return (
    <Screen title={title} isScrollable={false}>
      {session === null && <MissingSession />}
      {isBeingRecorded && (
        <EmptyState icon="fiber-manual-record" text="Still recording. Press STOP on the Console to see this session." />
      )}
      {session !== null && !isBeingRecorded && <SessionDetail session={session} onOpenDialog={setOpenDialog} />}
      {session !== null && openDialog !== null && (
        <SessionDialogs session={session} openDialog={openDialog} onClose={() => setOpenDialog(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  overview: (isLandscape: boolean) => ({
    flexDirection: isLandscape ? 'row' : 'column',
    rowGap: space.lg,
    columnGap: 2 * space.lg,
  }),
  column: (isLandscape: boolean) => ({ flexGrow: 1, flexBasis: isLandscape ? 0 : 'auto', gap: space.md }),
}));

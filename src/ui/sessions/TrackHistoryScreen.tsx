import { LegendList } from '@legendapp/list/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { Size } from '../../core/graphics/displayList';
import { buildScatterPlot } from '../../core/graphics/scatterPlot';
import { formatSessionDate } from '../../core/season/sessionDays';
import { buildHistoryPlot, listHistoryDays, type HistoryDay } from '../../core/season/trackHistory';
import { findBestLap } from '../../core/telemetry/lap';
import { formatLapDuration } from '../../core/timing/lapText';
import type { Track } from '../../core/timing/tracks/track';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { DisplayListView } from '../components/DisplayListView';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';
import { Screen, ScreenContent } from '../components/Screen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { Statistic, StatisticRow } from '../components/Statistic';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { navigateBack } from '../navigation';
import { useServices } from '../servicesContext';
import { TrackMenuButton } from '../tracks/TrackDialogs';
import { useTrack } from '../tracks/useTrack';
import { MissingTrack } from './SessionStates';
import { BestLapText, useMedianLapText } from './SessionSummary';
import { TrackMap } from './TrackOutline';
import { useSessionLaps } from './useRouteSession';

const LIST_STYLE = { flex: 1 };

function useDayMedianText({ sessions, medianLapMs }: HistoryDay): string {
  return useMedianLapText(sessions.find((session) => session.medianLapMs === medianLapMs)?.id ?? '');
}

function HistoryStatistics({ days, bestLapMs }: { days: HistoryDay[]; bestLapMs: number }): ReactNode {
  const bestSession = days.flatMap((day) => day.sessions).find((session) => session.bestLapMs === bestLapMs);
  const bestLap = findBestLap(useSessionLaps(bestSession?.id ?? ''));
  const medianText = useDayMedianText(days[0]);
  return (
    <StatisticRow>
      {bestLap && <Statistic label="Personal best" value={formatLapDuration(bestLap)} color="best" />}
      <Statistic label="Typical, last day" value={medianText} />
      <Statistic label="Days" value={String(days.length)} />
    </StatisticRow>
  );
}

/** Until there are two days to compare, the track's map replaces the chart. */
function HistoryChart({ track, days }: { track: Track; days: HistoryDay[] }): ReactNode {
  const buildChart = useCallback((size: Size) => buildScatterPlot(buildHistoryPlot(days), size), [days]);
  if (days.length < 2) {
    return (
      <View style={styles.overview}>
        <TrackMap track={track} style={styles.chart} />
        <AppText variant="caption">
          {days.length === 0
            ? 'You have no lap here that was timed by GPS. Press REC before you ride out.'
            : 'From your second day here, a chart shows your progress.'}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.overview}>
      <DisplayListView
        accessible
        role="img"
        aria-label="Best and typical lap of each day"
        buildStaticLayer={buildChart}
        style={styles.chart}
      />
      <AppText variant="label">
        <AppText variant="label" color="best">
          Best lap
        </AppText>{' '}
        and{' '}
        <AppText variant="label" color="text">
          typical lap
        </AppText>{' '}
        of each day. Only your own laps, timed by GPS, count.
      </AppText>
    </View>
  );
}

function DaySection({ day, bestLapMs }: { day: HistoryDay; bestLapMs: number }): ReactNode {
  const { sessions } = day;
  const medianText = useDayMedianText(day);
  return (
    <ScreenContent>
      <Section title={formatSessionDate(sessions[0], 'EEE d MMM yyyy')} note={`Typical ${medianText}`}>
        <View>
          {sessions.map((session) => (
            <ListRow key={session.id} role="link" onPress={() => router.push(`/sessions/${session.id}`)}>
              <RowLabel
                variant="body"
                title={formatSessionDate(session, 'HH:mm')}
                caption={session.note}
                maxLineCount={3}
              />
              {session.bestLapMs === bestLapMs && <Badge text="Best" color="best" />}
              <BestLapText sessionId={session.id} color={session.bestLapMs === bestLapMs ? 'best' : 'text'} />
              <Icon name="chevron-right" color="secondaryText" />
            </ListRow>
          ))}
        </View>
      </Section>
    </ScreenContent>
  );
}

export function TrackHistoryScreen(): ReactNode {
  const { id: trackId, vehicleId: initialVehicleId } = useLocalSearchParams<{ id: string; vehicleId?: string }>();
  const track = useTrack(trackId);
  const { vehicles, activeVehicleId } = useStore(useServices().vehicles.store);
  const [chosenId, setChosenId] = useState(initialVehicleId ?? activeVehicleId);
  const ownSessions = useSessionQuery(
    useCallback(({ sessionHistory }) => sessionHistory.listPersonalResults(trackId), [trackId]),
  );
  const vehicleIds = useMemo(
    () => [...new Set(ownSessions.flatMap((session) => session.vehicleId ?? []))],
    [ownSessions],
  );
  const vehicleId = vehicleIds.find((id) => id === chosenId) ?? vehicleIds.at(0) ?? null;
  const days = useMemo(() => listHistoryDays(ownSessions, vehicleId), [ownSessions, vehicleId]);
  const bestLapMs = Math.min(...days.map((day) => day.bestLapMs));
  const vehicleNames = vehicleIds.map(
    (id) => [id, vehicles.find((vehicle) => vehicle.id === id)?.name ?? 'Deleted vehicle'] as const,
  );
  return (
    <Screen
      title={track?.name ?? 'Track'}
      headerAction={track && <TrackMenuButton track={track} onRemove={navigateBack} />}
      isScrollable={false}
    >
      {track === null ? (
        <MissingTrack />
      ) : (
        <LegendList
          data={days}
          extraData={bestLapMs}
          keyExtractor={({ sessions }) => sessions[0].id}
          renderItem={({ item }) => <DaySection day={item} bestLapMs={bestLapMs} />}
          estimatedItemSize={120}
          recycleItems
          style={LIST_STYLE}
          ListHeaderComponent={
            <ScreenContent>
              {vehicleId !== null && vehicleIds.length > 1 && (
                <SegmentedControl
                  label="Vehicle"
                  isLabelHidden
                  isVertical={vehicleIds.length > 3}
                  options={Object.fromEntries(vehicleNames)}
                  value={vehicleId}
                  onChange={setChosenId}
                />
              )}
              {days.length > 0 && <HistoryStatistics days={days} bestLapMs={bestLapMs} />}
              <HistoryChart track={track} days={days} />
            </ScreenContent>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create(({ space }, { screen }) => ({
  overview: { gap: space.sm },
  chart: { height: Math.max(170, 0.28 * screen.height) },
}));

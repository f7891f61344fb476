import { router } from 'expo-router';
import prettyBytes from 'pretty-bytes';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { formatCount } from '../../core/analysis/analysisText';
import type { Session } from '../../core/recording/session';
import { formatSessionDate } from '../../core/season/sessionDays';
import { ABSENT_TEXT, formatDuration } from '../../core/telemetry/formatting';
import { findBestLap, findMedianLap } from '../../core/telemetry/lap';
import { formatLapDuration, formatLapGap } from '../../core/timing/lapText';
import { findRace } from '../../core/timing/race';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Statistic, StatisticRow } from '../components/Statistic';
import { Touchable } from '../components/Touchable';
import { useIsRecording } from '../hooks/useIsRecording';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useServices } from '../servicesContext';
import { useSessionLaps } from './useRouteSession';

function formatFileSize({ fileSizeBytes }: Session): string {
  return prettyBytes(fileSizeBytes, { maximumFractionDigits: fileSizeBytes < 1e6 ? 0 : 1 });
}

/** Time of day, duration, lap count and file size. */
export function describeSession(session: Session): string {
  const { endedAt, durationMs, lapCount } = session;
  const durationText =
    durationMs < 60_000 ? `${Math.round(durationMs / 1000)} s` : `${Math.round(durationMs / 60_000)} min`;
  const totals = endedAt === null ? [] : [durationText, formatCount(lapCount, 'lap'), formatFileSize(session)];
  return [formatSessionDate(session, 'HH:mm'), ...totals].join(' · ');
}

const DAMAGE_LABELS = { recorded: 'Damaged', imported: 'Incomplete' };

export function SessionBadges({ session }: { session: Session }): ReactNode {
  const isBeingRecorded = useIsRecording(session.id);
  const { state, origin, riderName, damage } = session;
  if (state === 'finished' && origin === 'recorded' && riderName === null) return null;
  return (
    <View style={styles.badges}>
      {isBeingRecorded && <Badge text="Recording" color="recording" />}
      {state === 'recording' && !isBeingRecorded && <Badge text="Saving" color="secondaryText" />}
      {state === 'failed' && <Badge text={damage === null ? 'Interrupted' : DAMAGE_LABELS[origin]} color="warning" />}
      {riderName !== null && <Badge text={riderName} color="reference" />}
      {origin === 'imported' && <Badge text="Imported" color="secondaryText" />}
    </View>
  );
}

/** From the lap's row, which has the uncertainty that the time is marked with. */
export function BestLapText({
  sessionId,
  fontSize = 19,
  color = 'best',
}: {
  sessionId: string;
  fontSize?: number;
  color?: 'best' | 'text';
}): ReactNode {
  const bestLap = findBestLap(useSessionLaps(sessionId));
  return (
    <AppText variant="value" color={bestLap ? color : 'secondaryText'} maxFontSizeMultiplier={1.2} style={{ fontSize }}>
      {bestLap ? formatLapDuration(bestLap) : ABSENT_TEXT}
    </AppText>
  );
}

export function useMedianLapText(sessionId: string): string {
  const medianLap = findMedianLap(useSessionLaps(sessionId).filter(({ kind }) => kind === 'timed'));
  return medianLap ? formatLapDuration(medianLap) : ABSENT_TEXT;
}

/** Opens the track's history. */
function PersonalBestLink({ session }: { session: Session }): ReactNode {
  const { trackId, vehicleId, riderName, timingMethod } = session;
  const bestLap = findBestLap(useSessionLaps(session.id));
  const best = useSessionQuery(
    useCallback(
      ({ sessions, vehicles }) =>
        trackId === null ? null : sessions.findPersonalBest(trackId, vehicleId ?? vehicles.getActiveVehicle().id),
      [trackId, vehicleId],
    ),
  );
  if (best === null) return null;
  const gapText =
    bestLap !== null && riderName === null && timingMethod !== 'pressed'
      ? `${formatLapGap(bestLap, best)} to personal best`
      : `${riderName === null ? 'Personal' : 'Your'} best ${formatLapDuration(best)}`;
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(`/tracks/${trackId}?vehicleId=${vehicleId ?? ''}`)}
      style={styles.link}
    >
      <AppText
        variant="strong"
        color={best.sessionId === session.id ? 'best' : 'secondaryText'}
        style={styles.linkText}
      >
        {best.sessionId === session.id ? 'Personal best' : gapText}
      </AppText>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

/** A race's total time, else the recording's duration. */
function TotalTime({ session }: { session: Session }): ReactNode {
  const laps = useSessionLaps(session.id);
  const race = findRace(laps);
  if (race === null) return <Statistic label="Duration" value={formatDuration(session.durationMs)} />;
  // Like the opening lap, the total is measured from the launch to a gate crossing.
  const uncertaintyMs = laps.findLast(({ kind }) => kind === 'standing')?.uncertaintyMs ?? null;
  return (
    <Statistic
      label={`Race time, ${formatCount(race.lapCount, 'lap')}`}
      value={formatLapDuration({ ...race, kind: 'standing', uncertaintyMs })}
    />
  );
}

/** A session's result, from the index alone. `children` fill the space beside the best lap. */
export function SessionSummary({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const medianLapText = useMedianLapText(session.id);
  // A personal best belongs to a vehicle, so the vehicle is named when there are several.
  const vehicleName = useStore(useServices().vehicles.store, ({ vehicles }) =>
    vehicles.length > 1 ? vehicles.find(({ id }) => id === session.vehicleId)?.name : undefined,
  );
  return (
    <View style={styles.summary}>
      <View style={styles.dateRow}>
        <AppText variant="caption" numberOfLines={1}>
          {formatSessionDate(session)}
          {vehicleName !== undefined && ` · ${vehicleName}`}
        </AppText>
        <SessionBadges session={session} />
      </View>
      <View style={styles.result}>
        <View style={styles.best}>
          <View accessible role="group" aria-label="Best lap">
            <AppText variant="label">Best lap</AppText>
            <BestLapText sessionId={session.id} fontSize={52} />
          </View>
          <PersonalBestLink session={session} />
        </View>
        {children}
      </View>
      {session.endedAt !== null && (
        <StatisticRow>
          <Statistic label="Laps" value={String(session.lapCount)} />
          <Statistic label="Typical lap" value={medianLapText} />
          <TotalTime session={session} />
        </StatisticRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ space, minTouchSize }) => ({
  summary: { gap: space.xs },
  dateRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  result: { flexDirection: 'row', minHeight: 150 },
  best: { flexShrink: 1, justifyContent: 'center' },
  link: { flexDirection: 'row', alignItems: 'center', minHeight: minTouchSize },
  linkText: { flexShrink: 1, fontSize: 17 },
}));

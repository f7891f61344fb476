import prettyBytes from 'pretty-bytes';

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '../../core/recording/session';
import { formatDuration } from '../../core/telemetry/formatting';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Statistic, StatisticRow } from '../components/Statistic';
import { useIsRecording } from '../hooks/useIsRecording';
import { useTrack } from '../timing/useTrack';
import { LapTimeStatistic } from './LapTimeStatistic';
import { formatSessionDate } from './sessionText';

/** Date, track, state, duration, lap count, best lap and file size, from the database alone. */
export function SessionSummary({ session }: { session: Session }): ReactNode {
  const isBeingRecorded = useIsRecording(session.id);
  const track = useTrack(session.trackId);
  return (
    <View style={styles.summary}>
      <View style={styles.dateRow}>
        <AppText variant="caption" numberOfLines={1} style={styles.date}>
          {formatSessionDate(session)}
          {track && ` · ${track.name}`}
        </AppText>
        {isBeingRecorded && <Badge text="Recording" color="recording" />}
        {session.state === 'recording' && !isBeingRecorded && <Badge text="Saving" color="secondaryText" />}
        {session.state === 'failed' && (
          <Badge text={session.damage === null ? 'Interrupted' : 'Damaged'} color="warning" />
        )}
        {session.origin === 'imported' && <Badge text="Imported" color="secondaryText" />}
      </View>
      {session.endedAt !== null && (
        <StatisticRow>
          <Statistic label="Duration" minWidth={60} value={formatDuration(session.durationMs)} />
          <Statistic label="Laps" value={String(session.lapCount)} />
          <LapTimeStatistic label="Best lap" minWidth={82} durationMs={session.bestLapMs} color="best" />
          <Statistic
            label="File size"
            minWidth={74}
            value={prettyBytes(session.fileSizeBytes, { maximumFractionDigits: session.fileSizeBytes < 1e6 ? 0 : 1 })}
          />
        </StatisticRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  summary: { gap: space.sm },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flexShrink: 1 },
}));

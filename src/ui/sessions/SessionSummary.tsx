import prettyBytes from 'pretty-bytes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { Session } from '../../core/recording/session';
import { ABSENT_TEXT, formatDuration, formatLapTime } from '../../core/telemetry/formatting';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Statistic, StatisticRow } from '../components/Statistic';
import { useServices } from '../servicesContext';
import { formatSessionDate } from './sessionText';

export function useIsBeingRecorded(sessionId: string): boolean {
  return useStore(useServices().recorder.store, ({ recording }) => recording?.session.id === sessionId);
}

/** Date, state, duration, lap count, best lap and file size, from the database alone. */
export function SessionSummary({ session }: { session: Session }): ReactNode {
  const isBeingRecorded = useIsBeingRecorded(session.id);
  const { bestLapMs } = session;
  return (
    <View style={styles.summary}>
      <View style={styles.dateRow}>
        <AppText variant="caption">{formatSessionDate(session)}</AppText>
        {isBeingRecorded && <Badge text="Recording" color="recording" />}
        {session.state === 'recording' && !isBeingRecorded && <Badge text="Saving" color="secondaryText" />}
        {session.state === 'failed' && <Badge text="Interrupted" color="warning" />}
        {session.origin === 'imported' && <Badge text="Imported" color="secondaryText" />}
      </View>
      {session.endedAt !== null && (
        <StatisticRow>
          <Statistic label="Duration" value={formatDuration(session.durationMs)} />
          <Statistic label="Laps" value={String(session.lapCount)} />
          <Statistic
            label="Best lap"
            value={bestLapMs === null ? ABSENT_TEXT : formatLapTime(bestLapMs)}
            color={bestLapMs === null ? 'text' : 'best'}
          />
          <Statistic
            label="File size"
            value={prettyBytes(session.fileSizeBytes, { maximumFractionDigits: session.fileSizeBytes < 1e6 ? 0 : 1 })}
          />
        </StatisticRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  summary: { gap: space.sm },
  dateRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));

import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { HistoryEntry } from '../../core/analysis/sessionHistory';
import type { Session } from '../../core/recording/session';
import { formatDelta, formatLapTime } from '../../core/telemetry/formatting';
import { computeDisplayedGapMs } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';
import { Section } from '../components/Section';
import { Statistic } from '../components/Statistic';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { formatSessionDate } from '../sessions/sessionText';
import { usePersonalBest, type SessionLap } from './usePersonalBest';

/** One track day. */
const PAGE_SIZE = 6;

interface HistoryRowProps {
  entry: HistoryEntry;
  personalBest: SessionLap;
  isCurrent: boolean;
}

function HistoryRow({ entry, personalBest, isCurrent }: HistoryRowProps): ReactNode {
  const isBest = entry.id === personalBest.session.id;
  const gapMs = computeDisplayedGapMs(entry.countedBestLapMs, personalBest.lap.durationMs);
  return (
    <ListRow role="link" disabled={isCurrent} onPress={() => router.push(`/sessions/${entry.id}`)}>
      <RowLabel
        variant={isCurrent ? 'strong' : 'body'}
        title={isCurrent ? 'This session' : formatSessionDate(entry)}
        caption={entry.note}
        maxLineCount={1}
      />
      {isBest ? <Badge text="Best" color="best" /> : <AppText variant="caption">{formatDelta(gapMs)}</AppText>}
      <AppText variant="strong" color={isBest ? 'best' : 'text'}>
        {formatLapTime(entry.countedBestLapMs)}
      </AppText>
    </ListRow>
  );
}

/** The personal best, and the best lap and the note of each session, on this track with this vehicle. */
export function TrackHistorySection({ session }: { session: Session }): ReactNode {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const entries = useSessionQuery(
    useCallback(
      ({ sessionHistory, vehicles }) =>
        sessionHistory.listTrackHistory(
          session.trackId,
          session.vehicleId ?? vehicles.getActiveVehicle().id,
          maxCount + 1,
        ),
      [session, maxCount],
    ),
  );
  const personalBest = usePersonalBest(session);
  if (personalBest === null) return null;
  return (
    <Section title="History on this track">
      <View>
        <Statistic label="Personal best" value={formatLapTime(personalBest.lap.durationMs)} color="best" />
        <AppText variant="caption">
          Lap {personalBest.lap.index} of{' '}
          {personalBest.session.id === session.id ? 'this session' : formatSessionDate(personalBest.session)}. Only laps
          that this phone timed by GPS count.
        </AppText>
      </View>
      <View>
        {entries.slice(0, maxCount).map((entry) => (
          <HistoryRow key={entry.id} entry={entry} personalBest={personalBest} isCurrent={entry.id === session.id} />
        ))}
      </View>
      {entries.length > maxCount && <Button label="Show earlier sessions" onPress={() => setMaxCount(3 * maxCount)} />}
    </Section>
  );
}

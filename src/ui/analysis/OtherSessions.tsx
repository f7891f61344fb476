import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Session } from '../../core/recording/session';
import { ABSENT_TEXT, formatLapTime } from '../../core/telemetry/formatting';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { formatSessionDate } from '../sessions/sessionText';
import { usePersonalBest, type SessionLap } from './usePersonalBest';

const PAGE_SIZE = 10;

interface SessionOptionProps {
  title: string;
  caption: string;
  lapMs: number | null;
  onPress: () => void;
}

function SessionOption({ title, caption, lapMs, onPress }: SessionOptionProps): ReactNode {
  return (
    <ListRow onPress={onPress}>
      <RowLabel title={title} caption={caption} maxLineCount={1} />
      <AppText variant="strong">{lapMs === null ? ABSENT_TEXT : formatLapTime(lapMs)}</AppText>
    </ListRow>
  );
}

interface OtherSessionsProps {
  session: Session;
  onOpenSession: (session: Session) => void;
  onSelect: (choice: SessionLap) => void;
}

export function OtherSessions({ session, onOpenSession, onSelect }: OtherSessionsProps): ReactNode {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const otherSessions = useSessionQuery(
    useCallback(({ sessionHistory }) => sessionHistory.listOtherSessions(session, maxCount + 1), [session, maxCount]),
  );
  const personalBest = usePersonalBest(session);
  if (otherSessions.length === 0)
    return (
      <AppText>No other session has laps. To compare with a friend, import their file on the Sessions screen.</AppText>
    );
  const isOnOtherTrack = ({ trackId }: Session): boolean =>
    trackId !== null && session.trackId !== null && trackId !== session.trackId;
  return (
    <View>
      {personalBest !== null && personalBest.session.id !== session.id && (
        <SessionOption
          title="Personal best"
          caption={formatSessionDate(personalBest.session)}
          lapMs={personalBest.lap.durationMs}
          onPress={() => onSelect(personalBest)}
        />
      )}
      {otherSessions.slice(0, maxCount).map((other) => (
        <SessionOption
          key={other.id}
          title={other.name}
          caption={isOnOtherTrack(other) ? 'Another track' : formatSessionDate(other)}
          lapMs={other.bestLapMs}
          onPress={() => onOpenSession(other)}
        />
      ))}
      {otherSessions.length > maxCount && <Button label="Show more" onPress={() => setMaxCount(2 * maxCount)} />}
    </View>
  );
}

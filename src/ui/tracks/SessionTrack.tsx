import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import type { Session } from '../../core/recording/session';
import { ActionRow } from '../components/ActionRow';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Section } from '../components/Section';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useUnits } from '../hooks/useUnits';
import type { SessionViewProps } from '../sessions/sessionView';
import { TrackNameDialog } from './TrackDialogs';
import { formatTrackLength } from './trackText';
import { useTrack } from './useTrack';

/** The owner's first recording at the track, or without one, their first import. */
function useIsFirstSession({ id, trackId }: Session): boolean {
  return useSessionQuery(
    useCallback(
      ({ sessionHistory }) => {
        const ownSessions = sessionHistory
          .listTrackSessions(trackId ?? '')
          .filter(({ riderName }) => riderName === null);
        return (ownSessions.findLast(({ origin }) => origin === 'recorded') ?? ownSessions.at(-1))?.id === id;
      },
      [id, trackId],
    ),
  );
}

/** Prompts, in one session per track, for the track's name and a check of its line. */
export function NewTrackPrompt({ session }: { session: Session }): ReactNode {
  const track = useTrack(session.trackId);
  const [isNaming, setIsNaming] = useState(false);
  if (!useIsFirstSession(session) || track === null || track.isConfirmed) return null;
  return (
    <Section title="New track">
      <AppText>
        {track.finishGate === null
          ? 'Is the start/finish line on the map where the real one is?'
          : 'Are the start and finish on the map where the real ones are?'}{' '}
        Your times depend on it.
      </AppText>
      <ButtonRow>
        <Button label="Move line" onPress={() => router.navigate(`/tracks/${track.id}/edit`)} />
        <Button label="Yes, name track" onPress={() => setIsNaming(true)} />
      </ButtonRow>
      {isNaming && <TrackNameDialog track={track} onClose={() => setIsNaming(false)} />}
    </Section>
  );
}

export function TrackRow({ session, log }: SessionViewProps): ReactNode {
  const { speedUnit } = useUnits();
  const track = useTrack(session.trackId);
  if (log === null || log.fixes.timeMs.length === 0) return null;
  return track === null ? (
    <ActionRow
      icon="sports-score"
      label="Place start/finish"
      caption="No track was found. If you rode laps or runs, place the line yourself."
      onPress={() => router.navigate(`/sessions/${session.id}/gate`)}
    />
  ) : (
    <ActionRow
      icon="sports-score"
      label="Edit track"
      caption={`${track.name} · ${formatTrackLength(track, speedUnit)}`}
      onPress={() => router.navigate(`/tracks/${track.id}/edit`)}
    />
  );
}

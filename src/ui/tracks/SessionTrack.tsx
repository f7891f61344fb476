import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { formatCount } from '../../core/analysis/analysisText';
import { formatLapDuration } from '../../core/timing/lapText';
import { findRace } from '../../core/timing/race';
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

/** A race's total time, and in the rider's first session at a track, the request to name it and check its line. */
export function TrackNotices({ session, laps }: SessionViewProps): ReactNode {
  const track = useTrack(session.trackId);
  const [isNaming, setIsNaming] = useState(false);
  const isFirstSession = useSessionQuery(
    useCallback(
      ({ sessionHistory }) =>
        sessionHistory.listTrackSessions(session.trackId ?? '').findLast(({ riderName }) => riderName === null)?.id ===
        session.id,
      [session],
    ),
  );
  const race = findRace(laps);
  // Like the opening lap, the total is measured from the launch to a gate crossing.
  const uncertaintyMs = laps.findLast(({ kind }) => kind === 'standing')?.uncertaintyMs ?? null;
  return (
    <>
      {race !== null && (
        <AppText variant="value">
          Race time {formatLapDuration({ ...race, kind: 'standing', uncertaintyMs })},{' '}
          {formatCount(race.lapCount, 'lap')}
        </AppText>
      )}
      {isFirstSession && track?.isConfirmed === false && (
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
        </Section>
      )}
      {track !== null && isNaming && <TrackNameDialog track={track} onClose={() => setIsNaming(false)} />}
    </>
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

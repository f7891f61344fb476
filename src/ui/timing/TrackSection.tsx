import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KMH_PER_MPH, type SpeedUnit } from '../../core/telemetry/units';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Section } from '../components/Section';
import { useUnits } from '../hooks/useUnits';
import type { SessionViewProps } from '../sessions/sessionView';
import { TimingMethodSection } from './TimingMethodSection';
import { useTrack } from './useTrack';

function formatLength(lengthM: number, speedUnit: SpeedUnit): string {
  const lengthKm = lengthM / 1000;
  return speedUnit === 'mph' ? `${(lengthKm / KMH_PER_MPH).toFixed(2)} mi` : `${lengthKm.toFixed(2)} km`;
}

export function TrackSection({ session, log, timing, onOpenDialog }: SessionViewProps): ReactNode {
  const { speedUnit } = useUnits();
  const track = useTrack(session.trackId);
  if (log === null || timing === null || log.fixes.timeMs.length === 0) return null;
  const openGateScreen = (): void => router.navigate(`/sessions/${session.id}/gate`);
  return (
    <>
      <TimingMethodSection session={session} timing={timing} />
      <Section title="Track">
        {track === null ? (
          <>
            <AppText>No track was found in this session. If you rode laps, place the line yourself.</AppText>
            <Button icon="sports-score" label="Place start/finish" onPress={openGateScreen} />
          </>
        ) : (
          <>
            <View>
              <AppText variant="value">{track.name}</AppText>
              <AppText variant="caption">
                {formatLength(track.lengthM, speedUnit)} a lap. Recognized whenever you ride it in this direction.
              </AppText>
            </View>
            <ButtonRow>
              <Button label="Name track" onPress={() => onOpenDialog('trackName')} />
              <Button icon="sports-score" label="Move start/finish" onPress={openGateScreen} />
            </ButtonRow>
          </>
        )}
      </Section>
    </>
  );
}

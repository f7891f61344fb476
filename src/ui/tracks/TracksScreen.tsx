import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatCount } from '../../core/analysis/analysisText';
import type { Track } from '../../core/timing/tracks/track';
import type { Services } from '../../services/createServices';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';
import { Screen } from '../components/Screen';
import { ImportButton } from '../exchange/ImportButton';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useUnits } from '../hooks/useUnits';
import { TrackThumbnail } from '../sessions/TrackOutline';
import { TrackMenu } from './TrackDialogs';
import { formatTrackLength } from './trackText';

function listTrackRows({ tracks, sessions }: Services): { track: Track; sessionCount: number }[] {
  const trackIds = sessions.listInputVersions().map(({ trackId }) => trackId);
  return tracks
    .listTracks()
    .sort((first, second) => first.name.localeCompare(second.name))
    .map((track) => ({ track, sessionCount: trackIds.filter((id) => id === track.id).length }));
}

export function TracksScreen(): ReactNode {
  const rows = useSessionQuery(listTrackRows);
  const { speedUnit } = useUnits();
  const [menuTrack, setMenuTrack] = useState<Track | null>(null);
  return (
    <Screen title="Tracks" headerAction={<ImportButton />} isScrollable={rows.length > 0}>
      {rows.length === 0 && (
        <EmptyState icon="sports-score" text="No tracks yet. Press REC and ride, or import a friend’s track file." />
      )}
      <View>
        {rows.map(({ track, sessionCount }) => (
          <View key={track.id} style={styles.row}>
            <View style={styles.link}>
              <ListRow onPress={() => router.navigate(`/tracks/${track.id}`)}>
                <TrackThumbnail track={track} />
                <RowLabel
                  title={track.name}
                  caption={`${formatTrackLength(track, speedUnit)} · ${formatCount(sessionCount, 'session')}`}
                />
              </ListRow>
            </View>
            <Button
              variant="icon"
              icon="more-vert"
              label={`Options for ${track.name}`}
              onPress={() => setMenuTrack(track)}
            />
          </View>
        ))}
      </View>
      {menuTrack !== null && <TrackMenu track={menuTrack} onClose={() => setMenuTrack(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, link: { flex: 1 } });

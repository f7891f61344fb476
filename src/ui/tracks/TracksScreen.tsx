import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatCount } from '../../core/analysis/analysisText';
import type { Track } from '../../core/timing/tracks/track';
import type { Services } from '../../services/createServices';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';
import { Screen } from '../components/Screen';
import { ImportButton } from '../exchange/ImportButton';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useUnits } from '../hooks/useUnits';
import { TrackThumbnail } from '../sessions/TrackOutline';
import { TrackMenuButton } from './TrackDialogs';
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
  return (
    <Screen title="Tracks" headerAction={<ImportButton />} isScrollable={rows.length > 0}>
      {rows.length === 0 && (
        <EmptyState icon="sports-score" text="No tracks yet. Press REC and ride, or import a friend’s track file." />
      )}
      <View>
        {rows.map(({ track, sessionCount }) => (
          <View key={track.id} style={styles.row}>
            <ListRow role="link" onPress={() => router.navigate(`/tracks/${track.id}`)} style={styles.link}>
              <TrackThumbnail track={track} />
              <RowLabel
                title={track.name}
                caption={`${formatTrackLength(track, speedUnit)} · ${formatCount(sessionCount, 'session')}`}
              />
            </ListRow>
            <TrackMenuButton track={track} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.rule },
  link: { flex: 1, borderBottomWidth: 0 },
}));

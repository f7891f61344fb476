import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../components/Button';
import { ShareFileButton } from '../exchange/ShareFileButton';
import type { SessionViewProps } from './sessionView';

export function SessionActions(props: SessionViewProps): ReactNode {
  const { session, onOpenDialog } = props;
  return (
    <View style={styles.grid}>
      <View style={styles.cell}>
        <ShareFileButton {...props} />
      </View>
      <Button
        icon="insights"
        label="Analysis"
        onPress={() => router.navigate(`/sessions/${session.id}/analysis`)}
        style={styles.cell}
      />
      <Button icon="edit" label="Rename" onPress={() => onOpenDialog('rename')} style={styles.cell} />
      <Button icon="delete-outline" label="Delete" onPress={() => onOpenDialog('delete')} style={styles.cell} />
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  cell: { width: '48.8%' },
}));

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { ShareFileButton } from '../exchange/ShareFileButton';
import { ResultImageButton } from './ResultImageButton';
import type { SessionViewProps } from './sessionView';

export function SessionActions(props: SessionViewProps): ReactNode {
  const { session, analysis } = props;
  return (
    <View style={styles.actions}>
      {session.lapCount > 0 && (
        <Button
          variant="filled"
          icon="insights"
          label="Analysis"
          onPress={() => router.navigate(`/sessions/${session.id}/analysis`)}
        />
      )}
      <ButtonRow>
        <ShareFileButton {...props} />
        {analysis?.bestLap && <ResultImageButton session={session} analysis={analysis} bestLap={analysis.bestLap} />}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({ actions: { gap: space.sm } }));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../components/AppText';
import { ProgressBar } from '../components/ProgressBar';
import type { LapSelection } from './useLapSelection';

/** Shows why the chosen reference is not shown. */
export function ReferenceNotice({ referenceLaps }: Pick<LapSelection, 'referenceLaps'>): ReactNode {
  if (referenceLaps === null || referenceLaps.value?.length) return null;
  return (
    <View style={styles.notice}>
      {referenceLaps.status === 'loading' ? (
        <ProgressBar label="Reading the other session" fraction={referenceLaps.fraction} />
      ) : (
        <AppText variant="caption" color="warning" role="alert">
          {referenceLaps.status === 'failed'
            ? 'The other session’s file could not be read. Choose another lap.'
            : 'That is not a whole lap of this track, in this layout and direction. Choose another lap.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
}));

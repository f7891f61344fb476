import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../components/AppText';
import { ProgressBar } from '../components/ProgressBar';
import type { LapSelection } from './useLapSelection';

/** Says why a lap from another session is not shown. */
export function ReferenceNotice({
  selection: { reference, referenceLogState },
}: {
  selection: LapSelection;
}): ReactNode {
  if (referenceLogState === null || reference !== null) return null;
  return (
    <View style={styles.notice}>
      {referenceLogState.status === 'loading' ? (
        <ProgressBar label="Reading the other session" fraction={referenceLogState.fraction} />
      ) : (
        <AppText variant="caption" color="warning" role="alert">
          {referenceLogState.status === 'failed'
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

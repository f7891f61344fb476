import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { BroadcastError } from '../../core/broadcast/broadcastState';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { useServices } from '../servicesContext';
import { ERROR_TEXTS } from './broadcastText';

export function StreamError({ error }: { error: BroadcastError }): ReactNode {
  const { broadcaster } = useServices();
  return (
    <View style={styles.panel}>
      <View role="alert" style={styles.texts}>
        <AppText variant="value" color="warning">
          {ERROR_TEXTS[error].title}
        </AppText>
        <AppText>{ERROR_TEXTS[error].advice}</AppText>
      </View>
      <ButtonRow>
        <Button label="Dismiss" onPress={broadcaster.stopBroadcast} />
        {(error === 'cameraDenied' || error === 'microphoneDenied') && (
          <Button label="Open phone settings" onPress={broadcaster.openSystemSettings} />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  panel: { gap: space.md, padding: space.md, backgroundColor: colors.surface },
  texts: { gap: space.xs },
}));

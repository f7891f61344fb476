import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useServices } from '../servicesContext';
import { ERROR_TEXTS } from './broadcastText';
import { useBroadcast } from './useBroadcast';

export function StreamError(): ReactNode {
  const { broadcaster } = useServices();
  const error = useBroadcast((state) => state.error);
  if (error === null) return null;
  return (
    <>
      <View style={styles.row}>
        <View role="alert" style={styles.texts}>
          <AppText variant="strong" color="warning">
            {ERROR_TEXTS[error].title}
          </AppText>
          <AppText variant="caption">{ERROR_TEXTS[error].advice}</AppText>
        </View>
        <Button variant="icon" icon="close" label="Dismiss" onPress={broadcaster.stopBroadcast} />
      </View>
      {(error === 'cameraDenied' || error === 'microphoneDenied') && (
        <Button label="Open phone settings" onPress={broadcaster.openSystemSettings} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1 },
});

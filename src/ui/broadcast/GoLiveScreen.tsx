import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { StreamFields } from '../../core/broadcast/streamFields';
import { combineSubscriptions } from '../../core/runtime/subscription';
import { Screen, ScreenContent } from '../components/Screen';
import { useHasSpaceForFooter } from '../hooks/useHasSpaceForFooter';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useServices } from '../servicesContext';
import { StreamActions } from './StreamActions';
import { StreamFieldSections } from './StreamFieldSections';
import { StreamMonitor } from './StreamMonitor';
import { useBroadcast } from './useBroadcast';
import { useStreamForm } from './useStreamForm';

/** Where the preview, the stream's error and the fields that can be invalid are. */
const TOP_POSITION = { y: 0, animated: false };

/** The header, the status row and their margins, in landscape. */
const NON_PICTURE_HEIGHT = 140;

function GoLiveContent({ initialFields }: { initialFields: StreamFields }): ReactNode {
  const form = useStreamForm(initialFields);
  const isLandscape = useIsLandscape();
  const hasSpaceForFooter = useHasSpaceForFooter();
  const error = useBroadcast((state) => state.error);
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (error !== null) scrollView.current?.scrollTo(TOP_POSITION);
  }, [error]);

  function startBroadcast(): void {
    void form.startBroadcast();
    Keyboard.dismiss();
    scrollView.current?.scrollTo(TOP_POSITION);
  }

  return (
    <View style={styles.columns}>
      {isLandscape && (
        <View style={styles.monitorColumn}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <StreamMonitor />
          </ScrollView>
        </View>
      )}
      <View style={styles.formColumn}>
        <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
          <ScreenContent>
            {!isLandscape && <StreamMonitor />}
            <StreamFieldSections form={form} />
          </ScreenContent>
        </ScrollView>
        {hasSpaceForFooter && <StreamActions form={form} onStart={startBroadcast} />}
      </View>
    </View>
  );
}

export function GoLiveScreen(): ReactNode {
  const { streamProfile, broadcaster, capture } = useServices();
  const [initialFields, setInitialFields] = useState<StreamFields | null>(null);
  useEffect(() => void streamProfile.readFields().then(setInitialFields), [streamProfile]);
  useFocusEffect(
    useCallback(() => combineSubscriptions(capture.watchUsbDevices(), broadcaster.stopPreview), [capture, broadcaster]),
  );
  return (
    <Screen title="Go Live" isScrollable={false}>
      {initialFields !== null && <GoLiveContent initialFields={initialFields} />}
    </Screen>
  );
}

const styles = StyleSheet.create(({ space }, { screen }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  monitorColumn: {
    flex: 1.15,
    maxWidth: ((screen.height - NON_PICTURE_HEIGHT) * 16) / 9,
    marginTop: space.lg,
    marginLeft: space.lg,
    marginRight: space.sm,
  },
  formColumn: { flex: 1 },
}));

import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { isBroadcasting } from '../../core/broadcast/broadcastState';
import { findShareableLink, type StreamFields } from '../../core/broadcast/streamFields';
import { combineSubscriptions } from '../../core/runtime/subscription';
import { Button } from '../components/Button';
import { Screen, ScreenContent } from '../components/Screen';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useServices } from '../servicesContext';
import { MuteButton } from './MuteButton';
import { StreamError } from './StreamError';
import { StreamFieldSections } from './StreamFieldSections';
import { StreamMonitor, StreamNotices } from './StreamMonitor';
import { useBroadcast } from './useBroadcast';
import { useStreamForm, type StreamForm } from './useStreamForm';

function StreamActions({ form, onStart }: { form: StreamForm; onStart: () => void }): ReactNode {
  const { broadcaster } = useServices();
  const isActive = useBroadcast(isBroadcasting);
  const hasError = useBroadcast(({ error }) => error !== null);
  const hasWatchLink = useWatch({ control: form.control, compute: (fields) => findShareableLink(fields) !== null });
  return (
    <View style={styles.footer}>
      <StreamNotices />
      <StreamError />
      <View style={styles.buttons}>
        <Button icon="share" label="Share" isDisabled={!hasWatchLink} onPress={form.shareWatchLink} />
        {isActive && <MuteButton />}
        {isActive ? (
          <Button variant="filled" label="Stop" onPress={broadcaster.stopBroadcast} style={styles.fill} />
        ) : (
          <Button variant="filled" label={hasError ? 'Retry' : 'Start'} onPress={onStart} style={styles.fill} />
        )}
      </View>
    </View>
  );
}

function GoLiveContent({ initialFields }: { initialFields: StreamFields }): ReactNode {
  const form = useStreamForm(initialFields);
  const isLandscape = useIsLandscape();
  const scrollView = useRef<ScrollView>(null);

  function startBroadcast(): void {
    void form.startBroadcast();
    // The preview and the fields that can be invalid are at the top.
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <View style={styles.columns}>
      {isLandscape && (
        <View style={styles.monitorColumn}>
          <StreamMonitor />
        </View>
      )}
      <View style={styles.fill}>
        <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
          <ScreenContent>
            {!isLandscape && <StreamMonitor />}
            <StreamFieldSections form={form} />
          </ScreenContent>
        </ScrollView>
        <StreamActions form={form} onStart={startBroadcast} />
      </View>
    </View>
  );
}

export function GoLiveScreen(): ReactNode {
  const { streamProfile, broadcaster } = useServices();
  const [initialFields, setInitialFields] = useState<StreamFields | null>(null);
  useEffect(() => void streamProfile.readFields().then(setInitialFields), [streamProfile]);
  useFocusEffect(
    useCallback(() => combineSubscriptions(broadcaster.watchUsbDevices(), broadcaster.stopPreview), [broadcaster]),
  );
  return (
    <Screen title="Go Live" isScrollable={false}>
      {initialFields !== null && <GoLiveContent initialFields={initialFields} />}
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors, space }, { screen }) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  // A 16:9 picture no wider than the screen's height leaves room for the header and the status row.
  monitorColumn: { flex: 1, maxWidth: screen.height, paddingTop: space.lg, paddingLeft: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
}));

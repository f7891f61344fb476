import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useShallow } from 'zustand/react/shallow';

import { isBroadcasting } from '../../core/broadcast/broadcastState';
import { findShareableLink } from '../../core/broadcast/streamFields';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useServices } from '../servicesContext';
import { listNotices } from './broadcastText';
import { MuteButton } from './MuteButton';
import { useBroadcast } from './useBroadcast';
import type { StreamForm } from './useStreamForm';

/** Go Live's footer: the current notices, Share, mute, and Start, Retry or Stop. */
export function StreamActions({ form, onStart }: { form: StreamForm; onStart: () => void }): ReactNode {
  const { broadcaster } = useServices();
  const isActive = useBroadcast(isBroadcasting);
  const hasError = useBroadcast(({ error }) => error !== null);
  const notices = useBroadcast(useShallow(listNotices));
  const hasWatchLink = useWatch({ control: form.control, compute: (fields) => findShareableLink(fields) !== null });
  return (
    <View style={styles.footer}>
      {notices.map((notice) => (
        <AppText key={notice} variant="caption" color="warning" role="alert">
          {notice}
        </AppText>
      ))}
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

const styles = StyleSheet.create(({ colors, space }) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
}));

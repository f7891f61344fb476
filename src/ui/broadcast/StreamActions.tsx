import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isBroadcasting } from '../../core/broadcast/broadcastState';
import { findShareableLink } from '../../core/broadcast/streamFields';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useSecondTap } from '../components/useSecondTap';
import { useServices } from '../servicesContext';
import { listNotices } from './broadcastText';
import { MuteButton } from './MuteButton';
import { useBroadcast, useCapture } from './useBroadcast';
import type { StreamForm } from './useStreamForm';

/** The watch link's error is repeated here, because its field can be off screen and it does not block Start. */
function useNotices({ control }: StreamForm): string[] {
  const { phoneGps, videoRecorder } = useServices();
  const isActive = useBroadcast(isBroadcasting);
  const hasLocation = useStore(phoneGps.permissionStore, (permission) => permission === 'granted');
  const isVideoOn = useStore(videoRecorder.store, ({ status }) => status !== 'off');
  const { errors } = useFormState({ control });
  return [
    ...useCapture(useShallow(listNotices)),
    isActive && !hasLocation && 'No precise location: no GPS laps or map',
    !isActive && isVideoOn && 'Video is recording until STOP on the Console',
    errors.watchLink !== undefined && 'The new watch link is not valid, and was not saved',
  ].filter((notice) => notice !== false);
}

/** Go Live's footer: the current notices, Share, mute, and Start, Retry or Stop. */
export function StreamActions({ form, onStart }: { form: StreamForm; onStart: () => void }): ReactNode {
  const { broadcaster } = useServices();
  const isActive = useBroadcast(isBroadcasting);
  const hasError = useBroadcast(({ error }) => error !== null);
  const notices = useNotices(form);
  const hasWatchLink = useWatch({ control: form.control, compute: (fields) => findShareableLink(fields) !== null });
  const secondTap = useSecondTap();
  const requestStart = (): void =>
    secondTap.confirmWhileRiding({ prompt: 'Go live now?', label: 'Confirm Start', onConfirm: onStart });
  return (
    <View style={styles.footer}>
      {secondTap.control !== null && <View style={styles.secondTap}>{secondTap.control}</View>}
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
          <Button variant="filled" label={hasError ? 'Retry' : 'Start'} onPress={requestStart} style={styles.fill} />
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
  secondTap: { marginBottom: space.xl },
  buttons: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
}));

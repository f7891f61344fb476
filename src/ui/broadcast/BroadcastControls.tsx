import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { isBroadcasting, type BroadcastState } from '../../core/broadcast/broadcastState';
import type { PaletteColor } from '../../core/graphics/palette';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { formatBitrate, STATUS_LABELS, WEAK_CONNECTION_TEXT } from './broadcastText';
import { MuteButton } from './MuteButton';
import { useBroadcast, useElapsedText } from './useBroadcast';

const LABEL = 'Go Live';
const TEXT_PROPS = { color: 'background', allowFontScaling: false, numberOfLines: 1 } as const;

function openGoLive(): void {
  router.navigate('/go-live');
}

function selectDetailText({ status, isConnectionWeak, isMuted, sentBitrateBps }: BroadcastState): string | null {
  if (status !== 'live') return null;
  if (isConnectionWeak) return WEAK_CONNECTION_TEXT;
  if (isMuted) return 'Muted';
  return sentBitrateBps === null ? null : formatBitrate(sentBitrateBps);
}

function ElapsedTime(): ReactNode {
  return (
    <AppText variant="strong" {...TEXT_PROPS}>
      {useElapsedText()}
    </AppText>
  );
}

function StatusButton(): ReactNode {
  const status = useBroadcast((state) => state.status);
  const color = useBroadcast((state) => (state.isConnectionWeak ? 'warning' : STATUS_LABELS[state.status].color));
  const detailText = useBroadcast(selectDetailText);
  const { text } = STATUS_LABELS[status];
  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      aria-valuetext={text}
      onPress={openGoLive}
      style={({ pressed }) => styles.statusButton(color, pressed)}
    >
      <View style={styles.statusLine}>
        <AppText variant="strong" {...TEXT_PROPS}>
          {text}
        </AppText>
        {status === 'live' && <ElapsedTime />}
      </View>
      {detailText !== null && (
        <AppText variant="label" {...TEXT_PROPS}>
          {detailText}
        </AppText>
      )}
    </Pressable>
  );
}

/** The Console's Go Live button, which shows the stream's state, and its mute. */
export function BroadcastControls(): ReactNode {
  const isActive = useBroadcast(isBroadcasting);
  const hasError = useBroadcast(({ error }) => error !== null);
  return (
    <View style={styles.controls}>
      {isActive || hasError ? (
        <StatusButton />
      ) : (
        <Button icon="sensors" label={LABEL} onPress={openGoLive} style={styles.fill} />
      )}
      {isActive && <MuteButton />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: { flex: 1, flexDirection: 'row', gap: theme.space.xs },
  fill: { flex: 1 },
  statusButton: (color: PaletteColor, isPressed: boolean) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.cornerRadius,
    backgroundColor: theme.colors[color],
    opacity: isPressed ? theme.pressedOpacity : 1,
  }),
  statusLine: { flexDirection: 'row', gap: 6 },
}));

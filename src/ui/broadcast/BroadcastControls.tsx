import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { isBroadcasting, type BroadcastState } from '../../core/broadcast/broadcastState';
import type { PaletteColor } from '../../core/graphics/palette';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Touchable } from '../components/Touchable';
import { formatBitrate, STATUS_LABELS, WEAK_CONNECTION_TEXT } from './broadcastText';
import { MuteButton } from './MuteButton';
import { useBroadcast, useDisplayedStatus, useElapsedText } from './useBroadcast';

const LABEL = 'Go Live';
const TEXT_PROPS = { allowFontScaling: false, numberOfLines: 1 } as const;

function openGoLive(): void {
  router.navigate('/go-live');
}

function selectDetailText({ isConnectionWeak, isMuted, sentBitrateBps }: BroadcastState): string | null {
  if (isConnectionWeak) return WEAK_CONNECTION_TEXT;
  if (isMuted) return 'Muted';
  return sentBitrateBps === null ? null : formatBitrate(sentBitrateBps);
}

function ElapsedTime({ color }: { color: PaletteColor }): ReactNode {
  return (
    <AppText variant="strong" color={color} {...TEXT_PROPS}>
      {useElapsedText()}
    </AppText>
  );
}

function StatusButton(): ReactNode {
  const status = useDisplayedStatus();
  const color = useBroadcast((state) => (state.isConnectionWeak ? 'warning' : STATUS_LABELS[status].color));
  const detailText = useBroadcast(selectDetailText);
  const { text } = STATUS_LABELS[status];
  return (
    <Touchable aria-label={LABEL} aria-valuetext={text} onPress={openGoLive} style={styles.statusButton(color)}>
      <View style={styles.statusLine}>
        <AppText variant="strong" color={color} {...TEXT_PROPS}>
          {text}
        </AppText>
        {status === 'live' && <ElapsedTime color={color} />}
      </View>
      {status === 'live' && detailText !== null && (
        <AppText variant="label" style={styles.detail} color={color} {...TEXT_PROPS}>
          {detailText}
        </AppText>
      )}
    </Touchable>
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
  statusButton: (color: PaletteColor) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: theme.borderWidth,
    borderRadius: theme.cornerRadius,
    borderColor: theme.colors[color],
  }),
  statusLine: { flexDirection: 'row', gap: 6 },
  detail: { letterSpacing: 0 },
}));

import { createElement, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { isBroadcasting, type BroadcastError } from '../../core/broadcast/broadcastState';
import { isPermissionError } from '../../core/capture/captureState';
import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { ProblemPanel } from '../components/ProblemPanel';
import { Statistic } from '../components/Statistic';
import { useServices } from '../servicesContext';
import { ERROR_TEXTS, formatBitrate, STATUS_LABELS, WEAK_CONNECTION_TEXT } from './broadcastText';
import { StreamPreviewContext } from './streamPreviewContext';
import { useBroadcast, useDisplayedStatus, useElapsedText } from './useBroadcast';

function StreamError({ error }: { error: BroadcastError }): ReactNode {
  const { broadcaster, capture } = useServices();
  const isPreviewError = useBroadcast((state) => state.previewError !== null);
  return (
    <ProblemPanel {...ERROR_TEXTS[error]}>
      <Button label="Dismiss" onPress={broadcaster.stopBroadcast} />
      {isPreviewError && <Button label="Retry" onPress={broadcaster.startPreview} />}
      {isPermissionError(error) && <Button label="Open phone settings" onPress={capture.openSystemSettings} />}
    </ProblemPanel>
  );
}

function StatusBadge(): ReactNode {
  return (
    <View role="status" aria-label="Stream state">
      <Badge {...STATUS_LABELS[useDisplayedStatus()]} />
    </View>
  );
}

function StreamStatistics(): ReactNode {
  const sentBitrateBps = useBroadcast((state) => state.sentBitrateBps);
  return (
    <>
      <Statistic label="Bitrate" value={sentBitrateBps === null ? ABSENT_TEXT : formatBitrate(sentBitrateBps)} />
      <Statistic label="Elapsed" value={useElapsedText() ?? ABSENT_TEXT} />
    </>
  );
}

function StatusRow(): ReactNode {
  const { broadcaster } = useServices();
  const isActive = useBroadcast(isBroadcasting);
  const isConnectionWeak = useBroadcast((state) => state.isConnectionWeak);
  return (
    <View style={styles.statusRow}>
      <View style={styles.badges}>
        <StatusBadge />
        {isConnectionWeak && <Badge text={WEAK_CONNECTION_TEXT} color="warning" />}
      </View>
      {isActive ? <StreamStatistics /> : <Button label="Close preview" onPress={broadcaster.stopPreview} />}
    </View>
  );
}

/** The picture that viewers get, with the stream's state below it, or the reason that there is none. */
export function StreamMonitor(): ReactNode {
  const { broadcaster } = useServices();
  const streamPreview = createElement(useContext(StreamPreviewContext));
  const isCameraOpen = useBroadcast((state) => state.isPreviewOpen || isBroadcasting(state));
  const error = useBroadcast((state) => state.error ?? state.previewError);
  if (error !== null) return <StreamError error={error} />;
  if (!isCameraOpen) {
    return (
      <View style={[styles.frame, styles.closedFrame]}>
        <StatusBadge />
        <Button icon="videocam" label="Preview" onPress={broadcaster.startPreview} />
        <AppText variant="caption">Aim the camera. Nothing is sent.</AppText>
      </View>
    );
  }
  return (
    <View style={styles.monitor}>
      <View accessible role="img" aria-label="Stream preview" style={styles.frame}>
        {streamPreview}
      </View>
      <StatusRow />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  monitor: { gap: space.sm },
  frame: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden', backgroundColor: colors.surface },
  closedFrame: { alignItems: 'center', justifyContent: 'center', gap: space.md },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  badges: { flexGrow: 1, alignItems: 'flex-start', gap: space.xs },
}));

import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { Size } from '../../core/graphics/displayList';
import { buildQrCode } from '../../core/graphics/qrCode';
import type { ActiveRecording } from '../../core/recording/recorder';
import { getSyncCodeText } from '../../core/recording/syncFlasher';
import { DisplayListView } from '../components/DisplayListView';
import { useLiveSample } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';

const MAX_CODE_SIDE_PX = 250;

/** The QR code of the recording's start time and elapsed time. It keeps its space while it is hidden. */
export function SyncCodeView({ recording }: { recording: ActiveRecording }): ReactNode {
  const flasherState = useStore(useServices().syncFlasher.store);
  const text = useLiveSample(({ timeMs }) => getSyncCodeText(recording, flasherState, timeMs));
  const buildCode = useCallback((size: Size) => (text === null ? [] : buildQrCode(text, size)), [text]);
  return (
    <View style={styles.container}>
      <DisplayListView
        role="img"
        aria-label="Sync code"
        aria-hidden={text === null}
        buildDynamicLayer={buildCode}
        style={styles.code}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  code: { flex: 1, maxHeight: MAX_CODE_SIDE_PX },
});

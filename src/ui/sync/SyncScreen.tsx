import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { FLASH_INTERVAL_MS } from '../../core/recording/syncFlasher';
import { clampValue } from '../../core/runtime/clampValue';
import { combineSubscriptions } from '../../core/runtime/subscription';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';
import { Screen } from '../components/Screen';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useLiveSample } from '../hooks/useLiveStore';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';
import { SyncCodeView } from './SyncCodeView';

function Countdown(): ReactNode {
  const nextFlashMs = useStore(useServices().syncFlasher.store, (state) => state.nextFlashMs);
  const remainingSeconds = useLiveSample(({ timeMs }) =>
    Math.ceil(clampValue((nextFlashMs ?? Infinity) - timeMs, 0, FLASH_INTERVAL_MS) / 1000),
  );
  return <AppText variant="value">Next flash in {remainingSeconds} s</AppText>;
}

function WhiteFlash(): ReactNode {
  const { syncFlasher } = useServices();
  const isWhite = useStore(syncFlasher.store, (state) => state.isWhite);
  useLayoutEffect(() => {
    if (!isWhite) return undefined;
    // The first frame after this commit is the one that displays white.
    const frameId = requestAnimationFrame(syncFlasher.confirmWhiteShown);
    return () => cancelAnimationFrame(frameId);
  }, [isWhite, syncFlasher]);
  return isWhite && <View role="img" aria-label="Flash" style={styles.flash} />;
}

export function SyncScreen(): ReactNode {
  const { syncFlasher, recorder, sensorReferences, sessionModeReferences } = useServices();
  const { recording, flashCount: recordedFlashCount } = useStore(recorder.store);
  const shownFlashCount = useStore(syncFlasher.store, (state) => state.flashCount);
  const isLandscape = useIsLandscape();
  useWhileVisible(
    useCallback(
      () =>
        combineSubscriptions(sensorReferences.acquire(), sessionModeReferences.acquire(), syncFlasher.startFlashing()),
      [sensorReferences, sessionModeReferences, syncFlasher],
    ),
  );
  return (
    <>
      <Screen title="Sync" isScrollable={false}>
        <View style={styles.content}>
          <View style={styles.marks(isLandscape)}>
            {recording !== null && <SyncCodeView recording={recording} />}
            <View style={styles.flashCount}>
              <AppText variant="label">Flashes so far</AppText>
              <FittedText
                label="Flash count"
                text={String(recording === null ? shownFlashCount : recordedFlashCount)}
              />
            </View>
          </View>
          <Countdown />
          <AppText color={recording === null ? 'warning' : 'secondaryText'} style={styles.hint}>
            {recording === null
              ? 'Not recording, so flashes are not saved. Press REC on the Console first.'
              : 'Show this code to the camera for two seconds. Film a flash for the best sync.'}
          </AppText>
        </View>
      </Screen>
      <WhiteFlash />
    </>
  );
}

const styles = StyleSheet.create(({ colors, space, maxContentWidth }) => ({
  content: { flex: 1, alignItems: 'center', gap: space.sm, padding: space.lg },
  marks: (isLandscape: boolean) => ({
    flex: 1,
    width: '100%',
    maxWidth: maxContentWidth,
    flexDirection: isLandscape ? 'row' : 'column',
    gap: space.lg,
  }),
  flashCount: { flex: 1, alignItems: 'center' },
  hint: { textAlign: 'center' },
  flash: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.text },
}));

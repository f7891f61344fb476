import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { layOutLeanDial } from '../../core/graphics/leanDial';
import type { LeanStatus } from '../../core/lean/leanMonitor';
import { ZERO_HOLD_MS } from '../../core/lean/leanZero';
import type { ZeroOutcome } from '../../core/lean/zeroHold';
import { clampValue } from '../../core/runtime/clampValue';
import { isRiding } from '../../core/telemetry/ridingSpeed';
import { SAMPLE_INTERVAL_MS } from '../../core/telemetry/sample';
import { showErrorToast, showToast } from '../components/toasts';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useLiveSample, useLiveStore } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import { LeanDial } from './LeanDial';
import { describePeak, formatLean, roundLean, ZERO_HINT, ZERO_OUTCOME_TEXTS } from './leanText';

function describeDial({ isZeroMissing, isMountSuspect, peak }: LeanStatus, leanDeg: number | null): string {
  if (isZeroMissing) return 'Not calibrated';
  return `${formatLean(leanDeg)}. ${isMountSuspect ? 'check mount' : describePeak(peak)}`;
}

/** The progress by the next tick, so that the last frame is complete. Null while the dial is not held. */
function useHoldFraction(): number | null {
  const startMs = useStore(useServices().zeroHold.store, (state) => state.startMs);
  return useLiveSample(({ timeMs }) =>
    startMs === null ? null : clampValue((timeMs + SAMPLE_INTERVAL_MS - startMs) / ZERO_HOLD_MS, 0, 1),
  );
}

export function LeanIndicator(): ReactNode {
  const { leanMonitor, zeroHold, haptics, sampler } = useServices();
  const [size, onLayout] = useLayoutSize();
  const layout = useMemo(() => size && layOutLeanDial(size), [size]);
  const status = useLiveStore(leanMonitor.store, (state) => state);
  const leanDeg = useLiveSample(({ values }) => (values.leanDeg === null ? null : roundLean(values.leanDeg)));
  const holdFraction = useHoldFraction();
  // A screen rotation remounts the dial, which then gets no release event.
  useEffect(() => zeroHold.cancelHold, [zeroHold]);

  function reportOutcome(outcome: ZeroOutcome): void {
    if (outcome !== 'set') return showErrorToast(ZERO_OUTCOME_TEXTS[outcome]);
    haptics.playImpact();
    showToast(ZERO_OUTCOME_TEXTS.set);
  }
  // On a smooth straight, the rider's body on the dial could register as a long-press at rest.
  const startHold = (): void => (isRiding(sampler) ? reportOutcome('moving') : zeroHold.startHold(reportOutcome));
  const releaseHold = (): void => {
    if (zeroHold.releaseHold()) showToast(ZERO_HINT);
  };

  return (
    // A Pressable cancels its long-press when the finger moves by 10 px, which a glove on an idling bike does.
    <View
      accessible
      role="button"
      aria-label="Lean indicator"
      aria-valuetext={describeDial(status, leanDeg)}
      accessibilityHint={ZERO_HINT}
      accessibilityActions={[{ name: 'longpress', label: 'Set zero' }]}
      onAccessibilityAction={startHold}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startHold}
      onResponderRelease={releaseHold}
      onResponderTerminate={zeroHold.cancelHold}
      onLayout={onLayout}
      style={styles.indicator}
    >
      {layout !== null && <LeanDial layout={layout} status={status} leanDeg={leanDeg} holdFraction={holdFraction} />}
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });

import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { findPeakLean } from '../../core/lean/peakLean';
import type { Lap } from '../../core/telemetry/lap';
import type { TelemetryLog } from '../../core/telemetry/telemetryLog';
import { AppText } from '../components/AppText';
import { describePeak, formatPeak } from './leanText';

function SidePeak({ side, peakDeg }: { side: 'L' | 'R'; peakDeg: number | null }): ReactNode {
  return (
    <View style={styles.side}>
      <AppText variant="label">{side}</AppText>
      <AppText variant="strong">{formatPeak(peakDeg)}</AppText>
    </View>
  );
}

export function LapPeakLean({ lap: { startMs, durationMs }, log }: { lap: Lap; log: TelemetryLog }): ReactNode {
  const peak = useMemo(() => findPeakLean(log, startMs, startMs + durationMs), [log, startMs, durationMs]);
  if (log.channels.leanDeg === undefined) return null;
  return (
    <View accessible role="group" aria-label={describePeak(peak)} style={styles.peaks}>
      <SidePeak side="L" peakDeg={peak.leftDeg} />
      <SidePeak side="R" peakDeg={peak.rightDeg} />
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  peaks: { flexDirection: 'row', gap: space.sm },
  side: { flexDirection: 'row', alignItems: 'baseline', gap: 3, minWidth: 40 },
}));

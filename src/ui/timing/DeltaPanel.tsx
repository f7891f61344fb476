import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { ABSENT_TEXT, formatDelta, formatRunningTime } from '../../core/telemetry/formatting';
import { KMH_PER_MPS } from '../../core/telemetry/units';
import { isGpsPoor } from '../../core/timing/gates/lapClassifier';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';
import { useLiveSample, useLiveStore } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import { TimingHint } from './TimingHint';

const FULL_SCALE_MS = 2000;

interface DeltaPanelProps {
  deltaMs: number | null;
  noteLabel: string;
  noteText: string;
  noteColor: PaletteColor;
}

/** Grows left from the center when faster. The square root makes a tenth visible and still leaves room for 2 s. */
function DeltaBar({ deltaMs, color }: { deltaMs: number; color: PaletteColor }): ReactNode {
  const widthPercent = 50 * Math.sqrt(Math.min(1, Math.abs(deltaMs) / FULL_SCALE_MS));
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill(color), { left: `${deltaMs < 0 ? 50 - widthPercent : 50}%`, width: `${widthPercent}%` }]}
      />
      <View style={styles.center} />
    </View>
  );
}

export function DeltaPanel({ deltaMs, noteLabel, noteText, noteColor }: DeltaPanelProps): ReactNode {
  const roundedMs = 10 * Math.round((deltaMs ?? 0) / 10);
  const color = roundedMs === 0 ? 'text' : roundedMs < 0 ? 'faster' : 'slower';
  return (
    <>
      <View style={styles.row}>
        <FittedText
          label="Delta"
          text={deltaMs === null ? ABSENT_TEXT : formatDelta(roundedMs)}
          templateText="+0.00"
          color={color}
          align="left"
          style={styles.number}
        />
        <View accessible role="group" aria-label={noteLabel} aria-valuetext={noteText} style={styles.note}>
          <AppText variant="label" allowFontScaling={false} style={styles.noteLabel}>
            {noteLabel}
          </AppText>
          <AppText variant="value" color={noteColor} allowFontScaling={false} style={styles.noteText}>
            {noteText}
          </AppText>
        </View>
      </View>
      <DeltaBar deltaMs={roundedMs} color={color} />
    </>
  );
}

export function LiveDelta(): ReactNode {
  const { liveDeltaStore } = useServices();
  // Read at each tick, so that a 25 Hz receiver does not render more often than the other instruments.
  const { deltaMs, predictedLapMs } = useLiveSample(liveDeltaStore.getState);
  const reference = useLiveStore(liveDeltaStore, (state) => state.reference);
  const gpsProblem = useLiveSample(({ values: { fix, speedKmh } }) => {
    if (fix === null) return 'No GPS';
    return isGpsPoor(fix.accuracyM ?? NaN, (speedKmh ?? 0) / KMH_PER_MPS) ? 'Poor GPS' : null;
  });
  if (reference === null && gpsProblem === null)
    return <TimingHint text="The delta appears after your first timed lap." />;
  return (
    <DeltaPanel
      deltaMs={deltaMs}
      noteLabel={reference === 'allTime' ? 'Predicted · vs all-time' : 'Predicted'}
      noteText={gpsProblem ?? (predictedLapMs === null ? ABSENT_TEXT : formatRunningTime(predictedLapMs + 50))}
      noteColor={gpsProblem === null ? 'text' : 'warning'}
    />
  );
}

const styles = StyleSheet.create(({ colors, space }, { screen }) => {
  const noteFontSize = Math.max(22, Math.round(screen.height * 0.036));
  return {
    row: { flex: 3, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    number: { marginVertical: -3 },
    note: { alignItems: 'flex-end' },
    noteLabel: { lineHeight: 14, letterSpacing: 0 },
    noteText: { fontSize: noteFontSize, lineHeight: noteFontSize + 2 },
    track: { flex: 1, alignItems: 'center', backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.rule },
    fill: (color: PaletteColor) => ({ position: 'absolute', top: -1, bottom: -1, backgroundColor: colors[color] }),
    center: { flex: 1, width: 2, backgroundColor: colors.text },
  };
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getDeltaColor, type PaletteColor } from '../../core/graphics/palette';
import { ABSENT_TEXT, formatDelta } from '../../core/telemetry/formatting';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';

const FULL_SCALE_MS = 2000;

interface DeltaPanelProps {
  deltaMs: number | null;
  noteLabel: string;
  noteText: string;
  noteColor: PaletteColor;
}

/** The color follows the rounded text, so that +0.00 is neither faster nor slower. */
export function describeDelta(deltaMs: number | null): { text: string; color: PaletteColor } {
  const roundedMs = 10 * Math.round((deltaMs ?? 0) / 10);
  return { text: deltaMs === null ? ABSENT_TEXT : formatDelta(roundedMs), color: getDeltaColor(roundedMs) };
}

/** Grows left from the center when faster. The square root makes a tenth visible and still leaves room for 2 s. */
export function DeltaBar(props: { deltaMs: number | null }): ReactNode {
  const deltaMs = props.deltaMs ?? 0;
  const { color } = describeDelta(deltaMs);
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
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <FittedText label="Delta" {...describeDelta(deltaMs)} templateText="+0.00" align="left" isTight />
        <View accessible role="group" aria-label={noteLabel} aria-valuetext={noteText} style={styles.note}>
          <AppText variant="label" allowFontScaling={false} numberOfLines={1} style={styles.noteLabel}>
            {noteLabel}
          </AppText>
          <AppText variant="value" color={noteColor} allowFontScaling={false} style={styles.noteText}>
            {noteText}
          </AppText>
        </View>
      </View>
      <DeltaBar deltaMs={deltaMs} />
    </View>
  );
}

function getNoteFontSize(screenHeight: number): number {
  return Math.max(22, Math.round(screenHeight * 0.036));
}

const styles = StyleSheet.create(({ colors, space }, { screen }) => ({
  panel: { flex: 0.62, gap: 2, maxHeight: Math.max(screen.width, screen.height) / 8, marginTop: 2 },
  row: { flex: 3, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { maxWidth: '55%', alignItems: 'flex-end' },
  noteLabel: { lineHeight: 14, letterSpacing: 0 },
  noteText: { fontSize: getNoteFontSize(screen.height), lineHeight: getNoteFontSize(screen.height) + 2 },
  track: { flex: 1, alignItems: 'center', backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.rule },
  fill: (color: PaletteColor) => ({ position: 'absolute', top: -1, bottom: -1, backgroundColor: colors[color] }),
  center: { flex: 1, width: 2, backgroundColor: colors.text },
}));

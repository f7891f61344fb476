import { useCallback, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Rect } from '../../core/graphics/displayList';
import { buildLeanDial, buildZeroProgress, type LeanDialLayout } from '../../core/graphics/leanDial';
import { PALETTE, type PaletteColor } from '../../core/graphics/palette';
import type { LeanStatus } from '../../core/lean/leanMonitor';
import type { PeakLean } from '../../core/lean/peakLean';
import { AppText } from '../components/AppText';
import { DisplayListView } from '../components/DisplayListView';
import { FittedText } from '../components/FittedText';
import { formatLean, formatPeak } from './leanText';

interface LeanDialProps {
  layout: LeanDialLayout;
  status: LeanStatus;
  leanDeg: number | null;
  /** Progress of the long-press from 0 to 1, or null. */
  holdFraction: number | null;
}

interface DialTextProps {
  fontSize: number;
  color?: PaletteColor;
  children: ReactNode;
}

function convertToStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

function listSignedPeaksDeg({ leftDeg, rightDeg }: PeakLean): number[] {
  return [leftDeg === null ? null : -leftDeg, rightDeg].filter((peakDeg) => peakDeg !== null);
}

function DialText({ fontSize, color, children }: DialTextProps): ReactNode {
  return (
    <AppText variant="strong" color={color} allowFontScaling={false} numberOfLines={1} style={{ fontSize }}>
      {children}
    </AppText>
  );
}

function Caption({ layout, status, holdFraction }: LeanDialProps): ReactNode {
  const fontSize = 0.85 * layout.captionBox.height;
  const renderText = (text: string, color?: PaletteColor): ReactNode => (
    <DialText fontSize={fontSize} color={color}>
      {text}
    </DialText>
  );
  if (holdFraction !== null) {
    return (
      <View role="progressbar" aria-label="Setting zero" aria-valuenow={Math.round(holdFraction * 100)}>
        {renderText('Keep holding')}
      </View>
    );
  }
  if (status.isZeroMissing) return renderText('Hold to zero lean', 'secondaryText');
  if (status.isMountSuspect) return renderText('check mount', 'warning');
  return (
    <View style={styles.peaks}>
      {renderText(`L ${formatPeak(status.peak.leftDeg)}`)}
      <DialText fontSize={0.8 * fontSize} color="secondaryText">
        peak
      </DialText>
      {renderText(`R ${formatPeak(status.peak.rightDeg)}`)}
    </View>
  );
}

export function LeanDial(props: LeanDialProps): ReactNode {
  const { layout, status, leanDeg, holdFraction } = props;
  const color = status.isMountSuspect ? 'warning' : 'text';
  const buildDial = useCallback(
    () =>
      holdFraction === null
        ? buildLeanDial(layout, { leanDeg, peaksDeg: listSignedPeaksDeg(status.peak), color: PALETTE[color] })
        : buildZeroProgress(layout, holdFraction),
    [layout, leanDeg, status.peak, color, holdFraction],
  );
  return (
    <DisplayListView buildDynamicLayer={buildDial} style={styles.dial}>
      <View style={[styles.centered, convertToStyle(layout.valueBox)]}>
        {status.isZeroMissing ? (
          <DialText fontSize={0.46 * layout.valueBox.height} color="warning">
            Not calibrated
          </DialText>
        ) : (
          <FittedText label="Lean angle" text={formatLean(leanDeg)} templateText="+00.0°" color={color} />
        )}
      </View>
      <View style={[styles.centered, convertToStyle(layout.captionBox)]}>
        <Caption {...props} />
      </View>
    </DisplayListView>
  );
}

const styles = StyleSheet.create({
  // The texts change during a long-press, and a touch that began on a removed view would never end.
  dial: { flex: 1, pointerEvents: 'none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  peaks: { flexDirection: 'row', alignSelf: 'stretch', alignItems: 'baseline', justifyContent: 'space-between' },
});

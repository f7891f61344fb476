import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { findStartLine } from '../../core/analysis/startLine';
import { trimToTrack } from '../../core/exchange/trackTrim';
import { getInsetRect, type Size } from '../../core/graphics/displayList';
import { buildGateMarker } from '../../core/graphics/gateMarker';
import { PALETTE } from '../../core/graphics/palette';
import { buildTrackOutline, fitMapProjection } from '../../core/graphics/trackMap';
import type { Lap } from '../../core/telemetry/lap';
import type { EstimatedLog } from '../../core/telemetry/trajectory';
import { DisplayListView } from '../components/DisplayListView';
import { EmptyState } from '../components/EmptyState';

const MARKER_RADIUS = 20;

/** Leaves out a trip to or from the track, which would shrink the track to a dot. */
export function TrackOutline({ log, laps }: { log: EstimatedLog; laps: readonly Lap[] }): ReactNode {
  const { fixes } = useMemo(() => trimToTrack(log, [])?.log ?? log, [log]);
  const buildOutline = useCallback(
    (size: Size) => {
      const projection = fitMapProjection(fixes, getInsetRect(size, MARKER_RADIUS));
      const outline = buildTrackOutline(fixes, projection, { color: PALETTE.secondaryText, strokeWidth: 2.5 });
      const startLine = findStartLine(log.fixes, laps);
      return startLine === null ? outline : [...outline, ...buildGateMarker(startLine, projection, MARKER_RADIUS)];
    },
    [fixes, log, laps],
  );
  if (fixes.timeMs.length === 0) return <EmptyState icon="gps-off" text="No GPS positions in this session." />;
  return (
    <DisplayListView
      accessible
      role="img"
      aria-label="Track outline"
      buildStaticLayer={buildOutline}
      style={styles.outline}
    />
  );
}

const styles = StyleSheet.create({ outline: { flex: 1 } });

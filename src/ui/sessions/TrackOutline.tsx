import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Size } from '../../core/graphics/displayList';
import { PALETTE } from '../../core/graphics/palette';
import { buildTrackOutline, fitMapProjection } from '../../core/graphics/trackMap';
import type { FixColumns } from '../../core/telemetry/telemetryLog';
import { DisplayListView } from '../components/DisplayListView';
import { EmptyState } from '../components/EmptyState';

const MARGIN = 8;

export function TrackOutline({ fixes }: { fixes: FixColumns }): ReactNode {
  const buildOutline = useCallback(
    ({ width, height }: Size) => {
      const bounds = { x: MARGIN, y: MARGIN, width: width - 2 * MARGIN, height: height - 2 * MARGIN };
      return buildTrackOutline(fixes, fitMapProjection(fixes, bounds), { color: PALETTE.text, strokeWidth: 2.5 });
    },
    [fixes],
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

import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { getInsetRect } from '../../core/graphics/displayList';
import { findBestRotationDeg } from '../../core/graphics/lineProjection';
import { fitMap, listMapPoints } from '../../core/graphics/fitMap';
import { PALETTE } from '../../core/graphics/palette';
import { buildTrackMarker, type TrackMarker } from '../../core/graphics/gateMarker';
import type { GeoPoint } from '../../core/telemetry/geodesy';
import type { LapPath } from '../../core/timing/paths/lapPath';
import { DisplayListView } from '../components/DisplayListView';
import { useDragHandlers } from '../hooks/useDragHandlers';
import { useLayoutSize } from '../hooks/useLayoutSize';

const MARKER_RADIUS = 30;

interface EditorMapProps {
  path: LapPath;
  markers: readonly TrackMarker[];
  /** Called for a tap, and throughout a drag. */
  onTouch: (point: GeoPoint) => void;
}

export function EditorMap({ path, markers, onTouch }: EditorMapProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const transform = useMemo(
    () => size && fitMap(path, getInsetRect(size, MARKER_RADIUS), findBestRotationDeg(path)),
    [path, size],
  );
  const buildOutline = useCallback(() => {
    if (transform === null) return [];
    const points = listMapPoints(path, transform);
    return [{ kind: 'polyline', points, color: PALETTE.secondaryText, strokeWidth: 4 } as const];
  }, [path, transform]);
  const dragHandlers = useDragHandlers(
    ({ x, y }) => transform && onTouch(path.projection.getGeoPoint(...transform.getPosition(x, y))),
  );
  return (
    <DisplayListView
      accessible
      role="img"
      aria-label="Start/finish line on the track outline"
      onLayout={onLayout}
      {...dragHandlers}
      buildStaticLayer={buildOutline}
      buildDynamicLayer={() =>
        transform === null
          ? []
          : markers.flatMap((marker) => buildTrackMarker(marker, path.projection, transform, MARKER_RADIUS))
      }
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 140 } });

import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { getInsetRect } from '../../core/graphics/displayList';
import { buildGateMarker } from '../../core/graphics/gateMarker';
import { PALETTE } from '../../core/graphics/palette';
import { buildTrackOutline, fitMapProjection, type GeoPath } from '../../core/graphics/trackMap';
import { snapToPath } from '../../core/timing/tracks/gatePlacement';
import { getPlacementAtDistance, type LapPath } from '../../core/timing/paths/lapPath';
import { DisplayListView } from '../components/DisplayListView';
import { useDragHandlers } from '../hooks/useDragHandlers';
import { useLayoutSize } from '../hooks/useLayoutSize';

const GATE_MARKER_RADIUS = 30;

interface GateMapProps {
  path: LapPath;
  distanceM: number;
  onChange: (distanceM: number) => void;
}

function convertToGeoPath({ projection, eastM, northM }: LapPath): GeoPath {
  return {
    latitudeDeg: northM.map((pointNorthM) => projection.getGeoPoint(0, pointNorthM).latitudeDeg),
    longitudeDeg: eastM.map((pointEastM) => projection.getGeoPoint(pointEastM, 0).longitudeDeg),
  };
}

/** The outline, with the gate at `distanceM` along it. A tap or a drag moves the gate to the nearest point. */
export function GateMap({ path, distanceM, onChange }: GateMapProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const geoPath = useMemo(() => convertToGeoPath(path), [path]);
  const projection = useMemo(
    () => size && fitMapProjection(geoPath, getInsetRect(size, GATE_MARKER_RADIUS)),
    [geoPath, size],
  );
  const buildOutline = useCallback(
    () =>
      projection === null
        ? []
        : buildTrackOutline(geoPath, projection, { color: PALETTE.secondaryText, strokeWidth: 4 }),
    [geoPath, projection],
  );
  const dragHandlers = useDragHandlers(
    ({ x, y }) => projection && onChange(snapToPath(path, projection.getGeoPoint(x, y))),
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
        projection === null
          ? []
          : buildGateMarker(getPlacementAtDistance(path, distanceM), projection, GATE_MARKER_RADIUS)
      }
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 160 } });
